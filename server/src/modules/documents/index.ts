import { idSchema } from '@hirebell/contracts/common';
import { getDocumentFormat } from '@hirebell/contracts/documents';
import { z } from 'zod';

import { sendDownload } from '../../platform/http/download';
import { convertToHttpError } from '../../platform/http/error-handler';
import { createNotFoundError } from '../../platform/http/http-error';
import type { ServerModule } from '../../platform/server-module';
import { getDocument, openDocument } from './document-files';
import { extractWordText } from './document-text';
import { createDocumentUrl } from './documents';
import { migrateLegacyFiles } from './legacy-files';
import { documentsMigrations } from './migrations';
import { registerViewerAssets } from './viewer-assets';
import { sendViewerPage } from './viewer-page';

export {
  commitOrDeleteDocument,
  deleteDocument,
  enqueueDocumentDeletions,
  findContentHash,
  openDocument,
  readDocument,
} from './document-files';
export { extractSearchableText, hasSearchableText } from './document-text';
export { createDocumentLinks, storeDocument, type NamedFile } from './documents';
export { getMigratedKey, readMigratedFile } from './legacy-files';
export type { StoredDocument } from './stored-document';

const documentRoute = {
  config: { access: 'signed' as const },
  schema: { params: z.object({ companyId: idSchema, id: idSchema }) },
};

export const documentsModule: ServerModule = {
  migrations: documentsMigrations,
  migrateFiles: migrateLegacyFiles,
  async registerRoutes(app, context) {
    app.get('/documents/:companyId/:id/file', documentRoute, async (request, reply) => {
      const document = await getDocument(context, request.params);
      const content = await openDocument(context, document);
      return sendDownload(reply.header('content-length', document.byteCount), { ...document, content });
    });

    app.get('/documents/:companyId/:id/text', documentRoute, async (request, reply) => {
      const document = await getDocument(context, request.params);
      const text = await extractWordText(() => openDocument(context, document));
      return reply.type('text/plain; charset=utf-8').send(text);
    });

    app.get(
      '/documents/:companyId/:id/viewer',
      {
        ...documentRoute,
        // The parent of an iframe cannot read its status, so an error is also a page that reports to the app.
        errorHandler(error, request, reply) {
          const { statusCode, code } = convertToHttpError(error, request);
          const failure = code === 'link_expired' ? code : 'unavailable';
          void sendViewerPage(reply.code(statusCode), context.settings, { title: 'Document', failure });
        },
      },
      async (request, reply) => {
        const document = await getDocument(context, request.params);
        const format = getDocumentFormat(document.mimeType);
        if (!format) throw createNotFoundError('Viewer of document', document.id);
        const contentUrl = createDocumentUrl(
          context,
          request.signedUserId,
          document,
          format === 'doc' ? 'text' : 'file',
        );
        return sendViewerPage(reply, context.settings, { title: document.fileName, format, contentUrl });
      },
    );

    await app.register(registerViewerAssets);
  },
};
