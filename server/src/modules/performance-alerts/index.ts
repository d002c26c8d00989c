import { idParamsSchema } from '@hirebell/contracts/common';
import { alertDismissalQuerySchema, performanceAlertResponseSchema } from '@hirebell/contracts/performance-alerts';

import { getMember } from '../../platform/http/access';
import type { ServerModule } from '../../platform/server-module';
import { getJobRow } from '../jobs';
import { findPerformanceAlert } from './alert-queries';
import { performanceAlertsMigrations } from './migrations';
import { checkPerformanceTask, dismissPerformanceAlert, enqueueDueChecks } from './performance-checks';

export { listPerformanceAlertItems } from './alert-queries';

export const performanceAlertsModule: ServerModule = {
  migrations: performanceAlertsMigrations,
  tasks: [checkPerformanceTask],
  scheduledJobs: [{ name: 'performance_alerts.enqueue_checks', cronPattern: '@hourly', run: enqueueDueChecks }],
  registerRoutes(app, context) {
    const config = { access: 'member' } as const;
    const params = idParamsSchema;

    app.get(
      '/jobs/:id/performance-alert',
      { config, schema: { params, response: { 200: performanceAlertResponseSchema } } },
      async (request) => {
        const job = await getJobRow(context, getMember(request).companyId, request.params.id);
        return { alert: await findPerformanceAlert(context, job) };
      },
    );

    app.delete(
      '/jobs/:id/performance-alert',
      { config, schema: { params, querystring: alertDismissalQuerySchema } },
      async (request, reply) => {
        const job = await getJobRow(context, getMember(request).companyId, request.params.id);
        await dismissPerformanceAlert(context, job, request.query.checkpointDay);
        return reply.code(204).send();
      },
    );
  },
};
