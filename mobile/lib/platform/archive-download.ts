import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';

/** Streams a zip archive from a signed URL to disk. Unlike downloadFile(), it never holds the content in memory. */
export async function downloadArchive({ url, fileName }: { url: string; fileName: string }): Promise<void> {
  // The response is an attachment, so the browser stays on the page.
  if (Platform.OS === 'web') return window.location.assign(url);

  // deleteDownloadedFiles() removes this directory at sign-out.
  const directory = new Directory(Paths.cache, 'downloads');
  directory.create({ idempotent: true });
  const file = await File.downloadFileAsync(url, new File(directory, fileName), { idempotent: true });
  await Sharing.shareAsync(file.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive', dialogTitle: fileName });
}
