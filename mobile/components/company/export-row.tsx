import { useMutation } from '@tanstack/react-query';

import { showErrorToast } from '@/components/ui/error-toast';
import { DownloadSimpleIcon } from '@/components/ui/icons';
import { ListRow } from '@/components/ui/list-row';
import { LoadingIndicator } from '@/components/ui/loading-indicator';
import { createCompanyExport } from '@/lib/api/company';
import { useIsOnline } from '@/lib/offline/connectivity';
import { downloadArchive } from '@/lib/platform/download';

export function CompanyExportRow() {
  const isOnline = useIsOnline();
  const { mutate, isPending } = useMutation({
    mutationFn: async () => downloadArchive(await createCompanyExport()),
    onError: showErrorToast,
  });

  return (
    <ListRow
      icon={DownloadSimpleIcon}
      tone="info"
      label="Export company data"
      description={isOnline ? 'Jobs, applicants, messages and receipts' : 'Connect to export'}
      disabled={isPending || !isOnline}
      trailing={isPending && <LoadingIndicator />}
      onPress={() => mutate()}
    />
  );
}
