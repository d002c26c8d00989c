import type { ApplicantSummary } from '@hirebell/contracts/applicants';
import type { Language } from '@hirebell/contracts/i18n/language';
import { router, useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import { ScrollView, StyleSheet, type FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SpotIllustration } from '@/components/illustrations/spot-illustration';
import { MessageComposer } from '@/components/messages/message-composer';
import { MessageList } from '@/components/messages/message-list';
import { useThread, type ThreadMessage } from '@/components/messages/use-thread';
import { NavigationHeader } from '@/components/navigation/headers';
import { AppIconButton } from '@/components/ui/app-icon-button';
import { BottomBar } from '@/components/ui/bottom-bar';
import { EmptyState } from '@/components/ui/empty-state';
import { EnvelopeSimpleIcon, UserIcon } from '@/components/ui/icons';
import { flexStyles } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { useMembership } from '@/context/session-provider';
import { useJob } from '@/hooks/use-job';
import { useJobLabel } from '@/hooks/use-job-label';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { createApplicantQuery, findCachedApplicant } from '@/lib/api/applicants';
import { findCachedConversation } from '@/lib/api/messages';
import { useQueuedApplicantChanges } from '@/lib/applicants/queued-changes';
import { useUnsentMessages } from '@/lib/messages/unsent-messages';
import { KeyboardAvoidingView } from '@/lib/platform/interaction';
import { spacing } from '@/lib/theme/metrics';

const FIRST_MESSAGE_PROMPT = {
  title: 'Start the conversation',
  text: 'Your message goes out by email. The reply comes back here, where your whole team can see it.',
};

interface Addressee {
  applicantName: string;
  jobTitle: string;
  language?: Language;
  /** Undefined when it is not known. */
  email?: string | null;
  jobId?: string;
  isJobRemoved?: boolean;
  applicant?: ApplicantSummary & { jobId: string };
}

/** Offline, an applicant whose details were never opened is known only from the Inbox, the write queue or a job's list. */
function useAddressee(applicantId: string, listJobId = ''): Addressee | undefined {
  const { data: detail } = useScreenQuery(createApplicantQuery(applicantId));
  const jobId = detail?.jobId ?? listJobId;
  const { applyToApplicant } = useQueuedApplicantChanges(jobId);
  const unsentMessage = useUnsentMessages().find((message) => message.applicantId === applicantId);
  const storedApplicant = detail ?? findCachedApplicant(listJobId, applicantId);
  const { job } = useJob(jobId, { enabled: storedApplicant !== undefined });
  const jobTitle = detail?.jobTitle ?? job?.title;
  if (storedApplicant && jobTitle !== undefined) {
    const applicant = { ...applyToApplicant(storedApplicant), jobId };
    return {
      ...applicant,
      applicantName: applicant.name,
      jobTitle,
      isJobRemoved: Boolean(job?.removalReason),
      applicant,
    };
  }
  return findCachedConversation(applicantId) ?? unsentMessage;
}

function findUnreachableReason({ email, isJobRemoved }: Addressee, isSuspended?: boolean): string | undefined {
  if (isSuspended) return 'Your company is suspended, so you can’t message applicants. Contact support to restore it.';
  if (isJobRemoved) return 'Support removed this ad, so you can’t message its applicants.';
  return email === null ? 'They have no email address. Open their application to text or call them.' : undefined;
}

export default function ConversationRoute() {
  const { applicantId, jobId } = useLocalSearchParams<{ applicantId: string; jobId?: string }>();
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlatList<ThreadMessage>>(null);
  const addressee = useAddressee(applicantId, jobId);
  const { query, messages, isDeleted } = useThread(applicantId);
  const getJobLabel = useJobLabel();
  const { company } = useMembership();
  const unreachableReason = addressee && findUnreachableReason(addressee, company.isSuspended);

  const header = (
    <NavigationHeader
      title={addressee?.applicantName ?? 'Conversation'}
      subtitle={addressee && getJobLabel(addressee.jobId, addressee.jobTitle)}
      fallbackHref="/inbox"
      actions={
        addressee && (
          <AppIconButton
            icon={UserIcon}
            label="View applicant"
            color="onSurface"
            onPress={() => router.push(`/applicants/${applicantId}`)}
          />
        )
      }
    />
  );

  return (
    // The keyboard covers the home indicator, for which the composer already has padding.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={flexStyles.fill}>
      <Screen header={header} scrollable={false}>
        {messages.length > 0 ? (
          <MessageList ref={listRef} messages={messages} query={query} />
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.placeholder}>
            {query.data && !isDeleted ? (
              <EmptyState
                illustration={<SpotIllustration icon={EnvelopeSimpleIcon} />}
                {...(unreachableReason ? { title: 'No messages' } : FIRST_MESSAGE_PROMPT)}
              />
            ) : (
              <QueryFallback query={query} />
            )}
          </ScrollView>
        )}
        {unreachableReason && (
          <BottomBar>
            <Notice tone="info" text={unreachableReason} />
          </BottomBar>
        )}
        {addressee && !unreachableReason && !isDeleted && (
          <MessageComposer
            applicantId={applicantId}
            applicantName={addressee.applicantName}
            jobTitle={addressee.jobTitle}
            language={addressee.language}
            applicant={addressee.applicant}
            onQueued={() => listRef.current?.scrollToOffset({ offset: 0, animated: false })}
          />
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, padding: spacing.lg },
});
