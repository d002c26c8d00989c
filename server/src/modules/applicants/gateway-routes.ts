import { applicationReceiptSchema, gatewayApplicationSchema } from '@hirebell/contracts/applications';
import { millisecondsInHour, millisecondsInSecond } from 'date-fns/constants';
import type { FastifyRequest } from 'fastify';

import type { CatalogBoard } from '../../adapters/board-catalog';
import { BOARD_ID_HEADER, createBoardHmac, SIGNATURE_HEADER, TIMESTAMP_HEADER } from '../../adapters/board-signature';
import type { Context } from '../../platform/context';
import { isEqualSecret } from '../../platform/crypto/secrets';
import { createNotFoundError, HttpError } from '../../platform/http/http-error';
import type { HttpApp } from '../../platform/server-module';
import { receiveApplication, type ReceivingJob } from './receive-application';
import { decodeResume, registerResumeParser } from './resume-upload';

const MAX_REQUEST_BYTES = 30 * 1024 * 1024;
const MAX_CLOCK_SKEW_SECONDS = 300;
/** Boards remove ads late, so an ended job accepts their applicants for this long. */
const GRACE_PERIOD_HOURS = 72;

function createSignatureError(message: string): HttpError {
  return new HttpError(401, 'invalid_signature', message);
}

function getSendingBoard({ boardCatalog }: Context, request: FastifyRequest): CatalogBoard {
  const board = boardCatalog.get(String(request.headers[BOARD_ID_HEADER] ?? ''));
  if (!board) throw createSignatureError(`${BOARD_ID_HEADER} is missing or is not a known board id`);
  return board;
}

function verifyHeaders(context: Context, request: FastifyRequest): void {
  getSendingBoard(context, request);
  const skewSeconds = context.clock.now().getTime() / millisecondsInSecond - Number(request.headers[TIMESTAMP_HEADER]);
  if (!(Math.abs(skewSeconds) <= MAX_CLOCK_SKEW_SECONDS)) {
    throw createSignatureError(
      `${TIMESTAMP_HEADER} must be in epoch seconds, within ${MAX_CLOCK_SKEW_SECONDS} s of the server's clock`,
    );
  }
}

async function* verifySignature(context: Context, request: FastifyRequest, chunks: AsyncIterable<Buffer>) {
  const hmac = createBoardHmac(getSendingBoard(context, request).secret, String(request.headers[TIMESTAMP_HEADER]));
  for await (const chunk of chunks) {
    hmac.update(chunk);
    yield chunk;
  }
  if (!isEqualSecret(String(request.headers[SIGNATURE_HEADER]).toLowerCase(), hmac.digest('hex')))
    throw createSignatureError(`${SIGNATURE_HEADER} does not match the timestamp and the body`);
}

/** A board reaches only the jobs that were distributed to it. */
async function getAcceptingJob({ database, clock }: Context, jobId: string, boardId: string): Promise<ReceivingJob> {
  const job = await database
    .selectFrom('jobs')
    .innerJoin('distributions', 'distributions.jobId', 'jobs.id')
    .select(['jobs.id', 'jobs.companyId', 'title', 'country', 'screeningQuestions', 'closedAt', 'jobs.expiresAt'])
    .where('jobs.id', '=', jobId)
    .where('boardId', '=', boardId)
    .executeTakeFirst();
  const endsAt = job?.closedAt ?? job?.expiresAt;
  if (!job || !endsAt) throw createNotFoundError('Job', jobId);
  if (clock.now().getTime() >= endsAt.getTime() + GRACE_PERIOD_HOURS * millisecondsInHour)
    throw new HttpError(410, 'job_ended', `Job ${jobId} ended more than ${GRACE_PERIOD_HOURS} hours ago`);
  return job;
}

/** `app` must be a scope of its own: its only body parser verifies the signature, so no unsigned body is handled. */
export function registerGatewayRoutes(app: HttpApp, context: Context): void {
  app.addHook('onRequest', async (request) => verifyHeaders(context, request));
  registerResumeParser(app, (request, chunks) => verifySignature(context, request, chunks));

  app.post(
    '/gateway/applicants',
    {
      config: { access: 'public' },
      bodyLimit: MAX_REQUEST_BYTES,
      schema: {
        body: gatewayApplicationSchema,
        response: { 200: applicationReceiptSchema, 201: applicationReceiptSchema },
      },
    },
    async (request, reply) => {
      const sourceBoardId = getSendingBoard(context, request).id;
      const { jobId, resume, ...fields } = request.body;
      const job = await getAcceptingJob(context, jobId, sourceBoardId);
      const { applicantId, isNew } = await receiveApplication(context, job, {
        ...fields,
        sourceBoardId,
        resume: decodeResume(resume),
      });
      return reply.code(isNew ? 201 : 200).send({ id: applicantId, isNew });
    },
  );
}
