import { expect, test } from 'vitest';

import { explainDistribution, formatDistributionSummary, groupDistributions } from './distribution-summary';
import { formatHiringProgress } from './job-outcome';
import { applyElapsedTime } from './live-window';
import { formatPremiumBoardResult } from './results';

const LIVE_JOB = {
  status: 'live',
  daysLeft: 30,
  expiresAt: '2027-08-14T02:30:00Z',
  distributions: [{ status: 'live' }],
};

test.each([
  ['2027-07-15T02:29:00Z', { status: 'live', daysLeft: 30 }],
  ['2027-07-16T02:30:00Z', { status: 'live', daysLeft: 29 }],
  ['2027-08-14T02:29:59Z', { status: 'live', daysLeft: 1 }],
  ['2027-08-14T02:30:00Z', { status: 'expired', daysLeft: null, distributions: [{ status: 'removed' }] }],
])('applyElapsedTime advances a cached job to %s', (now, expectedJob) => {
  expect(applyElapsedTime(LIVE_JOB, new Date(now))).toMatchObject(expectedJob);
});

test('groupDistributions separates problems and premium boards, and keeps a retried board among the problems', () => {
  const distributions = [
    { boardId: 'zed', boardName: 'Zed', status: 'live', premium: false },
    { boardName: 'Émploi', status: 'live', premium: false },
    { boardName: 'Premium', status: 'live', premium: true },
    { boardName: 'Pending', status: 'pending', premium: false },
    { boardName: 'Failed', status: 'failed', premium: false },
  ];
  expect(groupDistributions(distributions, ['zed'])).toMatchObject({
    problems: [{ boardName: 'Failed' }, { boardName: 'Zed' }],
    premium: [{ boardName: 'Premium' }],
    standard: [{ boardName: 'Émploi' }, { boardName: 'Pending' }],
  });
  expect(formatDistributionSummary(distributions)).toBe('Live on 3 of 5 boards');
  expect(formatDistributionSummary([{ status: 'pending', hasBeenLive: true }])).toBe('Live on 1 of 1 board');
  expect(formatDistributionSummary([{ status: 'removed' }])).toBe('Removed from 1 board');
});

test.each([
  [1, 3, '1 of 3 hired'],
  [3, 3, '3 of 3 hired'],
  [1, 1, '1 hired'],
  [4, 3, '4 hired'],
])('formatHiringProgress formats %i hires for %i openings', (hiredCount, openingCount, expectedText) => {
  expect(formatHiringProgress(hiredCount, openingCount)).toBe(expectedText);
});

test('explainDistribution mentions the earlier text only for a board that has shown the ad', () => {
  const failure = { status: 'failed', failureType: 'unreachable' };
  expect(explainDistribution({ ...failure, hasBeenLive: true }, true)).toContain('earlier text');
  expect(explainDistribution({ ...failure, hasBeenLive: false }, true)).toBe('We’ll keep trying.');
  expect(explainDistribution({ ...failure, hasBeenLive: false, premium: true }, true)).toMatch(/72 hours.*we refund/);
});

test.each([
  [{ applicantCount: 3, costPerApplicant: 500 }, '3 applicants, $5.00 each'],
  [{ applicantCount: 1, costPerApplicant: 1500 }, '1 applicant for $15.00'],
  [{ applicantCount: 0, costPerApplicant: null }, 'No applicants'],
  [{ refunded: true }, 'Never went live, refunded'],
])('formatPremiumBoardResult formats %j', (board, expectedText) => {
  expect(formatPremiumBoardResult(board, 'USD')).toBe(expectedText);
});
