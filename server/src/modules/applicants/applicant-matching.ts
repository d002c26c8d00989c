import type { ExistingApplicant } from '@hirebell/contracts/applications';
import { hasSameFirstName } from '@hirebell/contracts/names';

import type { Context } from '../../platform/context';
import { HttpError } from '../../platform/http/http-error';
import type { ApplicantRow } from './applicant-rows';

type Contact = Pick<ApplicantRow, 'companyId' | 'jobId' | 'name' | 'email' | 'phone'>;

export async function lockApplicantByEmail(
  { database }: Context,
  { companyId, jobId, email }: Contact,
): Promise<ApplicantRow | undefined> {
  if (!email) return undefined;
  return database
    .selectFrom('applicants')
    .selectAll()
    .where(({ and }) => and({ companyId, email, jobId }))
    .forUpdate()
    .executeTakeFirst();
}

/** Matches only where one side has no email address. A household can share a phone, so the first name must match too. */
export async function lockApplicantByPhone(
  { database }: Context,
  { jobId, name, email, phone }: Contact,
): Promise<ApplicantRow | undefined> {
  if (!phone) return undefined;
  // A locking read here would lock each row that it scans.
  const rows = await database
    .selectFrom('applicants')
    .select(['id', 'name', 'email'])
    .where(({ and }) => and({ jobId, phone }))
    .orderBy('email')
    .execute();
  const match = rows.find((row) => !(email && row.email) && hasSameFirstName(row.name, name));
  return (
    match && database.selectFrom('applicants').selectAll().where('id', '=', match.id).forUpdate().executeTakeFirst()
  );
}

export function createApplicantExistsError({ id, name }: ExistingApplicant, message: string): HttpError {
  return new HttpError(409, 'applicant_exists', message, { details: { id, name } });
}
