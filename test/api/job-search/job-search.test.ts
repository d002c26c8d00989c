import { afterAll, beforeAll, expect, test } from 'vitest';

import { createTestCompany, createTestDraft, publishTestJob } from '../../support/factories';
import { listJobTitles } from '../../support/public-pages';
import { startTestEnvironment } from '../../support/test-environment';
import { waitForIdleTasks } from '../../support/wait';

const KITCHEN_DESCRIPTION =
  'Prepare hand-pulled noodles and broths with a friendly crew, keep the station spotless, and close up twice a week.';

let environment;

beforeAll(async () => {
  environment = await startTestEnvironment({ dependencies: { boardCatalog: new Map() } });
  const cafeOwner = await createTestCompany(environment, { name: 'Łukasz’s Café' });
  const restaurantOwner = await createTestCompany(environment, {
    name: '李记 Noodle House',
    city: 'San Francisco',
    region: 'CA',
    postcode: '94108',
  });
  await publishTestJob(cafeOwner);
  await publishTestJob(cafeOwner, { title: 'Bookkeeper', remote: true, employmentType: 'contract' });
  await publishTestJob(restaurantOwner, {
    title: 'Line Cook',
    description: KITCHEN_DESCRIPTION,
    employmentType: 'part_time',
  });
  await createTestDraft(cafeOwner, { title: 'Draft Barista' });
});
afterAll(() => environment.stop());

function listTitles(path) {
  return listJobTitles(new URL(path, environment.backendUrl));
}

function searchTitles(query) {
  return listTitles(`/careers?${new URLSearchParams(query)}`);
}

test.each([
  [{}, ['Line Cook', 'Bookkeeper', 'Morning Barista']],
  [{ q: '', location: '', type: '' }, ['Line Cook', 'Bookkeeper', 'Morning Barista']],
  [{ type: 'unknown', remote: 'false' }, ['Line Cook', 'Bookkeeper', 'Morning Barista']],
  [{ q: ' BARISTAS ' }, ['Morning Barista']],
  [{ q: 'book' }, ['Bookkeeper']],
  [{ q: 'broth' }, ['Line Cook']],
  [{ q: 'part time cook jobs in San Francisco' }, ['Line Cook']],
  [{ q: "lukasz's cafe" }, ['Bookkeeper', 'Morning Barista']],
  [{ q: '李记' }, ['Line Cook']],
  [{ q: '100% _ \\ "zzz"' }, []],
  [{ location: 'co' }, ['Bookkeeper', 'Morning Barista']],
  [{ location: 'Denver, Colorado' }, ['Bookkeeper', 'Morning Barista']],
  [{ location: 'San Francisco, CA, USA' }, ['Line Cook']],
  [{ location: '94108' }, ['Line Cook']],
  [{ location: 'remote' }, ['Bookkeeper']],
  [{ type: 'part_time' }, ['Line Cook']],
  [{ remote: 'true' }, ['Bookkeeper']],
  [{ q: 'espresso', location: 'denver', type: 'full_time' }, ['Morning Barista']],
  [{ q: 'cook', location: 'denver' }, []],
])('the search %j lists %j', async (query, expectedTitles) => {
  expect(await searchTitles(query)).toEqual(expectedTitles);
});

test('the search follows an edit, a company rename and a close', async () => {
  const owner = await createTestCompany(environment, { name: 'Petal Shop' });
  const job = await publishTestJob(owner, { title: 'Florist' });

  await owner.api.patch(`/jobs/${job.id}`, { title: 'Gardener' });
  expect(await searchTitles({ q: 'florist' })).toEqual([]);
  expect(await searchTitles({ q: 'petal gardener' })).toEqual(['Gardener']);

  await owner.api.patch('/company', { name: 'Fern Shop' });
  await waitForIdleTasks(environment);
  expect(await searchTitles({ q: 'petal' })).toEqual([]);
  expect(await searchTitles({ q: 'fern' })).toEqual(['Gardener']);

  await owner.api.post(`/jobs/${job.id}/close`);
  expect(await searchTitles({ q: 'fern' })).toEqual([]);
});

test('the scheduled job deletes the terms of ended jobs and rebuilds missing ones', async () => {
  const { database } = environment.server.context;
  const owner = await createTestCompany(environment);
  const liveJob = await publishTestJob(owner, { title: 'Sommelier' });
  const closedJob = await publishTestJob(owner);
  await owner.api.post(`/jobs/${closedJob.id}/close`);
  await database.deleteFrom('job_search_terms').where('jobId', '=', liveJob.id).execute();

  await environment.server.runScheduledJobs();
  expect(await searchTitles({ q: 'sommelier' })).toEqual(['Sommelier']);
  expect(await database.selectFrom('job_search_terms').selectAll().where('jobId', '=', closedJob.id).execute()).toEqual(
    [],
  );
});

test('paging lists each job once when many are posted at the same instant', async () => {
  const owner = await createTestCompany(environment);
  const titles = Array.from({ length: 23 }, (_value, index) => `Lifeguard ${index + 10}`);
  environment.clock.freezeTime();
  for (const title of titles) await publishTestJob(owner, { title, employmentType: 'temporary' });

  for (const path of ['/careers?q=lifeguard', '/careers?type=temporary', owner.company.publicUrl]) {
    expect(await environment.api.get(path)).toContain('More jobs');
    expect((await listTitles(path)).sort()).toEqual(titles);
  }
});
