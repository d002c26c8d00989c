import { randomUUID } from 'node:crypto';

import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { Linking, Platform } from 'react-native';

import * as accountApi from '@/lib/api/account';
import { cacheKeys } from '@/lib/api/cache-keys';
import { queryClient } from '@/lib/api/query-client';
import { pushPermissionStore, requestPushPermission } from '@/lib/platform/push';
import { endSession, startSession } from '@/lib/session/session';

import { findButton, findText, renderApp, screenData, WAIT_OPTIONS } from './support/render-app';

const { id: applicantId, jobId } = screenData.applicant;
const savePushToken = jest.spyOn(accountApi, 'savePushToken');

function createNotification(type) {
  return { request: { identifier: randomUUID(), content: { data: { type, jobId, applicantId } } } };
}

function setPermission(granted, canAskAgain) {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted, canAskAgain });
}

async function waitForRegistration(device) {
  await waitFor(() => expect(savePushToken).toHaveBeenLastCalledWith(device), WAIT_OPTIONS);
  await savePushToken.mock.results.at(-1).value;
}

beforeEach(() => {
  jest.clearAllMocks();
  pushPermissionStore.setState(undefined);
  setPermission(false, true);
});

test('a tap that launches the app opens the applicant once, above Jobs', async () => {
  const response = { notification: createNotification('new_applicant') };
  Notifications.getLastNotificationResponse.mockReturnValueOnce(response);
  Notifications.addNotificationResponseReceivedListener.mockImplementationOnce((listener) => {
    listener(response);
    return { remove() {} };
  });
  await renderApp('/');
  await findText(/Team average/);
  await findText(screenData.applicant.name);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();

  fireEvent.press(await findButton('Back'));
  await findText('Jobs');
  expect(router.canGoBack()).toBe(false);
});

test('a message push refreshes the Inbox, opens the conversation, and shows no banner there', async () => {
  await renderApp('/settings');
  await findButton('Allow notifications');
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  const [handleResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  const notification = createNotification('new_message');

  queryClient.setQueryData(cacheKeys.conversations, { pages: [], pageParams: [] });
  expect(await handleNotification(notification)).toMatchObject({ shouldShowBanner: true });
  expect(queryClient.getQueryState(cacheKeys.conversations).isInvalidated).toBe(true);

  act(() => handleResponse({ notification }));
  await findText(/Thursday at 3 works well/);
  expect(await handleNotification(notification)).toMatchObject({ shouldShowBanner: false });
});

test('a refusal shows the banner that opens system settings, and is not asked again', async () => {
  await renderApp('/settings');
  fireEvent.press(await findButton('Allow notifications'));
  fireEvent.press(await findButton('Open phone settings'));
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);

  await requestPushPermission();
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('the token is registered after permission, when it changes, and for the next session', async () => {
  const device = { token: randomUUID(), platform: Platform.OS };
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ data: device.token, type: Platform.OS });
  Notifications.requestPermissionsAsync.mockImplementationOnce(async () => setPermission(true, true));
  await renderApp('/settings');
  fireEvent.press(await findButton('Allow notifications'));
  await waitForRegistration(device);

  const token = randomUUID();
  const [handleToken] = Notifications.addPushTokenListener.mock.lastCall;
  handleToken({ data: token, type: Platform.OS });
  await waitForRegistration({ ...device, token });

  await endSession();
  await findButton('Create account');
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  await startSession(screenData.sessions.owner);
  await waitForRegistration(device);
});
