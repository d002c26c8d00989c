import { Readable } from 'node:stream';

import { STAGE_LABELS, type Note } from '@hirebell/contracts/applicants';
import { stringify } from 'csv-stringify/sync';
import { sql } from 'kysely';

import { getSourceName } from '../../adapters/board-catalog';
import type { Context } from '../../context';
import { parseJsonColumn } from '../../database/columns';
import type { TableRow } from '../../database/schema';
import { createKeysetCondition } from './applicant-list';
import { calculateAverageRating, type ApplicantRow } from './applicant-rows';
import { listNotes } from './notes';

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

const BATCH_SIZE = 500;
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

async function* generateBatches({ database }: Context, jobId: string): AsyncGenerator<ExportedRow[]> {
  let lastRow: ExportedRow | undefined;
  do {
    const { rows }: { rows: ExportedRow[] } = await sql<ExportedRow>`
      SELECT ${sql.raw(EXPORTED_COLUMNS.join(', '))} FROM applicants FORCE INDEX (byDate)
      WHERE jobId = ${jobId} AND ${createKeysetCondition('oldest', lastRow && [lastRow.appliedAt, lastRow.id])}
      ORDER BY appliedAt, id LIMIT ${BATCH_SIZE}`.execute(database);
    if (rows.length > 0) yield rows;
    lastRow = rows[BATCH_SIZE - 1];
  } while (lastRow);
}

async function* generateCsv(context: Context, company: ExportedCompany, job: ExportedJob): AsyncGenerator<string> {
  const columns = createColumns(context, company, job);
  yield BYTE_ORDER_MARK + formatRecords([columns.map(([heading]) => heading)]);

  // The stream reads one batch ahead, so the database works while this process formats.
  const batches: AsyncIterable<ExportedRow[]> = Readable.from(generateBatches(context, job.id), { highWaterMark: 1 });
  for await (const rows of batches) {
    const notesByApplicantId = new Map(rows.map((row): [string, Note[]] => [row.id, []]));
    for (const note of await listNotes(context, company.id, [...notesByApplicantId.keys()]))
      notesByApplicantId.get(note.applicantId)?.push(note);
    yield formatRecords(
      rows.map((row) => columns.map(([, getValue]) => getValue(row, notesByApplicantId.get(row.id) ?? []))),
    );
  }
}

/** Streams every applicant of a job, oldest first, in bounded memory. */
export function createApplicantCsvStream(context: Context, company: ExportedCompany, job: ExportedJob): Readable {
  return Readable.from(generateCsv(context, company, job), { objectMode: false });
}
