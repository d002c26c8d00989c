import { distributeRequestSchema, distributionPageSchema } from '@hirebell/contracts/boards';
import { millisecondsInMinute } from 'date-fns/constants';

import type { Context } from '../../platform/context';
import { getMember } from '../../platform/http/access';
import { enforceRateLimit, type RateLimit } from '../../platform/http/rate-limit';
import type { HttpApp } from '../../platform/server-module';
import { listDistributions } from '../boards';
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

export function registerRedistributionRoutes(app: HttpApp, context: Context): void {
  for (const [method, distributeJob] of DISTRIBUTE_OPERATIONS) {
    app.route({
      method,
      url: '/boards/distribute',
      config: { access: 'member' },
      schema: { body: distributeRequestSchema, response: { 200: distributionPageSchema } },
      async handler(request) {
        const { companyId } = getMember(request);
        await enforceRateLimit(context, DISTRIBUTE_RATE_LIMIT, companyId);
        await distributeJob(context, companyId, request.body);
        return { items: await listDistributions(context, request.body.jobId, false), nextCursor: null };
      },
    });
  }
}
