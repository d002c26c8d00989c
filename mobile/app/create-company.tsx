import { companyFieldsSchema, LOGO_ERROR_TEXTS, type CompanyFields } from '@hirebell/contracts/companies';
import { getCalendars, getLocales } from 'expo-localization';
import { Redirect, router } from 'expo-router';
import { useState } from 'react';

import { AccountMenu } from '@/components/company/account-menu';
import { CompanyFormFields } from '@/components/company/company-fields';
import { FormerCompanyNotice } from '@/components/company/former-company-notice';
import { LogoField } from '@/components/company/logo-field';
import { BrandMark } from '@/components/illustrations/brand-mark';
import { TabHeader } from '@/components/navigation/headers';
import { AppButton } from '@/components/ui/app-button';
import { PageHeading } from '@/components/ui/page-heading';
import { Screen } from '@/components/ui/screen';
import { SubmitButton } from '@/components/ui/submit-button';
import { showToast } from '@/components/ui/toast';
import { useSessionUser } from '@/context/session-provider';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { createCompany, uploadLogo } from '@/lib/api/company';
import { getErrorText } from '@/lib/api/error-text';
import { hasErrorCode } from '@/lib/api/http-error';
import { inferLocale } from '@/lib/company-locale';
import type { PickedLogo } from '@/lib/platform/logo-picker';
import { refreshUserAfterWrite } from '@/lib/session/session';

const LOGO_FAILURE_TOAST_MS = 10_000;

function createDefaultValues(): CompanyFields {
  return {
    name: '',
    city: '',
    region: '',
    postcode: '',
    ...inferLocale(getLocales()[0].regionCode, getCalendars()[0].timeZone),
  };
}

async function submitCompany(fields: CompanyFields, logo: PickedLogo | null): Promise<void> {
  await createCompany(fields).catch((error: unknown) => {
    // The answer to a retry whose first attempt succeeded without a response.
    if (!hasErrorCode(error, 'already_in_company')) throw error;
  });
  if (logo) {
    await uploadLogo(logo.content).catch((error: unknown) =>
      showToast(
        `Your company is ready, but its logo wasn’t saved. ${getErrorText(error, LOGO_ERROR_TEXTS)} You can add it in Settings.`,
        LOGO_FAILURE_TOAST_MS,
      ),
    );
  }
  await refreshUserAfterWrite();
}

function CreateCompanyForm({ email }: { email: string }) {
  const [defaultValues] = useState(createDefaultValues);
  const [logo, setLogo] = useState<PickedLogo | null>(null);
  const { form, submitForm, isSubmitting, errorText } = useSchemaForm({
    schema: companyFieldsSchema,
    defaultValues,
    onSubmit: (fields) => submitCompany(fields, logo),
  });

  const header = (
    <TabHeader title="Hirebell" leading={<BrandMark size={32} />} actions={<AccountMenu email={email} />} />
  );
  const footer = (
    <>
      <SubmitButton
        label="Create company"
        offlineLabel="Connect to continue"
        loading={isSubmitting}
        errorText={errorText}
        onPress={submitForm}
      />
      <AppButton compact variant="text" label="I have an invite code" onPress={() => router.push('/invite')} />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <FormerCompanyNotice />
      <PageHeading
        variant="headline"
        title="Create your company"
        subtitle="Tell job seekers who’s hiring, and where."
      />
      <LogoField imageUrl={logo?.uri} onChange={setLogo} />
      <CompanyFormFields form={form} />
    </Screen>
  );
}

export default function CreateCompanyRoute() {
  const user = useSessionUser();
  if (!user) return <Redirect href="/welcome" />;
  return user.company ? <Redirect href="/" /> : <CreateCompanyForm email={user.email} />;
}
