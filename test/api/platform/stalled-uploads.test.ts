import { request as createRequest } from 'node:http';

import sharp from 'sharp';
import { afterAll, expect, test, vi } from 'vitest';

import { createTestCompany, createTestEmail, publishTestJob } from '../../support/factories';
import { createTestImage, uploadTestLogo } from '../../support/logo-factories';
import { submitApplyForm } from '../../support/public-pages';
import { startTestEnvironment } from '../../support/test-environment';
import { waitUntil } from '../../support/wait';

const LARGE_CONTENT = 'A'.repeat(1024 * 1024);

const environment = await startTestEnvironment({ dependencies: { boardCatalog: new Map() } });
const owner = await createTestCompany(environment);
const job = await publishTestJob(owner);
afterAll(() => environment.stop());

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
  'a stalled %s delays no other upload, and its file is closed after a disconnect',
  async (_name, method, path, contentType, prefix) => {
    const openTemporaryFile = vi.spyOn(environment.server.context.fileStore, 'openTemporaryFile').mockClear();
    const countOpenFiles = () => openTemporaryFile.mock.settledResults.filter(({ value }) => value?.fd >= 0).length;
    const headers = { authorization: `Bearer ${owner.token}`, 'content-type': contentType };
    const request = createRequest(new URL(path, environment.backendUrl), { method, headers, agent: false });
    request.on('error', () => undefined).write(prefix + LARGE_CONTENT);
    await waitUntil(() => countOpenFiles() === 1);

    expect((await submitLargeResume()).status).toBe(303);
    request.destroy();
    await waitUntil(() => countOpenFiles() === 0);
    expect(openTemporaryFile).toHaveBeenCalledTimes(2);
  },
);

test('a large résumé is stored while a large logo is being converted', async () => {
  const logo = await createTestImage({ width: 512, height: 512 }).png({ compressionLevel: 0 }).toBuffer();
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
