import type { Context } from '../../platform/context';
import { signalChange } from '../changes';
import { enqueueNoticeMail, findOwner, type NoticeMail } from '../notifications';

/** Emails a decision of support to the owner, refreshes the team's open apps, and returns the owner's address. */
export async function enqueueOwnerNotice(
  transaction: Context,
  companyId: string,
  mail: Pick<NoticeMail, 'subject' | 'paragraphs' | 'quotes' | 'action'>,
): Promise<string | undefined> {
  const owner = await findOwner(transaction, companyId);
  const footnote = 'Reply to this email to reach our support team.';
  if (owner) await enqueueNoticeMail(transaction, { ...mail, to: owner.email, heading: mail.subject, footnote });
  signalChange(transaction, { companyId });
  return owner?.email;
}
