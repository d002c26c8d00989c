import { expect, test } from 'vitest';

import { removeContactDetails } from './contact-details';

test.each([
  ['URGENT: call 1-800-555-0199', 'URGENT: call …'],
  ['Call +1 (800) 555 0199 now', 'Call … now'],
  ['Text 8 0 0 . 5 5 5 . 0 1 9 9', 'Text …'],
  ['CALL8005550199', 'CALL…'],
  ['電話 ０３－１２３４－５６７８', '電話 …'],
  ['Pay at https://pay.example.com/now?a=1 today', 'Pay at … today'],
  ['www.example.com', '…'],
  ['example.com/refund', '…'],
  ['example\u200b.com/refund', '…'],
  ['Write to refunds@example.com', 'Write to …'],
  ['Example.com', 'Example com'],
  ['1-800-FLOWERS', 'FLOWERS'],
])('removeContactDetails changes "%s" to "%s"', (text, expected) => {
  expect(removeContactDetails(text)).toBe(expected);
});

test.each([
  '7-Eleven #34521',
  'J.P. O’Neil & Sons, Inc.',
  '800 Degrees Pizza',
  'Node.js Developer',
  'Teacher (2027-2028)',
  'Denver, CO 80202-1234',
  'Aug 13, 2027, 8:30 PM',
  '$45,000–$60,000 a year',
  'Visa •••• 4242',
])('removeContactDetails keeps "%s"', (text) => {
  expect(removeContactDetails(text)).toBe(text);
});
