import { setTimeout as delay } from 'node:timers/promises';

/** Polls until `getValue` returns a truthy value, and returns it. */
export async function waitUntil(getValue, { timeoutMs = 30_000, intervalMs = 40 } = {}) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    const value = await getValue();
    if (value) return value;
    if (Date.now() > deadline) throw new Error(`Condition was not met within ${timeoutMs} ms: ${getValue}`);
    await delay(intervalMs);
  }
}

/** Waits until no task is due or running. Tasks that wait for a later retry are ignored. */
export function waitForIdleTasks(environment) {
  return waitUntil(
    async () => {
      const activeTask = await environment.server.context.database
        .selectFrom('tasks')
        .select('id')
        .where((eb) => eb('runAt', '<=', environment.clock.now()).or('leaseId', 'is not', null))
        .limit(1)
        .executeTakeFirst();
      return !activeTask;
    },
    { timeoutMs: 60_000 },
  );
}

/** Returns the newest captured mail to `to` whose subject matches. */
export function waitForMail(environment, to, subjectPattern = /./) {
  return waitUntil(() =>
    environment.smtpSink.mails.findLast((mail) => mail.to === to && subjectPattern.test(mail.subject)),
  );
}

export function extractCode(mail) {
  return /\b[0-9A-Z]{4}-[0-9A-Z]{4}\b/.exec(mail.text)[0];
}
