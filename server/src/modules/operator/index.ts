import { Command } from 'commander';

import type { ServerModule } from '../../platform/server-module';
import { addFileCommands } from './file-commands';
import { addLookupCommands } from './lookup-commands';
import { operatorMigrations } from './migrations';
import { addRecoveryCommands } from './recovery-commands';
import type { OperatorRuntime } from './runtime';
import { addSupportCommands } from './support-commands';

export const operatorModule: ServerModule = { migrations: operatorMigrations };

export function createOperatorProgram(runtime: OperatorRuntime): Command {
  const program = new Command('operator')
    .description('Support and recovery commands of Hirebell. Each prints JSON lines.')
    .showHelpAfterError();
  addLookupCommands(program.commandsGroup('Look up:'), runtime);
  addSupportCommands(program.commandsGroup('Change, after a preview:'), runtime);
  addRecoveryCommands(program.commandsGroup('Change at once:'), runtime);
  addFileCommands(program.commandsGroup('Files:'), runtime);
  return program;
}
