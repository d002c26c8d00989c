import type { Logger } from 'pino';

import type { BoardCatalog } from '../adapters/board-catalog';
import type { BoardClient } from '../adapters/board-client';
import type { Clock } from '../adapters/clock';
import type { FileStore } from '../adapters/file-store';
import type { MailTransport } from '../adapters/mail-transport';
import type { PaymentGateway } from '../adapters/payment-gateway';
import type { PushService } from '../adapters/push-service';
import type { Database } from './database/connection';
import type { QueueName } from './tasks/queues';

export interface ServerSettings {
  /** Origin of this server as candidates and the app reach it, without a trailing slash. */
  publicUrl: string;
  /** Origin of the app's web build: the target of links in emails, and the only origin that CORS allows. */
  appUrl: string;
  signingSecret: string;
  /** Addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  trustedProxies: string[];
  billingCurrency: string;
  /** Price of a standard post in minor units of `billingCurrency`. */
  basePrice: number;
  /** The business that runs this server, as receipts and statements name it. */
  seller: { name: string; address?: string; taxId?: string };
  /** Domain of every sender and relay address. */
  mailDomain: string;
  supportEmail: string;
  termsUrl?: string;
  privacyUrl?: string;
  inboundSmtp: { host: string; port: number; tls?: { key: Buffer; cert: Buffer } };
}

export interface ServerDependencies {
  settings: ServerSettings;
  logger: Logger;
  database: Database;
  clock: Clock;
  paymentGateway: PaymentGateway;
  pushService: PushService;
  boardCatalog: BoardCatalog;
  boardClient: BoardClient;
  mailTransport: MailTransport;
  fileStore: FileStore;
}

/**
 * The payload of each event. A module declares the events that it publishes, to reach the modules that import it
 * without an import cycle. In the other direction, a module calls a function.
 */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface ServerEvents {}

/** The first parameter of every operation. Inside runTransaction(), `database` is the transaction. */
export interface Context extends ServerDependencies {
  /** Calls `callback` after the current transaction commits, or immediately outside a transaction. */
  runAfterCommit(callback: () => void): void;
  /** Makes this instance's worker poll `queue` now. */
  notifyWorker(queue: QueueName): void;
  eventHandlers: EventHandlers[];
}

export type EventHandlers = {
  [Name in keyof ServerEvents]?: (transaction: Context, payload: ServerEvents[Name]) => Promise<void>;
};
