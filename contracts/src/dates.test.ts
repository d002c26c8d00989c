import { expect, test } from 'vitest';

import { formatDate, formatDateTime, formatDayHeading, formatElapsedTime } from './dates';

const TIME = '2027-08-14T02:30:00Z';

test.each([
  ['day', 'Aug 13'],
  ['date', 'Aug 13, 2027'],
  ['weekday', 'Friday, Aug 13'],
  ['time', '8:30 PM'],
] as const)('formatDate writes the %s style as %s', (style, expected) => {
  expect(formatDate(TIME, 'America/Denver', style)).toBe(expected);
});

test.each([
  [TIME, 'America/Denver', 'Aug 13, 8:30 PM'],
  [TIME, 'UTC', 'Aug 14, 2:30 AM'],
  [TIME, 'America/St_Johns', 'Aug 14, 12:00 AM'],
  [TIME, 'Asia/Kathmandu', 'Aug 14, 8:15 AM'],
  ['2027-03-14T08:59:00Z', 'America/Denver', 'Mar 14, 1:59 AM'],
  ['2027-03-14T09:00:00Z', 'America/Denver', 'Mar 14, 3:00 AM'],
  ['2027-11-07T08:00:00Z', 'America/Denver', 'Nov 7, 1:00 AM'],
])('formatDateTime writes %s in %s as %s', (value, timeZone, expected) => {
  expect(formatDateTime(value, timeZone)).toBe(expected);
});

test('formatDateTime uses the system time zone for a zone that the runtime does not know', () => {
  const systemTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  expect(formatDateTime(TIME, 'Europe/Unknown')).toBe(formatDateTime(TIME, systemTimeZone));
});

test.each([
  ['2027-08-14T02:30:59Z', 'Just now'],
  ['2027-08-14T03:29:00Z', '59m ago'],
  ['2027-08-15T02:29:00Z', '23h ago'],
  ['2027-08-21T02:29:00Z', '6d ago'],
  ['2027-08-21T02:30:00Z', 'Aug 13'],
  ['2028-08-14T02:30:00Z', 'Aug 13, 2027'],
])('formatElapsedTime at %s is %s', (now, expected) => {
  expect(formatElapsedTime(TIME, new Date(now), 'America/Denver')).toBe(expected);
});

test.each([
  ['2027-03-15T06:10:00Z', 'Today'],
  ['2027-03-15T05:50:00Z', 'Yesterday'],
  ['2027-03-14T06:50:00Z', 'Saturday, Mar 13'],
  ['2027-03-07T18:00:00Z', 'Sunday, Mar 7'],
  ['2026-03-15T18:00:00Z', 'Mar 15, 2026'],
])('formatDayHeading(%s) is %j in Denver just after a 23-hour day', (createdAt, expectedHeading) => {
  expect(formatDayHeading(createdAt, new Date('2027-03-15T06:30:00Z'), 'America/Denver')).toBe(expectedHeading);
});
