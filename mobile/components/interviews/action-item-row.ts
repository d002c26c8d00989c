import type { BookedInterview } from '@hirebell/contracts/interviews';

import { CalendarBlankIcon } from '@/components/ui/icons';
import { formatTime } from '@/lib/time-text';

/** Returns the "Needs you" row for one job's interviews of today, or null once they have all ended. */
export function createInterviewItemRow(
  { interviews, jobTitle }: { interviews: BookedInterview[]; jobTitle: string },
  now: Date,
  timeZone: string,
) {
  const [next, ...later] = interviews.filter(({ endTime }) => new Date(endTime) > now);
  if (!next) return null;
  const isOnly = later.length === 0;
  return {
    icon: CalendarBlankIcon,
    label: isOnly ? 'Interview today' : `${later.length + 1} interviews today`,
    description: `${isOnly ? '' : 'Next: '}${next.applicantName} at ${formatTime(next.startTime, timeZone)} · ${jobTitle}`,
    href: isOnly
      ? (`/applicants/${next.applicantId}` as const)
      : (`/jobs/${next.jobId}/applicants?stage=interview&sort=interview` as const),
  };
}
