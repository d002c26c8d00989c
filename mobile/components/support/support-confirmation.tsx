import { SpotIllustration } from '@/components/illustrations/spot-illustration';
import { EmptyState } from '@/components/ui/empty-state';
import { ClockIcon, LifebuoyIcon, WarningIcon } from '@/components/ui/icons';
import { useMembership } from '@/context/session-provider';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { supportRequestsQuery } from '@/lib/api/account';
import { supportRequestWrite } from '@/lib/api/account-writes';
import { useIsOnline } from '@/lib/offline/connectivity';
import { retryWrite, useQueuedWrites } from '@/lib/offline/write-queue';

/** Follows a request from the write queue to its reference number. */
export function SupportConfirmation({ requestId }: { requestId: string }) {
  const { user } = useMembership();
  const isOnline = useIsOnline();
  const write = useQueuedWrites(supportRequestWrite).find(({ payload }) => payload.id === requestId);
  const request = useScreenQuery(supportRequestsQuery).data?.find(({ id }) => id === requestId);

  if (request) {
    return (
      <EmptyState
        illustration={<SpotIllustration icon={LifebuoyIcon} />}
        title={`Request ${request.reference} sent`}
        text={`That’s your reference number. We’ll answer by email at ${user.email}.`}
      />
    );
  }
  if (!write || write.failure) {
    return (
      <EmptyState
        illustration={<SpotIllustration icon={WarningIcon} />}
        title="Your request wasn’t sent"
        text={write?.failure?.text}
        action={write && { label: 'Try again', variant: 'secondary', onPress: () => void retryWrite(write.id) }}
      />
    );
  }
  return (
    <EmptyState
      illustration={<SpotIllustration icon={ClockIcon} />}
      title={isOnline ? 'Sending your request' : 'Your request is saved'}
      text={`${isOnline ? 'You don’t need to wait here.' : 'It will go out when you’re back online.'} We’ll email you a reference number.`}
    />
  );
}
