import type { InvitePreview } from '@hirebell/contracts/team';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconLabel } from '@/components/ui/icon-label';
import { MapPinIcon } from '@/components/ui/icons';
import { InitialsAvatar } from '@/components/ui/initials-avatar';
import { SurfaceCard } from '@/components/ui/surface-card';
import { spacing } from '@/lib/theme/metrics';

export function InviteCard({ invite }: { invite: InvitePreview }) {
  return (
    <SurfaceCard style={styles.card}>
      <InitialsAvatar shape="square" size={72} name={invite.companyName} imageUrl={invite.logoUrl} />
      <AppText variant="section" align="center" style={styles.text}>
        {invite.companyName}
      </AppText>
      <IconLabel icon={MapPinIcon} label={invite.location} />
      <AppText color="onSurfaceVariant" align="center" style={styles.text}>
        {`Invited by ${invite.ownerName} to review, rate and message applicants.`}
      </AppText>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: spacing.xl },
  text: { alignSelf: 'stretch' },
});
