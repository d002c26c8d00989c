import { build } from 'esbuild';

import contractsPackageJson from '../contracts/package.json' with { type: 'json' };
import packageJson from './package.json' with { type: 'json' };

// The workspace's own code is bundled, and each third-party dependency is loaded from node_modules.
await build({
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
  logLevel: 'info',
});
