import { randomUUID } from 'node:crypto';

import { receiveApplication } from '@hirebell/server/modules/applicants/receive-application';
import { getJobRow } from '@hirebell/server/modules/jobs/job-rows';
import { consumeRateLimits } from '@hirebell/server/platform/http/rate-limit';
import { afterAll, expect, test, vi } from 'vitest';

import { createTestCompany, publishTestJob } from '../../support/factories';
import { startTestEnvironment } from '../../support/test-environment';
import { waitForIdleTasks } from '../../support/wait';

const environment = await startTestEnvironment({ dependencies: { boardCatalog: new Map() } });
const { context } = environment.server;
afterAll(() => environment.stop());

async function publishJobRow(owner) {
  return getJobRow(context, owner.company.id, (await publishTestJob(owner)).id);
}

// Calls made in one turn of the event loop form one batch.
function submitApplication(job, name, fields, callContext = context) {
  return receiveApplication(callContext, job, {
    name,
    email: `${name}@example.com`,
    sourceBoardId: 'hirebell',
    ...fields,
  });
}

test('one transaction stores a batch with several jobs, a duplicate and a walk-in', async () => {
  const owner = await createTestCompany(environment);
  const [firstJob, secondJob] = [await publishJobRow(owner), await publishJobRow(owner)];
  const batchContext = { ...context, database: context.database.withoutPlugins() };
  const startTransaction = vi.spyOn(batchContext.database, 'transaction');

  const applications = [
    [firstJob, 'ana'],
    [secondJob, 'ana'],
    [firstJob, 'ben'],
    [firstJob, 'ana', { coverLetter: 'Second letter' }],
    [firstJob, 'cy', { enteredByUserId: owner.user.id }],
  ];
  const results = await Promise.all(
    applications.map(([job, name, fields]) => submitApplication(job, name, fields, batchContext)),
  );
  expect(startTransaction).toHaveBeenCalledTimes(1);
  expect(results.map(({ isNew }) => isNew)).toEqual([true, true, true, false, true]);
  expect((await owner.api.get(`/applicants/${results[0].applicantId}`)).coverLetter).toBe('Second letter');

  for (const [job, total, unread] of [
    [firstJob, 3, 2],
    [secondJob, 1, 1],
  ]) {
    expect((await owner.api.get(`/jobs/${job.id}`)).applicantCount).toBe(total);
    expect(await owner.api.get(`/jobs/${job.id}/applicants/counts`)).toMatchObject({ total, unread });
  }
  await waitForIdleTasks(environment);
  const pushedIds = environment.pushService.sentPushes.flatMap(({ payload }) => payload.applicantId ?? []);
  expect(pushedIds.sort()).toEqual(
    results
      .slice(0, 3)
      .map(({ applicantId }) => applicantId)
      .sort(),
  );
});

test('an application that fails does not fail the others of its batch', async () => {
  const owner = await createTestCompany(environment);
  const job = await publishJobRow(owner);
  const outcomes = await Promise.allSettled([
    submitApplication(job, 'ana'),
    submitApplication({ ...job, id: randomUUID() }, 'ben'),
    submitApplication(job, 'cy', { name: 'x'.repeat(500) }),
    submitApplication(job, 'dee'),
  ]);
  expect(outcomes.map(({ reason }) => reason?.code)).toEqual([undefined, 'not_found', 'ER_DATA_TOO_LONG', undefined]);
  expect(await owner.api.get(`/jobs/${job.id}`)).toMatchObject({ applicantCount: 2, newApplicantCount: 2 });
});

test('consumeRateLimits counts new, existing and repeated subjects in order', async () => {
  const limit = { name: 'test', maxCount: 2, windowMs: 60_000 };
  const consumeHits = (...subjects) => consumeRateLimits(context, limit, subjects);
  expect(await consumeHits('a', 'b', 'a', 'a')).toEqual([true, true, true, false]);
  for (const newSubject of 'cdefgh') expect(await consumeHits(newSubject, 'a')).toEqual([true, false]);
  expect(await consumeHits('b', 'b')).toEqual([true, false]);
  await environment.advanceClock(1);
  expect(await consumeHits('a', 'b', 'b', 'b')).toEqual([true, true, true, false]);
});
