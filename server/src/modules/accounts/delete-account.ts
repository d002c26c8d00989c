import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { confirmPassword, createOwnerConflictError, enqueueDeletionNotice, lockActorUser } from '../companies';

/**
 * Deletes the user's row. Foreign keys delete the sessions, memberships and unread rows with it, and detach
 * the notes and messages, which then show as a former member's.
 */
export async function deleteUserAccount(context: Context, userId: string, password: string): Promise<void> {
  await confirmPassword(context, userId, password);

  await runTransaction(context, async (transaction) => {
    const { email, membership } = await lockActorUser(transaction, userId);
    if (membership?.role === 'owner') throw createOwnerConflictError(userId);
    await transaction.database.deleteFrom('users').where('id', '=', userId).execute();
    await enqueueDeletionNotice(transaction, {
      to: email,
      subject: 'Your Hirebell account was deleted',
      text: 'Your account and its personal details are erased. Notes that you wrote stay with your team, without your name.',
    });
  });
}
