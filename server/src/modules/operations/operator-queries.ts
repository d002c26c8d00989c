import { subMinutes } from 'date-fns/subMinutes';

import type { OperatorContext } from '../../platform/tasks/failed-tasks';

const STUCK_PAYMENT_MINUTES = 10;
const MAX_LISTED_ROWS = 200;

export function listStuckPayments({ database, clock }: OperatorContext) {
  return database
    .selectFrom('postings')
    .select(['id as postingId', 'companyId', 'jobId', 'total', 'currency', 'createdAt', 'escalatedAt'])
    .where('status', '=', 'pending')
    .where('createdAt', '<', subMinutes(clock.now(), STUCK_PAYMENT_MINUTES))
    .orderBy('createdAt')
    .limit(MAX_LISTED_ROWS)
    .execute();
}
