import type { AdText } from '@hirebell/contracts/ad-check/phrase-matcher';
import type { JobReport } from '@hirebell/contracts/job-reports';
import type { Generated } from 'kysely';

import type { JsonText } from '../../platform/database/columns';

declare module '../../platform/database/schema' {
  interface DatabaseSchema {
    ad_reviews: {
      id: string;
      companyId: string;
      jobId: string;
      /** As it was submitted, so that support approves exactly what it has read. */
      adText: JsonText<AdText>;
      textHash: Buffer;
      createdAt: Date;
      approvedAt: Date | null;
    };
    job_reports: Omit<JobReport, 'email'> & {
      id: Generated<number>;
      jobId: string;
      reporterEmail: string | null;
      createdAt: Date;
    };
  }
}
