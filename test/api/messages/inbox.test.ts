import { afterAll, expect, test } from 'vitest';

import { replyToMail } from '../../../dev/mail-reply';
import { createTestApplicant } from '../../support/applicant-factories';
import { createTestCompany, createTestDraft } from '../../support/factories';
import {
  createBulkRequest,
  createTestConversation,
  postTestMessage,
  sendTestMessage,
} from '../../support/message-factories';
import { createTestMember } from '../../support/team-factories';
import { startTestEnvironment } from '../../support/test-environment';
import { waitForIdleTasks, waitForMail } from '../../support/wait';

const environment = await startTestEnvironment();
afterAll(() => environment.stop());

async function listInboxNames(member, parameters) {
  const names = [];
  let cursor = null;
  do {
    const page = await member.api.get(
      `/conversations?${new URLSearchParams({ ...parameters, ...(cursor && { cursor }) })}`,
    );
    names.push(...page.items.map(({ applicantName }) => applicantName));
    cursor = page.nextCursor;
  } while (cursor);
  return names;
}

test('the Inbox lists unread conversations first, then the newest, at every page size', async () => {
  const owner = await createTestCompany(environment, { card: null });
  const job = await createTestDraft(owner);
  for (const name of ['Unread 1', 'Read 1', 'Unread 2', 'Read 2', 'Read 3']) {
    const { mail } = await sendTestMessage(environment, owner, await createTestApplicant(environment, job, { name }));
    if (name.startsWith('Unread')) await replyToMail(environment, mail, { text: 'Yes.' });
    environment.clock.advanceTime(1000);
  }
  for (const limit of [1, 2, 3, 50])
    expect(await listInboxNames(owner, { limit })).toEqual(['Unread 2', 'Unread 1', 'Read 3', 'Read 2', 'Read 1']);
});

test('search matches names and job titles as people type them, across pages with equal timestamps', async () => {
  const owner = await createTestCompany(environment, { card: null });
  const baristaJob = await createTestDraft(owner);
  const cookJob = await createTestDraft(owner, { title: 'Line Cook' });
  const baristaNames = ["D'Andre Cole", 'Nguyễn Thị An', 'Sean O’Neil'];
  environment.clock.freezeTime();
  for (const [job, name] of [...baristaNames.map((baristaName) => [baristaJob, baristaName]), [cookJob, '李娜']])
    await postTestMessage(owner, await createTestApplicant(environment, job, { name }), 'Hello');
  environment.clock.resumeTime();

  for (const [search, expectedNames] of [
    [' NGUYEN  thi ', ['Nguyễn Thị An']],
    ['d’andre', ["D'Andre Cole"]],
    ["o'neil", ['Sean O’Neil']],
    ['娜', ['李娜']],
    ['cook', ['李娜']],
    ['barista', baristaNames],
    ['%', []],
  ]) {
    expect((await listInboxNames(owner, { search, limit: 1 })).sort(), search).toEqual(expectedNames);
  }
});

test('search matches a name that was sent with combining accents', async () => {
  const owner = await createTestCompany(environment, { card: null });
  const job = await createTestDraft(owner);
  const applicant = await createTestApplicant(environment, job, { name: 'José García'.normalize('NFD') });
  await postTestMessage(owner, applicant, 'Hello');
  for (const search of ['jose garcia', '\u202aJosé García\u202c'.normalize('NFD')])
    expect(await listInboxNames(owner, { search })).toEqual(['José García'.normalize('NFD')]);

  await createTestApplicant(environment, job, { name: 'José Núñez'.normalize('NFD'), email: applicant.email });
  expect(await listInboxNames(owner, { search: 'nunez' })).toEqual(['José Núñez'.normalize('NFD')]);
});

