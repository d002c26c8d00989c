import { millisecondsInDay } from 'date-fns/constants';
import pLimit from 'p-limit';
import { SMTPServer, type SMTPServerAddress, type SMTPServerDataStream, type SMTPServerEnvelope } from 'smtp-server';

import type { Context } from '../../platform/context';
import { getErrorMessage } from '../../platform/errors';
import { consumeRateLimit, type RateLimit } from '../../platform/http/rate-limit';
import { processUpload } from '../../platform/uploads/process-upload';
import { signalChange } from '../changes';
import { findMailDestination, receiveMail, type MailDestination } from './inbound-mail';
import { parseInboundMail } from './mail-parsing';

const MAX_MAIL_BYTES = 25 * 1024 * 1024;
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

/** SMTP allows no response before the end of the data, so an oversized email is read and discarded. */
async function* readMailChunks(stream: SMTPServerDataStream): AsyncIterable<Buffer> {
  for await (const chunk of stream as AsyncIterable<Buffer>) {
    if (!stream.sizeExceeded) yield chunk;
  }
  if (stream.sizeExceeded) throw new SmtpRefusal(552, `Message exceeds the limit of ${MAX_MAIL_BYTES} bytes`);
}

class MailReceiver {
  private readonly destinations = new WeakMap<SMTPServerAddress, MailDestination>();
  /** The parser holds several copies of an email, so parsing one large email at a time bounds the memory. */
  private readonly largeMailLimit = pLimit(1);

  constructor(private readonly context: Context) {}

  async acceptRecipient(recipient: SMTPServerAddress): Promise<void> {
    const destination = await findMailDestination(this.context, recipient.address);
    if (!destination) throw new SmtpRefusal(550, 'No such recipient');
    this.destinations.set(recipient, destination);
  }

  acceptData(stream: SMTPServerDataStream, envelope: SMTPServerEnvelope): Promise<void> {
    return processUpload(readMailChunks(stream), (source) => this.storeMail(source, envelope), this.largeMailLimit);
  }

  private async storeMail(source: Buffer, { mailFrom, rcptTo }: SMTPServerEnvelope) {
    const destinations = rcptTo.flatMap((recipient) => this.destinations.get(recipient) ?? []);
    for (const { applicantId } of destinations) {
      const isWithinLimits =
        (await consumeRateLimit(this.context, MAIL_COUNT_LIMIT, applicantId)) &&
        (await consumeRateLimit(this.context, MAIL_SIZE_LIMIT, applicantId, Math.ceil(source.length / 1024)));
      if (!isWithinLimits) throw new SmtpRefusal(450, 'The recipient has reached its daily limit; try again later');
    }

    const hasNullSender = !mailFrom || mailFrom.address === '';
    const mail = await parseInboundMail(source, hasNullSender).catch((error: unknown) => {
      throw new SmtpRefusal(554, `Message could not be parsed: ${getErrorMessage(error)}`);
    });
    for (const destination of destinations) {
      await receiveMail(this.context, destination, mail);
      signalChange(this.context, destination);
    }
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
