import { createReplyHeaders, deliverInboundMail, replyToMail } from '../../dev/mail-reply';
import { createTestApplicant, withdrawTestApplicant } from '../support/applicant-factories';
import {
  createTestConversation,
  createTestRecipient,
  listReceivedLines,
  listThread,
  postTestMessage,
  sendTestMessage,
} from '../support/message-factories';
import { waitForMail } from '../support/wait';
import { expectNoAxeViolations } from './support/accessibility';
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

const MESSAGES_URL_PATTERN = '**/applicants/*/messages';

async function openConversation(page, { owner, applicant }) {
  await openApp(page, owner, `/applicants/${applicant.id}/conversation`);
  await getField(page, 'Message').waitFor();
}

async function submitMessage(page, text) {
  await getField(page, 'Message').fill(text);
  await getButton(page, 'Send').click();
  await expect(getField(page, 'Message')).toHaveValue('');
}

function getMessageItem(page, text) {
  return page.getByRole('article').filter({ hasText: text });
}

test('Acceptance check 11: an offline message is queued, is sent on reconnect, and gets its reply', async ({
  page,
  environment,
}) => {
  const { owner, applicant } = await createTestRecipient(environment);
  await openConversation(page, { owner, applicant });
  await page.context().setOffline(true);
  await submitMessage(page, 'Can you come in on Tuesday?');
  const message = getMessageItem(page, 'Can you come in on Tuesday?');
  await expect(message).toContainText('Queued');
  await expect(message.getByTestId(/clock/)).toBeVisible();
  expect(await listThread(owner, applicant)).toEqual([]);

  await page.context().setOffline(false);
  await expect(message).toContainText('Sent');
  await replyToMail(environment, await waitForMail(environment, applicant.email), {
    text: 'On Tuesday I can come at 3.',
  });
  await expect(page.getByText('On Tuesday I can come at 3.', { exact: true })).toBeVisible();
  await expect(message).toContainText('Delivered');
  await expectNoAxeViolations(page);

  await getButton(page, 'Show full email').click();
  await expect(page.getByRole('dialog')).toContainText('> Can you come in on Tuesday?');
});

test('queued messages and the composer text survive a restart, and go out once and in order', async ({
  page,
  environment,
}) => {
  const recipient = await createTestRecipient(environment);
  const bodies = ['First', 'Second', 'Third'];
  await openConversation(page, recipient);
  await disconnectBackend(page);
  await submitMessage(page, bodies[0]);
  await submitMessage(page, bodies[1]);
  await getField(page, 'Message').fill(bodies[2]);

  await page.goto('/inbox');
  await page.getByRole('button', { name: /Sam Rivera.*Second/ }).click();
  await expect(getField(page, 'Message')).toHaveValue(bodies[2]);
  await getButton(page, 'Send').click();
  await expect(getMessageItem(page, 'Queued')).toHaveCount(3);

  await reconnectBackend(page);
  await expect(getMessageItem(page, 'Sent')).toHaveCount(3);
  expect(listReceivedLines(environment, recipient.applicant)).toEqual(bodies);
});

test('an applicant who is cached only in a list can be messaged offline', async ({ page, environment }) => {
  const { owner, job, applicant } = await createTestRecipient(environment);
  await openApp(page, owner, `/jobs/${job.id}/applicants`);
  const row = page.getByRole('link', { name: applicant.name });
  await Promise.all([row.waitFor(), getVisibleText(page, job.title).waitFor()]);
  await disconnectBackend(page);
  await row.click();
  await getButton(page, 'Message').click();
  await submitMessage(page, 'Are you free tomorrow?');

  await reconnectBackend(page);
  await expect.poll(() => listReceivedLines(environment, applicant)).toEqual(['Are you free tomorrow?']);
});

test('a message whose response is lost is shown and emailed once', async ({ page, environment }) => {
  const recipient = await createTestRecipient(environment);
  await openConversation(page, recipient);
  let postCount = 0;
  await page.route(MESSAGES_URL_PATTERN, async (route) => {
    if (route.request().method() !== 'POST' || (postCount += 1) > 1) return route.continue();
    const { id, body } = route.request().postDataJSON();
    await postTestMessage(recipient.owner, recipient.applicant, body, id);
    await route.abort('connectionreset');
  });

  await submitMessage(page, 'Only once');
  await submitMessage(page, 'Afterwards');
  await expect(getMessageItem(page, 'Afterwards')).toContainText('Sent');
  await expect(page.getByRole('article')).toHaveCount(2);
  expect(postCount).toBe(3);
  expect(listReceivedLines(environment, recipient.applicant)).toEqual(['Only once', 'Afterwards']);
});

