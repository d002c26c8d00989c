import { randomUUID } from 'node:crypto';

import { formatDate } from '@hirebell/contracts/dates';
import { JOBS_PER_SITEMAP } from '@hirebell/server/modules/careers/sitemap';
import { SaxesParser } from 'saxes';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import {
  createTestCompany,
  createTestDraft,
  publishDraft,
  publishTestJob,
  VALID_JOB_FIELDS,
} from '../../support/factories';
import { insertJobCopies } from '../../support/job-copies';
import { fetchPage, parseJsonLd, submitApplyForm } from '../../support/public-pages';
import { startAdditionalBackend, startTestEnvironment } from '../../support/test-environment';

const FEED_BOARD = {
  id: 'town-crier',
  name: 'Town Crier',
  premium: false,
  price: 0,
  audience: null,
  delivery: 'feed',
  secret: 'town-crier-secret',
};
const backendOptions = { dependencies: { boardCatalog: new Map([[FEED_BOARD.id, FEED_BOARD]]) } };

let environment;
let owner;

beforeAll(async () => {
  environment = await startTestEnvironment(backendOptions);
  owner = await createTestCompany(environment);
});
afterAll(() => environment.stop());

async function closeAndRepost(job) {
  await owner.api.post(`/jobs/${job.id}/close`);
  return owner.api.post(`/jobs/${job.id}/repost`);
}

