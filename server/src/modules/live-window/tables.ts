import type { RepostSkipReason } from '@hirebell/contracts/scheduled-reposts';

declare module '../../platform/database/schema' {
  interface DatabaseSchema {
    /** The notices that were sent. `daysBefore` is 0 for the notice at expiry. */
    expiry_notices: { jobId: string; daysBefore: number };
    scheduled_reposts: {
      jobId: string;
      /** The owner who confirmed `expectedTotal`. */
      userId: string;
      expectedTotal: number;
      currency: string;
      /** Fixed in advance, so that every attempt replays one checkout. */
      postingId: string;
      /** Set once the repost has started, which ends the time to cancel it. */
      draftId: string | null;
      draftVersion: number | null;
      skipReason: RepostSkipReason | null;
      createdAt: Date;
      finishedAt: Date | null;
    };
  }
}
