import { createHmac } from 'node:crypto';

import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import { isEqualSecret } from '../../platform/crypto/secrets';

const LINK_SCOPES = ['full', 'booking'] as const;
const ID_BYTES = 16;
const SIGNATURE_BYTES = 16;

/** `booking` is for texts: anyone can replace a phone number by applying again, so it proves no identity. */
export type LinkScope = (typeof LINK_SCOPES)[number];

export interface ApplicationAccess {
  applicantId: string;
  jobId: string;
  companyId: string;
  scope: LinkScope;
}

function findLinkSubject({ database }: Context, applicantId: string) {
  return database
    .selectFrom('applicants')
    .leftJoin('application_links', 'application_links.applicantId', 'applicants.id')
    .select(['id', 'jobId', 'companyId', 'email', 'generation', 'bookingGeneration'])
    .where('id', '=', applicantId)
    .executeTakeFirst();
}

type LinkSubject = NonNullable<Awaited<ReturnType<typeof findLinkSubject>>>;

/** The applicant's id and a signature under `signingSecret`. No table holds a token, or enough to compute one. */
function createToken({ settings }: Context, subject: LinkSubject, scope: LinkScope): string {
  const { id, generation, bookingGeneration } = subject;
  const revocationCount = (generation ?? 0) + (scope === 'booking' ? (bookingGeneration ?? 0) : 0);
  const signature = createHmac('sha256', settings.signingSecret)
    .update(`application:${scope}:${id}:${revocationCount}`)
    .digest()
    .subarray(0, SIGNATURE_BYTES);
  return Buffer.concat([Buffer.from(id.replaceAll('-', ''), 'hex'), signature]).toString('base64url');
}

function createUrl(context: Context, subject: LinkSubject, scope: LinkScope): string {
  return `${context.settings.publicUrl}/applications/${createToken(context, subject, scope)}`;
}

/**
 * Returns the full link, or undefined unless `recipientEmail` is still the applicant's address. Call it while
 * sending a mail: the link must not be stored in a task's payload or any other row.
 */
export async function findApplicationUrl(
  context: Context,
  applicantId: string,
  recipientEmail: string,
): Promise<string | undefined> {
  const subject = await findLinkSubject(context, applicantId);
  return subject?.email === recipientEmail ? createUrl(context, subject, 'full') : undefined;
}

/** Returns the link that can only book an interview, or undefined for a deleted applicant. */
export async function findBookingUrl(context: Context, applicantId: string): Promise<string | undefined> {
  const subject = await findLinkSubject(context, applicantId);
  return subject && createUrl(context, subject, 'booking');
}

/** Returns undefined for a malformed, forged or revoked `token`. */
export async function findApplicationAccess(context: Context, token: string): Promise<ApplicationAccess | undefined> {
  const applicantId = Buffer.from(token, 'base64url')
    .toString('hex', 0, ID_BYTES)
    .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  const subject = await findLinkSubject(context, applicantId);
  if (!subject) return undefined;
  const scope = LINK_SCOPES.find((candidate) => isEqualSecret(token, createToken(context, subject, candidate)));
  return scope && { applicantId, jobId: subject.jobId, companyId: subject.companyId, scope };
}

/** Invalidates the link of `scope`. Revoking the full link also revokes the booking link. */
export async function revokeApplicationLinks(
  { database }: Context,
  applicantId: string,
  scope: LinkScope,
): Promise<void> {
  const column = scope === 'full' ? 'generation' : 'bookingGeneration';
  await database
    .insertInto('application_links')
    .values({ applicantId, generation: 0, [column]: 1 })
    .onDuplicateKeyUpdate({ [column]: sql`${sql.ref(column)} + 1` })
    .execute();
}
