import { createTestCompany, createTestDraft } from '../support/factories';
import { createTestMember } from '../support/team-factories';
import { waitForMail } from '../support/wait';
import { expectNoAxeViolations } from './support/accessibility';
import { submitSignIn } from './support/account-actions';
import {
  disconnectBackend,
  expect,
  getButton,
  getField,
  getVisibleText,
  openApp,
  reconnectBackend,
  test,
  waitForPersistedText,
} from './support/fixtures';

/** Starts and ends on Settings. The backend must be disconnected. */
async function queueSupportRequest(page, body) {
  await getButton(page, 'Get help with my listing').click();
  await getField(page, 'How can we help?').fill(body);
  await getButton(page, 'Send request').click();
  await expect(page.getByRole('heading', { name: 'Your request is saved' })).toBeVisible();
  await getButton(page, 'Done').click();
}

async function listSupportRequests(account) {
  return (await account.api.get('/support-requests')).items;
}

test('toggles and profile edits made offline survive a restart, then sync', async ({ page, environment }) => {
  const owner = await createTestCompany(environment, { card: null });
  await openApp(page, owner, '/settings');
  await expect(getVisibleText(page, /^Hirebell \d+\.\d+\.\d+$/)).toBeVisible();
  await expectNoAxeViolations(page);
  await disconnectBackend(page);

  const applicantSwitch = page.getByRole('switch', { name: 'New applicant' });
  await applicantSwitch.click();
  await getButton(page, 'Edit profile').click();
  await getField(page, 'Your name').fill('Maya O’Neil');
  await getField(page, 'Phone').fill('(303) 555-0142');
  await expectNoAxeViolations(page);
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Save profile').click();
  await expect(page).toHaveURL('/settings');

  await page.reload();
  await expect(getVisibleText(page, 'Maya O’Neil')).toBeVisible();
  await expect(applicantSwitch).not.toBeChecked();
  await reconnectBackend(page);
  await expect
    .poll(() => owner.api.get('/me'))
    .toMatchObject({ name: 'Maya O’Neil', phone: '(303) 555-0142', notifyNewApplicant: false, notifyNewMessage: true });

  await page.getByRole('switch', { name: 'New message' }).click();
  await expect.poll(() => owner.api.get('/me')).toMatchObject({ notifyNewMessage: false });
});

test('a member changes the password, signs out and signs in with it', async ({ page, environment }) => {
  const member = await createTestMember(environment, await createTestCompany(environment, { card: null }));
  await openApp(page, member, '/settings');
  await getButton(page, 'Change password').click();
  await getField(page, 'Current password').fill('incorrect');
  await getField(page, 'New password').fill('a new password');
  await getButton(page, 'Save password').click();
  await expect(getVisibleText(page, 'That password isn’t right.')).toBeVisible();
  await expectNoAxeViolations(page);

  await getField(page, 'Current password').fill(member.password);
  await getButton(page, 'Save password').click();
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expect.poll(async () => (await member.api.sendRequest('GET', '/me')).status).toBe(401);
  await submitSignIn(page, { email: member.email, password: 'a new password' });
});

