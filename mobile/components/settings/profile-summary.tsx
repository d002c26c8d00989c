import type { User } from '@hirebell/contracts/accounts';
import { router } from 'expo-router';

import { AppIconButton } from '@/components/ui/app-icon-button';
import { AppText } from '@/components/ui/app-text';
import { CrownIcon, PencilSimpleIcon, UserIcon } from '@/components/ui/icons';
import { InitialsAvatar } from '@/components/ui/initials-avatar';
import { Column, Row } from '@/components/ui/layout';
import { StatusPill } from '@/components/ui/status-pill';

export function ProfileSummary({ profile }: { profile: User }) {
  const isOwner = profile.role === 'owner';
  return (
    <Row gap="md">
      <InitialsAvatar name={profile.name} size={64} />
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
      <AppIconButton
        icon={PencilSimpleIcon}
        label="Edit name and phone"
        color="onSurface"
        onPress={() => router.push('/account/profile')}
      />
    </Row>
  );
}
