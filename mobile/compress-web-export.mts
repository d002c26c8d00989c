// Writes a .br and a .gz file beside each script and font of a web export, for a web server to send as they are.
// Brotli's best level is a quarter smaller than gzip, and too slow to run per request.

import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';

const [exportDirectory] = process.argv.slice(2);
if (!exportDirectory) throw new Error('Usage: tsx compress-web-export.mts <exportDirectory>');

for (const fileName of await readdir(exportDirectory, { recursive: true })) {
  if (!/\.(js|ttf)$/.test(fileName)) continue;
  const filePath = join(exportDirectory, fileName);
  const content = await readFile(filePath);
  await writeFile(`${filePath}.br`, brotliCompressSync(content));
  await writeFile(`${filePath}.gz`, gzipSync(content));
}
