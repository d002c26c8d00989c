import { runTransaction } from '../../platform/database/transaction';
import { getLoginName } from './arguments';
import type { OperatorContext } from './runtime';

export interface AuditOptions {
  by?: string;
  reason?: string;
}

/** Returns a description of what it changed. It must have no effect outside the database. */
export type Operation<BaseContext> = (transaction: BaseContext) => Promise<object>;

/** Runs `operation` and rolls it back, so that a preview is what the operation itself reports. */
export async function previewAction<BaseContext extends OperatorContext>(
  context: BaseContext,
  operation: Operation<BaseContext>,
): Promise<object> {
  const database = await context.database.startTransaction().execute();
  try {
    return { preview: await operation({ ...context, database, runAfterCommit: () => undefined }) };
  } finally {
    await database.rollback().execute();
  }
}

/** Commits `operation` together with its entry in the audit log. */
export function applyAction<BaseContext extends OperatorContext>(
  context: BaseContext,
  { command, target, by = getLoginName(), reason }: AuditOptions & { command: string; target: string },
  operation: Operation<BaseContext>,
): Promise<object> {
  return runTransaction(context, async (transaction) => {
    await transaction.database
      .insertInto('operator_actions')
      .values({ command, target, operatorName: by, reason, createdAt: transaction.clock.now() })
      .execute();
    return operation(transaction);
  });
}
