import { z } from 'zod';

import { createPersonNameSchema } from './accounts';
import { changeStageSchema } from './applicants';
import { contactEmailSchema, createContactEmailSchema, idSchema } from './common';
import { formErrors } from './i18n/en/form-errors';
import { getAnswerOptions, type ScreeningQuestion } from './jobs';
import { createTextSchema, removeInvisibleCharacters } from './text';

const MAX_PHONE_LENGTH = 40;
/** A board may send more than a form accepts, and a correction of another field must keep it. */
export const MAX_STORED_PHONE_LENGTH = 255;
const MIN_PHONE_DIGITS = 7;
const MAX_COVER_LETTER_LENGTH = 10_000;
const MAX_ANSWER_LENGTH = 500;
export const RESUME_TOO_LARGE_MESSAGE = formErrors.fileTooLarge;

function createContactSchema(errorTexts = formErrors) {
  return z.object({
    name: createPersonNameSchema(errorTexts),
    email: createContactEmailSchema(errorTexts),
    phone: createTextSchema({ maxLength: MAX_PHONE_LENGTH }, errorTexts).nullish(),
  });
}
const contactSchema = createContactSchema();

function createCoverLetterSchema(errorTexts = formErrors) {
  return createTextSchema({ maxLength: MAX_COVER_LETTER_LENGTH, multiline: true }, errorTexts).nullish();
}

const resumeUploadSchema = z.object({ fileName: z.string().max(1000), base64: z.string() });
export type ResumeUpload = z.output<typeof resumeUploadSchema>;

function createAnswerSchema(question: ScreeningQuestion, errorTexts: typeof formErrors) {
  const options = getAnswerOptions(question);
  const requiredMessage = options.length > 0 ? errorTexts.choiceRequired : errorTexts.answerRequired;
  return createTextSchema({ maxLength: MAX_ANSWER_LENGTH, ...(question.required && { requiredMessage }) }, errorTexts)
    .refine((answer) => !answer || options.length === 0 || options.includes(answer), errorTexts.choiceInvalid)
    .prefault('');
}

/** Creates the rules of a job's public form. `answers` is keyed by question id, so errors are at `answers.<id>`. */
export function createApplicationSchema(questions: ScreeningQuestion[], errorTexts: typeof formErrors) {
  const answerShape = Object.fromEntries(
    questions.map((question) => [question.id, createAnswerSchema(question, errorTexts)]),
  );
  return createContactSchema(errorTexts).extend({
    coverLetter: createCoverLetterSchema(errorTexts),
    answers: z.object(answerShape).prefault({}),
  });
}

const optionalEmailSchema = z
  .string()
  .transform((text) => (removeInvisibleCharacters(text).trim() === '' ? null : text))
  .pipe(contactEmailSchema.nullable())
  .nullish();

const enteredContactSchema = contactSchema.extend({
  email: optionalEmailSchema,
  phone: createTextSchema({ maxLength: MAX_STORED_PHONE_LENGTH }).nullish(),
});

function isWholePhoneNumber(phone?: string | null): boolean {
  return (phone?.match(/\p{Nd}/gu)?.length ?? 0) >= MIN_PHONE_DIGITS;
}

export function createPhoneUpdateSchema(errorTexts: typeof formErrors) {
  const textSchema = createTextSchema(
    { requiredMessage: errorTexts.phoneInvalid, maxLength: MAX_PHONE_LENGTH },
    errorTexts,
  );
  return z.object({ phone: textSchema.refine(isWholePhoneNumber, errorTexts.phoneInvalid) });
}

/** A walk-in needs an email address or a phone number. */
const walkInContactSchema = enteredContactSchema.superRefine(({ email, phone }, context) => {
  if (email || isWholePhoneNumber(phone)) return;
  const message = phone ? 'Enter the whole phone number, or add an email.' : 'Enter a phone number or an email.';
  context.addIssue({ code: 'custom', path: ['phone'], message });
});

const applicantContactSchema = enteredContactSchema.refine(({ email }) => email, {
  path: ['email'],
  error: 'Enter an email address.',
});

/** Returns the rules for the corrected name, email address and phone number of an applicant from this source. */
export function getContactSchema(sourceBoardId: string) {
  return sourceBoardId === 'walk-in' ? walkInContactSchema : applicantContactSchema;
}

/** An absent field stays as it is. */
export const contactChangesSchema = enteredContactSchema.partial();
export type ContactChanges = z.output<typeof contactChangesSchema>;

export const updateApplicantSchema = contactChangesSchema
  .extend(changeStageSchema.partial().shape)
  .refine((changes) => Object.keys(changes).length > 0, {
    path: ['stage'],
    error: 'Send at least one of stage, name, email and phone',
  });

export const walkInSchema = walkInContactSchema.safeExtend({
  resume: resumeUploadSchema.nullish(),
  /** Confirms the update of the applicant that an `applicant_exists` error named. */
  updateApplicantId: idSchema.optional(),
});
export type WalkInRequest = z.output<typeof walkInSchema>;

/** The `details` of an `applicant_exists` error. */
export const existingApplicantSchema = z.object({ id: z.string(), name: z.string() });
export type ExistingApplicant = z.output<typeof existingApplicantSchema>;

export const applicationReceiptSchema = z.object({
  /** The applicant's id. */
  id: z.string(),
  /** False when the person had already applied to the job. */
  isNew: z.boolean(),
});
export type ApplicationReceipt = z.output<typeof applicationReceiptSchema>;
