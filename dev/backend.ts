import { join } from 'node:path';

import { createHttpBoardClient } from '@hirebell/server/adapters/board-client';
import { createDirectoryFileStore } from '@hirebell/server/adapters/directory-file-store';
import { createSmtpTransport } from '@hirebell/server/adapters/mail-transport';
import { buildServer, type Server } from '@hirebell/server/app';
import type { ServerDependencies, ServerSettings } from '@hirebell/server/platform/context';
import { createDatabase } from '@hirebell/server/platform/database/connection';
import { createLogger } from '@hirebell/server/platform/logger';

import { LOOPBACK_HOST } from './ports';
import type { StandIns } from './stand-ins';

const CONNECTION_LIMIT = 10;

export interface BackendOptions {
  databaseUrl: string;
  host?: string;
  port?: number;
  settings?: Partial<ServerSettings>;
  dependencies?: Partial<ServerDependencies>;
}

function createDevServerSettings({ ports, backendUrl }: Pick<StandIns, 'ports' | 'backendUrl'>): ServerSettings {
  return {
    publicUrl: backendUrl,
    appUrl: `http://localhost:${ports.app}`,
    signingSecret: 'development-signing-secret-not-for-production',
    trustedProxies: [],
    billingCurrency: 'USD',
    basePrice: 4900,
    seller: { name: 'Hirebell, Inc.', address: '100 Example Street, Denver, CO 80202' },
    mailDomain: 'mail.hirebell.test',
    supportEmail: 'support@hirebell.test',
    termsUrl: 'https://example.com/terms',
    privacyUrl: 'https://example.com/privacy',
    inboundSmtp: { host: LOOPBACK_HOST, port: ports.inboundSmtp },
  };
}

/** Starts the real server with the stand-ins as its dependencies. `stop` also closes its connections. */
export async function startBackend(standIns: StandIns, options: BackendOptions): Promise<Server> {
  const database = createDatabase(options.databaseUrl, CONNECTION_LIMIT);
  const mailTransport = createSmtpTransport(standIns.smtpSink.url);
  const server = await buildServer({
    settings: { ...createDevServerSettings(standIns), ...options.settings },
    logger: createLogger('error'),
    database,
    clock: standIns.clock,
    paymentGateway: standIns.paymentGateway,
    pushService: standIns.pushService,
    boardCatalog: standIns.boards.catalog,
    boardClient: createHttpBoardClient(standIns.clock),
    mailTransport,
    fileStore: createDirectoryFileStore(join(standIns.stateDirectory, 'files')),
    ...options.dependencies,
  });
  await server.start({ host: options.host ?? LOOPBACK_HOST, port: options.port ?? standIns.ports.backend });

  return {
    ...server,
    async stop() {
      await server.stop();
      mailTransport.close();
      await database.destroy();
    },
  };
}
