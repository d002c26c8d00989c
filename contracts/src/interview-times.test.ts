import { expect, test } from 'vitest';

import { formatDate, formatTimeZoneName } from './dates';
import { listDays, listStartTimes } from './interview-times';

const TIME_ZONE = 'America/Los_Angeles';

function formatTimes(times: Date[]): string[] {
  return times.map((time) => `${formatDate(time, TIME_ZONE, 'dateTime')} ${formatTimeZoneName(time, TIME_ZONE)}`);
}

test('listDays starts on the company’s date and skips no day at a daylight-saving change', () => {
  expect(listDays(new Date('2027-03-14T07:30:00Z'), 3, TIME_ZONE)).toEqual([
    '2027-03-13T20:00:00.000Z',
    '2027-03-14T19:00:00.000Z',
    '2027-03-15T19:00:00.000Z',
  ]);
});

test('listStartTimes keeps the wall clock across a daylight-saving change, and drops a partial interview', () => {
  const days = ['2027-03-14T19:00:00.000Z', '2027-03-13T20:00:00.000Z'];
  expect(
    formatTimes(listStartTimes({ days, startMinute: 600, endMinute: 720, durationMinutes: 45 }, TIME_ZONE)),
  ).toEqual(['Mar 13, 10:00 AM PST', 'Mar 13, 10:45 AM PST', 'Mar 14, 10:00 AM PDT', 'Mar 14, 10:45 AM PDT']);
});

test.each([
  ['2027-03-14T19:00:00Z', ['Mar 14, 12:00 AM PST', 'Mar 14, 1:00 AM PST']],
  ['2027-11-07T19:00:00Z', ['Nov 7, 12:00 AM PDT', 'Nov 7, 1:00 AM PDT', 'Nov 7, 1:00 AM PST', 'Nov 7, 2:00 AM PST']],
])('listStartTimes divides the elapsed time of a range that contains the change on %s', (day, expected) => {
  const range = { days: [day], startMinute: 0, endMinute: 180, durationMinutes: 60 };
  expect(formatTimes(listStartTimes(range, TIME_ZONE))).toEqual(expected);
});

test('listStartTimes returns nothing for a reversed range', () => {
  const range = { days: ['2027-03-13T20:00:00Z'], startMinute: 720, endMinute: 600, durationMinutes: 30 };
  expect(listStartTimes(range, TIME_ZONE)).toEqual([]);
});
