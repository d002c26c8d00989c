import { addMilliseconds } from 'date-fns/addMilliseconds';
import { millisecondsInDay } from 'date-fns/constants';

import type { BoardDistribution } from './boards';
import type { Job, JobStatus } from './jobs';

export const LIVE_WINDOW_DAYS = 30;
export const ENDING_SOON_DAYS = 5;

/** Adds exactly 720 hours, so a daylight-saving change does not alter the window's length. */
export function calculateExpiresAt(postedAt: Date): Date {
  return addMilliseconds(postedAt, LIVE_WINDOW_DAYS * millisecondsInDay);
}

/** Returns the whole days from `now` until `endsAt`, rounded up and never negative. */
export function getDaysLeft(endsAt: Date, now: Date): number {
  return Math.max(0, Math.ceil((endsAt.getTime() - now.getTime()) / millisecondsInDay));
}

/** A live job is expired from `expiresAt` onward, whether or not the expiry job has updated its row. */
export function getEffectiveStatus(job: { status: JobStatus; expiresAt: Date | null }, now: Date): JobStatus {
  const isPastExpiry = job.expiresAt !== null && job.expiresAt.getTime() <= now.getTime();
  return job.status === 'live' && isPastExpiry ? 'expired' : job.status;
}

/** Boards can take this long to show an ad. It is also true of a job that is not live yet. */
export function isFirstDay({ daysLeft }: Pick<Job, 'daysLeft'>): boolean {
  return (daysLeft ?? LIVE_WINDOW_DAYS) === LIVE_WINDOW_DAYS;
}

export function isEndedStatus(status: JobStatus): boolean {
  return status === 'closed' || status === 'expired';
}

/** How every board of an ended job is reported, whether or not the expiry job has updated its row. */
export const REMOVED_DISTRIBUTION_STATE = {
  status: 'removed',
  error: null,
  failureType: null,
} as const satisfies Partial<BoardDistribution>;

/** Advances a cached live job to `now`. It never adds a day, because a client's `now` can lag behind the server's. */
export function applyElapsedTime(job: Job, now: Date): Job {
  if (job.daysLeft === null || job.expiresAt === null) return job;
  const daysLeft = getDaysLeft(new Date(job.expiresAt), now);
  if (daysLeft >= job.daysLeft) return job;
  if (daysLeft > 0) return { ...job, daysLeft };
  const distributions = job.distributions.map((distribution) => ({ ...distribution, ...REMOVED_DISTRIBUTION_STATE }));
  return { ...job, status: 'expired', daysLeft: null, distributions };
}
