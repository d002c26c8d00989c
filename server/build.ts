import { mkdir, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

import { build } from 'esbuild';

import contractsPackageJson from '../contracts/package.json' with { type: 'json' };
import packageJson from './package.json' with { type: 'json' };

// The workspace's own code is bundled, and each third-party dependency is loaded from node_modules.
const { outputFiles } = await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts', 'src/operator.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20.19',
  external: Object.keys({ ...packageJson.dependencies, ...contractsPackageJson.dependencies }).filter(
    (name) => !name.startsWith('@hirebell/'),
  ),
  write: false,
});

// Renaming is atomic, so an instance that starts during a build never reads a partial file.
for (const { path, contents } of outputFiles) {
  const temporaryPath = `${path}.${process.pid}.tmp`;
  await mkdir(dirname(path), { recursive: true });
  await writeFile(temporaryPath, contents);
  await rename(temporaryPath, path);
  console.log(`Built ${path}`);
}
