import { IconLabel } from '@/components/ui/icon-label';
import { CheckIcon, ClockIcon, WarningCircleIcon } from '@/components/ui/icons';
import { useJobSyncState } from '@/hooks/use-job-sync-state';
import { useIsOnline } from '@/lib/offline/connectivity';
import { useHasUnstoredWrites } from '@/lib/offline/write-queue';

export function SaveStatus({ jobId }: { jobId: string }) {
  const syncState = useJobSyncState(jobId);
  const isOnline = useIsOnline();
  const hasUnstoredWrites = useHasUnstoredWrites();
  if (syncState === 'synced') return <IconLabel icon={CheckIcon} label="Saved" />;
  if (hasUnstoredWrites) return <IconLabel icon={WarningCircleIcon} color="error" label="Not saved" />;
  return <IconLabel icon={ClockIcon} label={syncState === 'pending' && isOnline ? 'Saving' : 'On this device'} />;
}
