import { IconLabel } from '@/components/ui/icon-label';
import { CheckIcon, ClockIcon } from '@/components/ui/icons';
import { useJobSyncState } from '@/hooks/use-job-sync-state';
import { useIsOnline } from '@/lib/offline/connectivity';

export function SaveStatus({ jobId }: { jobId: string }) {
  const syncState = useJobSyncState(jobId);
  const isOnline = useIsOnline();
  if (syncState === 'synced') return <IconLabel icon={CheckIcon} label="Saved" />;
  return <IconLabel icon={ClockIcon} label={syncState === 'pending' && isOnline ? 'Saving' : 'On this device'} />;
}
