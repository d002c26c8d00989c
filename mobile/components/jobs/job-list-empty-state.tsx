import type { JobCounts, JobTab } from '@hirebell/contracts/jobs';
import { router } from 'expo-router';

import { SpotIllustration } from '@/components/illustrations/spot-illustration';
import { EmptyState } from '@/components/ui/empty-state';
import { FlagCheckeredIcon, MegaphoneIcon, NotePencilIcon } from '@/components/ui/icons';

const EMPTY_STATES = {
  initial: {
    icon: MegaphoneIcon,
    title: 'No jobs yet',
    text: 'Pick a role and we’ll write the first draft of your ad.',
  },
  active: {
    icon: MegaphoneIcon,
    title: 'No live jobs',
    text: 'Post a new job, finish one in Drafts, or repost one from Closed.',
  },
  drafts: { icon: NotePencilIcon, title: 'No drafts', text: 'An ad that you start is kept here until you publish it.' },
  closed: {
    icon: FlagCheckeredIcon,
    title: 'No closed jobs',
    text: 'When a job ends, it moves here with its applicants, ready to repost.',
  },
};

export function JobListEmptyState({ tab, counts }: { tab: JobTab; counts: JobCounts }) {
  const { icon, ...texts } = EMPTY_STATES[tab === 'active' && counts.drafts + counts.closed === 0 ? 'initial' : tab];
  return (
    <EmptyState
      {...texts}
      illustration={<SpotIllustration icon={icon} />}
      action={tab === 'closed' ? undefined : { label: 'Post a job', onPress: () => router.push('/post') }}
    />
  );
}
