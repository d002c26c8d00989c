// The Jobs screen polls a page that seldom changes. The key is a row's whole content, so no entry can be stale.

import { jobSummarySchema } from '@hirebell/contracts/jobs';
import { getDaysLeft } from '@hirebell/contracts/live-window';
import { LRUCache } from 'lru-cache';

import type { JsonText } from '../../database/columns';
import { parseJobSummary, type JobSummaryValues } from './job-rows';

interface SerializedSummary {
  text: string;
  expiresAt: Date | null;
  /** `text` depends on the time only through this value, which is 0 from `expiresAt` onward. */
  daysUntilExpiry: number | null;
}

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
