import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { createTestCompany, createTestEmail, publishTestJob } from '../../support/factories';
import { fetchPage, parseJsonLd, submitApplyForm } from '../../support/public-pages';
import { startTestEnvironment } from '../../support/test-environment';
import { waitForMail } from '../../support/wait';

const QUESTION_ID = randomUUID();
const SPANISH = { 'accept-language': 'es-MX,es;q=0.9,en;q=0.8' };

let environment;
let owner;
let job;

beforeAll(async () => {
  environment = await startTestEnvironment({ dependencies: { boardCatalog: new Map() } });
  owner = await createTestCompany(environment);
  job = await publishTestJob(owner, {
    title: 'Line Cook',
    employmentType: 'part_time',
    payMin: 1800,
    payMax: null,
    extraPay: ['tips', 'overtime'],
    schedule: ['evenings', 'weekends'],
    benefits: ['free_meals'],
    openingCount: 2,
    screeningQuestions: [
      { id: QUESTION_ID, type: 'yes_no', prompt: 'Can you work weekends?', options: [], required: true },
    ],
  });
});
afterAll(() => environment.stop());

test.each([
  ['es-419', '', 'es'],
  ['fr-CA,es;q=0.8,en;q=0.5', '', 'es'],
  ['en-US,en;q=0.9,es;q=0.8', '', 'en'],
  ['de', '', 'en'],
  [';;q=', '', 'en'],
  ['en-US', '?lang=es', 'es'],
  ['es-US', '?lang=en', 'en'],
  ['es-US', '?lang=xx', 'es'],
])('Accept-Language "%s" with the query "%s" gives a page in %s', async (header, query, expectedLanguage) => {
  const { html, headers } = await fetchPage(job.publicUrl + query, { headers: { 'accept-language': header } });
  expect(html).toContain(`<html lang="${expectedLanguage}">`);
  expect(headers.get('vary').toLowerCase().split(', ')).toEqual(
    expect.arrayContaining(['accept-language', 'accept-encoding']),
  );
});

test('the Spanish job page translates its labels and facts, and leaves the ad as written', async () => {
  const [english, spanish] = await Promise.all([
    fetchPage(job.publicUrl),
    fetchPage(job.publicUrl, { headers: SPANISH }),
  ]);
  for (const text of [
    'Desde $18 por hora más propinas y horas extra',
    'Tardes y fines de semana',
    'Comidas gratis',
    '2 vacantes',
    'Medio tiempo',
    'Line Cook',
    'Can you work weekends?',
  ])
    expect(spanish.html).toContain(text);
  expect(spanish.html).toMatch(/Fecha límite<\/dt><dd>\d+ de [a-z]{3}, \d+:\d\d [ap]\.m\./);
  expect(spanish.html).toMatch(/value="Yes"[^>]*>Sí</);
  expect(parseJsonLd(spanish.html)).toEqual(parseJsonLd(english.html));
  expect(spanish.headers.get('etag')).not.toBe(english.headers.get('etag'));
});

test('the switch keeps the source, and every link and redirect passes the language on without a cookie', async () => {
  expect((await fetchPage(`${job.publicUrl}?source=flyer`)).html).toContain('href="?source=flyer&amp;lang=es"');
  expect((await fetchPage(`${job.shortUrl}?lang=es`)).location).toBe(`${job.publicUrl}?source=link&lang=es`);
  const paths = ['/careers', `/careers/${owner.company.slug}`, '/unknown'].map((path) => environment.backendUrl + path);
  for (const url of [job.publicUrl, `${job.publicUrl}/applied`, ...paths]) {
    const { html, headers } = await fetchPage(`${url}?lang=es`);
    const links = html.match(/<a [^>]*href="\/[^"]*"/g);
    expect(links.filter((link) => !link.endsWith('lang=es"'))).toEqual([]);
    expect(html).not.toContain('undefined');
    expect(headers.has('set-cookie')).toBe(false);
  }
});

test('form errors are in the language of the page', async () => {
  const fields = { name: '', email: 'ana@', coverLetter: 'a'.repeat(10_002), resume: new File([], 'cv.pdf') };
  const { status, html } = await submitApplyForm(`${job.publicUrl}?lang=es`, fields);
  expect(status).toBe(400);
  expect([...html.matchAll(/class="field-error"[^>]*>([^<]+)/g)].map((match) => match[1])).toEqual([
    'Escribe tu nombre.',
    'Escribe un correo como nombre@example.com.',
    'Elige una respuesta.',
    'Ese archivo está vacío. Elígelo de nuevo o elige otro.',
    'Usa 10,000 caracteres como máximo. Tienes 2 de más.',
  ]);
  expect(html).toMatch(/action="[^"]*lang=es#status"/);
});

test('a Spanish application gets a Spanish confirmation', async () => {
  const email = createTestEmail();
  await submitApplyForm(job.publicUrl, { name: 'Ana Ruiz', email, [`answers.${QUESTION_ID}`]: 'Yes' }, SPANISH);
  const mail = await waitForMail(environment, email);
  expect(mail.subject).toBe(`Tu solicitud para Line Cook en ${owner.company.name}`);
  expect(mail.parsed.html).toContain('<html lang="es">');
});
