import { LOGO_ERROR_TEXTS, LOGO_SIZE, MAX_LOGO_BYTES, MAX_LOGO_PIXELS } from '@hirebell/contracts/companies';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { PHOTO_OPTIONS } from './photo-options';

const LOGO_MIME_TYPES = ['image/png', 'image/jpeg', 'image/webp', 'image/gif', 'image/avif', 'image/tiff'];

export interface PickedLogo {
  uri: string;
  content: ArrayBuffer;
}

interface PickerAsset {
  uri: string;
  mimeType?: string;
  width?: number;
  height?: number;
  /** Set in a browser only. */
  file?: Blob;
}

type LogoSource = 'photos' | 'files';

function openPicker(source: LogoSource): Promise<{ assets: PickerAsset[] | null }> {
  if (source === 'files') return getDocumentAsync({ type: LOGO_MIME_TYPES, base64: false });
  return launchImageLibraryAsync(PHOTO_OPTIONS);
}

/** Returns a PNG, which keeps transparency, of at most LOGO_SIZE pixels a side. */
async function resizeLogo(sourceUri: string): Promise<PickedLogo> {
  const context = ImageManipulator.manipulate(sourceUri);
  const original = await context.renderAsync();
  const scale = Math.min(1, LOGO_SIZE / Math.max(original.width, original.height));
  const scaleLength = (length: number) => Math.max(1, Math.round(length * scale));
  const resized = await context
    .resize({ width: scaleLength(original.width), height: scaleLength(original.height) })
    .renderAsync();
  const { uri } = await resized.saveAsync({ format: SaveFormat.PNG });
  // A photo's bitmap takes tens of megabytes of native memory.
  for (const sharedObject of [context, original, resized]) sharedObject.release();

  const file = Platform.OS === 'web' ? await fetch(uri) : new File(uri);
  return { uri, content: await file.arrayBuffer() };
}

/**
 * Opens the system's picker. Resolves to an empty object when the user cancels, and rejects when the device cannot
 * decode the image.
 */
export async function pickLogo(source: LogoSource): Promise<{ logo?: PickedLogo; errorText?: string }> {
  const asset = (await openPicker(source)).assets?.[0];
  if (!asset) return {};

  const { uri, mimeType, width = 0, height = 0 } = asset;
  const file = asset.file ?? new File(uri);
  if (source === 'files' && mimeType && !LOGO_MIME_TYPES.includes(mimeType))
    return { errorText: LOGO_ERROR_TEXTS.unsupported_image };
  if (file.size > MAX_LOGO_BYTES) return { errorText: LOGO_ERROR_TEXTS.payload_too_large };
  if (width * height > MAX_LOGO_PIXELS) return { errorText: LOGO_ERROR_TEXTS.too_many_pixels };
  return { logo: await resizeLogo(uri) };
}
