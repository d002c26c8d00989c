import { idSchema } from '@hirebell/contracts/common';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { NavigationHeader } from '@/components/navigation/headers';
import { SupportConfirmation } from '@/components/support/support-confirmation';
import { SupportForm } from '@/components/support/support-form';
import { AppButton } from '@/components/ui/app-button';
import { Screen } from '@/components/ui/screen';
import { navigateBack } from '@/lib/navigation';

export default function SupportRoute() {
  const attachedJobId = idSchema.safeParse(useLocalSearchParams().jobId).data;
  const [requestId, setRequestId] = useState<string>();
  const header = <NavigationHeader title="Listing help" fallbackHref="/settings" />;

  if (!requestId) return <SupportForm header={header} attachedJobId={attachedJobId} onQueued={setRequestId} />;
  return (
    <Screen header={header} footer={<AppButton label="Done" onPress={() => navigateBack('/settings')} />}>
      <SupportConfirmation requestId={requestId} />
    </Screen>
  );
}
