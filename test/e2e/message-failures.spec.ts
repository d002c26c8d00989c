import { replyToMail } from '../../dev/mail-reply';
import { createTestConversation, listReceivedLines, postTestMessage } from '../support/message-factories';
import { waitForIdleTasks } from '../support/wait';
import { expect, getButton, getField, getVisibleText, openApp, test } from './support/fixtures';

/** Sends "Hello" while `getFailureStatus` decides how each POST is answered, and goes back to the Inbox. */
async function sendAndLeave(page, { owner }, getFailureStatus) {
  await page.route('**/applicants/*/messages', (route) => {
    const status = route.request().method() === 'POST' && getFailureStatus();
    return status ? route.fulfill({ status, headers: { 'access-control-allow-origin': '*' } }) : route.continue();
  });
  await openApp(page, owner, '/inbox');
  await getButton(page, /^Sam Rivera/).click();
  await getField(page, 'Message').fill('Hello');
  await getButton(page, 'Send').click();
  await getButton(page, 'Back').click();
}

test('a message sent during a server error of 4 seconds goes out', async ({ page, environment }) => {
  const conversation = await createTestConversation(environment);
  let outageEndTime;
  await sendAndLeave(page, conversation, () => Date.now() < (outageEndTime ??= Date.now() + 4000) && 503);
  await expect.poll(() => listReceivedLines(environment, conversation.applicant)).toContain('Hello');
});

test('a message that fails after the user left has a banner and a badge, and hides no reply', async ({
  page,
  environment,
}) => {
  const conversation = await createTestConversation(environment);
  await sendAndLeave(page, conversation, () => 429);
  await expect(page.getByRole('tab', { name: 'Inbox, 1 unread' })).toBeVisible();

  environment.clock.advanceTime(60_000);
  await replyToMail(environment, conversation.mail, { text: 'Thursday works.' });
  await expect(getButton(page, /^Sam Rivera.*Thursday works/)).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Inbox, 1 unread' })).toBeVisible();

  await page.unrouteAll();
  await getButton(page, /Review$/).click();
  await expect(page.getByRole('dialog')).toContainText('Message to Sam Rivera');
  await getButton(page, 'Retry').click();
  await expect.poll(() => listReceivedLines(environment, conversation.applicant)).toContain('Hello');
});

test('the Inbox offers Retry all after an SMTP outage', async ({ page, environment }) => {
  const { owner, applicant } = await createTestConversation(environment);
  environment.smtpSink.failureResponse = { responseCode: 451, text: '4.3.0 Temporary local problem' };
  await postTestMessage(owner, applicant, 'Hello');
  for (let attemptCount = 1; attemptCount <= 3; attemptCount += 1) {
    await waitForIdleTasks(environment);
    await environment.advanceClock(1);
  }
  environment.smtpSink.failureResponse = undefined;

  await openApp(page, owner, '/inbox');
  await expect(getVisibleText(page, '1 message didn’t go out')).toBeVisible();
  await getButton(page, 'Retry all').click();
  await expect(getButton(page, 'Retry all')).toBeHidden();
  await expect.poll(() => listReceivedLines(environment, applicant)).toContain('Hello');
});
