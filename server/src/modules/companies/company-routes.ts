import { companySchema, createCompanySchema, updateCompanySchema } from '@hirebell/contracts/companies';
import { passwordConfirmationSchema } from '@hirebell/contracts/team';

import type { Context } from '../../platform/context';
import { getActor, getMember } from '../../platform/http/access';
import type { HttpApp } from '../../platform/server-module';
import { closeCompany } from './close-company';
import { getCompany } from './company-queries';
import { confirmPassword } from './confirm-password';
import { createCompany } from './create-company';
import { updateCompany } from './update-company';

export function registerCompanyRoutes(app: HttpApp, context: Context): void {
  const response = { 200: companySchema };
  // The bearer token authorizes a deletion. The app also sends the password, because a phone can be left unlocked.
  const deletionSchema = { body: passwordConfirmationSchema.partial().nullish() };

  app.post(
    '/company',
    { config: { access: 'user' }, schema: { body: createCompanySchema, response } },
    async (request) => getCompany(context, await createCompany(context, getActor(request).userId, request.body)),
  );

  app.get('/company', { config: { access: 'member' }, schema: { response } }, (request) =>
    getCompany(context, getMember(request).companyId),
  );

  app.patch('/company', { config: { access: 'owner' }, schema: { body: updateCompanySchema, response } }, (request) =>
    updateCompany(context, getMember(request), request.body),
  );

  app.delete('/company', { config: { access: 'owner' }, schema: deletionSchema }, async (request, reply) => {
    const owner = getMember(request);
    if (request.body?.password) await confirmPassword(context, owner.userId, request.body.password);
    await closeCompany(context, owner);
    return reply.code(204).send();
  });
}
