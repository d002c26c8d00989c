import type { User } from '@hirebell/contracts/accounts';
import { passwordConfirmationSchema } from '@hirebell/contracts/team';
import { Redirect, router } from 'expo-router';

import { PasswordConfirmationField } from '@/components/company/password-confirmation-field';
import { NavigationHeader } from '@/components/navigation/headers';
import { ArrowsLeftRightIcon, NotePencilIcon, SignOutIcon, UserIcon, XCircleIcon } from '@/components/ui/icons';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SubmitButton } from '@/components/ui/submit-button';
import { showToast } from '@/components/ui/toast';
import { useSessionUser } from '@/context/session-provider';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { deleteUserAccount } from '@/lib/api/account';
import { signOut } from '@/lib/session/session';

const header = <NavigationHeader title="Delete account" fallbackHref="/settings" />;

function OwnerOptions({ companyName }: { companyName: string }) {
  return (
    <Screen header={header} gap="xl">
      <Notice
        tone="info"
        title={`You own ${companyName}`}
        text="A company always needs an owner. Hand it over or close it, and then you can delete your account."
      />
      <ListGroup caption="Do one of these first">
        <ListRow
          icon={ArrowsLeftRightIcon}
          tone="warning"
          label="Transfer ownership"
          description="A teammate takes over. Jobs keep running."
          onPress={() => router.push('/company/transfer')}
        />
        <ListRow
          icon={XCircleIcon}
          tone="error"
          label="Close company"
          description="Ads come down and applicants are deleted."
          onPress={() => router.push('/company/close')}
        />
      </ListGroup>
    </Screen>
  );
}

function DeletionForm({ user }: { user: User }) {
  const { control, submitForm, isSubmitting, errorText } = useSchemaForm({
    schema: passwordConfirmationSchema,
    defaultValues: { password: '' },
    errorTexts: { user_is_owner: 'You’ve just become the owner. Transfer or close the company first.' },
    async onSubmit(values) {
      await deleteUserAccount(values);
      showToast('Your account has been deleted.');
      await signOut();
    },
  });

  const footer = (
    <SubmitButton
      variant="destructive"
      label="Delete my account"
      offlineLabel="Connect to delete"
      loading={isSubmitting}
      errorText={errorText}
      onPress={submitForm}
    />
  );

  return (
    <Screen header={header} footer={footer} gap="xl">
      <Notice
        tone="warning"
        title="This can’t be undone"
        text={`Your account, ${user.email}, will be deleted for good.`}
      />
      <ListGroup caption="What happens">
        <ListRow
          icon={UserIcon}
          tone="neutral"
          label="Your details are erased"
          description="Your name, email, phone number and password."
        />
        <ListRow
          icon={SignOutIcon}
          tone="neutral"
          label="You’re signed out everywhere"
          description={user.company ? `You also leave the ${user.company.name} team.` : 'On every phone and browser.'}
        />
        <ListRow
          icon={NotePencilIcon}
          tone="neutral"
          label={user.company ? 'Your notes stay with the team' : 'Notes for a past team stay'}
          description="They show as written by “Former member”."
        />
      </ListGroup>
      <PasswordConfirmationField control={control} />
    </Screen>
  );
}

export default function DeleteAccountRoute() {
  const user = useSessionUser();
  if (!user) return <Redirect href="/welcome" />;
  return user.company && user.role === 'owner' ? (
    <OwnerOptions companyName={user.company.name} />
  ) : (
    <DeletionForm user={user} />
  );
}
