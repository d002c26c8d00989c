import { Readable } from 'node:stream';

import { STAGE_LABELS, type Note } from '@hirebell/contracts/applicants';
import { getRequirementStatus, isRequirement } from '@hirebell/contracts/screening';
import { stringify } from 'csv-stringify/sync';

import { getSourceName } from '../../adapters/board-catalog';
import type { Context } from '../../platform/context';
import { parseJsonColumn } from '../../platform/database/columns';
import type { TableRow } from '../../platform/database/schema';
import { calculateAverageRating, type ApplicantRow } from './applicant-rows';
import { listNotes } from './notes';
import { createKeysetCondition } from './sort-orders';

type ExportedCompany = Pick<TableRow<'companies'>, 'id' | 'timeZone'>;
type ExportedJob = Pick<TableRow<'jobs'>, 'id' | 'screeningQuestions'>;

type CsvColumn = [heading: string, getValue: (row: ApplicantRow, notes: Note[]) => unknown];

const REQUIREMENT_LABELS = { met: 'Yes', unmet: 'No', unknown: 'Unknown' };
const BATCH_SIZE = 250;
// Without it, Excel reads the file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';

function formatRecords(records: unknown[][]): string {
  // With this delimiter, csv-stringify does not quote a lone line feed by itself.
  return stringify(records, { record_delimiter: 'windows', quoted_match: '\n', escape_formulas: true });
}

function createColumns({ boardCatalog }: Context, { timeZone }: ExportedCompany, job: ExportedJob): CsvColumn[] {
  // This locale writes "2027-08-13 20:30", which a spreadsheet reads as a time in any region.
  const timeFormat = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  const questions = parseJsonColumn(job.screeningQuestions);
  const requirementsColumn: CsvColumn = [
    'Meets requirements',
    (row) => REQUIREMENT_LABELS[getRequirementStatus(questions, parseJsonColumn(row.answers))],
  ];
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
    ...questions.map(({ id, prompt }): CsvColumn => [
      prompt,
      (row) => parseJsonColumn(row.answers).find(({ questionId }) => questionId === id)?.answer,
    ]),
    ...(questions.some(isRequirement) ? [requirementsColumn] : []),
    ['Cover letter', (row) => row.coverLetter],
    ['Notes', (_row, notes) => notes.map(({ authorName, body }) => `${authorName}: ${body}`).join('\n')],
  ];
}

async function* generateCsv(context: Context, company: ExportedCompany, job: ExportedJob): AsyncGenerator<string> {
  const columns = createColumns(context, company, job);
  yield BYTE_ORDER_MARK + formatRecords([columns.map(([heading]) => heading)]);

  const query = context.database
    .selectFrom('applicants')
    .selectAll()
    .where('jobId', '=', job.id)
    .orderBy('appliedAt')
    .orderBy('id')
    .limit(BATCH_SIZE);
  let rows = await query.execute();
  for (let lastRow = rows.at(-1); lastRow; lastRow = rows.at(-1)) {
    const applicantIds = rows.map(({ id }) => id);
    const notes = await listNotes(context, company.id, applicantIds);
    yield formatRecords(
      rows.map((row) => {
        const applicantNotes = notes.filter(({ applicantId }) => applicantId === row.id);
        return columns.map(([, getValue]) => getValue(row, applicantNotes));
      }),
    );
    rows = await query.where(createKeysetCondition('oldest', [lastRow.appliedAt, lastRow.id])).execute();
  }
}

/** Streams every applicant of a job, oldest first, in bounded memory. */
export function createApplicantCsvStream(context: Context, company: ExportedCompany, job: ExportedJob): Readable {
  return Readable.from(generateCsv(context, company, job), { objectMode: false });
}
