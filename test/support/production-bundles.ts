import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { create as parseFont } from 'fontkit';

import { TEST_LOGINS } from '../../dev/seed/test-logins';
import { TEST_CARD_NUMBERS } from '../fake-payment-gateway';

/** Strings of each stand-in. Literals and property names survive minification and Hermes compilation. */
export const DEVELOPMENT_MARKERS = [
  ...new Set(Object.values(TEST_LOGINS).flatMap(({ email, password }) => [email, password])),
  ...Object.values(TEST_CARD_NUMBERS),
  // Dev settings and console routes.
  'development-signing-secret',
  'hirebell.test',
  'DEV_AUTO_APPLICANTS',
  '/clock/advance',
  '/mail/:id/reply',
  // The payment gateway, push, the boards, the SMTP sink and the clock.
  'FakePayment',
  'payment-processor.json',
  'FakePush',
  'sentPushes',
  'fake board secret',
  'Apron & Ladle',
  'setResponseMode',
  'refusedAddresses',
  'AdjustableClock',
];

const formattedCardNumbers = Object.values(TEST_CARD_NUMBERS).map((number) => number.match(/\d{4}/g).join(' '));

/** A Dutch message of each library that ships translations. They are ASCII, which the minifier does not escape. */
export const LOCALE_MARKERS = { zod: 'Ongeldige invoer', 'date-fns': 'minder dan een seconde' };

export const APP_FONT_NAMES = ['Geist-Bold', 'Geist-Medium', 'Geist-Regular', 'Geist-SemiBold'];

// TrueType, OpenType, WOFF and WOFF2. A native export names its assets by hash, without an extension.
const FONT_SIGNATURES = ['\0\x01\0\0', 'OTTO', 'wOFF', 'wOF2'];

function readFiles(directory) {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(join(entry.parentPath, entry.name)));
}

/** Returns the `texts` that any file below `directory` contains. Hermes stores a non-ASCII string as UTF-16. */
export function findTextsInDirectory(directory, texts) {
  const contents = readFiles(directory);
  return texts.filter((text) =>
    contents.some((content) => content.includes(text) || content.includes(Buffer.from(text, 'utf16le'))),
  );
}

export function findDevelopmentMarkers(directory) {
  return findTextsInDirectory(directory, [...DEVELOPMENT_MARKERS, ...formattedCardNumbers]);
}

export function findLocaleMarkers(directory) {
  return findTextsInDirectory(directory, Object.values(LOCALE_MARKERS));
}

export function listFontNames(directory) {
  return readFiles(directory)
    .filter((content) => FONT_SIGNATURES.includes(content.toString('latin1', 0, 4)))
    .map((content) => parseFont(content).postscriptName)
    .sort();
}
