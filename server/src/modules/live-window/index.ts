import { idParamsSchema } from '@hirebell/contracts/common';
import { jobSchema } from '@hirebell/contracts/jobs';
import { jobResultsSchema } from '@hirebell/contracts/results';
import { timelineSchema } from '@hirebell/contracts/timeline';

import { getMember } from '../../platform/http/access';
import type { ServerModule } from '../../platform/server-module';
import { closeJob, getJob } from '../jobs';
import { expireDueJobs } from './expiry';
import { enqueueDueReminders, sendExpiryNoticeTask } from './expiry-notices';
import { liveWindowMigrations } from './migrations';
import { registerRedistributionRoutes } from './redistribution-routes';
import { repostJob } from './repost';
import { getJobResults } from './results';
import { listTimelineEvents } from './timeline';

export const liveWindowModule: ServerModule = {
  migrations: liveWindowMigrations,
  tasks: [sendExpiryNoticeTask],

  scheduledJobs: [
    { name: 'expire_due_jobs', cronPattern: '@hourly', run: expireDueJobs },
    { name: 'enqueue_due_reminders', cronPattern: '@hourly', run: enqueueDueReminders },
  ],

  registerRoutes(app, context) {
    const config = { access: 'member' } as const;
    const params = idParamsSchema;
    const jobRouteSchema = { params, response: { 200: jobSchema } };

    registerRedistributionRoutes(app, context);

    app.post('/jobs/:id/close', { config: { access: 'owner' }, schema: jobRouteSchema }, async (request) => {
      const member = getMember(request);
      await closeJob(context, member.companyId, request.params.id);
      return getJob(context, member, request.params.id);
    });

    app.post('/jobs/:id/repost', { config, schema: jobRouteSchema }, async (request) => {
      const member = getMember(request);
      return getJob(context, member, await repostJob(context, member.companyId, request.params.id));
    });

    app.get(
      '/jobs/:id/timeline',
      { config, schema: { params, response: { 200: timelineSchema } } },
      async (request) => ({
        items: await listTimelineEvents(context, getMember(request).companyId, request.params.id),
        nextCursor: null,
      }),
    );

    app.get('/jobs/:id/results', { config, schema: { params, response: { 200: jobResultsSchema } } }, (request) =>
      getJobResults(context, getMember(request).companyId, request.params.id),
    );
  },
};
