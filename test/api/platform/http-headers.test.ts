import { gzipSync } from 'node:zlib';

import { afterAll, expect, test } from 'vitest';

import { createTestCompany, createTestDraft } from '../../support/factories';
import { startTestEnvironment } from '../../support/test-environment';

const environment = await startTestEnvironment();
afterAll(() => environment.stop());
const owner = await createTestCompany(environment, { card: null });

function fetchAsOwner(path, headers = {}, options = {}) {
  return fetch(`${environment.backendUrl}${path}`, {
    ...options,
    headers: { authorization: `Bearer ${owner.token}`, ...headers },
  });
}

test('a private response is never stored, and its ETag answers 304 until the resource changes', async () => {
  const path = `/jobs/${(await createTestDraft(owner)).id}`;
  const { headers } = await fetchAsOwner(path);
  expect(headers.get('cache-control')).toBe('no-store');
  const condition = { 'if-none-match': headers.get('etag') };
  expect((await fetchAsOwner(path, condition)).status).toBe(304);
  expect((await fetchAsOwner(path, { ...condition, authorization: 'Bearer revoked' })).status).toBe(401);

  await owner.api.patch(path, { title: 'Evening Barista' });
  expect(await (await fetchAsOwner(path, condition)).json()).toMatchObject({ title: 'Evening Barista' });
});

test('a small and a large response have the same content with and without gzip', async () => {
  const job = await createTestDraft(owner, { description: 'Pull espresso shots. '.repeat(100) });
  for (const path of [`/jobs/${job.id}`, '/openapi.json']) {
    const compressed = await fetchAsOwner(path, { 'accept-encoding': 'gzip, br' });
    const plain = await fetchAsOwner(path, { 'accept-encoding': 'identity' });
    expect([compressed, plain].map(({ headers }) => headers.get('content-encoding'))).toEqual(['gzip', null]);
    expect(await compressed.json()).toEqual(await plain.json());
  }
});

test('a compressed request body is refused', async () => {
  const headers = { 'content-type': 'application/json', 'content-encoding': 'gzip' };
  const response = await fetchAsOwner('/me', headers, { method: 'PATCH', body: gzipSync('{"name":"Ana"}') });
  expect(response.status).toBe(400);
});

test('no header keeps another origin from loading an image or a font', async () => {
  const { headers } = await environment.api.sendRequest('GET', '/careers-assets/mark.png');
  expect([headers.get('content-type'), headers.get('cross-origin-resource-policy')]).toEqual(['image/png', null]);
});

test('the error of a malformed URL is JSON that a browser does not sniff', async () => {
  const { status, headers } = await environment.api.sendRequest('GET', '/jobs/%zz');
  expect([status, headers.get('x-content-type-options')]).toEqual([400, 'nosniff']);
});
