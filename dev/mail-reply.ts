import { formatDate } from '@hirebell/contracts/dates';
import { createTransport, type SendMailOptions } from 'nodemailer';

import { LOOPBACK_HOST } from './ports';
import type { CapturedMail } from './smtp-sink';
import type { StandInOptions } from './stand-in-options';

type MailEnvironment = Pick<StandInOptions, 'ports'>;

/** Delivers to the backend's SMTP listener, and rejects with the listener's refusal. */
export async function deliverInboundMail({ ports }: MailEnvironment, mail: SendMailOptions): Promise<void> {
  await createTransport({ host: LOOPBACK_HOST, port: ports.inboundSmtp, ignoreTLS: true }).sendMail(mail);
}

/** Returns the envelope and the threading headers that a mail client gives a reply to `mail`. */
export function createReplyHeaders({ id, to, subject, parsed }: CapturedMail): SendMailOptions {
  const replyAddress = (parsed.replyTo ?? parsed.from)?.value[0]?.address;
  if (!replyAddress) throw new Error(`Mail ${id} has neither a Reply-To nor a From address`);
  return {
    envelope: { from: to, to: replyAddress },
    from: to,
    to: replyAddress,
    subject: subject.replace(/^(Re: )?/, 'Re: '),
    inReplyTo: parsed.messageId,
    references: [parsed.references ?? [], parsed.messageId ?? []].flat(),
  };
}

function quoteMail({ text, parsed: { date = new Date(), from } }: CapturedMail): string {
  const attribution = `On ${formatDate(date, 'UTC')} at ${formatDate(date, 'UTC', 'time')} ${from?.text} wrote:`;
  return `${attribution}\n\n${text.trimEnd().replace(/^/gm, '> ')}`;
}

/** Answers a captured mail as its recipient: with `text` above the quoted original, or with a complete raw email. */
export async function replyToMail(
  environment: MailEnvironment,
  mail: CapturedMail,
  reply: { text: string } | { raw: Buffer },
): Promise<void> {
  const headers = createReplyHeaders(mail);
  await deliverInboundMail(
    environment,
    'raw' in reply
      ? { envelope: headers.envelope, raw: reply.raw }
      : { ...headers, text: `${reply.text}\n\n${quoteMail(mail)}` },
  );
}
