import type { Context } from '../context';
import { getErrorCode } from '../errors';

const MAX_DEADLOCK_ATTEMPTS = 4;

/** A deadlock rolls back the whole transaction, so `operation` must be one transaction or one autocommit statement. */
export async function retryOnDeadlock<Result>(operation: () => Promise<Result>): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await operation();
    } catch (error) {
      if (getErrorCode(error) !== 'ER_LOCK_DEADLOCK' || attemptCount === MAX_DEADLOCK_ATTEMPTS) throw error;
    }
  }
}

/**
 * Runs `operation` with a context whose `database` is a transaction; a nested call joins the outer one.
 * A deadlock reruns `operation`, so it must have no effect outside the database.
 */
export async function runTransaction<Result, BaseContext extends Pick<Context, 'database'>>(
  context: BaseContext,
  operation: (transaction: BaseContext) => Promise<Result>,
): Promise<Result> {
  if (context.database.isTransaction) return operation(context);

  return retryOnDeadlock(async () => {
    const commitCallbacks: (() => void)[] = [];
    const result = await context.database
      .transaction()
      .execute((database) =>
        operation({ ...context, database, runAfterCommit: (callback: () => void) => commitCallbacks.push(callback) }),
      );
    for (const callback of commitCallbacks) callback();
    return result;
  });
}
