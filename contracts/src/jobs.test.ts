import { expect, test } from 'vitest';

import { formatJobLabel, publishableShape } from './jobs';

test('two screening questions with one id cannot be published', () => {
  const question = { id: '0b9d6c1e-5a53-4b7e-9c0a-3f6f1d2e8a47', type: 'short_text' };
  const questions = ['Which days?', 'From when?'].map((prompt) => ({ ...question, prompt }));
  expect(publishableShape.screeningQuestions.safeParse(questions).error.issues).toMatchObject([{ path: [1, 'id'] }]);
});

test.each([
  ['Denver, CO', { title: 'Server', location: 'Boulder, CO' }, 'Server (Denver)'],
  ['12 Main St, Denver, CO', { title: 'server', location: '9 Elm St, Denver, CO' }, 'Server (12 Main St)'],
  ['Denver, CO', { title: 'Server', location: 'denver' }, 'Server'],
  ['Denver, CO', { title: 'Line Cook', location: 'Boulder, CO' }, 'Server'],
  ['', { title: 'Server', location: 'Boulder, CO' }, 'Server'],
])('formatJobLabel for a job at "%s" beside %j is %s', (location, otherJob, expectedLabel) => {
  expect(formatJobLabel({ title: 'Server', location }, [otherJob])).toBe(expectedLabel);
});
