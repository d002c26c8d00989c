import { removeContactDetails } from '@hirebell/contracts/contact-details';

import type { ServerSettings } from '../../platform/context';
import { generateCode } from '../../platform/crypto/secrets';

const TOKEN_LENGTH = 24;
// RFC 5321 limits a local part to 64 octets.
const MAX_SLUG_LENGTH = 64 - TOKEN_LENGTH - 1;
// A slug has no dot, so no company's address has the bounce prefix.
const LOCAL_PART_PATTERN = new RegExp(`^(?:(bounce\\.)|[a-z0-9-]+\\+)([a-z0-9]{${TOKEN_LENGTH}})$`);
export const REPLY_ADDRESS_PATTERN = new RegExp(`\\+[a-z0-9]{${TOKEN_LENGTH}}@`, 'i');
/** Matches a reply or bounce address, also wrapped or percent-encoded, with the text before its token in the first group. */
export const RELAY_TOKEN_PATTERN = new RegExp(
  `(\\+|%2B|bounce\\.)(?:[a-z0-9](?:\\r?\\n[> ]{0,20})?){${TOKEN_LENGTH}}(?=@|%40)`,
  'gi',
);

/** Lower case, because some mail servers change the case of a local part. */
export function generateRelayToken(): string {
  return generateCode(TOKEN_LENGTH).toLowerCase();
}

export function getReplyAddress({ mailDomain }: ServerSettings, companySlug: string, replyToken: string): string {
  const label = removeContactDetails(companySlug).replace(/[^a-z0-9-]/g, '') || 'company';
  return `${label.slice(0, MAX_SLUG_LENGTH)}+${replyToken}@${mailDomain}`;
}

export function getBounceAddress({ mailDomain }: ServerSettings, bounceToken: string): string {
  return `bounce.${bounceToken}@${mailDomain}`;
}

export function parseRelayAddress(
  { mailDomain }: ServerSettings,
  address: string,
): { type: 'reply' | 'bounce'; token: string } | undefined {
  const domainSuffix = `@${mailDomain.toLowerCase()}`;
  const normalizedAddress = address.toLowerCase();
  if (!normalizedAddress.endsWith(domainSuffix)) return undefined;
  const [, bouncePrefix, token] = LOCAL_PART_PATTERN.exec(normalizedAddress.slice(0, -domainSuffix.length)) ?? [];
  return token ? { type: bouncePrefix ? 'bounce' : 'reply', token } : undefined;
}
