import { readFile } from 'node:fs/promises';

import { MAX_LOGO_BYTES } from '@hirebell/contracts/companies';
import { unzipSync } from 'fflate';
import sharp from 'sharp';

import { createTestCompany, createTestDraft, createTestEmail, createTestUser } from '../support/factories';
import { createTestImage } from '../support/logo-factories';
import { chooseOption } from './support/applicant-actions';
import {
  disconnectBackend,
  expect,
  getButton,
  getField,
  getVisibleText,
  openApp,
  reconnectBackend,
  test,
} from './support/fixtures';

async function chooseLogo(page, sourceLabel, buffer) {
  await page.getByRole('button', { name: /^(Add a|Change) logo/ }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, sourceLabel).click();
  await (await fileChooser).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
}

async function fillCompanyFields(page) {
  await getField(page, 'Company name').fill('Larkspur Coffee');
  await getField(page, 'City').fill('Allston');
  await getField(page, 'ZIP or postcode').fill('02134');
}

test('Acceptance check 1: a new user signs up, creates a company and sees the empty Jobs screen', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Create account').click();
  await getField(page, 'Your name').fill('Maya Okafor');
  await getField(page, 'Email').fill(createTestEmail());
  await getField(page, 'Password').fill('a long passphrase');
  await getButton(page, 'Create account').click();
  await fillCompanyFields(page);
  await getButton(page, 'Create company').click();

  await expect(page.getByRole('heading', { name: 'No jobs yet' })).toBeVisible();
  await expect(getButton(page, 'Post a job')).toBeVisible();

  await page.setViewportSize({ width: 320, height: 700 });
  await expect(async () => {
    const emptyStateButtonBox = await getButton(page, 'Post a job').boundingBox();
    const tabBarButtonBox = await getButton(page, 'Post').boundingBox();
    expect(emptyStateButtonBox.y + emptyStateButtonBox.height).toBeLessThan(tabBarButtonBox.y);
  }).toPass({ timeout: 5000 });
});

test('Create Company names its missing fields, and saves a logo', async ({ page, environment }) => {
  const user = await createTestUser(environment);
  await openApp(page, user);
  await getButton(page, 'Create company').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Enter your company’s name.',
    'Enter your postcode or ZIP code.',
    'Enter your city or town.',
  ]);
  await fillCompanyFields(page);
  await chooseLogo(page, 'Choose a photo', await createTestImage().png().toBuffer());
  await expect(getVisibleText(page, 'Change logo')).toBeVisible();
  await getButton(page, 'Create company').click();

  await expect(page.getByRole('heading', { name: 'No jobs yet' })).toBeVisible();
  expect(await user.api.get('/me')).toMatchObject({
    role: 'owner',
    company: { name: 'Larkspur Coffee', postcode: '02134', region: 'MA', logoUrl: expect.stringMatching(/\.png$/) },
  });
});

test.describe('on a device in London', () => {
  test.use({ locale: 'en-GB', timezoneId: 'Europe/London' });

  test('the locale is prefilled and can be changed, and the form survives going offline', async ({
    page,
    environment,
  }) => {
    const user = await createTestUser(environment);
    await openApp(page, user);
    await fillCompanyFields(page);
    await page.getByRole('button', { name: /United Kingdom · .* · GBP/ }).click();
    await getButton(page, 'Country: United Kingdom').click();
    await page.getByRole('dialog').getByLabel('Search', { exact: true }).fill('canad');
    await page.getByRole('radio', { name: 'Canada' }).click();
    await page.getByRole('button', { name: /^Time zone:/ }).click();
    await page.getByRole('radio', { name: /Toronto/ }).click();

    await disconnectBackend(page);
    await getButton(page, 'Create company').click();
    await expect(getButton(page, 'Connect to continue')).toBeDisabled();
    await reconnectBackend(page);
    await getButton(page, 'Create company').click();
    await expect(page.getByRole('heading', { name: 'No jobs yet' })).toBeVisible();
    expect(await user.api.get('/company')).toMatchObject({
      country: 'CA',
      timeZone: 'America/Toronto',
      currency: 'CAD',
    });
  });
});

test('a user without a company can sign out', async ({ page, environment }) => {
  await openApp(page, await createTestUser(environment));
  await getButton(page, 'Account').click();
  await page.getByRole('button', { name: /^Sign out/ }).click();
  await expect(getButton(page, 'Create account')).toBeVisible();
});

