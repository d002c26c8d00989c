import { afterAll, expect, test } from 'vitest';

import { ApiClient } from '../../../dev/api-client';
import { startDevConsole } from '../../../dev/console/console-app';
import { seedCompetitors } from '../../../dev/seed/seed-competitors';
import { createScreenData } from '../../support/screen-data';
import { startTestEnvironment } from '../../support/test-environment';
import { waitUntil } from '../../support/wait';

const environment = await startTestEnvironment();
const { sessions, jobIds, applicant } = await createScreenData(environment);
const consoleApp = await startDevConsole(environment);
const devConsole = new ApiClient(consoleApp.listeningOrigin);
const owner = new ApiClient(environment.backendUrl, sessions.owner.token);
afterAll(() => Promise.all([consoleApp.close(), environment.stop()]));

test('the seeded café has a job in every status, and the page lists its live jobs and charges', async () => {
  const jobs = await Promise.all(Object.values(jobIds).map((jobId) => owner.get(`/jobs/${jobId}`)));
  expect(new Set(jobs.map(({ status }) => status))).toEqual(
    new Set(['draft', 'pending_payment', 'live', 'closed', 'expired']),
  );
  expect(await devConsole.get('/')).toMatch(/Barista, Larkspur Coffee.*\$64\.00/s);
  expect((await devConsole.get('/charges')).items.map(({ amount }) => amount)).toEqual([4900, 7400, 4900, 6400, 4900]);
});

test('the seeded café has a failed board, a check-up, a scheduled repost, a refund and the usual pay nearby', async () => {
  const { distributions, city } = await owner.get(`/jobs/${jobIds.underperforming}`);
  expect(city).toBe('Boulder');
  expect(distributions.filter(({ status }) => status === 'failed')).toHaveLength(1);
  expect((await owner.get('/action-items')).items.map(({ type }) => type)).toContain('performance_alert');
  expect((await owner.get(`/jobs/${jobIds.live}/scheduled-repost`)).scheduledRepost.expectedTotal).toBe(6400);
  expect((await owner.get('/billing/receipts')).items.flatMap(({ refunds }) => refunds)).toMatchObject([
    { amount: 2500 },
  ]);

  await seedCompetitors(environment);
  const nearbyPayPath = '/nearby-pay?title=Cashier&location=Denver, CO&payPeriod=hour&currency=USD';
  expect((await waitUntil(async () => (await owner.get(nearbyPayPath)).range)).companyCount).toBe(5);
});

test('POST /applicants returns the response of the gateway and causes a push', async () => {
  const { id } = await devConsole.post('/applicants', {
    jobId: jobIds.live,
    name: 'Ada Obi',
    email: 'ada@example.com',
  });
  await waitUntil(async () =>
    (await devConsole.get('/pushes')).items.some(({ payload }) => payload.applicantId === id),
  );
  expect((await devConsole.sendRequest('POST', '/applicants', { jobId: jobIds.expired })).status).toBe(410);
});

test('POST /mail/:id/reply adds an inbound message', async () => {
  const mail = (await devConsole.get('/mail')).items.findLast(({ to }) => to === applicant.email);
  await devConsole.post(`/mail/${mail.id}/reply`, { text: 'See you then.' });
  expect((await owner.get(`/applicants/${applicant.id}/messages`)).items[0]).toMatchObject({
    direction: 'in',
    body: 'See you then.',
  });
});

test('GET /feeds lists a working feed of each format', async () => {
  const { items } = await devConsole.get('/feeds');
  expect(items.map(({ feedFormat }) => feedFormat)).toEqual(['indeed', 'talent', 'adzuna', 'ziprecruiter']);
  for (const { url } of items) expect(await environment.api.get(url)).toContain(jobIds.live);
});

test('a rejecting board keeps its previous ad after an edit', async () => {
  await devConsole.put('/boards/apron-ladle', { responseMode: 'rejecting' });
  await owner.patch(`/jobs/${jobIds.live}`, { title: 'Head Barista' });
  await waitUntil(async () =>
    (await owner.get(`/jobs/${jobIds.live}`)).distributions.some(({ status }) => status === 'failed'),
  );
  expect((await devConsole.get('/boards/apron-ladle/jobs')).items).toMatchObject([
    { jobId: jobIds.live, title: 'Barista' },
  ]);
});

test('POST /clock/advance runs the expiry job', async () => {
  await owner.delete(`/jobs/${jobIds.live}/scheduled-repost`);
  await devConsole.post('/clock/advance', { durationHours: 720 });
  await waitUntil(async () => (await devConsole.get('/boards/apron-ladle/jobs')).items.length === 0);
  expect((await owner.get(`/jobs/${jobIds.live}`)).status).toBe('expired');
});
