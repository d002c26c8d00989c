import { idSchema } from '@hirebell/contracts/common';
import { z } from 'zod';

import { systemClock } from './adapters/clock';
import { markPostingNotCharged } from './modules/billing';
import { listStuckPayments } from './modules/operations';
import { createDatabase } from './platform/database/connection';
import { databaseUrlSchema, parseEnvironment } from './platform/startup/config';
import { loadSettingsFile } from './platform/startup/settings-files';
import { ConfigurationError, exitWithStartupError } from './platform/startup/startup-errors';
import { listFailedTasks, retryFailedTasks, type OperatorContext } from './platform/tasks/failed-tasks';

const USAGE = `Usage: npm run operator -- <command>
  failed-tasks
  retry-tasks all | <taskId>...
  stuck-payments
  release-payment <postingId>`;

function parseArguments<Schema extends z.ZodType>(schema: Schema, commandArguments: string[]): z.output<Schema> {
  const result = schema.safeParse(commandArguments);
  if (!result.success) throw new ConfigurationError(USAGE);
  return result.data;
}

async function runCommand(context: OperatorContext, [command, ...commandArguments]: string[]): Promise<object[]> {
  switch (command) {
    case 'failed-tasks':
      return listFailedTasks(context);
    case 'retry-tasks': {
      const taskIds =
        commandArguments.join() === 'all'
          ? undefined
          : parseArguments(z.array(z.coerce.number().int()).min(1), commandArguments);
      return [{ retriedTaskCount: await retryFailedTasks(context, taskIds) }];
    }
    case 'stuck-payments':
      return listStuckPayments(context);
    case 'release-payment': {
      const [postingId] = parseArguments(z.tuple([idSchema]), commandArguments);
      if (await markPostingNotCharged(context, postingId)) return [{ releasedPostingId: postingId }];
      throw new ConfigurationError(`postingId ${postingId} is not a pending Posting that has been reported to support`);
    }
    default:
      throw new ConfigurationError(USAGE);
  }
}

async function main(): Promise<void> {
  loadSettingsFile();
  const { DATABASE_URL } = parseEnvironment(z.object({ DATABASE_URL: databaseUrlSchema }));
  const database = createDatabase(DATABASE_URL, 1);
  for (const row of await runCommand({ database, clock: systemClock }, process.argv.slice(2)))
    console.log(JSON.stringify(row));
  await database.destroy();
}

await main().catch((error: unknown) => exitWithStartupError(error));
