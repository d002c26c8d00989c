import { idParamsSchema, idSchema, pageQuerySchema } from '@hirebell/contracts/common';
import { companySchema } from '@hirebell/contracts/companies';
import {
  acceptInviteSchema,
  createInviteSchema,
  formerCompanySchema,
  transferOwnershipSchema,
  inviteLinkPreviewSchema,
  invitePreviewSchema,
  inviteSchema,
  membershipPageSchema,
} from '@hirebell/contracts/team';
import { z } from 'zod';

import type { Context } from '../../platform/context';
import { getActor, getMember, getSender } from '../../platform/http/access';
import type { HttpApp } from '../../platform/server-module';
import { acceptInvite, previewInvite, previewInviteLink } from './accept-invite';
import { getCompany } from './company-queries';
import { getFormerCompany } from './former-company';
import { createInvite, resendInvite, revokeInvite } from './invites';
import { listMemberships } from './membership-queries';
import { leaveCompany, removeMember } from './memberships';
import { transferOwnership } from './transfer-ownership';

export function registerTeamRoutes(app: HttpApp, context: Context): void {
  app.get(
    '/members',
    { config: { access: 'member' }, schema: { querystring: pageQuerySchema, response: { 200: membershipPageSchema } } },
    (request) => listMemberships(context, getMember(request).companyId, request.query),
  );

  app.delete(
    '/members/:userId',
    { config: { access: 'owner' }, schema: { params: z.object({ userId: idSchema }) } },
    async (request, reply) => {
      await removeMember(context, getMember(request), request.params.userId);
      return reply.code(204).send();
    },
  );

  app.post('/company/leave', { config: { access: 'member' } }, async (request, reply) => {
    await leaveCompany(context, getMember(request));
    return reply.code(204).send();
  });

  app.get(
    '/me/former-company',
    { config: { access: 'user' }, schema: { response: { 200: formerCompanySchema } } },
    (request) => getFormerCompany(context, getActor(request).userId),
  );

  app.post(
    '/company/transfer',
    { config: { access: 'owner' }, schema: { body: transferOwnershipSchema, response: { 200: companySchema } } },
    async (request) => {
      const owner = getMember(request);
      await transferOwnership(context, owner, request.body);
      return getCompany(context, owner.companyId);
    },
  );

  app.post(
    '/invites',
    { config: { access: 'owner' }, schema: { body: createInviteSchema, response: { 200: inviteSchema } } },
    (request) => createInvite(context, getSender(request), request.body.email),
  );

  app.post(
    '/invites/:id/resend',
    { config: { access: 'owner' }, schema: { params: idParamsSchema, response: { 200: inviteSchema } } },
    (request) => resendInvite(context, getSender(request), request.params.id),
  );

  app.delete(
    '/invites/:id',
    { config: { access: 'owner' }, schema: { params: idParamsSchema } },
    async (request, reply) => {
      await revokeInvite(context, getMember(request), request.params.id);
      return reply.code(204).send();
    },
  );

  app.get(
    '/invites/:id/preview',
    { config: { access: 'public' }, schema: { params: idParamsSchema, response: { 200: inviteLinkPreviewSchema } } },
    (request) => previewInviteLink(context, request.params.id),
  );

  // A POST, so that the code appears in no access log.
  app.post(
    '/invites/preview',
    {
      config: { access: 'user' },
      schema: { body: acceptInviteSchema.pick({ code: true }), response: { 200: invitePreviewSchema } },
    },
    (request) => previewInvite(context, getActor(request).userId, request.body.code),
  );

  app.post(
    '/invites/accept',
    { config: { access: 'user' }, schema: { body: acceptInviteSchema, response: { 200: companySchema } } },
    async (request) => getCompany(context, await acceptInvite(context, getActor(request).userId, request.body)),
  );
}
