import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { VerificationForm } from '@/components/account/verification-form';
import { showToast } from '@/components/ui/toast';
import { useSessionUser } from '@/context/session-provider';
import { navigateBack, setReturnHref } from '@/lib/navigation';

export default function VerifyEmailRoute() {
  const user = useSessionUser();
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  const isSignedIn = Boolean(user);
  const isVerified = user?.emailVerified;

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
  return isVerified ? null : <VerificationForm key={code} email={user.email} linkCode={code} />;
}
