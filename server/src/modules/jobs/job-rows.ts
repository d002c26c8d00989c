import type { JobFields, JobStatus, JobSummary } from '@hirebell/contracts/jobs';
import { getDaysLeft, getEffectiveStatus } from '@hirebell/contracts/live-window';
import { sql } from 'kysely';

import { parseJsonColumn, serializeJsonColumn, type JsonText } from '../../database/columns';
import type { TableRow } from '../../database/schema';

export type JobRow = TableRow<'jobs'>;

export type JobSummaryValues = [
  id: string,
  title: string,
  location: string,
  remote: 0 | 1,
  status: JobStatus,
  expiresAt: string | null,
  closedAt: string | null,
  publishRequestedAt: string | null,
  updatedAt: string,
  applicantCount: number,
  unreadCount: number | null,
];

function createTimestampText(column: keyof JobRow) {
  return sql`CONCAT(REPLACE(${sql.ref(`jobs.${column}`)}, ' ', 'T'), 'Z')`;
}

/**
 * One column over `jobs` and `unread_applicant_counts`. On a page of jobs, decoding ten columns and converting their
 * dates takes several times as long as JSON.parse().
 */
export const JOB_SUMMARY_JSON = sql<JsonText<JobSummaryValues>>`CAST(JSON_ARRAY(
  jobs.id, jobs.title, jobs.location, jobs.remote, jobs.status, ${createTimestampText('expiresAt')},
  ${createTimestampText('closedAt')}, ${createTimestampText('publishRequestedAt')}, ${createTimestampText('updatedAt')},
  jobs.applicantCount, unreadCount) AS CHAR)`;

export function parseJobSummary(summaryJson: JsonText<JobSummaryValues>, now: Date): JobSummary {
  const [
    id,
    title,
    location,
    remote,
    storedStatus,
    expiresAt,
    closedAt,
    publishRequestedAt,
    updatedAt,
    applicantCount,
    unreadCount,
  ] = parseJsonColumn(summaryJson);
  const expiryTime = expiresAt === null ? null : new Date(expiresAt);
  const status = getEffectiveStatus({ status: storedStatus, expiresAt: expiryTime }, now);
  return {
    id,
    title,
    location,
    remote: remote === 1,
    status,
    daysLeft: status === 'live' && expiryTime ? getDaysLeft(expiryTime, now) : null,
    expiresAt,
    closedAt,
    publishRequestedAt: status === 'draft' ? publishRequestedAt : null,
    updatedAt,
    applicantCount,
    newApplicantCount: unreadCount ?? 0,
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
