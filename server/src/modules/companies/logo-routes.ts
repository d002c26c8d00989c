import { randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';

import { idSchema } from '@hirebell/contracts/common';
import { companySchema, MAX_LOGO_BYTES } from '@hirebell/contracts/companies';
import { millisecondsInHour } from 'date-fns/constants';
import type { FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import { z } from 'zod';

import { FileNotFoundError } from '../../adapters/file-store';
import type { Context } from '../../platform/context';
import { getMember } from '../../platform/http/access';
import { createNotFoundError, HttpError } from '../../platform/http/http-error';
import { enforceRateLimit, type RateLimit } from '../../platform/http/rate-limit';
import type { HttpApp } from '../../platform/server-module';
import { readBodyChunks, registerUploadReader } from '../../platform/uploads/request-uploads';
import { convertLogo } from './logo-image';
import { getLogoKey } from './logo-key';
import { updateCompany } from './update-company';

const UPLOAD_LIMIT: RateLimit = { name: 'logo_uploads_per_address', maxCount: 60, windowMs: millisecondsInHour };

/** Needs a scope of its own, because it replaces the body parsers. */
export function registerLogoRoutes(app: HttpApp, context: Context): void {
  // A conversion can take seconds, so logos have a queue apart from résumés.
  const readUpload = registerUploadReader(app, pLimit(1));
  // The bytes decide the format, so the declared media type is ignored.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (request: FastifyRequest, payload: IncomingMessage) =>
    readUpload(request, readBodyChunks(request, payload)),
  );

  const ownerRoute = { config: { access: 'owner' as const }, schema: { response: { 200: companySchema } } };

  app.put(
    '/company/logo',
    {
      ...ownerRoute,
      bodyLimit: MAX_LOGO_BYTES,
      onRequest: (request) => enforceRateLimit(context, UPLOAD_LIMIT, request.ip),
    },
    async (request) => {
      const owner = getMember(request);
      const logoId = randomUUID();
      const key = getLogoKey(owner.companyId, logoId);
      const content = Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
      await context.fileStore.writeFile(key, await convertLogo(content));
      return updateCompany(context, owner, { logoId }).catch(async (error: unknown) => {
        // After any other error the transaction may have committed.
        if (error instanceof HttpError) await context.fileStore.deleteFiles(key);
        throw error;
      });
    },
  );

  app.delete('/company/logo', ownerRoute, (request) => updateCompany(context, getMember(request), { logoId: null }));

  app.get(
    '/logos/:companyId/:logoId.png',
    { config: { access: 'public' }, schema: { params: z.object({ companyId: idSchema, logoId: idSchema }) } },
    async ({ params: { companyId, logoId } }, reply) => {
      const content = await context.fileStore.readFile(getLogoKey(companyId, logoId)).catch((error: unknown) => {
        throw error instanceof FileNotFoundError ? createNotFoundError('Logo', logoId) : error;
      });
      return reply.type('image/png').header('cache-control', 'public, max-age=31536000, immutable').send(content);
    },
  );
}
