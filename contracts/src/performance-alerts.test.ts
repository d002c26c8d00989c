import { expect, test } from 'vitest';

import { describeAlert } from './performance-alert-text';
import { evaluateJobPerformance, formatAlertHeading, type JobPerformance } from './performance-alerts';

const getTime = (day: number) => new Date(Date.UTC(2027, 0, 1) + day * 86_400_000);
const NO_PAY = { payMin: null, payMax: null };
const nearbyPay = { payMin: 3000, payMax: 3800, payPeriod: 'hour', currency: 'USD', companyCount: 6 } as const;

function evaluateOnDay(day: number, changes: Partial<JobPerformance> = {}) {
  const job: JobPerformance = {
    postedAt: getTime(0),
    editedAt: null,
    description: 'Fix pipes from 8 to 5.',
    payMin: 2400,
    payMax: 2800,
    payPeriod: 'hour',
    currency: 'USD',
    nearbyPay: null,
    applicantCount: 0,
    isFilled: false,
    pageViewCount: 4,
    liveBoardCount: 122,
    failedBoardCount: 0,
    earlierRecommendations: [],
  };
  return evaluateJobPerformance({ ...job, ...changes }, getTime(day));
}

test.each([
  [2.99, 0, undefined],
  [3, 0, 3],
  [6.99, 1, undefined],
  [7, 2, 7],
  [13.99, 3, undefined],
  [14, 4, 14],
  [29, 5, undefined],
])('day %d with applicantCount %i gives checkpointDay %s', (day, applicantCount, expected) => {
  expect(evaluateOnDay(day, { applicantCount, failedBoardCount: 2 })?.checkpointDay).toBe(expected);
});

test('a job with its openings filled has no alert', () => {
  expect(evaluateOnDay(14, { applicantCount: 1, isFilled: true })).toBeNull();
});

test.each<[Partial<JobPerformance>, string]>([
  [{ failedBoardCount: 1, ...NO_PAY }, 'retry_boards'],
  [{ failedBoardCount: 1, ...NO_PAY, earlierRecommendations: ['retry_boards'] }, 'add_pay'],
  [{ pageViewCount: 20 }, 'improve_text'],
  [{ pageViewCount: 39, applicantCount: 1 }, 'share_job'],
  [{ pageViewCount: 20, editedAt: getTime(1) }, 'improve_text'],
  [{ pageViewCount: 20, nearbyPay, editedAt: getTime(7) }, 'add_benefits'],
  [{ ...NO_PAY, description: 'We pay $30 an hour.' }, 'replace_job'],
  [{ nearbyPay }, 'add_benefits'],
  [{ nearbyPay, editedAt: getTime(7) }, 'replace_job'],
  [{ nearbyPay, payMax: 3000 }, 'share_job'],
  [{ earlierRecommendations: ['share_job', 'contact_support'] }, 'contact_support'],
])('%j recommends %s', (changes, expected) => {
  expect(evaluateOnDay(8, changes)?.recommendation).toBe(expected);
});

test('the text states the evidence, and suits the trade', () => {
  const [payAlert, shareAlert] = [evaluateOnDay(8, { nearbyPay }), evaluateOnDay(8)];
  expect(payAlert && formatAlertHeading(payAlert)).toBe('No applicants after 8 days');
  expect(payAlert && describeAlert(payAlert, 'Plumber').evidence.match(/\d+/g)).toEqual(['24', '28', '6', '30', '38']);
  expect(shareAlert && describeAlert(shareAlert, 'Plumber').advice).toContain('supply house');
  expect(shareAlert && describeAlert(shareAlert, 'Barista').advice).toContain('regulars');
});
