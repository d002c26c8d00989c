import { Readable } from 'node:stream';

import { STAGE_LABELS, type Note } from '@hirebell/contracts/applicants';
import { stringify } from 'csv-stringify/sync';
import { sql } from 'kysely';

import { getSourceName } from '../../adapters/board-catalog';
import type { Context } from '../../platform/context';
import { parseJsonColumn } from '../../platform/database/columns';
import type { TableRow } from '../../platform/database/schema';
import { calculateAverageRating, type ApplicantRow } from './applicant-rows';
import { listNotes } from './notes';
import { createKeysetCondition } from './sort-orders';

type ExportedCompany = Pick<TableRow<'companies'>, 'id' | 'timeZone'>;
type ExportedJob = Pick<TableRow<'jobs'>, 'id' | 'screeningQuestions'>;

const EXPORTED_COLUMNS = [
  'id',
  'name',
  'email',
  'formattedPhone',
  'stage',
  'ratingSum',
  'ratingCount',
  'sourceBoardId',
  'appliedAt',
  'resume',
  'resumeTooLarge',
  'answers',
  'coverLetter',
] as const;
type ExportedRow = Pick<ApplicantRow, (typeof EXPORTED_COLUMNS)[number]>;
type SortKey = { id: string; appliedAtText: string };

const BATCH_SIZE = 250;
/** Rows are clustered by a random id, so in a job that outgrows the buffer pool most of them wait for a disk read. */
const CONCURRENT_BATCH_COUNT = 4;
// Without it, Excel reads the file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';

function formatRecords(records: unknown[][]): string {
  // With this delimiter, csv-stringify does not quote a lone line feed by itself.
  return stringify(records, { record_delimiter: 'windows', quoted_match: '\n', escape_formulas: true });
}

function createColumns(
  { boardCatalog }: Context,
  { timeZone }: ExportedCompany,
  job: ExportedJob,
): [heading: string, getValue: (row: ExportedRow, notes: Note[]) => unknown][] {
  // This locale writes "2027-08-13 20:30", which a spreadsheet reads as a time in any region.
  const timeFormat = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  return [
    ['Name', (row) => row.name],
    ['Email', (row) => row.email],
    ['Phone', (row) => row.formattedPhone],
    ['Stage', (row) => STAGE_LABELS[row.stage]],
    ['Average rating', (row) => calculateAverageRating(row)?.toFixed(2)],
    ['Ratings', (row) => row.ratingCount],
    ['Source', (row) => getSourceName(boardCatalog, row.sourceBoardId)],
    ['Applied', (row) => timeFormat.format(row.appliedAt)],
    ['Résumé', (row) => (row.resume ? parseJsonColumn(row.resume).fileName : row.resumeTooLarge ? 'Too large' : '')],
    ...parseJsonColumn(job.screeningQuestions).map(({ id, prompt }): [string, (row: ExportedRow) => unknown] => [
      prompt,
      (row) => parseJsonColumn(row.answers).find(({ questionId }) => questionId === id)?.answer,
    ]),
    ['Cover letter', (row) => row.coverLetter],
    ['Notes', (_row, notes) => notes.map(({ authorName, body }) => `${authorName}: ${body}`).join('\n')],
  ];
}

async function* generateIdBatches({ database }: Context, jobId: string): AsyncGenerator<string[]> {
  let lastKey: SortKey | undefined;
  do {
    const { rows }: { rows: SortKey[] } = await sql<SortKey>`
      SELECT id, CAST(appliedAt AS CHAR) AS appliedAtText FROM applicants FORCE INDEX (byDate)
      WHERE jobId = ${jobId} AND ${createKeysetCondition('oldest', lastKey && [lastKey.appliedAtText, lastKey.id])}
      ORDER BY appliedAt, id LIMIT ${BATCH_SIZE}`.execute(database);
    if (rows.length > 0) yield rows.map(({ id }) => id);
    lastKey = rows[BATCH_SIZE - 1];
  } while (lastKey);
}

async function* generateCsv(context: Context, company: ExportedCompany, job: ExportedJob): AsyncGenerator<string> {
  const columns = createColumns(context, company, job);

  async function formatBatch(ids: string[]): Promise<string> {
    const { rows } = await sql<ExportedRow>`
      SELECT ${sql.raw(EXPORTED_COLUMNS.join(', '))} FROM applicants FORCE INDEX (PRIMARY)
      WHERE jobId = ${job.id} AND id IN (${sql.val(ids)})`.execute(context.database);
    const entriesById = new Map(rows.map((row) => [row.id, { row, notes: new Array<Note>() }]));
    for (const note of await listNotes(context, company.id, ids)) entriesById.get(note.applicantId)?.notes.push(note);
    // An applicant can be deleted during the export.
    const entries = ids.flatMap((id) => entriesById.get(id) ?? []);
    return formatRecords(entries.map(({ row, notes }) => columns.map(([, getValue]) => getValue(row, notes))));
  }

  yield BYTE_ORDER_MARK + formatRecords([columns.map(([heading]) => heading)]);
  yield* Readable.from(generateIdBatches(context, job.id), { highWaterMark: 1 }).map(formatBatch, {
    concurrency: CONCURRENT_BATCH_COUNT,
  });
}

/** Streams every applicant of a job, oldest first, in bounded memory. */
export function createApplicantCsvStream(context: Context, company: ExportedCompany, job: ExportedJob): Readable {
  return Readable.from(generateCsv(context, company, job), { objectMode: false });
}
