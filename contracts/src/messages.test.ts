import { expect, test } from 'vitest';

import { formatDayHeading, personalizeBody } from './messages';

test('personalizeBody fills each spelling of the placeholder with the literal name', () => {
  expect(personalizeBody('{first name} {FirstName} {{first_name}} [First Name]', "$&' Lee")).toBe("$&' $&' $&' $&'");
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
