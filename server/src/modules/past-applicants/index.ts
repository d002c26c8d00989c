import { pastApplicantPageSchema, pastApplicantsQuerySchema } from '@hirebell/contracts/past-applicants';

import { getMember } from '../../platform/http/access';
import type { ServerModule } from '../../platform/server-module';
import { listPastApplicants } from './past-applicants';

export const pastApplicantsModule: ServerModule = {
  registerRoutes(app, context) {
    const schema = { querystring: pastApplicantsQuerySchema, response: { 200: pastApplicantPageSchema } };
    app.get('/past-applicants', { config: { access: 'member' }, schema }, async (request) => ({
      items: await listPastApplicants(context, getMember(request).companyId, request.query),
      nextCursor: null,
    }));
  },
};
