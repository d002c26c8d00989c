import { existsSync } from 'node:fs';
import { createInterface } from 'node:readline/promises';

import { z } from 'zod';

import { systemClock } from './adapters/clock';
import { createContext } from './app';
import { createDependencies } from './dependencies';
import { createOperatorProgram } from './modules/operator';
import { createDatabase, type Database } from './platform/database/connection';
import { getErrorCode, getErrorMessage } from './platform/errors';
import { HttpError } from './platform/http/http-error';
import { configSchema, databaseUrlSchema, parseEnvironment } from './platform/startup/config';
import { loadSettingsFile } from './platform/startup/settings-files';
import { ConfigurationError, exitWithStartupError } from './platform/startup/startup-errors';

/** The EnvironmentFile of the systemd unit, which a login shell does not load. */
const SYSTEMD_SETTINGS_FILE = '/etc/hirebell/server.env';

function loadSettings(settingsFile: string | undefined): void {
  if (settingsFile && !existsSync(settingsFile))
    throw new ConfigurationError(`--settings-file ${settingsFile} does not exist or is not accessible`);
  loadSettingsFile(settingsFile);
  if (!settingsFile && !process.env.DATABASE_URL) loadSettingsFile(SYSTEMD_SETTINGS_FILE);
}

async function confirmChange(): Promise<boolean> {
  if (!process.stdin.isTTY) {
    console.error('Nothing was changed. Add --yes to apply it.');
    return false;
  }
  const terminal = createInterface({ input: process.stdin, output: process.stderr });
  const answer = await terminal.question('Apply this change? [y/N] ').finally(() => terminal.close());
  return /^y(es)?$/i.test(answer.trim());
}

async function main(): Promise<void> {
  let database: Database | undefined;
  const program = createOperatorProgram({
    getDatabaseContext() {
      database = createDatabase(parseEnvironment(z.object({ DATABASE_URL: databaseUrlSchema })).DATABASE_URL, 1);
      return { database, clock: systemClock };
    },
    getServerContext() {
      const dependencies = createDependencies(parseEnvironment(configSchema));
      ({ database } = dependencies);
      // This process has no workers: the server's find each task at their next poll.
      return createContext(dependencies, () => undefined);
    },
    printRows(rows) {
      for (const row of rows) console.log(JSON.stringify(row));
    },
    confirmChange,
  });
  await program
    .option('--settings-file <path>', `the server’s settings (default: server/.env, then ${SYSTEMD_SETTINGS_FILE})`)
    .hook('preAction', () => loadSettings(program.opts<{ settingsFile?: string }>().settingsFile))
    .parseAsync();
  await database?.destroy();
}

await main().catch((error: unknown) => {
  const isExpected = error instanceof HttpError || getErrorCode(error) === 'EACCES';
  exitWithStartupError(isExpected ? new ConfigurationError(getErrorMessage(error)) : error);
});
