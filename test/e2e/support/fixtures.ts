import { test as baseTest, expect } from '@playwright/test';

import { startTestEnvironment } from '../../support/test-environment';
import { getLaunchOptions } from './chromium';
import { serveWebApp, TEST_API_HOST } from './web-app';

export { expect };

/** Each worker has its own database, backend, stand-ins and clock. Its tests run in sequence and share them. */
export const test = baseTest.extend({
  environment: [
    // Playwright reads a fixture's dependencies from this destructuring pattern.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provideFixture) => {
      const environment = await startTestEnvironment();
      const webApp = await serveWebApp(environment.ports.app);
      await provideFixture(environment);
      await Promise.all([webApp.close(), environment.stop()]);
    },
    { scope: 'worker', timeout: 90_000 },
  ],
  launchOptions: [
    ({ environment }, provideFixture) => provideFixture(getLaunchOptions(environment.ports.backend)),
    { scope: 'worker' },
  ],
  baseURL: ({ environment }, provideFixture) => provideFixture(environment.server.context.settings.appUrl),

  /** Fails the test on an uncaught exception or a console error. Chromium's reports of failed requests are expected. */
  async page({ page }, provideFixture) {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    page.on('console', (message) => {
      if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
        errors.push(message.text());
    });
    await provideFixture(page);
    expect(errors).toEqual([]);
  },
});

/** Opens `path` with `session` stored on the device, or signed out without one. */
export async function openSession(page, session, path) {
  if (session) {
    await page.goto('/metadata.json');
    await page.evaluate(({ token, user }) => {
      localStorage.setItem('hirebell.token', token);
      localStorage.setItem('hirebell:current-user', JSON.stringify(user));
    }, session);
  }
  await page.goto(path);
}

/** Opens `path` signed in as an account from test/support/factories. */
export async function openApp(page, { token, api }, path = '/') {
  await openSession(page, { token, user: await api.get('/me') }, path);
}

const API_URL_PATTERN = `http://${TEST_API_HOST}/**`;

/** Makes the backend unreachable while the app's own files still load, as on a phone without a connection. */
export function disconnectBackend(pageOrContext) {
  return pageOrContext.route(API_URL_PATTERN, (route) => route.abort('internetdisconnected'));
}

export function reconnectBackend(pageOrContext) {
  return pageOrContext.unroute(API_URL_PATTERN);
}

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export async function pressButtons(page, ...names) {
  for (const name of names) await getButton(page, name).click();
}

export function getField(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

/** Like getByText, without the screens and tabs that stay mounted behind the current one. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true }).and(page.locator(':not([aria-hidden="true"] *)'));
}

/** Waits until the persisted query cache contains `text`, so that a reload can show it offline. */
export function waitForPersistedText(page, text) {
  return page.waitForFunction(
    (expectedText) =>
      Object.entries(localStorage).some(([key, value]) => key.endsWith(':cache') && value.includes(expectedText)),
    text,
  );
}
