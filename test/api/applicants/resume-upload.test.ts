import { afterAll, expect, test } from 'vitest';

import { createTestCompany, createTestEmail, publishTestJob } from '../../support/factories';
import { startTestEnvironment } from '../../support/test-environment';

const environment = await startTestEnvironment({ dependencies: { boardCatalog: new Map() } });
const owner = await createTestCompany(environment);
const job = await publishTestJob(owner);
afterAll(() => environment.stop());

const NAME = '李 "base64":"x';
const content = Buffer.from(Array.from({ length: 400_000 }, (_, index) => index * 251));
const base64 = content.toString('base64');

function createBody(text) {
  return JSON.stringify({ resume: { base64: text, fileName: 'cv' }, name: NAME, email: createTestEmail() });
}

async function sendBody(body) {
  const headers = { authorization: `Bearer ${owner.token}`, 'content-type': 'application/json' };
  const response = await fetch(`${environment.backendUrl}/jobs/${job.id}/applicants`, {
    method: 'POST',
    headers,
    body,
  });
  return { status: response.status, ...(await response.json()) };
}

test.each([
  ['a data URL', createBody(`data:application/pdf;base64,${base64}`)],
  ['URL-safe digits', createBody(content.toString('base64url'))],
  ['line breaks', createBody(`${base64.replace(/.{75}/g, '$&\r\n')}\n`)],
  ['JSON escapes', createBody(base64).replaceAll('/', '\\/').replaceAll('+', '\\u002B').replaceAll('=', '\\u003d')],
  ['an escaped key', createBody(base64).replace('{"base64"', '{"\\u0062ase64"')],
  ['a byte order mark and spaces', `\ufeff${createBody(base64).replace('{"base64":', '{ "base64" :\n')}`],
])('a body with %s stores the same résumé', async (_description, body) => {
  const { name, resumeFileUrl } = await owner.api.get(`/applicants/${(await sendBody(body)).id}`);
  expect(name).toBe(NAME);
  expect(content.equals(Buffer.from(await (await fetch(resumeFileUrl)).arrayBuffer()))).toBe(true);
});

test.each([`${base64}AAAA`, `${base64.slice(0, 300)}%`, 'QUJDé'])(
  'invalid base64 is refused, case %#',
  async (text) => {
    expect(await sendBody(createBody(text))).toMatchObject({
      status: 400,
      error: { fields: { 'resume.base64': 'Encode the file as base64.' } },
    });
  },
);

test.each([
  ['an invalid escape', '{"resume":{"base64":"QUJD\\x"}}', 400],
  ['an unterminated string', `{"resume":{"base64":"${'A'.repeat(13_000_000)}`, 400],
  ['Latin-1 text', Buffer.from('{"name":"José"}', 'latin1'), 400],
  ['over 1 MB outside its files', `{"name":[${'{},'.repeat(400_000)}{}]}`, 413],
])('a body with %s is refused', async (_description, body, expectedStatus) => {
  expect((await sendBody(body)).status).toBe(expectedStatus);
});
