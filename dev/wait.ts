import { setTimeout as delay } from 'node:timers/promises';

import type { Environment } from './environment';
import type { CapturedMail } from './smtp-sink';

/** Polls until `getValue` returns a truthy value, and returns it. */
export async function waitUntil<Value>(
  getValue: () => Value | Promise<Value>,
  { timeoutMs = 30_000, intervalMs = 40 } = {},
): Promise<NonNullable<Value>> {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    const value = await getValue();
    if (value) return value;
    if (Date.now() > deadline) throw new Error(`Condition was not met within ${timeoutMs} ms: ${getValue}`);
    await delay(intervalMs);
  }
}

/** Waits until no task is due or running. Tasks that wait for a later retry are ignored. */
export async function waitForIdleTasks(environment: Environment): Promise<void> {
  const findActiveTask = () =>
    environment.server.context.database
      .selectFrom('tasks')
      .select('id')
      .where((eb) => eb('runAt', '<=', environment.clock.now()).or('leaseId', 'is not', null))
      .limit(1)
      .executeTakeFirst();
  await waitUntil(async () => !(await findActiveTask()), { timeoutMs: 60_000 });
}

/** Returns the newest captured mail to `to` whose subject matches. */
export function waitForMail(environment: Environment, to: string, subjectPattern = /./): Promise<CapturedMail> {
  return waitUntil(() =>
    environment.smtpSink.mails.findLast((mail) => mail.to === to && subjectPattern.test(mail.subject)),
  );
}

export function extractCode(mail: CapturedMail): string {
  const code = /\b[0-9A-Z]{4}-[0-9A-Z]{4}\b/.exec(mail.text)?.[0];
  if (!code) throw new Error(`Mail with subject "${mail.subject}" contains no one-time code`);
  return code;
}
