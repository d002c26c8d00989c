import { randomUUID } from 'node:crypto';
import { request as createRequest } from 'node:http';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';

import { createSignatureHeaders } from '@hirebell/server/adapters/board-signature';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { createReplyHeaders, deliverInboundMail } from '../../../dev/mail-reply';
import { createTestCompany, createTestEmail, publishTestJob } from '../../support/factories';
import { createTestImage, uploadTestLogo } from '../../support/logo-factories';
import { sendTestMessage } from '../../support/message-factories';
import { startProductionServer } from '../../support/production-server';
import { waitUntil } from '../../support/wait';

const MEGABYTE = 1024 * 1024;
/** A server that kept a whole refused input would grow by more than the allowance. */
const OVERSIZED_MEGABYTES = 300;
const MAX_MEMORY_GROWTH_MEGABYTES = 150;
const MEMORY_PROBE = `data:text/javascript,process.on('SIGUSR2', () => console.error('maxRSS', process.resourceUsage().maxRSS))`;

let environment;
let owner;
let job;
let applicant;
let initialPeakMegabytes;

async function readPeakMegabytes() {
  const { instance } = environment;
  const listReadings = () => [...instance.readLog().matchAll(/^maxRSS (\d+)\n/gm)];
  const readingIndex = listReadings().length;
  process.kill(instance.pid, 'SIGUSR2');
  return (await waitUntil(() => listReadings()[readingIndex]))[1] / 1024;
}

beforeAll(async () => {
  environment = await startProductionServer({ nodeArguments: ['--import', MEMORY_PROBE] });
  owner = await createTestCompany(environment);
  job = await publishTestJob(owner);
  const email = createTestEmail();
  applicant = { email, ...(await owner.api.post(`/jobs/${job.id}/applicants`, { name: 'Sam Rivera', email })) };
});
beforeEach(async () => {
  initialPeakMegabytes = await readPeakMegabytes();
});
afterEach(async () => {
  expect((await readPeakMegabytes()) - initialPeakMegabytes).toBeLessThan(MAX_MEMORY_GROWTH_MEGABYTES);
});
afterAll(() => environment.stop());

function createOversizedStream(prefix = '', suffix = '') {
  const megabyte = Buffer.alloc(MEGABYTE, `${'a'.repeat(62)}\r\n`);
  return Readable.from([prefix, ...Array(OVERSIZED_MEGABYTES).fill(megabyte), suffix].filter(Boolean), {
    objectMode: false,
  });
}

/**
 * Sends `bodyStream` chunked, or only the headers without it. `status` is undefined when the server reset the
 * connection before its response was read.
 */
function sendRawRequest(method, path, headers, bodyStream) {
  return new Promise((resolve) => {
    const request = createRequest(new URL(path, environment.backendUrl), { method, headers, agent: false });
    let sentMegabytes = 0;
    const finishRequest = (result) => {
      resolve({ ...result, sentMegabytes });
      request.destroy();
    };
    request.on('error', () => finishRequest({}));
    request.on('response', (response) =>
      text(response).then(
        (body) => finishRequest({ status: response.statusCode, body }),
        () => finishRequest({}),
      ),
    );
    request.flushHeaders();
    bodyStream?.on('data', (chunk) => (sentMegabytes += chunk.length / MEGABYTE)).pipe(request);
  });
}

function createCredentialHeaders() {
  const [board] = environment.boards.catalog.values();
  return {
    'content-type': 'application/json',
    authorization: `Bearer ${owner.token}`,
    ...createSignatureHeaders(board, '', new Date()),
  };
}

describe.each([
  ['POST', '/auth/login', 262_144],
  ['PUT', '/jobs/:id', 262_144],
  ['PUT', '/company/logo', 10_485_760],
  ['POST', '/jobs/:id/applicants', 14_243_160],
  ['POST', '/gateway/applicants', 31_457_280],
])('%s %s', (method, pattern, maxByteCount) => {
  test(`refuses a declared length over ${maxByteCount} bytes before the body is sent`, async () => {
    const headers = { ...createCredentialHeaders(), 'content-length': maxByteCount + 1 };
    expect(await sendRawRequest(method, pattern.replace(':id', job.id), headers)).toMatchObject({
      status: 413,
      body: expect.stringContaining(`limit of ${maxByteCount} bytes`),
    });
  });

  test('stops reading an oversized body of undeclared length', async () => {
    const { status, sentMegabytes } = await sendRawRequest(
      method,
      pattern.replace(':id', job.id),
      createCredentialHeaders(),
      createOversizedStream(),
    );
    expect(status).toBeOneOf([413, undefined]);
    expect(sentMegabytes).toBeLessThan(OVERSIZED_MEGABYTES / 2);
  });
});

