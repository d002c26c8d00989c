import { createTestCompany, createTestDraft, publishTestJob } from '../support/factories';
import { createTestConversation } from '../support/message-factories';
import { createTestMember } from '../support/team-factories';
import { expect, getButton, getField, getVisibleText, openApp, test } from './support/fixtures';

for (const actionName of ['Share or print a flyer', 'Close early']) {
  test(`the sheet of "${actionName}" closes when the job ends`, async ({ page, environment }) => {
    const owner = await createTestCompany(environment);
    const job = await publishTestJob(owner);
    await openApp(page, owner, `/jobs/${job.id}`);
    for (const name of ['Actions', actionName]) await getButton(page, name).click();
    await expect(page.getByRole('dialog', { name: /this job/ })).toBeVisible();

    await owner.api.post(`/jobs/${job.id}/close`);

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(getButton(page, 'Repost')).toBeVisible();
  });
}

for (const [routeName, buttonName] of [
  ['boards', 'Publish'],
  ['checkout', 'Confirm and publish for free'],
]) {
  test(`the ${routeName} step stops offering a draft that was deleted`, async ({ page, environment }) => {
    const owner = await createTestCompany(environment);
    const job = await createTestDraft(owner);
    await openApp(page, owner, `/jobs/${job.id}/${routeName}`);
    await getButton(page, buttonName).waitFor();

    await owner.api.delete(`/jobs/${job.id}`);

    await expect(getVisibleText(page, 'It may have been deleted')).toBeVisible();
    await expect(getButton(page, buttonName)).toBeHidden();
  });
}

test('a request to publish appears on the open Active list', async ({ page, environment }) => {
  const owner = await createTestCompany(environment);
  const member = await createTestMember(environment, owner);
  const job = await createTestDraft(member);
  await Promise.all([page.waitForResponse(`**/jobs/${job.id}`), openApp(page, owner)]);

  await member.api.post(`/jobs/${job.id}/publish-request`);

  await expect(getButton(page, '1 draft ready to publish')).toBeVisible();
});

test('a member who becomes the owner can invite from the open Team screen', async ({ page, environment }) => {
  const owner = await createTestCompany(environment);
  const member = await createTestMember(environment, owner);
  await openApp(page, member, '/team');
  await getVisibleText(page, 'Only the owner can invite').waitFor();

  await owner.api.post('/company/transfer', { userId: member.user.id, password: owner.password });

  await expect(getButton(page, 'Send invite')).toBeVisible();
});

test('Billing closes for an owner who has transferred the company', async ({ page, environment }) => {
  const owner = await createTestCompany(environment);
  const member = await createTestMember(environment, owner);
  await openApp(page, owner, '/billing');
  await getVisibleText(page, 'No receipts yet').waitFor();
  await owner.api.post('/company/transfer', { userId: member.user.id, password: owner.password });

  await getButton(page, 'Refresh').click();

  await expect(getButton(page, /^Leave company/)).toBeVisible();
  await expect(getButton(page, 'Replace card')).toBeHidden();
});

test('an open conversation loses its messages and composer when the applicant is deleted', async ({
  page,
  environment,
}) => {
  const { owner, applicant, message } = await createTestConversation(environment);
  await openApp(page, owner, `/applicants/${applicant.id}/conversation`);
  await getVisibleText(page, message.body).waitFor();

  await owner.api.delete(`/applicants/${applicant.id}`);

  await expect(getVisibleText(page, 'It may have been deleted')).toBeVisible();
  await expect(getVisibleText(page, message.body)).toBeHidden();
  await expect(getField(page, 'Message')).toBeHidden();
});
