import { afterEach, expect, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { cleanup, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import * as SecureStore from 'expo-secure-store';
import { createElement } from 'react';

import { endSession, sessionStore } from '@/lib/session/session';

export const screenData = JSON.parse(process.env.SCREEN_DATA);
export const WAIT_OPTIONS = { timeout: 30_000, interval: 100 };

// The cache's throttled save can wait longer than the 500 ms that Jest gives a worker to exit.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);

/** Starts the app at `path` as after a cold start, with `session` stored on the device. */
export async function renderApp(path, session = screenData.sessions.owner) {
  if (session) {
    await SecureStore.setItemAsync('hirebell.token', session.token);
    await AsyncStorage.setItem('hirebell:current-user', JSON.stringify(session.user));
  }
  // Not renderRouter(): it installs fake timers, under which requests to the real backend would time out.
  render(createElement(ExpoRoot, { context: getMockContext('./mobile/app'), location: path }));
}

export async function findText(text) {
  return (await screen.findAllByText(text, {}, WAIT_OPTIONS))[0];
}

export function findButton(name) {
  return screen.findByRole('button', { name }, WAIT_OPTIONS);
}

afterEach(async () => {
  cleanup();
  await endSession();
  sessionStore.setState(undefined);
  await AsyncStorage.clear();
  // Responses of the real backend arrive outside act().
  const errors = consoleError.mock.calls.filter(([message]) => !String(message).includes('act('));
  consoleError.mockClear();
  expect(errors).toEqual([]);
});
