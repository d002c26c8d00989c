import { boardIdSchema, boardPageSchema } from '@hirebell/contracts/boards';
import { idSchema } from '@hirebell/contracts/common';
import { z } from 'zod';

import { listActiveBoards, requiresOwnerEmail } from '../../adapters/board-catalog';
import { isEqualSecret } from '../../platform/crypto/secrets';
import { createNotFoundError } from '../../platform/http/http-error';
import type { ServerModule } from '../../platform/server-module';
import { parsePublicQuestions } from '../ads';
import { selectBoardAds } from './board-ads';
import { deliverDistributionTask } from './delivery-task';
import { sendFeed } from './feed';
import { mapScreenerQuestions } from './indeed-format';
import { boardsMigrations } from './migrations';
import { removeDeletedJobTask } from './orphaned-ads';

export { listDistributions } from './distribution-queries';
export {
  createDistributions,
  expireDistributions,
  insertDistributions,
  removeDistributions,
  reviseDistributions,
  withdrawDistribution,
} from './distributions';
export { enqueueDeletedJobRemovals, removeLostAds } from './orphaned-ads';

export const boardsModule: ServerModule = {
  migrations: boardsMigrations,
  tasks: [deliverDistributionTask, removeDeletedJobTask],

  registerRoutes(app, context) {
    const config = { access: 'member' } as const;

    app.get('/boards', { config, schema: { response: { 200: boardPageSchema } } }, () => {
      const currency = context.settings.billingCurrency;
      const items = listActiveBoards(context.boardCatalog).map((board) => {
        const { id, name, premium, price, audience, categories = [] } = board;
        return {
          id,
          name,
          premium,
          price,
          audience,
          categories,
          currency,
          requiresOwnerEmail: requiresOwnerEmail(board) || undefined,
        };
      });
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
        await sendFeed(context, board, reply);
        return reply;
      },
    );

    app.get(
      '/feeds/:boardId/jobs/:jobId/questions',
      // Needs no key: the job's public page shows the same questions.
      { config: { access: 'public' }, schema: { params: z.object({ boardId: boardIdSchema, jobId: idSchema }) } },
      async ({ params: { boardId, jobId } }) => {
        const row = await selectBoardAds(context, boardId, context.clock.now())
          .where('jobs.id', '=', jobId)
          .executeTakeFirstOrThrow(() => createNotFoundError('Job', jobId));
        return mapScreenerQuestions(parsePublicQuestions(row));
      },
    );
  },
};
