import type { Company } from '../companies';
import { normalizeSingleLineText } from '../text';
import { ANIMALS_TEMPLATES } from './animals';
import { AUTOMOTIVE_TEMPLATES } from './automotive';
import { BUSINESS_TEMPLATES } from './business';
import { CARE_TEMPLATES } from './care';
import { CHILDCARE_TEMPLATES } from './childcare';
import { CLEANING_TEMPLATES } from './cleaning';
import { COMMUNITY_TEMPLATES } from './community';
import { CONSTRUCTION_TEMPLATES } from './construction';
import { COUNTER_SERVICE_TEMPLATES } from './counter-service';
import { COUNTERS_TEMPLATES } from './counters';
import { CREATIVE_TEMPLATES } from './creative';
import { CUSTOMER_SERVICE_TEMPLATES } from './customer-service';
import { DRIVING_TEMPLATES } from './driving';
import { EDUCATION_TEMPLATES } from './education';
import { FINANCE_TEMPLATES } from './finance';
import { FITNESS_TEMPLATES } from './fitness';
import { FOOD_MANAGEMENT_TEMPLATES } from './food-management';
import { FOOD_SERVICE_TEMPLATES } from './food-service';
import { HEALTH_TEMPLATES } from './health';
import { HOSPITALITY_TEMPLATES } from './hospitality';
import { INSTRUCTION_TEMPLATES } from './instruction';
import type { JobTemplate } from './job-template';
import { KITCHEN_TEMPLATES } from './kitchen';
import { MANUFACTURING_TEMPLATES } from './manufacturing';
import { OFFICE_TEMPLATES } from './office';
import { OUTDOOR_TEMPLATES } from './outdoor';
import { PROPERTY_TEMPLATES } from './property';
import { RETAIL_TEMPLATES } from './retail';
import { createRoleSearch } from './role-search';
import { SALON_TEMPLATES } from './salon';
import { SITE_WORK_TEMPLATES } from './site-work';
import { SPECIALTY_FOOD_TEMPLATES } from './specialty-food';
import { THERAPY_TEMPLATES } from './therapy';
import { TRADES_TEMPLATES } from './trades';
import { WAREHOUSE_TEMPLATES } from './warehouse';

const MAX_TITLE_SUGGESTIONS = 3;

function createCategory<Name extends string>(name: Name, templatesByGroup: Record<string, JobTemplate[]>) {
  const groups = Object.entries(templatesByGroup).map(([groupName, templates]) => ({ name: groupName, templates }));
  return { name, groups, templates: groups.flatMap(({ templates }) => templates) };
}

/** Of two templates that fit a search equally, the earlier one is listed first. */
export const TEMPLATE_CATEGORIES = [
  createCategory('Food', {
    'Dining room and bar': FOOD_SERVICE_TEMPLATES,
    'Counter and cafeteria': COUNTER_SERVICE_TEMPLATES,
    Kitchen: KITCHEN_TEMPLATES,
    'Bakery and beverages': SPECIALTY_FOOD_TEMPLATES,
    Management: FOOD_MANAGEMENT_TEMPLATES,
  }),
  createCategory('Retail', {
    Stores: RETAIL_TEMPLATES,
    Warehouse: WAREHOUSE_TEMPLATES,
    'Service counters': COUNTERS_TEMPLATES,
    'Hotels and recreation': HOSPITALITY_TEMPLATES,
  }),
  createCategory('Trades', {
    'Electrical, plumbing and service': TRADES_TEMPLATES,
    Construction: CONSTRUCTION_TEMPLATES,
    'Site work and planning': SITE_WORK_TEMPLATES,
    'Landscaping and farms': OUTDOOR_TEMPLATES,
    Vehicles: AUTOMOTIVE_TEMPLATES,
    Manufacturing: MANUFACTURING_TEMPLATES,
  }),
  createCategory('Care', {
    'Home and community care': CARE_TEMPLATES,
    'Childcare and youth': CHILDCARE_TEMPLATES,
    Schools: EDUCATION_TEMPLATES,
    'Lessons and coaching': INSTRUCTION_TEMPLATES,
    'Medical and dental': HEALTH_TEMPLATES,
    Therapy: THERAPY_TEMPLATES,
    Animals: ANIMALS_TEMPLATES,
  }),
  createCategory('Cleaning', { Cleaning: CLEANING_TEMPLATES }),
  createCategory('Driving', { 'Driving and delivery': DRIVING_TEMPLATES }),
  createCategory('Salon', { 'Hair and beauty': SALON_TEMPLATES, 'Fitness and wellness': FITNESS_TEMPLATES }),
  createCategory('Office', {
    Administration: OFFICE_TEMPLATES,
    'Customer service and sales': CUSTOMER_SERVICE_TEMPLATES,
    'Accounting and finance': FINANCE_TEMPLATES,
    'Management and operations': BUSINESS_TEMPLATES,
    'Real estate': PROPERTY_TEMPLATES,
    'Marketing and technology': CREATIVE_TEMPLATES,
    Nonprofits: COMMUNITY_TEMPLATES,
  }),
];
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

/** Longer forms of short titles that the search does not give. */
const TITLE_EXPANSIONS = new Map([
  ['chef', ['Head Chef', 'Sous Chef', 'Pastry Chef']],
  ['cook', ['Line Cook', 'Prep Cook']],
  ['host', ['Restaurant Host', 'Event Host']],
  ['aide', ['Home Health Aide', 'Classroom Aide']],
  ['rn', ['Registered Nurse']],
  ['lpn', ['Licensed Practical Nurse']],
  ['cna', ['Certified Nursing Assistant']],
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
