import type { JobFields, JobSummary } from '@hirebell/contracts/jobs';
import { getDaysLeft, getEffectiveStatus } from '@hirebell/contracts/live-window';

import { formatTimestamp, parseJsonColumn, serializeJsonColumn } from '../../database/columns';
import type { TableRow } from '../../database/schema';

export type JobRow = TableRow<'jobs'>;

export const JOB_SUMMARY_COLUMNS = [
  'id',
  'title',
  'location',
  'remote',
  'status',
  'expiresAt',
  'closedAt',
  'updatedAt',
  'applicantCount',
] as const;

type JobSummaryRow = Pick<JobRow, (typeof JOB_SUMMARY_COLUMNS)[number]> & { unreadCount: number | null };

export function mapJobSummary(row: JobSummaryRow, now: Date): JobSummary {
  const status = getEffectiveStatus(row, now);
  return {
    id: row.id,
    title: row.title,
    location: row.location,
    remote: row.remote === 1,
    status,
    daysLeft: status === 'live' && row.expiresAt ? getDaysLeft(row.expiresAt, now) : null,
    expiresAt: formatTimestamp(row.expiresAt),
    closedAt: formatTimestamp(row.closedAt),
    updatedAt: formatTimestamp(row.updatedAt),
    applicantCount: row.applicantCount,
    newApplicantCount: row.unreadCount ?? 0,
  };
}

export function parseJobFields(row: JobRow): JobFields {
  const { title, description, location, city, region, country, employmentType, payMin, payMax, payPeriod, currency } =
    row;
  return {
    title,
    description,
    location,
    city,
    region,
    country,
    employmentType,
    payMin,
    payMax,
    payPeriod,
    currency,
    remote: row.remote === 1,
    premiumBoardIds: parseJsonColumn(row.premiumBoardIds),
    screeningQuestions: parseJsonColumn(row.screeningQuestions),
  };
}

export function serializeJobFields(fields: JobFields) {
  return {
    ...fields,
    premiumBoardIds: serializeJsonColumn(fields.premiumBoardIds),
    screeningQuestions: serializeJsonColumn(fields.screeningQuestions),
  };
}
