import { Registry } from 'prom-client';

import { buildServer } from './app';
import { createDependencies } from './dependencies';
import { serverModules } from './modules';
import { monitorServices, registerMetrics } from './modules/operations';
import { migrateDatabase } from './platform/database/migrate';
import { configSchema, parseEnvironment } from './platform/startup/config';
import { verifyBucket } from './platform/startup/file-stores';
import { loadSettingsFile } from './platform/startup/settings-files';
import { exitWithStartupError } from './platform/startup/startup-errors';

const SHUTDOWN_TIMEOUT_MS = 25_000;

async function main(): Promise<void> {
  loadSettingsFile();
  const config = parseEnvironment(configSchema);
  const metricsRegistry = new Registry();
  const adapters = createDependencies(config);
  const dependencies = monitorServices(adapters, metricsRegistry);
  const { database, logger, mailTransport } = dependencies;
  if (config.FILE_STORE_TYPE === 's3') await verifyBucket(adapters.fileStore);
  if (!config.PRIVACY_URL) logger.warn('PRIVACY_URL is not set; both app stores require a privacy policy');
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
