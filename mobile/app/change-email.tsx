import type { ChangeEmailRequest } from '@hirebell/contracts/accounts';
import { Redirect } from 'expo-router';
import { useEffect, useState } from 'react';

import { EmailCodeForm } from '@/components/account/email-code-form';
import { NewEmailForm } from '@/components/account/new-email-form';
import { showToast } from '@/components/ui/toast';
import { useSessionUser } from '@/context/session-provider';
import { navigateBack } from '@/lib/navigation';
import { setSessionUser } from '@/lib/session/session';

/** Leaves when the session has the new address, which also covers a confirmation whose response was lost. */
export default function ChangeEmailRoute() {
  const user = useSessionUser();
  const [request, setRequest] = useState<ChangeEmailRequest>({ email: user?.pendingEmail ?? '', password: '' });
  const [isCodeSent, setIsCodeSent] = useState(request.email !== '');
  const isChanged = user?.email === request.email;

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
    <EmailCodeForm request={request} onBack={() => setIsCodeSent(false)} />
  ) : (
    <NewEmailForm currentEmail={user.email} defaultValues={request} onCodeSent={handleCodeSent} />
  );
}
