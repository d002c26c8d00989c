import { Gauge, Registry } from 'prom-client';

import type { Context } from '../../platform/context';
import { QUEUE_CONCURRENCY } from '../../platform/tasks/queues';
import { enforceProbeTimeout } from './probe-timeout';

function readBacklog({ database }: Context) {
  return Promise.all([
    database
      .selectFrom('tasks')
      .select(({ fn }) => [
        'queue',
        // A claim moves `runAt` forward, and an urgent task has one that precedes its creation.
        fn.min<Date | null>(fn('greatest', ['runAt', 'createdAt'])).as('firstDueAt'),
        fn.count<number>('failedAt').as('failedCount'),
      ])
      .groupBy('queue')
      .execute(),
    database
      .selectFrom('postings')
      .select(({ fn }) => [fn.countAll<number>().as('count'), fn.min('createdAt').as('firstCreatedAt')])
      .where('status', '=', 'pending')
      .executeTakeFirstOrThrow(),
  ]);
}

/** Returns the gauges that come from the database, and so are equal on every instance. It never rejects. */
export async function collectBacklogMetrics(context: Context): Promise<Registry> {
  const registry = new Registry();
  const createGauge = (name: string, help: string, labelNames: string[] = []) =>
    new Gauge({ name, help, labelNames, registers: [registry] });
  const backlog = await enforceProbeTimeout(readBacklog(context)).catch((error: unknown) =>
    context.logger.error({ err: error }, 'Reading the backlog metrics failed'),
  );
  createGauge('hirebell_database_up', 'Whether the database answered this scrape.').set(backlog ? 1 : 0);
  if (!backlog) return registry;

  const [queueRows, payments] = backlog;
  const nowMs = context.clock.now().getTime();
  const getAgeSeconds = (time?: Date | null) => Math.max(0, nowMs - (time?.getTime() ?? nowMs)) / 1000;
  const taskAge = createGauge('hirebell_oldest_task_age_seconds', 'How long the oldest due task has waited.', [
    'queue',
  ]);
  const failedTasks = createGauge('hirebell_failed_tasks', 'Tasks that are no longer retried.', ['queue']);
  for (const queue of Object.keys(QUEUE_CONCURRENCY)) {
    const row = queueRows.find((queueRow) => queueRow.queue === queue);
    taskAge.set({ queue }, getAgeSeconds(row?.firstDueAt));
    failedTasks.set({ queue }, row?.failedCount ?? 0);
  }
  createGauge('hirebell_pending_payments', 'Postings whose charge has no result yet.').set(payments.count);
  const paymentAge = createGauge('hirebell_oldest_pending_payment_age_seconds', 'Age of the oldest pending Posting.');
  paymentAge.set(getAgeSeconds(payments.firstCreatedAt));
  return registry;
}
