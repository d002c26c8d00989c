import {
  boardIdSchema,
  boardPageSchema,
  distributeRequestSchema,
  distributionPageSchema,
} from '@hirebell/contracts/boards';
import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

import { getMember } from '../../http/access';
import { createNotFoundError } from '../../http/http-error';
import { enforceRateLimit, type RateLimit } from '../../http/rate-limit';
import { isEqualSecret } from '../../secrets';
import type { ServerModule } from '../../server-module';
import { deliverDistributionTask } from './delivery-task';
import { listDistributions } from './distribution-queries';
import { removeDeletedJobTask } from './distributions';
import { sendFeed } from './feed';
import { distributeCurrentText, distributeToMissingBoards } from './redistribution';

const DISTRIBUTE_RATE_LIMIT: RateLimit = {
  name: 'redistributions_per_company',
  maxCount: 300,
  windowMs: 10 * millisecondsInMinute,
};

const DISTRIBUTE_OPERATIONS = [
  ['POST', distributeToMissingBoards],
  ['PATCH', distributeCurrentText],
] as const;

export const boardsModule: ServerModule = {
  tasks: [deliverDistributionTask, removeDeletedJobTask],

  registerRoutes(app, context) {
    const config = { access: 'member' } as const;

    app.get('/boards', { config, schema: { response: { 200: boardPageSchema } } }, () => {
      const currency = context.settings.billingCurrency;
      const boards = [...context.boardCatalog.values()];
      const items = boards.map(({ id, name, premium, price, audience }) => ({
        id,
        name,
        premium,
        price,
        audience,
        currency,
      }));
      return { items, nextCursor: null };
    });

    for (const [method, distributeJob] of DISTRIBUTE_OPERATIONS) {
      app.route({
        method,
        url: '/boards/distribute',
        config,
        schema: { body: distributeRequestSchema, response: { 200: distributionPageSchema } },
        async handler(request) {
          const { companyId } = getMember(request);
          await enforceRateLimit(context, DISTRIBUTE_RATE_LIMIT, companyId);
          await distributeJob(context, companyId, request.body);
          return { items: await listDistributions(context, request.body.jobId, false), nextCursor: null };
        },
      });
    }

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
