// A repost or a replacement starts as a copy of a job, and follows that job until someone edits the copy.

import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import type { JobFields } from '@hirebell/contracts/jobs';

import { isPurchasableBoard } from '../../adapters/board-catalog';
import type { Context } from '../../platform/context';
import { getCompanyRow } from '../companies';
import { parseJobFields, serializeJobFields, type JobRow } from './job-rows';
import { insertDraft } from './life-cycle';

function copyJobFields({ boardCatalog }: Context, source: JobRow): JobFields {
  const fields = parseJobFields(source);
  return {
    ...fields,
    premiumBoardIds: fields.premiumBoardIds.filter((id) => isPurchasableBoard(boardCatalog.get(id))),
  };
}

/** Returns the id of the new draft. */
export async function insertJobCopy(
  transaction: Context,
  source: JobRow,
  link: { repostOfJobId: string } | { replacesJobId: string },
): Promise<string> {
  const identity = { ...link, id: randomUUID(), companyId: source.companyId, sourceJobId: source.id, copiedVersion: 1 };
  await insertDraft(transaction, identity, copyJobFields(transaction, source));
  return identity.id;
}

/** Copies `source` over the job `copyId`, unless that job has been edited or is no longer a draft. */
export async function refreshJobCopy(transaction: Context, source: JobRow, copyId: string): Promise<void> {
  const { database, clock } = transaction;
  const copy = await database.selectFrom('jobs').selectAll().where('id', '=', copyId).forUpdate().executeTakeFirst();
  if (copy?.status !== 'draft' || copy.version !== copy.copiedVersion) return;
  const fields = copyJobFields(transaction, source);
  if (copy.sourceJobId === source.id && isDeepStrictEqual(fields, parseJobFields(copy))) return;

  const version = copy.version + 1;
  await database
    .updateTable('jobs')
    .set(serializeJobFields(fields, await getCompanyRow(transaction, source.companyId)))
    .set({ sourceJobId: source.id, version, copiedVersion: version, updatedAt: clock.now() })
    .where('id', '=', copyId)
    .execute();
}

export async function refreshAllJobCopies(transaction: Context, source: JobRow): Promise<void> {
  const copies = await transaction.database
    .selectFrom('jobs')
    .select('id')
    .where(({ and }) => and({ companyId: source.companyId, status: 'draft', sourceJobId: source.id }))
    .execute();
  for (const { id } of copies) await refreshJobCopy(transaction, source, id);
}