test('a support request has the linked job attached and shows its reference', async ({ page, environment }) => {
  const owner = await createTestCompany(environment, { card: null });
  const job = await createTestDraft(owner, { title: 'Weekend Baker' });
  const otherJob = await createTestDraft(owner, { title: 'Line Cook' });
  await createTestDraft(owner);
  // At this size only the first line of the message field is in view, so focusing it scrolls nothing.
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp(page, owner, `/support?jobId=${job.id}`);
  await expect(getButton(page, 'Job: Weekend Baker')).toBeVisible();
  await getButton(page, 'Send request').click();
  await expect(getVisibleText(page, 'Tell us what you’d like help with.')).toBeInViewport({ ratio: 1 });
  await expectNoAxeViolations(page);

  await getField(page, 'How can we help?').fill('Is the title clear?');
  await page.reload();
  await expect(getField(page, 'How can we help?')).toHaveValue('Is the title clear?');
  await getButton(page, 'Send request').click();
  const [reference] = /HELP-\d+/.exec(await page.getByRole('heading', { name: /HELP-\d+/ }).textContent());
  const mail = await waitForMail(environment, environment.server.context.settings.supportEmail, new RegExp(reference));
  expect(mail.text).toContain('Their ad: Weekend Baker');

  await getButton(page, 'Done').click();
  await getButton(page, 'Get help with my listing').click();
  await expect(getVisibleText(page, reference)).toBeVisible();
  await page.getByRole('button', { name: /^Job:/ }).click();
  await page.getByRole('radio', { name: 'Line Cook' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('radio', { name: 'Something else' }).click();
  await getField(page, 'How can we help?').fill('And this one?');
  await getButton(page, 'Send request').click();
  await expect
    .poll(() => listSupportRequests(owner))
    .toMatchObject([{ jobId: otherJob.id, topic: 'other' }, { jobId: job.id }]);
});

test('a queued support request is still sent when its draft has been deleted', async ({ page, environment }) => {
  const owner = await createTestCompany(environment, { card: null });
  const job = await createTestDraft(owner);
  await openApp(page, owner, `/support?jobId=${job.id}`);
  await expect(getButton(page, `Job: ${job.title}`)).toBeVisible();
  await disconnectBackend(page);
  await getField(page, 'How can we help?').fill('Is the pay too low?');
  await getButton(page, 'Send request').click();
  await owner.api.delete(`/jobs/${job.id}`);

  await reconnectBackend(page);
  await expect(page.getByRole('heading', { name: /HELP-\d+/ })).toBeVisible();
  expect(await listSupportRequests(owner)).toMatchObject([{ body: 'Is the pay too low?', jobId: null }]);
});

test('sign-out warns of unsent work, and a second user sees nothing of the first', async ({ page, environment }) => {
  const firstOwner = await createTestCompany(environment, { card: null });
  const secondOwner = await createTestCompany(environment, {
    card: null,
    name: 'Juniper Bikes',
    ownerFields: { name: 'Leo Park' },
  });
  await createTestDraft(firstOwner, { title: 'Confidential Role' });
  await openApp(page, firstOwner, '/?tab=drafts');
  await waitForPersistedText(page, 'Confidential Role');
  await disconnectBackend(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await queueSupportRequest(page, 'Confidential question');

  await getButton(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('1 change hasn’t been sent');
  await getButton(page, 'Discard and sign out').click();
  await expect(page).toHaveURL('/welcome');
  await reconnectBackend(page);
  await expect.poll(async () => (await firstOwner.api.sendRequest('GET', '/me')).status).toBe(401);

  await submitSignIn(page, secondOwner);
  await disconnectBackend(page);
  await page.getByRole('tab', { name: 'Drafts' }).click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, 'Get help with my listing').click();
  await expect(getButton(page, 'Job: No specific job')).toBeVisible();
  const deviceText = await page.evaluate(() => document.body.textContent + JSON.stringify(localStorage));
  for (const text of ['Confidential', firstOwner.name, firstOwner.email, firstOwner.user.id, firstOwner.company.name])
    expect(deviceText).not.toContain(text);
});

test('a 401 keeps the queue for the same user, and never sends it as another', async ({ page, environment }) => {
  const owner = await createTestCompany(environment, { card: null });
  const member = await createTestMember(environment, owner);
  await openApp(page, owner, '/settings');
  await disconnectBackend(page);
  await queueSupportRequest(page, 'Confidential question');
  await owner.api.post('/auth/logout');
  await reconnectBackend(page);
  await expect(page).toHaveURL('/welcome');
  await expect(getVisibleText(page, /You’ve been signed out/)).toBeVisible();

  await submitSignIn(page, member);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'New message' }).click();
  await expect.poll(() => member.api.get('/me')).toMatchObject({ notifyNewMessage: false });
  expect(await listSupportRequests(member)).toEqual([]);
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();

  await submitSignIn(page, owner);
  await waitForMail(environment, owner.email, /We got your request/);
  await page.goto('/support');
  await expect(getVisibleText(page, /^HELP-\d+$/)).toHaveCount(1);
  await expect(getVisibleText(page, 'Confidential question')).toBeVisible();
});
