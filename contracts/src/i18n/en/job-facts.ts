import { formatJobPay, formatJobTerms } from '../../job-terms';
import { EMPLOYMENT_TYPE_LABELS } from '../../jobs';

export const jobFacts = {
  title: 'Title',
  pay: 'Pay',
  jobType: 'Job type',
  schedule: 'Schedule',
  benefits: 'Benefits',
  location: 'Location',
  remote: 'Remote',
  employmentTypes: EMPLOYMENT_TYPE_LABELS,
  formatPay: formatJobPay,
  formatTerms: formatJobTerms,
};
