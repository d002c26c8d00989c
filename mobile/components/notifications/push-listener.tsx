import type { PushData } from '@hirebell/contracts/notifications';
import { skipToken, useQuery } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';

import { savePushToken } from '@/lib/api/account';
import { cacheKeys } from '@/lib/api/cache-keys';
import { invalidateCachedQueries } from '@/lib/api/cache-updates';
import { queryClient } from '@/lib/api/query-client';
import {
  dismissPushes,
  getDeviceToken,
  pushPermissionStore,
  refreshPushPermission,
  subscribeToPushes,
} from '@/lib/platform/push';
import { sessionStore } from '@/lib/session/session';
import { useStore } from '@/lib/store';

import { getPushHref } from './push-routes';

const DEVICE_TOKEN_KEY = ['push', 'device-token'];

/**
 * Both steps are queries, so they wait for a connection, repeat after a failure when the app returns to the
 * foreground, and run again for the next session, whose cache starts empty.
 */
function usePushRegistration(): void {
  const isGranted = useStore(pushPermissionStore) === 'granted';
  const options = { staleTime: Infinity, meta: { isPersisted: false } };
  const { data: device } = useQuery({
    ...options,
    queryKey: DEVICE_TOKEN_KEY,
    queryFn: getDeviceToken,
    enabled: isGranted,
  });
  useQuery({
    ...options,
    queryKey: ['push', 'registration', device],
    queryFn: isGranted && device ? () => savePushToken(device).then(() => true) : skipToken,
  });

  useEffect(() => {
    void refreshPushPermission();
    // The user can change the permission in the system's settings while the app is in the background.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshPushPermission();
    });
    return () => subscription.remove();
  }, []);
}

function invalidatePushedData({ jobId, applicantId }: PushData): void {
  const queryKeys = applicantId
    ? [cacheKeys.applicantLists(jobId), cacheKeys.conversations, cacheKeys.messages(applicantId)]
    : [cacheKeys.billing, cacheKeys.currentUser];
  invalidateCachedQueries(cacheKeys.unreadCounts, cacheKeys.jobs, ...queryKeys);
}

/** Registers the device and handles its pushes. Mount it once, for a member, where `isPushSupported`. */
export function PushListener() {
  const pathname = usePathname();
  const pathnameRef = useRef(pathname);
  useEffect(() => {
    pathnameRef.current = pathname;
  }, [pathname]);
  usePushRegistration();

  useEffect(() => {
    const isScreenOpen = (data: PushData) => getPushHref(data) === pathnameRef.current;
    const unsubscribe = subscribeToPushes({
      onReceive(data) {
        invalidatePushedData(data);
        return data.type !== 'new_message' || !isScreenOpen(data);
      },
      onPress(data) {
        invalidatePushedData(data);
        if (!isScreenOpen(data)) router.push(getPushHref(data));
      },
      onTokenChange: (device) => queryClient.setQueryData(DEVICE_TOKEN_KEY, device),
    });
    return () => {
      unsubscribe();
      // Delivered notifications name applicants, whom the phone's next user must not see.
      if (!sessionStore.getState()?.user.company) void dismissPushes();
    };
  }, []);

  return null;
}
