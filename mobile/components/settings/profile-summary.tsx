import type { User } from '@hirebell/contracts/accounts';

import { AppText } from '@/components/ui/app-text';
import { CrownIcon, UserIcon } from '@/components/ui/icons';
import { InitialsAvatar } from '@/components/ui/initials-avatar';
import { Column, Row } from '@/components/ui/layout';
import { StatusPill } from '@/components/ui/status-pill';

export function ProfileSummary({ profile }: { profile: User }) {
  const isOwner = profile.role === 'owner';
  return (
    <Row gap="lg">
      <InitialsAvatar name={profile.name} size={72} />
      <Column fill gap="xs">
        <AppText variant="section" numberOfLines={2}>
          {profile.name}
        </AppText>
        <AppText color="onSurfaceVariant" numberOfLines={1} ellipsizeMode="middle">
          {profile.email}
        </AppText>
        <Row>
          <StatusPill tone="primary" icon={isOwner ? CrownIcon : UserIcon} label={isOwner ? 'Owner' : 'Team member'} />
        </Row>
      </Column>
    </Row>
  );
}
