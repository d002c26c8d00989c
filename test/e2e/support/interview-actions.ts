import { expect, getButton } from './fixtures';

export async function startSelection(page) {
  await getButton(page, 'More actions').click();
  await page.getByRole('button', { name: 'Select applicants' }).click();
}

/** Presses a chip that must be reachable without scrolling, so that the press counts as one tap. */
export async function chooseChip(page, groupName, name) {
  const chip = page.getByRole('radiogroup', { name: groupName }).getByRole('radio', { name, exact: true });
  await expect(chip).toBeInViewport({ ratio: 0.3 });
  await chip.click();
}
