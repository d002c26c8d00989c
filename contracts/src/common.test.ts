import { expect, test } from 'vitest';

import { contactEmailSchema, emailSchema } from './common';

test.each([
  ' Sam@Example.com ',
  'mailto:sam@example.com',
  'sam@example.com.',
  '"Rivera, Sam" <sam@example.com>; ',
  'sam@example.com <sam@example.com>',
  'Sam Rivera <sam@example.com>',
  'Sam Rivera < sam@example.com >',
  '\u202asam@example.com\u202c',
  'sam@example.com \u200b',
])('emailSchema reads %j as sam@example.com', (text) => {
  expect(emailSchema.parse(text)).toBe('sam@example.com');
});

test.each([
  'sam@example',
  'sam @example.com',
  'sam@example.com, ana@example.com',
  'sam@example.com, Ana <ana@example.com>',
])('emailSchema rejects %j', (text) => {
  expect(emailSchema.safeParse(text).success).toBe(false);
});

test.each(['O’Neil@example.com', "ｏ'ｎｅｉｌ@ｅｘａｍｐｌｅ.com", "o'neil＠example。com"])(
  'contactEmailSchema reads %j as an ASCII address',
  (text) => {
    expect(contactEmailSchema.parse(text)).toBe("o'neil@example.com");
  },
);
