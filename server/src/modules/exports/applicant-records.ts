import { FORMER_MEMBER_NAME } from '@hirebell/contracts/applicants';
import type { Selectable } from 'kysely';

import { getSourceName } from '../../adapters/board-catalog';
import type { Context } from '../../platform/context';
import { parseJsonColumn } from '../../platform/database/columns';
import { calculateAverageRating, listCandidateChanges, type ApplicantRow, type SubmissionColumns } from '../applicants';
import type { StoredDocument } from '../documents';
import { createDocumentName, createEntryName } from './entry-names';

const BATCH_SIZE = 200;

export interface JobExportScope {
  jobId: string;
  /** The names of the active members, by user id. */
  memberNames: Map<string | null, string>;
  /** Receives each document that a record references, by its path within the job's directory. */
  documents: Map<string, StoredDocument>;
}

function groupByApplicant<Row extends { applicantId: string }>(rows: Row[]): (applicantId: string) => Row[] {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    if (!groups.get(row.applicantId)?.push(row)) groups.set(row.applicantId, [row]);
  }
  return (applicantId) => groups.get(applicantId) ?? [];
}

// The ratings table is never read: the export has the average and the count, and nobody's own stars.
async function createRecords(context: Context, { memberNames, documents }: JobExportScope, applicants: ApplicantRow[]) {
  const { database, boardCatalog } = context;
  const ids = applicants.map(({ id }) => id);
  // Ordered by its primary key alone, a table may be read whole.
  const [listInterviews, listSubmissions, listNotes, listMessages] = await Promise.all([
    database
      .selectFrom('interviews')
      .selectAll()
      .where('applicantId', 'in', ids)
      .orderBy('createdAt')
      .execute()
      .then(groupByApplicant),
    database
      .selectFrom('earlier_submissions')
      .selectAll()
      .where('applicantId', 'in', ids)
      .orderBy('applicantId')
      .orderBy('id')
      .execute()
      .then(groupByApplicant),
    database
      .selectFrom('notes')
      .selectAll()
      .where('applicantId', 'in', ids)
      .orderBy('applicantId')
      .orderBy('sequence')
      .execute()
      .then(groupByApplicant),
    database
      .selectFrom('messages')
      .selectAll()
      .where('applicantId', 'in', ids)
      .orderBy('applicantId')
      .orderBy('position')
      .execute()
      .then(groupByApplicant),
  ]);
  const listChanges = groupByApplicant(await listCandidateChanges(context, ids));
  const getMemberName = (userId: string | null) => memberNames.get(userId) ?? FORMER_MEMBER_NAME;

  return applicants.map((applicant) => {
    const { id, email, stage, appliedAt, ratingCount } = applicant;

    function addDocument(document: StoredDocument) {
      const path = `files/${createEntryName(applicant.name, id.slice(-8))}/${createDocumentName(document)}`;
      documents.set(path, document);
      return { fileName: document.fileName, path };
    }

    function exportSubmission({
      name,
      phone,
      coverLetter,
      answers,
      resume,
      submittedAt,
    }: Selectable<SubmissionColumns>) {
      return {
        name,
        phone,
        coverLetter,
        answers: parseJsonColumn(answers),
        resume: resume && addDocument(parseJsonColumn(resume)),
        submittedAt,
      };
    }

    return {
      id,
      email,
      ...exportSubmission(applicant),
      appliedAt,
      source: getSourceName(boardCatalog, applicant.sourceBoardId),
      stage,
      shortlistedAt: applicant.shortlistedAt,
      averageRating: calculateAverageRating(applicant),
      ratingCount,
      meetsRequirements: applicant.meetsRequirements === 1,
      language: applicant.language,
      withdrawnAt: applicant.withdrawnAt,
      candidateChanges: listChanges(id).map(({ type, certificate, createdAt }) => ({
        type,
        certificate: certificate && addDocument(certificate),
        createdAt,
      })),
      earlierSubmissions: listSubmissions(id).map(exportSubmission),
      interviews: listInterviews(id).map(({ status, startTime, durationMinutes, location, createdAt }) => ({
        status,
        startTime,
        durationMinutes,
        location,
        createdAt,
      })),
      notes: listNotes(id).map(({ authorId, body, createdAt }) => ({
        author: getMemberName(authorId),
        body,
        createdAt,
      })),
      messages: listMessages(id).map((message) => ({
        direction: message.direction,
        sender: message.direction === 'out' ? getMemberName(message.senderUserId) : (message.senderEmail ?? email),
        body: message.body,
        fullEmailText: message.fullEmailText,
        attachments: message.attachments ? parseJsonColumn(message.attachments).map(addDocument) : [],
        status: message.status,
        createdAt: message.createdAt,
      })),
    };
  });
}

/** Yields the text of a JSON array with one record per applicant of the job. */
export async function* generateApplicantsJson(context: Context, scope: JobExportScope): AsyncGenerator<string> {
  yield '[';
  for (let lastId: string | undefined = ''; lastId !== undefined;) {
    const applicants: ApplicantRow[] = await context.database
      .selectFrom('applicants')
      .selectAll()
      .where('jobId', '=', scope.jobId)
      .where('id', '>', lastId)
      .orderBy('id')
      .limit(BATCH_SIZE)
      .execute();
    if (applicants.length === 0) break;

    const records = await createRecords(context, scope, applicants);
    yield `${lastId ? ',' : ''}\n${records.map((record) => JSON.stringify(record, null, 2)).join(',\n')}`;
    lastId = applicants[BATCH_SIZE - 1]?.id;
  }
  yield '\n]\n';
}
