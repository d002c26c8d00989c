import type { EmploymentType } from '@hirebell/contracts/jobs';
import { formatPayRange } from '@hirebell/contracts/money';
import { normalizeMultilineText } from '@hirebell/contracts/text';

import type { ServerSettings } from '../../platform/context';
import { mapBoardAd, type BoardAdRow } from './board-ads';

const FEED_JOB_TYPES: Record<EmploymentType, string> = {
  full_time: 'fulltime',
  part_time: 'parttime',
  contract: 'contract',
  temporary: 'temporary',
};

/** Renders one CDATA element per value that is not null. */
function renderElements(values: Record<string, string | null>): string {
  let xml = '';
  for (const [name, value] of Object.entries(values)) {
    if (value === null) continue;
    // Normalization comes first: dropping a character that XML forbids can join "]]" and ">".
    const text = normalizeMultilineText(value).replaceAll(']]>', ']]]]><![CDATA[>');
    xml += `<${name}><![CDATA[${text}]]></${name}>\n`;
  }
  return xml;
}

export function renderFeedHeader({ publicUrl }: ServerSettings): string {
  const publisher = renderElements({ publisher: 'Hirebell', publisherurl: `${publicUrl}/careers` });
  return `<?xml version="1.0" encoding="utf-8"?>\n<source>\n${publisher}`;
}

export const FEED_FOOTER = '</source>\n';

export function renderFeedJob(settings: ServerSettings, boardId: string, row: BoardAdRow): string {
  const ad = mapBoardAd(settings, boardId, row);
  const elements = renderElements({
    title: ad.title,
    date: ad.postedAt,
    referencenumber: row.jobId,
    requisitionid: row.shortCode,
    url: ad.url,
    company: ad.company.name,
    sourcename: ad.company.name,
    city: ad.city,
    state: ad.region ?? '',
    country: ad.country,
    postalcode: ad.postcode,
    email: settings.supportEmail,
    description: ad.descriptionHtml,
    // The format allows no thousands separator.
    salary: formatPayRange(ad)?.replaceAll(',', '').replace('–', '-') ?? null,
    jobtype: FEED_JOB_TYPES[ad.employmentType],
    expirationdate: ad.expiresAt,
    remotetype: ad.remote ? 'Fully remote' : null,
  });
  return `<job>\n${elements}</job>\n`;
}