describe('the public form', () => {
  const headers = { 'content-type': 'multipart/form-data; boundary=boundary' };

  test('refuses an oversized declared length before the body is sent', async () => {
    const response = await sendRawRequest('POST', job.publicUrl, {
      ...headers,
      'content-length': OVERSIZED_MEGABYTES * MEGABYTE,
    });
    expect(response).toMatchObject({ status: 413, body: expect.stringMatching(/10\sMB/) });
  });

  test.each([
    ['name="resume"; filename="resume.pdf"', 413, 'over 10 MB'],
    ['name="coverLetter"', 400, '10,000'],
  ])('discards the excess of the part with %s', async (disposition, expectedStatus, expectedText) => {
    const bodyStream = createOversizedStream(
      `--boundary\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`,
      '\r\n--boundary--\r\n',
    );
    const { status, body } = await sendRawRequest('POST', job.publicUrl, headers, bodyStream);
    expect([status, body.includes(expectedText)]).toEqual([expectedStatus, true]);
  });
});

test('an oversized inbound email is discarded and answers 552', async () => {
  const { mail } = await sendTestMessage(environment, owner, applicant);
  const delivery = deliverInboundMail(environment, {
    envelope: createReplyHeaders(mail).envelope,
    raw: createOversizedStream('Subject: Portfolio\r\n\r\n'),
  });
  await expect(delivery).rejects.toMatchObject({ responseCode: 552, response: expect.stringContaining('26214400') });
});

test('a small logo file of 144 megapixels is refused without being decoded', async () => {
  const image = await createTestImage({ width: 12_000, height: 12_000 }).png({ compressionLevel: 1 }).toBuffer();
  expect(await uploadTestLogo(owner, image)).toMatchObject({
    status: 413,
    body: { error: { code: 'too_many_pixels' } },
  });
});

test('every paged route refuses a page size of 101', async () => {
  const { paths } = await environment.api.get('/openapi.json');
  const pagedPaths = Object.keys(paths).filter((path) =>
    paths[path].get?.parameters?.some(({ name }) => name === 'limit'),
  );
  expect(pagedPaths).toContain('/jobs/{id}/applicants');
  for (const pattern of pagedPaths) {
    const path = pattern.replace('{id}', pattern.startsWith('/jobs') ? job.id : applicant.id);
    await owner.api.get(`${path}?limit=100`);
    await expect(owner.api.get(`${path}?limit=101`)).rejects.toThrow(/answered 400.*at most 100/);
  }
});

describe.each([
  [
    'PUT',
    '/jobs/:id',
    'screeningQuestions',
    5,
    () => ({ id: randomUUID(), type: 'yes_no', prompt: 'Can you work weekends?' }),
  ],
  ['PATCH', '/jobs/:id/applicants', 'applicantIds', 200, () => randomUUID()],
  ['POST', '/messages/bulk', 'recipients', 200, () => ({ messageId: randomUUID(), applicantId: randomUUID() })],
])('%s %s: %s', (method, pattern, fieldName, maxCount, createItem) => {
  test.each([
    ['one item too many', Array.from({ length: maxCount + 1 }, createItem)],
    ['as many invalid items as fit in a body', Array(130_000).fill(0)],
  ])('names the limit in a short response to %s', async (_description, items) => {
    const { status, headers, body } = await owner.api.sendRequest(method, pattern.replace(':id', job.id), {
      stage: 'offer',
      body: 'Hello',
      [fieldName]: items,
    });
    expect([status, body.error.fields[fieldName]]).toEqual([400, expect.stringContaining(`at most ${maxCount}`)]);
    expect(Number(headers.get('content-length'))).toBeLessThan(20_000);
  });
});
