import { readFile } from 'node:fs/promises';

import { sendBoardApplicant } from '../../dev/applicants/board-applicants';
import { replyToMail } from '../../dev/mail-reply';
import { TEST_CARD_NUMBERS } from '../fake-payment-gateway';
import { createPdf } from '../support/document-fixtures';
import { createTestEmail } from '../support/factories';
import { listReceivedLines } from '../support/message-factories';
import { readFlyer } from '../support/pdf-page';
import { waitForMail } from '../support/wait';
import { chooseOption, getApplicantRow } from './support/applicant-actions';
import { submitCardForm } from './support/billing-actions';
import { expect, getButton, getField, getVisibleText, pressButtons, test } from './support/fixtures';

const HOURS_PER_DAY = 24;

function createPerson(name) {
  return { name, email: createTestEmail() };
}

async function fillFields(page, valuesByName) {
  for (const [name, value] of Object.entries(valuesByName)) await getField(page, name).fill(value);
}

function expectText(page, text) {
  return expect(getVisibleText(page, text)).toBeVisible();
}

function getTab(page, name) {
  return page.getByRole('tab', { name });
}

async function createAccount(page, { name, email }) {
  await pressButtons(page, 'Create account');
  await fillFields(page, { 'Your name': name, Email: email, Password: 'a long passphrase' });
  await pressButtons(page, 'Create account');
}

async function openMailLink(page, environment, recipient, subjectPattern) {
  const mail = await waitForMail(environment, recipient.email, subjectPattern);
  await page.goto(/http\S+/.exec(mail.text)[0]);
}

