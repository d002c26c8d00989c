import type { Context } from '../../platform/context';

export type OperatorContext = Pick<Context, 'database' | 'clock'>;

/** What the commands need from their process. */
export interface OperatorRuntime {
  /** Requires only DATABASE_URL. */
  getDatabaseContext(): OperatorContext;
  /** Requires the server's settings. Commands only enqueue tasks, which a running server then carries out. */
  getServerContext(): Context;
  printRows(rows: object[]): void;
  /** Asks whether to apply the change that was just printed. */
  confirmChange(): Promise<boolean>;
}
