import type { SupportTopic } from '@hirebell/contracts/support';
import type { Generated } from 'kysely';

declare module '../../platform/database/schema' {
  interface DatabaseSchema {
    support_requests: {
      referenceNumber: Generated<number>;
      id: string;
      companyId: string;
      userId: string;
      jobId: string | null;
      jobTitle: string | null;
      topic: SupportTopic | null;
      body: string;
      createdAt: Date;
    };
  }
}
