// Every function here runs in a transaction that has locked the job's row.

import { randomUUID } from 'node:crypto';

import { millisecondsInHour } from 'date-fns/constants';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { sql, type Expression, type ExpressionBuilder, type SqlBool } from 'kysely';

import type { CatalogBoard } from '../../adapters/board-catalog';
import type { Context } from '../../platform/context';
import type { DatabaseSchema, TableRow } from '../../platform/database/schema';
import { enqueueTasks } from '../../platform/tasks/task';
import { deliverDistributionTask } from './delivery-task';

/** The boards queue runs its newest task first, so backdating puts an expiry behind every action of a user. */
const EXPIRY_DELAY_MS = -millisecondsInHour;
/** Revisions fit a signed 32-bit integer until 2094. */
const REVISION_EPOCH = new Date('2026-01-01T00:00:00Z');
/** Several edits in one second put a revision ahead of the clock. A removal must exceed even those that a restore lost. */
const REVISION_INCREMENTS = { pending: 1, removed: 60 };

type DistributionFilter = (eb: ExpressionBuilder<DatabaseSchema, 'distributions'>) => Expression<SqlBool>;
type DistributionTarget = Pick<TableRow<'distributions'>, 'jobId' | 'boardId' | 'delivery'>;
type NewBoard = Pick<CatalogBoard, 'id' | 'name' | 'premium' | 'delivery'>;

/** Revisions follow the clock, so that they keep increasing after the database is restored from a backup. */
export function getClockRevision({ clock }: Context): number {
  return Math.max(1, differenceInSeconds(clock.now(), REVISION_EPOCH));
}

export function calculateNextRevision(context: Context, status: 'pending' | 'removed') {
  return sql<number>`GREATEST(revision, ${getClockRevision(context)}) + ${REVISION_INCREMENTS[status]}`;
}

function enqueuePublications(transaction: Context, targets: DistributionTarget[]): Promise<void> {
  const payloads = targets.flatMap(({ jobId, boardId, delivery }) => (delivery === 'api' ? [{ jobId, boardId }] : []));
  return enqueueTasks(transaction, deliverDistributionTask, payloads);
}

/** Sets `status` on the matching distributions that are not removed, and returns them with their new revision. */
async function incrementRevisions(transaction: Context, filter: DistributionFilter, status: 'pending' | 'removed') {
  const { database } = transaction;
  const activeFilter: DistributionFilter = (eb) => eb('status', '!=', 'removed').and(filter(eb));
  const nextRevision = calculateNextRevision(transaction, status);
  const rows = await database
    .selectFrom('distributions')
    .select(['jobId', 'boardId', 'delivery', nextRevision.as('revision')])
    .where(activeFilter)
    .forUpdate()
    .execute();
  if (rows.length > 0) {
    await database
      .updateTable('distributions')
      .set({ status, revision: nextRevision, error: null, failureType: null })
      .where(activeFilter)
      .execute();
  }
  return rows;
}

async function removeMatchingDistributions(
  transaction: Context,
  filter: DistributionFilter,
  delayMs = 0,
): Promise<void> {
  const rows = await incrementRevisions(transaction, filter, 'removed');
  // A pending or failed board gets the removal too: it may have applied a request whose response was lost.
  const payloads = rows.flatMap(({ jobId, boardId, delivery, revision }) =>
    delivery === 'api' ? [{ jobId, boardId, removalRevision: revision }] : [],
  );
  await enqueueTasks(transaction, deliverDistributionTask, payloads, { delayMs });
}

export async function insertDistributions(transaction: Context, jobId: string, boards: NewBoard[]): Promise<void> {
  if (boards.length === 0) return;
  const rows = boards.map(({ id, name, premium, delivery }) => ({
    jobId,
    boardId: id,
    id: randomUUID(),
    boardName: name,
    premium,
    delivery,
    status: 'pending' as const,
    revision: getClockRevision(transaction),
  }));
  await transaction.database.insertInto('distributions').values(rows).execute();
  await enqueuePublications(transaction, rows);
}

/** Sends a job that has just become live to every standard board and to its paid premium boards. */
export function createDistributions(transaction: Context, jobId: string, premiumBoardIds: string[]): Promise<void> {
  const { boardCatalog, logger } = transaction;
  // The restore procedure in docs/operations.md reads this line.
  transaction.runAfterCommit(() => logger.info({ jobId }, 'Job distributed'));
  const catalogBoards = [...boardCatalog.values()].filter(({ id, premium, retired }) =>
    premium ? premiumBoardIds.includes(id) : !retired,
  );
  // A paid board that was retired or deleted during payment still gets a row, so it fails visibly and is refunded.
  const missingBoards = premiumBoardIds
    .filter((id) => !boardCatalog.has(id))
    .map((id): NewBoard => ({ id, name: id, premium: true, delivery: 'api' }));
  return insertDistributions(transaction, jobId, [...catalogBoards, ...missingBoards]);
}

/** Sends the job's current text to `boardIds`, or to all of its boards. Removed boards stay removed. */
export async function reviseDistributions(transaction: Context, jobId: string, boardIds?: string[]): Promise<void> {
  if (boardIds?.length === 0) return;
  const filter: DistributionFilter = (eb) =>
    boardIds ? eb('jobId', '=', jobId).and('boardId', 'in', boardIds) : eb('jobId', '=', jobId);
  await enqueuePublications(transaction, await incrementRevisions(transaction, filter, 'pending'));
}

/** Marks every board of the jobs as removed. */
export async function removeDistributions(transaction: Context, jobIds: string[]): Promise<void> {
  if (jobIds.length > 0) await removeMatchingDistributions(transaction, (eb) => eb('jobId', 'in', jobIds));
}

/** Like removeDistributions(), but each board gets these removals only when no user's action is waiting for it. */
export async function expireDistributions(transaction: Context, jobIds: string[]): Promise<void> {
  await removeMatchingDistributions(transaction, (eb) => eb('jobId', 'in', jobIds), EXPIRY_DELAY_MS);
}

/** Removes a board that has never shown the ad. */
export async function withdrawDistribution(transaction: Context, jobId: string, boardId: string): Promise<void> {
  await removeMatchingDistributions(transaction, (eb) => eb.and({ jobId, boardId }).and('firstLiveAt', 'is', null));
}
