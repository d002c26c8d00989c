// A push token is a column of its session, so ending the session also ends that device's pushes.

import type { PushTokenRequest } from '@hirebell/contracts/notifications';

import { batchQuery } from '../database/batched-query';
import type { Database } from '../database/connection';

const selectPushTokens = batchQuery((database, { keys }: { keys: string[] }) =>
  database
    .selectFrom('sessions')
    .select(['userId', 'pushToken as token', 'pushPlatform as platform'])
    .where('userId', 'in', keys)
    .where('pushToken', 'is not', null)
    .$narrowType<PushTokenRequest>()
    .execute(),
);

export async function listPushTokens(database: Database, userId: string): Promise<PushTokenRequest[]> {
  return (await selectPushTokens(database, userId)).filter((row) => row.userId === userId);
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
