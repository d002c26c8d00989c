import type { ReactNode } from 'react';

import { AppButton } from '@/components/ui/app-button';
import type { IconComponent } from '@/components/ui/icons';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';

import type { JobFormControl } from './use-job-form';

interface SheetState {
  isOpen: boolean;
  onOpen(): void;
  onClose(): void;
}

export interface FormRowProps extends SheetState {
  control: JobFormControl;
}

interface SheetRowProps extends SheetState {
  icon: IconComponent;
  label: string;
  summary: string;
  /** Offers "Add" in place of the chevron. */
  isEmpty?: boolean;
  errorText?: string;
  header?: ReactNode;
  children: ReactNode;
}

/** A summary of some fields, and the sheet that edits them. Changes apply at once, so closing it loses nothing. */
export function SheetRow({ icon, label, summary, isEmpty, errorText, isOpen, onOpen, ...sheetProps }: SheetRowProps) {
  return (
    <>
      <ListRow
        icon={icon}
        tone={errorText ? 'error' : undefined}
        label={label}
        description={errorText ?? summary}
        actionLabel={isEmpty ? 'Add' : undefined}
        onPress={onOpen}
      />
      <Sheet
        {...sheetProps}
        exclusive
        title={label}
        visible={isOpen}
        footer={<AppButton label="Done" onPress={sheetProps.onClose} />}
      />
    </>
  );
}
