import { randomUUID } from 'node:crypto';

import { DEFAULT_LOCALE_FIELDS, type CreateCompanyRequest } from '@hirebell/contracts/companies';

import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { resolveCompanyAddress } from '../locations';
import { deleteClosureNotice } from './former-company';
import { createMembershipConflictError, lockActorUser } from './memberships';
import { reserveSlug } from './slugs';
import { inheritOwnerTrial } from './trials';

/** Creates a company with `userId` as its owner and returns its id. */
export function createCompany(context: Context, userId: string, fields: CreateCompanyRequest): Promise<string> {
  return runTransaction(context, async (transaction) => {
    const { database, clock } = transaction;
    const user = await lockActorUser(transaction, userId);
    if (user.membership) throw createMembershipConflictError(userId, user.membership.companyId);

    const createdAt = clock.now();
    const typedFields = { ...DEFAULT_LOCALE_FIELDS, region: null, ...fields };
    const company = {
      ...typedFields,
      ...resolveCompanyAddress(typedFields),
      id: randomUUID(),
      slug: await reserveSlug(database, fields.name),
      ownerId: userId,
      createdAt,
      updatedAt: createdAt,
    };
    await database.insertInto('companies').values(company).execute();
    await database
      .insertInto('memberships')
      .values({
        id: randomUUID(),
        companyId: company.id,
        userId,
        role: 'owner',
        status: 'active',
        invitedEmail: user.email,
        createdAt,
      })
      .execute();
    await deleteClosureNotice(transaction, userId);
    await inheritOwnerTrial(transaction, company.id, userId);
    return company.id;
  });
}
