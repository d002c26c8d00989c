import {
  createTestCompany,
  createTestDraft,
  createTestEmail,
  createTestUser,
  publishTestJob,
} from '../support/factories';
import { captureInvite, createTestInvite, createTestMember } from '../support/team-factories';
import { waitForIdleTasks, waitUntil } from '../support/wait';
import { expect, getButton, getField, getVisibleText, openApp, test, waitForPersistedText } from './support/fixtures';
import { dropNextResponse } from './support/lost-response';

async function createOwnerWithDraft(environment, companyFields = { card: null }) {
  const owner = await createTestCompany(environment, companyFields);
  await createTestDraft(owner, { title: 'Weekend Baker' });
  return owner;
}

async function expectDraftInJobs(page) {
  await page.getByRole('tab', { name: /^Drafts/ }).click();
  await expect(getVisibleText(page, 'Weekend Baker')).toBeVisible();
}

test('Acceptance check 12: an invite shows as pending, and after acceptance the member sees all jobs', async ({
  page,
  environment,
}) => {
  const owner = await createOwnerWithDraft(environment, {});
  await publishTestJob(owner);
  const email = createTestEmail();
  await openApp(page, owner, '/team');
  await getField(page, 'Email').fill(email);
  const { link } = await captureInvite(environment, email, () => getButton(page, 'Send invite').click());
  await expect(page.getByRole('button', { name: email })).toContainText('Pending');

  await page.goto('/metadata.json');
  await page.evaluate(() => localStorage.clear());
  await page.goto(link);
  await expect(getVisibleText(page, 'Larkspur Coffee')).toBeVisible();
  await getButton(page, 'Create account').click();
  await getField(page, 'Your name').fill('Jonas Weber');
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill('a long passphrase');
  await getButton(page, 'Create account').click();
  await expect(getVisibleText(page, 'Invited by Maya Okafor')).toBeVisible();
  await getButton(page, 'Join team').click();
  await expect(getVisibleText(page, 'Morning Barista')).toBeVisible();
  await expectDraftInJobs(page);

  await openApp(page, owner, '/team');
  await expect(page.getByRole('button', { name: email })).toContainText('Jonas Weber');
  await expect(getVisibleText(page, 'Pending')).toBeHidden();
});

test('an existing user follows the link from the wrong account, signs in and changes company', async ({
  page,
  environment,
}) => {
  const owner = await createOwnerWithDraft(environment);
  const member = await createTestMember(
    environment,
    await createTestCompany(environment, { card: null, name: 'Pine Deli' }),
  );
  const { link } = await createTestInvite(environment, owner, member.email);
  await openApp(page, await createTestUser(environment), link);
  await expect(page.getByRole('alert')).toContainText('doesn’t match an invite');
  await getButton(page, 'Use a different account').click();
  await getButton(page, 'Sign out').click();

  await getButton(page, 'Sign in').click();
  await getField(page, 'Email').fill(member.email);
  await getField(page, 'Password').fill(member.password);
  await getButton(page, 'Sign in').click();
  await expect(getVisibleText(page, 'You’re on the team at Pine Deli')).toBeVisible();
  await getButton(page, 'Leave and join').click();
  await expectDraftInJobs(page);
});

test('a member who opens the used link again is led to Jobs', async ({ page, environment }) => {
  const [owner, user] = await Promise.all([createOwnerWithDraft(environment), createTestUser(environment)]);
  const { code, link } = await createTestInvite(environment, owner, user.email);
  await user.api.post('/invites/accept', { code });
  await openApp(page, user, link);
  await getButton(page, 'Go to Jobs').click();
  await expectDraftInJobs(page);
});

test('a typed code joins the team, even when the response is lost', async ({ page, environment }) => {
  const [owner, user] = await Promise.all([createOwnerWithDraft(environment), createTestUser(environment)]);
  const { code } = await createTestInvite(environment, owner, user.email);
  await dropNextResponse(page, environment, '/invites/accept');
  await openApp(page, user);
  await getButton(page, 'I have an invite code').click();
  await getField(page, 'Invite code').fill(code.toLowerCase().replace('-', ' '));
  await getButton(page, 'Join team').click();
  await expectDraftInJobs(page);
});

