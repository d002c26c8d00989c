import { hasSameFirstName } from '@hirebell/contracts/names';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import type { SheetProps } from '@/components/ui/sheet';
import { useSheetDismissal } from '@/hooks/use-sheet-dismissal';

interface ExistingApplicantSheetProps extends Pick<SheetProps, 'visible' | 'onClose'> {
  existingName: string;
  enteredName: string;
  onConfirm(): void;
}

/** Asks before a walk-in changes the applicant who has the same email address. */
export function ExistingApplicantSheet({
  existingName,
  enteredName,
  onConfirm,
  ...sheetProps
}: ExistingApplicantSheetProps) {
  const { runAfterDismissal, onDismiss } = useSheetDismissal(sheetProps.onClose);
  const { label, ...texts } = hasSameFirstName(existingName, enteredName)
    ? {
        title: `Update ${existingName}’s application?`,
        text: `${existingName} already applied with this email or phone. What you entered replaces those details, and the earlier ones stay readable.`,
        label: 'Update application',
      }
    : {
        title: `Replace ${existingName}?`,
        text: `${existingName} already applied with this email. ${enteredName} would take their place in the list, with the earlier application still readable. To list both, use another email.`,
        label: 'Replace applicant',
      };

  return (
    <ConfirmSheet
      {...sheetProps}
      {...texts}
      cancelLabel="Keep editing"
      confirmButton={{ label, onPress: () => runAfterDismissal(onConfirm) }}
      onDismiss={onDismiss}
    />
  );
}
