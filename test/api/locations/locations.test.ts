import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import {
  createTestCompany,
  createTestDraft,
  createTestUser,
  publishDraft,
  publishTestJob,
} from '../../support/factories';
import { listJobTitles } from '../../support/public-pages';
import { startTestEnvironment } from '../../support/test-environment';

let environment;
let owner;

beforeAll(async () => {
  environment = await startTestEnvironment({ dependencies: { boardCatalog: new Map() } });
  owner = await createTestCompany(environment);
});
afterAll(() => environment.stop());

async function listSuggestions({ api }, query) {
  return (await api.get(`/locations/suggestions?${new URLSearchParams(query)}`)).items.map(({ label }) => label);
}

function searchTitlesNear(location) {
  return listJobTitles(`${environment.backendUrl}/careers?${new URLSearchParams({ location })}`);
}

describe('lookup routes', () => {
  test('a location is resolved for the caller’s company', async () => {
    expect(await owner.api.get('/locations/resolve?text=Aurora or remote')).toEqual({
      city: 'Aurora',
      region: 'CO',
      country: 'US',
      coordinates: { latitude: expect.closeTo(39.73, 1), longitude: expect.closeTo(-104.83, 1) },
      isRemote: true,
      isFound: true,
      unlistedTown: null,
      choices: [],
    });
  });

  test.each([
    ['bou', 'Boulder, CO'],
    ['Chic', 'Chicago, IL'],
    ['Aurora, I', 'Aurora, IL'],
    ['ft col', 'Fort Collins, CO'],
    ['Paris fr', 'Paris, France'],
    ['Toronto, on', 'Toronto, ON, Canada'],
    ['80302', 'Boulder, CO'],
  ])('the first suggestion for %j is %j, which resolves to the same city', async (text, label) => {
    const [{ city, region, country, ...suggestion }] = (await owner.api.get(`/locations/suggestions?text=${text}`))
      .items;
    expect(suggestion.label).toBe(label);
    expect(await owner.api.get(`/locations/resolve?text=${label}`)).toMatchObject({ city, region, country });
  });

  test('the company’s own earlier locations come first, once each', async () => {
    const shopOwner = await createTestCompany(environment);
    for (const location of ['Golden - Main Store', 'Golden - Main Store', 'Arvada'])
      await publishTestJob(shopOwner, { location });
    await createTestDraft(shopOwner, { location: 'Gol' });

    expect(await listSuggestions(shopOwner, {})).toEqual(['Arvada', 'Golden - Main Store']);
    expect((await listSuggestions(shopOwner, { text: 'gol' })).slice(0, 2)).toEqual([
      'Golden - Main Store',
      'Golden, CO',
    ]);
    expect(await listSuggestions(owner, { text: 'gol' })).not.toContain('Golden - Main Store');
  });

  test('a user without a company gets suggestions and the city of a ZIP code', async () => {
    const user = await createTestUser(environment);
    expect((await listSuggestions(user, { text: 'denv' }))[0]).toBe('Denver, CO');
    expect((await listSuggestions(user, { text: 'leeds', country: 'GB' }))[0]).toBe('Leeds, United Kingdom');
    expect(await user.api.get('/locations/postcode?postcode=02108-1234')).toMatchObject({
      city: 'Boston',
      region: 'MA',
    });
    expect((await user.api.sendRequest('GET', '/locations/postcode?postcode=00000')).status).toBe(404);
  });
});

describe('jobs', () => {
  test.each([
    [{ location: 'Boulder - Main Store' }, { city: 'Boulder', region: 'CO', remote: false }],
    [{ location: 'Remote' }, { city: 'Denver', region: 'CO', remote: true }],
    [{ location: 'Remote', remote: false }, { remote: false }],
    [{ location: 'Smallville' }, { city: 'Denver', region: 'CO' }],
    [
      { location: 'Smallville, KS', city: 'Smallville' },
      { city: 'Smallville', region: 'KS' },
    ],
  ])('a draft with %j has %j', async (fields, expected) => {
    const { id } = await createTestDraft(owner, fields);
    expect(await owner.api.put(`/jobs/${id}`, { title: 'Baker', location: fields.location })).toMatchObject(expected);
  });

  test('the coordinates follow a changed location, a repost, and the ZIP code of an unlisted town', async () => {
    const { id } = await createTestDraft(owner, { title: 'Welder' });
    await owner.api.put(`/jobs/${id}`, { location: 'Tacoma, WA' });
    await publishDraft(owner, id);
    await owner.api.post(`/jobs/${id}/close`);
    await publishDraft(owner, (await owner.api.post(`/jobs/${id}/repost`)).id);
    await publishTestJob(owner, { title: 'Roofer', location: 'Smallville, WA 98004', city: 'Smallville' });
    expect(await searchTitlesNear('Seattle')).toEqual(['Roofer', 'Welder']);
  });

  test('the scheduled job locates a job that was stored without coordinates, and changes nothing else', async () => {
    const { database } = environment.server.context;
    const job = await publishTestJob(owner, { title: 'Florist', location: 'Tucson - Main Store', city: 'Main Store' });
    await database.updateTable('jobs').set({ latitude: null, longitude: null }).execute();
    await database.updateTable('job_search_terms').set({ latitude: null, longitude: null }).execute();
    expect(await searchTitlesNear('85701')).toEqual([]);

    await environment.server.runScheduledJobs();
    expect(await searchTitlesNear('85701')).toEqual(['Florist']);
    expect(await owner.api.get(`/jobs/${job.id}`)).toEqual(job);
  });
});

describe('companies', () => {
  const createCompany = (fields) => createTestCompany(environment, { card: null, region: undefined, ...fields });

  test.each([
    [{ city: 'Denver, CO' }, 'Denver', 'CO'],
    [{ city: 'Denver 80202', postcode: '80202' }, 'Denver', 'CO'],
    [{ city: 'denver', region: '' }, 'Denver', 'CO'],
    [{ city: 'Winston-Salem North Carolina', postcode: '00000' }, 'Winston-Salem', 'NC'],
    [{ city: 'Lakewood', postcode: '80226' }, 'Lakewood', 'CO'],
    [{ city: 'Port Washington', postcode: '11050' }, 'Port Washington', 'NY'],
    [{ city: 'Smallville', postcode: '67524' }, 'Smallville', 'KS'],
    [{ city: 'München', postcode: '80331', country: 'DE' }, 'München', null],
  ])('a company created with %j is in %s, %s', async (fields, city, region) => {
    expect((await createCompany(fields)).company).toMatchObject({ city, region });
  });

  test.each([
    ['Denver', { postcode: '78701' }, 'Austin', 'TX'],
    ['Denver', { city: 'Denver', region: 'CO', postcode: '78701' }, 'Austin', 'TX'],
    ['Denver', { city: 'Rollingwood', region: 'CO', postcode: '78746' }, 'Rollingwood', 'TX'],
    ['Denver', { postcode: '80302' }, 'Boulder', 'CO'],
    ['Lakewood', { postcode: '80226' }, 'Lakewood', 'CO'],
    ['Lakewood', { name: 'Juniper Coffee' }, 'Lakewood', 'CO'],
  ])('a company in %s that is updated with %j is in %s, %s', async (previousCity, changes, city, region) => {
    const { api } = await createCompany({ city: previousCity });
    expect(await api.patch('/company', changes)).toMatchObject({ city, region });
  });
});
