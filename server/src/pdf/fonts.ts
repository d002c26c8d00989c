import { readFileSync } from 'node:fs';

import { create as parseFont, type Font } from 'fontkit';

import { resolvePackagePath } from '../assets';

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

interface FontFamily {
  packageName: string;
  filePrefix: string;
}

/** In order of preference. A family is read from disk only when the earlier ones lack a character. */
const FONT_FAMILIES: FontFamily[] = [
  { packageName: '@expo-google-fonts/geist', filePrefix: 'Geist' },
  { packageName: '@expo-google-fonts/noto-sans', filePrefix: 'NotoSans' },
  { packageName: '@expo-google-fonts/noto-sans-arabic', filePrefix: 'NotoSansArabic' },
  { packageName: '@expo-google-fonts/noto-sans-hebrew', filePrefix: 'NotoSansHebrew' },
  { packageName: '@expo-google-fonts/noto-sans-thai', filePrefix: 'NotoSansThai' },
  { packageName: '@expo-google-fonts/noto-emoji', filePrefix: 'NotoEmoji' },
  { packageName: '@expo-google-fonts/noto-sans-sc', filePrefix: 'NotoSansSC' },
  { packageName: '@expo-google-fonts/noto-sans-kr', filePrefix: 'NotoSansKR' },
];

const fontsBySpecifier = new Map<string, Font>();

function loadFont({ packageName, filePrefix }: FontFamily, weight: PdfFontWeight): Font {
  const styleName = FONT_STYLE_NAMES[weight];
  const specifier = `${packageName}/${styleName}/${filePrefix}_${styleName}.ttf`;
  let font = fontsBySpecifier.get(specifier);
  if (!font) {
    // A .ttf file holds one font, never a collection.
    font = parseFont(readFileSync(resolvePackagePath(specifier))) as Font;
    fontsBySpecifier.set(specifier, font);
  }
  return font;
}

/** Returns the first font that has a glyph for every visible code point of `grapheme`. */
export function findFont(grapheme: string, weight: PdfFontWeight): Font | undefined {
  const characters = [...grapheme.replace(/\p{Default_Ignorable_Code_Point}/gu, '')];
  for (const family of FONT_FAMILIES) {
    const font = loadFont(family, weight);
    if (characters.every((character) => font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0))) return font;
  }
  return undefined;
}
