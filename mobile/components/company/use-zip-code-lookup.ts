import type { CompanyFields } from '@hirebell/contracts/companies';
import { useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { fetchZipCodeLocation } from '@/lib/api/locations';

const ZIP_CODE_PATTERN = /^\d{5}([- ]?\d{4})?$/;
const FILLED_NAMES = ['city', 'region'] as const;

/** Fills in the city and state of a US ZIP code. A value that the user typed into this form is never replaced. */
export function useZipCodeLookup(form: UseFormReturn<CompanyFields>) {
  const filledValuesRef = useRef<Partial<CompanyFields>>({});

  async function fillFromZipCode(postcode: string): Promise<void> {
    if (form.getValues('country') !== 'US' || !ZIP_CODE_PATTERN.test(postcode.trim())) return;
    // After a failed lookup, the user types both fields.
    const locality = await fetchZipCodeLocation(postcode).catch(() => undefined);
    if (!locality || form.getValues('postcode') !== postcode) return;
    for (const name of FILLED_NAMES) {
      const untypedValues = ['', form.formState.defaultValues?.[name], filledValuesRef.current[name]];
      if (!untypedValues.includes(form.getValues(name))) continue;
      form.setValue(name, locality[name], { shouldDirty: true, shouldValidate: true });
    }
    filledValuesRef.current = locality;
  }

  function clearFilledFields(): void {
    for (const name of FILLED_NAMES)
      if (form.getValues(name) === filledValuesRef.current[name]) form.setValue(name, '');
  }

  return { fillFromZipCode, clearFilledFields };
}
