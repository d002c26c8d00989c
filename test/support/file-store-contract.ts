import { randomBytes, randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';

import { FileNotFoundError } from '@hirebell/server/adapters/file-store';
import { beforeAll, beforeEach, expect, test } from 'vitest';

/** Declares the tests that every FileStore passes. */
export function defineFileStoreTests(createFileStore) {
  let store;
  let rootKey;
  beforeAll(async () => void (store = await createFileStore()));
  beforeEach(() => void (rootKey = `companies/${randomUUID()}`));

  const writeFiles = (keys) => Promise.all(keys.map((key) => store.writeFile(key, Buffer.from(key))));

  async function filterStoredKeys(keys) {
    const results = await Promise.allSettled(keys.map((key) => store.readFile(key)));
    return keys.filter((_key, index) => !(results[index].reason instanceof FileNotFoundError));
  }

  test.each([0, 1, 10 * 1024 * 1024])('a file of %i bytes reads back whole, also as a stream', async (byteCount) => {
    const key = `${rootKey}/documents/file`;
    const content = randomBytes(byteCount);
    await store.writeFile(key, content);
    expect((await store.readFile(key)).equals(content)).toBe(true);
    expect((await buffer(await store.openReadStream(key))).equals(content)).toBe(true);
  });

  test('writeFile replaces a longer file', async () => {
    await store.writeFile(`${rootKey}/logo.png`, Buffer.from('first content'));
    await store.writeFile(`${rootKey}/logo.png`, Buffer.from('second'));
    expect(String(await store.readFile(`${rootKey}/logo.png`))).toBe('second');
  });

  test('a missing key rejects a read with FileNotFoundError, and can be deleted', async () => {
    await expect(store.readFile(rootKey)).rejects.toBeInstanceOf(FileNotFoundError);
    await expect(store.openReadStream(rootKey)).rejects.toBeInstanceOf(FileNotFoundError);
    await expect(store.deleteFiles(rootKey)).resolves.toBeUndefined();
  });

  test('deleteFiles removes a key and the keys below it, but none that only starts like it', async () => {
    const createKeys = (...names) => names.map((name) => `${rootKey}/${name}`);
    const expectedKeys = createKeys('a.json', 'ab/file', 'b.json');
    const keys = [...createKeys('a/file', 'a/nested/file', 'b'), ...expectedKeys];
    await writeFiles(keys);
    for (const key of createKeys('a', 'b')) await store.deleteFiles(key);
    expect(await filterStoredKeys(keys)).toEqual(expectedKeys);
  });

  test('60 unread streams do not block another read', async () => {
    await store.writeFile(rootKey, randomBytes(512 * 1024));
    const streams = await Promise.all(Array.from({ length: 60 }, () => store.openReadStream(rootKey)));
    expect((await store.readFile(rootKey)).length).toBe(512 * 1024);
    for (const stream of streams) stream.destroy();
  });

  test.each(['', '../file', 'companies/', '/file', 'a//b'])('the key "%s" is refused', async (key) => {
    for (const operation of ['writeFile', 'readFile', 'openReadStream', 'deleteFiles'])
      await expect(store[operation](key, Buffer.from('content'))).rejects.toThrow('does not match');
  });
}
