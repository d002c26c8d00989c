import { boardIdSchema, boardPageSchema } from '@hirebell/contracts/boards';
import { z } from 'zod';

import { isEqualSecret } from '../../platform/crypto/secrets';
import { createNotFoundError } from '../../platform/http/http-error';
import type { ServerModule } from '../../platform/server-module';
import { deliverDistributionTask } from './delivery-task';
import { removeDeletedJobTask } from './distributions';
import { sendFeed } from './feed';
import { boardsMigrations } from './migrations';

export { listDistributions } from './distribution-queries';
export {
  createDistributions,
  enqueueDeletedJobRemovals,
  expireDistributions,
  insertDistributions,
  removeDistributions,
  reviseDistributions,
  withdrawDistribution,
} from './distributions';

export const boardsModule: ServerModule = {
  migrations: boardsMigrations,
  tasks: [deliverDistributionTask, removeDeletedJobTask],

  registerRoutes(app, context) {
    const config = { access: 'member' } as const;

    app.get('/boards', { config, schema: { response: { 200: boardPageSchema } } }, () => {
      const currency = context.settings.billingCurrency;
      const boards = [...context.boardCatalog.values()];
      const items = boards.map(({ id, name, premium, price, audience, categories = [] }) => ({
        id,
        name,
        premium,
        price,
        audience,
        categories,
        currency,
      }));
      return { items, nextCursor: null };
    });

    app.get(
      '/feeds/:boardId.xml',
      {
        config: { access: 'public' },
        // A HEAD request transfers no job, so it must not count as a pickup.
        exposeHeadRoute: false,
        schema: {
          params: z.object({ boardId: boardIdSchema }),
          querystring: z.object({ key: z.string().default('') }),
        },
      },
      async ({ params: { boardId }, query }, reply) => {
        const board = context.boardCatalog.get(boardId);
        if (board?.delivery !== 'feed' || !isEqualSecret(query.key, board.feedKey))
          throw createNotFoundError('Feed', boardId);
        await sendFeed(context, boardId, reply);
        return reply;
      },
    );
  },
};
