import { pageQuerySchema } from '@hirebell/contracts/common';
import { legalUrlsSchema } from '@hirebell/contracts/legal';
import { newSupportRequestSchema, supportRequestPageSchema, supportRequestSchema } from '@hirebell/contracts/support';

import { getMember } from '../../platform/http/access';
import type { ServerModule } from '../../platform/server-module';
import { supportMigrations } from './migrations';
import { listSupportRequests, storeSupportRequest } from './support-requests';

export { mapSupportRequest } from './support-requests';

export const supportModule: ServerModule = {
  migrations: supportMigrations,
  registerRoutes(app, context) {
    const config = { access: 'member' as const };

    const { termsUrl, privacyUrl } = context.settings;
    app.get('/legal', { config: { access: 'public' }, schema: { response: { 200: legalUrlsSchema } } }, () => ({
      termsUrl,
      privacyUrl,
    }));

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