test('search follows a new name and a new title, whether the conversation is unread or read', async () => {
  const { owner, job, applicant, mail } = await createTestConversation(environment);
  await replyToMail(environment, mail, { text: 'Yes.' });
  await createTestApplicant(environment, job, { name: 'Samantha Cruz', email: applicant.email });
  await owner.api.patch(`/jobs/${job.id}`, { title: 'Pastry Chef' });
  const listResults = () =>
    Promise.all(['cruz', 'pastry', 'rivera', 'barista'].map((search) => listInboxNames(owner, { search })));
  const expectedResults = [['Samantha Cruz'], ['Samantha Cruz'], [], []];
  expect(await listResults()).toEqual(expectedResults);
  await owner.api.put(`/applicants/${applicant.id}/messages/read`, { position: 2 });
  expect(await listResults()).toEqual(expectedResults);
});

test('a reply is unread for every member, and is pushed to those with the toggle on', async () => {
  const { owner, job, applicant, mail } = await createTestConversation(environment);
  const member = await createTestMember(environment, owner);
  await member.api.patch('/me', { notifyNewMessage: false });
  await replyToMail(environment, mail, { text: 'Thursday works.' });
  await waitForIdleTasks(environment);

  const pushes = environment.pushService.sentPushes.filter(
    ({ payload }) => payload.type === 'new_message' && payload.applicantId === applicant.id,
  );
  expect(pushes).toMatchObject([
    { userId: owner.user.id, payload: { jobId: job.id, title: 'Sam Rivera', body: 'Thursday works.' } },
  ]);
  await owner.api.put(`/applicants/${applicant.id}/messages/read`, { position: 2 });
  expect((await owner.api.get('/me/unread-counts')).unreadConversationCount).toBe(0);
  expect((await member.api.get('/conversations')).items).toMatchObject([
    { unreadCount: 1, jobTitle: 'Morning Barista', lastMessage: { direction: 'in', body: 'Thursday works.' } },
  ]);
});

test('a read mark leaves later replies unread, and an older mark changes nothing', async () => {
  const { owner, applicant, mail } = await createTestConversation(environment);
  for (const text of ['One', 'Two', 'Three']) await replyToMail(environment, mail, { text });
  for (const [position, expectedUnreadCount] of [
    [3, 1],
    [2, 1],
    [4, 0],
    [2, 0],
  ]) {
    await owner.api.put(`/applicants/${applicant.id}/messages/read`, { position });
    expect((await owner.api.get(`/applicants/${applicant.id}/messages`)).unreadCount).toBe(expectedUnreadCount);
  }
});

test('isUnansweredDecline separates the bulk declines that need no attention', async () => {
  const owner = await createTestCompany(environment, { card: null });
  const job = await createTestDraft(owner);
  const names = ['Answered', 'Failed', 'Silent 1', 'Silent 2', 'Talking', 'Unread'];
  const applicants = await Promise.all(names.map((name) => createTestApplicant(environment, job, { name })));
  const [answered, failed, , , talking, unread] = applicants;
  await replyToMail(environment, (await sendTestMessage(environment, owner, unread)).mail, { text: 'Yes.' });
  await owner.api.post('/messages/bulk', createBulkRequest([talking]));
  await owner.api.post('/messages/bulk', {
    ...createBulkRequest(applicants.filter((applicant) => applicant !== talking)),
    isDecline: true,
  });
  await waitForIdleTasks(environment);
  await replyToMail(environment, await waitForMail(environment, answered.email), { text: 'May I ask why?' });
  await owner.api.put(`/applicants/${answered.id}/messages/read`, { position: 2 });
  const { database } = environment.server.context;
  await database.updateTable('messages').set({ status: 'failed' }).where('applicantId', '=', failed.id).execute();

  const listNames = async (parameters) => (await listInboxNames(owner, { ...parameters, limit: 1 })).sort();
  expect(await listNames({ isUnansweredDecline: false })).toEqual(['Answered', 'Failed', 'Talking', 'Unread']);
  expect(await listNames({ isUnansweredDecline: true })).toEqual(['Silent 1', 'Silent 2']);
  expect(await listNames({})).toEqual(names);
  expect(await owner.api.get('/conversations?isUnansweredDecline=false')).toMatchObject({ unansweredDeclineCount: 2 });
});
