import { z } from 'zod';

import { jobFieldsSchema, payRangeCheck, publishableShape } from './jobs';
import { formatMoneyInput } from './money-input';
import { parsePay } from './pay-input';
import { questionsInputSchema, truncateQuestion, typedQuestionsSchema } from './question-input';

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
  screeningQuestions: typedQuestionsSchema,
});
export type JobInput = z.output<typeof jobInputSchema>;
export type JobInputName = keyof JobInput;

export const JOB_INPUT_NAMES = jobInputSchema.keyof().options;

const PAY_NAMES: JobInputName[] = ['payMin', 'payMax'];

/** The two amounts are saved together, because a single amount stands for both. */
export function includeLinkedNames(names: JobInputName[]): JobInputName[] {
  return names.some((name) => PAY_NAMES.includes(name)) ? [...new Set([...names, ...PAY_NAMES])] : names;
}

function createPayInputShape(currency: string) {
  // Either field can hold a whole range.
  const createAmountSchema = (amountIndex: number) =>
    z
      .string()
      .transform((text, context) => {
        if (text.trim() === '') return null;
        const result = parsePay(text, currency);
        if ('amounts' in result) return result.amounts.at(amountIndex) ?? null;
        context.addIssue(result.errorText);
        return z.NEVER;
      })
      .pipe(jobFieldsSchema.shape.payMin);
  return { payMin: createAmountSchema(0), payMax: createAmountSchema(-1) };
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
  const { payMin, payMax, currency } = content;
  const formatPay = (amount: number | null) => (amount === null ? '' : formatMoneyInput(amount, currency));
  return jobInputSchema.parse({
    ...content,
    payMin: formatPay(payMin),
    payMax: payMax === payMin ? '' : formatPay(payMax),
  });
}

function fillBlankAmount(input: Partial<JobInput>): Partial<JobInput> {
  const { payMin, payMax } = input;
  if (payMin === undefined || payMax === undefined) return input;
  return { ...input, payMin: payMin.trim() || payMax, payMax: payMax.trim() || payMin };
}

/**
 * Splits typed values into those that a draft can store, parsed, and those that it cannot, as typed.
 * Questions that exceed a limit are in both, so that one of them does not keep the others from being stored.
 */
export function parseJobInput(input: Partial<JobInput>, currency: string) {
  const shape = getDraftInputShape(currency);
  const filledInput = fillBlankAmount(input);
  const names = listInputNames(input);
  const values: Partial<JobContent> = {};
  for (const name of names) Object.assign(values, { [name]: shape[name].safeParse(filledInput[name]).data });

  const invalidNames = includeLinkedNames(names.filter((name) => values[name] === undefined));
  const validNames = names.filter((name) => !invalidNames.includes(name));
  const changes = pickFields(values, validNames);
  if (invalidNames.includes('screeningQuestions'))
    changes.screeningQuestions = shape.screeningQuestions.parse(input.screeningQuestions?.map(truncateQuestion));
  return { changes, invalidInput: pickFields(input, invalidNames) };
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
  const parseField = (input: JobInput) => parseJobInput(pickFields(input, includeLinkedNames([name])), currency);
  return isSameValue(parseField(first), parseField(second));
}
