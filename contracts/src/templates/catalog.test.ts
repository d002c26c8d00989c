import { expect, test } from 'vitest';

import { lintJobAd, RECOMMENDED_DESCRIPTION_LENGTH } from '../ad-check/lint-job-ad';
import { createDefaultJobFields, publishableJobSchema } from '../jobs';
import { JOB_TEMPLATES, renderTemplateDescription, searchTemplates, suggestLongerTitles } from './catalog';

// The shortest valid name gives the shortest descriptions.
const company = { name: '$&', city: 'Ada', region: 'OK', country: 'US', currency: 'USD' };

test('there are at least 30 templates, and no two share a title or a duty', () => {
  const texts = JOB_TEMPLATES.flatMap(({ title, introduction, duties }) => [title, introduction, ...duties]);
  expect(JOB_TEMPLATES.length).toBeGreaterThanOrEqual(30);
  expect(new Set(texts).size).toBe(texts.length);
});

test.each(JOB_TEMPLATES)('$title is publishable and passes the ad check except for pay', (template) => {
  const description = renderTemplateDescription(template, company);
  const ad = publishableJobSchema.parse({
    ...createDefaultJobFields(company),
    title: template.title,
    description,
    screeningQuestions: template.questions.map((question) => ({ ...question, id: crypto.randomUUID() })),
  });

  expect(description).toContain('Join $& in Ada');
  expect(description.length).toBeGreaterThanOrEqual(RECOMMENDED_DESCRIPTION_LENGTH);
  expect(description).not.toMatch(
    /[\d[\]{}<>]|\b(?:salary|wage|tips|bonus|benefits|insurance|paid|weekends?|(?:full|part)-time|hours)\b/i,
  );
  expect(ad.screeningQuestions).not.toHaveLength(0);
  expect(lintJobAd(ad, { company, now: new Date(0), liveJobs: [] }).map(({ ruleId }) => ruleId)).toEqual([
    'missing_pay',
  ]);
});

test.each([
  ['BARISTAS', 'Barista'],
  ['café', 'Barista'],
  ['waitress', 'Restaurant Server'],
  ['driver cdl', 'Truck Driver'],
  ['elec', 'Electrician'],
  ['office', 'Office Manager'],
  ['astronaut', undefined],
  ['.*', undefined],
])('searchTemplates ranks for %j the template %j first', (query, expectedTitle) => {
  expect(searchTemplates(query)[0]?.title).toBe(expectedTitle);
});

test.each([
  ['Cook', ['Line Cook', 'Prep Cook']],
  ['cna', ['Certified Nursing Assistant']],
  ['RN', ['Registered Nurse']],
  ['DJ', ['Lead DJ', 'Assistant DJ']],
  [' ', []],
])('suggestLongerTitles expands %j', (title, expected) => {
  expect(suggestLongerTitles(title)).toEqual(expected);
});
