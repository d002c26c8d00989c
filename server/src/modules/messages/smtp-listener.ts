import { Readable } from 'node:stream';

import { millisecondsInDay } from 'date-fns/constants';
import { SMTPServer, type SMTPServerAddress, type SMTPServerDataStream, type SMTPServerEnvelope } from 'smtp-server';

import type { Context } from '../../context';
import { getErrorMessage } from '../../errors';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit';
import { findMailDestination, receiveMail, type MailDestination } from './inbound-mail';
import { parseInboundMail } from './mail-parsing';

const MAX_MAIL_BYTES = 25 * 1024 * 1024;
/** Across all connections of one instance. */
const MAX_BUFFERED_BYTES = 2 * MAX_MAIL_BYTES;
const MAX_CLIENTS = 200;
const MAX_RECIPIENTS = 10;
const CLOSE_TIMEOUT_MS = 5000;
const MAIL_COUNT_LIMIT: RateLimit = { name: 'inbound_mails', maxCount: 200, windowMs: millisecondsInDay };
const MAIL_SIZE_LIMIT: RateLimit = { name: 'inbound_kilobytes', maxCount: 200 * 1024, windowMs: millisecondsInDay };

/** An expected refusal. After a 4xx code the sending server tries again; after a 5xx code it tells the author. */
class SmtpRefusal extends Error {
  constructor(
    readonly responseCode: number,
    message: string,
  ) {
    super(message);
  }
}

class MailReceiver {
  private readonly destinations = new WeakMap<SMTPServerAddress, MailDestination>();
  private bufferedByteCount = 0;

  constructor(private readonly context: Context) {}

  async acceptRecipient(recipient: SMTPServerAddress): Promise<void> {
    const destination = await findMailDestination(this.context, recipient.address);
    if (!destination) throw new SmtpRefusal(550, 'No such recipient');
    this.destinations.set(recipient, destination);
  }

  async acceptData(stream: SMTPServerDataStream, envelope: SMTPServerEnvelope): Promise<void> {
    const chunks: Buffer[] = [];
    const releaseChunks = () => {
      for (const chunk of chunks.splice(0)) this.bufferedByteCount -= chunk.length;
    };
    let isDiscarded = false;
    try {
      // SMTP allows no response before the end of the data, so a refused email is read and discarded.
      for await (const chunk of stream as AsyncIterable<Buffer>) {
        chunks.push(chunk);
        this.bufferedByteCount += chunk.length;
        isDiscarded ||= stream.sizeExceeded || this.bufferedByteCount > MAX_BUFFERED_BYTES;
        if (isDiscarded) releaseChunks();
      }
      if (stream.sizeExceeded) throw new SmtpRefusal(552, `Message exceeds the limit of ${MAX_MAIL_BYTES} bytes`);
      if (isDiscarded) throw new SmtpRefusal(452, 'Too many large messages are in progress; try again later');
      await this.storeMail(chunks, stream.byteLength, envelope);
    } finally {
      releaseChunks();
    }
  }

  private async storeMail(chunks: Buffer[], byteCount: number, { mailFrom, rcptTo }: SMTPServerEnvelope) {
    const destinations = rcptTo.flatMap((recipient) => this.destinations.get(recipient) ?? []);
    for (const { applicantId } of destinations) {
      const isWithinLimits =
        (await consumeRateLimit(this.context, MAIL_COUNT_LIMIT, applicantId)) &&
        (await consumeRateLimit(this.context, MAIL_SIZE_LIMIT, applicantId, Math.ceil(byteCount / 1024)));
      if (!isWithinLimits) throw new SmtpRefusal(450, 'The recipient has reached its daily limit; try again later');
    }

    const hasNullSender = !mailFrom || mailFrom.address === '';
    const mail = await parseInboundMail(Readable.from(chunks), hasNullSender).catch((error: unknown) => {
      throw new SmtpRefusal(554, `Message could not be parsed: ${getErrorMessage(error)}`);
    });
    for (const destination of destinations) await receiveMail(this.context, destination, mail);
  }
}

/** Accepts mail for relay addresses only, and forwards none. Returns the function that stops the listener. */
export async function startSmtpListener(context: Context): Promise<() => Promise<void>> {
  const { logger, settings } = context;
  const { host, port, tls } = settings.inboundSmtp;
  const receiver = new MailReceiver(context);

  function sendResponse(operation: Promise<void>, callback: (error?: Error) => void): void {
    operation.then(
      () => callback(),
      (error: unknown) => {
        if (error instanceof SmtpRefusal) return callback(error);
        logger.warn({ errorMessage: getErrorMessage(error) }, 'Inbound mail was deferred');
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
