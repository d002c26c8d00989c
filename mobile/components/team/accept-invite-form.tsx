import type { User } from '@hirebell/contracts/accounts';
import { acceptInviteSchema } from '@hirebell/contracts/team';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { AuthForm } from '@/components/auth/auth-form';
import { EMAILED_CODE_PROPS } from '@/components/auth/field-props';
import { SpotIllustration } from '@/components/illustrations/spot-illustration';
import { SignOutSheet } from '@/components/settings/sign-out-sheet';
import type { AppButtonProps } from '@/components/ui/app-button';
import { FormTextField } from '@/components/ui/form-text-field';
import { UsersIcon } from '@/components/ui/icons';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { SkeletonCards } from '@/components/ui/skeleton';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { getErrorText, type ErrorTexts } from '@/lib/api/error-text';
import { hasErrorCode } from '@/lib/api/http-error';
import { acceptInvite, createInvitePreviewQuery } from '@/lib/api/team';
import { refreshUserAfterWrite } from '@/lib/session/session';

import { InviteCard } from './invite-card';

const ERROR_TEXTS: ErrorTexts = {
  already_in_company: 'You’re already on another team.',
  user_is_owner: 'Transfer or close your own company first.',
};

function CurrentCompanyNotice({ user: { company, role } }: { user: User }) {
  if (!company) return null;
  const [title, consequence] =
    role === 'owner'
      ? [`You own ${company.name}`, 'To join another, first transfer or close yours in Settings.']
      : [`You’re on the team at ${company.name}`, 'If you join another, you leave this one.'];
  return <Notice tone="warning" title={title} text={`An account belongs to one company at a time. ${consequence}`} />;
}

/** `code` is the link's code, or empty when the user types one. */
export function AcceptInviteForm({ user, code }: { user: User; code: string }) {
  const [isSigningOut, setIsSigningOut] = useState(false);
  const preview = useQuery(createInvitePreviewQuery(code));
  const { control, submitForm, isSubmitting, errorText } = useSchemaForm({
    schema: acceptInviteSchema,
    defaultValues: { code },
    errorTexts: ERROR_TEXTS,
    // Refreshes after a failure too: the code is single-use, and an earlier response may have been lost.
    onSubmit: (values) =>
      acceptInvite({ ...values, leaveCurrentCompany: user.company !== null }).finally(refreshUserAfterWrite),
  });
  const { isSubmitted, isDirty, errors } = useFormState({ control });
  const isCodeShown = isDirty || Boolean(errors.code) || !(preview.isLoading || preview.data);
  // After any other failure of the preview, the code can still be submitted.
  const isLinkRefused = hasErrorCode(
    preview.error,
    'invalid_code',
    'invite_expired',
    'validation_failed',
    'rate_limited',
  );

  const sharedProps = {
    fallbackHref: '/',
    footerLink: { label: 'Use a different account', onPress: () => setIsSigningOut(true) },
  } as const;
  const signOutSheet = <SignOutSheet visible={isSigningOut} onClose={() => setIsSigningOut(false)} />;

  if (user.company && hasErrorCode(preview.error, 'invalid_code')) {
    return (
      <AuthForm
        {...sharedProps}
        title={`You’re on the team at ${user.company.name}`}
        subtitle={`This invite link was already used, was replaced, or wasn’t sent to ${user.email}.`}
        submitButton={{ label: 'Go to Jobs', offlineLabel: undefined, onPress: () => router.dismissTo('/') }}
      >
        <Column fill align="center" justify="center">
          <SpotIllustration icon={UsersIcon} />
        </Column>
        {signOutSheet}
      </AuthForm>
    );
  }

  const submitButton: AppButtonProps =
    user.role === 'owner'
      ? { label: 'Open Settings', offlineLabel: undefined, onPress: () => router.dismissTo('/settings') }
      : { label: user.company ? 'Leave and join' : 'Join team', loading: isSubmitting, onPress: submitForm };

  return (
    <AuthForm
      {...sharedProps}
      title="Join your team"
      subtitle={code ? `You’re signed in as ${user.email}.` : `Enter the code from the invite sent to ${user.email}.`}
      errorText={isLinkRefused && !isSubmitted ? getErrorText(preview.error) : errorText}
      submitButton={submitButton}
    >
      <CurrentCompanyNotice user={user} />
      {preview.isLoading && <SkeletonCards cardCount={1} />}
      {preview.data && <InviteCard invite={preview.data} />}
      {isCodeShown && (
        <FormTextField
          {...EMAILED_CODE_PROPS}
          control={control}
          name="code"
          label="Invite code"
          enterKeyHint="go"
          onSubmitEditing={submitForm}
        />
      )}
      {signOutSheet}
    </AuthForm>
  );
}
