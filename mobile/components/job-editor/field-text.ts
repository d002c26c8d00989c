import type { Board } from '@hirebell/contracts/boards';
import { JOB_INPUT_NAMES, type JobInput, type JobInputName } from '@hirebell/contracts/job-input';
import { formatJobTerms, JOB_TERM_LABELS } from '@hirebell/contracts/job-terms';
import {
  EMPLOYMENT_TYPE_LABELS,
  getAnswerOptions,
  publishableJobSchema,
  screeningQuestionSchema,
  type Job,
  type ScreeningQuestion,
} from '@hirebell/contracts/jobs';

export const FIELD_LABELS: Record<JobInputName, string> = {
  title: 'Job title',
  description: 'Description',
  location: 'Location',
  isTownConfirmed: 'Town as typed',
  remote: 'Remote',
  employmentType: 'Employment type',
  payMin: 'Minimum pay',
  payMax: 'Maximum pay',
  payPeriod: 'Pay period',
  ...JOB_TERM_LABELS,
  premiumBoardIds: 'Premium boards',
  screeningQuestions: 'Screening questions',
};

const QUESTION_TYPE_LABELS: Record<ScreeningQuestion['type'], string> = {
  yes_no: 'Yes or no',
  single_choice: 'Single choice',
  short_text: 'Short answer',
};

export function createOptions<Value extends string>(values: Value[], labels: Record<Value, string>) {
  return values.map((value) => ({ value, label: labels[value] }));
}

export const QUESTION_TYPE_OPTIONS = createOptions(screeningQuestionSchema.shape.type.options, QUESTION_TYPE_LABELS);

export function describeQuestion(question: ScreeningQuestion): string {
  const { type, required, preferredAnswers = [] } = question;
  const answers = getAnswerOptions(question).filter((answer) => preferredAnswers.includes(answer));
  const preferenceText = answers.length > 0 ? ` · Prefers “${answers.join('” or “')}”` : '';
  return `${QUESTION_TYPE_LABELS[type]} · ${required ? 'Required' : 'Optional'}${preferenceText}`;
}

/** Names the fields that keep a draft from being published. With none, the cause is an edit that failed to save. */
export function describeUnfinishedJob(job: Job): string {
  const issues = publishableJobSchema.safeParse(job).error?.issues ?? [];
  const names = JOB_INPUT_NAMES.filter((name) => issues.some(({ path }) => path[0] === name));
  if (names.length === 0) return 'They’re still on this device. Open the ad to save them, and then publish.';
  return `Still to finish before you publish: ${names.map((name) => FIELD_LABELS[name].toLowerCase()).join(', ')}.`;
}

function formatQuestion(question: ScreeningQuestion): string {
  return [question.prompt, ...question.options.map((option) => `• ${option}`), describeQuestion(question)].join('\n');
}

/** Returns one field's value as text, or both amounts for either of them; empty when there is no value. */
export function formatFieldValue(name: JobInputName, input: JobInput, boards: Board[] = []): string {
  switch (name) {
    case 'isTownConfirmed':
    case 'remote':
      return input[name] ? 'Yes' : 'No';
    case 'employmentType':
      return EMPLOYMENT_TYPE_LABELS[input.employmentType];
    case 'payMin':
    case 'payMax':
      return [input.payMin, input.payMax].filter(Boolean).join(' – ');
    case 'payPeriod':
      return `Per ${input.payPeriod}`;
    case 'extraPay':
    case 'schedule':
    case 'benefits':
      return formatJobTerms(input)[name] ?? '';
    case 'openingCount':
      return String(input.openingCount);
    case 'premiumBoardIds':
      return input.premiumBoardIds
        .map((boardId) => boards.find(({ id }) => id === boardId)?.name ?? boardId)
        .join(', ');
    case 'screeningQuestions':
      return input.screeningQuestions.map(formatQuestion).join('\n\n');
    default:
      return input[name];
  }
}
