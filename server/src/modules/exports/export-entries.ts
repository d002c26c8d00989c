import { Readable } from 'node:stream';

import { MAX_PAGE_SIZE } from '@hirebell/contracts/common';
import { companySchema } from '@hirebell/contracts/companies';
import { getEffectiveStatus } from '@hirebell/contracts/live-window';
import { receiptSchema } from '@hirebell/contracts/receipts';

import { FileNotFoundError } from '../../adapters/file-store';
import type { Context } from '../../platform/context';
import type { TableRow } from '../../platform/database/schema';
import { createApplicantCsvStream } from '../applicants';
import { findReceiptEmail, listReceipts, renderReceiptPdf } from '../billing';
import { getCompany, getCompanyRow, getLogoKey } from '../companies';
import { openDocument, readDocument } from '../documents';
import { parseJobFields } from '../jobs';
import { getRepostSchedule } from '../live-window';
import { listSavedReplies } from '../messages';
import { generateApplicantsJson, type JobExportScope } from './applicant-records';
import { createEntryName } from './entry-names';
import type { ZipEntry } from './zip-stream';

type CompanyRow = TableRow<'companies'>;

/** A larger document is streamed. */
const MAX_BUFFERED_BYTES = 512 * 1024;
const READ_AHEAD_COUNT = 8;

function createJsonEntry(path: string, value: unknown): ZipEntry {
  return { path, content: `${JSON.stringify(value, null, 2)}\n` };
}

/** A file that the store has lost becomes a note, so that it does not block the export of everything else. */
async function createFileEntry(
  { logger }: Context,
  path: string,
  content: Promise<Readable | Buffer>,
): Promise<ZipEntry> {
  try {
    return { path, content: await content, isStored: true };
  } catch (error) {
    if (!(error instanceof FileNotFoundError)) throw error;
    logger.error({ err: error }, 'A referenced file is missing from the file store');
    return { path: `${path}.missing.txt`, content: 'Hirebell couldn’t find this file. Please contact support.\n' };
  }
}

/** Small documents are read ahead, because waiting for each one's open, read and close takes longer than copying it. */
async function* generateDocumentEntries(
  context: Context,
  directory: string,
  { documents }: JobExportScope,
): AsyncGenerator<ZipEntry> {
  const documentList = [...documents];
  for (let start = 0; start < documentList.length; start += READ_AHEAD_COUNT) {
    const batch = documentList.slice(start, start + READ_AHEAD_COUNT);
    const bufferedEntries = await Promise.all(
      batch.map(async ([path, document]) =>
        document.byteCount > MAX_BUFFERED_BYTES
          ? undefined
          : createFileEntry(context, `${directory}/${path}`, readDocument(context, document)),
      ),
    );
    for (const [index, [path, document]] of batch.entries())
      yield bufferedEntries[index] ?? createFileEntry(context, `${directory}/${path}`, openDocument(context, document));
  }
}

async function* generateJobEntries(
  context: Context,
  company: CompanyRow,
  scope: JobExportScope,
): AsyncGenerator<ZipEntry> {
  const job = await context.database.selectFrom('jobs').selectAll().where('id', '=', scope.jobId).executeTakeFirst();
  // A draft can be deleted during the export.
  if (!job) return;

  const { id, postedAt, expiresAt, closedAt, repostOfJobId, createdAt } = job;
  const { applicantCount } = await context.database
    .selectFrom('applicants')
    .select(({ fn }) => fn.countAll<number>().as('applicantCount'))
    .where('jobId', '=', id)
    .executeTakeFirstOrThrow();
  const directory = `jobs/${createEntryName(job.title, job.shortCode)}`;
  const status = getEffectiveStatus(job, context.clock.now());
  yield createJsonEntry(`${directory}/job.json`, {
    id,
    status,
    ...parseJobFields(job),
    applicantCount,
    createdAt,
    postedAt,
    expiresAt,
    closedAt,
    repostOfJobId,
    scheduledRepost: status === 'live' ? (await getRepostSchedule(context, company.id, id)).scheduledRepost : null,
  });
  if (applicantCount === 0) return;

  yield { path: `${directory}/applicants.csv`, content: createApplicantCsvStream(context, company, job) };
  yield {
    path: `${directory}/applicants.json`,
    content: Readable.from(generateApplicantsJson(context, scope), { objectMode: false }),
  };
  yield* generateDocumentEntries(context, directory, scope);
}

async function* generateReceiptEntries(context: Context, companyId: string): AsyncGenerator<ZipEntry> {
  const receipts = [];
  let cursor: string | undefined;
  do {
    const page = await listReceipts(context, companyId, { cursor, limit: MAX_PAGE_SIZE });
    receipts.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);

  yield createJsonEntry('receipts/receipts.json', receiptSchema.array().parse(receipts));
  for (const receipt of receipts)
    yield { path: `receipts/${receipt.number}.pdf`, content: await renderReceiptPdf(context, receipt), isStored: true };
}

export async function* generateExportEntries(context: Context, company: CompanyRow): AsyncGenerator<ZipEntry> {
  const { database, fileStore, clock } = context;
  const members = await database
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['userId', 'name', 'email', 'role'])
    .where('companyId', '=', company.id)
    .where('status', '=', 'active')
    .orderBy('memberships.createdAt')
    .execute();
  yield createJsonEntry('company.json', {
    exportedAt: clock.now(),
    ...companySchema.parse(await getCompany(context, company.id)),
    receiptEmail: await findReceiptEmail(context, company.id),
    members,
  });
  if (company.logoId)
    yield createFileEntry(context, 'logo.png', fileStore.openReadStream(getLogoKey(company.id, company.logoId)));

  const memberNames = new Map(members.map(({ userId, name }) => [userId, name]));
  const jobs = await database.selectFrom('jobs').select('id').where('companyId', '=', company.id).execute();
  for (const { id } of jobs)
    yield* generateJobEntries(context, company, { jobId: id, memberNames, documents: new Map() });
  yield* generateReceiptEntries(context, company.id);
  const supportRequests = database
    .selectFrom('support_requests')
    .select(['jobTitle', 'body', 'createdAt'])
    .where('companyId', '=', company.id)
    .orderBy('createdAt');
  yield createJsonEntry('support-requests.json', await supportRequests.execute());
  yield createJsonEntry('saved-replies.json', await listSavedReplies(context, company.id));

  // Throws if the company was closed meanwhile, because the entries above may then lack data.
  await getCompanyRow(context, company.id);
}
