import { router } from 'expo-router';

import { ArrowsLeftRightIcon, BuildingsIcon, CreditCardIcon, XCircleIcon } from '@/components/ui/icons';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useMembership } from '@/context/session-provider';

export function CompanySettingsGroup() {
  const { isOwner } = useMembership();
  if (!isOwner) return null;
  return (
    <ListGroup caption="Company">
      <ListRow icon={BuildingsIcon} label="Company details" onPress={() => router.push('/company/details')} />
      <ListRow icon={CreditCardIcon} tone="success" label="Billing" onPress={() => router.push('/billing')} />
      <ListRow
        icon={ArrowsLeftRightIcon}
        tone="warning"
        label="Transfer ownership"
        onPress={() => router.push('/company/transfer')}
      />
      <ListRow icon={XCircleIcon} tone="error" label="Close company" onPress={() => router.push('/company/close')} />
    </ListGroup>
  );
}
