import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST } from './ports';

const UNKNOWN_USER_RESPONSE = { responseCode: 550, text: '5.1.1 User unknown' };

export interface CapturedMail {
  id: string;
  /** The envelope recipient. */
  to: string;
  envelopeSender: string;
  subject: string;
  text: string;
  parsed: ParsedMail;
}

/** An SMTP server that keeps every message in memory and delivers none. */
export class SmtpSink {
  readonly mails: CapturedMail[] = [];
  /** Recipients that RCPT TO refuses as unknown users. */
  readonly refusedAddresses = new Set<string>();
  /** For a recipient, the subject of a mail that is accepted but left out of `mails`. */
  readonly discardedSubjects = new Map<string, string>();
  /** While set, every RCPT TO gets this response, as from a server with a fault of its own. */
  failureResponse: { responseCode: number; text: string } | undefined;
  readonly url: string;
  private server: SMTPServer | undefined;

  constructor(private readonly port: number) {
    this.url = `smtp://${LOOPBACK_HOST}:${port}`;
  }

  async start(): Promise<void> {
    const server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onRcptTo: ({ address }, _session, callback) => {
        const response = this.failureResponse ?? (this.refusedAddresses.has(address) && UNKNOWN_USER_RESPONSE);
        callback(response ? Object.assign(new Error(response.text), { responseCode: response.responseCode }) : null);
      },
      onData: (stream, { envelope }, callback) => {
        simpleParser(stream).then((parsed) => {
          const envelopeSender = envelope.mailFrom ? envelope.mailFrom.address : '';
          for (const { address } of envelope.rcptTo) {
            if (parsed.subject && this.discardedSubjects.get(address) === parsed.subject) continue;
            this.mails.push({
              id: randomUUID(),
              to: address,
              envelopeSender,
              subject: parsed.subject ?? '',
              text: parsed.text ?? '',
              parsed,
            });
          }
          callback();
        }, callback);
      },
    });
    // A client that disconnects mid-message is not a failure of the sink.
    server.on('error', () => undefined);
    await once(server.listen(this.port, LOOPBACK_HOST), 'listening');
    this.server = server;
  }

  async stop(): Promise<void> {
    const { server } = this;
    this.server = undefined;
    if (server) await new Promise<void>((resolve) => server.close(() => resolve()));
  }
}
