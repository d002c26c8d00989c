import { createHmac } from 'node:crypto';

import { applicationReceiptSchema } from '@hirebell/contracts/applications';
import { getFieldErrors, idSchema } from '@hirebell/contracts/common';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import type { FeedBoard } from '../../adapters/board-catalog';
import type { Context } from '../../platform/context';
import { createNotFoundError, HttpError } from '../../platform/http/http-error';
import type { HttpApp } from '../../platform/server-module';
import { highMemoryLimit } from '../../platform/uploads/memory-limit';
import { registerResumeParser } from '../applicants';
import { signalChange } from '../changes';
import { gatewayApplicationSchema, type GatewayApplication } from './application-schema';
import {
  createSignatureError,
  MAX_REQUEST_BYTES,
  receiveBoardApplication,
  verifyBodySignature,
} from './board-applications';
import type { BoardApplication } from './tables';

const SIGNATURE_HEADER = 'x-indeed-signature';

const paramsSchema = z.object({ boardId: z.string() });
const nameSchema = z.string().trim().catch('');
const anyValueSchema = z.unknown().optional();

/** A choice is `{ value, label }`, and each option's value is its text. */
const answerSchema = z
  .object({ value: z.string() })
  .transform(({ value }) => value)
  .or(z.unknown());

const answerEntrySchema = z
  .object({ question: z.object({ id: z.string() }), answer: answerSchema })
  .transform(({ question, answer }): [string, unknown][] => [[question.id, answer]])
  .catch([]);

const requestSchema = z.object({
  job: z.object({ jobId: z.string() }),
  applicant: z.object({
    fullName: nameSchema,
    firstName: nameSchema,
    lastName: nameSchema,
    email: z.string(),
    phoneNumber: anyValueSchema,
    coverletter: anyValueSchema,
    resume: z
      .object({
        file: z
          .object({ fileName: anyValueSchema, data: z.string().min(1) })
          .optional()
          .catch(undefined),
        text: anyValueSchema,
      })
      .catch({}),
  }),
  screenerQuestionsAndAnswers: z
    .object({ questionsAndAnswers: z.array(answerEntrySchema) })
    .catch({ questionsAndAnswers: [] }),
});

function getSendingBoard({ boardCatalog }: Context, request: FastifyRequest): FeedBoard {
  const board = boardCatalog.get(paramsSchema.parse(request.params).boardId);
  // Not 404, which would tell the board that the job does not exist.
  if (board?.delivery !== 'feed' || board.applicationFormat !== 'indeed')
    throw createSignatureError('boardId is not a board whose applicationFormat is indeed');
  if (!request.headers[SIGNATURE_HEADER]) throw createSignatureError(`${SIGNATURE_HEADER} is missing`);
  return board;
}

function mapApplication({
  job,
  applicant,
  screenerQuestionsAndAnswers,
}: z.output<typeof requestSchema>): GatewayApplication {
  if (!idSchema.safeParse(job.jobId).success) throw createNotFoundError('Job', job.jobId.slice(0, 100));
  const { file, text } = applicant.resume;
  const { data: application, error } = gatewayApplicationSchema.safeParse({
    jobId: job.jobId,
    name: applicant.fullName || `${applicant.firstName} ${applicant.lastName}`.trim() || applicant.email,
    email: applicant.email,
    phone: applicant.phoneNumber,
    coverLetter: applicant.coverletter,
    answers: Object.fromEntries(screenerQuestionsAndAnswers.questionsAndAnswers.flat()),
    resume: file ? { fileName: file.fileName, base64: file.data } : text,
  });
  if (error)
    throw new HttpError(422, 'validation_failed', `Invalid fields: ${Object.keys(getFieldErrors(error)).join(', ')}`);
  return application;
}

/** Returns false when the applicant has applied through this board before. */
async function insertBoardApplication({ database }: Context, row: BoardApplication): Promise<boolean> {
  const result = await database.insertInto('board_applications').ignore().values(row).executeTakeFirstOrThrow();
  return Boolean(result.numInsertedOrUpdatedRows);
}

export function registerIndeedApplyRoute(app: HttpApp, context: Context): void {
  app.addHook('onRequest', async (request) => void getSendingBoard(context, request));
  registerResumeParser(app, highMemoryLimit, (request, chunks) =>
    verifyBodySignature(chunks, createHmac('sha1', getSendingBoard(context, request).secret), {
      headerName: SIGNATURE_HEADER,
      signature: String(request.headers[SIGNATURE_HEADER]),
      encoding: 'base64',
    }),
  );

  app.post(
    '/gateway/applicants/:boardId',
    {
      config: { access: 'public' },
      bodyLimit: MAX_REQUEST_BYTES,
      schema: { params: paramsSchema, body: requestSchema, response: { 200: applicationReceiptSchema } },
    },
    async ({ params: { boardId }, body }) => {
      const application = mapApplication(body);
      const { applicantId, isNew } = await receiveBoardApplication(context, boardId, application);
      signalChange(context, { jobId: application.jobId });
      // Indeed does not count an earlier application from another source as a duplicate.
      if (!(await insertBoardApplication(context, { applicantId, boardId })))
        throw new HttpError(409, 'applicant_exists', `email has already applied to jobId ${application.jobId}`);
      return { id: applicantId, isNew };
    },
  );
}
