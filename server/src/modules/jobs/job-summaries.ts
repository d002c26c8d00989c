import { jobSummarySchema, type JobStatus, type JobSummary } from '@hirebell/contracts/jobs';
import { getDaysLeft, getEffectiveStatus } from '@hirebell/contracts/live-window';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';

import { parseJsonColumn, type JsonText } from '../../platform/database/columns';
import type { JobRow } from './job-rows';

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

interface SerializedSummary {
  text: string;
  expiresAt: Date | null;
  /** `text` depends on the time only through this value, which is 0 from `expiresAt` onward. */
  daysUntilExpiry: number | null;
}

// The Jobs screen polls a page that seldom changes. The key is a row's whole content, so no entry can be stale.
const serializedSummaries = new LRUCache<string, SerializedSummary>({ max: 5000 });

/** Returns the JSON text of the JobSummary that parseJobSummary() gives for the same arguments. */
export function serializeJobSummary(summaryJson: JsonText<JobSummaryValues>, now: Date): string {
  const entry = serializedSummaries.get(summaryJson);
  if (entry && entry.daysUntilExpiry === (entry.expiresAt && getDaysLeft(entry.expiresAt, now))) return entry.text;

  const summary = jobSummarySchema.parse(parseJobSummary(summaryJson, now));
  const text = JSON.stringify(summary);
  const expiresAt = summary.expiresAt === null ? null : new Date(summary.expiresAt);
  serializedSummaries.set(summaryJson, { text, expiresAt, daysUntilExpiry: expiresAt && getDaysLeft(expiresAt, now) });
  return text;
}
