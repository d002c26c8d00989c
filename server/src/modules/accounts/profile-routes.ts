import {
  changeEmailSchema,
  changePasswordSchema,
  confirmEmailChangeSchema,
  profileChangesSchema,
  userSchema,
} from '@hirebell/contracts/accounts';
import { passwordConfirmationSchema } from '@hirebell/contracts/team';

import type { Context } from '../../platform/context';
import { getActor } from '../../platform/http/access';
import type { HttpApp } from '../../platform/server-module';
import { deleteUserAccount } from './delete-account';
import { confirmEmailCode, requestEmailChange } from './email-change';
import { requestVerificationCode } from './email-verification';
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

  app.post('/me/email', { config, schema: { body: changeEmailSchema } }, async (request, reply) => {
    await requestEmailChange(context, getActor(request).userId, request.body, request.ip);
    return reply.code(204).send();
  });

  app.post('/me/email/resend', { config }, async (request, reply) => {
    await requestVerificationCode(context, getActor(request).userId, request.ip);
    return reply.code(204).send();
  });

  app.post('/me/email/confirm', { config, schema: { body: confirmEmailChangeSchema, response } }, async (request) => {
    const actor = getActor(request);
    await confirmEmailCode(context, actor, request.body.code);
    return getUser(context, actor.userId);
  });

  app.delete('/me', { config, schema: { body: passwordConfirmationSchema } }, async (request, reply) => {
    await deleteUserAccount(context, getActor(request).userId, request.body.password);
    return reply.code(204).send();
  });
}
