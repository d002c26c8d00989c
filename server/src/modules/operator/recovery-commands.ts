import type { Command } from 'commander';

import { ConfigurationError } from '../../platform/startup/startup-errors';
import { retryFailedTasks } from '../../platform/tasks/failed-tasks';
import { markPostingNotCharged } from '../billing';
import { applyAction, previewAction, type AuditOptions, type Operation } from './actions';
import {
  createListParser,
  createOperatorNameOption,
  createReasonOption,
  parseId,
  parseTaskSelector,
} from './arguments';
import type { OperatorContext, OperatorRuntime } from './runtime';

/** Scripts run these, so they need only DATABASE_URL and ask for no confirmation. */
export function addRecoveryCommands(program: Command, { getDatabaseContext, printRows }: OperatorRuntime): void {
  function addCommand(name: string, description: string): Command {
    return program
      .command(name)
      .description(description)
      .option('--dry-run', 'show what would change, and change nothing')
      .addOption(createReasonOption())
      .addOption(createOperatorNameOption());
  }

  async function runAction(command: Command, operation: Operation<OperatorContext>): Promise<void> {
    const { dryRun, ...options } = command.opts<AuditOptions & { dryRun?: boolean }>();
    const entry = { ...options, command: command.name(), target: command.args.join(' ') };
    const context = getDatabaseContext();
    printRows([await (dryRun ? previewAction(context, operation) : applyAction(context, entry, operation))]);
  }

  addCommand('retry-tasks', 'make failed tasks due now, with new attempts')
    .argument('<taskIds...>', 'task ids, or "all"', createListParser(parseTaskSelector))
    .action((selectors: string[], _options, command: Command) =>
      runAction(command, async (transaction) => ({
        retriedTaskCount: await retryFailedTasks(
          transaction,
          selectors.includes('all') ? undefined : selectors.map(Number),
        ),
      })),
    );

  addCommand('release-payment', 'record that an unresolved charge never happened')
    .argument('<postingId>', 'from unresolved-payments', parseId)
    .action((postingId: string, _options, command: Command) =>
      runAction(command, async (transaction) => {
        if (await markPostingNotCharged(transaction, postingId)) return { releasedPostingId: postingId };
        throw new ConfigurationError(
          `postingId ${postingId} is not a pending Posting that has been reported to support`,
        );
      }),
    );
}
