import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '@/components/illustrations/brand-mark';
import { DistributionIllustration } from '@/components/illustrations/distribution-illustration';
import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { isTokenRejectedStore } from '@/lib/session/session';
import { useStore } from '@/lib/store';
import { spacing } from '@/lib/theme/metrics';

export default function WelcomeRoute() {
  const isTokenRejected = useStore(isTokenRejectedStore);
  return (
    <Screen gap="xl">
      <Row justify="center" style={styles.brand}>
        <BrandMark size={32} />
        <AppText variant="title">Hirebell</AppText>
      </Row>
      {isTokenRejected && (
        <Notice tone="info" text="You’ve been signed out. Sign in again and your work will be here." />
      )}
      <View style={styles.illustration}>
        <View style={StyleSheet.absoluteFill}>
          <DistributionIllustration />
        </View>
      </View>
      <Column gap="sm">
        <AppText role="heading" variant="amount" align="center">
          {'Post once.\nHire sooner.'}
        </AppText>
        <AppText variant="control" weight="regular" color="onSurfaceVariant" align="center">
          Send one ad to all our job boards, pay only per post, and choose your next hire as a team.
        </AppText>
      </Column>
      <Column gap="sm">
        <AppButton label="Create account" onPress={() => router.push('/sign-up')} />
        <AppButton variant="secondary" label="Sign in" onPress={() => router.push('/sign-in')} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { marginTop: spacing.sm },
  illustration: { flexGrow: 1, alignSelf: 'center', width: '100%', maxWidth: 420, minHeight: 140 },
});
