import { emailSchema } from '@hirebell/contracts/common';
import { isLoopbackHost, secureUrlSchema } from '@hirebell/contracts/secure-url';
import { z } from 'zod';

import { ConfigurationError } from './startup-errors';

const originSchema = secureUrlSchema
  .refine((url) => new URL(url).href === `${new URL(url).origin}/`, 'must be an origin, without a path')
  .transform((url) => new URL(url).origin);

const portSchema = z.coerce.number('must be a port number').int().min(1).max(65_535);

function createChoiceSchema<Choice extends string>(choices: Choice[]) {
  const message = `must be ${new Intl.ListFormat('en-GB', { type: 'disjunction' }).format(choices)}`;
  return z.string().toLowerCase().pipe(z.enum(choices, message));
}

function createUrlSchema(protocol: RegExp, expectedForm: string) {
  return z.url({
    protocol,
    hostname: /./,
    abort: true,
    error: (issue) => (issue.input === undefined ? undefined : `must have the form ${expectedForm}`),
  });
}

/**
 * Without TLS, a password login to MySQL 8 needs the server's public key. mysql2 does not fetch it by default, because
 * a network could substitute another; a loopback connection crosses none.
 */
function allowLoopbackKeyRetrieval(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  if (isLoopbackHost(url.hostname) && !url.searchParams.has('allowPublicKeyRetrieval'))
    url.searchParams.set('allowPublicKeyRetrieval', 'true');
  return url.href;
}

/** Without `requireTLS`, nodemailer sends the password and the mail in plain text when the server offers no STARTTLS. */
function requireRemoteTls(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  if (url.protocol === 'smtp:' && !isLoopbackHost(url.hostname) && !url.searchParams.has('requireTLS'))
    url.searchParams.set('requireTLS', 'true');
  return url.href;
}

export const databaseUrlSchema = createUrlSchema(
  /^mysql$/,
  'mysql://user:password@host:3306/database, with the password percent-encoded',
)
  .refine((url) => new URL(url).pathname.length > 1, 'must end with the name of the database')
  .refine((url) => !/%(?![\da-f]{2})/i.test(url), 'must encode a percent sign as %25')
  .transform(allowLoopbackKeyRetrieval);

const listenHostSchema = z.union([z.ipv4(), z.ipv6(), z.literal('localhost')], 'must be an IP address');

/** Read when FILE_STORE_TYPE is s3, and by the command that copies a directory into the bucket. */
export const s3ConfigSchema = z.object({
  S3_ENDPOINT: secureUrlSchema.optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_BUCKET: z.string().regex(/^[\w.-]+$/, 'must be the name of a bucket, without a scheme or a path'),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
});

export type S3Config = z.output<typeof s3ConfigSchema>;

/** .env.example documents each setting. */
export const configSchema = z
  .object({
    DATABASE_URL: databaseUrlSchema,
    DATABASE_CONNECTION_LIMIT: z.coerce.number('must be an integer of at least 4').int().min(4).default(20),
    HOST: listenHostSchema.default('0.0.0.0'),
    PORT: portSchema.default(3000),
    PUBLIC_URL: originSchema,
    APP_URL: originSchema,
    TRUSTED_PROXIES: z
      .string()
      .transform((list) =>
        list
          .split(',')
          .map((entry) => entry.trim())
          .filter(Boolean),
      )
      .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or CIDR ranges')))
      .refine((ranges) => !ranges.some((range) => range.endsWith('/0')), 'must not trust every address')
      .default(['127.0.0.0/8', '::1']),
    SIGNING_SECRET: z.string().min(32, 'must have at least 32 characters'),
    FILE_STORE_TYPE: createChoiceSchema(['directory', 's3']).default('directory'),
    FILE_DIRECTORY: z.string().default(''),
    BOARD_CATALOG_FILE: z.string(),
    BILLING_CURRENCY: z
      .string()
      .toUpperCase()
      .refine((code) => Intl.supportedValuesOf('currency').includes(code), 'must be an ISO 4217 code')
      .default('USD'),
    BASE_PRICE: z
      .string()
      .regex(/^\d{1,9}$/, 'must be an integer in minor units, such as 4900')
      .transform(Number)
      .default(4900),
    SELLER_NAME: z.string().max(100, 'must have at most 100 characters').default('Hirebell'),
    SELLER_ADDRESS: z.string().max(200, 'must have at most 200 characters').optional(),
    SELLER_TAX_ID: z.string().max(50, 'must have at most 50 characters').optional(),
    PAYMENT_GATEWAY_TYPE: createChoiceSchema(['hyperswitch', 'custom']).default('custom'),
    PAYMENT_GATEWAY_URL: secureUrlSchema,
    PAYMENT_GATEWAY_API_KEY: z.string(),
    PUSH_RELAY_URL: createUrlSchema(/^https?$/, 'http://host:8088'),
    IOS_BUNDLE_ID: z.string().default('com.hirebell.app'),
    SMTP_URL: createUrlSchema(/^smtps?$/, 'smtps://user:password@host:465').transform(requireRemoteTls),
    MAIL_DOMAIN: z.hostname().toLowerCase(),
    SUPPORT_EMAIL: z.string().pipe(emailSchema),
    TERMS_URL: secureUrlSchema.optional(),
    PRIVACY_URL: secureUrlSchema.optional(),
    INBOUND_SMTP_HOST: listenHostSchema.default('0.0.0.0'),
    INBOUND_SMTP_PORT: portSchema.default(2525),
    INBOUND_SMTP_KEY_FILE: z.string().optional(),
    INBOUND_SMTP_CERT_FILE: z.string().optional(),
    METRICS_HOST: listenHostSchema.default('127.0.0.1'),
    // No default, because instances on one machine would compete for it.
    METRICS_PORT: portSchema.optional(),
    LOG_LEVEL: createChoiceSchema(['error', 'warn', 'info', 'debug']).default('info'),
  })
  .refine((config) => config.FILE_STORE_TYPE !== 'directory' || config.FILE_DIRECTORY, {
    path: ['FILE_DIRECTORY'],
    error: 'is required',
    // Also when other settings are invalid, so that one message lists them all.
    when: () => true,
  })
  // Candidates' documents render on PUBLIC_URL, and the web app keeps its bearer token in APP_URL's storage.
  .refine((config) => config.APP_URL !== config.PUBLIC_URL, { path: ['APP_URL'], error: 'must differ from PUBLIC_URL' })
  .refine((config) => !config.INBOUND_SMTP_KEY_FILE === !config.INBOUND_SMTP_CERT_FILE, {
    path: ['INBOUND_SMTP_KEY_FILE'],
    error: 'and INBOUND_SMTP_CERT_FILE must be set together',
  })
  .refine((config) => config.INBOUND_SMTP_KEY_FILE || isLoopbackHost(config.INBOUND_SMTP_HOST), {
    path: ['INBOUND_SMTP_KEY_FILE'],
    error: 'and INBOUND_SMTP_CERT_FILE are required unless INBOUND_SMTP_HOST is a loopback address',
  });

export type Config = z.output<typeof configSchema>;

/** Parses environment variables, treating an empty one as missing. The error names every invalid setting. */
export function parseEnvironment<Schema extends z.ZodType>(schema: Schema, variables = process.env): z.output<Schema> {
  const values = Object.fromEntries(
    Object.entries(variables).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = schema.safeParse(values, {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}`);
  throw new ConfigurationError(`Invalid settings: ${problems.join('; ')}`);
}
