import { idSchema, type Page, type PageQuery } from '@hirebell/contracts/common';
import type { Invite, Membership } from '@hirebell/contracts/team';
import { z } from 'zod';

import type { Context } from '../../platform/context';
import type { TableRow } from '../../platform/database/schema';
import { createPage, decodeCursor } from '../../platform/http/pagination';

const sortKeySchema = z.tuple([z.iso.datetime(), idSchema]);

export function mapInviteRow(row: TableRow<'memberships'>): Invite {
  return {
    id: row.id,
    status: 'invited',
    role: row.role,
    invitedEmail: row.invitedEmail,
    expiresAt: (row.inviteExpiresAt ?? row.createdAt).toISOString(),
    deliveryFailed: row.inviteDeliveryFailed === 1,
    createdAt: row.createdAt.toISOString(),
  };
}

/** Lists the active members and the pending invites, oldest first. */
export async function listMemberships(
  { database }: Context,
  companyId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Membership>> {
  const [timestamp, id] = cursor ? decodeCursor(cursor, sortKeySchema) : [0, ''];
  const createdAt = new Date(timestamp);
  const rows = await database
    .selectFrom('memberships')
    .leftJoin('users', 'users.id', 'memberships.userId')
    .selectAll('memberships')
    .select(['users.name', 'users.email'])
    .where('companyId', '=', companyId)
    .where('status', '!=', 'removed')
    .where((eb) => eb(eb.refTuple('memberships.createdAt', 'memberships.id'), '>', eb.tuple(createdAt, id)))
    .orderBy('memberships.createdAt')
    .orderBy('memberships.id')
    .limit(limit + 1)
    .execute();
  return createPage(
    rows,
    limit,
    (row) => [row.createdAt, row.id],
    (row): Membership => {
      const { userId, role, name, email } = row;
      return userId === null || name === null || email === null
        ? mapInviteRow(row)
        : { id: row.id, status: 'active', userId, role, name, email, createdAt: row.createdAt.toISOString() };
    },
  );
}
