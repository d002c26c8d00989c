import {
  bulkMessageSchema,
  FIRST_NAME_PLACEHOLDER,
  MAX_MESSAGE_LENGTH,
  type Recipient,
} from '@hirebell/contracts/messages';
import { formatCount } from '@hirebell/contracts/text';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { Notice } from '@/components/ui/notice';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast';
import { useJob } from '@/hooks/use-job';
import { bulkMessageWrite } from '@/lib/api/message-writes';
import { splitIntoBatches } from '@/lib/applicants/batches';
import { composeLetters, translateLetter } from '@/lib/messages/reply-templates';
import { useIsOnline } from '@/lib/offline/connectivity';
import { enqueueWrite } from '@/lib/offline/write-queue';
import { useKeyboardHeight } from '@/lib/platform/interaction';

import { BulkMessageReview } from './bulk-message-review';
import { ReplyChips } from './reply-chips';
import { SavedDeclineChips } from './saved-reply-chips';
import { useMessageDraft } from './use-message-draft';
import { useTemplateNames } from './use-template-names';

const MAX_FIELD_HEIGHT = 248;
// On the smallest phones, this keeps the field's error above the button.
const MAX_FIELD_WINDOW_FRACTION = 0.34;

interface BulkMessageSheetProps {
  jobId: string;
  applicants: Recipient[];
  /** Starts from the decline text, and offers no other. */
  isDeclineOnly?: boolean;
  /** Starts from an invitation to people who applied in earlier rounds, and offers no other text. */
  isNewRound?: boolean;
  /** Shown above the form, when `applicants` is not everyone that the user asked for. */
  noticeText?: string;
  /** Replaces the form while there is no one to write to. */
  fallback?: ReactNode;
  visible: boolean;
  onClose(): void;
  /** Called once the message is queued. */
  onSent?(): void | Promise<void>;
}

/** Writes one message, shows it for review, and sends it to each applicant separately. */
export function BulkMessageSheet({
  jobId,
  applicants,
  isDeclineOnly = false,
  isNewRound = false,
  noticeText,
  fallback,
  visible,
  onClose,
  onSent,
}: BulkMessageSheetProps) {
  const isOnline = useIsOnline();
  const { height: windowHeight } = useWindowDimensions();
  // Above the keyboard there is room for the field alone, and iOS does not scroll a sheet to the cursor.
  const keyboardHeight = useKeyboardHeight();
  const { job, query: jobQuery } = useJob(jobId);
  const names = useTemplateNames(FIRST_NAME_PLACEHOLDER, job?.title ?? '');
  const { decline, newRound } = composeLetters(names);
  const defaultTexts = { decline, 'new-round': newRound, bulk: '' };
  const draftType = (isDeclineOnly && 'decline') || (isNewRound && 'new-round') || 'bulk';
  const draft = useMessageDraft(`${draftType}:${jobId}`, defaultTexts[draftType]);
  const isDecline = isDeclineOnly || draft.isDecline;
  const [step, setStep] = useState<'writing' | 'correcting' | 'reviewing'>('writing');
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  // A refetch of `applicants` may remove someone during the review, but never adds anyone.
  const [reviewedIds, setReviewedIds] = useState<string[]>([]);
  const reviewedApplicants = applicants.filter(({ id }) => reviewedIds.includes(id));
  const recipients = reviewedApplicants.filter(({ id }) => !excludedIds.includes(id));
  const { data: body = '', error } = bulkMessageSchema.shape.body.safeParse(draft.text);
  const spanishBody = translateLetter(body, names, 'es');
  const getBody = ({ language }: Recipient) => (language === 'es' ? spanishBody : body);
  const versions = [...new Set([body, spanishBody])].map((text) => ({
    body: text,
    recipients: recipients.filter((recipient) => getBody(recipient) === text),
  }));

  function startReview(): void {
    setReviewedIds(applicants.map(({ id }) => id));
    setStep(error ? 'correcting' : 'reviewing');
  }

  function closeSheet(): void {
    onClose();
    setStep('writing');
    setExcludedIds([]);
  }

  const sendMutation = useMutation({
    async mutationFn() {
      const writes = versions.flatMap((version) => {
        const content = { body: version.body, isDecline, jobTitle: names.jobTitle };
        const addressees = version.recipients.map(({ id, name }) => ({
          messageId: randomUUID(),
          applicantId: id,
          applicantName: name,
        }));
        return splitIntoBatches(addressees).map((batch) => ({ ...content, recipients: batch }));
      });
      await Promise.all(writes.map((write) => enqueueWrite(bulkMessageWrite, write)));
      await onSent?.();
      const audience = formatCount(recipients.length, 'applicant');
      showToast(isOnline ? `Sending to ${audience}.` : `We’ll send it to ${audience} when you’re back online.`);
      draft.replaceText(null);
      closeSheet();
    },
  });

  if (step === 'reviewing' && !fallback) {
    const footer = (
      <>
        <AppButton
          label={`Send to ${formatCount(recipients.length, 'applicant')}`}
          disabled={recipients.length === 0}
          loading={sendMutation.isPending}
          onPress={() => sendMutation.mutate()}
        />
        <AppButton variant="secondary" label="Edit message" onPress={() => setStep('writing')} />
      </>
    );
    return (
      <Sheet visible={visible} title="Review and send" footer={footer} onClose={closeSheet}>
        <BulkMessageReview
          {...{ jobId, versions, isDecline }}
          applicants={reviewedApplicants}
          excludedIds={excludedIds}
          onChange={setExcludedIds}
        />
      </Sheet>
    );
  }

  const isFormShown = job && !fallback;
  return (
    <Sheet
      visible={visible}
      title={isDeclineOnly ? 'Tell the others' : `Message ${formatCount(applicants.length, 'applicant')}`}
      footer={isFormShown && <AppButton label="Review" onPress={startReview} />}
      onClose={closeSheet}
    >
      {isFormShown ? (
        <>
          {keyboardHeight === 0 && (
            <AppText color="onSurfaceVariant">
              {`Each person gets their own email and can’t see the others.${isDecline ? ' They’ll move to Rejected.' : ''}`}
            </AppText>
          )}
          {keyboardHeight === 0 && draftType === 'bulk' && <ReplyChips names={names} draft={draft} />}
          {keyboardHeight === 0 && isDeclineOnly && <SavedDeclineChips {...{ names, draft }} defaultText={decline} />}
          {keyboardHeight === 0 && noticeText !== undefined && <Notice tone="info" text={noticeText} />}
          <TextField
            multiline
            label="Message"
            height={Math.min(MAX_FIELD_HEIGHT, (windowHeight - keyboardHeight) * MAX_FIELD_WINDOW_FRACTION)}
            maxLength={MAX_MESSAGE_LENGTH}
            helperText={`${FIRST_NAME_PLACEHOLDER} becomes each person’s name.`}
            errorText={step === 'correcting' ? error?.issues[0]?.message : undefined}
            value={draft.text}
            onChangeText={draft.editText}
          />
        </>
      ) : (
        (fallback ?? <QueryFallback query={jobQuery} />)
      )}
    </Sheet>
  );
}
