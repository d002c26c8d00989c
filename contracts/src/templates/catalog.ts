import type { Company } from '../companies';
import { normalizeSingleLineText } from '../text';
import { BUSINESS_TEMPLATES } from './business';
import { CARE_TEMPLATES } from './care';
import { CLEANING_TEMPLATES } from './cleaning';
import { COMMUNITY_TEMPLATES } from './community';
import { CONSTRUCTION_TEMPLATES } from './construction';
import { DRIVING_TEMPLATES } from './driving';
import { EDUCATION_TEMPLATES } from './education';
import { FINANCE_TEMPLATES } from './finance';
import { FOOD_SERVICE_TEMPLATES } from './food-service';
import { HEALTH_TEMPLATES } from './health';
import type { JobTemplate } from './job-template';
import { KITCHEN_TEMPLATES } from './kitchen';
import { OFFICE_TEMPLATES } from './office';
import { OPERATIONS_TEMPLATES } from './operations';
import { RETAIL_TEMPLATES } from './retail';
import { createRoleSearch } from './role-search';
import { SALON_TEMPLATES } from './salon';
import { SPECIALTY_FOOD_TEMPLATES } from './specialty-food';
import { THERAPY_TEMPLATES } from './therapy';
import { TRADES_TEMPLATES } from './trades';

const MAX_TITLE_SUGGESTIONS = 3;

export const TEMPLATE_CATEGORIES = [
  { name: 'Food', templates: [...FOOD_SERVICE_TEMPLATES, ...KITCHEN_TEMPLATES, ...SPECIALTY_FOOD_TEMPLATES] },
  { name: 'Retail', templates: RETAIL_TEMPLATES },
  { name: 'Trades', templates: [...TRADES_TEMPLATES, ...CONSTRUCTION_TEMPLATES] },
  { name: 'Care', templates: [...CARE_TEMPLATES, ...EDUCATION_TEMPLATES, ...HEALTH_TEMPLATES, ...THERAPY_TEMPLATES] },
  { name: 'Cleaning', templates: CLEANING_TEMPLATES },
  { name: 'Driving', templates: DRIVING_TEMPLATES },
  { name: 'Salon', templates: SALON_TEMPLATES },
  {
    name: 'Office',
    templates: [
      ...OFFICE_TEMPLATES,
      ...FINANCE_TEMPLATES,
      ...BUSINESS_TEMPLATES,
      ...OPERATIONS_TEMPLATES,
      ...COMMUNITY_TEMPLATES,
    ],
  },
] as const;
export type TemplateCategoryName = (typeof TEMPLATE_CATEGORIES)[number]['name'];

export const JOB_TEMPLATES = TEMPLATE_CATEGORIES.flatMap(({ templates }) => templates);

const COMMON_TITLES = [
  'Barista',
  'Restaurant Server',
  'Line Cook',
  'Baker',
  'Sales Associate',
  'Cashier',
  'General Laborer',
  'House Cleaner',
  'Delivery Driver',
  'Receptionist',
];

/** Offered until a category is chosen or a role is searched. */
export const COMMON_TEMPLATES = JOB_TEMPLATES.filter(({ title }) => COMMON_TITLES.includes(title));

/** Longer forms of short titles that no template has. */
const TITLE_EXPANSIONS = new Map([
  ['chef', ['Head Chef', 'Sous Chef', 'Pastry Chef']],
  ['host', ['Restaurant Host', 'Event Host']],
  ['aide', ['Home Health Aide', 'Classroom Aide']],
  ['rn', ['Registered Nurse']],
  ['lpn', ['Licensed Practical Nurse']],
  ['emt', ['Emergency Medical Technician']],
  ['cpa', ['Certified Public Accountant']],
  ['vet', ['Veterinarian', 'Veterinary Technician']],
]);

/** The text repeats neither the title nor the location, so it stays true when either is edited. */
export function renderTemplateDescription(template: JobTemplate, company: Pick<Company, 'name'>): string {
  const formatList = (heading: string, items: string[]) => [heading, ...items.map((item) => `• ${item}`)].join('\n');
  return [
    `Join ${company.name} and become part of our team. ${template.introduction}`,
    formatList('What you’ll do:', template.duties),
    formatList('What you’ll bring:', template.requirements),
    'If this sounds like you, apply with a few lines about yourself, the work you’ve done and what draws you to this job. Anything you’re proud of is worth a mention. We look forward to hearing from you.',
  ].join('\n\n');
}

/** Returns the templates that fit a role or a job title, best first. */
export const searchTemplates = createRoleSearch(JOB_TEMPLATES);

/** Offers replacements for a title that is too short to publish, such as "Line Cook" for "Cook". */
export function suggestLongerTitles(shortTitle: string): string[] {
  const title = normalizeSingleLineText(shortTitle);
  if (title === '') return [];
  const titles = TITLE_EXPANSIONS.get(title.toLowerCase()) ?? searchTemplates(title).map((template) => template.title);
  return titles.length > 0 ? titles.slice(0, MAX_TITLE_SUGGESTIONS) : [`Lead ${title}`, `Assistant ${title}`];
}
