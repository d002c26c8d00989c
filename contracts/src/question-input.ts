import { z } from 'zod';

import {
  getAnswerOptions,
  MAX_CHOICE_COUNT,
  MAX_CHOICE_LENGTH,
  MAX_PROMPT_LENGTH,
  screeningQuestionSchema,
  type ScreeningQuestion,
} from './jobs';
import { normalizeSingleLineText, truncateText } from './text';

/** Questions exactly as typed: of any length, and with any number of choices. */
export const typedQuestionsSchema = z.array(
  screeningQuestionSchema.extend({
    prompt: z.string(),
    options: z.array(z.string()),
    required: z.boolean(),
    preferredAnswers: z.array(z.string()).optional(),
  }),
);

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

/** The editor keeps the choices of a question whose type was changed, but they are not saved. */
export const questionsInputSchema = typedQuestionsSchema.transform((questions) => questions.map(removeUnusedChoices));

/** Returns as much of a typed question as a draft can store. */
export function truncateQuestion(question: ScreeningQuestion): ScreeningQuestion {
  const truncateChoice = (choice: string) => truncateText(normalizeSingleLineText(choice), MAX_CHOICE_LENGTH);
  return {
    ...question,
    prompt: truncateText(normalizeSingleLineText(question.prompt), MAX_PROMPT_LENGTH),
    options: [...new Set(question.options.map(truncateChoice))].filter(Boolean).slice(0, MAX_CHOICE_COUNT),
    preferredAnswers: question.preferredAnswers?.map(truncateChoice),
  };
}

/** Replaces a question's choices. A preferred choice that is reworded on its line stays preferred. */
export function replaceChoices(question: ScreeningQuestion, options: string[]): ScreeningQuestion {
  const isReworded = (answer: string) => !options.includes(answer) && options.length === question.options.length;
  const preferredAnswers = question.preferredAnswers?.map((answer) =>
    isReworded(answer) ? options[question.options.indexOf(answer)] || answer : answer,
  );
  return { ...question, options, preferredAnswers };
}
