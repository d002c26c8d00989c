import { createContainsPattern } from '../../platform/database/columns';
import { formatReceiptNumber } from '../billing';
import { MAX_LISTED_ROWS } from './list-queries';
import type { OperatorContext } from './runtime';

/** Returns the id, slug or short code that `query` is or links to. Their ASCII columns cannot be compared with other text. */
function extractKey(query: string): string {
  const path = (URL.parse(query)?.pathname ?? query).toLowerCase();
  return /[\da-f]{8}-[\da-f-]{27}/.exec(path)?.[0] ?? /(?:^|\/)([a-z\d-]+)\/?$/.exec(path)?.[1] ?? '';
}

export function searchCompanies({ database }: OperatorContext, query: string) {
  const key = extractKey(query);
  const memberCompanyIds = database
    .selectFrom('memberships')
    .innerJoin('users as members', 'members.id', 'memberships.userId')
    .select('companyId')
    .where('members.email', '=', query.toLowerCase());
  return database
    .selectFrom('companies')
    .innerJoin('users', 'users.id', 'companies.ownerId')
    .select(['companies.id as companyId', 'companies.name', 'slug', 'city', 'companies.createdAt', 'trialEndsAt'])
    .select(['users.name as ownerName', 'email as ownerEmail', 'emailVerifiedAt', 'approvedAt', 'suspendedAt'])
    .where((eb) =>
      eb('companies.id', '=', key)
        .or('slug', '=', key)
        .or('companies.name', 'like', createContainsPattern(query))
        .or('companies.id', 'in', memberCompanyIds),
    )
    .orderBy('companies.createdAt', 'desc')
    .limit(MAX_LISTED_ROWS)
    .execute();
}

export function searchJobs({ database }: OperatorContext, query: string) {
  const key = extractKey(query);
  return database
    .selectFrom('jobs')
    .innerJoin('companies', 'companies.id', 'jobs.companyId')
    .select(['jobs.id as jobId', 'title', 'location', 'status', 'postedAt', 'expiresAt', 'removalReason'])
    .select(['companyId', 'companies.name as companyName'])
    .where((eb) =>
      eb('jobs.id', '=', key)
        .or('shortCode', '=', key)
        .or('companyId', '=', key)
        .or('title', 'like', createContainsPattern(query)),
    )
    .orderBy('jobs.createdAt', 'desc')
    .limit(MAX_LISTED_ROWS)
    .execute();
}

export async function searchReceipts({ database }: OperatorContext, query: string) {
  const key = extractKey(query);
  const [, sequence = 0, suffix] = /^(?:hb-)?(\d{6,10}?)(\d{6})?$/.exec(key) ?? [];
  const rows = await database
    .selectFrom('receipts')
    .innerJoin('postings', 'postings.id', 'receipts.postingId')
    .select(['number', 'numberSuffix', 'postingId', 'issuedAt', 'total', 'currency', 'cardLast4', 'paymentRef'])
    .select(['jobId', 'jobTitle', 'receipts.companyId', 'companyName'])
    .where((eb) =>
      eb('postingId', '=', key)
        .or('jobId', '=', key)
        .or('receipts.companyId', '=', key)
        .or(eb('number', '=', Number(sequence)).and('numberSuffix', '<=>', suffix ? Number(suffix) : null)),
    )
    .orderBy('number', 'desc')
    .limit(MAX_LISTED_ROWS)
    .execute();
  return rows.map(({ number, numberSuffix, ...row }) => ({
    number: formatReceiptNumber({ number, numberSuffix }),
    ...row,
  }));
}
