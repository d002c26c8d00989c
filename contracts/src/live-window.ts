import { millisecondsInDay } from 'date-fns/constants';

import type { JobStatus } from './jobs';

export const LIVE_WINDOW_DAYS = 30;
export const ENDING_SOON_DAYS = 5;

/** Adds exactly 720 hours, so a daylight-saving change does not alter the window's length. */
export function calculateExpiresAt(postedAt: Date): Date {
  return new Date(postedAt.getTime() + LIVE_WINDOW_DAYS * millisecondsInDay);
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

export function isEndedStatus(status: JobStatus): boolean {
  return status === 'closed' || status === 'expired';
}
