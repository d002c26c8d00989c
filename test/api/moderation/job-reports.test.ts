import { afterAll, beforeEach, expect, test } from 'vitest';

import { listMails, startBillingEnvironment } from '../../support/billing-environment';
import { createTestCompany, publishTestJob } from '../../support/factories';
import { runOperator } from '../../support/operator';
import { waitForIdleTasks, waitForMail } from '../../support/wait';

const environment = await startBillingEnvironment();
const { supportEmail, termsUrl, privacyUrl } = environment.server.context.settings;
const owner = await createTestCompany(environment);
afterAll(() => environment.stop());
beforeEach(() => environment.advanceClock(24));

function sendReport(job, fields, query = '') {
  return fetch(`${job.publicUrl}/report${query}`, { method: 'POST', body: new URLSearchParams(fields) });
}

async function listReports(job) {
  return (await runOperator(environment, 'list-reports')).filter(({ jobId }) => jobId === job.id);
}

test('a live or ended job page links to its report form, the terms and the privacy policy', async () => {
  const job = await publishTestJob(owner);
  const livePage = await (await fetch(job.publicUrl)).text();
  await owner.api.post(`/jobs/${job.id}/close`);
  for (const page of [livePage, await (await fetch(job.publicUrl)).text()])
    for (const text of [`${job.id}/report">Report this job`, termsUrl, privacyUrl]) expect(page).toContain(text);
  expect(await environment.api.get('/legal')).toEqual({ termsUrl, privacyUrl });
});

test('a report is stored and emailed to support', async () => {
  const job = await publishTestJob(owner, { title: 'Mystery Shopper' });
  const report = { reason: 'impersonation', details: 'They told me to call 303-555-0142.' };
  expect(await (await sendReport(job, { ...report, email: ' Ada@Example.com' })).text()).toContain(
    'Thanks for telling us',
  );
  expect(await listReports(job)).toMatchObject([{ ...report, reporterEmail: 'ada@example.com' }]);
  const { text, parsed } = await waitForMail(environment, supportEmail, /Mystery Shopper/);
  for (const expectedText of [report.details, job.id]) expect(text).toContain(expectedText);
  expect(parsed.replyTo.text).toBe('ada@example.com');
});

test('an invalid report keeps its text, and shows each error in the page’s language', async () => {
  const job = await publishTestJob(owner);
  const response = await sendReport(job, { details: '<b>Piden dinero</b>', email: 'ada' }, '?lang=es');
  const page = await response.text();
  expect(response.status).toBe(400);
  for (const text of ['&lt;b&gt;Piden dinero', 'Elige cuál', 'Revisa este correo']) expect(page).toContain(text);
  expect(await listReports(job)).toEqual([]);
});

test('one address stores 10 reports a day, and one job causes 5 emails', async () => {
  const job = await publishTestJob(owner, { title: 'Flooded Job' });
  const responses = await Promise.all(Array.from({ length: 15 }, () => sendReport(job, { reason: 'scam' })));
  expect(responses.filter(({ status }) => status === 429)).toHaveLength(5);
  expect(await listReports(job)).toHaveLength(10);
  await waitForIdleTasks(environment);
  expect(listMails(environment, supportEmail, /Flooded Job/)).toHaveLength(5);
});