test('three failed requests fail a message, which blocks nothing and can be retried', async ({ page, environment }) => {
  const recipient = await createTestRecipient(environment);
  await openConversation(page, recipient);
  let failureCount = 0;
  await page.route(MESSAGES_URL_PATTERN, (route) => {
    if (route.request().postDataJSON()?.body !== 'First') return route.continue();
    failureCount += 1;
    return route.fulfill({ status: 503, headers: { 'access-control-allow-origin': '*' } });
  });

  await submitMessage(page, 'First');
  await submitMessage(page, 'Second');
  await expect(getMessageItem(page, 'First')).toContainText(/Failed.*Something went wrong on our side/, {
    timeout: 40_000,
  });
  await expect(getMessageItem(page, 'Second')).toContainText('Sent');
  expect(failureCount).toBe(3);

  await page.unroute(MESSAGES_URL_PATTERN);
  await page.reload();
  await getButton(getMessageItem(page, 'First'), 'Retry').click();
  await expect(getMessageItem(page, 'Sent')).toHaveCount(2);
  expect(listReceivedLines(environment, recipient.applicant)).toEqual(['Second', 'First']);
});

test('a bounce shows its reason, and Retry emails the message again', async ({ page, environment }) => {
  const { mail, ...recipient } = await createTestConversation(environment);
  await deliverInboundMail(environment, {
    envelope: { from: '', to: mail.envelopeSender },
    raw: 'From: mailer-daemon@example.com\r\nSubject: failure notice\r\n\r\n552 5.2.2 Mailbox full',
  });
  await openConversation(page, recipient);
  await expect(page.getByRole('article')).toContainText('Their mailbox is full.');
  await getButton(page, 'Retry').click();
  await expect(page.getByRole('article')).toContainText('Sent');
  expect(listReceivedLines(environment, recipient.applicant)).toHaveLength(2);
});

test('a reply moves to the top of the Inbox with a badge until it is read', async ({ page, environment }) => {
  const { owner, job, mail } = await createTestConversation(environment);
  await sendTestMessage(environment, owner, await createTestApplicant(environment, job, { name: 'Nguyễn Thị An' }));
  await openApp(page, owner, '/inbox');
  const rows = page.getByRole('button', { name: /Morning Barista/ });
  await expect(rows).toHaveCount(2);

  await deliverInboundMail(environment, {
    ...createReplyHeaders(mail),
    attachments: [{ filename: 'References.pages', content: 'References' }],
  });
  await expect(page.getByRole('tab', { name: 'Inbox, 1 unread' })).toBeVisible();
  const unreadRow = page.getByRole('button', { name: /Sam Rivera, 1 unread.*Sent an attachment/ });
  await expect
    .poll(async () => (await unreadRow.boundingBox()).y - (await rows.getByText('Nguyễn Thị An').boundingBox()).y)
    .toBeLessThan(0);
  await expectNoAxeViolations(page);

  await unreadRow.click();
  await expect(page.getByRole('button', { name: /References\.pages/ })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible();
  await expect(unreadRow).toBeHidden();

  await page.getByRole('searchbox').fill('nguyen');
  await expect(rows).toHaveText([/Nguyễn Thị An/]);
  await waitForPersistedText(page, 'Nguyễn Thị An');
  await disconnectBackend(page);
  await page.reload();
  await page.getByRole('searchbox').fill('sam');
  await expect(rows).toHaveText([/Sam Rivera/]);
  await page.getByRole('searchbox').fill('nobody');
  await expect(getVisibleText(page, 'No conversations found')).toBeVisible();
});

test('a reply chip fills in the names, and an over-long message is kept and flagged', async ({ page, environment }) => {
  await openConversation(page, await createTestRecipient(environment));
  await getButton(page, 'Ask availability').click();
  await expect(getField(page, 'Message')).toHaveValue(/^Hi Sam,.*Larkspur Coffee.*Morning Barista.*Which days.*Maya$/s);

  await getField(page, 'Message').fill('a'.repeat(5002));
  await expect(page.getByRole('alert')).toHaveText('Use at most 5,000 characters. That’s 2 too many.');
  await expect(getButton(page, 'Send')).toBeDisabled();
  await expect(getButton(page, 'Ask availability')).toBeHidden();
});

test('“Invite to interview” offers times to book, and a withdrawn applicant has no such chip', async ({
  page,
  environment,
}) => {
  const { owner, applicant } = await createTestRecipient(environment);
  await openConversation(page, { owner, applicant });
  await getButton(page, 'Invite to interview').click();
  await page.getByRole('group', { name: 'Days' }).getByRole('checkbox').nth(2).click();
  await getButton(page, 'Invite 1 person').click();
  await expect(getMessageItem(page, 'Please pick a time')).toBeVisible();
  expect((await waitForMail(environment, applicant.email)).text).toContain('Pick a time: http');
  await expect(getButton(page, /Offer new times|Decline kindly/)).toHaveCount(2);

  await withdrawTestApplicant(environment, owner, applicant);
  await page.reload();
  await expect(getButton(page, 'Ask availability')).toBeVisible();
  await expect(getButton(page, /Offer new times|Decline kindly/)).toHaveCount(0);
});

test('a long conversation opens at its newest message and loads earlier ones on scrolling', async ({
  page,
  environment,
}) => {
  const recipient = await createTestRecipient(environment);
  for (let index = 1; index <= 55; index += 1)
    await postTestMessage(recipient.owner, recipient.applicant, `Message ${index}.`);
  await openConversation(page, recipient);
  await expect(getMessageItem(page, 'Message 55.')).toBeInViewport();

  await getMessageItem(page, 'Message 55.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(getMessageItem(page, 'Message 1.')).toBeInViewport({ timeout: 500 });
  }).toPass();
});
