import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { createOwnerConflictError, lockActorUser } from '../companies';

/**
 * Deletes the user's row. Foreign keys delete the sessions, memberships and unread rows with it, and detach
 * the notes and messages, which then show as a former member's.
 */
export async function deleteUserAccount(context: Context, userId: string): Promise<void> {
  await runTransaction(context, async (transaction) => {
    const { membership } = await lockActorUser(transaction, userId);
    if (membership?.role === 'owner') throw createOwnerConflictError(userId);
    await transaction.database.deleteFrom('users').where('id', '=', userId).execute();
  });
}
