import { randomUUID } from 'node:crypto';

import { afterEach, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import axios from 'axios';
import * as SecureStore from 'expo-secure-store';
import { z } from 'zod';

import { fetchCurrentUser, signUp } from '@/lib/api/auth';
import { HttpRequestError } from '@/lib/api/http-error';
import { queryClient } from '@/lib/api/query-client';
import { apiUrl } from '@/lib/config';
import { setOnline } from '@/lib/offline/connectivity';
import { retryUnstoredChanges } from '@/lib/offline/device-storage';
import { getUserStorageKey } from '@/lib/offline/user-storage';
import { enqueueWrite } from '@/lib/offline/write-queue';
import { deleteWrite, writeStore } from '@/lib/offline/write-store';
import { endSession, restoreSession, sessionStore, setSessionUser, signOut, startSession } from '@/lib/session/session';

import { screenData, WAIT_OPTIONS } from './support/render-app';

const { owner, newUser } = screenData.sessions;
const setStoredItem = AsyncStorage.setItem.getMockImplementation();
const textWrite = { type: 'test.text', payloadSchema: z.string(), getOrderingKey: () => 'text', send: jest.fn() };

function listQueuedPayloads() {
  return writeStore.getState().map(({ payload }) => payload);
}

function signUpTestUser() {
  return signUp({ name: 'Ada Obi', email: `${randomUUID()}@example.com`, password: randomUUID() });
}

afterEach(async () => {
  AsyncStorage.setItem.mockImplementation(setStoredItem);
  await retryUnstoredChanges();
  textWrite.send.mockReset();
  setOnline(true);
});

test('restoreSession resolves signed out when the secure store cannot be read', async () => {
  const consoleWarn = jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt the value'));
  await restoreSession([]);
  expect(sessionStore.getState()).toBeNull();
  expect(consoleWarn).toHaveBeenCalledTimes(1);
});

test('restoreSession keeps the query cache of the session that is already active', async () => {
  await startSession(owner);
  queryClient.setQueryData(['cached'], 'value');
  await restoreSession([]);
  expect(queryClient.getQueryData(['cached'])).toBe('value');
});

test('an unreadable queue entry prevents neither sign-in nor the loading of other entries', async () => {
  await restoreSession([textWrite]);
  setOnline(false);
  await startSession(owner);
  await enqueueWrite(textWrite, 'readable');
  await endSession();
  await AsyncStorage.setItem(getUserStorageKey(owner.user.id, 'write:truncated'), '{"payload":{"body":"Call b');
  await startSession(owner);
  expect(listQueuedPayloads()).toEqual(['Call b', 'readable']);
});

test('a write whose response arrives in the next session neither fills its cache nor uses its token', async () => {
  await restoreSession([textWrite]);
  await startSession(owner);
  textWrite.send.mockImplementation(async () => {
    const [user] = await Promise.all([fetchCurrentUser(), endSession().then(() => startSession(newUser))]);
    queryClient.setQueryData(['user-ids'], [user.id, (await fetchCurrentUser()).id]);
  });
  await enqueueWrite(textWrite, 'text');
  await waitFor(() => expect(textWrite.send).toHaveBeenCalled(), WAIT_OPTIONS);
  await Promise.allSettled([textWrite.send.mock.results[0].value]);
  expect(queryClient.getQueryData(['user-ids'])).toBeUndefined();
  expect(sessionStore.getState()).toEqual(newUser);

  setOnline(false);
  await endSession();
  await startSession(owner);
  expect(listQueuedPayloads()).toEqual(['text']);
});

test('a session that ends during a change of company stays ended', async () => {
  await startSession(owner);
  await Promise.all([setSessionUser({ ...owner.user, company: null, role: null }), endSession()]);
  expect(sessionStore.getState()).toBeNull();
  expect(await AsyncStorage.getItem('hirebell:current-user')).toBeNull();
});

test('a write that is discarded before its request starts is not sent', async () => {
  await restoreSession([textWrite]);
  await startSession(owner);
  await Promise.all([enqueueWrite(textWrite, 'discarded'), deleteWrite(writeStore.getState()[0].id)]);
  await enqueueWrite(textWrite, 'kept');
  await waitFor(() => expect(listQueuedPayloads()).toEqual([]), WAIT_OPTIONS);
  expect(textWrite.send.mock.calls.map(([payload]) => payload)).toEqual(['kept']);
});

test('a timeout uses no attempt while the backend is unreachable, and one attempt while it is reachable', async () => {
  await restoreSession([textWrite]);
  await startSession(owner);
  textWrite.send.mockRejectedValue(new HttpRequestError(0, 'timeout', 'timeout of 15000ms exceeded'));
  jest.spyOn(axios, 'get').mockRejectedValueOnce(new Error('timeout of 10000ms exceeded'));
  await enqueueWrite(textWrite, 'text');
  await waitFor(() => expect(onlineManager.isOnline()).toBe(false), WAIT_OPTIONS);
  expect(writeStore.getState()).toMatchObject([{ attemptCount: 0 }]);

  setOnline(true);
  await waitFor(() => expect(writeStore.getState()[0].attemptCount).toBeGreaterThan(0), WAIT_OPTIONS);
  expect(onlineManager.isOnline()).toBe(true);
});

test('startSession revokes the token of the session that it replaces', async () => {
  const replacedSession = await signUpTestUser();
  await startSession(replacedSession);
  await startSession(owner);
  const config = { headers: { Authorization: `Bearer ${replacedSession.token}` }, validateStatus: null };
  await waitFor(async () => expect((await axios.get(`${apiUrl}/me`, config)).status).toBe(401), WAIT_OPTIONS);
});

test('a write that full storage refuses survives a 401 for its own user only, and not a sign-out', async () => {
  const session = await signUpTestUser();
  AsyncStorage.setItem.mockImplementation((key, value) =>
    key.includes(session.user.id) ? Promise.reject(new Error('database or disk is full')) : setStoredItem(key, value),
  );
  await startSession(session);
  setOnline(false);
  await enqueueWrite(textWrite, 'unstored');
  await endSession();

  await startSession(owner);
  expect(listQueuedPayloads()).toEqual([]);
  await endSession();
  await startSession(session);
  expect(listQueuedPayloads()).toEqual(['unstored']);

  await signOut();
  AsyncStorage.setItem.mockImplementation(setStoredItem);
  await retryUnstoredChanges();
  expect((await AsyncStorage.getAllKeys()).filter((key) => !key.includes(owner.user.id))).toEqual([]);
});
