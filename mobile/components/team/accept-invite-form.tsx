import type { User } from '@hirebell/contracts/accounts';
import { acceptInviteSchema } from '@hirebell/contracts/team';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { AuthForm } from '@/components/auth/auth-form';
import { SignOutSheet } from '@/components/settings/sign-out-sheet';
import { AppButton } from '@/components/ui/app-button';
import { FormTextField } from '@/components/ui/form-text-field';
import { Notice } from '@/components/ui/notice';
import { showToast } from '@/components/ui/toast';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { acceptInvite } from '@/lib/api/team';
import { requestPushPermission } from '@/lib/platform/push';
import { refreshSessionUser } from '@/lib/session/session';

export function AcceptInviteForm({ user, code }: { user: User; code: string }) {
  const [isSigningOut, setIsSigningOut] = useState(false);
  const [initialCompanyId] = useState(user.company?.id);
  const currentCompany = user.company?.id === initialCompanyId ? user.company : null;
  const joinedCompanyName = currentCompany ? undefined : user.company?.name;
  const isOwner = user.role === 'owner';

  const { control, submitForm, isSubmitting, errorText } = useSchemaForm({
    schema: acceptInviteSchema,
    defaultValues: { code },
    errorTexts: {
      already_in_company: 'You’re already on another team.',
      user_is_owner: 'Transfer or close your own company first.',
    },
    // Refreshes after a failure too: the code is single-use, and an earlier response may have been lost.
    onSubmit: (values) =>
      acceptInvite({ ...values, leaveCurrentCompany: Boolean(currentCompany) }).finally(refreshSessionUser),
  });

  useEffect(() => {
    if (joinedCompanyName === undefined) return;
    if (router.canDismiss()) router.dismissAll();
    router.replace('/');
    showToast(`Welcome to ${joinedCompanyName}`);
    void requestPushPermission();
  }, [joinedCompanyName]);

  return (
    <AuthForm
      title="Join your team"
      subtitle={code ? `Accept the invite as ${user.email}.` : `Enter the code from the invite sent to ${user.email}.`}
      errorText={errorText}
      fallbackHref="/"
      submitButton={{
        label: currentCompany && !isOwner ? 'Leave and join' : 'Join team',
        disabled: isOwner,
        loading: isSubmitting,
        onPress: submitForm,
      }}
      footerLink={{ label: 'Use a different account', onPress: () => setIsSigningOut(true) }}
    >
      {currentCompany && (
        <Notice
          tone="warning"
          title={isOwner ? `You own ${currentCompany.name}` : `You’re on the team at ${currentCompany.name}`}
          text={`An account belongs to one company at a time. ${isOwner ? 'To join another, first transfer or close yours in Settings.' : 'If you join another, you leave this one.'}`}
        >
          <AppButton
            compact
            variant="inverse"
            label={isOwner ? 'Open Settings' : 'Go to Jobs'}
            onPress={() => router.dismissTo(isOwner ? '/settings' : '/')}
          />
        </Notice>
      )}
      <FormTextField
        control={control}
        name="code"
        label="Invite code"
        placeholder="XXXX-XXXX"
        autoComplete="one-time-code"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <SignOutSheet visible={isSigningOut} onClose={() => setIsSigningOut(false)} />
    </AuthForm>
  );
}
