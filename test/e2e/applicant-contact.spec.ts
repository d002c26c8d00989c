import { randomUUID } from 'node:crypto';

import { replyToMail } from '../../dev/mail-reply';
import { createTestApplicant } from '../support/applicant-factories';
import { createTestCompany, createTestEmail, publishTestJob } from '../support/factories';
import { createTestConversation, createTestRecipient } from '../support/message-factories';
import { waitForMail } from '../support/wait';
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

test.describe('on an Android phone', () => {
  test.use({ userAgent: 'Mozilla/5.0 (Linux; Android 14) Chrome/130.0 Mobile Safari/537.36' });

  test('a walk-in with only a phone number can be texted, and has no Email or Message', async ({
    page,
    environment,
  }) => {
    const owner = await createTestCompany(environment);
    await openApp(
      page,
      owner,
      `/jobs/${(await publishTestJob(owner, { title: 'Grill & Fry Cook' })).id}/add-applicant`,
    );
    await getField(page, 'Name').fill('Rosa Díaz');
    await getField(page, 'Phone').fill('303 555 0142');
    await getButton(page, 'Add applicant').click();
    await expect(getVisibleText(page, '(303) 555-0142')).toBeVisible();
    await expect(getButton(page, 'Email').or(getButton(page, 'Message'))).toHaveCount(0);

    const session = await page.context().newCDPSession(page);
    await session.send('Page.enable');
    const openedUrls = [];
    for (const eventName of ['Page.frameRequestedNavigation', 'Page.windowOpen'])
      session.on(eventName, ({ url }) => openedUrls.push(url));
    await getButton(page, 'Text').click();
    await expect.poll(() => openedUrls[0]).toMatch(/^sms:\+13035550142\?body=/);
    expect(new URL(openedUrls[0]).searchParams.get('body')).toMatch(/^Hi Rosa, this is .* the Grill & Fry Cook job/);
  });
});

test('a correction to another applicant’s email is refused beside the field', async ({ page, environment }) => {
  const { owner, job, applicant } = await createTestRecipient(environment);
  const email = createTestEmail('rosa');
  await createTestApplicant(environment, job, { name: 'Rosa Díaz', email });
  await openApp(page, owner, `/applicants/${applicant.id}/edit`);
  await getField(page, 'Email').fill(email.toUpperCase());
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Someone else applied to this job with that email address.')).toBeVisible();
  await expect(getField(page, 'Email')).toBeFocused();
});

test('a correction and a saved decline that are made offline reach the server', async ({ page, environment }) => {
  const { owner, job, applicant } = await createTestRecipient(environment, { name: 'Jhon Oz' });
  const email = createTestEmail('john');
  await openApp(page, owner, `/applicants/${applicant.id}`);
  await getButton(page, 'Edit details').click();
  await disconnectBackend(page);
  await getField(page, 'Name').fill('John Oz');
  await getField(page, 'Email').fill(email);
  await getField(page, 'Phone').fill('303 555 0177');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'John Oz' })).toBeVisible();
  await expect(getButton(page, `Copy ${email}`)).toBeVisible();

  await getButton(page, 'Message').click();
  await getButton(page, 'Saved replies').click();
  await getButton(page, 'New reply').click();
  await getField(page, 'Name').fill('Filled');
  await getField(page, 'Reply').fill('Sorry {first name}, the {job title} job is filled.');
  await page.getByRole('switch', { name: 'This is a decline' }).click();
  await getButton(page, 'Save reply').click();
  await expect(page.getByRole('heading', { name: 'Saved replies' })).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Filled').click();
  await getButton(page, 'Send').click();

  await reconnectBackend(page);
  await page.goto('/saved-replies');
  expect((await waitForMail(environment, email)).text).toContain(`Sorry John, the ${job.title} job is filled.`);
  expect(await owner.api.get(`/applicants/${applicant.id}`)).toMatchObject({
    stage: 'rejected',
    phone: '+13035550177',
  });
  await expect.poll(() => owner.api.get('/saved-replies')).toMatchObject({ items: [{ title: 'Filled' }] });

  await page.getByRole('button', { name: /^Filled/ }).click();
  await getButton(page, 'Delete reply').click();
  await getButton(page, 'Delete').click();
  await expect(getVisibleText(page, 'No saved replies yet')).toBeVisible();
  await expect.poll(() => owner.api.get('/saved-replies')).toMatchObject({ items: [] });
});

test('the Inbox keeps bulk declines behind a filter, and a reply’s links can be tapped', async ({
  page,
  environment,
}) => {
  const { owner, job, applicant, mail } = await createTestConversation(environment, { name: 'Ada Lind' });
  await replyToMail(environment, mail, { text: 'Call 303-555-0142, or see example.com/ada.' });
  const others = await Promise.all(['Ben', 'Cleo'].map((name) => createTestApplicant(environment, job, { name })));
  await owner.api.put(`/saved-replies/${randomUUID()}`, {
    title: 'Filled',
    body: 'Sorry, {first name}.',
    isDecline: true,
  });
  await owner.api.patch(`/applicants/${applicant.id}`, { stage: 'offer' });
  await openApp(page, owner, `/jobs/${job.id}/applicants`);
  await getButton(page, 'More actions').click();
  await page.getByRole('button', { name: 'Tell the others' }).click();
  for (const name of ['Filled', 'Review', 'Send to 2 applicants']) await getButton(page, name).click();
  expect((await waitForMail(environment, others[0].email)).text).toContain('Sorry, Ben.');
  await page.goto('/inbox');
  const rows = page.getByRole('button', { name: job.title });

  await expect(rows).toHaveText([/Ada Lind/]);
  await page.getByRole('tab', { name: 'Declined (2)' }).click();
  await expect(rows).toHaveCount(2);
  await page.getByRole('searchbox').fill('ada');
  await rows.filter({ hasText: 'Ada Lind' }).click();
  await expect(page.getByRole('link', { name: '303-555-0142' })).toHaveAttribute('href', 'tel:+13035550142');
  await expect(page.getByRole('link', { name: 'example.com/ada' })).toHaveAttribute('href', 'https://example.com/ada');
});