test('company details keep their edits through refused logos and Back, and then save', async ({
  page,
  environment,
}) => {
  const owner = await createTestCompany(environment, { card: null });
  await openApp(page, owner, '/settings');
  await getButton(page, 'Company details').click();
  await getField(page, 'Company name').fill('Juniper Coffee');
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await page.goBack();
  await getButton(page, 'Keep editing').click();
  await expect(page).toHaveURL('/company/details');

  await chooseLogo(page, 'Choose a file', Buffer.alloc(MAX_LOGO_BYTES + 1));
  await expect(page.getByRole('alert')).toContainText('over 10 MB');
  await chooseLogo(page, 'Choose a file', Buffer.from('not an image'));
  await expect(page.getByRole('alert')).toContainText('can’t read that image');

  await chooseLogo(
    page,
    'Choose a file',
    await createTestImage({ width: 2000, height: 1000 }).jpeg().withMetadata({ orientation: 6 }).toBuffer(),
  );
  await expect(getVisibleText(page, 'Change logo')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
  const logoRequest = page.waitForRequest(
    (request) => request.method() === 'PUT' && request.url().endsWith('/company/logo'),
  );
  await getButton(page, 'Save').click();
  expect(await sharp((await logoRequest).postDataBuffer()).metadata()).toMatchObject({ width: 256, height: 512 });
  await expect(page).toHaveURL('/settings');
  expect(await owner.api.get('/company')).toMatchObject({ name: 'Juniper Coffee', logoUrl: expect.any(String) });

  await getButton(page, 'Company details').click();
  await getField(page, 'City').fill('Boulder');
  await getButton(page, 'Back').click();
  await page.getByRole('button', { name: /^Discard/ }).click();
  await expect(page).toHaveURL('/settings');
  expect((await owner.api.get('/company')).city).toBe('Denver');
});

test('company details follow a change from another device, except in an edited field', async ({
  page,
  environment,
}) => {
  const owner = await createTestCompany(environment, { card: null });
  await openApp(page, owner, '/company/details');
  await expect(getField(page, 'City')).toHaveValue('Denver');
  await disconnectBackend(page);
  await page.reload();
  await getField(page, 'Company name').fill('Juniper Coffee');
  await owner.api.patch('/company', { name: 'Aspen Coffee', city: 'Boulder', timeZone: 'America/Phoenix' });
  await reconnectBackend(page);

  await expect(getField(page, 'City')).toHaveValue('Boulder');
  await getButton(page, 'Save').click();
  await expect(page).toHaveURL('/settings');
  expect(await owner.api.get('/company')).toMatchObject({
    name: 'Juniper Coffee',
    city: 'Boulder',
    timeZone: 'America/Phoenix',
  });
});

test('a stored currency that the server now refuses shows its error at the field', async ({ page, environment }) => {
  const owner = await createTestCompany(environment, { card: null });
  const { id } = await owner.api.get('/company');
  const { database } = environment.server.context;
  await database.updateTable('companies').set({ currency: 'ABC' }).where('id', '=', id).execute();
  await openApp(page, owner, '/company/details');

  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toHaveText('Choose a currency.');
  await chooseOption(page, /^Currency/, 'Australian Dollar');
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('an owner exports the data, closes the company and then deletes the account', async ({ page, environment }) => {
  const owner = await createTestCompany(environment, { card: null });
  await createTestDraft(owner);
  await openApp(page, owner, '/settings');
  await getButton(page, 'Delete account').click();
  await expect(getVisibleText(page, 'You own Larkspur Coffee')).toBeVisible();
  await page.getByRole('button', { name: /^Close company/ }).click();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Export company data/ }).click();
  const archive = unzipSync(await readFile(await (await download).path()));
  expect(Object.keys(archive)).toContainEqual(expect.stringMatching(/^jobs\/Morning Barista .*\/job\.json$/));

  await getField(page, 'Your password').fill('incorrect');
  await getButton(page, 'Close company for good').click();
  await expect(page.getByRole('alert')).toHaveText('That password isn’t right.');
  await getField(page, 'Your password').fill(owner.password);
  await getButton(page, 'Close company for good').click();

  await getButton(page, 'Account').click();
  await getButton(page, 'Delete account').click();
  await getField(page, 'Your password').fill(owner.password);
  await getButton(page, 'Delete my account').click();
  await expect(getButton(page, 'Create account')).toBeVisible();
  const { email, password } = owner;
  expect((await environment.api.sendRequest('POST', '/auth/login', { email, password })).status).toBe(401);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(owner.user.id);
});

test('a logo that is saved before the other details fail is reported as saved', async ({ page, environment }) => {
  const owner = await createTestCompany(environment, { card: null });
  await openApp(page, owner, '/company/details');
  await chooseLogo(page, 'Choose a file', await createTestImage().png().toBuffer());
  await expect(getVisibleText(page, 'Change logo')).toBeVisible();
  await getField(page, 'City').fill('Boulder');
  const json = { error: { code: 'internal_error', message: 'Internal error' } };
  await page.route('**/company', (route) =>
    route.fulfill({ status: 500, json, headers: { 'access-control-allow-origin': '*' } }),
  );

  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toContainText('Your logo change is saved, but the other details aren’t.');
  expect(await owner.api.get('/company')).toMatchObject({ city: 'Denver', logoUrl: expect.any(String) });
});
