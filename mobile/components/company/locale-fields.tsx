import type { LocaleFields } from '@hirebell/contracts/companies';
import { useState } from 'react';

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

/** One summary row, which expands to the three fields. */
export function CompanyLocaleFields({ value, onChange }: { value: LocaleFields; onChange(value: LocaleFields): void }) {
  const [isExpanded, setIsExpanded] = useState(false);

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
        options={listCountryOptions(value.country)}
        value={value.country}
        onChange={(country) => country !== value.country && onChange(getCountryLocale(country, value.timeZone))}
      />
      <SelectField
        label="Time zone"
        helperText="Used for every date your team sees."
        options={listTimeZoneOptions(value)}
        value={value.timeZone}
        onChange={(timeZone) => onChange({ ...value, timeZone })}
      />
      <SelectField
        label="Currency"
        helperText="Used for the pay in new job ads."
        options={listCurrencyOptions(value.currency)}
        value={value.currency}
        onChange={(currency) => onChange({ ...value, currency })}
      />
    </>
  );
}
