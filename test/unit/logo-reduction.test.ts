import { reduceInterlacedPng } from '@hirebell/server/modules/companies/logo-reduction/interlaced-png';
import { ScanWriter } from '@hirebell/server/modules/companies/logo-reduction/jpeg-bits';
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

// sharp cannot write restart markers.
test('a restart marker in a progressive JPEG resets the prediction', async () => {
  const encodeSegment = (marker, ...data) => [0xff, marker, 0, data.length + 2, ...data];
  function encodeBlock(coefficient) {
    const writer = new ScanWriter(1);
    writer.writeBlock(coefficient);
    return [...writer.finishScan()];
  }
  const twoGrayBlocks = [
    [0xff, 0xd8],
    encodeSegment(0xdb, 0, ...Array(64).fill(8)),
    encodeSegment(0xc2, 8, 0, 8, 0, 16, 1, 1, 0x11, 0),
    encodeSegment(0xc4, ...ScanWriter.HUFFMAN_TABLES),
    encodeSegment(0xdd, 0, 1),
    encodeSegment(0xda, 1, 1, 0, 0, 0, 0),
    [...encodeBlock(50), 0xff, 0xd0, ...encodeBlock(-30), 0xff, 0xd9],
  ];
  const pixels = await decodePixels(await reduceProgressiveJpeg(Buffer.from(twoGrayBlocks.flat())));
  expect([pixels[0], pixels[8 * 4]]).toEqual([128 + 50, 128 - 30]);
});

test('a progressive JPEG that ends in its first scan, or has an oversized frame, is refused', async () => {
  const original = await createMosaic(16).jpeg({ progressive: true }).toBuffer();
  const scanOffset = original.indexOf(Buffer.of(0xff, 0xda));
  await expect(reduceProgressiveJpeg(original.subarray(0, scanOffset + 40))).rejects.toThrow();

  original.writeUInt32BE(0xffffffff, original.indexOf(Buffer.of(0xff, 0xc2)) + 5);
  await expect(reduceProgressiveJpeg(original)).rejects.toThrow('more than 4000000 blocks');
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
