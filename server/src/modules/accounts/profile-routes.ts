import { changePasswordSchema, profileChangesSchema, userSchema } from '@hirebell/contracts/accounts';

import type { Context } from '../../context';
import { getActor } from '../../http/access';
import type { HttpApp } from '../../server-module';
import { replacePassword, updateUser } from './profile';
import { getUser } from './user-queries';

export function registerProfileRoutes(app: HttpApp, context: Context): void {
  const config = { access: 'user' as const };
  const response = { 200: userSchema };

  app.get('/me', { config, schema: { response } }, (request) => getUser(context, getActor(request).userId));

  app.patch('/me', { config, schema: { body: profileChangesSchema, response } }, (request) =>
    updateUser(context, getActor(request).userId, request.body),
  );

  app.put('/me/password', { config, schema: { body: changePasswordSchema } }, async (request, reply) => {
    await replacePassword(context, getActor(request), request.body);
    return reply.code(204).send();
  });
}
