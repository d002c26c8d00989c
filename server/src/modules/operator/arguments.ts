import { userInfo } from 'node:os';

import { emailSchema, idSchema } from '@hirebell/contracts/common';
import { InvalidArgumentError, Option } from 'commander';
import { z } from 'zod';

function createParser<Value>(schema: z.ZodType<Value>, expectedForm: string): (text: string) => Value {
  return (text) => {
    const result = schema.safeParse(text.trim());
    if (!result.success) throw new InvalidArgumentError(`Expected ${expectedForm}.`);
    return result.data;
  };
}

export const parseId = createParser(idSchema, 'a UUID');
export const parseEmail = createParser(emailSchema, 'an email address');
export const parseText = createParser(z.string().min(1).max(1000), '1 to 1000 characters');
export const parseTaskSelector = createParser(z.string().regex(/^(?:all|\d+)$/), '"all" or a task id');

/** Returns the parser of a variadic argument. */
export function createListParser(parseItem: (text: string) => string) {
  return (text: string, previousItems: string[] = []) => [...previousItems, parseItem(text)];
}

export function createReasonOption(description = 'why, for the audit log'): Option {
  return new Option('--reason <text>', description).argParser(parseText);
}

export function createOperatorNameOption(): Option {
  return new Option('--by <name>', 'who, for the audit log (default: the login name)')
    .env('SUDO_USER')
    .argParser(parseText);
}

export function getLoginName(): string {
  try {
    return userInfo().username;
  } catch {
    // A container can run under a user id that has no account.
    return `uid ${process.getuid?.()}`;
  }
}
