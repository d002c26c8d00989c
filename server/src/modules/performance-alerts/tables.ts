import type { Recommendation } from '@hirebell/contracts/performance-alerts';

declare module '../../platform/database/schema' {
  interface DatabaseSchema {
    /** The checkpoints that have been evaluated. `recommendation` is null if the job was healthy. */
    performance_checks: {
      jobId: string;
      checkpointDay: number;
      recommendation: Recommendation | null;
      dismissedAt: Date | null;
    };
  }
}
