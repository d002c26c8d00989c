import { countDistributions, countLiveBoards } from '@hirebell/contracts/distribution-summary';
import type { Job } from '@hirebell/contracts/jobs';
import { formatCount } from '@hirebell/contracts/text';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppIcon } from '@/components/ui/app-icon';
import { AppText } from '@/components/ui/app-text';
import { CaretRightIcon } from '@/components/ui/icons';
import { flexStyles, Row } from '@/components/ui/layout';
import { ProgressTrack } from '@/components/ui/progress-track';
import { SurfaceCard } from '@/components/ui/surface-card';
import { useReducedMotion } from '@/lib/platform/interaction';

const ANIMATION_STEP_MS = 40;
const ANIMATION_STEP_FRACTION = 0.15;

/** Counts up to `targetCount`, and never exceeds it. */
function useAnimatedCount(targetCount: number): number {
  const isMotionReduced = useReducedMotion();
  const [count, setCount] = useState(0);
  useEffect(() => {
    if (isMotionReduced || count >= targetCount) return;
    const increment = Math.ceil((targetCount - count) * ANIMATION_STEP_FRACTION);
    const timer = setTimeout(() => setCount(count + increment), ANIMATION_STEP_MS);
    return () => clearTimeout(timer);
  }, [count, targetCount, isMotionReduced]);
  return isMotionReduced ? targetCount : Math.min(count, targetCount);
}

function describeRemainingBoards(distributions: Job['distributions']): string {
  const { pending: pendingCount, failed: failedCount } = countDistributions(distributions);
  if (failedCount > 0) return `${formatCount(failedCount, 'board')} didn’t take it. Tap to see why.`;
  const waitingBoard = distributions.find(({ ownerEmailStatus }) => ownerEmailStatus === 'unverified');
  if (waitingBoard) return `${waitingBoard.boardName} is waiting for you to confirm your email.`;
  return pendingCount > 0 ? 'The rest are on their way. Some can take up to a day.' : 'Every board has your ad.';
}

export function LiveBoardCounter({ job: { id, distributions } }: { job: Job }) {
  const { liveCount: targetCount, boardCount } = countLiveBoards(distributions);
  const liveCount = useAnimatedCount(targetCount);

  return (
    <SurfaceCard onPress={() => router.push(`/jobs/${id}/distribution`)}>
      <Row>
        <AppText variant="label" color="onSurfaceVariant" style={[flexStyles.fill, styles.countLine]}>
          <AppText variant="amount" color="primary">
            {`${liveCount} `}
          </AppText>
          {`of ${formatCount(boardCount, 'board')} live`}
        </AppText>
        <AppIcon icon={CaretRightIcon} size={16} />
      </Row>
      <ProgressTrack height={8} fraction={liveCount / Math.max(1, boardCount)} />
      <AppText variant="metadata" weight="regular" color="onSurfaceVariant">
        {describeRemainingBoards(distributions)}
      </AppText>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  // On a phone, nested text takes the line height of its parent.
  countLine: { lineHeight: 40 },
});
