import { expect, test } from 'vitest';

import { normalizePhone } from './phone';

test.each([
  '+13035550142',
  '+1 303 555 0142',
  '(303) 555-0142',
  '303.555.0142',
  '(+1) 303 555 0142',
  'tel:+13035550142',
  '1-303-555-0142',
  '\u202d(303) 555\u20110142\u202c',
])('normalizePhone reads %j as one US number', (text) => {
  expect(normalizePhone(text, 'US')).toEqual({ phone: '+13035550142', formattedPhone: '(303) 555-0142' });
});

test('normalizePhone applies defaultCountry only to a number without a country code', () => {
  expect(normalizePhone('020 7946 0958', 'GB')).toEqual({ phone: '+442079460958', formattedPhone: '020 7946 0958' });
  expect(normalizePhone('+44 (0)20 7946 0958', 'US')).toEqual({
    phone: '+442079460958',
    formattedPhone: '+44 20 7946 0958',
  });
});

test('normalizePhone keeps an extension in formattedPhone', () => {
  expect(normalizePhone('303-555-0142 x12', 'US')).toEqual({
    phone: '+13035550142',
    formattedPhone: '(303) 555-0142 ext. 12',
  });
});

test.each([
  '555-0142',
  '310-0142',
  '0412 345 678',
  'ask for Sam at 303 555 0142',
  '303 555 0142 / 720 555 0177',
  'n/a',
])('normalizePhone keeps %j as typed', (text) => {
  expect(normalizePhone(text, 'US')).toEqual({ phone: text, formattedPhone: text });
});
