import { getChallengeReturnUrl, type ChallengeReturn } from '@hirebell/contracts/billing';
import * as WebBrowser from 'expo-web-browser';
import { Platform } from 'react-native';

const IS_WEB = Platform.OS === 'web';

export const CHALLENGE_RETURN: ChallengeReturn = IS_WEB ? 'web' : 'app';

/** Resolves when the page has returned or was closed, which says nothing of the outcome. A browser needs a tap to open it. */
export async function openBankPage(challengeUrl: string): Promise<void> {
  const returnUrl = getChallengeReturnUrl(CHALLENGE_RETURN, IS_WEB ? window.location.origin : '');
  // An ephemeral session avoids the "wants to sign in" prompt of iOS.
  await WebBrowser.openAuthSessionAsync(challengeUrl, returnUrl, { preferEphemeralSession: true });
}

/** In a browser's popup, makes the opening window close it. */
export function closeBankPopup(): void {
  WebBrowser.maybeCompleteAuthSession();
}
