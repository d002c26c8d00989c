import { z } from 'zod';

import { deviceStorage } from './device-storage';
import { listUserStorageKeys } from './user-storage';
import { deleteWrite, getQueueUserId, writeStore } from './write-store';

/** Deletes the queued writes whose payload has this `applicantId`, and the stored texts whose field id contains it. */
export async function deleteUnsentApplicantData(applicantId: string): Promise<void> {
  const payloadSchema = z.object({ applicantId: z.literal(applicantId) });
  const writes = writeStore.getState().filter(({ payload }) => payloadSchema.safeParse(payload).success);
  await Promise.all(writes.map(({ id }) => deleteWrite(id)));
  const textKeys = await listUserStorageKeys(getQueueUserId(), 'text:');
  await Promise.all(textKeys.filter((key) => key.includes(applicantId)).map(deviceStorage.removeItem));
}
