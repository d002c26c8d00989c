import { useMutation } from '@tanstack/react-query';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useMembership } from '@/context/session-provider';
import { getErrorText } from '@/lib/api/error-text';
import { leaveCompany } from '@/lib/api/team';
import { refreshUserAfterWrite } from '@/lib/session/session';

export function LeaveCompanySheet({ visible, onClose }: { visible: boolean; onClose(): void }) {
  const { company } = useMembership();
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: () => leaveCompany().then(refreshUserAfterWrite),
  });

  return (
    <ConfirmSheet
      visible={visible}
      onClose={() => {
        reset();
        onClose();
      }}
      title="Leave this company?"
      text={`You’ll lose access to the jobs and applicants of ${company.name}, and need a new invite to come back. Your notes stay, as “Former member”.`}
      errorText={error ? getErrorText(error) : undefined}
      confirmButton={{
        label: 'Leave company',
        offlineLabel: 'Connect to leave',
        variant: 'destructive',
        loading: isPending,
        onPress: () => mutate(),
      }}
    />
  );
}
