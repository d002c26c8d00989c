import { randomBytes } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';

import { createDirectoryFileStore } from '@hirebell/server/adapters/file-store';
import { JsonBodyReader } from '@hirebell/server/platform/uploads/json-body-reader';
import { UploadScope } from '@hirebell/server/platform/uploads/upload';
import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';

const directory = await mkdtemp(join(tmpdir(), 'hirebell-uploads-'));
const fileStore = createDirectoryFileStore(directory);
const openTemporaryFile = vi.spyOn(fileStore, 'openTemporaryFile');
const uploads = new UploadScope(fileStore);

afterEach(async () => {
  await uploads.dispose();
  openTemporaryFile.mockClear();
});
afterAll(() => rm(directory, { recursive: true }));

describe('Upload', () => {
  test('small uploads move to unlinked files once 8 MB are buffered, until those are disposed', async () => {
    const content = randomBytes(500 * 1024);
    for (let index = 0; index < 20; index += 1) {
      const upload = await uploads.receiveUpload([content.subarray(0, 1000), content.subarray(1000)]);
      expect(await upload.useContent((actual) => actual.equals(content))).toBe(true);
      expect((await buffer(upload.readChunks())).equals(content)).toBe(true);
    }
    expect(openTemporaryFile).toHaveBeenCalledTimes(4);
    expect(await readdir(join(directory, 'temporary'))).toEqual([]);

    await uploads.dispose();
    await uploads.receiveUpload([content]);
    expect(openTemporaryFile.mock.settledResults.map(({ value }) => value.fd)).toEqual([-1, -1, -1, -1]);
  });

  test('a write error is thrown by the read', async () => {
    openTemporaryFile.mockRejectedValueOnce(new Error('Simulated ENOSPC'));
    const upload = await uploads.receiveUpload([Buffer.alloc(600_000), Buffer.alloc(600_000)]);
    await expect(upload.useContent(vi.fn())).rejects.toThrow('Simulated ENOSPC');
  });
});

describe('JsonBodyReader', () => {
  const content = Buffer.from(Array.from({ length: 400 }, (_, index) => index * 251));
  const base64 = content.toString('base64');
  const createBody = (text) =>
    JSON.stringify({ photo: { base64: '?' }, resume: { base64: text }, name: '李 "base64":"x' });

  async function readBody(text, chunkBytes = 65_536) {
    const reader = new JsonBodyReader(uploads, 1000);
    const bytes = Buffer.from(text);
    for (let offset = 0; offset < bytes.length; offset += chunkBytes)
      await reader.writeChunk(bytes.subarray(offset, offset + chunkBytes));
    const { name, resume } = reader.parseBody();
    const upload = await reader.resolveFile(resume.base64);
    return { name, content: upload && (await buffer(upload.readChunks())) };
  }

  test.each([
    ['a data URL', createBody(`data:application/pdf;base64,${base64}`)],
    ['URL-safe digits', createBody(content.toString('base64url'))],
    ['line breaks', createBody(`${base64.replace(/.{75}/g, '$&\r\n')}\n`)],
    ['JSON escapes', createBody(base64).replaceAll('/', '\\/').replaceAll('+', '\\u002B').replaceAll('=', '\\u003d')],
    ['an escaped key', createBody(base64).replaceAll('{"base64"', '{"\\u0062ase64"')],
    ['a byte order mark and spaces', `\ufeff${createBody(base64).replaceAll('{"base64":', '{ "base64" :\n')}`],
  ])('decodes a body with %s at any chunk size', async (_description, body) => {
    for (const chunkBytes of [1, 2, 7, 64, 65_536])
      expect(await readBody(body, chunkBytes)).toEqual({ name: '李 "base64":"x', content });
  });

  test.each([`${base64}AAAA`, `${base64.slice(0, 300)}%`, 'QUJDé'])('finds invalid base64 in case %#', async (text) => {
    for (const chunkBytes of [1, 65_536])
      expect((await readBody(createBody(text), chunkBytes)).content).toBeUndefined();
  });

  test('refuses invalid JSON inside a file, and more than 1 MB outside the files', async () => {
    for (const body of ['{"resume":{"base64":"QUJD\\x"}}', '{"resume":{"base64":"QUJD'])
      await expect(readBody(body)).rejects.toMatchObject({ statusCode: 400 });
    await expect(readBody(JSON.stringify({ name: 'x'.repeat(1_100_000) }))).rejects.toMatchObject({ statusCode: 413 });
  });
});
