import { getErrorCode, getErrorMessage } from '../errors';

const DATABASE_URL_HINT = 'set DATABASE_URL=mysql://user:password@host:3306/database';

/** An invalid setting. Its message is shown to the operator without a stack. */
export class ConfigurationError extends Error {}

export function throwSettingError(settingName: string, cause: unknown): never {
  throw new ConfigurationError(`Cannot use ${settingName}: ${getErrorMessage(cause)}`);
}

/** Reports a failure of `load` as an error of the named setting. */
export function loadSetting<Value>(settingName: string, load: () => Value): Value {
  try {
    return load();
  } catch (error) {
    throwSettingError(settingName, error);
  }
}

function describeListenError(error: Error): string | undefined {
  if (!('syscall' in error) || error.syscall !== 'listen') return undefined;
  const address = error.message.split(' ').at(-1);
  return getErrorCode(error) === 'EADDRINUSE'
    ? `A port is in use (${address}): stop the process that holds it, or change PORT (INBOUND_SMTP_PORT for the production mail listener, METRICS_PORT for metrics)`
    : `Cannot listen on ${address} (${getErrorCode(error)}): check HOST, PORT, INBOUND_SMTP_HOST, INBOUND_SMTP_PORT, METRICS_HOST and METRICS_PORT`;
}

/** Start-up reports an unreachable bucket as a ConfigurationError, so any other connection error is MySQL's. */
function describeDatabaseError(error: Error, databaseUrl: string): string | undefined {
  if (!URL.canParse(databaseUrl)) return undefined;
  const { host, username, pathname } = new URL(databaseUrl);
  switch (getErrorCode(error)) {
    case 'ECONNREFUSED':
    case 'ECONNRESET':
    case 'ENOTFOUND':
    case 'EAI_AGAIN':
    case 'EHOSTUNREACH':
    case 'ENETUNREACH':
    case 'ETIMEDOUT':
    case 'PROTOCOL_CONNECTION_LOST':
      return `Cannot reach MySQL at ${host}: start it, or ${DATABASE_URL_HINT}`;
    case 'ER_PLUGIN_IS_NOT_LOADED': // MySQL 8.4 answers some unknown users with it.
    case 'ER_ACCESS_DENIED_ERROR':
    case 'ER_ACCESS_DENIED_NO_PASSWORD_ERROR':
    case 'ER_DBACCESS_DENIED_ERROR':
      return `MySQL at ${host} refused the login of user "${username}" for database "${pathname.slice(1)}": ${DATABASE_URL_HINT}`;
    case 'PUBLIC_KEY_RETRIEVAL_NOT_ALLOWED':
      return `MySQL at ${host} needs TLS for a password login: append ?ssl={"verifyIdentity":true} to DATABASE_URL`;
    case 'ER_BAD_DB_ERROR':
      return `Database "${pathname.slice(1)}" does not exist at ${host}: create it, or ${DATABASE_URL_HINT}`;
    default:
      // mysql2 sets `sqlState` on a server error and `fatal` on a connection error, such as a failed TLS handshake.
      return 'sqlState' in error || 'fatal' in error ? `MySQL at ${host} failed: ${getErrorMessage(error)}` : undefined;
  }
}

/** Returns one line for a start-up failure that the environment caused, or undefined for any other error. */
function describeStartupError(error: unknown, databaseUrl: string): string | undefined {
  if (error instanceof ConfigurationError) return error.message;
  return error instanceof Error ? (describeListenError(error) ?? describeDatabaseError(error, databaseUrl)) : undefined;
}

export function exitWithStartupError(error: unknown, databaseUrl = process.env.DATABASE_URL ?? ''): never {
  console.error(describeStartupError(error, databaseUrl) ?? error);
  process.exit(1);
}
