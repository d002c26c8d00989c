import { access, constants, statfs } from 'node:fs/promises';
import { tmpdir } from 'node:os';

import { z } from 'zod';

import { probeFileStore } from '../../adapters/file-store';
import type { Context } from '../../platform/context';
import { pingDatabase } from '../../platform/database/connection';
import { HttpError } from '../../platform/http/http-error';
import type { HttpApp } from '../../platform/server-module';
import { enforceProbeTimeout } from './probe-timeout';

/** The route is public, so its callers must not decide how often the file store is written to. */
const FILE_PROBE_INTERVAL_MS = 5000;
/** Holds the largest upload. */
const MIN_TEMPORARY_BYTES = 32 * 1024 * 1024;

async function probeTemporaryDirectory(): Promise<void> {
  await access(tmpdir(), constants.W_OK);
  const { bavail, bsize } = await statfs(tmpdir());
  if (bavail * bsize < MIN_TEMPORARY_BYTES) throw new Error(`${tmpdir()} has only ${bavail * bsize} free bytes`);
}

export function registerHealthRoute(app: HttpApp, { database, fileStore }: Context): void {
  let fileProbe: Promise<void> | undefined;
  const scheduleFileProbeExpiry = () => setTimeout(() => (fileProbe = undefined), FILE_PROBE_INTERVAL_MS).unref();
  const probesByPart = {
    database: () => pingDatabase(database),
    file_store: () => (fileProbe ??= probeFileStore(fileStore).finally(scheduleFileProbeExpiry)),
    temporary_directory: probeTemporaryDirectory,
  };

  app.get(
    '/health',
    { config: { access: 'public' }, schema: { response: { 200: z.object({ status: z.literal('ok') }) } } },
    async (request) => {
      const results = await Promise.all(
        Object.entries(probesByPart).map(([part, runProbe]) =>
          enforceProbeTimeout(runProbe()).catch((error: unknown) => {
            request.log.error({ err: error, part }, 'Health check failed');
            return part;
          }),
        ),
      );
      const failedParts = results.filter((part) => typeof part === 'string');
      if (failedParts.length === 0) return { status: 'ok' as const };
      throw new HttpError(503, `${failedParts[0]}_unavailable`, `Health check failed for ${failedParts.join(', ')}`, {
        details: { failedParts },
      });
    },
  );
}
