import { afterAll, expect, test } from 'vitest';

import { createTestCompany, createTestDraft } from '../support/factories';
import { startTestEnvironment } from '../support/test-environment';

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

test('a job of another company answers 404 and is not listed', async () => {
  const draft = await createTestDraft(await createTestCompany(environment, { card: null }));
  const { api } = await createTestCompany(environment, { card: null });
  expect((await api.sendRequest('GET', `/jobs/${draft.id}`)).status).toBe(404);
  expect((await api.sendRequest('PUT', `/jobs/${draft.id}`, { title: 'Overwritten' })).status).toBe(404);
  expect((await api.get('/jobs?tab=drafts')).items).toEqual([]);
});
