import type { BoardDelivery, DistributionStatus, FailureType } from '@hirebell/contracts/boards';
import type { Generated } from 'kysely';

import type { BooleanColumn } from '../columns';

export interface BoardTables {
  distributions: {
    jobId: string;
    boardId: string;
    id: string;
    boardName: string;
    premium: BooleanColumn;
    delivery: BoardDelivery;
    /** `removed` is final. */
    status: DistributionStatus;
    revision: Generated<number>;
    externalRef: string | null;
    error: string | null;
    failureType: FailureType | null;
    /** Null while the board has never shown the ad. */
    firstLiveAt: Date | null;
  };
  job_events: {
    id: Generated<number>;
    jobId: string;
    type: 'posted' | 'edited' | 'reminded' | 'refunded';
    detail: string | null;
    createdAt: Date;
  };
  /** The notices that were sent. `daysBefore` is 0 for the notice at expiry. */
  expiry_notices: { jobId: string; daysBefore: number };
}
