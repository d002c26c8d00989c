/** Returns the `code` property that Node.js and mysql2 errors carry. */
export function getErrorCode(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error && typeof error.code === 'string' ? error.code : undefined;
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message || (getErrorCode(error) ?? error.name) : String(error);
}

/** For logs, because an SMTP response quotes the recipient's address, or the link that a spam filter refused. */
export function getRedactedErrorMessage(error: unknown): string {
  return getErrorMessage(error).replace(/\S+/g, (word) => (/.@|\/applications\//.test(word) ? '<address>' : word));
}

export function isDuplicateKeyError(error: unknown): boolean {
  return getErrorCode(error) === 'ER_DUP_ENTRY';
}
