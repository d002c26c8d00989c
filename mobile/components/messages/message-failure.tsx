import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ArrowClockwiseIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/layout';
import { getErrorText } from '@/lib/api/error-text';
import { MESSAGE_ERROR_TEXTS, retryDelivery } from '@/lib/api/messages';
import { retryWrite } from '@/lib/offline/write-queue';
import { deleteWrite } from '@/lib/offline/write-store';

import type { ThreadMessage } from './use-thread';

/** The reason and the actions under a failed message. */
export function MessageFailure({ message: { id, isUnsent, failureReason } }: { message: ThreadMessage }) {
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const retryMutation = useMutation({ mutationFn: () => (isUnsent ? retryWrite(id) : retryDelivery(id)) });

  return (
    <>
      <AppText variant="metadata" weight="regular" color="error" align="right">
        {retryMutation.error ? getErrorText(retryMutation.error, MESSAGE_ERROR_TEXTS) : failureReason}
      </AppText>
      <Row wrap justify="flex-end">
        {isUnsent && <AppButton compact variant="text" label="Delete" onPress={() => setIsConfirmingDeletion(true)} />}
        <AppButton
          compact
          variant="secondary"
          icon={ArrowClockwiseIcon}
          label="Retry"
          offlineLabel={isUnsent ? undefined : 'Connect to retry'}
          loading={retryMutation.isPending}
          onPress={() => retryMutation.mutate()}
        />
      </Row>
      <ConfirmSheet
        visible={isConfirmingDeletion}
        title="Delete this message?"
        text="You won’t be able to get its text back."
        confirmButton={{ label: 'Delete message', variant: 'destructive', onPress: () => void deleteWrite(id) }}
        cancelLabel="Keep it"
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </>
  );
}
