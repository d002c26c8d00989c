import { expireDueJobs } from '@hirebell/server/modules/live-window/expiry';
import { afterAll, expect, test } from 'vitest';

import { createTestApplicant } from '../../support/applicant-factories';
import { createTestCompany, createTestDraft, publishTestJob } from '../../support/factories';
import { listTablesContaining } from '../../support/table-scan';
import { createTestMember } from '../../support/team-factories';
import { startTestEnvironment } from '../../support/test-environment';

const environment = await startTestEnvironment();
afterAll(() => environment.stop());

test('GET /jobs returns every draft once across pages, including equal timestamps', async () => {
  const owner = await createTestCompany(environment, { card: null });
  environment.clock.freezeTime();
  const drafts = await Promise.all(Array.from({ length: 5 }, () => createTestDraft(owner)));
  environment.clock.resumeTime();

  const firstPage = await owner.api.get('/jobs?tab=drafts&limit=3');
  const secondPage = await owner.api.get(`/jobs?tab=drafts&limit=3&cursor=${firstPage.nextCursor}`);
  expect(secondPage.nextCursor).toBeNull();
  expect([...firstPage.items, ...secondPage.items].map(({ id }) => id).sort()).toEqual(
    drafts.map(({ id }) => id).sort(),
  );
  expect(await owner.api.get('/jobs/counts')).toEqual({ active: 0, drafts: 5, closed: 0 });
});

test('a list item has the job’s pay and its three newest applicants', async () => {
  const owner = await createTestCompany(environment);
  const pay = { payMin: 1800, payMax: 2200, payPeriod: 'hour', currency: 'USD', extraPay: ['tips'] };
  const job = await publishTestJob(owner, { ...pay, openingCount: 3 });
  const getListItem = async () => (await owner.api.get('/jobs')).items[0];
  expect(await getListItem()).toMatchObject({ ...pay, openingCount: 3, newestApplicantNames: [] });

  for (const name of ['Ana Ruiz', 'Ben Ode, Jr.', '李明 🍩', 'Zoë O’Neil']) {
    environment.clock.advanceTime(1000);
    await createTestApplicant(environment, job, { name });
  }
  expect((await getListItem()).newestApplicantNames).toEqual(['Zoë O’Neil', '李明 🍩', 'Ben Ode, Jr.']);
});

test('a job of another company answers 404 and is not listed', async () => {
  const draft = await createTestDraft(await createTestCompany(environment, { card: null }));
  const { api } = await createTestCompany(environment, { card: null });
  expect((await api.sendRequest('GET', `/jobs/${draft.id}`)).status).toBe(404);
  expect((await api.sendRequest('PUT', `/jobs/${draft.id}`, { title: 'Overwritten' })).status).toBe(404);
  expect((await api.get('/jobs?tab=drafts')).items).toEqual([]);
});

test('the tabs and their counts change at expiresAt, and stay the same once the expiry job has run', async () => {
  const owner = await createTestCompany(environment);
  const jobs = [];
  environment.clock.freezeTime();
  for (let index = 0; index < 4; index += 1) {
    jobs.push(await publishTestJob(owner, { title: `"Café" \\ 🍩 ${index}` }));
    environment.clock.advanceTime(1000);
  }
  await owner.api.post(`/jobs/${jobs[1].id}/close`);
  await owner.api.delete(`/jobs/${(await createTestDraft(owner)).id}`);

  async function expectTabs(indexesByTab) {
    const counts = await owner.api.get('/jobs/counts');
    for (const [tab, indexes] of Object.entries({ drafts: [], ...indexesByTab })) {
      const items = [];
      for (let cursor = ''; cursor !== null;) {
        const page = await owner.api.get(`/jobs?tab=${tab}&limit=1&cursor=${cursor}`);
        items.push(...page.items);
        cursor = page.nextCursor;
      }
      expect(items, tab).toMatchObject(
        indexes.map((index) => ({ id: jobs[index].id, title: `"Café" \\ 🍩 ${index}` })),
      );
      expect(counts[tab], tab).toBe(indexes.length);
    }
  }

  environment.clock.freezeTime(new Date(Date.parse(jobs[2].expiresAt) - 1));
  await expectTabs({ active: [3, 2], closed: [1, 0] });
  environment.clock.advanceTime(1);
  await expectTabs({ active: [3], closed: [2, 1, 0] });
  await expireDueJobs(environment.server.context);
  await expectTabs({ active: [3], closed: [2, 1, 0] });
  environment.clock.resumeTime();
});

test('the unread total covers every job, and ends with the membership', async () => {
  const owner = await createTestCompany(environment, { card: null });
  const member = await createTestMember(environment, owner);
  const getUnreadTotal = async () => (await member.api.get('/me/unread-counts')).unreadApplicantCount;
  const jobs = [await createTestDraft(owner), await createTestDraft(owner)];
  const [applicant] = await Promise.all(jobs.map((job) => createTestApplicant(environment, job)));
  expect(await getUnreadTotal()).toBe(2);

  await member.api.put(`/applicants/${applicant.id}/read`);
  expect(await getUnreadTotal()).toBe(1);

  await owner.api.delete(`/members/${member.user.id}`);
  expect(await listTablesContaining(environment, member.user.id)).not.toContain('unread_applicants');
});
