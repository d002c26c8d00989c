import { MAX_AVIF_LOGO_PIXELS, MAX_LOGO_PIXELS } from '@hirebell/contracts/companies';
import { lightColors } from '@hirebell/contracts/design-tokens';
import { fileTypeFromBuffer } from 'file-type';
import sharp, { type Metadata, type Sharp } from 'sharp';

import { getErrorMessage } from '../../platform/errors';
import { HttpError } from '../../platform/http/http-error';
import { createMutex } from '../../platform/mutex';
import { Upload } from '../../platform/uploads/upload';
import { reduceInterlacedPng } from './logo-reduction/interlaced-png';
import { reduceProgressiveJpeg } from './logo-reduction/progressive-jpeg';

const LOGO_SIZE = 512;
const SAMPLED_SIZE = 3 * LOGO_SIZE;
const NEAR_WHITE_LEVEL = 235;
// SVG is excluded because its rendering cost is not bounded by its byte or pixel count.
const SUPPORTED_EXTENSIONS = ['png', 'apng', 'jpg', 'webp', 'gif', 'avif', 'tif'];
const MAX_DECODED_BYTES = 40 * 1024 * 1024;

// No input is read twice, so the cache would only keep decoded images in memory.
sharp.cache(false);
// Each further thread holds rows of its own.
sharp.concurrency(1);
const convertExclusively = createMutex();

function throwUnsupportedImage(cause: unknown): never {
  throw new HttpError(400, 'unsupported_image', `The logo cannot be decoded: ${getErrorMessage(cause)}`);
}

/**
 * libvips shrinks a JPEG or WebP while it decodes. Any other large image is sampled first, because averaging it would
 * hold hundreds of full-width rows.
 */
async function openImage(content: Buffer, { format, width, height }: Metadata): Promise<Sharp> {
  const image = sharp(content, { autoOrient: true, failOn: 'error' });
  if (format === 'jpeg' || format === 'webp' || Math.max(width, height) <= 2 * SAMPLED_SIZE) return image;
  const sampledImage = image.resize(SAMPLED_SIZE, SAMPLED_SIZE, { fit: 'inside', kernel: 'nearest' });
  return sharp(await sampledImage.png({ compressionLevel: 1 }).toBuffer());
}

/** The result is opaque, so that it is legible in both color schemes. A white logo gets a dark background. */
async function renderLogo(image: Sharp): Promise<Buffer> {
  const square = await image
    .resize(LOGO_SIZE, LOGO_SIZE, { fit: 'contain', background: 'transparent' })
    .png({ compressionLevel: 0 })
    .toBuffer();
  const flattenSquare = (background: string) =>
    sharp(square).flatten({ background }).png({ adaptiveFiltering: true }).toBuffer();

  const onWhite = await flattenSquare(lightColors.surface);
  const { channels } = await sharp(onWhite).stats();
  return channels.some(({ min }) => min < NEAR_WHITE_LEVEL) ? onWhite : flattenSquare(lightColors.onSurface);
}

/** libvips decodes a sequential JPEG or PNG a few rows at a time, but a progressive or interlaced one whole. */
async function reduceImage(content: Buffer, metadata: Metadata): Promise<Buffer> {
  const { format, isProgressive, width, height, channels, depth, chromaSubsampling } = metadata;
  const samplesPerPixel = chromaSubsampling === '4:2:0' ? 1.5 : channels;
  const bytesPerSample = format === 'jpeg' || depth === 'ushort' ? 2 : 1;
  if (!isProgressive || width * height * samplesPerPixel * bytesPerSample <= MAX_DECODED_BYTES) return content;
  if (format === 'jpeg') return reduceProgressiveJpeg(content);
  return format === 'png' ? reduceInterlacedPng(content) : content;
}

/** The limits are checked from the header, before any pixel is decoded. */
async function convertContent(content: Buffer): Promise<Buffer> {
  const fileType = await fileTypeFromBuffer(content).catch(throwUnsupportedImage);
  if (!SUPPORTED_EXTENSIONS.includes(fileType?.ext ?? ''))
    throwUnsupportedImage(`its format is not one of ${SUPPORTED_EXTENSIONS.join(', ')}`);

  const metadata = await sharp(content, { limitInputPixels: false }).metadata().catch(throwUnsupportedImage);
  const { width, height } = metadata;
  const maxPixelCount = metadata.format === 'heif' ? MAX_AVIF_LOGO_PIXELS : MAX_LOGO_PIXELS;
  if (width * height > maxPixelCount)
    throw new HttpError(
      413,
      'too_many_pixels',
      `The logo is ${width}x${height}, over the limit of ${maxPixelCount} pixels`,
    );

  return reduceImage(content, metadata)
    .then((reducedContent) => openImage(reducedContent, metadata))
    .then(renderLogo)
    .catch(throwUnsupportedImage);
}

/** Returns a square PNG without metadata. One conversion at a time bounds the memory. */
export function convertLogo(upload: Upload): Promise<Buffer> {
  return convertExclusively(() => upload.loadContent(convertContent));
}
