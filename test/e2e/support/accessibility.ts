import AxeBuilder from '@axe-core/playwright';

import { expect } from './fixtures';

/** Checks WCAG 2 A and AA, within `selector` if there is one. `allRules` adds axe's best practices. */
export async function listAxeViolations(page, { selector, allRules } = {}) {
  // axe would measure the contrast of a color that is still in transition.
  await page.evaluate(async () => {
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    await Promise.allSettled(
      document.getAnimations().flatMap((animation) => (animation instanceof CSSTransition ? animation.finished : [])),
    );
  });
  // The CSP of the public pages refuses the requests with which axe preloads style sheets.
  const axe = new AxeBuilder({ page }).options({ preload: false });
  if (selector) axe.include(selector);
  if (!allRules) axe.withTags(['wcag2a', 'wcag2aa']);
  return (await axe.analyze()).violations;
}

export async function expectNoAxeViolations(page, options) {
  expect(await listAxeViolations(page, options), page.url()).toEqual([]);
}
