import { By, until } from 'selenium-webdriver';
import { expect, vi } from 'vitest';

const ACTION_TIMEOUT_MS = 30_000;

/** Runs in the page. Skips the screens that stay mounted behind the current one. */
function findControl(selector, name) {
  return [...document.querySelectorAll(selector)].findLast(
    (element) =>
      element.checkVisibility() &&
      !element.closest('[aria-hidden=true], [aria-disabled=true]') &&
      (element.ariaLabel ?? (element.labels?.[0] ?? element).textContent).trim().startsWith(name),
  );
}

/** Retries while the control is missing, disabled or covered by a transition. */
function useControl(driver, selector, name, action) {
  return vi.waitFor(
    async () => {
      const control = await driver.executeScript(findControl, selector, name);
      if (!control) throw new Error(`No enabled ${selector} has the name "${name}"`);
      await action(control);
    },
    { timeout: ACTION_TIMEOUT_MS, interval: 100 },
  );
}

export function pressButton(driver, name) {
  return useControl(driver, 'button, [role=button]', name, (button) => button.click());
}

function fillField(driver, name, text) {
  return useControl(driver, 'input, textarea', name, (field) => field.sendKeys(text));
}

export function waitForText(driver, text) {
  return expect.poll(() => driver.executeScript(() => document.body.innerText)).toContain(text);
}

export async function signIn(driver, appUrl, { email, password }) {
  await driver.get(`${appUrl}/sign-in`);
  await fillField(driver, 'Email', email);
  await fillField(driver, 'Password', password);
  await pressButton(driver, 'Sign in');
  await driver.wait(until.urlIs(`${appUrl}/`), ACTION_TIMEOUT_MS);
}

export function switchToFrame(driver) {
  return driver.wait(until.ableToSwitchToFrame(By.css('iframe')), ACTION_TIMEOUT_MS);
}
