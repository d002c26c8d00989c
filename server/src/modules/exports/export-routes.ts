import { idSchema } from '@hirebell/contracts/common';
import { companyExportSchema } from '@hirebell/contracts/companies';
import { millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';

import type { Context } from '../../platform/context';
import { getMember } from '../../platform/http/access';
import { sendDownload } from '../../platform/http/download';
import { enforceRateLimit, type RateLimit } from '../../platform/http/rate-limit';
import { createSignedUrl } from '../../platform/http/signed-url';
import type { HttpApp } from '../../platform/server-module';
import { assertCurrentOwner, getCompanyRow } from '../companies';
import { generateExportEntries } from './export-entries';
import { createZipStream } from './zip-stream';

// The lower limit is on the request whose refusal the app can explain.
const URL_LIMIT: RateLimit = { name: 'export_urls_per_company', maxCount: 10, windowMs: millisecondsInHour };
const DOWNLOAD_LIMIT: RateLimit = { name: 'export_downloads_per_company', maxCount: 30, windowMs: millisecondsInHour };

function getArchiveName({ slug }: { slug: string }): string {
  return `hirebell-${slug}.zip`;
}

/** The archive has a signed URL, so that a browser or the phone's downloader can stream it to disk. */
export function registerExportRoutes(app: HttpApp, context: Context): void {
  app.post(
    '/company/export',
    { config: { access: 'owner' }, schema: { response: { 200: companyExportSchema } } },
    async (request) => {
      const { companyId, userId } = getMember(request);
      await enforceRateLimit(context, URL_LIMIT, companyId);
      return {
        url: createSignedUrl(context, userId, `/exports/${companyId}/${userId}`),
        fileName: getArchiveName(await getCompanyRow(context, companyId)),
      };
    },
  );

  app.get(
    '/exports/:companyId/:userId',
    {
      config: { access: 'signed' },
      exposeHeadRoute: false,
      schema: { params: z.object({ companyId: idSchema, userId: idSchema }) },
    },
    async ({ params: { companyId, userId } }, reply) => {
      const company = await getCompanyRow(context, companyId);
      assertCurrentOwner(company, userId);
      await enforceRateLimit(context, DOWNLOAD_LIMIT, companyId);
      const content = createZipStream(generateExportEntries(context, company), context.clock.now());
      return sendDownload(reply, { fileName: getArchiveName(company), mimeType: 'application/zip', content });
    },
  );
}
