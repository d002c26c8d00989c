import { createSearchText } from '@hirebell/contracts/applicant-search';
import type { Language } from '@hirebell/contracts/i18n/language';
import { getRequirementStatus } from '@hirebell/contracts/screening';

import { parseJsonColumn } from '../../platform/database/columns';
import type { TableRow } from '../../platform/database/schema';
import type { Confirmation } from './confirmations';
import { serializeSubmission, type SubmissionRecord } from './submissions';

export interface Application {
  job: Pick<TableRow<'jobs'>, 'id' | 'companyId' | 'title' | 'screeningQuestions'>;
  email: string | null;
  sourceBoardId: string;
  content: Omit<SubmissionRecord, 'submittedAt'>;
  /** Of the public form. An application from a board or a member has none. */
  language?: Language;
  /** The member who entered the application, and so is not notified of it. */
  enteredByUserId?: string;
  /** The only existing applicant that an application with `enteredByUserId` may change. */
  updateApplicantId?: string;
  /** The sender holds the link that was mailed to `email`. */
  isEmailVerified?: boolean;
  /** Sent only for a person's first application that is not possible spam. */
  confirmation?: Confirmation;
}

export function createApplicantColumns({ job, email }: Application, record: SubmissionRecord) {
  return {
    ...serializeSubmission(record),
    email,
    searchText: createSearchText({ ...record, email }),
    meetsRequirements: getRequirementStatus(parseJsonColumn(job.screeningQuestions), record.answers) !== 'unmet',
  };
}
