import { adRefusalSchema, type RefusedPhrase, type ReviewRequest } from '@hirebell/contracts/moderation';
import { useMutation } from '@tanstack/react-query';

import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { useSheetDismissal } from '@/hooks/use-sheet-dismissal';
import { getErrorText } from '@/lib/api/error-text';
import { requestAdReview } from '@/lib/api/moderation';

const REVIEW_ERROR_TEXTS = { review_not_needed: 'The ad has changed, and no longer needs a review.' };

interface AdRefusalSheetProps {
  jobId: string;
  /** Of the `ad_needs_review` error. */
  details: unknown;
  /** The refused edit of a published ad, which the server has not stored. */
  changes?: ReviewRequest;
  visible: boolean;
  onEdit(firstPhrase: RefusedPhrase | undefined): void;
  onClose(): void;
}

/** Give it a `key` per refusal, because it remembers that a review was requested. */
export function AdRefusalSheet({ jobId, details, changes, visible, onEdit, onClose }: AdRefusalSheetProps) {
  const phrases = adRefusalSchema.safeParse(details).data?.phrases ?? [];
  const { mutate, isPending, isSuccess, error } = useMutation({ mutationFn: () => requestAdReview(jobId, changes) });
  const { runAfterDismissal, onDismiss } = useSheetDismissal(onClose);

  const footer = isSuccess ? (
    <AppButton label="Done" onPress={onClose} />
  ) : (
    <>
      <AppButton label="Edit" onPress={() => runAfterDismissal(() => onEdit(phrases[0]))} />
      <AppButton
        variant="secondary"
        label="Ask support to review"
        offlineLabel="Connect to ask support"
        loading={isPending}
        onPress={() => mutate()}
      />
    </>
  );

  return (
    <Sheet
      floating
      title={isSuccess ? 'Sent to support' : 'This wording isn’t allowed'}
      {...{ visible, footer, onClose, onDismiss }}
    >
      <AppText color="onSurfaceVariant">
        {isSuccess
          ? 'We’ll answer by email. What you wrote is saved, so leave it as it is until then.'
          : `${changes ? 'Your published ad is unchanged.' : 'You weren’t charged.'} Edit the wording, or ask us to look if we got it wrong.`}
      </AppText>
      {!isSuccess &&
        phrases.map(({ phrase, reason }, index) => (
          <Notice key={index} tone="warning" title={`“${phrase}”`} text={reason} />
        ))}
      {error && <Notice tone="error" text={getErrorText(error, REVIEW_ERROR_TEXTS)} />}
    </Sheet>
  );
}
