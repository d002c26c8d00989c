import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

export const projectDirectory = join(import.meta.dirname, '..');

const devSettingsSchema = z.object({
  DATABASE_URL: z
    .url({ protocol: /^mysql$/, error: 'must have the form mysql://user:password@host:3306/database' })
    .default('mysql://root@127.0.0.1:3306/hirebell_dev'),
  PORT: z.coerce.number({ error: 'must be a port number' }).int().min(1).max(65_526).default(3000),
});

/** Reads the settings of development and tests from the environment and an optional .env file. Exits on an invalid one. */
export function readDevSettings(): { databaseUrl: string; basePort: number } {
  const envFilePath = join(projectDirectory, '.env');
  if (existsSync(envFilePath)) process.loadEnvFile(envFilePath);

  const result = devSettingsSchema.safeParse(process.env);
  if (!result.success) {
    console.error(result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`).join('; '));
    process.exit(1);
  }
  return { databaseUrl: result.data.DATABASE_URL, basePort: result.data.PORT };
}
