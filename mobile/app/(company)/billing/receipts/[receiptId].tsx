import { useMutation } from '@tanstack/react-query';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { Platform } from 'react-native';

import { ReceiptDetails } from '@/components/billing/receipt-details';
import { NavigationHeader } from '@/components/navigation/headers';
import { AppButton } from '@/components/ui/app-button';
import { showErrorToast } from '@/components/ui/error-toast';
import { DownloadSimpleIcon, ExportIcon } from '@/components/ui/icons';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { useMembership } from '@/context/session-provider';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { createReceiptQuery, downloadReceipt } from '@/lib/api/receipts';

const PDF_BUTTON =
  Platform.OS === 'web'
    ? { label: 'Download PDF', icon: DownloadSimpleIcon }
    : { label: 'Share PDF', icon: ExportIcon };

export default function ReceiptRoute() {
  const { receiptId } = useLocalSearchParams<{ receiptId: string }>();
  const { isOwner } = useMembership();
  const query = useScreenQuery({ ...createReceiptQuery(receiptId), enabled: isOwner });
  const download = useMutation({ mutationFn: downloadReceipt, onError: showErrorToast });
  const receipt = query.data;
  if (!isOwner) return <Redirect href="/settings" />;

  const footer = receipt && (
    <>
      <AppButton
        {...PDF_BUTTON}
        offlineLabel="Connect to get the PDF"
        loading={download.isPending}
        onPress={() => download.mutate(receipt)}
      />
      <AppButton compact variant="text" label="View job" onPress={() => router.push(`/jobs/${receipt.jobId}`)} />
    </>
  );
  return (
    <Screen gap="md" header={<NavigationHeader title="Receipt" fallbackHref="/billing" />} footer={footer}>
      {receipt ? <ReceiptDetails receipt={receipt} /> : <QueryFallback query={query} />}
    </Screen>
  );
}
