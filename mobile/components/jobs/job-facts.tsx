import type { JobContent } from '@hirebell/contracts/job-input';
import { EMPLOYMENT_TYPE_LABELS, formatJobLocation } from '@hirebell/contracts/jobs';
import { formatPayRange } from '@hirebell/contracts/money';

import { IconLabel } from '@/components/ui/icon-label';
import { BriefcaseIcon, MapPinIcon, MoneyIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/layout';

/** A job's location, employment type and pay. Missing pay is left out unless `missingPayText` is given. */
export function JobFacts({ job, missingPayText }: { job: JobContent; missingPayText?: string }) {
  const payText = formatPayRange(job) ?? missingPayText;
  return (
    <Row wrap gap="md" rowGap="xs">
      <IconLabel icon={MapPinIcon} label={formatJobLocation(job)} />
      <IconLabel icon={BriefcaseIcon} label={EMPLOYMENT_TYPE_LABELS[job.employmentType]} />
      {payText && <IconLabel icon={MoneyIcon} label={payText} />}
    </Row>
  );
}
