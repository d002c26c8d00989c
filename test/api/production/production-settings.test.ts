import { execFile } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';

import { afterAll, afterEach, expect, test } from 'vitest';

import { createTestCompany, createTestUser } from '../../support/factories';
import { serverBundleDirectory, startProductionEnvironment } from '../../support/production-server';

const environment = await startProductionEnvironment();
const workingDirectory = dirname(environment.variables.BOARD_CATALOG_FILE);
await mkdir(join(workingDirectory, 'server'));
const writeSettingsFile = (content) => writeFile(join(workingDirectory, 'server/.env'), content);
afterEach(() => Promise.all([environment.killInstances(), writeSettingsFile('')]));
afterAll(() => environment.stop());

test('server/.env may have a byte order mark, CRLF and a line of spaces, and the environment overrides it', async () => {
  await writeSettingsFile('\ufeffBILLING_CURRENCY=EUR\r\n   \r\nBASE_PRICE=2900\r\nSIGNING_SECRET=short\r\n');
  await environment.startInstance();
  const { api } = await createTestCompany(environment, { card: null });
  expect(await api.get('/pricing')).toMatchObject({ basePrice: 2900, currency: 'EUR' });
});

test('the operator commands read the same file', async () => {
  await (await environment.startInstance()).stop();
  await writeSettingsFile(`\ufeff \r\nDATABASE_URL=${environment.databaseUrl}\r\n`);
  const nodeArguments = [join(serverBundleDirectory, 'operator.js'), 'retry-tasks', 'all'];
  const { stdout } = await promisify(execFile)(process.execPath, nodeArguments, { cwd: workingDirectory, env: {} });
  expect(JSON.parse(stdout)).toEqual({ retriedTaskCount: 0 });
});

test('a server/.env in UTF-16 stops the start', async () => {
  await writeSettingsFile(Buffer.from('\ufeffBASE_PRICE=2900', 'utf16le'));
  await expect(environment.startInstance()).rejects.toThrow(/server\/\.env.*save it as UTF-8\n$/);
});

test('by default, the clients of a proxy on this machine have separate rate limits', async () => {
  const { url } = await environment.startInstance();
  const { email, password } = await createTestUser(environment);
  async function signIn(clientAddress, attemptedPassword) {
    const headers = { 'content-type': 'application/json', 'x-forwarded-for': clientAddress };
    const body = JSON.stringify({ email, password: attemptedPassword });
    return (await fetch(`${url}/auth/login`, { method: 'POST', headers, body })).status;
  }
  await Promise.all(Array.from({ length: 10 }, () => signIn('192.0.2.1', 'incorrect')));
  expect([await signIn('192.0.2.1', password), await signIn('192.0.2.2', password)]).toEqual([429, 200]);
});
