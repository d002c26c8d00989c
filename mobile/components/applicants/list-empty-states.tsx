import type { Stage } from '@hirebell/contracts/applicants';
import type { Job } from '@hirebell/contracts/jobs';
import { isEndedStatus, isFirstDay } from '@hirebell/contracts/live-window';
import { getShareAdvice } from '@hirebell/contracts/share-advice';
import { router } from 'expo-router';
import { useState } from 'react';

import { SpotIllustration } from '@/components/illustrations/spot-illustration';
import { ShareJobSheet } from '@/components/share/share-job-sheet';
import { EmptyState } from '@/components/ui/empty-state';
import { MagnifyingGlassIcon, ShareNetworkIcon, UsersIcon } from '@/components/ui/icons';

const EMPTY_STAGE_TITLES: Record<Stage, string> = {
  new: 'No new applicants',
  reviewing: 'No one in review',
  interview: 'No one to interview',
  offer: 'No open offers',
  hired: 'No one hired yet',
  rejected: 'No one rejected',
};

export function NoApplicantsState({ job }: { job: Job | undefined }) {
  const [isSharing, setIsSharing] = useState(false);
  const illustration = <SpotIllustration icon={UsersIcon} />;

  if (job && isEndedStatus(job.status)) {
    return (
      <EmptyState
        illustration={illustration}
        title="No one applied this round"
        text="Showing the pay and the hours often helps. You can improve the ad and post it again."
        action={{ label: 'View job', variant: 'secondary', onPress: () => router.dismissTo(`/jobs/${job.id}`) }}
      />
    );
  }
  const shareAction = { label: 'Share job', icon: ShareNetworkIcon, onPress: () => setIsSharing(true) };
  return (
    <>
      <EmptyState
        illustration={illustration}
        title={job && isFirstDay(job) ? 'No applicants yet – boards can take up to a day' : 'No applicants yet'}
        text={getShareAdvice(job?.title ?? '')}
        action={job?.status === 'live' ? shareAction : undefined}
      />
      {job && <ShareJobSheet job={job} visible={isSharing} onClose={() => setIsSharing(false)} />}
    </>
  );
}

export function EmptyStageState({ stage, onClear }: { stage: Stage; onClear(): void }) {
  return (
    <EmptyState
      illustration={<SpotIllustration icon={UsersIcon} />}
      title={EMPTY_STAGE_TITLES[stage]}
      text={
        stage === 'new'
          ? 'The next person to apply will appear here.'
          : 'To move someone here, open their application and tap Stage.'
      }
      action={{ label: 'Show everyone', variant: 'secondary', onPress: onClear }}
    />
  );
}

export function NoMatchesState({ onClear }: { onClear(): void }) {
  return (
    <EmptyState
      illustration={<SpotIllustration icon={MagnifyingGlassIcon} />}
      title="No matches"
      text="Try another search or fewer filters."
      action={{ label: 'Clear filters', variant: 'secondary', onPress: onClear }}
    />
  );
}
