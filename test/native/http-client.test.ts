import { setTimeout as delay } from 'node:timers/promises';

import { expect, test } from '@jest/globals';
import { onlineManager } from '@tanstack/react-query';
import { AxiosError } from 'axios';

import { sendRequest } from '@/lib/api/http-client';

/** Fails as XMLHttpRequest does on Android, where a timeout fires `error` instead of `timeout`. */
function createFailingAdapter(delayMs) {
  return async (config) => {
    await delay(delayMs);
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  };
}

test('a network error at the timeout is a timeout, and leaves the app online', async () => {
  const request = sendRequest({ url: '/jobs', timeout: 50, adapter: createFailingAdapter(60) });
  await expect(request).rejects.toMatchObject({ code: 'timeout' });
  expect(onlineManager.isOnline()).toBe(true);
});

test('a network error before the timeout puts the app offline', async () => {
  const request = sendRequest({ url: '/jobs', adapter: createFailingAdapter(0) });
  await expect(request).rejects.toMatchObject({ code: 'network_error' });
  expect(onlineManager.isOnline()).toBe(false);
});
