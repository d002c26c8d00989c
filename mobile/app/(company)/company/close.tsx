import { passwordConfirmationSchema } from '@hirebell/contracts/team';
import { Redirect } from 'expo-router';

import { CompanyExportRow } from '@/components/company/export-row';
import { PasswordConfirmationField } from '@/components/company/password-confirmation-field';
import { NavigationHeader } from '@/components/navigation/headers';
import { GiftIcon, MegaphoneIcon, TrashIcon, UsersIcon } from '@/components/ui/icons';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SubmitButton } from '@/components/ui/submit-button';
import { showToast } from '@/components/ui/toast';
import { useMembership } from '@/context/session-provider';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { closeCompany } from '@/lib/api/company';
import { refreshUserAfterWrite } from '@/lib/session/session';

export default function CloseCompanyRoute() {
  const { company, isOwner } = useMembership();
  const { control, submitForm, isSubmitting, errorText } = useSchemaForm({
    schema: passwordConfirmationSchema,
    defaultValues: { password: '' },
    errorTexts: {
      payment_pending: 'A payment is still being confirmed. You can close the company as soon as it’s done.',
    },
    async onSubmit(values) {
      await closeCompany(values);
      showToast(`${company.name} is closed.`);
      await refreshUserAfterWrite();
    },
  });
  if (!isOwner) return <Redirect href="/settings" />;

  // The content fills a phone's screen, so a field below it would have its error behind the footer.
  const footer = (
    <>
      <PasswordConfirmationField control={control} />
      <SubmitButton
        variant="destructive"
        label="Close company for good"
        offlineLabel="Connect to close"
        loading={isSubmitting}
        errorText={errorText}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Screen header={<NavigationHeader title="Close company" fallbackHref="/settings" />} footer={footer} gap="xl">
      <Notice
        tone="warning"
        title="This can’t be undone"
        text={`You don’t need to close ${company.name} to stop paying. Hirebell is free between posts.`}
      />
      <ListGroup caption="What happens">
        <ListRow
          icon={MegaphoneIcon}
          tone="neutral"
          label="Live ads come down"
          description="Days that are left aren’t refunded."
        />
        <ListRow
          icon={TrashIcon}
          tone="neutral"
          label="Jobs and applicants are deleted"
          description="So are résumés, notes and messages. Anyone with a booked interview is told it’s canceled."
        />
        <ListRow
          icon={UsersIcon}
          tone="neutral"
          label="Your team loses access"
          description="Everyone keeps their own account."
        />
        {company.trialStartedAt && (
          <ListRow
            icon={GiftIcon}
            tone="neutral"
            label="Your free trial doesn’t restart"
            description="Even if you create another company."
          />
        )}
      </ListGroup>
      <ListGroup caption="Keep a copy first">
        <CompanyExportRow />
      </ListGroup>
    </Screen>
  );
}
