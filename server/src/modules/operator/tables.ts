import type { Generated } from 'kysely';

declare module '../../platform/database/schema' {
  interface DatabaseSchema {
    /** The audit log. It outlives its subjects, so `target` holds ids and never a name or an address. */
    operator_actions: {
      id: Generated<number>;
      command: string;
      target: string;
      operatorName: string;
      reason: string | null;
      createdAt: Date;
    };
  }
}