/** Every action of a user goes through a screen. Only the clock, the boards and the mail are driven directly. */
test('a new owner hires two baristas with a shift lead, and reposts an expired ad', async ({
  page,
  browser,
  environment,
}) => {
  test.slow();
  const owner = createPerson('Rosa Delgado');
  const shiftLead = createPerson('Theo Park');
  const flyerApplicant = createPerson('Sam Rivera');
  const boardApplicants = ['Ana Silva', 'Ben Ortiz', 'Cleo Marsh'].map(createPerson);
  const memberPage = await browser.newPage();
  const applicantPage = await browser.newPage({ viewport: { width: 320, height: 568 } });

  await test.step('sign up and create the company', async () => {
    await page.goto('/');
    await createAccount(page, owner);
    await fillFields(page, { 'Company name': 'Juniper & Rye', City: 'Denver', 'ZIP or postcode': '80205' });
    await pressButtons(page, 'Create company');
  });

  await test.step('post the ad, with a declined card and then a good one', async () => {
    await pressButtons(page, 'Post a job', 'Barista');
    await fillFields(page, { 'Job title': 'Morning Barsita', 'Minimum pay': '18', 'Maximum pay': '21.50' });
    await pressButtons(page, 'Next');
    await page.getByRole('checkbox', { name: 'Apron & Ladle' }).click();
    await pressButtons(page, 'Publish');
    await submitCardForm(page, TEST_CARD_NUMBERS.declined);
    await pressButtons(page, 'Confirm and pay $15.00');
    await expectText(page, 'You weren’t charged');
    await pressButtons(page, 'Use another card');
    await submitCardForm(page, TEST_CARD_NUMBERS.approved);
    await pressButtons(page, 'Confirm and pay $15.00', 'View job');
    await expectText(page, /^30 days left$/);
  });
  const jobId = page.url().split('/').at(-1);

  await test.step('fix a typo while the ad is live', async () => {
    await pressButtons(page, 'Edit');
    await fillFields(page, { 'Job title': 'Morning Barista' });
    await pressButtons(page, 'Save changes');
    const [boardId] = environment.boards.catalog.keys();
    await expect
      .poll(() => environment.boards.listAds(boardId))
      .toContainEqual(expect.objectContaining({ jobId, title: 'Morning Barista' }));
    // One board waits for the owner's email to be confirmed.
    await expectText(page, 'Live on 126 of 127 boards');
  });

  const flyer = await test.step('print the flyer', async () => {
    const download = page.waitForEvent('download');
    await pressButtons(page, 'Share', /^Print flyer/);
    return readFlyer(await readFile(await (await download).path()));
  });
  expect(flyer.text).toContain('Morning Barista $18.00 – $21.50 an hour');

  await test.step('invite the shift lead, who joins from the email', async () => {
    await pressButtons(page, 'Back');
    await getTab(page, 'Team').click();
    await fillFields(page, { Email: shiftLead.email });
    await pressButtons(page, 'Send invite');
    await openMailLink(memberPage, environment, shiftLead, /invited/);
    await createAccount(memberPage, shiftLead);
    await pressButtons(memberPage, 'Join team');
    await expectText(memberPage, 'Morning Barista');
  });

  await test.step('three people apply through boards, and one scans the flyer on a 320 px phone', async () => {
    for (const applicant of boardApplicants) await sendBoardApplicant(environment, { jobId, ...applicant });
    await applicantPage.goto(flyer.qrText);
    await fillFields(applicantPage, { Name: flyerApplicant.name, Email: flyerApplicant.email });
    await applicantPage
      .getByLabel('Résumé')
      .setInputFiles({ name: 'Sam.pdf', mimeType: 'application/pdf', buffer: await createPdf() });
    await pressButtons(applicantPage, 'Send application');
    await expectText(applicantPage, /^Application sent$/);
  });

  await test.step('both rate the applicant, and the owner reads the shift lead’s note', async () => {
    await pressButtons(memberPage, /4 applicants 4 unread/, 'View applicants');
    await getApplicantRow(memberPage, flyerApplicant.name).click();
    await memberPage.getByRole('radio', { name: '5 stars' }).click();
    await getTab(memberPage, 'Notes').click();
    await fillFields(memberPage, { Note: 'A regular of ours.' });
    await pressButtons(memberPage, 'Add note');

    await getTab(page, 'Jobs').click();
    await pressButtons(page, /4 applicants 4 unread/, 'View applicants');
    await expect(getApplicantRow(page, flyerApplicant.name)).toContainText('Flyer');
    await getApplicantRow(page, flyerApplicant.name).click();
    await page.getByRole('radio', { name: '4 stars' }).click();
    await expectText(page, /^4\.5$/);
    await getTab(page, 'Notes').click();
    await expectText(page, 'A regular of ours.');
  });

  await test.step('message the applicant offline, and get a reply', async () => {
    await pressButtons(page, 'Message');
    await expectText(page, 'Start the conversation');
    await page.context().setOffline(true);
    await page.getByText('Ask availability').click();
    await pressButtons(page, 'Send');
    await expectText(page, /^Queued$/);
    await page.context().setOffline(false);
    const invitation = await waitForMail(environment, flyerApplicant.email, /^Your application:/);
    await replyToMail(environment, invitation, { text: 'Tuesday at 3 works for me.' });
    await expectText(page, 'Tuesday at 3 works for me.');
  });

  await test.step('hire two, close the job and tell the others', async () => {
    await pressButtons(page, 'Back');
    await chooseOption(page, /^Stage/, 'Hired');
    await pressButtons(page, 'Done', 'Next applicant');
    await expect(page.getByRole('heading', { name: 'Cleo Marsh' })).toBeVisible();
    await chooseOption(page, /^Stage/, 'Hired');
    await pressButtons(page, /^Close the job/, 'Close job');
    await pressButtons(page, /^Tell the others.*2 applicants/, 'Review', 'Send to 2 applicants', 'Done');
    await expect
      .poll(() => boardApplicants.map((applicant) => listReceivedLines(environment, applicant)))
      .toEqual([['Hi Ana,'], ['Hi Ben,'], []]);
    await pressButtons(page, 'Back', 'Back', 'Back');
    await expectText(page, 'No live jobs');
    await expect(getTab(page, 'Jobs')).toHaveAccessibleName('Jobs');
  });

  await test.step('the shift lead clears the closed job’s badge and drafts a second ad', async () => {
    await pressButtons(memberPage, 'Back', 'Back', 'Back', '3 unread applicants in closed jobs');
    await pressButtons(memberPage, /^Closed.*Morning Barista/, 'View applicants', 'More actions', /^Mark all as read/);
    await pressButtons(memberPage, 'Back', 'Back');
    await expect(getTab(memberPage, 'Jobs')).toHaveAccessibleName('Jobs');
    await pressButtons(memberPage, 'Post', 'Line Cook', 'Next', 'Ask the owner to publish');

    await openMailLink(page, environment, owner, /asked you to publish/);
    await pressButtons(page, 'Next', 'Publish', 'Confirm and publish for free');
    await expectText(page, 'Your job is live');
  });

  await test.step('let it expire, and repost it three months later in three taps', async () => {
    await environment.advanceClock(30 * HOURS_PER_DAY);
    await waitForMail(environment, owner.email, /has expired/);
    await environment.advanceClock(90 * HOURS_PER_DAY);
    await openMailLink(page, environment, owner, /has expired/);
    await pressButtons(page, 'Repost', 'Publish', 'Confirm and pay $49.00');
    await expectText(page, 'Your job is live');
  });

  await test.step('Billing has a receipt for each post', async () => {
    await pressButtons(page, 'Back to Jobs');
    await getTab(page, 'Settings').click();
    await pressButtons(page, /^Billing/);
    await expect(getButton(page, /Line Cook|Morning/)).toHaveText([/\$49\.00/, /Free/, /\$15\.00/]);
  });

  await Promise.all([memberPage.close(), applicantPage.close()]);
});
