import { applicationReceiptSchema } from '@hirebell/contracts/applications';
import { millisecondsInSecond } from 'date-fns/constants';
import type { FastifyRequest } from 'fastify';

import type { CatalogBoard } from '../../adapters/board-catalog';
import { BOARD_ID_HEADER, createBoardHmac, SIGNATURE_HEADER, TIMESTAMP_HEADER } from '../../adapters/board-signature';
import type { Context } from '../../platform/context';
import type { HttpApp } from '../../platform/server-module';
import { highMemoryLimit } from '../../platform/uploads/memory-limit';
import { registerResumeParser } from '../applicants';
import { gatewayApplicationSchema } from './application-schema';
import {
  createSignatureError,
  MAX_REQUEST_BYTES,
  receiveBoardApplication,
  verifyBodySignature,
} from './board-applications';

const MAX_CLOCK_SKEW_SECONDS = 300;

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

export function registerGatewayRoute(app: HttpApp, context: Context): void {
  app.addHook('onRequest', async (request) => verifyHeaders(context, request));
  registerResumeParser(app, highMemoryLimit, (request, chunks) => {
    const { headers } = request;
    const hmac = createBoardHmac(getSendingBoard(context, request).secret, String(headers[TIMESTAMP_HEADER]));
    const signature = String(headers[SIGNATURE_HEADER]).toLowerCase();
    return verifyBodySignature(chunks, hmac, { headerName: SIGNATURE_HEADER, signature, encoding: 'hex' });
  });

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
      const boardId = getSendingBoard(context, request).id;
      const { applicantId, isNew } = await receiveBoardApplication(context, boardId, request.body);
      return reply.code(isNew ? 201 : 200).send({ id: applicantId, isNew });
    },
  );
}
