import { pageQuerySchema } from '@hirebell/contracts/common';
import { newSupportRequestSchema, supportRequestPageSchema, supportRequestSchema } from '@hirebell/contracts/support';

import { getMember } from '../../http/access';
import type { ServerModule } from '../../server-module';
import { listSupportRequests, storeSupportRequest } from './support-requests';

export const supportModule: ServerModule = {
  registerRoutes(app, context) {
    const config = { access: 'member' as const };

    app.post(
      '/support-requests',
      { config, schema: { body: newSupportRequestSchema, response: { 200: supportRequestSchema } } },
      (request) => storeSupportRequest(context, getMember(request), request.body, request.ip),
    );

    app.get(
      '/support-requests',
      { config, schema: { querystring: pageQuerySchema, response: { 200: supportRequestPageSchema } } },
      (request) => listSupportRequests(context, getMember(request), request.query),
    );
  },
};
