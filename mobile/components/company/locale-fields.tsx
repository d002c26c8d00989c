import type { LocaleFields } from '@hirebell/contracts/companies';
import { useState } from 'react';
import type { FieldErrors } from 'react-hook-form';

import { GlobeIcon } from '@/components/ui/icons';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SelectField } from '@/components/ui/select-field';
import {
  formatLocale,
  getCountryLocale,
  listCountryOptions,
  listCurrencyOptions,
  listTimeZoneOptions,
} from '@/lib/company-locale';

interface CompanyLocaleFieldsProps {
  value: LocaleFields;
  errors: FieldErrors<LocaleFields>;
  onChange(value: LocaleFields): void;
}

/** One summary row, which expands to the three fields on a tap or an error. */
export function CompanyLocaleFields({ value, errors, onChange }: CompanyLocaleFieldsProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isExpanded && (errors.country ?? errors.timeZone ?? errors.currency)) setIsExpanded(true);

  if (!isExpanded) {
    return (
      <ListGroup>
        <ListRow
          icon={GlobeIcon}
          tone="info"
          label="Country, time and currency"
          description={formatLocale(value)}
          actionLabel="Edit"
          onPress={() => setIsExpanded(true)}
        />
      </ListGroup>
    );
  }

  return (
    <>
      <SelectField
        label="Country"
        errorText={errors.country?.message}
        options={listCountryOptions(value.country)}
        value={value.country}
        onChange={(country) => country !== value.country && onChange(getCountryLocale(country, value.timeZone))}
      />
      <SelectField
        label="Time zone"
        helperText="Used for every date your team sees."
        errorText={errors.timeZone?.message}
        options={listTimeZoneOptions(value)}
        value={value.timeZone}
        onChange={(timeZone) => onChange({ ...value, timeZone })}
      />
      <SelectField
        label="Currency"
        helperText="Used for the pay in new job ads."
        errorText={errors.currency?.message}
        options={listCurrencyOptions(value.currency)}
        value={value.currency}
        onChange={(currency) => onChange({ ...value, currency })}
      />
    </>
  );
}
