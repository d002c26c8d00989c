import { expect, test } from 'vitest';

import type { ScreeningQuestion } from './jobs';
import { getRequirementStatus, listScreeningFacts } from './screening';

function createQuestion(prompt: string, fields: Partial<ScreeningQuestion> = {}): ScreeningQuestion {
  return { id: prompt, type: 'yes_no', prompt, options: [], required: false, preferredAnswers: ['Yes'], ...fields };
}

function createAnswers(questions: ScreeningQuestion[], texts: (string | null)[]) {
  return questions.map(({ id, prompt }, index) => ({ questionId: id, prompt, answer: texts[index] ?? null }));
}

const weekends = createQuestion('Can you work weekends?');
const sponsorship = createQuestion('Do you need visa sponsorship?', { preferredAnswers: ['No'] });
const experience = createQuestion('How much baking experience do you have?', {
  type: 'single_choice',
  options: ['None yet', 'Less than a year', '1 to 3 years', 'More than 3 years'],
  preferredAnswers: ['1 to 3 years', 'More than 3 years'],
});

test.each([
  [['Yes', '1 to 3 years'], 'met'],
  [['YES', 'more than 3 years'], 'met'],
  [['Yes', null], 'unknown'],
  [['Most of them', '1 to 3 years'], 'unknown'],
  [[null, 'None yet'], 'unmet'],
  [['no', null], 'unmet'],
])('getRequirementStatus of %j is %s', (texts, expectedStatus) => {
  const questions = [weekends, experience];
  expect(getRequirementStatus(questions, createAnswers(questions, texts))).toBe(expectedStatus);
});

test.each([
  ['Weekends ✓', weekends, 'Yes'],
  ['Weekends ✗', weekends, 'No'],
  ['Weekends?', weekends, null],
  ['3+ years', experience, 'More than 3 years'],
  ['1–3 years', experience, '1 to 3 years'],
  ['Less than a year ✗', experience, 'Less than a year'],
  ['Baking experience: None yet ✗', experience, 'None yet'],
  ['Need visa sponsorship: No', sponsorship, 'No'],
  ['Need visa sponsorship: Yes ✗', sponsorship, 'Yes'],
  ['Food handler card ✓', createQuestion('Do you have a current food handler card?'), 'Yes'],
  ['Legally allowed to serve alcohol ✓', createQuestion('Are you legally allowed to serve alcohol here?'), 'Yes'],
  ['Lift 50 lb ✓', createQuestion('Are you able to lift 50 lb?'), 'Yes'],
  ['Tiene coche ✓', createQuestion('¿Tiene coche?'), 'Yes'],
  [undefined, createQuestion('Can you work nights?', { preferredAnswers: [] }), null],
  [undefined, createQuestion('When could you start?', { type: 'short_text', preferredAnswers: [] }), 'Monday'],
])('listScreeningFacts gives the label %j', (expectedLabel, question, answer) => {
  const [fact] = listScreeningFacts([question], createAnswers([question], [answer]));
  expect(fact?.label.replace('\u00a0', ' ')).toBe(expectedLabel);
});
