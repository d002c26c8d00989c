import { signalChange } from '@hirebell/server/modules/changes/index';
import { sendInviteTask } from '@hirebell/server/modules/companies/invite-mail';
import { runTransaction } from '@hirebell/server/platform/database/transaction';
import { afterAll, expect, test } from 'vitest';

import { ApiClient } from '../../../dev/api-client';
import { getFeedUrl } from '../../../dev/boards/feed-crawler';
import { createReplyHeaders, deliverInboundMail } from '../../../dev/mail-reply';
import { FEED_BOARD_ID } from '../../support/board-support';
import { createTestCompany, createTestDraft, createTestUser, publishTestJob } from '../../support/factories';
import { createTestConversation } from '../../support/message-factories';
import { submitApplyForm } from '../../support/public-pages';
import { createTestInvite, createTestMember } from '../../support/team-factories';
import { startAdditionalBackend, startTestEnvironment } from '../../support/test-environment';
import { waitForIdleTasks, waitUntil } from '../../support/wait';

const environment = await startTestEnvironment();
const { context } = environment.server;
// Only the tests move the clock and fetch the feeds, so a revision has no other reason to change.
environment.clock.freezeTime();
for (const { id, delivery } of environment.boards.catalog.values())
  if (delivery === 'feed') environment.boards.setResponseMode(id, 'unreachable');
afterAll(() => environment.stop());

async function getRevision({ api }) {
  return (await api.get('/me/revision')).revision;
}

async function getSettledRevision(account) {
  await waitForIdleTasks(environment);
  await context.revisionWriter.flushSubjects();
  return getRevision(account);
}

async function changesRevision(account, operation) {
  const initialRevision = await getSettledRevision(account);
  await operation();
  return (await getSettledRevision(account)) !== initialRevision;
}

test('a read, another company’s write and a refused application leave the revision unchanged', async () => {
  const owner = await createTestCompany(environment);
  const job = await publishTestJob(owner);
  const isChanged = await changesRevision(owner, async () => {
    await owner.api.get(`/jobs/${job.id}`);
    await createTestDraft(await createTestCompany(environment));
    await submitApplyForm(job.publicUrl, { name: '' });
  });
  expect(isChanged).toBe(false);
});

test('a teammate’s write through another instance changes the revision', async () => {
  const owner = await createTestCompany(environment);
  const { token } = await createTestMember(environment, owner);
  const otherInstance = await startAdditionalBackend(environment);
  try {
    const initialRevision = await getSettledRevision(owner);
    await createTestDraft({ api: new ApiClient(otherInstance.url, token) });
    await expect.poll(() => getRevision(owner), { timeout: 30_000 }).not.toBe(initialRevision);
  } finally {
    await otherInstance.stop();
  }
});

test('a client that refetches only on a new revision sees every board go live', async () => {
  const owner = await createTestCompany(environment);
  let job = await publishTestJob(owner);
  let knownRevision;
  const countLiveBoards = () => job.distributions.filter(({ status }) => status === 'live').length;
  await waitUntil(async () => {
    const revision = await getRevision(owner);
    if (revision !== knownRevision) job = await owner.api.get(`/jobs/${job.id}`);
    knownRevision = revision;
    return !job.distributions.some(({ status, delivery }) => status === 'pending' && delivery === 'api');
  });
  expect(countLiveBoards()).toBe(120);
});

test('a feed fetch, an application and a repeated application each change the revision', async () => {
  const owner = await createTestCompany(environment);
  const { publicUrl } = await publishTestJob(owner);
  const feedUrl = getFeedUrl(environment.backendUrl, environment.boards.catalog.get(FEED_BOARD_ID));
  const initialRevision = await getSettledRevision(owner);
  await environment.api.get(feedUrl);
  // The pickup is recorded after the response.
  await expect.poll(() => getRevision(owner), { timeout: 30_000 }).not.toBe(initialRevision);

  for (const coverLetter of ['First letter', 'Second letter']) {
    const fields = { name: 'Ada Brook', email: 'ada@example.com', phone: '303 555 0142', coverLetter };
    expect(await changesRevision(owner, () => submitApplyForm(publicUrl, fields))).toBe(true);
  }
});

test('an inbound email that causes no push changes the revision', async () => {
  const { owner, mail } = await createTestConversation(environment);
  const autoReply = { ...createReplyHeaders(mail), headers: { 'Auto-Submitted': 'auto-replied' }, text: 'Away' };
  expect(await changesRevision(owner, () => deliverInboundMail(environment, autoReply))).toBe(true);
});

test('joining changes the owner’s revision, and removal changes the removed member’s', async () => {
  const owner = await createTestCompany(environment);
  const member = await createTestUser(environment);
  const { code } = await createTestInvite(environment, owner, member.email);
  expect(await changesRevision(owner, () => member.api.post('/invites/accept', { code }))).toBe(true);
  expect(await changesRevision(member, () => owner.api.delete(`/members/${member.user.id}`))).toBe(true);
});

test('an invite that could not be delivered changes the revision', async () => {
  const owner = await createTestCompany(environment);
  const { id: inviteId } = await createTestInvite(environment, owner, 'mistyped@example.com');
  expect(await changesRevision(owner, () => sendInviteTask.handleExhaustion(context, { inviteId }))).toBe(true);
});

test('the revision changes within the 10 minutes that a signed URL lasts', async () => {
  const owner = await createTestCompany(environment);
  expect(await changesRevision(owner, () => environment.clock.advanceTime(9 * 60_000))).toBe(true);
});

test('the idle revision changes with a write, and otherwise once an hour', async () => {
  const owner = await createTestCompany(environment);
  await getSettledRevision(owner);
  const idleRevisions = new Set();
  const recordIdleRevision = async () => idleRevisions.add((await owner.api.get('/me/revision')).idleRevision);
  await recordIdleRevision();
  for (let index = 0; index < 6; index += 1) {
    environment.clock.advanceTime(10 * 60_000);
    await recordIdleRevision();
  }
  expect(idleRevisions.size).toBe(2);

  await createTestDraft(owner);
  await getSettledRevision(owner);
  await recordIdleRevision();
  expect(idleRevisions.size).toBe(3);
});

test('a signal waits for no lock on the company, and a rolled-back transaction signals nothing', async () => {
  const owner = await createTestCompany(environment);
  const subject = { companyId: owner.company.id };
  await runTransaction(context, async ({ database }) => {
    await database.selectFrom('companies').select('id').where('id', '=', subject.companyId).forUpdate().execute();
    expect(await changesRevision(owner, () => signalChange(context, subject))).toBe(true);
  });

  async function signalAndFail(transaction) {
    signalChange(transaction, subject);
    throw new Error('Rollback');
  }
  const rollBackSignal = () => expect(runTransaction(context, signalAndFail)).rejects.toThrow('Rollback');
  expect(await changesRevision(owner, rollBackSignal)).toBe(false);
});
