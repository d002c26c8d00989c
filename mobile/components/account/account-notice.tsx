import { router } from 'expo-router';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppButton } from '@/components/ui/app-button';
import { EnvelopeSimpleIcon } from '@/components/ui/icons';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { useMembership } from '@/context/session-provider';

function VerificationNotice({ email }: { email: string }) {
  return (
    <ListGroup>
      <ListRow
        icon={EnvelopeSimpleIcon}
        tone="info"
        label="Confirm your email"
        description={email}
        truncateDescription
        onPress={() => router.push('/verify-email')}
      />
    </ListGroup>
  );
}

function SuspensionNotice() {
  return (
    <Notice
      tone="error"
      title="Your company is suspended"
      text="You can’t publish, invite or message applicants. We emailed the reason to the owner."
    >
      <AppButton compact variant="inverse" label="Contact support" onPress={() => router.push('/support')} />
    </Notice>
  );
}

/** Renders nothing unless the company is suspended or the user's email is unverified. */
export function AccountNotice({ style }: { style?: StyleProp<ViewStyle> }) {
  const { user, company } = useMembership();
  if (!company.isSuspended && user.emailVerified !== false) return null;
  return (
    <View style={style}>{company.isSuspended ? <SuspensionNotice /> : <VerificationNotice email={user.email} />}</View>
  );
}
