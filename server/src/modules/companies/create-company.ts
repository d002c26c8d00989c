import { randomUUID } from 'node:crypto';

import { DEFAULT_LOCALE_FIELDS, type CreateCompanyRequest } from '@hirebell/contracts/companies';
import { normalizeSearchText } from '@hirebell/contracts/text';

import type { Context } from '../../platform/context';
import { generateCode } from '../../platform/crypto/secrets';
import { runTransaction } from '../../platform/database/transaction';
import { isDuplicateKeyError } from '../../platform/errors';
import { createMembershipConflictError, lockActorUser } from './memberships';
import { inheritOwnerTrial } from './trials';

function createSlug(name: string): string {
  const words = normalizeSearchText(name)
    .replaceAll("'", '')
    .slice(0, 40)
    .match(/[a-z0-9]+/g);
  return words?.join('-') ?? 'company';
}

/** Creates a company with `userId` as its owner and returns its id. */
export function createCompany(context: Context, userId: string, fields: CreateCompanyRequest): Promise<string> {
  return runTransaction(context, async (transaction) => {
    const { database, clock } = transaction;
    const user = await lockActorUser(transaction, userId);
    if (user.membership) throw createMembershipConflictError(userId, user.membership.companyId);

    const createdAt = clock.now();
    const company = {
      ...DEFAULT_LOCALE_FIELDS,
      ...fields,
      id: randomUUID(),
      slug: createSlug(fields.name),
      ownerId: userId,
      createdAt,
      updatedAt: createdAt,
    };
    try {
      await database.insertInto('companies').values(company).execute();
    } catch (error) {
      if (!isDuplicateKeyError(error)) throw error;
      await database
        .insertInto('companies')
        .values({ ...company, slug: `${company.slug}-${generateCode(6).toLowerCase()}` })
        .execute();
    }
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
    await inheritOwnerTrial(transaction, company);
    return company.id;
  });
}
