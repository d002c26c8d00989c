import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';

import { Registry } from 'prom-client';

import { loadBoardCatalog } from './adapters/board-catalog';
import { createHttpBoardClient } from './adapters/board-client';
import { systemClock } from './adapters/clock';
import { createHttpPaymentGateway } from './adapters/http-payment-gateway';
import { createHyperswitchGateway } from './adapters/hyperswitch-gateway';
import { createSmtpTransport } from './adapters/mail-transport';
import { createPushRelayService } from './adapters/push-relay';
import { buildServer } from './app';
import { serverModules } from './modules';
import { monitorServices, registerMetrics } from './modules/operations';
import type { ServerDependencies } from './platform/context';
import { createDatabase } from './platform/database/connection';
import { migrateDatabase } from './platform/database/migrate';
import { createBufferedDestination, createLogger } from './platform/logger';
import { configSchema, parseEnvironment, type Config } from './platform/startup/config';
import { createFileStore, verifyBucket } from './platform/startup/file-stores';
import { loadSettingsFile } from './platform/startup/settings-files';
import { exitWithStartupError, loadSetting } from './platform/startup/startup-errors';

const SHUTDOWN_TIMEOUT_MS = 25_000;
const PAYMENT_GATEWAY_FACTORIES = { hyperswitch: createHyperswitchGateway, custom: createHttpPaymentGateway };

function loadInboundTls({ INBOUND_SMTP_KEY_FILE: keyFile, INBOUND_SMTP_CERT_FILE: certFile }: Config) {
  if (!keyFile || !certFile) return undefined;
  const tls = { key: readFileSync(keyFile), cert: readFileSync(certFile) };
  // Throws unless the files are a matching PEM pair.
  createSecureContext(tls);
  return tls;
}

function createDependencies(config: Config): ServerDependencies {
  const fileStore = createFileStore(config);
  const boardCatalog = loadSetting('BOARD_CATALOG_FILE', () => loadBoardCatalog(config.BOARD_CATALOG_FILE));
  const tls = loadSetting('INBOUND_SMTP_KEY_FILE and INBOUND_SMTP_CERT_FILE', () => loadInboundTls(config));
  const database = createDatabase(config.DATABASE_URL, config.DATABASE_CONNECTION_LIMIT);
  return {
    settings: {
      publicUrl: config.PUBLIC_URL,
      appUrl: config.APP_URL,
      signingSecret: config.SIGNING_SECRET,
      trustedProxies: config.TRUSTED_PROXIES,
      billingCurrency: config.BILLING_CURRENCY,
      basePrice: config.BASE_PRICE,
      seller: { name: config.SELLER_NAME, address: config.SELLER_ADDRESS, taxId: config.SELLER_TAX_ID },
      mailDomain: config.MAIL_DOMAIN,
      supportEmail: config.SUPPORT_EMAIL,
      inboundSmtp: { host: config.INBOUND_SMTP_HOST, port: config.INBOUND_SMTP_PORT, tls },
    },
    logger: createLogger(config.LOG_LEVEL, createBufferedDestination()),
    database,
    clock: systemClock,
    paymentGateway: PAYMENT_GATEWAY_FACTORIES[config.PAYMENT_GATEWAY_TYPE]({
      url: config.PAYMENT_GATEWAY_URL,
      apiKey: config.PAYMENT_GATEWAY_API_KEY,
    }),
    pushService: createPushRelayService({ url: config.PUSH_RELAY_URL, iosBundleId: config.IOS_BUNDLE_ID, database }),
    boardCatalog,
    boardClient: createHttpBoardClient(systemClock),
    mailTransport: createSmtpTransport(config.SMTP_URL),
    fileStore,
  };
}

async function main(): Promise<void> {
  loadSettingsFile();
  const config = parseEnvironment(configSchema);
  const metricsRegistry = new Registry();
  const adapters = createDependencies(config);
  const dependencies = monitorServices(adapters, metricsRegistry);
  const { database, logger, mailTransport } = dependencies;
  if (config.FILE_STORE_TYPE === 's3') await verifyBucket(adapters.fileStore);
  await migrateDatabase(database, serverModules);
  const server = await buildServer(dependencies);
  if (config.METRICS_PORT)
    registerMetrics(server, metricsRegistry, { host: config.METRICS_HOST, port: config.METRICS_PORT });

  function exitWithFatalError(error: unknown): never {
    logger.fatal({ err: error }, 'Process is exiting');
    process.exit(1);
  }

  async function stopProcess(signal: string): Promise<void> {
    logger.info({ signal }, 'Shutdown started');
    // A task that is interrupted at the timeout reruns when its lease ends.
    setTimeout(() => exitWithFatalError(new Error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`)), SHUTDOWN_TIMEOUT_MS);
    await server.stop();
    mailTransport.close();
    await database.destroy();
    process.exit(0);
  }

  let shutdown: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (shutdown ??= stopProcess(signal)));
  // Node.js would print every property of the error, and a driver error holds its SQL text with the bound values.
  process.on('uncaughtException', exitWithFatalError);
  // Generating the OpenAPI document blocks the event loop for about 100 ms, so it is cached before the first request.
  await server.app.ready();
  server.app.swagger();
  await server.start({ host: config.HOST, port: config.PORT });
  // Written at every LOG_LEVEL, so that a supervisor can wait for it.
  logger
    .child({}, { level: 'info' })
    .info({ port: config.PORT, inboundSmtpPort: config.INBOUND_SMTP_PORT }, 'Server started');
}

await main().catch((error: unknown) => exitWithStartupError(error));
