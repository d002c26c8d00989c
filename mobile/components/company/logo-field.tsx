import { LOGO_ERROR_TEXTS } from '@hirebell/contracts/companies';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { ActionSheet } from '@/components/ui/action-sheet';
import { FieldFrame } from '@/components/ui/field-frame';
import { IconTile } from '@/components/ui/icon-tile';
import { FileIcon, ImageIcon, TrashIcon } from '@/components/ui/icons';
import { InitialsAvatar } from '@/components/ui/initials-avatar';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { pickLogo, type PickedLogo } from '@/lib/platform/logo-picker';

const PREVIEW_SIZE = 56;

interface LogoFieldProps {
  imageUrl: string | null | undefined;
  /** Null removes the logo. */
  onChange(logo: PickedLogo | null): void;
}

export function LogoField({ imageUrl, onChange }: LogoFieldProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const picker = useMutation({ mutationFn: pickLogo, onSuccess: ({ logo }) => logo && onChange(logo) });

  function removeLogo(): void {
    picker.reset();
    onChange(null);
  }

  return (
    <FieldFrame
      hideLabel
      label="Logo"
      errorText={picker.isError ? LOGO_ERROR_TEXTS.unsupported_image : picker.data?.errorText}
    >
      <ListGroup>
        <ListRow
          label={imageUrl ? 'Change logo' : 'Add a logo'}
          description={imageUrl ? 'Shown on your job ads and flyers.' : 'Optional. Shown on your job ads.'}
          leading={
            imageUrl ? (
              <InitialsAvatar shape="square" size={PREVIEW_SIZE} name="" imageUrl={imageUrl} />
            ) : (
              <IconTile icon={ImageIcon} size={PREVIEW_SIZE} />
            )
          }
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      <ActionSheet
        title="Company logo"
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        actions={[
          { label: 'Choose a photo', icon: ImageIcon, onPress: () => picker.mutate('photos') },
          { label: 'Choose a file', icon: FileIcon, tone: 'info', onPress: () => picker.mutate('files') },
          Boolean(imageUrl) && { label: 'Remove logo', icon: TrashIcon, tone: 'error', onPress: removeLogo },
        ]}
      />
    </FieldFrame>
  );
}