test('the owner resends and revokes an invite, and removes a member', async ({ page, environment }) => {
  const owner = await createTestCompany(environment, { card: null });
  const member = await createTestMember(environment, owner);
  const { invitedEmail, code } = await createTestInvite(environment, owner, createTestEmail());
  await openApp(page, owner, '/team');

  const inviteRow = page.getByRole('button', { name: invitedEmail });
  await inviteRow.click();
  const resent = await captureInvite(environment, invitedEmail, () => getButton(page, 'Resend invite').click());
  expect(resent.code).not.toBe(code);
  await inviteRow.click();
  await getButton(page, 'Revoke invite').click();
  await expect(inviteRow).toBeHidden();

  await page.getByRole('button', { name: member.email }).click();
  await getButton(page, 'Remove from team').click();
  await getButton(page, 'Remove').click();
  await expect(page.getByRole('heading', { name: '1 member' })).toBeVisible();
  expect((await owner.api.get('/members')).items).toHaveLength(1);
});

test('an undelivered invite says so and asks the owner to check the address', async ({ page, environment }) => {
  const owner = await createTestCompany(environment, { card: null });
  const email = createTestEmail();
  environment.smtpSink.refusedAddresses.add(email);
  await owner.api.post('/invites', { email });
  await waitUntil(async () => {
    await waitForIdleTasks(environment);
    await environment.advanceClock(1);
    return (await owner.api.get('/members')).items[1].deliveryFailed;
  });
  await openApp(page, owner, '/team');

  await page.getByRole('button', { name: 'We couldn’t deliver this invite' }).click();
  await expect(page.getByRole('dialog')).toContainText(`Our email didn’t reach ${email}. If the address is right`);
});

test('a member removed while signed in loses the screens and the stored data', async ({ page, environment }) => {
  const owner = await createOwnerWithDraft(environment);
  const member = await createTestMember(environment, owner);
  await openApp(page, member, '/?tab=drafts');
  await waitForPersistedText(page, 'Weekend Baker');

  await owner.api.delete(`/members/${member.user.id}`);
  await expect(getVisibleText(page, 'You’re no longer on the team at Larkspur Coffee')).toBeVisible();
  await expect(page.getByText('Weekend Baker')).toHaveCount(0);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Weekend Baker');
});

test('the owner transfers the company and then leaves it', async ({ page, environment }) => {
  const owner = await createTestCompany(environment, { card: null });
  const member = await createTestMember(environment, owner);
  await openApp(page, owner, '/team');
  await page.getByRole('button', { name: member.email }).click();
  await getButton(page, 'Make owner').click();
  await expect(page.getByRole('radio', { name: member.email })).toBeChecked();
  await getField(page, 'Your password').fill(owner.password);
  await getButton(page, 'Transfer ownership').click();
  await expect(getVisibleText(page, 'Only the owner can invite or remove teammates.')).toBeVisible();
  await expect(getButton(page, 'Send invite')).toBeHidden();

  await page.goto('/settings');
  await page.getByRole('button', { name: /^Leave company/ }).click();
  await getButton(page.getByRole('dialog'), 'Leave company').click();
  await expect(getButton(page, 'Create company')).toBeVisible();
  expect((await member.api.get('/members')).items).toMatchObject([{ userId: member.user.id, role: 'owner' }]);
});

test('a transfer whose response is lost still leaves the form', async ({ page, environment }) => {
  const owner = await createTestCompany(environment, { card: null });
  const member = await createTestMember(environment, owner);
  await openApp(page, owner, `/company/transfer?userId=${member.user.id}`);
  await getField(page, 'Your password').fill(owner.password);
  await dropNextResponse(page, environment, '/company/transfer');

  await getButton(page, 'Transfer ownership').click();

  await expect(getVisibleText(page, 'Ownership transferred.')).toBeVisible();
  await expect(getVisibleText(page, 'Only the owner can invite or remove teammates.')).toBeVisible();
});
