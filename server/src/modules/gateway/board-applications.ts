import type { Hmac } from 'node:crypto';

import { MAX_RESUME_BYTES } from '@hirebell/contracts/applicants';
import { MAX_STORED_PHONE_LENGTH } from '@hirebell/contracts/applications';
import { truncateText } from '@hirebell/contracts/text';
import { millisecondsInHour } from 'date-fns/constants';

import type { Context } from '../../platform/context';
import { isEqualSecret } from '../../platform/crypto/secrets';
import { createNotFoundError, HttpError } from '../../platform/http/http-error';
import { decodeBase64, receiveApplication } from '../applicants';
import type { GatewayApplication } from './application-schema';

export const MAX_REQUEST_BYTES = 30 * 1024 * 1024;
/** Base64 adds a third, and its line breaks a few percent. */
const MAX_ENCODED_RESUME_LENGTH = MAX_RESUME_BYTES * 1.5;
/** Boards remove ads late, so an ended job accepts their applicants for this long. */
const GRACE_PERIOD_HOURS = 72;
/** The lengths of the columns. */
const MAX_STORED_LENGTHS = { name: 120, phone: MAX_STORED_PHONE_LENGTH };

export function createSignatureError(message: string): HttpError {
  return new HttpError(401, 'invalid_signature', message);
}

/** Passes the chunks on, and throws after the last one unless their HMAC equals `signature`. */
export async function* verifyBodySignature(
  chunks: AsyncIterable<Buffer>,
  hmac: Hmac,
  { headerName, signature, encoding }: { headerName: string; signature: string; encoding: 'hex' | 'base64' },
) {
  for await (const chunk of chunks) {
    hmac.update(chunk);
    yield chunk;
  }
  if (!isEqualSecret(signature, hmac.digest(encoding)))
    throw createSignatureError(`${headerName} does not match the request`);
}

/** A board reaches only the jobs that were distributed to it. */
async function getAcceptingJob({ database, clock }: Context, jobId: string, boardId: string) {
  const job = await database
    .selectFrom('jobs')
    .innerJoin('distributions', 'distributions.jobId', 'jobs.id')
    .innerJoin('companies', 'companies.id', 'jobs.companyId')
    .select(['jobs.id', 'jobs.companyId', 'title', 'jobs.country', 'screeningQuestions'])
    .select(['jobs.closedAt', 'jobs.expiresAt', 'jobs.removalReason', 'companies.suspendedAt'])
    .where('jobs.id', '=', jobId)
    .where('boardId', '=', boardId)
    .executeTakeFirst();
  const endsAt = job?.closedAt ?? job?.expiresAt;
  if (!job || !endsAt) throw createNotFoundError('Job', jobId);
  // No grace period, because it would pass candidates' details to an employer that support has stopped.
  if (job.removalReason || job.suspendedAt) throw new HttpError(410, 'job_ended', `Job ${jobId} has been taken down`);
  if (clock.now().getTime() >= endsAt.getTime() + GRACE_PERIOD_HOURS * millisecondsInHour)
    throw new HttpError(410, 'job_ended', `Job ${jobId} ended more than ${GRACE_PERIOD_HOURS} hours ago`);
  return job;
}

function decodeResumeFile({ fileName, base64 }: { fileName: string; base64: string }) {
  // Decoding takes several times the file's size in memory.
  if (base64.length > MAX_ENCODED_RESUME_LENGTH) return { isResumeOmitted: true };
  // A file that the board failed to encode is stored as it was sent.
  return { resume: { fileName, content: decodeBase64(base64) ?? Buffer.from(base64) } };
}

/** Text that does not fit its own field is appended to the cover letter, so that all of it stays readable. */
function createSubmission({ name, email, phone = '', coverLetter, answers, resume }: GatewayApplication) {
  const storedName = truncateText(name, MAX_STORED_LENGTHS.name);
  const storedPhone = truncateText(phone, MAX_STORED_LENGTHS.phone);
  const paragraphs = [
    coverLetter,
    storedName !== name && `Name: ${name}`,
    storedPhone !== phone && `Phone: ${phone}`,
    typeof answers === 'string' && answers && `Answers: ${answers}`,
    typeof resume === 'string' && resume && `Résumé: ${resume}`,
  ];
  return {
    name: storedName,
    email,
    phone: storedPhone,
    coverLetter: paragraphs.filter(Boolean).join('\n\n'),
    answers: typeof answers === 'object' ? answers : null,
    ...(typeof resume === 'object' && decodeResumeFile(resume)),
  };
}

export async function receiveBoardApplication(context: Context, boardId: string, application: GatewayApplication) {
  const job = await getAcceptingJob(context, application.jobId, boardId);
  return receiveApplication(context, job, { ...createSubmission(application), sourceBoardId: boardId });
}
