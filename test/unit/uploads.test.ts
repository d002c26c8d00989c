import { randomBytes } from 'node:crypto';

import { processUpload } from '@hirebell/server/platform/uploads/process-upload';
import { expect, test, vi } from 'vitest';

function* splitContent(content, chunkBytes) {
  for (let offset = 0; offset < content.length; offset += chunkBytes)
    yield content.subarray(offset, offset + chunkBytes);
}

test.each([
  [0, 1],
  [2000, 1],
  [200_000, 65_536],
  [300_000, 300_000],
  [3_000_001, 65_536],
])('processUpload passes on %i bytes that arrive in chunks of %i', async (byteCount, chunkBytes) => {
  const content = randomBytes(byteCount);
  expect(await processUpload(splitContent(content, chunkBytes), async (actual) => actual.equals(content))).toBe(true);
});

test('two large uploads are in memory at once, and a small one does not wait for them', async () => {
  const releaseCallbacks = [];
  const holdUpload = () => new Promise((resolve) => releaseCallbacks.push(resolve));
  const uploads = Array.from({ length: 6 }, () => processUpload([Buffer.alloc(1_000_000)], holdUpload));
  for (let batchIndex = 0; batchIndex < 3; batchIndex += 1) {
    await vi.waitFor(() => expect(releaseCallbacks).toHaveLength(2), { timeout: 20_000 });
    expect(await processUpload([Buffer.from('small')], async (content) => content.toString())).toBe('small');
    for (const release of releaseCallbacks.splice(0)) release();
  }
  await Promise.all(uploads);
});
