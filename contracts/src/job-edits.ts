import { z } from 'zod';

import {
  isSameValue,
  jobContentSchema,
  jobInputSchema,
  listInputNames,
  parseJobInput,
  pickFields,
  type JobContent,
  type JobInputName,
} from './job-input';
import { DEFAULT_JOB_TERMS } from './job-terms';

/** An edit that release 1.1.0 queued lacks these fields. */
const baseContentSchema = z.preprocess(
  (base: object) => ({ ...DEFAULT_JOB_TERMS, isTownConfirmed: false, ...base }),
  jobContentSchema,
);

/** What a user typed, and the content that it was typed over. This is enough for a three-way merge. */
export const jobEditSchema = z.object({ jobId: z.string(), base: baseContentSchema, input: jobInputSchema.partial() });
export type JobEdit = z.output<typeof jobEditSchema>;

/** Each field keeps its latest input and the base of its earliest input. */
export function mergeJobEdits(earlier: JobEdit, later: JobEdit): JobEdit {
  return {
    jobId: later.jobId,
    base: { ...later.base, ...pickFields(earlier.base, listInputNames(earlier.input)) },
    input: { ...earlier.input, ...later.input },
  };
}

/** Returns the edited fields whose input differs from `current`. */
export function listChangedFields({ base, input }: JobEdit, current: JobContent): JobInputName[] {
  const { changes } = parseJobInput(input, base.currency);
  return listInputNames(input).filter((name) => !isSameValue(changes[name], current[name]));
}

/** Returns the edited fields to which someone else has given a different value since `edit.base`. */
export function listConflictingFields(edit: JobEdit, current: JobContent): JobInputName[] {
  return listChangedFields(edit, current).filter((name) => !isSameValue(edit.base[name], current[name]));
}
