import { z } from 'zod';

import type { Database } from '../../platform/database/connection';

/** Names a changed record. Of several ids, the first in this order counts. */
export const changeSubjectSchema = z.object({
  companyId: z.string().nullish(),
  jobId: z.string().nullish(),
  applicantId: z.string().nullish(),
  postingId: z.string().nullish(),
  userId: z.string().nullish(),
});
export type ChangeSubject = z.infer<typeof changeSubjectSchema>;
export type SubjectKey = keyof ChangeSubject;

export const SUBJECT_KEYS = changeSubjectSchema.keyof().options;

/** Returns the companies of the records that still exist. */
export function listSubjectCompanies(
  database: Database,
  key: SubjectKey,
  ids: string[],
): Promise<{ companyId: string }[]> {
  switch (key) {
    case 'companyId':
      return database.selectFrom('companies').select('id as companyId').where('id', 'in', ids).execute();
    case 'jobId':
      return database.selectFrom('jobs').select('companyId').where('id', 'in', ids).execute();
    case 'applicantId':
      return database
        .selectFrom('applicants')
        .innerJoin('jobs', 'jobs.id', 'applicants.jobId')
        .select('jobs.companyId')
        .where('applicants.id', 'in', ids)
        .execute();
    case 'postingId':
      return database.selectFrom('postings').select('companyId').where('id', 'in', ids).execute();
    case 'userId':
      return database
        .selectFrom('memberships')
        .select('companyId')
        .where('userId', 'in', ids)
        .where('activeFlag', '=', 1)
        .execute();
  }
}
