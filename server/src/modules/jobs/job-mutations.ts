import type { Context } from '../../platform/context';
import { HttpError } from '../../platform/http/http-error';
import type { JobRow } from './job-rows';

/** Call it in the write's transaction, so that a refused write leaves no record. */
export async function recordMutation(
  { database }: Context,
  jobId: string,
  mutationId: string | undefined,
): Promise<{ isReplay: boolean }> {
  if (!mutationId) return { isReplay: false };
  const result = await database
    .insertInto('job_mutations')
    .ignore()
    .values({ jobId, mutationId })
    .executeTakeFirstOrThrow();
  return { isReplay: result.numInsertedOrUpdatedRows === 0n };
}

export function assertDraftStatus({ id, status }: JobRow): void {
  if (status !== 'draft') throw new HttpError(409, 'job_not_draft', `jobId ${id} has status ${status}, not draft`);
}

export function assertJobVersion(job: JobRow, version: number | undefined): void {
  if (version === undefined || version === job.version) return;
  throw new HttpError(
    409,
    'version_conflict',
    `version ${version} does not match version ${job.version} of jobId ${job.id}`,
  );
}