describe('content', () => {
  test('the page has JobPosting JSON-LD and Open Graph tags', async () => {
    const job = await publishTestJob(owner, { employmentType: 'contract', payMin: 1800, payMax: 2550 });
    const { html } = await fetchPage(`${job.publicUrl}?source=share`);

    expect(parseJsonLd(html)).toMatchObject({
      '@type': 'JobPosting',
      title: 'Morning Barista',
      datePosted: job.postedAt,
      validThrough: job.expiresAt,
      employmentType: 'CONTRACTOR',
      hiringOrganization: { name: 'Larkspur Coffee', sameAs: owner.company.publicUrl },
      jobLocation: { address: { addressLocality: 'Denver', postalCode: '80202', addressCountry: 'US' } },
      baseSalary: { currency: 'USD', value: { minValue: 18, maxValue: 25.5, unitText: 'HOUR' } },
    });
    expect(html).toContain('$18.00 – $25.50 an hour');
    expect(html).toContain(`<link rel="canonical" href="${job.publicUrl}">`);
    expect(html).toContain('<meta property="og:title" content="Morning Barista at Larkspur Coffee">');
    const previewImage = await fetch(/og:image" content="([^"]+)/.exec(html)[1]);
    expect(previewImage.headers.get('content-type')).toBe('image/png');
  });

  test('a remote job paid in JPY is TELECOMMUTE with one salary value', async () => {
    const job = await publishTestJob(owner, { remote: true, currency: 'JPY', payMin: 1200, payMax: 1200 });
    expect(parseJsonLd((await fetchPage(job.publicUrl)).html)).toMatchObject({
      jobLocationType: 'TELECOMMUTE',
      applicantLocationRequirements: { name: 'US' },
      baseSalary: { currency: 'JPY', value: { value: 1200 } },
    });
  });

  test('a title is escaped exactly once', async () => {
    const job = await publishTestJob(owner, { title: 'Barista & Cashier - Part-time' });
    for (const url of [job.publicUrl, owner.company.publicUrl, `${environment.backendUrl}/careers`]) {
      const { html } = await fetchPage(url);
      expect(html).toContain('>Barista &amp; Cashier - Part-time<');
      expect(html).not.toContain('&amp;amp;');
    }
    expect(parseJsonLd((await fetchPage(job.publicUrl)).html).title).toBe('Barista & Cashier - Part-time');
  });

  test('a description keeps pasted bullets, emoji and markup characters as text', async () => {
    const pastedText = 'Duties:\r\n•\tOpen at 6\r\n•\tPull shots\r\n\r\nPerks\v<b> </script> ]]>\nJoin us 😂';
    const job = await publishTestJob(owner, { description: `${VALID_JOB_FIELDS.description}\n\n${pastedText}` });
    const { html } = await fetchPage(job.publicUrl);

    const expectedHtml =
      '<h2>Duties:</h2><ul><li>Open at 6</li><li>Pull shots</li></ul>' +
      '<p>Perks<br>&lt;b&gt; &lt;/script&gt; ]]&gt;<br>Join us 😂</p>';
    expect(html).toContain(expectedHtml);
    expect(parseJsonLd(html).description).toContain(expectedHtml);
  });

  test('a title cannot end the JSON-LD element or an attribute', async () => {
    const title = 'Cook "</script><b>';
    const { html } = await fetchPage((await publishTestJob(owner, { title })).publicUrl);
    expect(parseJsonLd(html).title).toBe(title);
    expect(html).not.toContain('<b>');
  });
});

describe('links', () => {
  test('a draft, an unknown id and a malformed path answer with the HTML 404 page', async () => {
    const draft = await createTestDraft(owner);
    const paths = ['/careers/unknown', '/careers/café', `/careers/a/${randomUUID()}`, '/careers/a/b', '/j/é', '/x/y'];
    for (const url of [draft.publicUrl, draft.shortUrl, ...paths.map((path) => environment.backendUrl + path)])
      expect(await fetchPage(url), url).toMatchObject({ status: 404, html: expect.stringContaining('can’t find') });
    expect((await environment.api.sendRequest('GET', '/x/y')).body.error.code).toBe('not_found');
  });

  test('a link that was typed by hand reaches its page', async () => {
    const job = await publishTestJob(owner);
    const getFinalUrl = async (url) => (await fetch(url, { headers: { accept: 'text/html' } })).url;

    for (const url of [job.shortUrl, job.shortUrl.toUpperCase(), `${job.shortUrl}/`, `${job.shortUrl}.`])
      expect(await getFinalUrl(url)).toBe(`${job.publicUrl}?source=link`);
    expect(await getFinalUrl(`${environment.backendUrl}/careers/other-slug/${job.id}`)).toBe(job.publicUrl);
    expect(await getFinalUrl(`${owner.company.publicUrl}/`)).toBe(owner.company.publicUrl);
    expect(await getFinalUrl(environment.backendUrl)).toBe(`${environment.backendUrl}/careers`);
  });

  test('the links of an ended job lead to the live round, however many rounds later', async () => {
    const firstRound = await publishTestJob(owner);
    const secondDraft = await closeAndRepost(firstRound);
    expect((await fetchPage(firstRound.publicUrl)).status).toBe(410);

    const thirdDraft = await closeAndRepost(await publishDraft(owner, secondDraft.id));
    const thirdRound = await publishDraft(owner, thirdDraft.id);
    expect(await fetchPage(firstRound.publicUrl)).toMatchObject({ status: 302, location: thirdRound.publicUrl });
    expect(await fetchPage(`${firstRound.shortUrl}?source=flyer`)).toMatchObject({
      status: 302,
      location: `${thirdRound.publicUrl}?source=flyer`,
    });
  });

  test('the first round’s flyer shows the title and end date of the last round', async () => {
    const firstRound = await publishTestJob(owner);
    const secondRound = await publishDraft(owner, (await closeAndRepost(firstRound)).id);
    const { id } = await closeAndRepost(secondRound);
    await owner.api.put(`/jobs/${id}`, { title: 'Evening Barista' });
    await publishDraft(owner, id);
    await environment.advanceClock(72);
    const { closedAt } = await owner.api.post(`/jobs/${id}/close`);

    const { status, html } = await fetchPage(`${firstRound.shortUrl}?source=flyer`, { redirect: 'follow' });
    expect(status).toBe(410);
    expect(html).toContain('Closed: Evening Barista');
    expect(html).toContain(`This job closed on ${formatDate(closedAt, owner.company.timeZone)}`);
    expect((await fetchPage(`${firstRound.publicUrl}?source=flyer`)).html).toBe(html);
  });

  test('after applying and on an ended ad, the main links lead to the company’s own jobs', async () => {
    const shopOwner = await createTestCompany(environment, { name: 'Petal Shop' });
    const job = await publishTestJob(shopOwner, { title: 'Florist' });
    const listMainLinks = async (url) =>
      [...(await fetchPage(url)).html.matchAll(/(?:<h3><a|<a class="button") href="([^"]+)/g)].map(
        ([, path]) => environment.backendUrl + path,
      );
    expect(await listMainLinks(`${job.publicUrl}/applied`)).toEqual([]);

    const otherJob = await publishTestJob(shopOwner, { title: 'Delivery Driver' });
    expect(await listMainLinks(`${job.publicUrl}/applied`)).toEqual([otherJob.publicUrl, shopOwner.company.publicUrl]);
    await shopOwner.api.post(`/jobs/${job.id}/close`);
    expect(await listMainLinks(job.publicUrl)).toEqual([otherJob.publicUrl, shopOwner.company.publicUrl]);
  });

  test('the sitemap lists live jobs with the time of their last edit', async () => {
    const [liveJob, closedJob] = [await publishTestJob(owner), await publishTestJob(owner)];
    await owner.api.post(`/jobs/${closedJob.id}/close`);
    const { updatedAt } = await owner.api.patch(`/jobs/${liveJob.id}`, { title: 'Weekend Barista' });

    const sitemapUrl = /^Sitemap: (.+)$/m.exec(await environment.api.get('/robots.txt'))[1];
    const texts = [];
    const parser = new SaxesParser();
    parser.on('text', (text) => text.trim() && texts.push(text));
    parser.write(await environment.api.get(sitemapUrl)).close();
    expect(texts[texts.indexOf(liveJob.publicUrl) + 1]).toBe(updatedAt);
    expect(texts).toContain(owner.company.publicUrl);
    expect(texts).not.toContain(closedJob.publicUrl);
  });
});

test('a sitemap of several pages has an index, and lists each live job once', async () => {
  const sitemapOwner = await createTestCompany(environment);
  const job = await publishTestJob(sitemapOwner);
  const copies = await insertJobCopies(environment.server.context.database, job.id, JOBS_PER_SITEMAP);
  const listLocations = async (url) =>
    [...(await environment.api.get(url)).matchAll(/<loc>(.+?)<\/loc>/g)].map(([, location]) => location);

  const pageUrls = await listLocations('/sitemap.xml');
  expect(pageUrls).toEqual([1, 2].map((page) => `${environment.backendUrl}/sitemap.xml?page=${page}`));
  const urlPrefix = `${sitemapOwner.company.publicUrl}/`;
  const jobUrls = (await Promise.all(pageUrls.map(listLocations))).flat().filter((url) => url.startsWith(urlPrefix));
  expect(jobUrls.sort()).toEqual([job, ...copies].map(({ id }) => urlPrefix + id).sort());
  await sitemapOwner.api.delete('/company', { password: sitemapOwner.password });
});

test('page views are counted per source, without crawlers, link previews, prefetches and the company’s own', async () => {
  const job = await publishTestJob(owner);
  const url = job.publicUrl;
  const sources = ['', 'flyer', 'flyer', 'share', 'link', FEED_BOARD.id, 'unknown-é', 'walk-in'];
  await Promise.all(sources.map((source) => fetchPage(`${url}?source=${source}`)));
  for (const userAgent of ['Mozilla/5.0 (compatible; Googlebot/2.1)', 'facebookexternalhit/1.1', 'WhatsApp/2.24.1 A'])
    await fetchPage(url, { headers: { 'user-agent': userAgent } });
  await fetchPage(url, { headers: { 'sec-purpose': 'prefetch' } });
  await fetchPage(url, { method: 'HEAD' });
  await fetchPage(`${url}?preview=1`);

  const { database } = environment.server.context;
  const rows = await database.selectFrom('page_views').selectAll().where('jobId', '=', job.id).execute();
  expect(Object.fromEntries(rows.map((row) => [row.sourceId, row.viewCount]))).toEqual({
    hirebell: 3,
    flyer: 2,
    share: 1,
    link: 1,
    [FEED_BOARD.id]: 1,
  });
});

describe('freshness', () => {
  test('another instance serves an edit, a company rename and a close on the next request', async () => {
    const otherOwner = await createTestCompany(environment);
    const job = await publishTestJob(otherOwner);
    const openJob = await publishTestJob(otherOwner, { title: 'Pastry Baker' });
    const instance = await startAdditionalBackend(environment, backendOptions);
    onTestFinished(() => instance.stop());
    const url = instance.url + new URL(job.publicUrl).pathname;
    expect((await fetchPage(url)).html).toContain('Morning Barista at Larkspur Coffee');

    await otherOwner.api.patch(`/jobs/${job.id}`, { title: 'Head Barista' });
    expect((await fetchPage(url)).html).toContain('Head Barista at Larkspur Coffee');
    await otherOwner.api.patch('/company', { name: 'Juniper Coffee' });
    expect((await fetchPage(url)).html).toContain('Head Barista at Juniper Coffee');

    await otherOwner.api.post(`/jobs/${job.id}/close`);
    const { status, html } = await fetchPage(url);
    expect(status).toBe(410);
    expect(html).toContain(`href="${new URL(otherOwner.company.publicUrl).pathname}"`);
    expect(html).toContain(`href="${new URL(openJob.publicUrl).pathname}"`);
  });

  test('an application is accepted one minute before expiry and refused one minute after it', async () => {
    environment.clock.freezeTime(new Date('2027-07-15T02:30:00Z'));
    const denverOwner = await createTestCompany(environment);
    const job = await publishTestJob(denverOwner);

    environment.clock.freezeTime(new Date('2027-08-14T02:29:00Z'));
    expect((await fetchPage(job.publicUrl)).html).toContain('Aug 13, 8:30 PM');
    expect((await submitApplyForm(job.publicUrl, { name: 'Sam', email: 'sam@example.com' })).status).toBe(303);

    environment.clock.freezeTime(new Date('2027-08-14T02:31:00Z'));
    const lateFields = { name: 'Ana', email: 'ana@example.com', coverLetter: 'I can start Monday.' };
    const [closedPage, lateResponse] = [
      await fetchPage(job.publicUrl),
      await submitApplyForm(job.publicUrl, lateFields),
    ];
    for (const { status, html } of [closedPage, lateResponse]) {
      expect(status).toBe(410);
      expect(html).toContain('This job closed on Aug 13, 2027');
      expect(html).not.toContain('<form');
      expect(parseJsonLd(html)).toBeUndefined();
    }
    expect(lateResponse.html).toContain(lateFields.coverLetter);
    expect((await denverOwner.api.get(`/jobs/${job.id}`)).applicantCount).toBe(1);
    for (const path of ['/careers', '/careers?q=barista', '/sitemap.xml', denverOwner.company.publicUrl])
      expect(await environment.api.get(path)).not.toContain(job.id);
  });
});
