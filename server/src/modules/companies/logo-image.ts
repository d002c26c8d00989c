import { LOGO_SIZE, MAX_AVIF_LOGO_PIXELS, MAX_LOGO_PIXELS } from '@hirebell/contracts/companies';
import { lightColors } from '@hirebell/contracts/design-tokens';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';

import { getErrorMessage } from '../../platform/errors';
import { HttpError } from '../../platform/http/http-error';
import { highMemoryLimit } from '../../platform/uploads/memory-limit';

const NEAR_WHITE_LEVEL = 235;
// SVG is excluded because its rendering cost is not bounded by its byte or pixel count.
const SUPPORTED_EXTENSIONS = ['png', 'apng', 'jpg', 'webp', 'gif', 'avif', 'tif'];

// No input is read twice, so the cache would only keep decoded images in memory.
sharp.cache(false);
// Each further thread holds rows of its own.
sharp.concurrency(1);

function throwUnsupportedImage(cause: unknown): never {
  throw new HttpError(400, 'unsupported_image', `The logo cannot be decoded: ${getErrorMessage(cause)}`);
}

/** Throws for an unsupported image. Reads only the header, so no pixel of an image over the limit is decoded. */
async function readPixelCount(content: Buffer): Promise<number> {
  const fileType = await fileTypeFromBuffer(content).catch(throwUnsupportedImage);
  if (!SUPPORTED_EXTENSIONS.includes(fileType?.ext ?? ''))
    throwUnsupportedImage(`its format is not one of ${SUPPORTED_EXTENSIONS.join(', ')}`);

  const { format, width, height } = await sharp(content, { limitInputPixels: false })
    .metadata()
    .catch(throwUnsupportedImage);
  const maxPixelCount = format === 'heif' ? MAX_AVIF_LOGO_PIXELS : MAX_LOGO_PIXELS;
  if (width * height > maxPixelCount) {
    const message = `The logo is ${width}x${height}, over the limit of ${maxPixelCount} pixels`;
    throw new HttpError(413, 'too_many_pixels', message);
  }
  return width * height;
}

function resizeToSquare(content: Buffer): Promise<Buffer> {
  return sharp(content, { autoOrient: true, failOn: 'error' })
    .resize(LOGO_SIZE, LOGO_SIZE, { fit: 'contain', background: 'transparent' })
    .png({ compressionLevel: 0 })
    .toBuffer()
    .catch(throwUnsupportedImage);
}

/** An opaque logo is legible in both color schemes. A white logo gets a dark background. */
async function addBackground(square: Buffer): Promise<Buffer> {
  const flattenSquare = (background: string) =>
    sharp(square).flatten({ background }).png({ adaptiveFiltering: true }).toBuffer();

  const onWhite = await flattenSquare(lightColors.surface);
  const { channels } = await sharp(onWhite).stats();
  return channels.some(({ min }) => min < NEAR_WHITE_LEVEL) ? onWhite : flattenSquare(lightColors.onSurface);
}

/** Returns a square PNG without metadata. */
export async function convertLogo(content: Buffer): Promise<Buffer> {
  // libvips holds every pixel of a progressive JPEG, an interlaced PNG, a GIF or an AVIF, however small its file.
  // The app sends at most LOGO_SIZE pixels a side.
  const isLarge = (await readPixelCount(content)) > LOGO_SIZE ** 2;
  return addBackground(await (isLarge ? highMemoryLimit(resizeToSquare, content) : resizeToSquare(content)));
}
