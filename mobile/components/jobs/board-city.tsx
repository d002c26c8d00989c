import { formatCompanyLocation } from '@hirebell/contracts/companies';
import type { Locality } from '@hirebell/contracts/location';

import { IconLabel } from '@/components/ui/icon-label';
import { BroadcastIcon, WarningIcon } from '@/components/ui/icons';
import { useMembership } from '@/context/session-provider';

/** The city that boards receive, which can differ from the location that job seekers read. */
export function BoardCity({ locality }: { locality: Locality }) {
  const { company } = useMembership();
  const countrySuffix = locality.country === company.country ? '' : `, ${locality.country}`;
  return locality.city ? (
    <IconLabel
      icon={BroadcastIcon}
      label={`Boards will list it in ${formatCompanyLocation(locality)}${countrySuffix}.`}
    />
  ) : (
    <IconLabel icon={WarningIcon} color="warning" label="Boards will get no city, so people nearby may not find it." />
  );
}
