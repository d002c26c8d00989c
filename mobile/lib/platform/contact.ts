import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

function tryOpeningUrl(url: string): Promise<boolean> {
  return Linking.openURL(url).then(
    () => true,
    () => false,
  );
}

/** Resolves to false when the device has no dialer, or when `phone` is text that cannot be dialed. */
export async function openDialer(phone: string): Promise<boolean> {
  const dialString = phone.replace(/[\s().-]/g, '');
  // A browser reports success for a tel: link even when nothing handles it.
  const mayHaveDialer = Platform.OS !== 'web' || /iPhone|Android.+Mobile/.test(navigator.userAgent);
  return mayHaveDialer && /^\+?\d+$/.test(dialString) && tryOpeningUrl(`tel:${dialString}`);
}

/** Resolves to false when the device has no mail app. */
export function openMailApp(email: string, subject: string): Promise<boolean> {
  const address = email.split('@').map(encodeURIComponent).join('@');
  return tryOpeningUrl(`mailto:${address}?subject=${encodeURIComponent(subject)}`);
}
