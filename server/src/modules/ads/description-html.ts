import { parseDescription, type DescriptionBlock } from '@hirebell/contracts/description';
import { formatJobTerms, JOB_TERM_LABELS, type JobTerms } from '@hirebell/contracts/job-terms';

import { renderTemplate } from '../../platform/assets/asset-files';

/** Renders a job description as HTML in which the user's text is escaped exactly once. */
export function renderDescriptionHtml(description: string): string {
  return renderTemplate('description', { blocks: parseDescription(description) });
}

/** Renders the stated terms as a paragraph to follow the description, for formats that have no fields for them. */
export function renderTermsHtml(terms: JobTerms): string {
  const { openingCount, ...texts } = formatJobTerms(terms);
  const lines = (['extraPay', 'schedule', 'benefits'] as const)
    .flatMap((name) => (texts[name] ? `${JOB_TERM_LABELS[name]}: ${texts[name]}` : []))
    .concat(openingCount ?? []);
  const blocks: DescriptionBlock[] = [{ type: 'paragraph', lines }];
  return lines.length > 0 ? renderTemplate('description', { blocks }) : '';
}
