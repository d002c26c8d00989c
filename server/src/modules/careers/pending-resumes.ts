// A page cannot prefill a file input, so the résumé of a rejected form is stored until the form is sent again.

import { randomUUID } from 'node:crypto';

import { idSchema } from '@hirebell/contracts/common';
import { millisecondsInDay } from 'date-fns/constants';

import { FileNotFoundError, getCompanyFileKey } from '../../adapters/file-store';
import type { Context } from '../../platform/context';
import { enqueueFileDeletions } from '../../platform/files/file-deletion';
import type { FormValues, ResumeFile } from './application-request';

const RETENTION_MS = millisecondsInDay;

/** The form's hidden reference to a stored file. `id` is random, so only that form can attach the file. */
export interface PendingResume {
  id: string;
  fileName: string;
}

export function getPendingResume({ pendingResumeId, pendingResumeName = '' }: FormValues): PendingResume | undefined {
  return pendingResumeId ? { id: pendingResumeId, fileName: pendingResumeName } : undefined;
}

function getPendingResumeKey(companyId: string, id: string): string {
  return getCompanyFileKey(companyId, 'pending-resumes', id);
}

export async function storePendingResume(
  context: Context,
  companyId: string,
  { fileName, content }: ResumeFile,
): Promise<PendingResume> {
  const id = randomUUID();
  const key = getPendingResumeKey(companyId, id);
  // The task is stored first, so that a crash leaves no file without one.
  await enqueueFileDeletions(context, [key], { delayMs: RETENTION_MS });
  await context.fileStore.writeFile(key, content);
  return { id, fileName };
}

/** Returns undefined when the file has been deleted or `id` is invalid. */
export async function readPendingResume(
  { fileStore }: Context,
  companyId: string,
  { id, fileName }: PendingResume,
): Promise<ResumeFile | undefined> {
  if (!idSchema.safeParse(id).success) return undefined;
  try {
    return { fileName, content: await fileStore.readFile(getPendingResumeKey(companyId, id)) };
  } catch (error) {
    if (error instanceof FileNotFoundError) return undefined;
    throw error;
  }
}
