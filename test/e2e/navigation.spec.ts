import { SCREENS } from '../support/screen-catalog';
import { createScreenData } from '../support/screen-data';
import { expect, getButton, getField, getVisibleText, openSession, test } from './support/fixtures';

let screenData;
test.beforeAll(async ({ environment }) => {
  screenData = await createScreenData(environment);
});

function pressControls(role, ...names) {
  return async (page) => {
    for (const name of names) await page.getByRole(role, { name }).first().click();
  };
}
const pressButtons = (...names) => pressControls('button', ...names);
const openSettings = pressControls('tab', 'Settings');
const openLiveJob = pressButtons(/^Live .*Barista/);

async function requestResetCode(page) {
  await getField(page, 'Email').fill('sam@example.com');
  await getButton(page, 'Email me a code').click();
}

/** Each journey is a session, a first path, and the steps that each open one more screen. */
const JOURNEYS = {
  'sign-up': [null, '/welcome', pressButtons('Create account')],
  'password reset': [null, '/welcome', pressButtons('Sign in'), pressButtons('Forgot password?'), requestResetCode],
  invite: ['newUser', '/create-company', pressButtons('I have an invite code')],
  'account deletion': ['newUser', '/create-company', pressButtons('Account', 'Delete account')],
  Inbox: ['owner', '/', pressControls('tab', 'Inbox')],
  Team: ['owner', '/', pressControls('tab', 'Team')],
  'role picker': ['owner', '/', pressButtons(/^Post$/)],
  Checkout: ['owner', '/?tab=drafts', pressButtons(/Cashier/), pressButtons('Next'), pressButtons('Publish')],
  boards: ['owner', '/', openLiveJob, pressButtons(/Live on \d+/)],
  results: ['owner', '/', openLiveJob, pressButtons('Results')],
  support: ['owner', '/', openLiveJob, pressButtons('Actions', /^Get help/)],
  'walk-in form': [
    'owner',
    '/',
    openLiveJob,
    pressButtons('View applicants'),
    pressButtons('More actions', 'Add a walk-in'),
  ],
  Conversation: [
    'owner',
    '/',
    openLiveJob,
    pressButtons('View applicants'),
    (page) => pressControls('link', screenData.applicant.name)(page),
    pressButtons(/^Message/),
  ],
  'card form': ['owner', '/', openSettings, pressButtons('Billing'), pressButtons('Replace card')],
  receipt: ['owner', '/settings', pressButtons('Billing'), pressButtons('$64.00')],
  ...Object.fromEntries(
    ['Edit profile', 'Change email', 'Change password', 'Company details', 'Transfer ownership', 'Close company'].map(
      (name) => [name, ['owner', '/settings', pressButtons(name)]],
    ),
  ),
};

/** Returns the text that shows that the route at `url` has loaded. */
function getExpectedText(url) {
  const { pathname, searchParams } = new URL(url);
  const candidates = SCREENS.filter(({ getPath }) => getPath(screenData).split('?')[0] === pathname);
  const tabQuery = `tab=${searchParams.get('tab')}`;
  return (candidates.find(({ getPath }) => getPath(screenData).endsWith(tabQuery)) ?? candidates[0]).expectedText;
}

async function expectScreen(page, url) {
  await expect(page).toHaveURL(url);
  await expect(getVisibleText(page, getExpectedText(url)).first()).toBeVisible();
}

for (const [name, [sessionName, firstPath, ...steps]] of Object.entries(JOURNEYS)) {
  test(`the browser's Back, Forward and reload work on each screen up to ${name}`, async ({ page }) => {
    await openSession(page, screenData.sessions[sessionName], firstPath);
    const urls = [page.url()];
    for (const runStep of steps) {
      await runStep(page);
      await expect(page).not.toHaveURL(urls.at(-1));
      urls.push(page.url());
      await expectScreen(page, page.url());
    }

    const previousUrls = urls.slice(0, -1).toReversed();
    for (const url of previousUrls) {
      await page.goBack();
      await expectScreen(page, url);
    }
    for (const url of urls.slice(1)) {
      await page.goForward();
      await expectScreen(page, url);
    }
    for (const url of previousUrls) {
      const reloadedUrl = page.url();
      await page.reload();
      await expectScreen(page, reloadedUrl);
      await page.goBack();
      await expectScreen(page, url);
    }
  });
}

test('a sheet closes after a long downward drag, and stays after a short one', async ({ page }) => {
  await openSession(page, screenData.sessions.owner, `/jobs/${screenData.jobIds.live}/applicants`);
  await getButton(page, 'Filter and sort').click();
  const heading = page.getByRole('heading', { name: 'Filter and sort' });
  await heading.hover();
  const initialBox = await heading.boundingBox();

  async function dragHeading(...distances) {
    await page.mouse.move(initialBox.x + 10, initialBox.y);
    await page.mouse.down();
    for (const distance of distances) await page.mouse.move(initialBox.x + 10, initialBox.y + distance, { steps: 10 });
    await expect.poll(async () => (await heading.boundingBox()).y).toBeGreaterThan(initialBox.y);
    await page.mouse.up();
  }

  await dragHeading(90, 70, 50);
  await expect.poll(() => heading.boundingBox()).toEqual(initialBox);
  await dragHeading(160);
  await expect(heading).toBeHidden();
});

test('a toast appears above the pinned buttons, and a long one can be hidden', async ({ page }) => {
  await openSession(page, screenData.sessions.owner, `/applicants/${screenData.applicant.id}`);
  await getButton(page, 'Call').click();
  const toast = getVisibleText(page, 'The number is');
  const toastBox = await toast.boundingBox();
  const gap = (await getButton(page, 'Call').boundingBox()).y - toastBox.y - toastBox.height;
  expect(gap).toBeGreaterThan(0);
  expect(gap).toBeLessThan(60);

  await getButton(page, 'Hide message').click();
  await expect(toast).toBeHidden();
});
