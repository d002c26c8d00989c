import type { Company } from '../companies';
import { normalizeSearchText, normalizeSingleLineText } from '../text';
import { CARE_TEMPLATES } from './care';
import { CLEANING_TEMPLATES } from './cleaning';
import { DRIVING_TEMPLATES } from './driving';
import { FOOD_TEMPLATES } from './food';
import type { JobTemplate } from './job-template';
import { OFFICE_TEMPLATES } from './office';
import { RETAIL_TEMPLATES } from './retail';
import { SALON_TEMPLATES } from './salon';
import { TRADES_TEMPLATES } from './trades';

const MAX_TITLE_SUGGESTIONS = 3;

export const TEMPLATE_CATEGORIES = [
  { name: 'Food', templates: FOOD_TEMPLATES },
  { name: 'Retail', templates: RETAIL_TEMPLATES },
  { name: 'Trades', templates: TRADES_TEMPLATES },
  { name: 'Care', templates: CARE_TEMPLATES },
  { name: 'Cleaning', templates: CLEANING_TEMPLATES },
  { name: 'Driving', templates: DRIVING_TEMPLATES },
  { name: 'Salon', templates: SALON_TEMPLATES },
  { name: 'Office', templates: OFFICE_TEMPLATES },
] as const;
export type TemplateCategoryName = (typeof TEMPLATE_CATEGORIES)[number]['name'];

export const JOB_TEMPLATES = TEMPLATE_CATEGORIES.flatMap(({ templates }) => templates);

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

export function renderTemplateDescription(template: JobTemplate, company: Pick<Company, 'name' | 'city'>): string {
  const formatList = (heading: string, items: string[]) => [heading, ...items.map((item) => `• ${item}`)].join('\n');
  return [
    `Join ${company.name} in ${company.city} as our next ${template.title}. ${template.introduction}`,
    formatList('What you’ll do:', template.duties),
    formatList('What you’ll bring:', template.requirements),
    'If this sounds like you, apply with a few lines about yourself and the work you’ve done. We look forward to hearing from you.',
  ].join('\n\n');
}

function splitWords(text: string): string[] {
  return normalizeSearchText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Returns the templates with a word that starts with each word of `query`, matches in the title first. */
export function searchTemplates(query: string): JobTemplate[] {
  const prefixes = splitWords(query).map((word) => (word.length > 3 ? word.replace(/s$/, '') : word));
  function matchesQuery(text: string): boolean {
    const words = splitWords(text);
    return prefixes.length > 0 && prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
  }
  const keywordMatches = TEMPLATE_CATEGORIES.flatMap(({ name, templates }) =>
    templates.filter(({ title, keywords }) => matchesQuery(`${title} ${keywords} ${name}`)),
  );
  return [...new Set([...keywordMatches.filter(({ title }) => matchesQuery(title)), ...keywordMatches])];
}

/** Offers replacements for a title that is too short to publish, such as "Line Cook" for "Cook". */
export function suggestLongerTitles(shortTitle: string): string[] {
  const title = normalizeSingleLineText(shortTitle);
  if (title === '') return [];
  const titles = TITLE_EXPANSIONS.get(title.toLowerCase()) ?? searchTemplates(title).map((template) => template.title);
  return titles.length > 0 ? titles.slice(0, MAX_TITLE_SUGGESTIONS) : [`Lead ${title}`, `Assistant ${title}`];
}
