import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { EmailCodeForm } from '@/components/account/email-code-form';
import { useCodeResend } from '@/components/auth/use-code-resend';
import { AppButton } from '@/components/ui/app-button';
import { showToast } from '@/components/ui/toast';
import { useSessionUser } from '@/context/session-provider';
import { requestVerificationCode } from '@/lib/api/account';
import { navigateBack, setReturnHref } from '@/lib/navigation';

export default function VerifyEmailRoute() {
  const user = useSessionUser();
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  const isSignedIn = Boolean(user);
  const isVerified = user?.emailVerified;
  const resendButton = useCodeResend(requestVerificationCode);

  // A link opened while signed out is resumed after sign-in.
  useEffect(
    () => setReturnHref(isSignedIn ? '/' : { pathname: '/verify-email', params: { code } }),
    [isSignedIn, code],
  );

  useEffect(() => {
    if (!isVerified) return;
    showToast('Email confirmed');
    navigateBack();
  }, [isVerified]);

  if (!user) return <Redirect href="/sign-in" />;
  if (isVerified) return null;
  return (
    <EmailCodeForm
      key={code}
      linkCode={code}
      title="Confirm your email"
      subtitle={`Enter the code that we sent to ${user.email}.`}
      submitLabel="Confirm email"
      fallbackHref="/"
      footerLink={resendButton}
    >
      <AppButton
        compact
        variant="text"
        label="Wrong address? Change it"
        onPress={() => router.replace('/change-email')}
      />
    </EmailCodeForm>
  );
}
