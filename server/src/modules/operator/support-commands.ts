import { formatMoney } from '@hirebell/contracts/money';
import { parseMoney } from '@hirebell/contracts/money-input';
import type { Command } from 'commander';

import type { Context } from '../../platform/context';
import { ConfigurationError } from '../../platform/startup/startup-errors';
import { findPostingRow, requestRefund } from '../billing';
import { removeLostAds } from '../boards';
import {
  approveAdText,
  approveCompany,
  eraseCandidate,
  removeJob,
  restoreCompany,
  suspendCompany,
} from '../moderation';
import { applyAction, previewAction, type AuditOptions, type Operation } from './actions';
import { createListParser, createOperatorNameOption, createReasonOption, parseEmail, parseId } from './arguments';
import type { OperatorRuntime } from './runtime';

const EMAILED_REASON_DESCRIPTION = 'why; emailed to the owner, and kept in the audit log';
const REDACTED_EMAIL = '[email]';

interface SupportOptions extends AuditOptions {
  reason: string;
  yes?: boolean;
  amount?: string;
}

async function refundPosting(transaction: Context, postingId: string, amountText?: string) {
  const posting = await findPostingRow(transaction, postingId);
  if (!posting) throw new ConfigurationError(`Posting ${postingId} was not found`);
  const { companyId, jobId, total, currency, cardLast4 } = posting;
  const parsedAmount = amountText === undefined ? undefined : parseMoney(amountText, currency);
  if (parsedAmount && 'errorText' in parsedAmount)
    throw new ConfigurationError(`--amount "${amountText}" is invalid: ${parsedAmount.errorText}`);
  const amount = await requestRefund(transaction, postingId, parsedAmount?.minorUnits);
  return { refund: formatMoney(amount, currency), charge: formatMoney(total, currency), cardLast4, companyId, jobId };
}

export function addSupportCommands(program: Command, runtime: OperatorRuntime): void {
  function addCommand(name: string, description: string, reasonDescription?: string): Command {
    return program
      .command(name)
      .description(description)
      .addOption(createReasonOption(reasonDescription).makeOptionMandatory())
      .addOption(createOperatorNameOption())
      .option('--yes', 'apply the change without asking');
  }

  async function runAction(
    command: Command,
    operation: Operation<Context>,
    entryOverrides: { target?: string; reason?: string } = {},
  ): Promise<void> {
    const { yes, by, reason } = command.opts<SupportOptions>();
    const context = runtime.getServerContext();
    runtime.printRows([await previewAction(context, operation)]);
    if (!yes && !(await runtime.confirmChange())) return;

    const entry = { command: command.name(), target: command.processedArgs.join(' '), by, reason, ...entryOverrides };
    runtime.printRows([{ applied: await applyAction(context, entry, operation) }]);
    await context.revisionWriter.flushSubjects();
  }

  addCommand('remove-job', 'take a job off the listing and every board, for good', EMAILED_REASON_DESCRIPTION)
    .argument('<jobId>', 'from find-job or list-reports', parseId)
    .action((jobId: string, { reason }: SupportOptions, command: Command) =>
      runAction(command, (transaction) => removeJob(transaction, jobId, reason)),
    );

  addCommand('remove-lost-ads', 'after a restore, take the jobs that the backup lacks off the boards')
    .argument('<jobIds...>', 'the jobs distributed since the backup', createListParser(parseId))
    .action((jobIds: string[], _options, command: Command) =>
      runAction(command, (transaction) => removeLostAds(transaction, jobIds)),
    );

  const companyCommands = [
    [
      'suspend-company',
      'close its live jobs, and stop its posts, invites and messages',
      suspendCompany,
      EMAILED_REASON_DESCRIPTION,
    ],
    ['restore-company', 'end a suspension', restoreCompany],
    ['approve-company', 'lift its daily quotas', approveCompany],
  ] as const;
  for (const [name, description, changeStanding, reasonDescription] of companyCommands) {
    addCommand(name, description, reasonDescription)
      .argument('<companyId>', 'from find-company', parseId)
      .action((companyId: string, { reason }: SupportOptions, command: Command) =>
        runAction(command, (transaction) => changeStanding(transaction, companyId, reason)),
      );
  }

  addCommand('approve-ad', 'allow the exact text of a refused ad')
    .argument('<reviewId>', 'from list-reviews', parseId)
    .action((reviewId: string, _options, command: Command) =>
      runAction(command, (transaction) => approveAdText(transaction, reviewId)),
    );

  addCommand('refund-posting', 'refund a Posting in whole or part; its job is unchanged')
    .argument('<postingId>', 'from find-receipt', parseId)
    .option('--amount <amount>', 'in major units, such as 15.50 (default: all that is left)')
    .action((postingId: string, { amount }: SupportOptions, command: Command) =>
      runAction(command, (transaction) => refundPosting(transaction, postingId, amount), {
        target: `${postingId} ${amount ?? 'all'}`,
      }),
    );

  addCommand('erase-candidate', 'erase a candidate in every company, files included')
    .argument('<email>', 'the address that they applied with', parseEmail)
    .action((email: string, { reason }: SupportOptions, command: Command) =>
      runAction(command, (transaction) => eraseCandidate(transaction, email), {
        target: REDACTED_EMAIL,
        reason: reason.replace(/\S+@\S+/g, REDACTED_EMAIL),
      }),
    );
}
