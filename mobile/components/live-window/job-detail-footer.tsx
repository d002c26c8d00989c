import type { Job } from '@hirebell/contracts/jobs';
import { isEndedStatus } from '@hirebell/contracts/live-window';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/ui/app-button';
import { Row } from '@/components/ui/layout';

import { RepostButton } from './repost-button';

export function JobDetailFooter({ job }: { job: Job }) {
  const hasEnded = isEndedStatus(job.status);
  return (
    <Row wrap>
      <AppButton
        label="View applicants"
        variant={hasEnded ? 'secondary' : 'primary'}
        style={styles.button}
        onPress={() => router.push(`/jobs/${job.id}/applicants`)}
      />
      {hasEnded && <RepostButton job={job} style={styles.button} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
});
