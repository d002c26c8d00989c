import type { JobContent, JobInputName } from '../job-input';

export type AdChanges = Partial<Pick<JobContent, 'title' | 'description' | 'payPeriod' | 'screeningQuestions'>>;

export interface AdFinding {
  /** Unique among the findings of one `field`. */
  ruleId: string;
  field: JobInputName;
  summary: string;
  /** Why it matters. */
  reason: string;
  fix?: { label: string; changes: AdChanges };
}

/** UTF-16 offsets into the text as typed. */
export interface TextSelection {
  start: number;
  end: number;
  /** Set when the text is a screening question's prompt. */
  questionIndex?: number;
}
