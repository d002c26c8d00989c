import { router, useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { ApplicantHeading } from '@/components/applicants/applicant-heading';
import { ApplicationTab } from '@/components/applicants/application-tab';
import { ContactActions } from '@/components/applicants/contact-actions';
import { NotesTab } from '@/components/applicants/notes-tab';
import { ApplicantReviewCards } from '@/components/applicants/review-cards';
import { useApplicantReview } from '@/components/applicants/use-applicant-review';
import { useNotes } from '@/components/applicants/use-notes';
import { InterviewCard } from '@/components/interviews/interview-card';
import { NavigationHeader } from '@/components/navigation/headers';
import { AppIconButton } from '@/components/ui/app-icon-button';
import { CaretDownIcon, CaretUpIcon } from '@/components/ui/icons';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useJobLabel } from '@/hooks/use-job-label';
import { useRefresh } from '@/hooks/use-refresh';
import { parseCriteriaParams } from '@/lib/applicants/criteria';

export default function ApplicantDetailRoute() {
  const params = useLocalSearchParams<{ applicantId: string; jobId?: string }>();
  const { applicantId } = params;
  const { query, jobId, summary, detail, previousId, nextId } = useApplicantReview(
    applicantId,
    params.jobId,
    parseCriteriaParams(params),
  );
  const getJobLabel = useJobLabel();
  const notes = useNotes(applicantId, detail?.notes);
  const refresh = useRefresh(query.refetch);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [tab, setTab] = useState<'application' | 'notes'>('application');

  function showApplicant(id: string | undefined): void {
    router.setParams({ applicantId: id, jobId });
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    setTab('application');
  }

  const header = (
    <NavigationHeader
      title="Applicant"
      subtitle={detail && getJobLabel(jobId, detail.jobTitle)}
      fallbackHref={jobId ? `/jobs/${jobId}/applicants` : '/'}
      actions={
        <>
          <AppIconButton
            repeatable
            icon={CaretUpIcon}
            label="Previous applicant"
            color="onSurface"
            disabled={!previousId}
            onPress={() => showApplicant(previousId)}
          />
          <AppIconButton
            repeatable
            icon={CaretDownIcon}
            label="Next applicant"
            color="onSurface"
            disabled={!nextId}
            onPress={() => showApplicant(nextId)}
          />
        </>
      }
    />
  );

  return (
    <Screen
      {...{ header, refresh, scrollRef }}
      footer={summary && <ContactActions jobId={jobId} applicant={summary} detail={detail} />}
    >
      {summary && (
        <>
          <ApplicantHeading applicant={summary} otherApplications={detail?.otherApplications} />
          <ApplicantReviewCards jobId={jobId} applicant={summary} />
          <InterviewCard key={`interview:${applicantId}`} jobId={jobId} applicant={summary} />
          <SegmentedControl
            label="Applicant details"
            segments={[
              { value: 'application', label: 'Application' },
              { value: 'notes', label: 'Notes', count: notes.length },
            ]}
            value={tab}
            onChange={(value) => setTab(value)}
          />
          {tab === 'notes' && (
            <NotesTab key={applicantId} applicant={summary} notes={notes} isLoaded={Boolean(detail)} />
          )}
        </>
      )}
      {detail ? (
        tab === 'application' && <ApplicationTab key={applicantId} applicant={detail} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
