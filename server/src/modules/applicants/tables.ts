import type { ScreeningAnswer, Stage } from '@hirebell/contracts/applicants';
import type { CandidateChange } from '@hirebell/contracts/candidate-changes';
import type { Language } from '@hirebell/contracts/i18n/language';
import type { ColumnType, Generated, GeneratedAlways } from 'kysely';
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
  possibleSpam: BooleanColumn;
  submittedAt: Date;
}

declare module '../../platform/database/schema' {
  interface DatabaseSchema {
    applicants: SubmissionColumns & {
      jobId: string;
      id: string;
      companyId: string;
      /** Null only for a walk-in, who then has a phone number. */
      email: string | null;
      sourceBoardId: string;
      stage: Generated<Stage>;
      /** Whether the last stage other than `rejected` is `interview` or a later one. */
      reachedInterview: BooleanColumn;
      /** When a decline was queued. Null while the applicant awaits a decision, also after being reconsidered. */
      declinedAt: Date | null;
      /** When the candidate withdrew. Only their page or a verified change of person clears it. */
      withdrawnAt: Date | null;
      /** Of the automatic emails: the language in which the candidate last sent a form. */
      language: Generated<Language>;
      shortlistedAt: Date | null;
      appliedAt: Date;
      ratingSum: Generated<number>;
      ratingCount: Generated<number>;
      /** Derived from `answers` and the job's questions, which cannot change once it is published. */
      meetsRequirements: BooleanColumn;
      /** The output of createSearchText(). */
      searchText: string;
      /** The average rating in millionths; 0 when unrated. */
      ratingScore: GeneratedAlways<number>;
      hasCoverLetter: GeneratedAlways<0 | 1>;
    };
    /** Each list of words is an output of createWordList(). */
    applicant_words: {
      jobId: string;
      applicantId: string;
      /** From the name, the answers and the cover letter. */
      formWords: ColumnType<Buffer, string, string>;
      resumeId: string | null;
      resumeWords: ColumnType<Buffer, string, string>;
    };
    unread_applicants: { userId: string; jobId: string; applicantId: string };
    earlier_submissions: SubmissionColumns & { id: Generated<number>; applicantId: string };
    candidate_changes: {
      id: Generated<number>;
      applicantId: string;
      type: CandidateChange['type'];
      certificate: JsonText<StoredDocument> | null;
      isSuperseded: BooleanColumn;
      createdAt: Date;
    };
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
