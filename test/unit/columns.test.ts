import { formatTimestamp } from '@hirebell/server/platform/database/columns';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test('formatTimestamp equals toISOString over the range of DATETIME', () => {
  const dates = fc.date({
    min: new Date('1000-01-01'),
    max: new Date('9999-12-31T23:59:59.999Z'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(dates, (date) => void expect(formatTimestamp(date)).toBe(date.toISOString())),
    { numRuns: 2000 },
  );
});
