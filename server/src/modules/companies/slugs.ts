// A slug stays reserved after its company closes, so that a printed link never leads to another company.

import { normalizeSearchText } from '@hirebell/contracts/text';

import { generateCode } from '../../platform/crypto/secrets';
import type { Database } from '../../platform/database/connection';

function createSlug(name: string): string {
  const words = normalizeSearchText(name)
    .replaceAll("'", '')
    .slice(0, 40)
    .match(/[a-z0-9]+/g);
  return words?.join('-') ?? 'company';
}

/** Returns false if `slug` is already reserved. */
async function insertSlug(database: Database, slug: string): Promise<boolean> {
  const result = await database.insertInto('company_slugs').ignore().values({ slug }).executeTakeFirstOrThrow();
  return Boolean(result.numInsertedOrUpdatedRows);
}

/** Returns a slug for `name` that no company has had. */
export async function reserveSlug(database: Database, name: string): Promise<string> {
  const baseSlug = createSlug(name);
  let slug = baseSlug;
  while (!(await insertSlug(database, slug))) slug = `${baseSlug}-${generateCode(6).toLowerCase()}`;
  return slug;
}

/** A migration. Receipts are the only record of the companies that closed before company_slugs existed. */
export async function reserveClosedCompanySlugs(database: Database): Promise<void> {
  const receipts = await database
    .selectFrom('receipts')
    .select('companyName')
    .where('companyId', 'not in', database.selectFrom('companies').select('id'))
    .execute();
  for (const slug of new Set(receipts.map(({ companyName }) => createSlug(companyName))))
    await insertSlug(database, slug);
}
