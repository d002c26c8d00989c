import type { Applicant } from '@hirebell/contracts/applicants';
import { isUpcomingBooking } from '@hirebell/contracts/interview-summary';
import { useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useState } from 'react';

import { BookedDeletionChoice } from '@/components/interviews/booked-deletion-choice';
import { AppButton } from '@/components/ui/app-button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { TrashIcon } from '@/components/ui/icons';
import { showToast } from '@/components/ui/toast';
import { useServerTime } from '@/hooks/use-server-time';
import { useSheetDismissal } from '@/hooks/use-sheet-dismissal';
import { deleteApplicant, removeApplicantFromCache } from '@/lib/api/applicants';
import { getErrorText } from '@/lib/api/error-text';
import { cancelInterview } from '@/lib/api/interviews';
import { navigateBack } from '@/lib/navigation';
import { deleteLocalApplicantData } from '@/lib/offline/applicant-data';

export function DeleteApplicantButton({ applicant }: { applicant: Applicant }) {
  const { id, jobId, name, interview } = applicant;
  const navigation = useNavigation();
  const isBooked = isUpcomingBooking(interview, useServerTime());
  const [notifyCandidate, setNotifyCandidate] = useState(true);
  const [isConfirming, setIsConfirming] = useState(false);
  const { runAfterDismissal, onDismiss } = useSheetDismissal(() => setIsConfirming(false));
  const deletion = useMutation({
    async mutationFn() {
      if (isBooked) await cancelInterview(id, notifyCandidate);
      await deleteApplicant(id);
      await deleteLocalApplicantData(id);
    },
    onSuccess: () =>
      runAfterDismissal(() => {
        if (navigation.isFocused()) navigateBack(`/jobs/${jobId}/applicants`);
        removeApplicantFromCache(jobId, id);
        showToast('Applicant deleted.');
      }),
  });

  return (
    <>
      <AppButton
        compact
        variant="destructive"
        icon={TrashIcon}
        label="Delete applicant"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        title="Delete this applicant?"
        text={`This erases the application from ${name}, with its files, notes, ratings and messages. It can’t be undone. To turn someone down, move them to Rejected instead.`}
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        onDismiss={onDismiss}
        errorText={deletion.error ? getErrorText(deletion.error) : undefined}
        confirmButton={{
          label: 'Delete for good',
          offlineLabel: 'Connect to delete',
          variant: 'destructive',
          loading: deletion.isPending,
          onPress: () => deletion.mutate(),
        }}
      >
        {isBooked && (
          <BookedDeletionChoice applicant={applicant} checked={notifyCandidate} onChange={setNotifyCandidate} />
        )}
      </ConfirmSheet>
    </>
  );
}
