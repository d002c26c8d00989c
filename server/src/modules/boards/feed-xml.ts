import type { EmploymentType } from '@hirebell/contracts/jobs';
import { formatPayRange } from '@hirebell/contracts/money';
import { normalizeMultilineText } from '@hirebell/contracts/text';
import { createCB } from 'xmlbuilder2';

import type { ServerSettings } from '../../platform/context';
import { mapBoardAd, type BoardAdRow } from './board-ads';

const FEED_JOB_TYPES: Record<EmploymentType, string> = {
  full_time: 'fulltime',
  part_time: 'parttime',
  contract: 'contract',
  temporary: 'temporary',
};

/** Keyed by element name. A null value has no element. */
type ElementValues = Record<string, string | null>;

function mapFeedJob(settings: ServerSettings, boardId: string, row: BoardAdRow): ElementValues {
  const ad = mapBoardAd(settings, boardId, row);
  return {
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
  };
}

/** Writes one feed in chunks. Each method returns the XML that no earlier call has returned. */
export class FeedWriter {
  private readonly chunks: string[] = [];
  private readonly builder = createCB({ data: (chunk: string) => this.chunks.push(chunk) });

  constructor(
    private readonly settings: ServerSettings,
    private readonly boardId: string,
  ) {
    this.builder.dec({ version: '1.0', encoding: 'utf-8' }).ele('source');
    this.writeElements({ publisher: 'Hirebell', publisherurl: `${settings.publicUrl}/careers` });
  }

  writeJobs(rows: BoardAdRow[]): string {
    for (const row of rows) {
      this.builder.ele('job');
      this.writeElements(mapFeedJob(this.settings, this.boardId, row));
      this.builder.up();
    }
    return this.chunks.splice(0).join('');
  }

  endFeed(): string {
    this.builder.end();
    return this.chunks.splice(0).join('');
  }

  private writeElements(values: ElementValues): void {
    for (const [name, value] of Object.entries(values)) {
      if (value === null) continue;
      this.builder.ele(name);
      // A section cannot hold "]]>". Normalization comes first: dropping a character that XML forbids can form one.
      for (const section of normalizeMultilineText(value).split(/(?<=\]\])(?=>)/)) this.builder.dat(section);
      this.builder.up();
    }
  }
}
