import { router } from 'expo-router';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useCodeResend } from '@/components/auth/use-code-resend';
import { AppButton } from '@/components/ui/app-button';
import { EnvelopeSimpleIcon } from '@/components/ui/icons';
import { Notice } from '@/components/ui/notice';
import { useMembership } from '@/context/session-provider';
import { requestVerificationCode } from '@/lib/api/account';

function VerificationNotice({ email }: { email: string }) {
  const resendButton = useCodeResend(requestVerificationCode);
  return (
    <Notice tone="neutral" icon={EnvelopeSimpleIcon} text={`Please confirm ${email}`}>
      <AppButton compact variant="inverse" label="Enter code" onPress={() => router.push('/verify-email')} />
      <AppButton compact variant="inverse" {...resendButton} label="Resend" aria-label="Resend the code" />
      <AppButton
        compact
        variant="inverse"
        label="Change"
        aria-label="Change the address"
        onPress={() => router.push('/change-email')}
      />
    </Notice>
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
