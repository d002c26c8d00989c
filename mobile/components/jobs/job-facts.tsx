import type { JobContent } from '@hirebell/contracts/job-input';
import { formatJobPay, formatJobTerms } from '@hirebell/contracts/job-terms';
import { EMPLOYMENT_TYPE_LABELS, formatJobLocation } from '@hirebell/contracts/jobs';

import { IconLabel } from '@/components/ui/icon-label';
import { BriefcaseIcon, ClockIcon, GiftIcon, MapPinIcon, MoneyIcon, UsersIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/layout';

interface JobFactsProps {
  job: JobContent;
  missingPayText?: string;
  hideLocation?: boolean;
  hidePay?: boolean;
}

/** A job's location, employment type, pay and terms. Missing pay is left out unless `missingPayText` is given. */
export function JobFacts({ job, missingPayText, hideLocation, hidePay }: JobFactsProps) {
  const payText = formatJobPay(job) ?? missingPayText;
  const { schedule, benefits, openingCount: openings } = formatJobTerms(job);
  return (
    <Row wrap gap="md" rowGap="xs">
      {!hideLocation && <IconLabel icon={MapPinIcon} label={formatJobLocation(job)} />}
      <IconLabel icon={BriefcaseIcon} label={EMPLOYMENT_TYPE_LABELS[job.employmentType]} />
      {payText && !hidePay && <IconLabel icon={MoneyIcon} label={payText} />}
      {schedule && <IconLabel icon={ClockIcon} label={schedule} />}
      {openings && <IconLabel icon={UsersIcon} label={openings} />}
      {benefits && <IconLabel icon={GiftIcon} label={benefits} />}
    </Row>
  );
}
