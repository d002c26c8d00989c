import { idParamsSchema } from '@hirebell/contracts/common';
import { jobSchema } from '@hirebell/contracts/jobs';
import { repostScheduleSchema, scheduleRepostSchema } from '@hirebell/contracts/scheduled-reposts';

import type { Context } from '../../platform/context';
import { getMember } from '../../platform/http/access';
import type { HttpApp } from '../../platform/server-module';
import { getJob } from '../jobs';
import { createReplacementDraft, repostJob } from './repost';
import { getRepostSchedule, scheduleRepost, unscheduleRepost } from './scheduled-reposts';

export function registerRepostRoutes(app: HttpApp, context: Context): void {
  const config = { access: 'member' } as const;
  const ownerConfig = { access: 'owner' } as const;
  const draftRouteSchema = { params: idParamsSchema, response: { 200: jobSchema } };
  const schema = { params: idParamsSchema, response: { 200: repostScheduleSchema } };

  app.post('/jobs/:id/repost', { config, schema: draftRouteSchema }, async (request) => {
    const member = getMember(request);
    return getJob(context, member, await repostJob(context, member.companyId, request.params.id));
  });

  app.post('/jobs/:id/replace', { config, schema: draftRouteSchema }, async (request) => {
    const member = getMember(request);
    return getJob(context, member, await createReplacementDraft(context, member.companyId, request.params.id));
  });

  app.get('/jobs/:id/scheduled-repost', { config, schema }, (request) =>
    getRepostSchedule(context, getMember(request).companyId, request.params.id),
  );

  app.put(
    '/jobs/:id/scheduled-repost',
    { config: ownerConfig, schema: { ...schema, body: scheduleRepostSchema } },
    async (request) => {
      const owner = getMember(request);
      await scheduleRepost(context, owner, request.params.id, request.body);
      return getRepostSchedule(context, owner.companyId, request.params.id);
    },
  );

  app.delete('/jobs/:id/scheduled-repost', { config: ownerConfig, schema }, async (request) => {
    const { companyId } = getMember(request);
    await unscheduleRepost(context, companyId, request.params.id);
    return getRepostSchedule(context, companyId, request.params.id);
  });
}
