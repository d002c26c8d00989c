import { SMTPServer, type SMTPServerAddress, type SMTPServerDataStream, type SMTPServerEnvelope } from 'smtp-server';

import type { Context } from '../../platform/context';
import { getRedactedErrorMessage } from '../../platform/errors';
import { highMemoryLimit } from '../../platform/uploads/memory-limit';
import { processUpload } from '../../platform/uploads/process-upload';
import { findMailbox, ReceivedMail, SmtpRefusal, type Mailbox } from './mailboxes';

const MAX_MAIL_BYTES = 25 * 1024 * 1024;
const MAX_CLIENTS = 200;
const MAX_RECIPIENTS = 10;
const CLOSE_TIMEOUT_MS = 5000;

/** SMTP allows no response before the end of the data, so an oversized email is read and discarded. */
async function* readMailChunks(stream: SMTPServerDataStream): AsyncIterable<Buffer> {
  for await (const chunk of stream as AsyncIterable<Buffer>) {
    if (!stream.sizeExceeded) yield chunk;
  }
  if (stream.sizeExceeded) throw new SmtpRefusal(552, `Message exceeds the limit of ${MAX_MAIL_BYTES} bytes`);
}

class MailReceiver {
  private readonly mailboxes = new WeakMap<SMTPServerAddress, Mailbox>();

  constructor(private readonly context: Context) {}

  async acceptRecipient(recipient: SMTPServerAddress): Promise<void> {
    const mailbox = await findMailbox(this.context, recipient.address);
    if (!mailbox) throw new SmtpRefusal(550, 'No such recipient');
    this.mailboxes.set(recipient, mailbox);
  }

  acceptData(stream: SMTPServerDataStream, envelope: SMTPServerEnvelope): Promise<void> {
    return processUpload(readMailChunks(stream), (source) => this.storeMail(source, envelope), highMemoryLimit);
  }

  private async storeMail(source: Buffer, { mailFrom, rcptTo }: SMTPServerEnvelope) {
    const mail = new ReceivedMail(source, mailFrom ? mailFrom.address : '');
    for (const recipient of rcptTo) await this.mailboxes.get(recipient)?.(mail);
  }
}

/** Accepts mail for Hirebell's own addresses only. Returns the function that stops the listener. */
export async function startSmtpListener(context: Context): Promise<() => Promise<void>> {
  const { logger, settings } = context;
  const { host, port, tls } = settings.inboundSmtp;
  const receiver = new MailReceiver(context);

  function sendResponse(operation: Promise<void>, callback: (error?: Error) => void): void {
    operation.then(
      () => callback(),
      (error: unknown) => {
        if (error instanceof SmtpRefusal) return callback(error);
        logger.warn({ errorMessage: getRedactedErrorMessage(error) }, 'Inbound mail was deferred');
        callback(new SmtpRefusal(451, 'Local error; try again later'));
      },
    );
  }

  const server = new SMTPServer({
    ...tls,
    name: settings.mailDomain,
    // Without a certificate, smtp-server would offer STARTTLS with its own published key.
    disabledCommands: tls ? ['AUTH'] : ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    size: MAX_MAIL_BYTES,
    maxClients: MAX_CLIENTS,
    maxRecipients: MAX_RECIPIENTS,
    closeTimeout: CLOSE_TIMEOUT_MS,
    onRcptTo: (recipient, _session, callback) => sendResponse(receiver.acceptRecipient(recipient), callback),
    onData: (stream, { envelope }, callback) => sendResponse(receiver.acceptData(stream, envelope), callback),
  });
  await new Promise<void>((resolve, reject) => server.once('error', reject).listen(port, host, resolve));
  server.on('error', (error) => logger.info({ err: error }, 'Inbound SMTP connection failed'));
  return () => new Promise((resolve) => server.close(() => resolve()));
}
