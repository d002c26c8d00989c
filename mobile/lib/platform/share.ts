import { Platform, Share } from 'react-native';

interface SharedLink {
  title: string;
  message: string;
  url: string;
}

/** Most desktop browsers, and every page on plain HTTP, have no share dialog. */
export function canShareLinks(): boolean {
  return Platform.OS !== 'web' || 'share' in navigator;
}

/** Opens the system's share dialog. Resolves when the user cancels it, too. */
export async function shareLink({ title, message, url }: SharedLink): Promise<void> {
  try {
    // Android ignores `url`.
    await Share.share(Platform.OS === 'android' ? { title, message: `${message} ${url}` } : { title, message, url }, {
      subject: title,
      dialogTitle: title,
    });
  } catch (error) {
    // A browser reports a cancellation as an AbortError.
    if (!(error instanceof Error && error.name === 'AbortError')) throw error;
  }
}
