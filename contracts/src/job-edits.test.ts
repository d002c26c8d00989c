import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { getFieldErrors } from './common';
import { jobEditSchema, listConflictingFields, mergeJobEdits } from './job-edits';
import { createJobFormSchema, formatJobInput, parseJobInput } from './job-input';
import { createDefaultJobFields } from './jobs';

const base = {
  ...createDefaultJobFields({ city: 'Denver', region: 'CO', country: 'US', currency: 'USD' }),
  title: 'Barista',
};
const edit = { jobId: 'job', base, input: { title: 'Lead Barista ' } };

test.each([
  ['an unchanged job', {}, []],
  ['a change to another field', { payMin: 1800 }, []],
  ['the same change', { title: 'Lead Barista' }, []],
  ['a different change to the field', { title: 'Head Barista' }, ['title']],
])('listConflictingFields handles %s', (_name, serverChanges, expected) => {
  expect(listConflictingFields(edit, { ...base, ...serverChanges })).toEqual(expected);
});

test('jobEditSchema reads an edit that release 1.1.0 queued without terms', () => {
  const addedNames = ['extraPay', 'schedule', 'benefits', 'openingCount', 'isTownConfirmed'];
  const releasedBase = Object.fromEntries(Object.entries(base).filter(([name]) => !addedNames.includes(name)));
  expect(jobEditSchema.parse({ ...edit, base: releasedBase })).toEqual(jobEditSchema.parse(edit));
});

test('mergeJobEdits keeps the earliest base and the latest input of each field', () => {
  const laterEdit = {
    jobId: 'job',
    base: { ...base, title: 'Lead Barista', payMin: 1800 },
    input: { title: 'Senior Barista', payMin: '19' },
  };
  expect(mergeJobEdits(edit, laterEdit)).toMatchObject({
    base: { title: 'Barista', payMin: 1800 },
    input: laterEdit.input,
  });
});

test('parseJobInput separates storable values from input that must stay as typed', () => {
  const invalidInput = { description: 'x'.repeat(10_001), payMin: '$17.15', payMax: '20 or so' };
  expect(parseJobInput({ title: '😂'.repeat(100), ...invalidInput }, 'USD')).toEqual({
    changes: { title: '😂'.repeat(100) },
    invalidInput,
  });
});

test('parseJobInput drops blank and repeated choices, and the choices of other question types', () => {
  const question = { id: randomUUID(), prompt: 'Shift?', options: ['Early', '', ' Early ', 'Late'], required: false };
  const screeningQuestions = ['single_choice', 'yes_no'].map((type) => ({ ...question, type }));
  const { changes } = parseJobInput({ screeningQuestions }, 'USD');
  expect(changes.screeningQuestions.map(({ options }) => options)).toEqual([['Early', 'Late'], []]);
});

test('the form schema reports every incomplete field at once', () => {
  const screeningQuestions = [
    { id: randomUUID(), type: 'single_choice', prompt: ' ', options: ['Early'], required: true },
  ];
  const input = {
    ...formatJobInput(base),
    title: 'Cook',
    location: '',
    payMin: '20',
    payMax: '18',
    screeningQuestions,
  };
  expect(Object.keys(getFieldErrors(createJobFormSchema('USD').safeParse(input).error)).sort()).toEqual([
    'description',
    'location',
    'payMax',
    'screeningQuestions.0.options',
    'screeningQuestions.0.prompt',
    'title',
  ]);
});
