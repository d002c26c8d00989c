import type { Job } from '@hirebell/contracts/jobs';
import { isEndedStatus } from '@hirebell/contracts/live-window';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/ui/app-button';
import { ArrowsClockwiseIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/layout';

import { useRepost } from './use-repost';

export function JobDetailFooter({ job }: { job: Job }) {
  const repostMutation = useRepost();
  const hasEnded = isEndedStatus(job.status);
  return (
    <Row wrap>
      <AppButton
        label="View applicants"
        variant={hasEnded ? 'secondary' : 'primary'}
        style={styles.button}
        onPress={() => router.push(`/jobs/${job.id}/applicants`)}
      />
      {hasEnded && (
        <AppButton
          label="Repost"
          offlineLabel="Connect to repost"
          icon={ArrowsClockwiseIcon}
          loading={repostMutation.isPending}
          style={styles.button}
          onPress={() => repostMutation.mutate(job.id)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
});
