import type { Server } from '@hirebell/server/app';
import { pingDatabase } from '@hirebell/server/platform/database/connection';
import { millisecondsInHour } from 'date-fns/constants';

import { startBackend, type BackendOptions } from './backend';
import { prepareDatabase } from './database-admin';
import type { Ports } from './ports';
import { startStandIns, type StandIns } from './stand-ins';

/** A migrated database, the stand-ins and one backend instance. Development and tests use the same assembly. */
export interface Environment extends StandIns {
  databaseUrl: string;
  server: Server;
  /** Moves the clock, then runs the scheduled jobs. */
  advanceClock(durationHours: number): Promise<void>;
  /** Replaces the backend instance with a new one on the same ports. */
  restartBackend(overrides?: Partial<BackendOptions>): Promise<void>;
}

export async function startEnvironment(
  ports: Ports,
  stateDirectory: string,
  options: BackendOptions,
): Promise<Environment> {
  await prepareDatabase(options.databaseUrl);
  const standIns = await startStandIns(ports, stateDirectory);

  const environment: Environment = {
    ...standIns,
    databaseUrl: options.databaseUrl,
    server: await startBackend(standIns, options),
    async advanceClock(durationHours) {
      standIns.clock.advanceTime(Math.round(durationHours * millisecondsInHour));
      await environment.server.runScheduledJobs();
    },
    async restartBackend(overrides) {
      await environment.server.stop();
      environment.server = await startBackend(standIns, { ...options, ...overrides });
      // The round trip also lets HTTP clients in this process notice their closed keep-alive sockets.
      await pingDatabase(environment.server.context.database);
    },
    async stop() {
      await environment.server.stop();
      await standIns.stop();
    },
  };
  return environment;
}
