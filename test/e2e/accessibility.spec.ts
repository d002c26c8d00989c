import { SCREENS } from '../support/screen-catalog';
import { createScreenData } from '../support/screen-data';
import { listAxeViolations } from './support/accessibility';
import { expect, getButton, getVisibleText, openSession, test } from './support/fixtures';
import { emulateFontScale, listTextLayoutDefects } from './support/text-layout';

const DIALOG_SELECTOR = '[role="dialog"]';

let screenData;
test.beforeAll(async ({ environment }) => {
  screenData = await createScreenData(environment);
});

/** The main sheets: the path of a screen, and for each of its sheets the names of the buttons that open it. */
const SHEETS_BY_SCREEN = {
  'the job editor': {
    getPath: ({ jobIds }) => `/jobs/${jobIds.draft}/edit`,
    sheets: [['Preview'], [/^Ad check/], [/^Location/], [/^Type and/], [/^Benefits/], [/^Screening/], ['Delete draft']],
  },
  'Job Detail': {
    getPath: ({ jobIds }) => `/jobs/${jobIds.live}`,
    sheets: [['Actions'], ['Share'], ['Actions', 'Close early']],
  },
  'the applicant list': {
    getPath: ({ jobIds }) => `/jobs/${jobIds.live}/applicants`,
    sheets: [['More actions'], ['Filter and sort']],
  },
  'Applicant Detail': {
    getPath: ({ applicant }) => `/applicants/${applicant.id}`,
    sheets: [[/^Stage/], ['Delete applicant']],
  },
};

async function expectAccessiblePage(page, selector = 'html') {
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    const violations = await listAxeViolations(page, { selector, allRules: true });
    const seriousViolations = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    expect(
      seriousViolations.map(({ id, nodes }) => `${colorScheme} ${id}: ${nodes[0].failureSummary} ${nodes[0].html}`),
    ).toEqual([]);
  }
  await page.setViewportSize({ width: 320, height: 568 });
  await expect.poll(() => listTextLayoutDefects(page.locator(selector))).toEqual([]);
}

async function expectLargeTextLayout(page, selector = 'html') {
  await page.setViewportSize({ width: 360, height: 740 });
  await emulateFontScale(page.locator(selector), 2);
  await expect.poll(() => listTextLayoutDefects(page.locator(selector))).toEqual([]);
}

for (const { routeFile, getPath, expectedText, sessionName } of SCREENS) {
  test(`${routeFile} with ${expectedText} opens from a link, passes axe, fits large text and can be left`, async ({
    page,
  }) => {
    await openSession(page, screenData.sessions[sessionName], getPath(screenData));
    await expect(getVisibleText(page, expectedText).first()).toBeVisible();
    await expectAccessiblePage(page);
    await expectLargeTextLayout(page);

    const screenUrl = page.url();
    if (await getButton(page, 'Back').isHidden()) return;
    await getButton(page, 'Back').click();
    await expect(page).not.toHaveURL(screenUrl);
  });
}

for (const [screenName, { getPath, sheets }] of Object.entries(SHEETS_BY_SCREEN)) {
  test(`the sheets of ${screenName} pass axe, fit large text and close with Escape`, async ({ page }) => {
    await openSession(page, screenData.sessions.owner, getPath(screenData));
    for (const buttonNames of sheets) {
      for (const buttonName of buttonNames) await getButton(page, buttonName).click();
      await expect(page.locator(DIALOG_SELECTOR).filter({ hasNot: getButton(page, buttonNames.at(-1)) })).toBeVisible();
      await expectAccessiblePage(page, DIALOG_SELECTOR);
      await expectLargeTextLayout(page, DIALOG_SELECTOR);
      await page.keyboard.press('Escape');
      await expect(page.locator(DIALOG_SELECTOR)).toBeHidden();
    }
  });
}

test('the public pages pass axe and fit large text', async ({ page, environment }) => {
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
    await page.setViewportSize({ width: 360, height: 740 });
    await page.locator('html').evaluate(({ style }) => style.setProperty('font-size', '200%'));
    await expect.poll(() => listTextLayoutDefects(page.locator('html'))).toEqual([]);
  }
});
