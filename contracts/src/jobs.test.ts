import { expect, test } from 'vitest';

import { publishableShape } from './jobs';

test('two screening questions with one id cannot be published', () => {
  const question = { id: '0b9d6c1e-5a53-4b7e-9c0a-3f6f1d2e8a47', type: 'short_text' };
  const questions = ['Which days?', 'From when?'].map((prompt) => ({ ...question, prompt }));
  expect(publishableShape.screeningQuestions.safeParse(questions).error.issues).toMatchObject([{ path: [1, 'id'] }]);
});
