import { idSchema, type Page } from '@hirebell/contracts/common';
import { createNotFoundError } from '@hirebell/server/platform/http/http-error';
import type { HttpApp } from '@hirebell/server/platform/server-module';
import { z } from 'zod';

import { sendBoardApplicant } from '../applicants/board-applicants';
import { responseModeSchema } from '../boards/fake-boards';
import { getFeedUrl } from '../boards/feed-crawler';
import type { Environment } from '../environment';
import { replyToMail } from '../mail-reply';

const params = z.object({ id: z.string() });

const applicantRequestSchema = z.object({
  jobId: idSchema,
  name: z.string().optional(),
  email: z.string().optional(),
  phone: z.string().optional(),
  coverLetter: z.string().optional(),
  resume: z.object({ fileName: z.string(), base64: z.string() }).optional(),
});

const replyRequestSchema = z.union([
  z.object({ text: z.string() }),
  z.object({ rawBase64: z.string() }).transform(({ rawBase64 }) => ({ raw: Buffer.from(rawBase64, 'base64') })),
]);

function createSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

export function registerConsoleRoutes(app: HttpApp, environment: Environment): void {
  const { boards, clock, smtpSink, pushService, paymentGateway } = environment;

  function assertBoardExists(boardId: string): void {
    if (!boards.catalog.has(boardId)) throw createNotFoundError('Board', boardId);
  }

  function getMail(mailId: string) {
    const mail = smtpSink.mails.find(({ id }) => id === mailId);
    if (!mail) throw createNotFoundError('Mail', mailId);
    return mail;
  }

  app.post(
    '/clock/advance',
    { schema: { body: z.object({ durationHours: z.coerce.number().min(0).max(100_000) }) } },
    async (request) => {
      await environment.advanceClock(request.body.durationHours);
      return { now: clock.now() };
    },
  );

  app.post('/applicants', { schema: { body: applicantRequestSchema } }, async (request, reply) => {
    const { status, body } = await sendBoardApplicant(environment, request.body);
    return reply.code(status).send(body);
  });

  app.put('/boards/:id', { schema: { params, body: z.object({ responseMode: responseModeSchema }) } }, (request) => {
    assertBoardExists(request.params.id);
    boards.setResponseMode(request.params.id, request.body.responseMode);
    return { ...request.params, ...request.body };
  });

  app.get('/boards/:id/jobs', { schema: { params } }, (request) => {
    assertBoardExists(request.params.id);
    return createSinglePage(boards.listAds(request.params.id));
  });

  app.get('/feeds', () => {
    const feeds = [...boards.catalog.values()].flatMap((board) =>
      board.delivery === 'feed' && board.feedFormat
        ? { boardId: board.id, feedFormat: board.feedFormat, url: getFeedUrl(environment.backendUrl, board) }
        : [],
    );
    return createSinglePage(feeds);
  });

  app.get('/mail', () =>
    createSinglePage(smtpSink.mails.map(({ id, to, subject, text }) => ({ id, to, subject, text }))),
  );

  app.get('/mail/:id/html', { schema: { params } }, (request, reply) =>
    reply.type('text/html; charset=utf-8').send(getMail(request.params.id).parsed.html || ''),
  );

  app.post('/mail/:id/reply', { schema: { params, body: replyRequestSchema } }, async (request) => {
    await replyToMail(environment, getMail(request.params.id), request.body);
    return { status: 'delivered' };
  });

  app.get('/pushes', () => createSinglePage(pushService.sentPushes));

  app.get('/charges', () => createSinglePage(paymentGateway.listCharges()));
}
