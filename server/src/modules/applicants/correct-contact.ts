import { createSearchText } from '@hirebell/contracts/applicant-search';
import { getContactSchema, type ContactChanges } from '@hirebell/contracts/applications';

import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { publishEvent } from '../../platform/events';
import { parseInput } from '../../platform/http/http-error';
import { lockJobRow } from '../jobs';
import { createApplicantExistsError, lockApplicantByEmail } from './applicant-matching';
import { lockApplicantRow, type ApplicantRow } from './applicant-rows';
import { saveSearchWords } from './search-words';
import { createPhoneFields, parseSubmission } from './submissions';

/** A correction is not a submission: the replaced values are not kept, and the applicant does not become unread. */
export function correctContact(
  context: Context,
  { companyId, jobId, id }: Pick<ApplicantRow, 'companyId' | 'jobId' | 'id'>,
  changes: ContactChanges,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    // The job's lock keeps an application from taking the address meanwhile.
    const { country } = await lockJobRow(transaction, companyId, jobId);
    const row = await lockApplicantRow(transaction, id);
    const { name = row.name, email = row.email } = changes;
    const { phone, formattedPhone } = changes.phone === undefined ? row : createPhoneFields(changes.phone, country);
    const contact = { name, email, phone, formattedPhone };
    parseInput(getContactSchema(row.sourceBoardId), contact);

    const otherRow = await lockApplicantByEmail(transaction, { ...contact, companyId, jobId });
    if (otherRow && otherRow.id !== id)
      throw createApplicantExistsError(otherRow, `email belongs to applicant ${otherRow.id} of the same job`);

    await transaction.database
      .updateTable('applicants')
      .set({ ...contact, searchText: createSearchText(contact) })
      .where('id', '=', id)
      .execute();
    if (name !== row.name) await saveSearchWords(transaction, row, { ...parseSubmission(row), name });
    if (row.email && row.email !== email)
      await publishEvent(transaction, 'applicantIdentityChanged', {
        companyId,
        applicantId: id,
        reason: 'email_corrected',
      });
  });
}
