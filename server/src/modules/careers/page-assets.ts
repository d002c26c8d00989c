import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { darkColors, lightColors, renderBrandMarkSvg, type ColorTokens } from '@hirebell/contracts/design-tokens';
import type { FastifyReply } from 'fastify';
import sharp from 'sharp';

import { resolveAssetPath, resolvePackagePath } from '../../assets';
import type { HttpApp } from '../../server-module';
import { CompressibleBody } from './compressible-body';

const PREVIEW_IMAGE_SIZE = 512;

function defineAsset(fileName: string, source: string | Buffer, sendAsset: (reply: FastifyReply) => unknown) {
  const routePath = `/careers-assets/${fileName}`;
  return { routePath, url: `${routePath}?v=${hash('sha256', source).slice(0, 10)}`, sendAsset };
}

const styleRules = readFileSync(resolveAssetPath('careers/pages.css'), 'utf8').replace(/ ?([{}:;,])\s+/g, '$1');

function declareColors(colors: ColorTokens): string {
  const declarations = Object.entries(colors)
    .filter(([name]) => styleRules.includes(`var(--${name})`))
    .map(([name, value]) => `--${name}:${value}`);
  return `:root{${declarations.join(';')}}`;
}

// Only the Latin subset: any other would exceed the page's 40 KB budget, so other letters use the system font.
const fontContent = readFileSync(resolvePackagePath('@fontsource-variable/geist/files/geist-latin-wght-normal.woff2'));
const font = defineAsset('geist.woff2', fontContent, (reply) => reply.type('font/woff2').send(fontContent));

const stylesheetBody = new CompressibleBody(
  'text/css',
  [
    `@font-face{font-family:Geist;font-weight:100 900;font-display:swap;src:url(${font.url})}`,
    declareColors(lightColors),
    `@media screen and (prefers-color-scheme:dark){${declareColors(darkColors)}}`,
    styleRules,
  ].join('\n'),
);
const stylesheet = defineAsset('pages.css', stylesheetBody.content, (reply) => stylesheetBody.sendContent(reply));

const brandMarkSvg = renderBrandMarkSvg();
let previewImageContent: Buffer | undefined;
const previewImage = defineAsset('preview.png', brandMarkSvg, async (reply) => {
  previewImageContent ??= await sharp(Buffer.from(brandMarkSvg))
    .resize(PREVIEW_IMAGE_SIZE)
    .flatten({ background: lightColors.primary })
    .png()
    .toBuffer();
  return reply.type('image/png').send(previewImageContent);
});

export const pageAssets = {
  fontUrl: font.url,
  stylesheetUrl: stylesheet.url,
  previewImageUrl: previewImage.url,
  brandMarkSvg,
  faviconUrl: `data:image/svg+xml,${brandMarkSvg.replaceAll('#', '%23')}`,
  applyFormScript: readFileSync(resolveAssetPath('careers/apply-form.js'), 'utf8'),
};

export function registerAssetRoutes(app: HttpApp): void {
  for (const { routePath, url, sendAsset } of [font, stylesheet, previewImage]) {
    app.get(routePath, { config: { access: 'public' }, schema: { hide: true } }, (request, reply) =>
      // During a deployment, a page can request another release's version, which must not be cached.
      sendAsset(
        reply.header('cache-control', request.url === url ? 'public, max-age=31536000, immutable' : 'no-cache'),
      ),
    );
  }
}
