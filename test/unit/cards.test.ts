import {
  createCardFormSchema,
  formatCardNumber,
  formatExpiryInput,
  getCardExpiryStatus,
} from '@hirebell/contracts/cards';
import { getFieldErrors } from '@hirebell/contracts/common';
import { describe, expect, test } from 'vitest';

const formSchema = createCardFormSchema(new Date('2027-03-15T12:00:00Z'));
const FORM_VALUES = { number: '4242424242424242', expiry: '03/29', cvc: '123' };

describe('the card form schema', () => {
  test.each([
    { number: '4242 4242 4242 4242' },
    { number: '4242-4242-4242-4242' },
    { number: '\u202a4242\u00a04242–4242 4242\u202c\n' },
    { number: '４２４２４２４２４２４２４２４２' },
    { number: '\u20664242\u22124242\u20604242 4242\u2069' },
    { expiry: '\u202a03/29\u202c' },
    { expiry: '3/29' },
    { expiry: '03/2029' },
    { expiry: ' 03 / 29 ' },
    { expiry: '0329' },
    { expiry: '3-29' },
    { expiry: '2029-03' },
    { cvc: ' 123 ' },
  ])('reads %o as the same card', (values) => {
    expect(formSchema.parse({ ...FORM_VALUES, ...values })).toEqual({
      number: FORM_VALUES.number,
      expiryMonth: 3,
      expiryYear: 2029,
      cvc: '123',
    });
  });

  test.each([
    [{ number: '' }, { number: 'Enter your card number.' }],
    [{ number: '4242 4242' }, { number: 'That card number is missing digits.' }],
    [{ number: '4242424242424241' }, { number: 'Check the card number for a typo.' }],
    [{ number: '42424242424242424242' }, { number: 'That card number has too many digits.' }],
    [{ expiry: '' }, { expiry: 'Enter the date as MM/YY.' }],
    [{ expiry: '129' }, { expiry: 'Enter the date as MM/YY.' }],
    [{ expiry: '03/31/2029' }, { expiry: 'Enter the date as MM/YY.' }],
    [{ expiry: '13/29' }, { expiry: 'Use a month from 01 to 12.' }],
    [{ expiry: '02/27' }, { expiry: 'This card has expired.' }],
    [{ expiry: '02/92' }, { expiry: 'Check the year.' }],
    [{ cvc: '12a' }, { cvc: 'Enter the 3-digit code.' }],
    [{ number: '378282246310005' }, { cvc: 'Enter the 4-digit code.' }],
  ])('rejects %o with %o', (values, expectedErrors) => {
    expect(getFieldErrors(formSchema.safeParse({ ...FORM_VALUES, ...values }).error)).toEqual(expectedErrors);
  });
});

test.each([
  ['42424', '4242 4'],
  ['4242-4242-4242-4242', '4242 4242 4242 4242'],
  ['378282246310005', '3782 822463 10005'],
  ['', ''],
])('formatCardNumber formats %j as %j', (text, expectedText) => {
  expect(formatCardNumber(text)).toBe(expectedText);
});

test.each([
  ['329', '03/29'],
  ['1/29', '01/29'],
  ['1229', '12/29'],
  ['03 / 2029', '03/2029'],
])('formatExpiryInput turns the keystrokes %j into %j', (keystrokes, expectedText) => {
  expect([...keystrokes].reduce((text, key) => formatExpiryInput(text + key), '')).toBe(expectedText);
});

test.each([
  ['2029-01-15T00:00:00Z', 'valid'],
  ['2029-02-15T00:00:00Z', 'expiring'],
  ['2029-03-31T23:59:00-10:00', 'expiring'],
  ['2029-04-01T12:00:00Z', 'expired'],
])('a card dated 03/29 is, at %s, %s', (time, expectedStatus) => {
  expect(getCardExpiryStatus({ expiryMonth: 3, expiryYear: 2029 }, new Date(time))).toBe(expectedStatus);
});
