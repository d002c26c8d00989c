import type { ChangeEmailRequest } from '@hirebell/contracts/accounts';
import { Redirect } from 'expo-router';
import { useEffect, useState } from 'react';

import { EmailCodeForm } from '@/components/account/email-code-form';
import { NewEmailForm } from '@/components/account/new-email-form';
import { CODE_LIFETIME_TEXT } from '@/components/auth/field-props';
import { useCodeResend } from '@/components/auth/use-code-resend';
import { showToast } from '@/components/ui/toast';
import { useSessionUser } from '@/context/session-provider';
import { requestEmailChange } from '@/lib/api/account';
import { navigateBack } from '@/lib/navigation';
import { setSessionUser } from '@/lib/session/session';

/** Leaves when the session has the new address, which also covers a confirmation whose response was lost. */
export default function ChangeEmailRoute() {
  const user = useSessionUser();
  const [request, setRequest] = useState<ChangeEmailRequest>({ email: user?.pendingEmail ?? '', password: '' });
  const [isCodeSent, setIsCodeSent] = useState(request.email !== '');
  const isChanged = user?.email === request.email;
  const resendButton = useCodeResend(
    () => requestEmailChange(request),
    'We sent a new code. The old one no longer works.',
  );
  const showEmailForm = () => setIsCodeSent(false);

  useEffect(() => {
    if (!isChanged) return;
    showToast('Email changed');
    navigateBack('/settings');
  }, [isChanged]);

  function handleCodeSent(sentRequest: ChangeEmailRequest): void {
    setRequest(sentRequest);
    setIsCodeSent(true);
    // The system can end the app while the user reads the email.
    if (user) void setSessionUser({ ...user, pendingEmail: sentRequest.email });
  }

  if (!user) return <Redirect href="/welcome" />;
  return isCodeSent ? (
    <EmailCodeForm
      title="Check your email"
      subtitle={`We sent a code to ${request.email}. ${CODE_LIFETIME_TEXT}`}
      submitLabel="Confirm new email"
      // A new code needs the password, which a restart loses.
      footerLink={request.password ? resendButton : { ...resendButton, onPress: showEmailForm }}
      onBack={showEmailForm}
    />
  ) : (
    <NewEmailForm currentEmail={user.email} defaultValues={request} onCodeSent={handleCodeSent} />
  );
}
