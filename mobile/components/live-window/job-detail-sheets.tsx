import type { Job } from '@hirebell/contracts/jobs';
import { router } from 'expo-router';

import { openLink } from '@/components/navigation/open-link';
import { ReplaceJobSheet } from '@/components/repost/replace-job-sheet';
import { ShareJobSheet } from '@/components/share/share-job-sheet';
import { ActionSheet } from '@/components/ui/action-sheet';
import {
  ArrowsLeftRightIcon,
  ArrowSquareOutIcon,
  LifebuoyIcon,
  MapPinIcon,
  PencilSimpleIcon,
  ShareNetworkIcon,
  XCircleIcon,
} from '@/components/ui/icons';
import { useMembership } from '@/context/session-provider';
import { postAtAnotherLocation } from '@/lib/jobs/job-navigation';

import { CloseJobSheet } from './close-job-sheet';

export type JobSheetName = 'actions' | 'share' | 'replace' | 'close';

interface JobDetailSheetsProps {
  job: Job;
  visibleSheet: JobSheetName | null;
  onChange(visibleSheet: JobSheetName | null): void;
}

export function JobDetailSheets({ job, visibleSheet, onChange }: JobDetailSheetsProps) {
  const { isOwner } = useMembership();
  const isLive = job.status === 'live';
  const closeSheet = () => onChange(null);

  return (
    <>
      <ActionSheet
        title="Job actions"
        visible={visibleSheet === 'actions'}
        onClose={closeSheet}
        actions={[
          !job.removalReason && {
            label: 'Edit title and description',
            icon: PencilSimpleIcon,
            onPress: () => router.push(`/jobs/${job.id}/edit`),
          },
          isLive && { label: 'Share or print a flyer', icon: ShareNetworkIcon, onPress: () => onChange('share') },
          isLive && {
            label: 'View public page',
            icon: ArrowSquareOutIcon,
            onPress: () => openLink(`${job.publicUrl}?preview=1`),
          },
          isLive && { label: 'Replace this ad', icon: ArrowsLeftRightIcon, onPress: () => onChange('replace') },
          !job.removalReason && {
            label: 'Post at another location',
            icon: MapPinIcon,
            onPress: () => void postAtAnotherLocation(job),
          },
          {
            label: 'Get help with my listing',
            icon: LifebuoyIcon,
            onPress: () => router.push(`/support?jobId=${job.id}`),
          },
          isLive &&
            isOwner && { label: 'Close early', icon: XCircleIcon, tone: 'error', onPress: () => onChange('close') },
        ]}
      />
      <ShareJobSheet job={job} visible={isLive && visibleSheet === 'share'} onClose={closeSheet} />
      <ReplaceJobSheet job={job} visible={isLive && visibleSheet === 'replace'} onClose={closeSheet} />
      <CloseJobSheet jobId={job.id} visible={isLive && visibleSheet === 'close'} onClose={closeSheet} />
    </>
  );
}
