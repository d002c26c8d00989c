import type { Context } from '../../platform/context';
import { HttpError } from '../../platform/http/http-error';
import { findApplicationAccess } from '../application-links';

/** The message omits the token, which is a credential. */
function createInvalidTokenError(): HttpError {
  return new HttpError(404, 'not_found', 'token is invalid, revoked or lacks the scope of this route');
}

/**
 * Selects nothing that the team has recorded, so a template cannot show a stage, rating or note. The link of a
 * suspended company or a removed job is invalid, so that it collects nothing more from candidates.
 */
export async function getApplication(context: Context, token: string, requiresFullScope: boolean) {
  const access = await findApplicationAccess(context, token);
  if (!access || (requiresFullScope && access.scope !== 'full')) throw createInvalidTokenError();
  const row = await context.database
    .selectFrom('applicants')
    .innerJoin('jobs', 'jobs.id', 'applicants.jobId')
    .innerJoin('companies', 'companies.id', 'applicants.companyId')
    .select([
      'applicants.name',
      'applicants.email',
      'formattedPhone',
      'resume',
      'applicants.language',
      'appliedAt',
      'applicants.withdrawnAt',
    ])
    .select(['jobs.title as jobTitle', 'companies.name as companyName', 'slug as companySlug', 'logoId', 'timeZone'])
    .where('applicants.id', '=', access.applicantId)
    .where('companies.suspendedAt', 'is', null)
    .where('jobs.removalReason', 'is', null)
    .executeTakeFirstOrThrow(createInvalidTokenError);
  return { ...access, ...row, token };
}

export type LinkedApplication = Awaited<ReturnType<typeof getApplication>>;
