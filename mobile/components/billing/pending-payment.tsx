import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { SpotIllustration } from '@/components/illustrations/spot-illustration';
import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { HourglassIcon, ShieldCheckIcon } from '@/components/ui/icons';
import { Column } from '@/components/ui/layout';
import { LoadingIndicator } from '@/components/ui/loading-indicator';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';

export function PendingPayment() {
  return (
    <Screen footer={<AppButton variant="secondary" label="Back to Jobs" onPress={() => router.dismissTo('/')} />}>
      <Column align="center" justify="center" gap="md" style={styles.content}>
        <SpotIllustration icon={HourglassIcon} />
        <AppText role="heading" variant="headline" align="center">
          Confirming payment
        </AppText>
        <AppText color="onSurfaceVariant" align="center">
          The bank is taking longer than usual. Your job goes live as soon as the payment is confirmed.
        </AppText>
        <LoadingIndicator size={24} />
      </Column>
      <Notice
        tone="success"
        icon={ShieldCheckIcon}
        text="There’s no need to pay again, and you can leave this screen. We’ll email you either way."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
