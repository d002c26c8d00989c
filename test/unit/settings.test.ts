import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';

import { createSmtpTransport } from '@hirebell/server/adapters/mail-transport';
import { configSchema, parseEnvironment, s3ConfigSchema } from '@hirebell/server/platform/startup/config';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';

import { LOOPBACK_HOST } from '../../dev/ports';
import { projectDirectory } from '../../dev/settings';

const exampleText = readFileSync(join(projectDirectory, 'server/.env.example'), 'utf8');
const secrets = { SIGNING_SECRET: 'x'.repeat(32), PAYMENT_GATEWAY_API_KEY: 'key' };
const parseSettings = (variables) =>
  parseEnvironment(configSchema, { ...parseEnv(exampleText), ...secrets, ...variables });

test('.env.example lists every setting, and each optional one with its default', () => {
  const allVariables = parseEnv(exampleText.replace(/^#(?=\w+=)/gm, ''));
  expect(Object.keys(allVariables).toSorted()).toEqual(
    Object.keys({ ...configSchema.shape, ...s3ConfigSchema.shape }).toSorted(),
  );
  expect(parseSettings({ ...allVariables, ...secrets })).toEqual(parseSettings({}));
});

test('a trailing slash, spaces and letter case do not change a value', () => {
  expect(
    parseSettings({
      PUBLIC_URL: 'https://Jobs.example.com/',
      TRUSTED_PROXIES: '::1, 10.0.0.0/8,',
      BILLING_CURRENCY: ' eur ',
      LOG_LEVEL: 'WARN',
    }),
  ).toMatchObject({
    PUBLIC_URL: 'https://jobs.example.com',
    TRUSTED_PROXIES: ['::1', '10.0.0.0/8'],
    BILLING_CURRENCY: 'EUR',
    LOG_LEVEL: 'warn',
  });
});

test.each([
  ['PUBLIC_URL', 'http://jobs.example.com'],
  ['PUBLIC_URL', 'jobs.example.com'],
  ['APP_URL', 'https://jobs.example.com'],
  ['APP_URL', 'https://example.com/app'],
  ['PAYMENT_GATEWAY_URL', 'http://localhost.example.com'],
  ['DATABASE_URL', 'mysql://hirebell:100%@db.example.com/hirebell'],
  ['DATABASE_URL', 'mysql://hirebell:a#b@db.example.com/hirebell'],
  ['SMTP_URL', 'smtp.example.com:587'],
  ['BASE_PRICE', '49.00'],
  ['SIGNING_SECRET', 'short'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
  ['PORT', '70000'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => parseSettings({ [name]: value })).toThrow(`Invalid settings: ${name} must`);
});

test('FILE_DIRECTORY is required unless the files are in S3', () => {
  expect(() => parseSettings({ FILE_DIRECTORY: '', SIGNING_SECRET: '' })).toThrow(
    'SIGNING_SECRET is required; FILE_DIRECTORY is required',
  );
  expect(parseSettings({ FILE_DIRECTORY: '', FILE_STORE_TYPE: 'S3' }).FILE_STORE_TYPE).toBe('s3');
});

test('metrics are off without a port, and on loopback without a host', () => {
  const { METRICS_HOST, METRICS_PORT } = parseSettings({});
  expect([METRICS_HOST, METRICS_PORT]).toEqual(['127.0.0.1', undefined]);
});

test('the reply listener needs a certificate unless it is on a loopback address', () => {
  const variables = { INBOUND_SMTP_KEY_FILE: '', INBOUND_SMTP_CERT_FILE: '' };
  for (const INBOUND_SMTP_HOST of ['', '::', '192.0.2.1'])
    expect(() => parseSettings({ ...variables, INBOUND_SMTP_HOST })).toThrow(/INBOUND_SMTP_KEY_FILE.*required/);
  for (const INBOUND_SMTP_HOST of ['127.0.0.1', '::1', 'localhost'])
    expect(parseSettings({ ...variables, INBOUND_SMTP_HOST })).toMatchObject({ INBOUND_SMTP_HOST });
});

test.each([
  ['smtp://smtp.example.com:587', 'ETLS'],
  ['smtp://localhost.example.com', 'ETLS'],
  ['smtp://smtp.example.com:25?requireTLS=false', 'sent'],
  ['smtp://localhost:25', 'sent'],
])('with the options of SMTP_URL=%s, mail to a server without STARTTLS ends as %s', async (SMTP_URL, expected) => {
  const smtpServer = new SMTPServer({ disabledCommands: ['AUTH', 'STARTTLS'], disableReverseLookup: true });
  await once(smtpServer.listen(0, LOOPBACK_HOST), 'listening');
  const { search } = new URL(parseSettings({ SMTP_URL }).SMTP_URL);
  const transport = createSmtpTransport(`smtp://${LOOPBACK_HOST}:${smtpServer.server.address().port}${search}`);
  onTestFinished(() => {
    transport.close();
    smtpServer.close();
  });
  const result = await transport.sendMail({ from: 'a@example.com', to: 'b@example.com', text: 'Code' }).then(
    () => 'sent',
    ({ code }) => code,
  );
  expect(result).toBe(expected);
});
