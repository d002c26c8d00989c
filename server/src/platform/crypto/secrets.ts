import { createHmac, hash, randomInt, timingSafeEqual } from 'node:crypto';

import { ONE_TIME_CODE_LENGTH } from '@hirebell/contracts/accounts';

import type { ServerSettings } from '../context';

const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export function generateCode(length = ONE_TIME_CODE_LENGTH): string {
  return Array.from({ length }, () => CROCKFORD_ALPHABET[randomInt(CROCKFORD_ALPHABET.length)]).join('');
}

/** Hashes a value that has too much entropy to enumerate. */
export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

/** Keyed, because a copy of the database would otherwise allow enumerating the 40-bit code space. */
export function hashCode({ signingSecret }: ServerSettings, code: string): Buffer {
  return createHmac('sha256', signingSecret).update(`code:${code}`).digest();
}

/** Returns a new code as its email shows it, "7K2M-9QXD", and the hash to store. */
export function createOneTimeCode(settings: ServerSettings): { code: string; codeHash: Buffer } {
  const code = generateCode();
  return { code: `${code.slice(0, 4)}-${code.slice(4)}`, codeHash: hashCode(settings, code) };
}

export function isEqualSecret(actual: string, expected: string): boolean {
  return timingSafeEqual(hashToken(actual), hashToken(expected));
}
