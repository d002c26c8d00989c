import { z } from 'zod';

import {
  getAnswerOptions,
  jobFieldsSchema,
  payRangeCheck,
  publishableShape,
  screeningQuestionSchema,
  type ScreeningQuestion,
} from './jobs';
import { formatMoneyInput, parseMoney } from './money-input';

/** The fields that the editor saves. The server derives the city, region and country from `location`. */
export const jobContentSchema = jobFieldsSchema.omit({ city: true, region: true, country: true });
export type JobContent = z.output<typeof jobContentSchema>;

/** The editor's values exactly as typed: of any length, and with pay as text. */
export const jobInputSchema = jobContentSchema.omit({ currency: true }).extend({
  title: z.string(),
  description: z.string(),
  location: z.string(),
  payMin: z.string(),
  payMax: z.string(),
  screeningQuestions: z.array(
    screeningQuestionSchema.extend({ prompt: z.string(), options: z.array(z.string()), required: z.boolean() }),
  ),
});
export type JobInput = z.output<typeof jobInputSchema>;
export type JobInputName = keyof JobInput;

export const JOB_INPUT_NAMES = jobInputSchema.keyof().options;

/** The editor keeps the choices of a question whose type was changed, but they are not saved. */
function removeUnusedChoices({
  preferredAnswers = [],
  ...question
}: ScreeningQuestion): z.input<typeof screeningQuestionSchema> {
  const answers = getAnswerOptions(question).filter((answer) => preferredAnswers.includes(answer));
  return {
    ...question,
    options: question.type === 'single_choice' ? question.options : [],
    ...(answers.length > 0 && { preferredAnswers: answers }),
  };
}

export const questionsInputSchema = jobInputSchema.shape.screeningQuestions.transform((questions) =>
  questions.map(removeUnusedChoices),
);

function createPayInputShape(currency: string) {
  const payInputSchema = z
    .string()
    .transform((text, context) => {
      if (text.trim() === '') return null;
      const result = parseMoney(text, currency);
      if ('minorUnits' in result) return result.minorUnits;
      context.addIssue(result.errorText);
      return z.NEVER;
    })
    .pipe(jobFieldsSchema.shape.payMin);
  return { payMin: payInputSchema, payMax: payInputSchema };
}

function createDraftInputShape(currency: string) {
  return {
    ...jobContentSchema.shape,
    ...createPayInputShape(currency),
    screeningQuestions: questionsInputSchema.pipe(jobContentSchema.shape.screeningQuestions),
  };
}

// Constructing a schema costs far more than parsing with it.
const shapesByCurrency = new Map<string, ReturnType<typeof createDraftInputShape>>();

function getDraftInputShape(currency: string) {
  const shape = shapesByCurrency.get(currency) ?? createDraftInputShape(currency);
  shapesByCurrency.set(currency, shape);
  return shape;
}

/** Creates the schema that the editor's values must pass before the job can be published. */
export function createJobFormSchema(currency: string) {
  return jobInputSchema
    .extend({
      ...publishableShape,
      ...createPayInputShape(currency),
      screeningQuestions: questionsInputSchema.pipe(publishableShape.screeningQuestions),
    })
    .check(payRangeCheck);
}

export function formatJobInput(content: JobContent): JobInput {
  const formatPay = (amount: number | null) => (amount === null ? '' : formatMoneyInput(amount, content.currency));
  return jobInputSchema.parse({ ...content, payMin: formatPay(content.payMin), payMax: formatPay(content.payMax) });
}

/** Splits typed values into those that a draft can store, parsed, and those that it cannot, as typed. */
export function parseJobInput(input: Partial<JobInput>, currency: string) {
  const shape = getDraftInputShape(currency);
  const changes: Partial<JobContent> = {};
  const invalidInput: Partial<JobInput> = {};
  for (const name of listInputNames(input)) {
    const result = shape[name].safeParse(input[name]);
    if (result.success) Object.assign(changes, { [name]: result.data });
    else Object.assign(invalidInput, { [name]: input[name] });
  }
  return { changes, invalidInput };
}

/** Returns `content` with the values of `input` that a draft can store. */
export function applyJobInput<Content extends JobContent>(content: Content, input: Partial<JobInput>): Content {
  return { ...content, ...parseJobInput(input, content.currency).changes };
}

export function listInputNames(input: Partial<JobInput>): JobInputName[] {
  return JOB_INPUT_NAMES.filter((name) => name in input);
}

export function pickFields<Values, Name extends keyof Values>(values: Values, names: readonly Name[]): Partial<Values> {
  const fields: Partial<Values> = {};
  for (const name of names) if (values[name] !== undefined) fields[name] = values[name];
  return fields;
}

/** Compares two values of one field. The schemas give a question's keys a fixed order. */
export function isSameValue(first: unknown, second: unknown): boolean {
  return first === second || (typeof first === 'object' && JSON.stringify(first) === JSON.stringify(second));
}

/** Whether two inputs mean the same in one field, such as "17.5" and "$17.50". */
export function isEquivalentInput(name: JobInputName, first: JobInput, second: JobInput, currency: string): boolean {
  if (isSameValue(first[name], second[name])) return true;
  const parseField = (input: JobInput) => parseJobInput(pickFields(input, [name]), currency).changes[name];
  const firstValue = parseField(first);
  return firstValue !== undefined && isSameValue(firstValue, parseField(second));
}
