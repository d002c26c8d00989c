// One record holds everyone who applied to a job from one email address. Whoever reads that mailbox chooses its person.

import { hasSameFirstName } from '@hirebell/contracts/names';

import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { lockJobRow } from '../jobs';
import { lockApplicantRow, type ApplicantRow } from './applicant-rows';
import type { Application } from './application';
import type { ApplicationKey } from './candidate-changes';
import { storeApplication } from './store-application';
import { parseSubmission } from './submissions';

const MAX_OTHER_PEOPLE = 5;

function selectGenuineSubmissions({ database }: Context, applicantId: string) {
  return database.selectFrom('earlier_submissions').where(({ and }) => and({ applicantId, possibleSpam: 0 }));
}

/** Returns the last submission of each other first name. The first to apply are listed, so a stranger hides nobody. */
export async function listOtherPeople(context: Context, { id, name }: Pick<ApplicantRow, 'id' | 'name'>) {
  const rows = await selectGenuineSubmissions(context, id)
    .select(['id as submissionId', 'name'])
    .orderBy('id')
    .execute();
  const people: typeof rows = [];
  for (const row of rows.filter((other) => !hasSameFirstName(other.name, name))) {
    const index = people.findIndex((person) => hasSameFirstName(person.name, row.name));
    if (index >= 0) people[index] = row;
    else if (people.length < MAX_OTHER_PEOPLE) people.push(row);
  }
  return people;
}

/** Makes a submission from listOtherPeople() the applicant's record. Any other `submissionId` changes nothing. */
export function switchPerson(
  context: Context,
  { companyId, jobId, applicantId }: ApplicationKey,
  submissionId: number,
  formFields: Pick<Application, 'language' | 'confirmation'>,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const job = await lockJobRow(transaction, companyId, jobId);
    const { name, email, sourceBoardId } = await lockApplicantRow(transaction, applicantId);
    const submission = await selectGenuineSubmissions(transaction, applicantId)
      .selectAll()
      .where('id', '=', submissionId)
      .executeTakeFirst();
    if (!email || !submission || hasSameFirstName(submission.name, name)) return;

    await transaction.database.deleteFrom('earlier_submissions').where('id', '=', submissionId).execute();
    const content = parseSubmission(submission);
    await storeApplication(transaction, { ...formFields, job, email, sourceBoardId, content, isEmailVerified: true });
  });
}
