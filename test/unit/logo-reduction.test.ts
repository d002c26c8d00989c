import { reduceInterlacedPng } from '@hirebell/server/modules/companies/logo-reduction/interlaced-png';
import { reduceProgressiveJpeg } from '@hirebell/server/modules/companies/logo-reduction/progressive-jpeg';
import sharp from 'sharp';
import { expect, test } from 'vitest';

const WIDTH = 203;
const HEIGHT = 117;

/** Returns an image of squares, each of one color. */
function createMosaic(squareSize) {
  const pixels = Buffer.alloc(WIDTH * HEIGHT * 3).map((_value, index) => {
    const column = Math.floor((Math.floor(index / 3) % WIDTH) / squareSize);
    const row = Math.floor(index / 3 / WIDTH / squareSize);
    return (column * 67 + row * 151 + 13) * ((index % 3) * 2 + 1);
  });
  return sharp(pixels, { raw: { width: WIDTH, height: HEIGHT, channels: 3 } });
}

const decodePixels = (content) =>
  sharp(content, { autoOrient: true }).toColorspace('srgb').ensureAlpha().raw().toBuffer();

test.each([
  ['subsampled', (image) => image.jpeg({ progressive: true })],
  ['full-color', (image) => image.jpeg({ progressive: true, chromaSubsampling: '4:4:4', quality: 100 })],
  ['scan-optimized', (image) => image.jpeg({ optimiseScans: true })],
  ['grayscale', (image) => image.toColorspace('b-w').jpeg({ progressive: true })],
  ['CMYK', (image) => image.toColorspace('cmyk').jpeg({ progressive: true })],
  ['rotated', (image) => image.withMetadata({ orientation: 6 }).jpeg({ progressive: true })],
])('a %s progressive JPEG of uniform blocks keeps every pixel', async (_description, encodeImage) => {
  const original = await encodeImage(createMosaic(16)).toBuffer();
  const reduced = await reduceProgressiveJpeg(original);
  expect((await sharp(reduced).metadata()).isProgressive).toBe(false);
  expect((await decodePixels(reduced)).equals(await decodePixels(original))).toBe(true);
});

test('a progressive JPEG that ends in its first scan is refused', async () => {
  const original = await createMosaic(16).jpeg({ progressive: true }).toBuffer();
  const scanOffset = original.indexOf(Buffer.of(0xff, 0xda));
  await expect(reduceProgressiveJpeg(original.subarray(0, scanOffset + 40))).rejects.toThrow();
});

test.each([
  ['RGB', (image) => image.png({ progressive: true, adaptiveFiltering: true })],
  ['16-bit RGBA', (image) => image.ensureAlpha(0.5).toColorspace('rgb16').png({ progressive: true })],
  ['4-color', (image) => image.png({ progressive: true, colors: 4 })],
])('an interlaced %s PNG keeps the odd columns of its even rows', async (_description, encodeImage) => {
  const original = await encodeImage(createMosaic(1)).toBuffer();
  const reduced = await reduceInterlacedPng(original);
  expect(await sharp(reduced).metadata()).toMatchObject({ isProgressive: false, width: 101, height: 59 });
  const expectedPixels = (await decodePixels(original)).filter((_value, index) => {
    const pixelIndex = Math.floor(index / 4);
    return (pixelIndex % WIDTH) % 2 === 1 && Math.floor(pixelIndex / WIDTH) % 2 === 0;
  });
  expect((await decodePixels(reduced)).equals(expectedPixels)).toBe(true);
});
