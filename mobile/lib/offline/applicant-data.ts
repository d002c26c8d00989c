import type { ConversationSummary } from '@hirebell/contracts/messages';
import { z } from 'zod';

import { cacheKeys } from '@/lib/api/cache-keys';
import { updateCachedItems } from '@/lib/api/cache-updates';
import { deleteDownloadedFiles } from '@/lib/platform/download';

import { saveStoredText, storedTextsStore } from './stored-texts';
import { deleteWrite, writeStore } from './write-store';

/**
 * Deletes the queued writes that concern only this applicant, the stored texts whose field id contains its id, its
 * cached Inbox row, and every download, because a file's name does not say whose data it holds.
 */
export async function deleteLocalApplicantData(applicantId: string): Promise<void> {
  const idSchema = z.literal(applicantId);
  const addresseeSchema = z.object({ applicantId: idSchema });
  const payloadSchema = z.union([
    addresseeSchema,
    z.object({ applicantIds: z.tuple([idSchema]) }),
    z.object({ applicants: z.tuple([z.object({ id: idSchema })]) }),
    z.object({ recipients: z.tuple([addresseeSchema]) }),
  ]);
  const writes = writeStore.getState().filter(({ payload }) => payloadSchema.safeParse(payload).success);
  const textKeys = [...storedTextsStore.getState().keys()].filter((key) => key.includes(applicantId));
  await Promise.all([...writes.map(({ id }) => deleteWrite(id)), ...textKeys.map((key) => saveStoredText(key, null))]);
  await updateCachedItems<ConversationSummary>(cacheKeys.conversations, (items) =>
    items.filter((conversation) => conversation.applicantId !== applicantId),
  );
  deleteDownloadedFiles();
}
