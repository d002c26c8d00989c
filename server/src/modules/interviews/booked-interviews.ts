import type { Page, PageQuery } from '@hirebell/contracts/common';
import type { BookedInterview } from '@hirebell/contracts/interviews';
import type { InferResult } from 'kysely';
import { z } from 'zod';

import type { Context } from '../../platform/context';
import { createPage, decodeCursor } from '../../platform/http/pagination';

const sortKeySchema = z.tuple([z.iso.datetime().pipe(z.coerce.date())]);

/** Selects the booked interviews of all the company's jobs that have not ended, earliest first. */
export function selectBookedInterviews({ database, clock }: Context, companyId: string) {
  return database
    .selectFrom('interviews')
    .innerJoin('applicants', 'applicants.id', 'applicantId')
    .innerJoin('jobs', 'jobs.id', 'applicants.jobId')
    .select([
      'interviews.id',
      'applicantId',
      'applicants.name as applicantName',
      'applicants.jobId',
      'jobs.title as jobTitle',
      'startTime',
      'endTime',
      'durationMinutes',
      'interviews.location',
    ])
    .$narrowType<{ startTime: Date; endTime: Date }>()
    .where('interviews.companyId', '=', companyId)
    .where('endTime', '>', clock.now())
    .where('interviews.status', '=', 'booked')
    .orderBy('startTime');
}

type BookedInterviewRow = InferResult<ReturnType<typeof selectBookedInterviews>>[number];

export function mapBookedInterview(row: BookedInterviewRow): BookedInterview {
  return { ...row, startTime: row.startTime.toISOString(), endTime: row.endTime.toISOString() };
}

/** No two bookings of a company overlap, so `startTime` is a unique sort key. */
export async function listBookedInterviews(
  context: Context,
  companyId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<BookedInterview>> {
  let query = selectBookedInterviews(context, companyId);
  if (cursor) query = query.where('startTime', '>', decodeCursor(cursor, sortKeySchema)[0]);
  return createPage(await query.limit(limit + 1).execute(), limit, (row) => [row.startTime], mapBookedInterview);
}
