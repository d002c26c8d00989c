import type { ScreeningAnswer, Stage } from '@hirebell/contracts/applicants';
import type { Generated, GeneratedAlways } from 'kysely';
import type { BooleanColumn, JsonText } from '../../platform/database/columns';
import type { StoredDocument } from '../documents';

export interface SubmissionColumns {
  name: string;
  phone: string | null;
  formattedPhone: string | null;
  coverLetter: string | null;
  answers: JsonText<ScreeningAnswer[]>;
  resume: JsonText<StoredDocument> | null;
  resumeTooLarge: BooleanColumn;
  submittedAt: Date;
}

declare module '../../platform/database/schema' {
  interface DatabaseSchema {
    applicants: SubmissionColumns & {
      jobId: string;
      id: string;
      companyId: string;
      email: string;
      sourceBoardId: string;
      stage: Generated<Stage>;
      /** When a decline was last queued for this person. Written only by stages.ts and by a repeated application. */
      declinedAt: Date | null;
      appliedAt: Date;
      ratingSum: Generated<number>;
      ratingCount: Generated<number>;
      hasEarlierSubmissions: BooleanColumn;
      /** The search terms, each preceded by a space. */
      searchText: string;
      /** The average rating in millionths; 0 when unrated. */
      ratingScore: GeneratedAlways<number>;
      hasCoverLetter: GeneratedAlways<0 | 1>;
    };
    unread_applicants: { userId: string; jobId: string; applicantId: string };
    unread_applicant_counts: {
      userId: string;
      jobId: string;
      unreadCount: number;
      /** The part of unread_applicant_totals.rolledUpCount that came from this row. */
      rolledUpCount: Generated<number>;
      isDirty: GeneratedAlways<0 | 1>;
    };
    unread_applicant_totals: { userId: string; companyId: string; rolledUpCount: number };
    applicant_counts: {
      jobId: string;
      /** 'messaged' counts the applicants of each stage who have a conversation. */
      facet: 'stage' | 'source' | 'interval' | 'messaged';
      facetValue: string;
      applicantCount: number;
    };
    applicant_search_terms: { jobId: string; term: string; appliedAt: Date; applicantId: string };
    earlier_submissions: SubmissionColumns & { id: Generated<number>; applicantId: string };
    ratings: { applicantId: string; userId: string; stars: number; updatedAt: Date };
    notes: {
      sequence: Generated<number>;
      id: string;
      applicantId: string;
      authorId: string | null;
      body: string;
      createdAt: Date;
    };
  }
}
