import { isUtf8 } from 'node:buffer';
import { existsSync, readFileSync } from 'node:fs';

import dotenv from 'dotenv';

import { ConfigurationError } from './startup-errors';

/** Reads a file that the operator edits, without its byte order mark. */
export function readUtf8File(filePath: string): string {
  const content = readFileSync(filePath);
  // ASCII text in UTF-16 is valid UTF-8, with a NUL beside each character.
  if (!isUtf8(content) || content.includes(0))
    throw new ConfigurationError(`${filePath} has another text encoding: save it as UTF-8`);
  return new TextDecoder().decode(content);
}

/** Adds the variables of an optional .env file to process.env. A variable that is already set keeps its value. */
export function loadSettingsFile(filePath = 'server/.env'): void {
  // The parser of Node.js 20 silently drops the variable that follows a line of spaces.
  if (existsSync(filePath)) dotenv.populate(process.env, dotenv.parse(readUtf8File(filePath)));
}
