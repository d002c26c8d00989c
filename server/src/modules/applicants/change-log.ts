import type { CandidateChange } from '@hirebell/contracts/candidate-changes';

import type { Context } from '../../platform/context';
import { parseJsonColumn, serializeJsonColumn } from '../../platform/database/columns';
import type { StoredDocument } from '../documents';

export async function insertCandidateChange(
  { database, clock }: Context,
  applicantId: string,
  type: CandidateChange['type'],
  certificate?: StoredDocument,
): Promise<void> {
  await database
    .insertInto('candidate_changes')
    .values({ applicantId, type, certificate: certificate && serializeJsonColumn(certificate), createdAt: clock.now() })
    .execute();
}

/** Each applicant's changes are listed newest first. */
export async function listCandidateChanges({ database }: Context, applicantIds: string[]) {
  const rows = await database
    .selectFrom('candidate_changes')
    .selectAll()
    .where('applicantId', 'in', applicantIds)
    .orderBy('applicantId', 'desc')
    .orderBy('id', 'desc')
    .execute();
  return rows.map((row) => ({
    ...row,
    certificate: row.certificate && parseJsonColumn(row.certificate),
    isSuperseded: row.isSuperseded === 1,
  }));
}

/** Omits those of an earlier person with the same email address. */
export async function listCertificates(context: Context, applicantId: string): Promise<StoredDocument[]> {
  const changes = await listCandidateChanges(context, [applicantId]);
  return changes.flatMap(({ certificate, isSuperseded }) => (certificate && !isSuperseded ? [certificate] : []));
}

export async function supersedeCandidateChanges({ database }: Context, applicantId: string): Promise<void> {
  await database
    .updateTable('candidate_changes')
    .set({ isSuperseded: true })
    .where('applicantId', '=', applicantId)
    .execute();
}
