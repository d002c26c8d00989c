import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import pLimit from 'p-limit';

import type { S3Config } from '../platform/startup/config';
import { FileNotFoundError, validateFileKey, type FileStore } from './file-store';

const CONNECTION_TIMEOUT_MS = 5000;
/** Until the response headers. The SDK's three attempts end within a task's lease. */
const REQUEST_TIMEOUT_MS = 15_000;
/** A download advances at its reader's pace, so this also bounds how long a phone may stall. */
const IDLE_TIMEOUT_MS = 60_000;
const DELETE_CONCURRENCY = 16;
// Each download holds a socket, so with the SDK's limit of 50, slow readers would block every other request.
const AGENT_OPTIONS = { maxSockets: Infinity };

export interface S3FileStore extends FileStore {
  /** Returns undefined when `key` is missing. */
  findByteCount(key: string): Promise<number | undefined>;
}

/** The import is dynamic, so that an instance that uses a directory does not load the SDK. */
async function loadClient(config: S3Config) {
  const sdk = await import('@aws-sdk/client-s3');
  const client = new sdk.S3({
    endpoint: config.S3_ENDPOINT,
    forcePathStyle: config.S3_ENDPOINT !== undefined,
    region: config.S3_REGION,
    credentials: { accessKeyId: config.S3_ACCESS_KEY_ID, secretAccessKey: config.S3_SECRET_ACCESS_KEY },
    // Some compatible servers refuse the SDK's optional CRC headers. The signature already covers an upload's SHA-256.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      requestTimeout: REQUEST_TIMEOUT_MS,
      throwOnRequestTimeout: true,
      socketTimeout: IDLE_TIMEOUT_MS,
      httpAgent: AGENT_OPTIONS,
      httpsAgent: AGENT_OPTIONS,
    },
  });
  return { sdk, client };
}

export function createS3FileStore(config: S3Config): S3FileStore {
  const loadedClient = loadClient(config);
  const deleteLimit = pLimit(DELETE_CONCURRENCY);
  const locateObject = (key: string) => ({ Bucket: config.S3_BUCKET, Key: validateFileKey(key) });

  async function openReadStream(key: string): Promise<Readable> {
    const { sdk, client } = await loadedClient;
    const { Body: body } = await client.getObject(locateObject(key)).catch((error: unknown) => {
      throw error instanceof sdk.NoSuchKey ? new FileNotFoundError(key) : error;
    });
    if (!(body instanceof Readable)) throw new Error(`GetObject returned no stream for file key "${key}"`);
    return body;
  }

  return {
    async writeFile(key, content) {
      const { client } = await loadedClient;
      await client.putObject({ ...locateObject(key), Body: content });
    },
    readFile: async (key) => buffer(await openReadStream(key)),
    openReadStream,
    async deleteFiles(key) {
      const { sdk, client } = await loadedClient;
      const object = locateObject(key);
      for await (const page of sdk.paginateListObjectsV2({ client }, { Bucket: object.Bucket, Prefix: `${key}/` }))
        await deleteLimit.map(page.Contents ?? [], ({ Key }) => client.deleteObject({ ...object, Key }));
      await client.deleteObject(object);
    },
    async findByteCount(key) {
      const { sdk, client } = await loadedClient;
      try {
        return (await client.headObject(locateObject(key))).ContentLength;
      } catch (error) {
        if (error instanceof sdk.NotFound) return undefined;
        throw error;
      }
    },
  };
}
