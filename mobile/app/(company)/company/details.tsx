import { companyFieldsSchema, LOGO_ERROR_TEXTS, type CompanyFields } from '@hirebell/contracts/companies';
import { Redirect } from 'expo-router';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { CompanyFormFields } from '@/components/company/company-fields';
import { LogoField } from '@/components/company/logo-field';
import { NavigationHeader } from '@/components/navigation/headers';
import { DiscardChangesSheet } from '@/components/ui/discard-changes-sheet';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SubmitButton } from '@/components/ui/submit-button';
import { showToast } from '@/components/ui/toast';
import { useMembership } from '@/context/session-provider';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { deleteLogo, updateCompany, uploadLogo } from '@/lib/api/company';
import { navigateBack } from '@/lib/navigation';
import type { PickedLogo } from '@/lib/platform/logo-picker';
import { refreshUserAfterWrite } from '@/lib/session/session';

export default function CompanyDetailsRoute() {
  const { company, isOwner } = useMembership();
  const { name, city, region, postcode, country, timeZone, currency } = company;
  const savedValues = { name, city, region: region ?? '', postcode, country, timeZone, currency };
  // Undefined when the logo is unchanged, and null when it is removed.
  const [logo, setLogo] = useState<PickedLogo | null>();
  const [savedLogo, setSavedLogo] = useState<PickedLogo | null>();
  const isLogoChanged = logo !== savedLogo;

  async function saveDetails(fields: CompanyFields): Promise<void> {
    if (isLogoChanged) {
      await (logo ? uploadLogo(logo.content) : deleteLogo());
      setSavedLogo(logo);
    }
    await updateCompany(fields);
    showToast('Company details saved.');
  }

  const { form, control, submitForm, isSubmitting, isSaved, errorText } = useSchemaForm({
    schema: companyFieldsSchema,
    defaultValues: savedValues,
    savedValues,
    errorTexts: LOGO_ERROR_TEXTS,
    onSubmit: (fields) => saveDetails(fields).finally(refreshUserAfterWrite),
  });
  const { isDirty } = useFormState({ control });

  if (!isOwner) return <Redirect href="/settings" />;

  const isLogoSaved = savedLogo !== undefined && !isLogoChanged;
  const footer = (
    <SubmitButton
      label="Save"
      offlineLabel="Connect to save"
      loading={isSubmitting}
      errorText={
        errorText && isLogoSaved ? `Your logo change is saved, but the other details aren’t. ${errorText}` : errorText
      }
      onPress={submitForm}
    />
  );

  return (
    <Screen header={<NavigationHeader title="Company details" fallbackHref="/settings" />} footer={footer}>
      <LogoField imageUrl={logo === undefined ? company.logoUrl : logo?.uri} onChange={setLogo} />
      <CompanyFormFields form={form} />
      <Notice
        tone="neutral"
        text="A new name or logo also updates your live ads. Each job keeps its own location and pay."
      />
      <DiscardChangesSheet
        hasChanges={isDirty || isLogoChanged}
        isSaved={isSaved}
        onSaved={() => navigateBack('/settings')}
      />
    </Screen>
  );
}
