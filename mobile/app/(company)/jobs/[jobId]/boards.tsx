import { publishableJobSchema, type Job } from '@hirebell/contracts/jobs';
import { Redirect, router, useLocalSearchParams } from 'expo-router';

import { BoardPicker } from '@/components/job-editor/board-picker';
import { describeUnfinishedJob } from '@/components/job-editor/field-text';
import { RunningTotal } from '@/components/job-editor/running-total';
import { StepHeader } from '@/components/navigation/headers';
import { PastApplicantList } from '@/components/repost/past-applicant-list';
import { RepostedAdRow } from '@/components/repost/reposted-ad-row';
import { AppButton } from '@/components/ui/app-button';
import { Notice } from '@/components/ui/notice';
import { PageHeading } from '@/components/ui/page-heading';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { showToast } from '@/components/ui/toast';
import { useMembership } from '@/context/session-provider';
import { useJob } from '@/hooks/use-job';
import { useJobSyncState } from '@/hooks/use-job-sync-state';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { boardCatalogQuery } from '@/lib/api/boards';
import { publishRequestWrite } from '@/lib/api/job-writes';
import { navigateToDrafts } from '@/lib/jobs/job-navigation';
import { useIsOnline } from '@/lib/offline/connectivity';
import { enqueueWrite } from '@/lib/offline/write-queue';

function PublishButton({ job }: { job: Job }) {
  const { isOwner } = useMembership();
  const isOnline = useIsOnline();

  async function requestPublication(): Promise<void> {
    // The server notifies the owner of a repeated request only after an hour.
    const isRepeated = job.publishRequestedAt !== null;
    await enqueueWrite(publishRequestWrite, { jobId: job.id, title: job.title });
    if (isRepeated) showToast('The owner has already been asked. It’s waiting in Drafts.');
    else
      showToast(
        isOnline ? 'We’re letting the owner know it’s ready.' : 'We’ll tell the owner when you’re back online.',
      );
    navigateToDrafts();
  }

  return isOwner ? (
    <AppButton
      label="Publish"
      offlineLabel="Connect to publish"
      onPress={() => router.navigate(`/jobs/${job.id}/checkout`)}
    />
  ) : (
    <AppButton label="Ask the owner to publish" onPress={requestPublication} />
  );
}

export default function BoardsStepRoute() {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const { job, query, isDeleted } = useJob(jobId);
  const syncState = useJobSyncState(jobId);
  const boardsQuery = useScreenQuery(boardCatalogQuery);
  const editorHref = `/jobs/${jobId}/edit` as const;
  const header = (
    <StepHeader
      step={3}
      fallbackHref={editorHref}
      actions={<AppButton compact variant="text" label="Finish later" onPress={navigateToDrafts} />}
    />
  );

  if (!job || isDeleted) {
    return (
      <Screen header={header}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  if (job.status !== 'draft') return <Redirect href={`/jobs/${jobId}`} />;

  const needsReview = syncState === 'failed' || !publishableJobSchema.safeParse(job).success;
  const footer = (
    <>
      <RunningTotal
        premiumBoards={boardsQuery.data?.filter(({ id, premium }) => premium && job.premiumBoardIds.includes(id))}
      />
      {needsReview ? (
        <AppButton label="Review the details" onPress={() => router.dismissTo(editorHref)} />
      ) : (
        <PublishButton job={job} />
      )}
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <PageHeading title="Where it goes" subtitle="One post, live for 30 days. Nothing renews by itself." />
      {needsReview && <Notice tone="warning" text={describeUnfinishedJob(job)} />}
      <PastApplicantList job={job} />
      {job.repostOfJobId !== null && <RepostedAdRow job={job} />}
      {boardsQuery.data ? <BoardPicker job={job} boards={boardsQuery.data} /> : <QueryFallback query={boardsQuery} />}
    </Screen>
  );
}
