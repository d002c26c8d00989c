import { router } from 'expo-router';

import { AppButton } from '@/components/ui/app-button';
import { Notice } from '@/components/ui/notice';

import { usePendingPayment } from './use-pending-payment';

export function PendingPaymentNotice({ jobId }: { jobId: string }) {
  const { reason, icon, title, text } = usePendingPayment(jobId);
  if (reason !== 'challenge')
    return (
      <Notice
        tone="warning"
        icon={icon}
        // The job's status pill already shows the default title.
        title={reason === 'processor' ? undefined : title}
        text={`${text} There’s no need to pay again.`}
      />
    );
  return (
    <Notice tone="warning" icon={icon} title={title} text={text}>
      <AppButton
        compact
        variant="inverse"
        label="Finish paying"
        onPress={() => router.push(`/jobs/${jobId}/published`)}
      />
    </Notice>
  );
}
