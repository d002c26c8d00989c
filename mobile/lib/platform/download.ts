import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';

import { sendRequest } from '@/lib/api/http-client';

const DOWNLOAD_TIMEOUT_MS = 120_000;
export const DOWNLOAD_DIRECTORY_NAME = 'downloads';

interface DownloadRequest {
  /** A backend path, which is sent with the bearer token, or an absolute signed URL. */
  url: string;
  fileName: string;
  mimeType: string;
}

/** Saves a file in a browser. On a phone, writes it to the cache and opens the share sheet, which can also save and print. */
export async function downloadFile({ url, fileName, mimeType }: DownloadRequest): Promise<void> {
  const { data } = await sendRequest<ArrayBuffer>({ url, responseType: 'arraybuffer', timeout: DOWNLOAD_TIMEOUT_MS });

  if (Platform.OS === 'web') {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([data], { type: mimeType }));
    link.download = fileName;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_TIMEOUT_MS);
    return;
  }

  const file = new File(Paths.cache, DOWNLOAD_DIRECTORY_NAME, fileName.replace(/[/\\:*?"<>|%#]/g, '_'));
  file.create({ overwrite: true, intermediates: true });
  file.write(new Uint8Array(data));
  await Sharing.shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}

/** Deletes the phone's copies, which can hold applicants' personal data. */
export function deleteDownloadedFiles(): void {
  if (Platform.OS === 'web') return;
  const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}
