import { formatCount } from '@hirebell/contracts/text';
import { router } from 'expo-router';

import { MegaphoneIcon, UsersIcon } from '@/components/ui/icons';
import type { ListRowProps } from '@/components/ui/list-row';
import { useMembership } from '@/context/session-provider';
import { useListedJobs } from '@/hooks/use-listed-jobs';

/** Returns the "Needs you" rows for what waits under Drafts and Closed. */
export function useOtherTabRows(): ListRowProps[] {
  const { isOwner } = useMembership();
  const drafts = useListedJobs('drafts');
  const closedJobs = useListedJobs('closed');
  const requestCount = drafts.filter((job) => isOwner && job.publishRequestedAt).length;
  const unreadCount = closedJobs.reduce((total, job) => total + job.newApplicantCount, 0);
  return [
    requestCount > 0 && {
      icon: MegaphoneIcon,
      label: `${formatCount(requestCount, 'draft')} ready to publish`,
      onPress: () => router.setParams({ tab: 'drafts' }),
    },
    unreadCount > 0 && {
      icon: UsersIcon,
      label: `${formatCount(unreadCount, 'unread applicant')} in closed jobs`,
      onPress: () => router.setParams({ tab: 'closed' }),
    },
  ].filter((row) => row !== false);
}
