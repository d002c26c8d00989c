import type { InviteLinkPreview, InvitePreview } from '@hirebell/contracts/team';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { InitialsAvatar } from '@/components/ui/initials-avatar';
import { SurfaceCard } from '@/components/ui/surface-card';
import { spacing } from '@/lib/theme/metrics';

export function InviteCard({ invite }: { invite: InvitePreview | InviteLinkPreview }) {
  return (
    <SurfaceCard style={styles.card}>
      <InitialsAvatar shape="square" size={72} name={invite.companyName} imageUrl={invite.logoUrl} />
      <AppText variant="section" align="center" style={styles.text}>
        {invite.companyName}
      </AppText>
      <AppText variant="metadata" color="onSurfaceVariant" align="center" style={styles.text}>
        {invite.location}
      </AppText>
      <AppText color="onSurfaceVariant" align="center" style={styles.text}>
        {'ownerName' in invite
          ? `Invited by ${invite.ownerName} to review, rate and message applicants.`
          : 'Review, rate and message applicants together.'}
      </AppText>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: spacing.xl },
  text: { alignSelf: 'stretch' },
});
