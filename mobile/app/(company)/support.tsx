import { idSchema } from '@hirebell/contracts/common';
import { newSupportRequestSchema, supportTopicSchema } from '@hirebell/contracts/support';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { NavigationHeader } from '@/components/navigation/headers';
import { SupportConfirmation } from '@/components/support/support-confirmation';
import { SupportForm } from '@/components/support/support-form';
import { AppButton } from '@/components/ui/app-button';
import { Screen } from '@/components/ui/screen';
import { navigateBack } from '@/lib/navigation';

export default function SupportRoute() {
  const params = useLocalSearchParams();
  const defaults = {
    attachedJobId: idSchema.safeParse(params.jobId).data,
    defaultTopic: supportTopicSchema.safeParse(params.topic).data,
    defaultBody: newSupportRequestSchema.shape.body.safeParse(params.body).data,
  };
  const [requestId, setRequestId] = useState<string>();
  const header = <NavigationHeader title="Listing help" fallbackHref="/settings" />;

  if (!requestId) return <SupportForm header={header} {...defaults} onQueued={setRequestId} />;
  return (
    <Screen header={header} footer={<AppButton label="Done" onPress={() => navigateBack('/settings')} />}>
      <SupportConfirmation requestId={requestId} />
    </Screen>
  );
}
