import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';

import { FILE_TIMEOUT_MS, sendRequest } from '@/lib/api/http-client';
import { DeviceStorageError } from '@/lib/offline/device-storage';

const SHARE_SHEET_TIMEOUT_MS = 1000;

interface DownloadRequest {
  /** A backend path, which is sent with the bearer token, or an absolute signed URL. */
  url: string;
  fileName: string;
  mimeType: string;
}

function getDownloadDirectory(): Directory {
  return new Directory(Paths.cache, 'downloads');
}

function prepareDownloadTarget(fileName: string): File {
  const directory = getDownloadDirectory();
  directory.create({ idempotent: true });
  // Android parses the path with java.net.URI, which rejects the brackets and carets that expo-file-system leaves unescaped.
  return new File(directory, fileName.replace(/[/\\:*?"<>|%#[\]^]/g, '_'));
}

function writeDownloadedFile(fileName: string, content: ArrayBuffer): File {
  try {
    const file = prepareDownloadTarget(fileName);
    file.create({ overwrite: true });
    file.write(new Uint8Array(content));
    return file;
  } catch (cause) {
    throw new DeviceStorageError(`Writing ${content.byteLength} bytes to the download directory failed`, { cause });
  }
}

/** Waits only long enough to report a failure: on iOS, shareAsync() never settles after a cancelled action such as Print. */
function openShareSheet({ uri }: File, options: Sharing.SharingOptions): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, SHARE_SHEET_TIMEOUT_MS);
    void Sharing.shareAsync(uri, options)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Saves a file in a browser. On a phone, writes it to the cache and opens the share sheet, which can also save and print. */
export async function downloadFile({ url, fileName, mimeType }: DownloadRequest): Promise<void> {
  const { data } = await sendRequest<ArrayBuffer>({ url, responseType: 'arraybuffer', timeout: FILE_TIMEOUT_MS });

  if (Platform.OS === 'web') {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([data], { type: mimeType }));
    link.download = fileName;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), FILE_TIMEOUT_MS);
    return;
  }

  await openShareSheet(writeDownloadedFile(fileName, data), { mimeType, dialogTitle: fileName });
}

/** Streams a zip archive from a signed URL to disk. Unlike downloadFile(), it never holds the content in memory. */
export async function downloadArchive({ url, fileName }: Omit<DownloadRequest, 'mimeType'>): Promise<void> {
  // The response is an attachment, so the browser stays on the page.
  if (Platform.OS === 'web') return window.location.assign(url);

  const file = await File.downloadFileAsync(url, prepareDownloadTarget(fileName), { idempotent: true });
  await openShareSheet(file, { mimeType: 'application/zip', dialogTitle: fileName });
}

/** Deletes the phone's copies, which can hold applicants' personal data. */
export function deleteDownloadedFiles(): void {
  if (Platform.OS === 'web') return;
  const directory = getDownloadDirectory();
  if (directory.exists) directory.delete();
}
