// A push token is a column of its session, so ending the session also ends that device's pushes.

import type { PushTokenRequest } from '@hirebell/contracts/notifications';

import type { Database } from '../database/connection';

export function listPushTokens(database: Database, userId: string): Promise<PushTokenRequest[]> {
  return database
    .selectFrom('sessions')
    .select(['pushToken as token', 'pushPlatform as platform'])
    .where('userId', '=', userId)
    .where('pushToken', 'is not', null)
    .$narrowType<PushTokenRequest>()
    .execute();
}

export async function clearPushToken(database: Database, token: string): Promise<void> {
  await database
    .updateTable('sessions')
    .set({ pushToken: null, pushPlatform: null })
    .where('pushToken', '=', token)
    .execute();
}

export async function assignPushToken(database: Database, tokenHash: Buffer, device: PushTokenRequest): Promise<void> {
  await clearPushToken(database, device.token);
  await database
    .updateTable('sessions')
    .set({ pushToken: device.token, pushPlatform: device.platform })
    .where('tokenHash', '=', tokenHash)
    .execute();
}
