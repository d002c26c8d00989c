// The fonts and images that the public pages and the emails link to.

import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { lightColors, renderBrandMarkSvg } from '@hirebell/contracts/design-tokens';
import type { FastifyReply } from 'fastify';
import sharp from 'sharp';
import { z } from 'zod';

import { resolveAssetPath } from './asset-files';

export const WEB_ASSET_PATH = '/careers-assets/';

/** `url` is a path that changes with `source`, so its response can be cached indefinitely. */
export function defineWebAsset(fileName: string, source: string | Buffer, sendAsset: (reply: FastifyReply) => unknown) {
  return { fileName, url: `${WEB_ASSET_PATH}${fileName}?v=${hash('sha256', source).slice(0, 10)}`, sendAsset };
}

function defineFont(fileName: string) {
  const content = readFileSync(resolveAssetPath(`fonts/${fileName}`));
  // A mail client requests a font from its own origin, in CORS mode.
  return defineWebAsset(fileName, content, (reply) =>
    reply.type('font/woff2').header('access-control-allow-origin', '*').send(content),
  );
}

export const latinFont = defineFont('geist.woff2');

const unicodeRangesByFileName = z
  .record(z.string(), z.string())
  .parse(JSON.parse(readFileSync(resolveAssetPath('fonts/unicode-ranges.json'), 'utf8')));

/** A client downloads a subset only when the text has a character of its range. */
export const fontSubsets = Object.entries(unicodeRangesByFileName).map(([fileName, unicodeRange]) => ({
  ...defineFont(fileName),
  unicodeRange,
}));

export const fontFaceRules = fontSubsets
  .map(
    ({ url, unicodeRange }) =>
      `@font-face{font-family:Geist;font-weight:400 700;font-display:swap;src:url(${url});unicode-range:${unicodeRange}}`,
  )
  .join('\n');

export const fontStylesheet = defineWebAsset('fonts.css', fontFaceRules, (reply) =>
  reply.type('text/css').send(fontFaceRules),
);

export const brandMarkSvg = renderBrandMarkSvg();

/** Without `background`, the corners outside the mark's tile are transparent. */
function defineMarkImage(fileName: string, sizePx: number, background?: string) {
  let content: Buffer | undefined;
  return defineWebAsset(fileName, brandMarkSvg, async (reply) => {
    content ??= await sharp(Buffer.from(brandMarkSvg))
      .resize(sizePx)
      .flatten(background ? { background } : false)
      .png()
      .toBuffer();
    return reply.type('image/png').send(content);
  });
}

export const previewImage = defineMarkImage('preview.png', 512, lightColors.primary);
/** For emails, where SVG is poorly supported. */
export const markImage = defineMarkImage('mark.png', 96);
