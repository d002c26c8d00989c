import { z } from 'zod';

import { pingDatabase } from '../../platform/database/connection';
import { createExpiredRowsJob } from '../../platform/database/expired-rows';
import { HttpError } from '../../platform/http/http-error';
import type { ServerModule } from '../../platform/server-module';
import { deleteFailedMailTasks } from '../../platform/tasks/failed-tasks';
import { registerConnectionDraining } from './connection-draining';

export { listStuckPayments } from './operator-queries';

export const operationsModule: ServerModule = {
  scheduledJobs: [
    createExpiredRowsJob('rate_limits'),
    createExpiredRowsJob('request_outcomes'),
    createExpiredRowsJob('sessions'),
    { name: 'tasks.delete_failed_mail', cronPattern: '37 * * * *', run: deleteFailedMailTasks },
  ],
  registerRoutes(app, context) {
    registerConnectionDraining(app);
    app.get(
      '/health',
      { config: { access: 'public' }, schema: { response: { 200: z.object({ status: z.literal('ok') }) } } },
      async (request) => {
        await pingDatabase(context.database).catch((error: unknown) => {
          request.log.error({ err: error }, 'Health check failed');
          throw new HttpError(503, 'database_unavailable', 'The database did not answer');
        });
        return { status: 'ok' as const };
      },
    );
  },
};
