import { findRoleCategory } from '@hirebell/contracts/board-fit';
import type { EmploymentType } from '@hirebell/contracts/jobs';
import { convertToMajorUnits, formatPayRange } from '@hirebell/contracts/money';

import type { FeedBoard } from '../../adapters/board-catalog';
import type { BoardAd } from '../../adapters/board-client';
import type { ServerSettings } from '../../platform/context';
import { renderDescriptionHtml } from '../ads';
import { formatAdLocation, mapBoardAd, type BoardAdRow } from './board-ads';
import { renderEnvelope, type ElementValues } from './feed-xml';
import { createApplyData, restrictHtml } from './indeed-format';

type JobMapper = (ad: BoardAd, row: BoardAdRow, board: FeedBoard, settings: ServerSettings) => ElementValues;

const JOB_TYPES: Record<EmploymentType, string> = {
  full_time: 'fulltime',
  part_time: 'parttime',
  contract: 'contract',
  temporary: 'temporary',
};

const INDEED_PAY_WORDS = {
  from: 'From',
  upTo: 'Up to',
  periods: { hour: 'per hour', day: 'per day', week: 'per week', month: 'per month', year: 'per year' },
};

const ADZUNA_CONTRACTS: Record<EmploymentType, ElementValues> = {
  full_time: { contract_time: 'full_time' },
  part_time: { contract_time: 'part_time' },
  contract: { contract_type: 'contract' },
  temporary: { contract_type: 'contract' },
};

const ZIPRECRUITER_JOB_TYPES: Record<EmploymentType, string> = {
  full_time: 'Full-Time',
  part_time: 'Part-Time',
  contract: 'Contractor',
  temporary: 'Temporary',
};

const ZIPRECRUITER_PAY_INTERVALS = { hour: 'Hourly', day: 'Daily', week: 'Weekly', month: 'Monthly', year: 'Annually' };

/** A salary element allows no thousands separator. */
function formatSalary(...parameters: Parameters<typeof formatPayRange>): string | null {
  return (
    formatPayRange(...parameters)
      ?.replaceAll(',', '')
      .replace('–', '-') ?? null
  );
}

function mapPayAmounts(
  { payMin, payMax, currency }: BoardAd,
  prefix: string,
  periodValues: ElementValues,
): ElementValues {
  if (payMin === null && payMax === null) return {};
  const formatAmount = (amount: number | null) =>
    amount === null ? null : String(convertToMajorUnits(amount, currency));
  return {
    [`${prefix}_min`]: formatAmount(payMin),
    [`${prefix}_max`]: formatAmount(payMax),
    [`${prefix}_currency`]: currency,
    ...periodValues,
  };
}

/** Some laws require the pay in every copy of an ad, so a format without an element for it gets it in the text. */
function renderDescriptionWithPay(ad: BoardAd): string {
  const payText = formatPayRange(ad);
  return ad.descriptionHtml + (payText ? renderDescriptionHtml(`Pay: ${payText}`) : '');
}

/** The elements of every format whose root is `source`. */
function mapSourceJob(ad: BoardAd, row: BoardAdRow): ElementValues {
  return {
    title: ad.title,
    referencenumber: row.jobId,
    url: ad.url,
    company: ad.company.name,
    city: ad.city,
    state: ad.region ?? '',
    country: ad.country,
    postalcode: ad.postcode,
    description: ad.descriptionHtml,
  };
}

function mapDefaultJob(ad: BoardAd, row: BoardAdRow, email: string): ElementValues {
  return {
    ...mapSourceJob(ad, row),
    date: ad.postedAt,
    requisitionid: row.shortCode,
    sourcename: ad.company.name,
    email,
    salary: formatSalary(ad),
    jobtype: JOB_TYPES[ad.employmentType],
    expirationdate: ad.expiresAt,
    remotetype: ad.remote ? 'Fully remote' : null,
  };
}

/** Returns "12 Oak St" for "12 Oak St, Denver, CO". */
function findStreetAddress({ location, city }: BoardAd): string | null {
  const cityIndex = location.toLowerCase().lastIndexOf(`, ${city.toLowerCase()}`);
  return cityIndex > 0 && /^\d\w* /.test(location) ? location.slice(0, cityIndex) : null;
}

const JOB_MAPPERS: Record<NonNullable<FeedBoard['feedFormat']>, JobMapper> = {
  indeed(ad, row, board, settings) {
    const values = {
      ...mapDefaultJob(ad, row, row.ownerEmail ?? ''),
      streetaddress: findStreetAddress(ad),
      description: restrictHtml(ad.descriptionHtml),
      salary: formatSalary(ad, INDEED_PAY_WORDS),
      expirationdate: ad.expiresAt.slice(0, 'YYYY-MM-DD'.length),
      ...(board.applicationFormat && { 'indeed-apply-data': createApplyData(settings, board, row.jobId, ad) }),
    };
    // An element that any job has must be present in every job.
    return Object.fromEntries(Object.entries(values).map(([name, value]) => [name, value ?? '']));
  },

  talent: (ad, row) => ({
    ...mapSourceJob(ad, row),
    description: renderDescriptionWithPay(ad),
    dateposted: ad.postedAt,
    expirationdate: ad.expiresAt,
    jobtype: JOB_TYPES[ad.employmentType],
    isremote: ad.remote ? 'yes' : 'no',
    logo: ad.company.logoUrl,
  }),

  adzuna: (ad, row) => ({
    title: ad.title,
    id: row.jobId,
    description: ad.descriptionHtml,
    url: ad.url,
    location: formatAdLocation(ad),
    country: ad.country,
    company: ad.company.name,
    postcode: ad.postcode,
    date: ad.postedAt,
    ...ADZUNA_CONTRACTS[ad.employmentType],
    // salary_frequency has no value for a week.
    ...(ad.payPeriod === 'week'
      ? { description: renderDescriptionWithPay(ad) }
      : mapPayAmounts(ad, 'salary', { salary_frequency: ad.payPeriod })),
  }),

  ziprecruiter: (ad, row) => ({
    ...mapSourceJob(ad, row),
    date: ad.postedAt,
    category: findRoleCategory(ad.title) ?? 'Other',
    jobtype: ZIPRECRUITER_JOB_TYPES[ad.employmentType],
    accept_remote: ad.remote ? '1' : null,
    ...mapPayAmounts(ad, 'compensation', { compensation_interval: ZIPRECRUITER_PAY_INTERVALS[ad.payPeriod] }),
  }),
};

export function renderFeedEnvelope(settings: ServerSettings, board: FeedBoard) {
  return board.feedFormat === 'adzuna'
    ? renderEnvelope('jobs', {})
    : renderEnvelope('source', { publisher: 'Hirebell', publisherurl: `${settings.publicUrl}/careers` });
}

export function mapFeedJob(settings: ServerSettings, board: FeedBoard, row: BoardAdRow): ElementValues {
  const ad = mapBoardAd(settings, board.id, row);
  return board.feedFormat
    ? JOB_MAPPERS[board.feedFormat](ad, row, board, settings)
    : mapDefaultJob(ad, row, settings.supportEmail);
}
