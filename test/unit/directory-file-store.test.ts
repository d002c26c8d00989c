import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createDirectoryFileStore } from '@hirebell/server/adapters/directory-file-store';
import { afterAll } from 'vitest';

import { defineFileStoreTests } from '../support/file-store-contract';

const directory = await mkdtemp(join(tmpdir(), 'hirebell-files-'));
afterAll(() => rm(directory, { recursive: true }));

defineFileStoreTests(() => createDirectoryFileStore(join(directory, 'files')));
