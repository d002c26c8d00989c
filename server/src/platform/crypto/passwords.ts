import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they compose accented characters, so both functions normalize first.

/** Uses argon2id, the library's default algorithm. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

export function verifyPassword(passwordHash: string, password: string): Promise<boolean> {
  return verify(passwordHash, password.normalize('NFKC'));
}
