import { z } from 'zod';

import { systemClock } from './adapters/clock';
import { databaseUrlSchema, parseEnvironment } from './config';
import { createDatabase } from './database/connection';
import { listFailedTasks, listStuckPayments, retryFailedTasks } from './modules/operations/operator-queries';
import { ConfigurationError, exitWithStartupError } from './startup-errors';

const USAGE = 'Usage: npm run operator -- failed-tasks | retry-tasks all | retry-tasks <id>... | stuck-payments';

const taskIdsSchema = z.array(z.coerce.number().int().positive()).min(1);

function printRows(rows: object[]): void {
  for (const row of rows) console.log(JSON.stringify(row));
}

async function main(): Promise<void> {
  const [command, ...commandArguments] = process.argv.slice(2);
  const { DATABASE_URL } = parseEnvironment(z.object({ DATABASE_URL: databaseUrlSchema }));
  const context = { database: createDatabase(DATABASE_URL, 1), clock: systemClock };
  const taskIds = taskIdsSchema.safeParse(commandArguments).data;

  if (command === 'failed-tasks') printRows(await listFailedTasks(context));
  else if (command === 'stuck-payments') printRows(await listStuckPayments(context));
  else if (command === 'retry-tasks' && (taskIds || commandArguments.join() === 'all')) {
    printRows([{ retriedTaskCount: await retryFailedTasks(context, taskIds) }]);
  } else throw new ConfigurationError(USAGE);

  await context.database.destroy();
}

await main().catch((error: unknown) => exitWithStartupError(error));
