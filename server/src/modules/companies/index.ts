import { companySchema, createCompanySchema } from '@hirebell/contracts/companies';

import { getActor, getMember } from '../../http/access';
import type { ServerModule } from '../../server-module';
import { getCompany } from './company-queries';
import { createCompany } from './create-company';
import { sendInviteTask } from './invites';
import { registerTeamRoutes } from './team-routes';

export const companiesModule: ServerModule = {
  tasks: [sendInviteTask],
  registerRoutes(app, context) {
    registerTeamRoutes(app, context);
    app.post(
      '/company',
      { config: { access: 'user' }, schema: { body: createCompanySchema, response: { 200: companySchema } } },
      async (request) => getCompany(context, await createCompany(context, getActor(request).userId, request.body)),
    );

    app.get('/company', { config: { access: 'member' }, schema: { response: { 200: companySchema } } }, (request) =>
      getCompany(context, getMember(request).companyId),
    );
  },
};
