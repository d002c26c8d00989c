import { afterAll, expect, test } from 'vitest';

import { createTestCompany, createTestDraft, publishTestJob } from '../../support/factories';
import { startTestEnvironment } from '../../support/test-environment';

const environment = await startTestEnvironment({ dependencies: { boardCatalog: new Map() } });
const [owner, lastOwner, ...otherOwners] = await Promise.all(
  Array.from({ length: 6 }, () => createTestCompany(environment)),
);
afterAll(() => environment.stop());

async function fetchRange(query = {}) {
  const parameters = { title: 'Dishwasher', location: 'Denver, CO', payPeriod: 'hour', currency: 'USD', ...query };
  return (await owner.api.get(`/nearby-pay?${new URLSearchParams(parameters)}`)).range;
}

test('GET /nearby-pay gives the usual range only while five other companies advertise the role nearby', async () => {
  const comparableAds = [
    { title: 'Dishwasher', payMin: 175, payMax: 175 },
    { title: 'Dish Washers (Part-time)', payMin: 1800, payMax: 2000, location: 'Aurora, CO' },
    { title: 'Weekend Dishwasher - Downtown', payMin: 1900 },
    { title: 'Now hiring: DISHWASHER', payMin: 1950, payMax: 220_000 },
  ];
  for (const [index, fields] of comparableAds.entries()) await publishTestJob(otherOwners[index], fields);

  const ad = { title: 'Dishwasher', payMin: 2000, payMax: 2200 };
  await publishTestJob(owner, ad);
  await publishTestJob(otherOwners[1], comparableAds[1]);
  await createTestDraft(lastOwner, ad);
  for (const difference of [
    { title: 'Dishwasher Repair Technician' },
    { location: 'Colorado Springs, CO' },
    { payPeriod: 'day' },
    { currency: 'CAD' },
    { payMin: null, payMax: null },
  ])
    await publishTestJob(lastOwner, { ...ad, ...difference });
  expect(await fetchRange()).toBeNull();

  const fifthOwner = await createTestCompany(environment);
  const fifthJob = await publishTestJob(fifthOwner, ad);
  const expected = { payMin: 1800, payMax: 2200, payPeriod: 'hour', currency: 'USD', companyCount: 5 };
  expect(await fetchRange()).toEqual(expected);
  expect(await fetchRange({ title: 'Evening dish washer', location: 'Lakewood' })).toEqual(expected);
  for (const query of [{ title: 'Barista' }, { title: '' }, { location: 'Chicago' }, { location: 'Texas' }])
    expect(await fetchRange(query)).toBeNull();

  await fifthOwner.api.post(`/jobs/${fifthJob.id}/close`);
  expect(await fetchRange()).toBeNull();
});

test('GET /nearby-pay compares synonyms of a role, but not other ranks', async () => {
  const titles = ['Restaurant Server', 'Waiter', 'Waiter/Waitress', 'Weekend Servers', 'Waitstaff'];
  for (const [index, account] of [lastOwner, ...otherOwners].entries())
    await publishTestJob(account, { title: titles[index], payMin: 1600, payMax: 1700 });

  for (const title of ['Server', 'Waitress'])
    expect(await fetchRange({ title })).toMatchObject({ payMin: 1600, payMax: 1700, companyCount: 5 });
  expect(await fetchRange({ title: 'Server Assistant' })).toBeNull();
});
