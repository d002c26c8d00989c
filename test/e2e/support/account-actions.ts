import { expect, getButton, getField } from './fixtures';

/** Starts on Welcome and ends on Jobs. */
export async function submitSignIn(page, { email, password }) {
  await getButton(page, 'Sign in').click();
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('heading', { name: 'Jobs', exact: true })).toBeVisible();
}
