import { SCREENS } from '../support/screen-catalog';
import { createScreenData } from '../support/screen-data';
import { listAxeViolations } from './support/accessibility';
import { expect, getButton, getVisibleText, openSession, test } from './support/fixtures';

let screenData;
test.beforeAll(async ({ environment }) => {
  screenData = await createScreenData(environment);
});

/** Returns the visible text that extends past the window outside a horizontal scroller. */
function listOverflowingText(page) {
  return page.evaluate(() => {
    const isHorizontalScroller = (element) => getComputedStyle(element).overflowX === 'auto';
    const hasScrollingAncestor = (element) =>
      element && (isHorizontalScroller(element) || hasScrollingAncestor(element.parentElement));
    return [...document.body.querySelectorAll('*')]
      .filter((element) => element.childElementCount === 0 && element.textContent.trim() && element.checkVisibility())
      .filter((element) => element.getBoundingClientRect().right > innerWidth + 1 && !hasScrollingAncestor(element))
      .map((element) => element.textContent);
  });
}

async function expectAccessiblePage(page) {
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    const violations = await listAxeViolations(page, { allRules: true });
    const seriousViolations = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    expect(
      seriousViolations.map(({ id, nodes }) => `${colorScheme} ${id}: ${nodes[0].failureSummary} ${nodes[0].html}`),
    ).toEqual([]);
  }
  await page.setViewportSize({ width: 320, height: 568 });
  await expect.poll(() => listOverflowingText(page)).toEqual([]);
}

for (const { routeFile, getPath, expectedText, sessionName } of SCREENS) {
  test(`${routeFile} with ${expectedText} opens from a link, passes axe and can be left`, async ({ page }) => {
    await openSession(page, screenData.sessions[sessionName], getPath(screenData));
    await expect(getVisibleText(page, expectedText).first()).toBeVisible();
    await expectAccessiblePage(page);

    const screenUrl = page.url();
    if (await getButton(page, 'Back').isHidden()) return;
    await getButton(page, 'Back').click();
    await expect(page).not.toHaveURL(screenUrl);
  });
}

test('the public pages pass axe', async ({ page, environment }) => {
  const { publicUrl } = screenData.sessions.owner.user.company;
  const listingUrl = `${environment.backendUrl}/careers`;
  const { live, expired } = screenData.jobIds;
  for (const url of [
    listingUrl,
    `${listingUrl}/unknown-company`,
    publicUrl,
    `${publicUrl}/${live}`,
    `${publicUrl}/${expired}`,
  ]) {
    await page.goto(url);
    await expectAccessiblePage(page);
  }
});
