import { expect, test } from 'vitest';

import { getApplicantExportFileName, getFlyerFileName } from './file-names';

test.each([getFlyerFileName, getApplicantExportFileName])(
  '%o returns one path segment of at most 255 bytes',
  (getFileName) => {
    expect(getFileName('Cook/Dishwasher')).toMatch(/^Cook_Dishwasher /);
    expect(Buffer.byteLength(getFileName('😂'.repeat(100)))).toBeLessThanOrEqual(255);
  },
);
