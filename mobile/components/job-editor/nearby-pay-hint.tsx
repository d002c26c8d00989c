import { formatPayRange } from '@hirebell/contracts/money';
import type { NearbyPayQuery } from '@hirebell/contracts/nearby-pay';
import { useQuery } from '@tanstack/react-query';

import { IconLabel } from '@/components/ui/icon-label';
import { ChartBarIcon } from '@/components/ui/icons';
import { createNearbyPayQuery } from '@/lib/api/nearby-pay';

export function NearbyPayHint(query: NearbyPayQuery) {
  const range = useQuery(createNearbyPayQuery(query)).data?.range;
  return (
    range && (
      <IconLabel icon={ChartBarIcon} color="primary" label={`Similar ads nearby pay ${formatPayRange(range)}.`} />
    )
  );
}
