import { expect, jest, test } from '@jest/globals';
import * as WebBrowser from 'expo-web-browser';

import { CHALLENGE_RETURN, openBankPage } from '@/lib/platform/bank-page';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn(async () => ({ type: 'cancel' })) }));

test('a phone opens the bank’s page in a browser session that returns to the app', async () => {
  await openBankPage('https://bank.example.com/challenge');

  expect(CHALLENGE_RETURN).toBe('app');
  expect(WebBrowser.openAuthSessionAsync).toHaveBeenCalledWith(
    'https://bank.example.com/challenge',
    'hirebell://bank-return',
    { preferEphemeralSession: true },
  );
});
