import type { ApplicantSummary } from '@hirebell/contracts/applicants';
import { DECLINABLE_STAGES } from '@hirebell/contracts/declines';
import type { Language } from '@hirebell/contracts/i18n/language';
import { isUpcomingBooking } from '@hirebell/contracts/interview-summary';
import { canBookInterview } from '@hirebell/contracts/interviews';
import { MAX_MESSAGE_LENGTH, messageBodySchema } from '@hirebell/contracts/messages';
import { getGreetingName } from '@hirebell/contracts/names';
import { countCodePoints } from '@hirebell/contracts/text';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { Platform, TextInput, useWindowDimensions } from 'react-native';

import { ShortlistChip } from '@/components/applicants/shortlist-controls';
import { DeclinedBookingsNotice } from '@/components/interviews/declined-bookings-notice';
import { InvitationSheet } from '@/components/interviews/invitation-sheet';
import { AppChip } from '@/components/ui/app-chip';
import { AppIconButton } from '@/components/ui/app-icon-button';
import { BottomBar } from '@/components/ui/bottom-bar';
import { FieldFrame } from '@/components/ui/field-frame';
import { CalendarBlankIcon, PaperPlaneTiltIcon, PencilSimpleIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/layout';
import { useServerTime } from '@/hooks/use-server-time';
import { messageWrite } from '@/lib/api/message-writes';
import { enqueueWrite } from '@/lib/offline/write-queue';
import { createStylesHook, useColors } from '@/lib/theme/colors';
import { MIN_TOUCH_SIZE, radii } from '@/lib/theme/metrics';
import { MAX_FONT_SCALES, textStyles } from '@/lib/theme/typography';

import { ReplyChips } from './reply-chips';
import { useMessageDraft } from './use-message-draft';
import { useTemplateNames } from './use-template-names';

const MIN_COUNTED_LENGTH = MAX_MESSAGE_LENGTH * 0.9;
// On the smallest phones, this leaves room for the header and the chips above an open keyboard.
const MAX_WINDOW_FRACTION = 0.22;

interface MessageComposerProps {
  applicantId: string;
  applicantName: string;
  jobTitle: string;
  language?: Language;
  /** Undefined offline, for someone who is known only from the Inbox. */
  applicant?: ApplicantSummary & { jobId: string };
  onQueued(): void;
}

export function MessageComposer({
  applicantId,
  applicantName,
  jobTitle,
  language,
  applicant,
  onQueued,
}: MessageComposerProps) {
  const styles = useStyles();
  const colors = useColors();
  const { height: windowHeight } = useWindowDimensions();
  const names = useTemplateNames(getGreetingName(applicantName), jobTitle);
  const draft = useMessageDraft(applicantId);
  const { text, isDecline } = draft;
  const [isInviting, setIsInviting] = useState(false);
  const now = useServerTime();
  const queueMutation = useMutation({
    mutationFn: (body: string) => enqueueWrite(messageWrite, { applicantId, applicantName, jobTitle, body, isDecline }),
    onSuccess() {
      draft.replaceText(null);
      onQueued();
    },
  });

  const { data: body, error } = messageBodySchema.safeParse(text);
  const length = countCodePoints(text.trim());
  const count = length >= MIN_COUNTED_LENGTH ? { length, maxLength: MAX_MESSAGE_LENGTH } : undefined;
  const helperText = isDecline ? 'Sending this moves them to Rejected.' : undefined;
  const errorText = count && error?.issues[0]?.message;
  const canDecline = !applicant || (!applicant.withdrawnAt && DECLINABLE_STAGES.includes(applicant.stage));
  const invitationChip = applicant && canBookInterview(applicant) && !isUpcomingBooking(applicant.interview, now) && (
    <AppChip
      icon={CalendarBlankIcon}
      label={applicant.interview ? 'Offer new times' : 'Invite to interview'}
      onPress={() => setIsInviting(true)}
    />
  );

  return (
    <BottomBar>
      {isDecline && <DeclinedBookingsNotice applicantIds={[applicantId]} />}
      <ReplyChips {...{ names, draft, language, canDecline }} leadingChip={invitationChip}>
        <AppChip icon={PencilSimpleIcon} label="Saved replies" onPress={() => router.push('/saved-replies')} />
      </ReplyChips>
      <FieldFrame hideLabel label="Message" count={count} helperText={helperText} errorText={errorText}>
        <Row align="flex-end">
          <TextInput
            multiline
            aria-label="Message"
            placeholder="Write a message"
            placeholderTextColor={colors.placeholder}
            maxFontSizeMultiplier={MAX_FONT_SCALES.control}
            value={text}
            onChangeText={draft.editText}
            style={[styles.input, { maxHeight: windowHeight * MAX_WINDOW_FRACTION }]}
          />
          <AppIconButton
            icon={PaperPlaneTiltIcon}
            label="Send"
            color="onPrimary"
            background="primary"
            disabled={!body || queueMutation.isPending}
            onPress={() => body && queueMutation.mutate(body)}
          />
        </Row>
      </FieldFrame>
      {isDecline && (
        <Row>
          <ShortlistChip jobId={applicant?.jobId} applicant={applicant ?? { id: applicantId, name: applicantName }} />
        </Row>
      )}
      {applicant && (
        <InvitationSheet
          jobId={applicant.jobId}
          applicants={[applicant]}
          visible={isInviting}
          onClose={() => setIsInviting(false)}
          onSent={onQueued}
        />
      )}
    </BottomBar>
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    ...textStyles.body,
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceVariant,
    color: colors.onSurface,
    outlineColor: colors.primary,
    fontSize: 16,
    lineHeight: 22,
    textAlignVertical: 'top',
    // A phone's multiline input grows with its text by default.
    ...(Platform.OS === 'web' && { fieldSizing: 'content' }),
  },
}));
