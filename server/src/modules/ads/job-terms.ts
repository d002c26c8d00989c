import type { JobTerms } from '@hirebell/contracts/job-terms';
import type { PublicQuestion } from '@hirebell/contracts/jobs';

import { parseJsonColumn } from '../../platform/database/columns';
import type { TableRow } from '../../platform/database/schema';

export const JOB_TERM_COLUMNS = ['jobs.extraPay', 'jobs.schedule', 'jobs.benefits', 'jobs.openingCount'] as const;

export type JobTermsRow = Pick<TableRow<'jobs'>, keyof JobTerms>;

export function parseJobTerms(row: JobTermsRow): JobTerms {
  return {
    extraPay: parseJsonColumn(row.extraPay),
    schedule: parseJsonColumn(row.schedule),
    benefits: parseJsonColumn(row.benefits),
    openingCount: row.openingCount,
  };
}

export function parsePublicQuestions(row: Pick<TableRow<'jobs'>, 'screeningQuestions'>): PublicQuestion[] {
  const questions = parseJsonColumn(row.screeningQuestions);
  return questions.map(({ id, type, prompt, options, required }) => ({ id, type, prompt, options, required }));
}
