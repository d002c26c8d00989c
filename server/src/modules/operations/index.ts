import { createExpiredRowsJob } from '../../platform/database/expired-rows';
import type { ServerModule } from '../../platform/server-module';
import { deleteFailedMailTasks } from '../../platform/tasks/failed-tasks';
import { registerConnectionDraining } from './connection-draining';
import { registerHealthRoute } from './health';

export { registerMetrics } from './metrics';
export { monitorServices } from './service-monitor';

export const operationsModule: ServerModule = {
  scheduledJobs: [
    createExpiredRowsJob('rate_limits'),
    createExpiredRowsJob('request_outcomes'),
    createExpiredRowsJob('sessions'),
    { name: 'tasks.delete_failed_mail', cronPattern: '37 * * * *', run: deleteFailedMailTasks },
  ],
  registerRoutes(app, context) {
    registerConnectionDraining(app);
    registerHealthRoute(app, context);
  },
};
