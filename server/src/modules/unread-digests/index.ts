import type { ServerModule } from '../../platform/server-module';
import { enqueueDueDigests, sendDigestTask } from './digests';
import { unreadDigestsMigrations } from './migrations';
import { registerUnsubscribeRoutes } from './unsubscribe-routes';

export const unreadDigestsModule: ServerModule = {
  migrations: unreadDigestsMigrations,
  tasks: [sendDigestTask],
  scheduledJobs: [{ name: 'unread_digests.enqueue', cronPattern: '@hourly', run: enqueueDueDigests }],
  registerRoutes: registerUnsubscribeRoutes,
};
