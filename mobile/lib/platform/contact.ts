import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

function tryOpeningUrl(url: string): Promise<boolean> {
  return Linking.openURL(url).then(
    () => true,
    () => false,
  );
}

async function openPhoneUrl(scheme: 'tel' | 'sms', phone: string, query = ''): Promise<boolean> {
  const dialString = phone.replace(/[\s().-]/g, '');
  // A browser reports success for such a link even when nothing handles it.
  const mayBePhone = Platform.OS !== 'web' || /iPhone|Android.+Mobile/.test(navigator.userAgent);
  return mayBePhone && /^\+?\d+$/.test(dialString) && tryOpeningUrl(`${scheme}:${dialString}${query}`);
}

/** Resolves to false when the device has no dialer, or when `phone` is text that cannot be dialed. */
export function openDialer(phone: string): Promise<boolean> {
  return openPhoneUrl('tel', phone);
}

/** Like openDialer(), for the device's messaging app. The user edits and sends `body` there. */
export function openMessagingApp(phone: string, body: string): Promise<boolean> {
  const isIos = Platform.OS === 'web' ? navigator.userAgent.includes('iPhone') : Platform.OS === 'ios';
  // iOS expects an ampersand where RFC 5724 has the question mark.
  return openPhoneUrl('sms', phone, `${isIos ? '&' : '?'}body=${encodeURIComponent(body)}`);
}

/** Resolves to false when the device has no mail app. */
export function openMailApp(email: string, subject: string): Promise<boolean> {
  const address = email.split('@').map(encodeURIComponent).join('@');
  return tryOpeningUrl(`mailto:${address}?subject=${encodeURIComponent(subject)}`);
}
