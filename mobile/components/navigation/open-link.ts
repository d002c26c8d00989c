import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';

import { showToast } from '@/components/ui/toast';

/** Opens a web page in the in-app browser, and any other URL in the app that handles it. */
export function openLink(url: string): void {
  const opening = url.startsWith('http') ? WebBrowser.openBrowserAsync(url) : Linking.openURL(url);
  opening.catch(() => showToast('This device can’t open that link.'));
}
