import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';

import { DOWNLOAD_DIRECTORY_NAME } from './download';

/** Streams a zip archive from a signed URL to disk. Unlike downloadFile(), it never holds the content in memory. */
export async function downloadArchive({ url, fileName }: { url: string; fileName: string }): Promise<void> {
  // The response is an attachment, so the browser stays on the page.
  if (Platform.OS === 'web') return window.location.assign(url);

  const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  const file = await File.downloadFileAsync(url, new File(directory, fileName), { idempotent: true });
  await Sharing.shareAsync(file.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive', dialogTitle: fileName });
}
