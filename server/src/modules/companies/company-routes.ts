import { companySchema, createCompanySchema, updateCompanySchema } from '@hirebell/contracts/companies';
import { knownLocaleSchema } from '@hirebell/contracts/known-locale';
import { passwordConfirmationSchema } from '@hirebell/contracts/team';

import type { Context } from '../../platform/context';
import { getActor, getMember } from '../../platform/http/access';
import type { HttpApp } from '../../platform/server-module';
import { closeCompany } from './close-company';
import { getCompany } from './company-queries';
import { createCompany } from './create-company';
import { updateCompany } from './update-company';

export function registerCompanyRoutes(app: HttpApp, context: Context): void {
  const response = { 200: companySchema };
  const deletionSchema = { body: passwordConfirmationSchema };

  app.post(
    '/company',
    { config: { access: 'user' }, schema: { body: createCompanySchema.extend(knownLocaleSchema.shape), response } },
    async (request) => getCompany(context, await createCompany(context, getActor(request).userId, request.body)),
  );

  app.get('/company', { config: { access: 'member' }, schema: { response } }, (request) =>
    getCompany(context, getMember(request).companyId),
  );

  app.patch(
    '/company',
    { config: { access: 'owner' }, schema: { body: updateCompanySchema.extend(knownLocaleSchema.shape), response } },
    (request) => updateCompany(context, getMember(request), request.body),
  );

  app.delete('/company', { config: { access: 'owner' }, schema: deletionSchema }, async (request, reply) => {
    await closeCompany(context, getMember(request), request.body.password);
    return reply.code(204).send();
  });
}
