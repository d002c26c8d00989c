import { readFileSync } from 'node:fs';

import { darkColors, lightColors, type ColorTokens } from '@hirebell/contracts/design-tokens';

import { resolveAssetPath } from '../../platform/assets/asset-files';
import {
  brandMarkSvg,
  defineWebAsset,
  fontFaceRules,
  fontStylesheet,
  fontSubsets,
  latinFont,
  markImage,
  previewImage,
  WEB_ASSET_PATH,
} from '../../platform/assets/web-assets';
import type { HttpApp } from '../../platform/server-module';

function readStyleRules(fileName: string): string {
  return readFileSync(resolveAssetPath(`careers/${fileName}`), 'utf8').replace(/ ?([{}:;,])\s+/g, '$1');
}

function defineStylesheet(fileName: string, text: string) {
  return defineWebAsset(fileName, text, (reply) => reply.type('text/css; charset=utf-8').send(text));
}

const styleRules = readStyleRules('pages.css');
// The job page has a budget of 40 KB, so it does not load the rules that only other pages use.
const otherStyleRules = readStyleRules('other-pages.css') + readStyleRules('application-page.css');

function declareColors(colors: ColorTokens): string {
  const declarations = Object.entries(colors)
    .filter(([name]) => (styleRules + otherStyleRules).includes(`var(--${name})`))
    .map(([name, value]) => `--${name}:${value}`);
  return `:root{${declarations.join(';')}}`;
}

const stylesheetText = [
  fontFaceRules,
  declareColors(lightColors),
  `@media screen and (prefers-color-scheme:dark){${declareColors(darkColors)}}`,
  styleRules,
].join('\n');
const stylesheet = defineStylesheet('pages.css', stylesheetText);
const otherStylesheet = defineStylesheet('other-pages.css', otherStyleRules);

export const pageAssets = {
  fontUrl: latinFont.url,
  stylesheetUrl: stylesheet.url,
  otherStylesheetUrl: otherStylesheet.url,
  previewImageUrl: previewImage.url,
  brandMarkSvg,
  faviconUrl: `data:image/svg+xml,${brandMarkSvg.replaceAll('#', '%23')}`,
  applyFormScript: readFileSync(resolveAssetPath('careers/apply-form.js'), 'utf8').replace(/^\s*(\/\/.*\s*)*/gm, ''),
};

export function registerAssetRoutes(app: HttpApp): void {
  const assets = [stylesheet, otherStylesheet, fontStylesheet, previewImage, markImage, ...fontSubsets];
  app.get<{ Params: { '*': string } }>(
    `${WEB_ASSET_PATH}*`,
    { config: { access: 'public' }, compress: { zlibOptions: { level: 9 } }, schema: { hide: true } },
    (request, reply) => {
      const asset = assets.find(({ fileName }) => fileName === request.params['*']);
      if (!asset) return reply.callNotFound();
      // An email, or a page during a deployment, can request another release's version, which must not be cached.
      const cacheControl = request.url === asset.url ? 'public, max-age=31536000, immutable' : 'no-cache';
      return asset.sendAsset(reply.header('cache-control', cacheControl));
    },
  );
}
