import { idSchema } from '@hirebell/contracts/common';
import { z } from 'zod';

import { sendDownload } from '../../http/download';
import type { ServerModule } from '../../server-module';
import { getDocument, openDocument } from './documents';

const documentRoute = {
  config: { access: 'signed' as const },
  schema: { params: z.object({ companyId: idSchema, id: idSchema }) },
};

export const documentsModule: ServerModule = {
  registerRoutes(app, context) {
    app.get('/documents/:companyId/:id/file', documentRoute, async (request, reply) => {
      const document = await getDocument(context, request.params);
      return sendDownload(reply, { ...document, content: await openDocument(context, document) });
    });
  },
};
