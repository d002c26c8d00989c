import { expect, jest, test } from '@jest/globals';
import { Platform } from 'react-native';

import { getDeviceToken } from '@/lib/platform/push';

const mockRequestToken = jest.fn();

// The library's own JavaScript runs, above a mock of its native module.
jest.mock('expo-notifications', () => jest.requireActual('expo-notifications/build/getDevicePushTokenAsync'));
jest.mock('expo-modules-core', () => {
  const core = jest.requireActual('expo-modules-core');
  const requireNativeModule = (name) =>
    name === 'ExpoPushTokenManager' ? { getDevicePushTokenAsync: () => mockRequestToken() } : {};
  return { ...core, requireNativeModule };
});
jest.mock('expo', () => ({ ...jest.requireMock('expo-modules-core'), isRunningInExpoGo: () => false }));

test('getDeviceToken succeeds after an earlier request failed', async () => {
  mockRequestToken.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));
  await expect(getDeviceToken()).rejects.toThrow('SERVICE_NOT_AVAILABLE');

  mockRequestToken.mockResolvedValue('device-token');
  expect(await getDeviceToken()).toEqual({ token: 'device-token', platform: Platform.OS });
});
