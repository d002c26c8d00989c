import { createOperatorProgram } from '@hirebell/server/modules/operator/index';

/** Runs an operator command in this process, declines its confirmation, and returns the rows that it prints. */
export async function runOperator(environment, ...commandArguments) {
  const getContext = () => environment.server.context;
  const rows = [];
  await createOperatorProgram({
    getDatabaseContext: getContext,
    getServerContext: getContext,
    printRows: (printedRows) => rows.push(...JSON.parse(JSON.stringify(printedRows))),
    confirmChange: async () => false,
  }).parseAsync(commandArguments, { from: 'user' });
  return rows;
}

/** Applies a command, and returns what it changed. */
export async function applyOperatorCommand(environment, command, target, ...options) {
  const rows = await runOperator(environment, command, target, '--yes', '--reason', 'Asked for it', ...options);
  return rows.at(-1).applied;
}
