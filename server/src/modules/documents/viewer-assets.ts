import { dirname } from 'node:path';

import fastifyStatic from '@fastify/static';

import { resolveAssetPath, resolvePackagePath } from '../../platform/assets/asset-files';
import type { HttpApp } from '../../platform/server-module';

export const VIEWER_ASSET_PATH = '/document-viewer/';

/** The viewer's own scripts and the browser builds of its libraries. Only paths that match are served. */
const ASSET_DIRECTORIES = [
  { name: 'app', root: resolveAssetPath('document-viewer'), pathPattern: /^[\w-]+\.(js|css)$/ },
  {
    name: 'pdfjs',
    root: dirname(resolvePackagePath('pdfjs-dist/package.json')),
    pathPattern: /^(legacy\/build\/pdf(\.worker)?\.min\.mjs|(cmaps|iccs|standard_fonts|wasm)\/[\w-]+\.\w+)$/,
  },
  {
    name: 'mammoth',
    root: dirname(resolvePackagePath('mammoth/package.json')),
    pathPattern: /^mammoth\.browser\.min\.js$/,
  },
  { name: 'fflate', root: dirname(resolvePackagePath('fflate/package.json')), pathPattern: /^umd\/index\.js$/ },
  {
    name: 'geist',
    root: dirname(resolvePackagePath('@fontsource-variable/geist/index.css')),
    pathPattern: /^(index\.css|files\/[\w-]+\.woff2)$/,
  },
  { name: 'dompurify', root: dirname(resolvePackagePath('dompurify')), pathPattern: /^purify\.es\.mjs$/ },
];

export async function registerViewerAssets(app: HttpApp): Promise<void> {
  await app.register(fastifyStatic, { serve: false, acceptRanges: false });
  for (const { name, root, pathPattern } of ASSET_DIRECTORIES) {
    app.get<{ Params: { '*': string } }>(
      `${VIEWER_ASSET_PATH}${name}/*`,
      { config: { access: 'public' }, schema: { hide: true } },
      ({ params: { '*': filePath } }, reply) => {
        if (!pathPattern.test(filePath)) return reply.callNotFound();
        // A worker takes its policy from its own script's response.
        return reply
          .header(
            'content-security-policy',
            "default-src 'none'; script-src 'self' 'wasm-unsafe-eval'; connect-src 'self'",
          )
          .sendFile(filePath, root);
      },
    );
  }
}
