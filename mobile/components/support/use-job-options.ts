import { TABS_BY_STATUS, type JobSummary, type JobTab } from '@hirebell/contracts/jobs';

import type { SelectOption } from '@/components/ui/option-sheet';
import { useJob } from '@/hooks/use-job';
import { useScreenInfiniteQuery } from '@/hooks/use-screen-query';
import { createJobListQuery } from '@/lib/api/jobs';
import { flattenPages } from '@/lib/api/query-client';

const TAB_DESCRIPTIONS: Record<JobTab, string> = { active: 'Active', drafts: 'Draft', closed: 'Closed' };

function useListedJobs(tab: JobTab): JobSummary[] {
  return flattenPages(useScreenInfiniteQuery(createJobListQuery(tab)).data);
}

/** Returns the company's recent jobs as picker options. `attachedJobId` is included even when no list has it. */
export function useJobOptions(attachedJobId = ''): SelectOption<string | null>[] {
  const { job: attachedJob } = useJob(attachedJobId, { enabled: Boolean(attachedJobId) });
  const listedJobs = [useListedJobs('active'), useListedJobs('drafts'), useListedJobs('closed')].flat();
  const jobs = attachedJob ? [attachedJob, ...listedJobs.filter(({ id }) => id !== attachedJobId)] : listedJobs;

  return [
    ...jobs.map(({ id, title, status, location }) => ({
      value: id,
      label: title || 'Untitled job',
      description: [TAB_DESCRIPTIONS[TABS_BY_STATUS[status]], location].filter(Boolean).join(' · '),
    })),
    { value: null, label: 'No specific job' },
  ];
}
