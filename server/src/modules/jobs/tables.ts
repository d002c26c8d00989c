import type { Benefit, ExtraPay, Schedule } from '@hirebell/contracts/job-terms';
import type { EmploymentType, JobStatus, PayPeriod, ScreeningQuestion } from '@hirebell/contracts/jobs';
import type { Generated, GeneratedAlways } from 'kysely';
import type { BooleanColumn, JsonText } from '../../platform/database/columns';

declare module '../../platform/database/schema' {
  interface DatabaseSchema {
    job_events: {
      id: Generated<number>;
      jobId: string;
      type: 'posted' | 'edited' | 'reminded' | 'refunded';
      detail: string | null;
      createdAt: Date;
    };
    jobs: {
      id: string;
      companyId: string;
      shortCode: string;
      title: string;
      description: string;
      location: string;
      city: string;
      region: string | null;
      country: string;
      /** Of the city's center. Null when neither the city nor a ZIP code is in the gazetteer. */
      latitude: number | null;
      longitude: number | null;
      isTownConfirmed: BooleanColumn;
      remote: BooleanColumn;
      employmentType: EmploymentType;
      payMin: number | null;
      payMax: number | null;
      payPeriod: PayPeriod;
      currency: string;
      extraPay: JsonText<ExtraPay[]>;
      schedule: JsonText<Schedule[]>;
      benefits: JsonText<Benefit[]>;
      openingCount: number;
      premiumBoardIds: JsonText<string[]>;
      screeningQuestions: JsonText<ScreeningQuestion[]>;
      /** The stored status. Readers derive the current one with getEffectiveStatus(). */
      status: JobStatus;
      /** Incremented when an editable field changes, and not on a status change. */
      version: number;
      postedAt: Date | null;
      expiresAt: Date | null;
      closedAt: Date | null;
      /** What support told the owner when it removed the job. Null unless it has. */
      removalReason: string | null;
      /** Kept after publishing, so that a draft whose payment fails is still marked. */
      publishRequestedAt: Date | null;
      repostOfJobId: string | null;
      /** The job that this one closes and succeeds when it is published. */
      replacesJobId: string | null;
      /** The job that a repost or a replacement was last copied from. */
      sourceJobId: string | null;
      /** This job's own `version` after that copy. The two are equal until someone edits it. */
      copiedVersion: number | null;
      createdAt: Date;
      updatedAt: Date;
      /** The sort key of the Jobs list. */
      listedAt: GeneratedAlways<Date>;
    };
    /** The writes that were applied, so that a replay is recognized after any number of later ones. */
    job_mutations: { jobId: string; mutationId: string };
    /** Tombstones, so that a queued save does not create a deleted draft again. */
    deleted_drafts: { companyId: string; jobId: string };
  }
}
