import type { JobInputName } from '../job-input';

/** UTF-16 offsets into the text as typed. */
export interface TextSelection {
  start: number;
  end: number;
  /** Set when the text is a screening question's prompt. */
  questionIndex?: number;
}

export interface AdFinding {
  ruleId: string;
  field: JobInputName;
  /** Unique among the findings of one `ruleId`. */
  summary: string;
  /** Why it matters. */
  reason: string;
  selection?: TextSelection;
  /** A publishable replacement for the title, set only when it has the same meaning. */
  fixedTitle?: string;
}
