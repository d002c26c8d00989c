import {
  PUSH_CHANNEL_ID,
  pushDataSchema,
  pushTokenSchema,
  type PushData,
  type PushTokenRequest,
} from '@hirebell/contracts/notifications';
import { isRunningInExpoGo, requireNativeModule } from 'expo';
import type { NotificationResponse } from 'expo-notifications';
import { Platform } from 'react-native';

import { deviceStorage } from '@/lib/offline/device-storage';
import { createStore } from '@/lib/store';

type NotificationsModule = typeof import('expo-notifications');

const PERMISSION_REQUESTED_KEY = 'hirebell:push-permission-requested';

/** A browser and Expo Go have no device token for this app. */
export const isPushSupported = Platform.OS !== 'web' && !isRunningInExpoGo();

type PushPermission = 'unsupported' | 'undetermined' | 'granted' | 'denied';

/** Undefined until the system's setting has been read. */
export const pushPermissionStore = createStore<PushPermission | undefined>(isPushSupported ? undefined : 'unsupported');

function loadNotifications(): NotificationsModule {
  // Evaluating the module throws in Expo Go on Android, so it is loaded only where `isPushSupported`.
  // The condition lets the web build drop it.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return (Platform.OS === 'web' ? undefined : require('expo-notifications')) as NotificationsModule;
}

export async function refreshPushPermission(): Promise<void> {
  if (!isPushSupported) return;
  const { granted, canAskAgain } = await loadNotifications().getPermissionsAsync();
  // Android 13 and later report the status "denied" both before the first request and after a refusal.
  const isUndetermined = canAskAgain && !(await deviceStorage.getItem(PERMISSION_REQUESTED_KEY));
  pushPermissionStore.setState(granted ? 'granted' : isUndetermined ? 'undetermined' : 'denied');
}

/** Shows the system's prompt unless the user has already answered it. Never rejects. */
export async function requestPushPermission(): Promise<void> {
  try {
    await refreshPushPermission();
    if (pushPermissionStore.getState() !== 'undetermined') return;
    await loadNotifications().requestPermissionsAsync();
    await deviceStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
    await refreshPushPermission();
  } catch (error) {
    console.warn('Requesting the notification permission failed', error);
  }
}

function parseDeviceToken({ data, type }: { data: unknown; type: string }): PushTokenRequest {
  return pushTokenSchema.parse({ token: data, platform: type });
}

/**
 * After one failure, getDevicePushTokenAsync() of expo-notifications 55 returns the same rejection until the process
 * ends. Its native module keeps no such state.
 */
async function retryTokenRequest() {
  const tokenManager = requireNativeModule<{ getDevicePushTokenAsync(): Promise<unknown> }>('ExpoPushTokenManager');
  return { data: await tokenManager.getDevicePushTokenAsync(), type: Platform.OS };
}

/** Returns the APNs or FCM token. */
export async function getDeviceToken(): Promise<PushTokenRequest> {
  return parseDeviceToken(await loadNotifications().getDevicePushTokenAsync().catch(retryTokenRequest));
}

/** Removes the app's notifications from the notification center. */
export async function dismissPushes(): Promise<void> {
  if (isPushSupported) await loadNotifications().dismissAllNotificationsAsync();
}

interface PushHandlers {
  /** Called for a push that arrives in the foreground. Returns whether the system shows it. */
  onReceive(data: PushData): boolean;
  /** Called once per tap, including the tap that launched the app. */
  onPress(data: PushData): void;
  onTokenChange(token: PushTokenRequest): void;
}

/** Requires `isPushSupported`. Returns the function that unsubscribes. */
export function subscribeToPushes({ onReceive, onPress, onTokenChange }: PushHandlers): () => void {
  const Notifications = loadNotifications();
  let lastPressedId: string | undefined;

  function handleResponse(response: NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const { identifier, content } = response.notification.request;
    const { data } = pushDataSchema.safeParse(content.data);
    // The tap that launched the app can arrive both as the last response and as an event.
    if (!data || identifier === lastPressedId) return;
    lastPressedId = identifier;
    onPress(data);
  }

  if (Platform.OS === 'android') {
    void Notifications.setNotificationChannelAsync(PUSH_CHANNEL_ID, {
      name: 'Hiring updates',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const { data } = pushDataSchema.safeParse(request.content.data);
      const isShown = !data || onReceive(data);
      return { shouldShowBanner: isShown, shouldShowList: isShown, shouldPlaySound: isShown, shouldSetBadge: false };
    },
  });
  const subscriptions = [
    Notifications.addNotificationResponseReceivedListener(handleResponse),
    Notifications.addPushTokenListener((token) => onTokenChange(parseDeviceToken(token))),
  ];
  handleResponse(Notifications.getLastNotificationResponse());

  return () => {
    Notifications.setNotificationHandler(null);
    for (const subscription of subscriptions) subscription.remove();
  };
}
