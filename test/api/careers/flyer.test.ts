import { afterAll, beforeAll, expect, test } from 'vitest';

import { createTestCompany, createTestDraft, publishDraft, publishTestJob } from '../../support/factories';
import { createTestImage, uploadTestLogo } from '../../support/logo-factories';
import { fetchFlyer } from '../../support/pdf-page';
import { startTestEnvironment } from '../../support/test-environment';

let environment;

beforeAll(async () => {
  environment = await startTestEnvironment({ dependencies: { boardCatalog: new Map() } });
});
afterAll(() => environment.stop());

test('the QR code leads to the job with the flyer as its source, and later to the repost', async () => {
  const owner = await createTestCompany(environment);
  const job = await publishTestJob(owner, { title: 'Barista & Cashier - Part-time', payMin: 2550, payMax: 2550 });
  const { text, qrText } = await fetchFlyer(environment, owner, job);
  expect(text).toContain('We’re hiring Barista & Cashier - Part-time $25.50 an hour');
  expect(await fetch(qrText)).toMatchObject({ status: 200, url: `${job.publicUrl}?source=flyer` });

  await owner.api.post(`/jobs/${job.id}/close`);
  const repost = await publishDraft(owner, (await owner.api.post(`/jobs/${job.id}/repost`)).id);
  expect(await fetch(qrText)).toMatchObject({ status: 200, url: `${repost.publicUrl}?source=flyer` });
});

test.each(['Łukasz & Nguyễn', '李记 Noodle House', '서울 김밥', 'Ελλάδα Кафе', 'Java ☕ Stop'])(
  'the flyer has a glyph for every character of "%s"',
  async (name) => {
    const owner = await createTestCompany(environment, { name });
    expect((await fetchFlyer(environment, owner, await publishTestJob(owner))).text).toContain(name);
  },
);

test('a logo and the longest name, title and location fit on one page with a readable QR code', async () => {
  const owner = await createTestCompany(environment, { name: 'M'.repeat(80) });
  await uploadTestLogo(owner, await createTestImage({ background: '#ff0000' }).png().toBuffer());
  const job = await publishTestJob(owner, { title: 'W'.repeat(100), location: 'Denver '.repeat(28), payMin: 1e12 });

  const { pageCount, text, pixels, qrText } = await fetchFlyer(environment, owner, job);
  expect(pageCount).toBe(1);
  expect(text.replaceAll(' ', '')).toContain(job.title);
  expect(Buffer.from(pixels).includes(Buffer.from('ff0000ff'.repeat(20), 'hex'))).toBe(true);
  expect(qrText).toBe(`${job.shortUrl}?source=flyer`);
});

test('a bilingual flyer has its own wording and the facts in both languages, and the title once', async () => {
  const owner = await createTestCompany(environment);
  const job = await publishTestJob(owner, { title: 'Line Cook', payMin: 1800, payMax: 1800, schedule: ['mornings'] });
  const { pageCount, text, qrText } = await fetchFlyer(environment, owner, job, '?bilingual=true');
  expect(pageCount).toBe(1);
  expect(text).toMatch(/We’re hiring Estamos contratando Line Cook \$18 an hour .*Mornings \$18 por hora .*Mañanas/);
  expect(text).toContain('Escanea y postúlate en un minuto');
  expect(qrText).toBe(`${job.shortUrl}?source=flyer`);
});

test('a draft has no flyer, and another company gets 404', async () => {
  const [owner, otherOwner] = await Promise.all([createTestCompany(environment), createTestCompany(environment)]);
  const path = `/jobs/${(await createTestDraft(owner)).id}/flyer.pdf`;
  expect(await owner.api.sendRequest('GET', path)).toMatchObject({
    status: 409,
    body: { error: { code: 'job_not_live' } },
  });
  expect((await otherOwner.api.sendRequest('GET', path)).status).toBe(404);
});
