import type { CompanyFields, LocaleFields } from '@hirebell/contracts/companies';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';

import { FieldPair } from '@/components/ui/field-pair';
import { FormTextField } from '@/components/ui/form-text-field';

import { CompanyLocaleFields } from './locale-fields';
import { useZipCodeLookup } from './use-zip-code-lookup';

const LOCALE_NAMES = ['country', 'timeZone', 'currency'] as const;
const REGION_LABELS: Record<string, string> = { US: 'State', AU: 'State', CA: 'Province' };

export function CompanyFormFields({ form }: { form: UseFormReturn<CompanyFields> }) {
  const { control } = form;
  const [country, timeZone, currency] = useWatch({ control, name: LOCALE_NAMES });
  const { errors } = useFormState({ control, name: LOCALE_NAMES });
  const { fillFromZipCode, clearFilledFields } = useZipCodeLookup(form);

  function setLocale(locale: LocaleFields): void {
    if (locale.country !== country) clearFilledFields();
    for (const name of LOCALE_NAMES) form.setValue(name, locale[name], { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Company name"
        placeholder="The name on your sign"
        textContentType="organizationName"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('postcode')}
      />
      <FormTextField
        control={control}
        name="postcode"
        label="ZIP or postcode"
        helperText={country === 'US' ? 'We’ll fill in the city and state.' : undefined}
        autoComplete="postal-code"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="next"
        onChange={({ nativeEvent }) => void fillFromZipCode(nativeEvent.text)}
        onSubmitEditing={() => form.setFocus('city')}
      />
      <FieldPair>
        <FormTextField
          selectTextOnFocus
          control={control}
          name="city"
          label="City"
          textContentType="addressCity"
          autoCapitalize="words"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('region')}
        />

        <FormTextField
          optional
          control={control}
          name="region"
          label={REGION_LABELS[country] ?? 'Region'}
          textContentType="addressState"
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
        />
      </FieldPair>
      <CompanyLocaleFields value={{ country, timeZone, currency }} errors={errors} onChange={setLocale} />
    </>
  );
}
