import { expect, test } from 'vitest';

import { lintJobAd, RECOMMENDED_DESCRIPTION_LENGTH } from '../ad-check/lint-job-ad';
import { createDefaultJobFields, publishableJobSchema } from '../jobs';
import {
  COMMON_TEMPLATES,
  JOB_TEMPLATES,
  renderTemplateDescription,
  searchTemplates,
  suggestLongerTitles,
} from './catalog';

// The shortest valid name gives the shortest descriptions.
const company = { name: '$&', city: 'Ada', region: 'OK', country: 'US', currency: 'USD' };

test('there are at least 300 templates, and no two share a title or a duty', () => {
  const texts = JOB_TEMPLATES.flatMap(({ title, introduction, duties }) => [title, introduction, ...duties]);
  expect(JOB_TEMPLATES.length).toBeGreaterThanOrEqual(300);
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

  expect(description).toContain('Join $& and');
  expect(description).not.toMatch(new RegExp(`\\b(?:Ada|${template.title})\\b`));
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
  ['office', 'Administrative Assistant'],
  ['part time cashier', 'Cashier'],
  ['lead line cook', 'Line Cook'],
  ['warehouse worker', 'Warehouse Worker'],
  ['dish washer', 'Dishwasher'],
  ['hairstylist', 'Hair Stylist'],
  ['busser', 'Busser'],
  ['valet', 'Valet Attendant'],
  ['barrista', 'Barista'],
  ['cahsier', 'Cashier'],
  ['host', 'Restaurant Host'],
  ['food runner', 'Food Runner'],
  ['sous chef', 'Sous Chef'],
  ['shift lead', 'Shift Lead'],
  ['laborer', 'General Laborer'],
  ['installer', 'Installer'],
  ['warehouse', 'Warehouse Worker'],
  ['maintenance', 'Maintenance Technician'],
  ['front desk', 'Front Desk Agent'],
  ['dispatcher', 'Dispatcher'],
  ['driver', 'Delivery Driver'],
  ['nail tech', 'Nail Technician'],
  ['Cook at Pool Club', 'Line Cook'],
  ['Now hiring: Painters - $22/hr', 'Painter'],
  ['radar technician', undefined],
  ['help desk', 'IT Support Technician'],
  ['landscaping help', 'Landscaper'],
  ['kitchen helper', 'Prep Cook'],
  ['resturant manager', 'Restaurant Manager'],
  ['kitchen manger', 'Kitchen Manager'],
  ['bar back', 'Barback'],
  ['day care', 'Childcare Teacher'],
  ['HR', 'Human Resources Coordinator'],
  ['$20/hr cook', 'Line Cook'],
  ['Dog Park Cafe seeks cooks', 'Line Cook'],
  ['fine dining servers', 'Restaurant Server'],
  ['server assistant', 'Busser'],
  ['pastry cook', 'Baker'],
  ['Teacher’s Aide', 'Teacher Aide'],
  ['Cashier / Dishwasher', 'Cashier'],
  ['teacher', 'School Teacher'],
  ['Spanish teacher', 'Language Teacher'],
  ['Teacher - Infant/Toddler Room', 'Childcare Teacher'],
  ['Lead Teacher at a preschool', 'Childcare Teacher'],
  ['front desk, dental office', 'Receptionist'],
  ['Driver - must have CDL', 'Truck Driver'],
  ['HVAC service technician', 'HVAC Technician'],
  ['kitchen positions', 'Prep Cook'],
  ['Assistant for a veterinary clinic', 'Veterinary Assistant'],
  ['eves, sandwich counter', 'Counter Crew Member'],
  ['Car Wash Manager', 'General Manager'],
  ['Pharmacy Technician Instructor', 'Vocational Instructor'],
  ['Food Service Dishwasher', 'Dishwasher'],
  ['Supervisor of Facilities', 'Maintenance Supervisor'],
  ['Chef, Sous', 'Sous Chef'],
  ['Chef’s Table is hiring a busser', 'Busser'],
  ['Pre-School Associate Teachers', 'Childcare Teacher'],
  ['Fifth Grade Lead Teacher', 'School Teacher'],
  ['A/P Specialist', 'Accounting Clerk'],
  ['AP Calculus Tutor', 'Tutor'],
  ['Asst. Store Mgr', 'Assistant Manager'],
  ['Se busca lavaplatos', 'Dishwasher'],
  ['dental ass', 'Dental Assistant'],
  ['Taylor Street barista', 'Barista'],
  ['Team members wanted at Crooks Road', 'Counter Crew Member'],
  ['Pricing Manager', undefined],
  ['Part time, make up to $20/hr', undefined],
  ['Elementary Teaching Assistant', 'Teacher Aide'],
  ['Director of Housekeeping', 'Cleaning Supervisor'],
  ['intern', undefined],
  ['astronaut', undefined],
  ['.*', undefined],
])('searchTemplates ranks for %j the template %j first', (query, expectedTitle) => {
  expect(searchTemplates(query)[0]?.title).toBe(expectedTitle);
});

test('searchTemplates ranks each template first for its own title', () => {
  expect(JOB_TEMPLATES.map(({ title }) => searchTemplates(title)[0]?.title)).toEqual(
    JOB_TEMPLATES.map(({ title }) => title),
  );
});

test('searchTemplates ranks each template first for each of its aliases', () => {
  const rows = JOB_TEMPLATES.flatMap(({ title, aliases }) => aliases?.split(', ').map((alias) => [alias, title]) ?? []);
  expect(rows.map(([alias]) => [alias, searchTemplates(alias)[0]?.title])).toEqual(rows);
});

test('ten templates are offered before a search', () => {
  expect(COMMON_TEMPLATES).toHaveLength(10);
});

test.each([
  ['Electrician', [['Yes'], ['Less than a year', '1 to 3 years', 'More than 3 years']]],
  ['Food Runner', [undefined, undefined]],
])('%s presets the answers that meet its requirements', (title, expectedAnswers) => {
  expect(searchTemplates(title)[0].questions.map(({ preferredAnswers }) => preferredAnswers)).toEqual(expectedAnswers);
});

test.each([
  ['Cook', ['Line Cook', 'Prep Cook']],
  ['cna', ['Certified Nursing Assistant']],
  ['RN', ['Registered Nurse']],
  ['DJ', ['Disc Jockey']],
  ['Spy', ['Lead Spy', 'Assistant Spy']],
  [' ', []],
])('suggestLongerTitles expands %j', (title, expected) => {
  expect(suggestLongerTitles(title)).toEqual(expected);
});
