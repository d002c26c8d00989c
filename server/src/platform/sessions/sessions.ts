import { randomBytes } from 'node:crypto';

import type { Role } from '@hirebell/contracts/companies';
import { millisecondsInDay } from 'date-fns/constants';

import type { Context } from '../context';
import { hashToken } from '../crypto/secrets';

const SESSION_IDLE_TIMEOUT_MS = 365 * millisecondsInDay;
const SESSION_RENEWAL_INTERVAL_MS = 30 * millisecondsInDay;

/** The authenticated caller. `companyId` and `role` are null without an active membership. */
export interface Actor {
  userId: string;
  tokenHash: Buffer;
  companyId: string | null;
  role: Role | null;
}

export interface MemberActor extends Actor {
  companyId: string;
  role: Role;
}

/** Stores a session and returns its bearer token. */
export async function createSession({ database, clock }: Context, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const createdAt = clock.now();
  const expiresAt = new Date(createdAt.getTime() + SESSION_IDLE_TIMEOUT_MS);
  await database
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId, createdAt, expiresAt })
    .execute();
  return token;
}

/** Reads the membership on every request, so that a removal or a role change applies at once on every instance. */
export async function findActor({ database, clock }: Context, token: string): Promise<Actor | undefined> {
  const tokenHash = hashToken(token);
  const session = await database
    .selectFrom('sessions')
    .leftJoin('memberships', (join) =>
      join.onRef('memberships.userId', '=', 'sessions.userId').on('activeFlag', '=', 1),
    )
    .select(['sessions.userId', 'sessions.expiresAt', 'companyId', 'role'])
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  const nowMs = clock.now().getTime();
  if (!session || session.expiresAt.getTime() <= nowMs) return undefined;

  const renewedExpiryMs = nowMs + SESSION_IDLE_TIMEOUT_MS;
  if (renewedExpiryMs - session.expiresAt.getTime() > SESSION_RENEWAL_INTERVAL_MS) {
    await database
      .updateTable('sessions')
      .set({ expiresAt: new Date(renewedExpiryMs) })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  return { userId: session.userId, tokenHash, companyId: session.companyId, role: session.role };
}

export async function deleteSession({ database }: Context, { tokenHash }: Actor): Promise<void> {
  await database.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}

/** Signs the user out on every device, except the one of `keptTokenHash`. */
export async function deleteUserSessions({ database }: Context, userId: string, keptTokenHash?: Buffer): Promise<void> {
  const deletion = database.deleteFrom('sessions').where('userId', '=', userId);
  await (keptTokenHash ? deletion.where('tokenHash', '!=', keptTokenHash) : deletion).execute();
}
