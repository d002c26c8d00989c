import { open } from 'node:fs/promises';
import { request as createRequest } from 'node:http';

import sharp from 'sharp';
import { afterAll, expect, test, vi } from 'vitest';

import { createTestCompany, createTestEmail, publishTestJob } from '../../support/factories';
import { createTestImage, uploadTestLogo } from '../../support/logo-factories';
import { submitApplyForm } from '../../support/public-pages';
import { startTestEnvironment } from '../../support/test-environment';
import { waitUntil } from '../../support/wait';

vi.mock('node:fs/promises', { spy: true });

/** More than the number of large uploads that are processed at once. */
const STALLED_REQUEST_COUNT = 4;
const LARGE_CONTENT = 'A'.repeat(1024 * 1024);

const environment = await startTestEnvironment({ dependencies: { boardCatalog: new Map() } });
const owner = await createTestCompany(environment);
const job = await publishTestJob(owner);
const logo = await createTestImage({ width: 512, height: 512 }).png({ compressionLevel: 0 }).toBuffer();
afterAll(() => environment.stop());

function countOpenFiles() {
  return open.mock.settledResults.filter(({ value }) => value?.fd >= 0).length;
}

function submitLargeResume() {
  const resume = new File([LARGE_CONTENT], 'cv.txt');
  return submitApplyForm(job.publicUrl, { name: 'Sam', email: createTestEmail(), resume });
}

test.each([
  [
    'form',
    'POST',
    job.publicUrl,
    'multipart/form-data; boundary=x',
    '--x\r\nContent-Disposition: form-data; name="resume"; filename="cv.pdf"\r\n\r\n',
  ],
  ['walk-in', 'POST', `/jobs/${job.id}/applicants`, 'application/json', '{"resume":{"base64":"'],
  ['logo', 'PUT', '/company/logo', 'image/png', ''],
])(
  'stalled %s requests delay no other upload, and a disconnect closes their files',
  async (_name, method, path, contentType, prefix) => {
    const headers = { authorization: `Bearer ${owner.token}`, 'content-type': contentType };
    const requests = Array.from({ length: STALLED_REQUEST_COUNT }, () =>
      createRequest(new URL(path, environment.backendUrl), { method, headers, agent: false }),
    );
    for (const request of requests) request.on('error', () => undefined).write(prefix + LARGE_CONTENT);
    await waitUntil(() => countOpenFiles() === STALLED_REQUEST_COUNT);

    expect((await submitLargeResume()).status).toBe(303);
    expect((await uploadTestLogo(owner, logo)).status).toBe(200);
    for (const request of requests) request.destroy();
    await waitUntil(() => countOpenFiles() === 0);
  },
);

test('senders that disconnect while their upload is stored leave the queue usable', async () => {
  const { fileStore } = environment.server.context;
  const { writeFile } = fileStore;
  for (let index = 0; index < STALLED_REQUEST_COUNT; index += 1) {
    const headers = { authorization: `Bearer ${owner.token}`, 'content-type': 'application/json' };
    const request = createRequest(`${environment.backendUrl}/jobs/${job.id}/applicants`, {
      method: 'POST',
      headers,
      agent: false,
    });
    const closing = new Promise((resolve) => request.on('error', () => undefined).on('close', resolve));
    vi.spyOn(fileStore, 'writeFile').mockImplementationOnce(async (key, content) => {
      request.destroy();
      await writeFile(key, content);
    });
    request.end(
      JSON.stringify({ name: 'Sam', email: createTestEmail(), resume: { fileName: 'cv', base64: LARGE_CONTENT } }),
    );
    await closing;
  }
  expect((await submitLargeResume()).status).toBe(303);
  await waitUntil(() => countOpenFiles() === 0);
});

test('a form keeps the text after its file when the temporary file cannot be written', async () => {
  open.mockRejectedValueOnce(new Error('Simulated ENOSPC'));
  const email = createTestEmail();
  const response = await submitApplyForm(job.publicUrl, {
    resume: new File([LARGE_CONTENT], 'cv.txt'),
    name: 'Sam',
    email,
  });
  expect(response.status).toBe(500);
  expect(response.html).toContain(email);
});

test('a large résumé is stored while a large logo is being converted', async () => {
  let formResponse;
  vi.spyOn(sharp.prototype, 'metadata').mockImplementationOnce(async () => {
    formResponse = await submitLargeResume();
    return sharp(logo).metadata();
  });
  expect((await uploadTestLogo(owner, logo)).status).toBe(200);
  expect(formResponse.status).toBe(303);
});

test('a form whose fields exceed 256 KB together answers 400', async () => {
  const text = 'x'.repeat(100_000);
  const fields = { name: 'Sam', email: createTestEmail(), first: text, second: text, third: text };
  expect((await submitApplyForm(job.publicUrl, fields)).status).toBe(400);
});
