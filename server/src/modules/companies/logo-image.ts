import { MAX_LOGO_PIXELS } from '@hirebell/contracts/companies';
import { lightColors } from '@hirebell/contracts/design-tokens';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';

import { getErrorMessage } from '../../errors';
import { HttpError } from '../../http/http-error';

const LOGO_SIZE = 512;
const NEAR_WHITE_LEVEL = 235;
// SVG is excluded because its rendering cost is not bounded by its byte or pixel count.
const SUPPORTED_EXTENSIONS = ['png', 'apng', 'jpg', 'webp', 'gif', 'avif', 'tif'];

function throwUnsupportedImage(cause: unknown): never {
  throw new HttpError(400, 'unsupported_image', `The logo cannot be decoded: ${getErrorMessage(cause)}`);
}

/** The result is opaque, so that it is legible in both color schemes. A white logo gets a dark background. */
async function renderLogo(content: Buffer): Promise<Buffer> {
  const square = await sharp(content, { autoOrient: true, failOn: 'error' })
    .resize(LOGO_SIZE, LOGO_SIZE, { fit: 'contain', background: 'transparent' })
    .png({ compressionLevel: 0 })
    .toBuffer();
  const flattenSquare = (background: string) =>
    sharp(square).flatten({ background }).png({ adaptiveFiltering: true }).toBuffer();

  const onWhite = await flattenSquare(lightColors.surface);
  const { channels } = await sharp(onWhite).stats();
  return channels.some(({ min }) => min < NEAR_WHITE_LEVEL) ? onWhite : flattenSquare(lightColors.onSurface);
}

// An interlaced image is decoded whole, so one conversion at a time bounds the memory.
let lastConversion: Promise<unknown> = Promise.resolve();

/** Returns a square PNG without metadata. The limits are checked from the header, before any pixel is decoded. */
export async function convertLogo(content: Buffer): Promise<Buffer> {
  const fileType = await fileTypeFromBuffer(content).catch(throwUnsupportedImage);
  if (!SUPPORTED_EXTENSIONS.includes(fileType?.ext ?? ''))
    throwUnsupportedImage(`its format is not one of ${SUPPORTED_EXTENSIONS.join(', ')}`);

  const { width, height } = await sharp(content, { limitInputPixels: false }).metadata().catch(throwUnsupportedImage);
  if (width * height > MAX_LOGO_PIXELS)
    throw new HttpError(
      413,
      'too_many_pixels',
      `The logo is ${width}x${height}, over the limit of ${MAX_LOGO_PIXELS} pixels`,
    );

  const conversion = lastConversion.then(() => renderLogo(content));
  lastConversion = conversion.catch(() => undefined);
  return conversion.catch(throwUnsupportedImage);
}
