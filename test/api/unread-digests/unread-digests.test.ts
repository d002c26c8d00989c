import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { createTestApplicant, withdrawTestApplicant } from '../../support/applicant-factories';
import { advanceClockAndWait, listMails, startBillingEnvironment } from '../../support/billing-environment';
import { createTestCompany, publishTestJob } from '../../support/factories';
import { createTestMember } from '../../support/team-factories';

let environment;
let owner;
let job;

beforeAll(async () => {
  environment = await startBillingEnvironment();
});
beforeEach(async () => {
  owner = await createTestCompany(environment);
  job = await publishTestJob(owner);
});
afterAll(() => environment.stop());

const listDigests = (user = owner) => listMails(environment, user.email, /waiting for you$/);

async function countDigestsAfterEach(durationsHours) {
  const digestCounts = [];
  for (const durationHours of durationsHours) {
    await advanceClockAndWait(environment, durationHours);
    digestCounts.push(listDigests().length);
  }
  return digestCounts;
}

test('an applicant unread for 24 hours brings one email, and one more a week later', async () => {
  await createTestApplicant(environment, job);
  expect(await countDigestsAfterEach([23, 1, 0, 24, 143, 1, 24, 168])).toEqual([0, 1, 1, 1, 1, 2, 2, 2]);
  expect(listDigests()[0].text).toContain(`/jobs/${job.id}/applicants`);
});

test('a new applicant brings the next email after a day if the listed ones are read, and otherwise after a week', async () => {
  const firstApplicant = await createTestApplicant(environment, job);
  await advanceClockAndWait(environment, 24);
  await owner.api.put(`/applicants/${firstApplicant.id}/read`);
  await createTestApplicant(environment, job);
  expect(await countDigestsAfterEach([23, 1])).toEqual([1, 2]);

  await createTestApplicant(environment, job);
  expect(await countDigestsAfterEach([24, 143, 1])).toEqual([2, 2, 3]);
  expect(listDigests().at(-1).text).toContain('Morning Barista: 2 unread');
});

test('a member who has read the applicant, or has notifyNewApplicant off, gets none', async () => {
  const [reader, mutedMember] = [
    await createTestMember(environment, owner),
    await createTestMember(environment, owner),
  ];
  await mutedMember.api.patch('/me', { notifyNewApplicant: false });
  await reader.api.put(`/applicants/${(await createTestApplicant(environment, job)).id}/read`);
  await advanceClockAndWait(environment, 8 * 24);
  expect([owner, reader, mutedMember].map((user) => listDigests(user).length)).toEqual([1, 0, 0]);
});

test('only a POST to the signed List-Unsubscribe URL unsubscribes, and it can be undone', async () => {
  await createTestApplicant(environment, job);
  await advanceClockAndWait(environment, 24);
  const [{ parsed, text }] = listDigests();
  const { url } = parsed.headers.get('list').unsubscribe;
  expect(text).toContain(`Unsubscribe: ${url}`);
  expect(parsed.headerLines.map(({ line }) => line)).toContain('List-Unsubscribe-Post: List-Unsubscribe=One-Click');

  expect(await (await fetch(url)).text()).toContain('<form method="post"');
  expect((await fetch(url.slice(0, -1), { method: 'POST' })).status).toBe(403);
  await advanceClockAndWait(environment, 168);
  expect(listDigests()).toHaveLength(2);

  await createTestApplicant(environment, job);
  for (const body of [new URLSearchParams(), new FormData()]) {
    body.set('List-Unsubscribe', 'One-Click');
    expect((await fetch(url, { method: 'POST', body })).status).toBe(200);
  }
  await advanceClockAndWait(environment, 168);
  expect(listDigests()).toHaveLength(2);
  expect((await owner.api.get('/me')).notifyNewApplicant).toBe(true);

  await fetch(`${url}&undo=true`, { method: 'POST' });
  await advanceClockAndWait(environment, 1);
  expect(listDigests()).toHaveLength(3);
});

test('withdrawn applicants, possible spam and those whom the team has moved on do not count as waiting', async () => {
  await owner.api.patch(`/applicants/${(await createTestApplicant(environment, job)).id}`, { stage: 'interview' });
  await withdrawTestApplicant(environment, owner, await createTestApplicant(environment, job));
  await createTestApplicant(environment, job, { possibleSpam: true });
  await createTestApplicant(environment, job);
  await advanceClockAndWait(environment, 25);
  expect(listDigests().map(({ subject }) => subject)).toEqual(['1 applicant is waiting for you']);
});
