import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { parseJobInput } from './job-input';
import { replaceChoices } from './question-input';

const question = {
  id: randomUUID(),
  type: 'single_choice',
  prompt: 'Which shift?',
  options: ['Early', 'Late'],
  required: false,
  preferredAnswers: ['Late'],
};

test('parseJobInput stores the other questions when one exceeds a limit, and keeps that one as typed', () => {
  const options = [...'ABCDEFGHI'];
  const screeningQuestions = [
    question,
    { ...question, prompt: 'x'.repeat(201), options, preferredAnswers: ['A', 'I'] },
  ];
  const { changes, invalidInput } = parseJobInput({ screeningQuestions }, 'USD');
  expect(changes.screeningQuestions).toEqual([
    question,
    { ...question, prompt: `${'x'.repeat(199)}…`, options: options.slice(0, 8), preferredAnswers: ['A'] },
  ]);
  expect(invalidInput).toEqual({ screeningQuestions });
});

test('parseJobInput drops the preferred answers that a changed type no longer offers', () => {
  const { changes } = parseJobInput({ screeningQuestions: [{ ...question, type: 'yes_no' }] }, 'USD');
  expect(changes.screeningQuestions[0]).not.toHaveProperty('preferredAnswers');
});

test.each([
  [['Early', 'Later'], ['Later']],
  [['Late', 'Early'], ['Late']],
  [['Early', 'Midday', 'Late'], ['Late']],
])('replaceChoices with %j prefers %j', (options, expected) => {
  expect(replaceChoices(question, options).preferredAnswers).toEqual(expected);
});
