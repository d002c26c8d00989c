import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { AppIconButton } from '@/components/ui/app-icon-button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { TrashIcon } from '@/components/ui/icons';
import { showToast } from '@/components/ui/toast';
import { getErrorText } from '@/lib/api/error-text';
import { deleteDraft } from '@/lib/api/job-writes';
import { navigateToDrafts } from '@/lib/jobs/job-navigation';

const ERROR_TEXTS = { job_not_draft: 'This ad has just been published, so it can’t be deleted.' };

export function DeleteDraftButton({ jobId, onOpen }: { jobId: string; onOpen(): void }) {
  const [isOpen, setIsOpen] = useState(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => deleteDraft(jobId),
    onSuccess() {
      setIsOpen(false);
      showToast('Draft deleted');
      navigateToDrafts();
    },
  });

  function openSheet(): void {
    onOpen();
    setIsOpen(true);
  }

  return (
    <>
      <AppIconButton icon={TrashIcon} label="Delete draft" onPress={openSheet} />
      <ConfirmSheet
        title="Delete this draft?"
        text="It will be deleted for your whole team. This can’t be undone."
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        errorText={error ? getErrorText(error, ERROR_TEXTS) : undefined}
        confirmButton={{
          variant: 'destructive',
          label: 'Delete',
          offlineLabel: 'Connect to delete',
          loading: isPending,
          onPress: mutate,
        }}
      />
    </>
  );
}
