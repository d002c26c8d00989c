import { z } from 'zod';

import { pingDatabase } from '../../database/connection';
import { HttpError } from '../../http/http-error';
import type { ServerModule } from '../../server-module';
import { registerConnectionDraining } from './connection-draining';
import { deleteExpiredRowsJob } from './expired-rows';

export const operationsModule: ServerModule = {
  scheduledJobs: [deleteExpiredRowsJob],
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
