import type { Job } from '@hirebell/contracts/jobs';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ShareJobSheet } from '@/components/share/share-job-sheet';
import { useFlyerDownload } from '@/components/share/use-flyer-download';
import { AppButton } from '@/components/ui/app-button';
import { AppIconButton } from '@/components/ui/app-icon-button';
import { AppText } from '@/components/ui/app-text';
import { ShareNetworkIcon, XIcon } from '@/components/ui/icons';
import { Column, Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { useMembership } from '@/context/session-provider';
import { playSuccessHaptic } from '@/lib/platform/haptics';
import { requestPushPermission } from '@/lib/platform/push';
import { spacing } from '@/lib/theme/metrics';
import { formatDateTime } from '@/lib/time-text';

import { LiveBoardCounter } from './live-board-counter';
import { PublishedIllustration } from './published-illustration';

export function PublishedSummary({ job }: { job: Job }) {
  const { timeZone } = useMembership().company;
  const flyerDownload = useFlyerDownload(job);
  const [isSharing, setIsSharing] = useState(false);

  useEffect(() => {
    playSuccessHaptic();
    void requestPushPermission();
  }, []);

  const footer = (
    <>
      <AppButton icon={ShareNetworkIcon} label="Share" onPress={() => setIsSharing(true)} />
      <Row wrap>
        <AppButton
          variant="secondary"
          label="Print flyer"
          offlineLabel="Connect to print"
          loading={flyerDownload.isPending}
          onPress={() => flyerDownload.mutate()}
          style={styles.button}
        />
        <AppButton
          variant="secondary"
          label="View job"
          onPress={() => router.replace(`/jobs/${job.id}`)}
          style={styles.button}
        />
      </Row>
    </>
  );

  return (
    <Screen footer={footer}>
      <Column justify="center" gap="lg" style={styles.content}>
        <Column gap="sm">
          <PublishedIllustration />
          <AppText role="heading" variant="headline" align="center">
            Your job is live
          </AppText>
          <AppText variant="cardTitle" color="primary" align="center" numberOfLines={2}>
            {job.title}
          </AppText>
          {job.expiresAt && (
            <AppText color="onSurfaceVariant" align="center">
              {`It runs until ${formatDateTime(job.expiresAt, timeZone)}. We’ll let you know when someone applies.`}
            </AppText>
          )}
        </Column>
        <LiveBoardCounter job={job} />
      </Column>
      <Column style={styles.closeButton}>
        <AppIconButton icon={XIcon} label="Back to Jobs" onPress={() => router.dismissTo('/')} />
      </Column>
      <ShareJobSheet job={job} visible={isSharing} onClose={() => setIsSharing(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
  closeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
