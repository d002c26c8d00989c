import { router } from 'expo-router';
import { useState } from 'react';

import { LeaveCompanySheet } from '@/components/team/leave-company-sheet';
import {
  ArrowsLeftRightIcon,
  BuildingsIcon,
  ChatTextIcon,
  CreditCardIcon,
  UserMinusIcon,
  XCircleIcon,
} from '@/components/ui/icons';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useMembership } from '@/context/session-provider';

import { CompanyExportRow } from './export-row';

export function CompanySettingsGroup() {
  const { company, isOwner } = useMembership();
  const [isLeaving, setIsLeaving] = useState(false);
  const savedRepliesRow = (
    <ListRow icon={ChatTextIcon} tone="info" label="Saved replies" onPress={() => router.push('/saved-replies')} />
  );

  if (!isOwner) {
    return (
      <>
        <ListGroup caption="Company">
          {savedRepliesRow}
          <ListRow
            icon={UserMinusIcon}
            tone="warning"
            label="Leave company"
            description={company.name}
            onPress={() => setIsLeaving(true)}
          />
        </ListGroup>
        <LeaveCompanySheet visible={isLeaving} onClose={() => setIsLeaving(false)} />
      </>
    );
  }

  return (
    <ListGroup caption="Company">
      <ListRow icon={BuildingsIcon} label="Company details" onPress={() => router.push('/company/details')} />
      <ListRow icon={CreditCardIcon} tone="success" label="Billing" onPress={() => router.push('/billing')} />
      {savedRepliesRow}
      <CompanyExportRow />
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
