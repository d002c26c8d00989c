import { join } from 'node:path';

import { databaseUrlSchema, parseEnvironment } from '@hirebell/server/platform/startup/config';
import { loadSettingsFile } from '@hirebell/server/platform/startup/settings-files';
import { exitWithStartupError } from '@hirebell/server/platform/startup/startup-errors';
import { z } from 'zod';

export const projectDirectory = join(import.meta.dirname, '..');

const devSettingsSchema = z.object({
  DATABASE_URL: databaseUrlSchema.default('mysql://root@127.0.0.1:3306/hirebell_dev'),
  PORT: z.coerce.number('must be a port number').int().min(1).max(65_526).default(3000),
  DEV_AUTO_APPLICANTS: z.stringbool('must be true or false').default(true),
});

/** Reads the settings of development and tests from the environment and an optional .env file. Exits on an invalid one. */
export function readDevSettings() {
  try {
    loadSettingsFile(join(projectDirectory, '.env'));
    const settings = parseEnvironment(devSettingsSchema);
    return {
      databaseUrl: settings.DATABASE_URL,
      basePort: settings.PORT,
      hasAutoApplicants: settings.DEV_AUTO_APPLICANTS,
    };
  } catch (error) {
    return exitWithStartupError(error);
  }
}
