import { MAX_BULK_APPLICANTS } from '@hirebell/contracts/applicants';
import { idSchema } from '@hirebell/contracts/common';
import { DECLINABLE_STAGES, type WaitingApplicants, type WaitingApplicantsQuery } from '@hirebell/contracts/declines';
import { z } from 'zod';

import type { Context } from '../../platform/context';
import { createPage, decodeCursor } from '../../platform/http/pagination';
import { getJobRow } from '../jobs';

const sortKeySchema = z.tuple([z.string(), idSchema]);

/** Lists, by name, those with an email address who have had no offer and no decline, and have not withdrawn. */
export async function listWaitingApplicants(
  context: Context,
  companyId: string,
  jobId: string,
  { hiredApplicantId = '', cursor }: WaitingApplicantsQuery,
): Promise<WaitingApplicants> {
  await getJobRow(context, companyId, jobId);
  const [afterName, afterId] = cursor ? decodeCursor(cursor, sortKeySchema) : ['', ''];
  const waitingApplicants = context.database
    .selectFrom('applicants')
    .where('jobId', '=', jobId)
    .where('id', '!=', hiredApplicantId)
    .where('stage', 'in', DECLINABLE_STAGES)
    .where('email', 'is not', null)
    .where('withdrawnAt', 'is', null)
    .where('declinedAt', 'is', null);

  const rows = await waitingApplicants
    .select(['id', 'name', 'language', 'shortlistedAt'])
    .where((builder) => builder('name', '>', afterName).or(builder('name', '=', afterName).and('id', '>', afterId)))
    .orderBy('name')
    .orderBy('id')
    .limit(MAX_BULK_APPLICANTS + 1)
    .execute();
  const { totalCount } = await waitingApplicants
    .select(({ fn }) => fn.countAll<number>().as('totalCount'))
    .executeTakeFirstOrThrow();
  const page = createPage(
    rows,
    MAX_BULK_APPLICANTS,
    ({ name, id }) => [name, id],
    (row) => ({ ...row, shortlistedAt: row.shortlistedAt?.toISOString() ?? null }),
  );
  return { ...page, totalCount };
}
