import { idParamsSchema, pageQuerySchema } from '@hirebell/contracts/common';
import {
  bookedInterviewPageSchema,
  cancelInterviewQuerySchema,
  interviewInvitationSchema,
  invitationResultSchema,
  scheduleInterviewSchema,
} from '@hirebell/contracts/interviews';
import type { FastifyRequest } from 'fastify';

import type { Context } from '../../platform/context';
import { getMember, getSender } from '../../platform/http/access';
import { sendDownload } from '../../platform/http/download';
import { createNotFoundError } from '../../platform/http/http-error';
import type { HttpApp } from '../../platform/server-module';
import { listBookedInterviews } from './booked-interviews';
import { findCalendarFile } from './calendar-file';
import type { ApplicantKey } from './interview-rows';
import { inviteApplicants } from './invitations';
import { cancelInterview, scheduleInterview, setNoShow } from './team-changes';

function getApplicantKey(request: FastifyRequest & { params: { id: string } }): ApplicantKey {
  return { companyId: getMember(request).companyId, applicantId: request.params.id };
}

export function registerInterviewRoutes(app: HttpApp, context: Context): void {
  const config = { access: 'member' } as const;
  const params = idParamsSchema;

  app.get(
    '/interviews',
    { config, schema: { querystring: pageQuerySchema, response: { 200: bookedInterviewPageSchema } } },
    (request) => listBookedInterviews(context, getMember(request).companyId, request.query),
  );

  app.post(
    '/jobs/:id/interview-invitations',
    { config, schema: { params, body: interviewInvitationSchema, response: { 200: invitationResultSchema } } },
    (request) => inviteApplicants(context, getSender(request), request.params.id, request.body),
  );

  app.put(
    '/applicants/:id/interview',
    { config, schema: { params, body: scheduleInterviewSchema } },
    async (request, reply) => {
      await scheduleInterview(context, getSender(request), request.params.id, request.body);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/applicants/:id/interview',
    { config, schema: { params, querystring: cancelInterviewQuerySchema } },
    async (request, reply) => {
      await cancelInterview(context, getApplicantKey(request), request.query.notifyCandidate);
      return reply.code(204).send();
    },
  );

  app.route({
    method: ['PUT', 'DELETE'],
    url: '/applicants/:id/interview/no-show',
    config,
    schema: { params },
    async handler(request, reply) {
      await setNoShow(context, getApplicantKey(request), request.method === 'PUT');
      return reply.code(204).send();
    },
  });

  app.get('/applicants/:id/interview.ics', { config, schema: { params } }, async (request, reply) => {
    const file = await findCalendarFile(context, getApplicantKey(request), 'team');
    if (!file) throw createNotFoundError('Booked interview of applicant', request.params.id);
    return sendDownload(reply, file);
  });
}
