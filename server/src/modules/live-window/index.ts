import { idParamsSchema } from '@hirebell/contracts/common';
import { jobSchema } from '@hirebell/contracts/jobs';
import { jobResultsSchema } from '@hirebell/contracts/results';
import { timelineSchema } from '@hirebell/contracts/timeline';

import { getMember } from '../../platform/http/access';
import type { ServerModule } from '../../platform/server-module';
import { getCompanyRow } from '../companies';
import { closeJob, getJob, getJobRow } from '../jobs';
import { expireDueJobs } from './expiry';
import { enqueueDueReminders, sendExpiryNoticeTask } from './expiry-notices';
import { liveWindowMigrations } from './migrations';
import { registerRedistributionRoutes } from './redistribution-routes';
import { registerRepostRoutes } from './repost-routes';
import { calculateJobResults } from './results';
import { runScheduledRepostTask } from './scheduled-repost-task';
import { cancelScheduledReposts } from './scheduled-reposts';
import { listTimelineEvents } from './timeline';

export { IS_FILLED_EXPRESSION } from './openings';
export { getRepostSchedule } from './scheduled-reposts';

export const liveWindowModule: ServerModule = {
  migrations: liveWindowMigrations,
  tasks: [sendExpiryNoticeTask, runScheduledRepostTask],
  eventHandlers: {
    jobClosed: (transaction, event) => cancelScheduledReposts(transaction, event, 'job_closed'),
    ownershipTransferred: (transaction, event) => cancelScheduledReposts(transaction, event, 'owner_changed'),
  },

  scheduledJobs: [
    // Every 30 seconds. A run with nothing due is one index lookup.
    { name: 'expire_due_jobs', cronPattern: '*/30 * * * * *', run: expireDueJobs },
    { name: 'enqueue_due_reminders', cronPattern: '@hourly', run: enqueueDueReminders },
  ],

  registerRoutes(app, context) {
    const config = { access: 'member' } as const;
    const params = idParamsSchema;
    const jobRouteSchema = { params, response: { 200: jobSchema } };

    registerRedistributionRoutes(app, context);
    registerRepostRoutes(app, context);

    app.post('/jobs/:id/close', { config: { access: 'owner' }, schema: jobRouteSchema }, async (request) => {
      const member = getMember(request);
      await closeJob(context, member.companyId, request.params.id);
      return getJob(context, member, request.params.id);
    });

    app.get(
      '/jobs/:id/timeline',
      { config, schema: { params, response: { 200: timelineSchema } } },
      async (request) => ({
        items: await listTimelineEvents(context, getMember(request).companyId, request.params.id),
        nextCursor: null,
      }),
    );

    app.get(
      '/jobs/:id/results',
      { config, schema: { params, response: { 200: jobResultsSchema } } },
      async (request) => {
        const { companyId } = getMember(request);
        const job = await getJobRow(context, companyId, request.params.id);
        return calculateJobResults(context, job, (await getCompanyRow(context, companyId)).timeZone);
      },
    );
  },
};
