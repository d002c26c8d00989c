import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { SpotIllustration } from '@/components/illustrations/spot-illustration';
import { NavigationHeader } from '@/components/navigation/headers';
import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { ShieldCheckIcon } from '@/components/ui/icons';
import { Column } from '@/components/ui/layout';
import { LoadingIndicator } from '@/components/ui/loading-indicator';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { sendPaymentAction } from '@/lib/api/billing';

import { useBankChallenge } from './use-bank-challenge';
import { usePendingPayment } from './use-pending-payment';

export function PendingPayment({ jobId }: { jobId: string }) {
  const { reason, challengeUrl, icon, title, text } = usePendingPayment(jobId);
  const challenge = useBankChallenge(challengeUrl, (action) => sendPaymentAction(jobId, action));

  const footer = challengeUrl ? (
    <>
      <AppButton {...challenge.openButton} />
      <AppButton
        variant="secondary"
        label="Cancel payment"
        offlineLabel="Connect to cancel"
        loading={challenge.isCancelling}
        onPress={challenge.cancelChallenge}
      />
    </>
  ) : (
    <AppButton variant="secondary" label="Back to Jobs" onPress={() => router.dismissTo('/')} />
  );

  return (
    <Screen header={<NavigationHeader fallbackHref="/" />} footer={footer}>
      <Column align="center" justify="center" gap="md" style={styles.content}>
        <SpotIllustration icon={icon} />
        <AppText role="heading" variant="headline" align="center">
          {title}
        </AppText>
        <AppText color="onSurfaceVariant" align="center">
          {text}
        </AppText>
        {(reason === 'processor' || reason === 'cancellation') && <LoadingIndicator size={24} />}
      </Column>
      {challengeUrl && challenge.errorText && <Notice tone="error" text={challenge.errorText} />}
      {!challengeUrl && (
        <Notice
          tone="success"
          icon={ShieldCheckIcon}
          text="There’s no need to pay again, and you can leave this screen. We’ll email you either way."
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
