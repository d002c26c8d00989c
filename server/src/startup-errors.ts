import { getErrorCode, getErrorMessage } from './errors';

const DATABASE_URL_HINT = 'set DATABASE_URL=mysql://user:password@host:3306/database';

/** An invalid setting. Its message is shown to the operator without a stack. */
export class ConfigurationError extends Error {}

/** Returns one line for a start-up failure that the environment caused, or undefined for any other error. */
function describeStartupError(error: unknown, databaseUrl: string): string | undefined {
  if (error instanceof ConfigurationError) return error.message;
  const { host, username, pathname } = new URL(databaseUrl);
  switch (getErrorCode(error)) {
    case 'ECONNREFUSED':
    case 'ENOTFOUND':
    case 'EAI_AGAIN':
    case 'EHOSTUNREACH':
    case 'ETIMEDOUT':
      return `Cannot reach MySQL at ${host}: start it, or ${DATABASE_URL_HINT}`;
    case 'ER_ACCESS_DENIED_ERROR':
    case 'ER_ACCESS_DENIED_NO_PASSWORD_ERROR':
    case 'ER_DBACCESS_DENIED_ERROR':
      return `MySQL at ${host} refused the login of user "${username}" for database "${pathname.slice(1)}": ${DATABASE_URL_HINT}`;
    case 'ER_BAD_DB_ERROR':
      return `Database "${pathname.slice(1)}" does not exist at ${host}: create it, or ${DATABASE_URL_HINT}`;
    case 'EADDRINUSE':
      return `A port is in use (${getErrorMessage(error).split(' ').at(-1)}): stop the process that holds it, or set PORT`;
    default:
      return undefined;
  }
}

export function exitWithStartupError(error: unknown, databaseUrl = process.env.DATABASE_URL ?? ''): never {
  console.error(describeStartupError(error, databaseUrl) ?? error);
  process.exit(1);
}
