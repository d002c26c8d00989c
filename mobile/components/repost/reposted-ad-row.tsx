import { formatJobPay } from '@hirebell/contracts/job-terms';
import { formatJobLocation, formatJobTitle, type Job } from '@hirebell/contracts/jobs';
import { isUnderperforming } from '@hirebell/contracts/results';
import { formatCount } from '@hirebell/contracts/text';
import { router } from 'expo-router';

import { LightbulbIcon, NotePencilIcon } from '@/components/ui/icons';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { createResultsQuery } from '@/lib/api/live-window';

/** A repost opens at the boards step, so Back does not lead to its details. */
export function RepostedAdRow({ job }: { job: Job }) {
  const { data: results } = useScreenQuery(createResultsQuery(job.repostOfJobId));
  const pay = formatJobPay(job);
  const summary = [formatJobLocation(job), pay].filter(Boolean).join(' · ');
  const advice = results &&
    isUnderperforming(results) && {
      icon: LightbulbIcon,
      tone: 'warning' as const,
      description: `${summary}\nLast time: ${formatCount(results.applicantCount, 'applicant')}. ${pay ? 'Check the title and pay' : 'Add the pay'} before you repost.`,
    };

  return (
    <ListGroup caption="Your ad">
      <ListRow
        icon={NotePencilIcon}
        label={formatJobTitle(job)}
        description={summary}
        {...advice}
        actionLabel="Edit"
        onPress={() => router.dismissTo(`/jobs/${job.id}/edit`)}
      />
    </ListGroup>
  );
}
