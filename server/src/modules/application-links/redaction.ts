/** A link scanner percent-encodes the slash, and a mail client can wrap the token over quoted lines. */
const TOKEN_PATTERN = /(applications(?:\/|%2F))(?:(?:\r?\n[> ]{0,20})?[\w-]){43}(?![\w-])/gi;

/** A reply quotes the candidate's link, which the team must not get. */
export function redactApplicationLinks(text: string): string {
  return text.replace(TOKEN_PATTERN, '$1private');
}
