import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import type { MemberActor } from '../../platform/sessions/sessions';
import { getApplicantJobId } from './applicant-rows';

/** Sets the member's rating, or removes it when `stars` is null. */
export function rateApplicant(
  context: Context,
  { companyId, userId }: MemberActor,
  applicantId: string,
  stars: number | null,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { database, clock } = transaction;
    // Without the lock, two concurrent ratings would each store an aggregate that lacks the other.
    await getApplicantJobId(transaction, companyId, applicantId, { isLocking: true });

    if (stars === null) {
      await database
        .deleteFrom('ratings')
        .where(({ and }) => and({ applicantId, userId }))
        .execute();
    } else {
      const rating = { stars, updatedAt: clock.now() };
      await database
        .insertInto('ratings')
        .values({ applicantId, userId, ...rating })
        .onDuplicateKeyUpdate(rating)
        .execute();
    }

    await database
      .updateTable('applicants')
      .set({
        ratingSum: sql`(SELECT COALESCE(SUM(stars), 0) FROM ratings WHERE applicantId = ${applicantId})`,
        ratingCount: sql`(SELECT COUNT(*) FROM ratings WHERE applicantId = ${applicantId})`,
      })
      .where('id', '=', applicantId)
      .execute();
  });
}
