import { readFileSync } from 'node:fs';

import { millisecondsInMinute } from 'date-fns/constants';
import { create as parseFont, type Font } from 'fontkit';
import { LRUCache } from 'lru-cache';

import { resolvePackagePath } from '../assets/asset-files';

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace PDFKit.Mixins {
    interface PDFFont {
      /** pdfkit accepts a parsed font, which @types/pdfkit does not declare. */
      font(source: Font): this;
    }
  }
}

const FONT_STYLE_NAMES = { regular: '400Regular', medium: '500Medium', semibold: '600SemiBold', bold: '700Bold' };
export type PdfFontWeight = keyof typeof FONT_STYLE_NAMES;

const FONT_CACHE_TTL_MS = 5 * millisecondsInMinute;

/** Each has a package @expo-google-fonts/noto-sans-<script>. Noto Sans itself has Greek, Cyrillic and Devanagari. */
const NOTO_SCRIPTS = [
  ...['Arabic', 'Armenian', 'Ethiopic', 'Georgian', 'Hebrew'],
  ...['Bengali', 'Gujarati', 'Gurmukhi', 'Kannada', 'Malayalam', 'Oriya', 'Sinhala', 'Tamil', 'Telugu'],
  ...['Khmer', 'Lao', 'Myanmar', 'Thai'],
];

/** In order of preference. A family is read only for a grapheme that matches `pattern` and that the earlier ones lack. */
const FONT_FAMILIES: { name: string; pattern?: RegExp }[] = [
  { name: 'Geist' },
  ...NOTO_SCRIPTS.map((script) => ({ name: `Noto Sans ${script}`, pattern: new RegExp(`\\p{sc=${script}}`, 'u') })),
  { name: 'Noto Sans' },
  // Arabic punctuation has the script Common.
  { name: 'Noto Sans Arabic', pattern: /\p{scx=Arabic}/u },
  { name: 'Noto Emoji', pattern: /\p{Emoji}/u },
  { name: 'Noto Sans KR', pattern: /\p{sc=Hangul}/u },
  {
    name: 'Noto Sans SC',
    pattern: /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Bopomofo}\p{sc=Common}\p{sc=Latin}]/u,
  },
];

// Entries expire because one weight of the Chinese font takes 10 MB.
const fontCache = new LRUCache<string, Font>({
  ttl: FONT_CACHE_TTL_MS,
  ttlAutopurge: true,
  // A .ttf file holds one font, never a collection.
  memoMethod: (specifier) => parseFont(readFileSync(resolvePackagePath(specifier))) as Font,
});

function loadFont(familyName: string, weight: PdfFontWeight): Font {
  const packageName = `@expo-google-fonts/${familyName.toLowerCase().replaceAll(' ', '-')}`;
  const styleName = FONT_STYLE_NAMES[weight];
  return fontCache.memo(`${packageName}/${styleName}/${familyName.replaceAll(' ', '')}_${styleName}.ttf`);
}

/** Returns the first font that has a glyph for every visible code point of `grapheme`. */
export function findFont(grapheme: string, weight: PdfFontWeight): Font | undefined {
  const characters = [...grapheme.replace(/\p{Default_Ignorable_Code_Point}/gu, '')];
  for (const { name, pattern } of FONT_FAMILIES) {
    if (pattern && !pattern.test(grapheme)) continue;
    const font = loadFont(name, weight);
    if (characters.every((character) => font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0))) return font;
  }
  return undefined;
}
