import { formatJobTitle, TABS_BY_STATUS, type JobTab } from '@hirebell/contracts/jobs';

import type { SelectOption } from '@/components/ui/option-sheet';
import { useJob } from '@/hooks/use-job';
import { useListedJobs } from '@/hooks/use-listed-jobs';

const TAB_DESCRIPTIONS: Record<JobTab, string> = { active: 'Active', drafts: 'Draft', closed: 'Closed' };

/** Returns the company's recent jobs as picker options. `attachedJobId` is included even when no list has it. */
export function useJobOptions(attachedJobId = ''): SelectOption<string | null>[] {
  const { job: attachedJob } = useJob(attachedJobId, { enabled: Boolean(attachedJobId) });
  const listedJobs = [useListedJobs('active'), useListedJobs('drafts'), useListedJobs('closed')].flat();
  const jobs = attachedJob ? [attachedJob, ...listedJobs.filter(({ id }) => id !== attachedJobId)] : listedJobs;

  return [
    ...(attachedJobId && !jobs.some(({ id }) => id === attachedJobId)
      ? [{ value: attachedJobId, label: 'The job you were viewing' }]
      : []),
    ...jobs.map(({ id, title, status, location }) => ({
      value: id,
      label: formatJobTitle({ title }),
      description: [TAB_DESCRIPTIONS[TABS_BY_STATUS[status]], location].filter(Boolean).join(' · '),
    })),
    { value: null, label: 'No specific job' },
  ];
}
