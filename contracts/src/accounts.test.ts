import { expect, test } from 'vitest';

import { oneTimeCodeSchema } from './accounts';

test.each(['ab10-efgh', 'ABlO EFGH', 'ＡＢ１０－ＥＦＧＨ'])('oneTimeCodeSchema reads %j as AB10EFGH', (text) => {
  expect(oneTimeCodeSchema.parse(text)).toBe('AB10EFGH');
});
