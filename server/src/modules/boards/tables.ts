import type { BoardDelivery, DistributionStatus, FailureType } from '@hirebell/contracts/boards';
import type { Generated } from 'kysely';
import type { BooleanColumn } from '../../platform/database/columns';

declare module '../../platform/database/schema' {
  interface DatabaseSchema {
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
      /** On a removed row, set from a failed removal request until the board accepts one. */
      failureType: FailureType | null;
      /** Null while the board has never shown the ad. */
      firstLiveAt: Date | null;
    };
  }
}
