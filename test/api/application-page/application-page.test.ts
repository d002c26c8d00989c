import { randomBytes, randomUUID } from 'node:crypto';

import { MAX_RESUME_BYTES } from '@hirebell/contracts/applicants';
import { MAX_CERTIFICATE_COUNT } from '@hirebell/contracts/candidate-changes';
import { findBookingUrl } from '@hirebell/server/modules/application-links/index';
import { CHANGE_LIMIT } from '@hirebell/server/modules/application-page/page-forms';
import { consumeRateLimit } from '@hirebell/server/platform/http/rate-limit';
import { createLogger } from '@hirebell/server/platform/logger';
import { strFromU8, unzipSync } from 'fflate';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';

import { createReplyHeaders, deliverInboundMail, replyToMail } from '../../../dev/mail-reply';
import { createTestApplicant } from '../../support/applicant-factories';
import { createTestCompany, createTestEmail, publishTestJob } from '../../support/factories';
import { bookTestInterview, createStartTimes, inviteTestApplicants } from '../../support/interview-factories';
import { createBulkRequest, listThread, postTestMessage } from '../../support/message-factories';
import { applyOperatorCommand } from '../../support/operator';
import { extractApplicationUrl, fetchPage, submitApplyForm } from '../../support/public-pages';
import { listTablesContaining } from '../../support/table-scan';
import { startTestEnvironment } from '../../support/test-environment';
import { waitForIdleTasks } from '../../support/wait';

const SPANISH = { 'accept-language': 'es-MX' };

const logLines = [];
let environment;
let owner;
let job;
let applicant;
let url;

async function getLatestMail(to = applicant.email) {
  await waitForIdleTasks(environment);
  return environment.smtpSink.mails.findLast((mail) => mail.to === to);
}

function submitApplication(fields = {}, headers = {}) {
  return submitApplyForm(
    job.publicUrl,
    { name: 'Ana Ruiz', email: applicant.email, phone: '303 555 0100', ...fields },
    headers,
  );
}

function postForm(formName, fields = {}, pageUrl = url) {
  return submitApplyForm(`${pageUrl}/${formName}`, { ...fields, unused: '' });
}

function postBooking(startTime, pageUrl = url, headers = {}) {
  return fetchPage(`${pageUrl}/interview`, { method: 'POST', headers, body: new URLSearchParams({ startTime }) });
}

function getApplicant() {
  return owner.api.get(`/applicants/${applicant.id}`);
}

function listFreeTimes({ html }) {
  return [...html.matchAll(/name="startTime" value="([^"]+)/g)].map((match) => match[1]);
}

async function countDocuments() {
  const { database } = environment.server.context;
  return (await database.selectFrom('documents').select('id').where('companyId', '=', owner.company.id).execute())
    .length;
}

beforeAll(async () => {
  const logger = createLogger('trace', { write: (line) => logLines.push(line) });
  environment = await startTestEnvironment({ dependencies: { boardCatalog: new Map(), logger } });
});
beforeEach(async () => {
  owner = await createTestCompany(environment, { timeZone: 'America/Los_Angeles' });
  job = await publishTestJob(owner);
  applicant = { email: createTestEmail(), jobId: job.id };
  await submitApplication();
  applicant.id = (await owner.api.get(`/jobs/${job.id}/applicants`)).items[0].id;
  url = extractApplicationUrl(await getLatestMail());
});
afterAll(() => environment.stop());

describe('the page', () => {
  test('shows receipt and whether the job is open, and is the same whatever the team records', async () => {
    const readPage = async () => (await fetchPage(url)).html.replace(/name="formId" value="[^"]+/, '');
    const html = await readPage();
    expect(html).toMatch(/Received<.*>Open</s);
    await owner.api.patch(`/applicants/${applicant.id}`, { stage: 'rejected' });
    await owner.api.put(`/applicants/${applicant.id}/rating`, { stars: 1 });
    await owner.api.post(`/applicants/${applicant.id}/notes`, { id: randomUUID(), body: 'Too slow' });
    expect(await readPage()).toBe(html);

    await owner.api.post(`/jobs/${job.id}/close`);
    expect(await readPage()).toContain('Closed to new applications');
  });

  test('is never cached, indexed, logged or sent as a referrer', async () => {
    const responses = [
      await fetchPage(url),
      await fetchPage(`${url}x`),
      await postForm('phone'),
      await postForm('withdrawal'),
      await fetchPage(`${url}/phone?lang=es`),
    ];
    expect(responses.map(({ status }) => status)).toEqual([200, 404, 400, 303, 303]);
    for (const { headers } of responses)
      expect(Object.fromEntries(headers)).toMatchObject({
        'cache-control': 'no-store',
        'x-robots-tag': 'noindex, nofollow',
        'referrer-policy': 'no-referrer',
      });
    expect(logLines.join()).toContain('/applications/:token');
    expect(logLines.join()).not.toContain(url.slice(-20));
  });

  test.each([
    ['deletion', () => owner.api.delete(`/applicants/${applicant.id}`)],
    ['a corrected email address', () => owner.api.patch(`/applicants/${applicant.id}`, { email: createTestEmail() })],
  ])('is gone after %s', async (_cause, revokeLink) => {
    await revokeLink();
    expect(await fetchPage(url)).toMatchObject({ status: 404, html: expect.stringContaining('no longer works') });
    expect((await postForm('withdrawal')).status).toBe(404);
  });
});

describe('changes', () => {
  test('the team sees each one once, however often its form is sent', async () => {
    const { submittedAt } = await getApplicant();
    for (const [formName, fields] of [
      ['phone', { phone: '303.555.0177' }],
      ['resume', { file: new File(['Forklift driver'], 'new.txt') }],
      ['certificate', { file: new File(['Food handler'], '<b>card.txt') }],
    ]) {
      const responses = await Promise.all([postForm(formName, fields), postForm(formName, fields)]);
      expect(responses.map(({ status }) => status)).toEqual([303, 303]);
    }
    await owner.api.put(`/applicants/${applicant.id}/read`, { appliedUntil: submittedAt });

    const detail = await getApplicant();
    expect(detail).toMatchObject({
      unread: true,
      phone: '+13035550177',
      resume: { fileName: 'new.txt' },
      candidateChanges: [{ type: 'certificate' }, { type: 'resume' }, { type: 'phone' }],
      earlierSubmissions: [{ resume: null }, { phone: '+13035550100' }],
    });
    expect(await (await fetch(detail.candidateChanges[0].certificate.fileUrl)).text()).toBe('Food handler');
    expect(await countDocuments()).toBe(2);
    expect((await fetchPage(url)).html).toContain('&lt;b&gt;card.txt');
    await waitForIdleTasks(environment);
    for (const search of ['5550177', 'forklift'])
      expect((await owner.api.get(`/jobs/${job.id}/applicants?search=${search}`)).items).toHaveLength(1);
  });

  test('bad and over-limit input is named, stores nothing, and keeps the typed text', async () => {
    for (const [formName, fields, status, expectedText] of [
      ['phone', { phone: '555' }, 400, /value="555".*with its area code/s],
      ['resume', {}, 400, /Choose a file first/],
      ['resume', { file: new File([], 'cv.pdf') }, 400, /That file is empty/],
      ['certificate', { file: new File([Buffer.alloc(MAX_RESUME_BYTES + 1)], 'a.pdf') }, 413, /over 10 MB/],
      ['message', { body: 'a'.repeat(5001) }, 400, /a{5001}.*1 too many/s],
    ])
      expect(await postForm(formName, fields)).toMatchObject({ status, html: expect.stringMatching(expectedText) });

    await consumeRateLimit(environment.server.context, CHANGE_LIMIT, applicant.id, CHANGE_LIMIT.maxCount);
    expect(await postForm('message', { body: 'Keep me' })).toMatchObject({
      status: 429,
      html: expect.stringContaining('>Keep me<'),
    });
    expect((await getApplicant()).candidateChanges).toEqual([]);
    expect(await listThread(owner, applicant)).toEqual([]);
  });

  test('certificates are limited in number, exported, and erased with the applicant', async () => {
    const addCertificate = () => postForm('certificate', { file: new File([randomBytes(50)], 'card.pdf') });
    for (let index = 0; index < MAX_CERTIFICATE_COUNT; index += 1) await addCertificate();
    expect((await addCertificate()).status).toBe(409);
    await postForm('withdrawal');

    const response = await fetch((await owner.api.post('/company/export')).url);
    const entries = unzipSync(new Uint8Array(await response.arrayBuffer()));
    const findEntry = (suffix) => entries[Object.keys(entries).find((path) => path.endsWith(suffix))];
    const [record] = JSON.parse(strFromU8(findEntry('applicants.json')));
    expect(record).toMatchObject({ language: 'en', withdrawnAt: expect.any(String) });
    expect(findEntry(record.candidateChanges[1].certificate.path)).toHaveLength(50);

    expect(await countDocuments()).toBe(MAX_CERTIFICATE_COUNT);
    await owner.api.delete(`/applicants/${applicant.id}`);
    await waitForIdleTasks(environment);
    expect(await countDocuments()).toBe(0);
    expect(await listTablesContaining(environment, applicant.id)).toEqual([]);
  });

  test('a withdrawal notifies the team, and holds back a decline that waits for the relay', async () => {
    await owner.api.put('/me/push-token', { token: randomUUID(), platform: 'ios' });
    vi.spyOn(environment.server.context.mailTransport, 'sendMail').mockRejectedValueOnce(new Error('Relay outage'));
    await postTestMessage(owner, applicant, 'En esta ocasión decidimos continuar con otra persona.');
    await waitForIdleTasks(environment);
    await postForm('withdrawal');
    await environment.advanceClock(1);
    await waitForIdleTasks(environment);

    expect(await listThread(owner, applicant)).toMatchObject([
      { declineType: 'single', status: 'failed', failureReason: expect.stringContaining('withdrew') },
    ]);
    expect(JSON.stringify(environment.pushService.sentPushes)).toContain('Ana Ruiz withdrew');
  });

  test('a withdrawn person gets no decline, until they return', async () => {
    const countWaiting = async () => (await owner.api.get(`/jobs/${job.id}/waiting-applicants`)).totalCount;
    await postForm('withdrawal');
    expect(await getApplicant()).toMatchObject({ stage: 'new', withdrawnAt: expect.any(String) });
    expect(await countWaiting()).toBe(0);
    expect(await owner.api.post('/messages/bulk', { ...createBulkRequest([applicant]), isDecline: true })).toEqual({
      skippedRecipients: [{ applicantId: applicant.id, reason: 'withdrawn' }],
    });
    await createTestApplicant(environment, job, { name: 'Ana Ruiz', email: applicant.email });
    expect(await countWaiting()).toBe(0);

    // Anyone can send the public form under this address.
    await submitApplication({ phone: '303 555 0199' });
    expect(await countWaiting()).toBe(0);

    await postForm('reinstatement');
    expect(await countWaiting()).toBe(1);
  });
});

describe('messages', () => {
  test('one from the page reaches the Inbox once, and can be answered', async () => {
    const fields = { body: '¿Hay estacionamiento?', formId: randomUUID() };
    await Promise.all([postForm('message', fields), postForm('message', fields)]);
    expect(await listThread(owner, applicant)).toMatchObject([{ direction: 'in', body: fields.body }]);
    expect((await owner.api.get('/conversations')).items).toMatchObject([{ unreadCount: 1 }]);
    await postTestMessage(owner, applicant, 'Yes, behind the shop.');
    expect((await getLatestMail()).text).toContain(`View your application: ${url}`);
  });

  test('a Spanish applicant’s mail has Spanish wording, and no quote of its link is stored', async () => {
    await submitApplication({}, SPANISH);
    expect((await getApplicant()).language).toBe('es');
    expect((await fetchPage(url)).html).toContain('Tu solicitud');
    await inviteTestApplicants(owner, [applicant], createStartTimes(environment));
    const mail = await getLatestMail();
    expect(mail.subject).toMatch(/^Tu solicitud: .* en /);
    expect(mail.text).toContain(`Elige un horario: ${url}`);

    await replyToMail(environment, mail, { text: 'Gracias' });
    const headers = createReplyHeaders(mail);
    await deliverInboundMail(environment, {
      ...headers,
      html: `<p>Nos vemos</p><blockquote>${/<table.*<\/table>/s.exec(mail.parsed.html)[0]}</blockquote>`,
    });
    for (const rewrittenUrl of [
      `https://scanner.example/?url=${encodeURIComponent(url)}&a=1`,
      `${url.slice(0, -20)}\n${url.slice(-20)}`,
    ])
      await replyToMail(environment, { ...mail, text: mail.text.replace(url, rewrittenUrl) }, { text: 'Listo' });

    const replies = (await listThread(owner, applicant)).slice(1);
    expect(replies.map(({ body }) => body)).toEqual(['Gracias', 'Nos vemos', 'Listo', 'Listo']);
    expect(await listTablesContaining(environment, url.slice(-20))).toEqual([]);
  });
});

describe('booking', () => {
  let startTimes;
  let otherApplicant;
  const listBookedTimes = async () => (await owner.api.get('/interviews')).items.map(({ startTime }) => startTime);

  beforeEach(async () => {
    startTimes = createStartTimes(environment, 3);
    otherApplicant = await createTestApplicant(environment, job);
    await inviteTestApplicants(owner, [applicant, otherApplicant], startTimes);
  });

  test('a time can be booked, changed and canceled, and withdrawing frees it', async () => {
    const page = await fetchPage(url);
    expect(page.html).toContain('Pacific Time');
    expect(listFreeTimes(page)).toEqual(startTimes);
    expect((await postBooking(startTimes[0], url, SPANISH)).status).toBe(303);
    expect((await getLatestMail()).subject).toContain('Tu entrevista está confirmada');
    expect((await fetchPage(`${url}/interview.ics`)).html).toContain('BEGIN:VEVENT');

    await postBooking(startTimes[1]);
    expect(await listBookedTimes()).toEqual([startTimes[1]]);
    await postForm('cancellation');
    expect(await listBookedTimes()).toEqual([]);

    await postBooking(startTimes[2]);
    await postForm('withdrawal');
    expect(await listBookedTimes()).toEqual([]);
    expect((await postBooking(startTimes[2])).status).toBe(409);
  });

  test.each(['suspend-company', 'remove-job'])('%s stops the page, reminders and queued messages', async (command) => {
    await postBooking(startTimes[0]);
    const lastMail = await getLatestMail();
    vi.spyOn(environment.server.context.mailTransport, 'sendMail').mockRejectedValueOnce(new Error('Relay outage'));
    await postTestMessage(owner, applicant, 'Bring your bank details.');
    await waitForIdleTasks(environment);
    const targetId = command === 'remove-job' ? job.id : owner.company.id;
    await applyOperatorCommand(environment, command, targetId, '--reason', 'A fake ad.');

    const responses = await Promise.all([
      fetchPage(url),
      postBooking(startTimes[1]),
      postForm('message', { body: 'Hello' }),
      postForm('certificate', { file: new File(['card'], 'card.txt') }),
    ]);
    expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
    await expect(
      owner.api.put(`/applicants/${applicant.id}/interview`, { startTime: startTimes[1], durationMinutes: 30 }),
    ).rejects.toThrow(/company_suspended|job_removed/);
    await environment.advanceClock(50);
    expect(await getLatestMail()).toBe(lastMail);
    expect(await listThread(owner, applicant)).toContainEqual(
      expect.objectContaining({ status: 'failed', failureReason: expect.stringContaining('held this message') }),
    );
  });

  test('a taken time answers 409 with the remaining ones, and a missing one 400', async () => {
    await bookTestInterview(environment, owner, otherApplicant, startTimes[0]);
    const page = await postBooking(startTimes[0]);
    expect(page).toMatchObject({ status: 409, html: expect.stringContaining('just took that time') });
    expect(listFreeTimes(page)).toEqual(startTimes.slice(1));
    expect(await postBooking('')).toMatchObject({ status: 400, html: expect.stringContaining('Choose a time first') });
  });

  test('a booking-only link shows and changes nothing else', async () => {
    const bookingUrl = await findBookingUrl(environment.server.context, applicant.id);
    expect((await postBooking(startTimes[0], bookingUrl, SPANISH)).status).toBe(303);
    const { html } = await fetchPage(bookingUrl);
    expect(html).toContain('Your interview is booked');
    expect(html + (await fetchPage(`${bookingUrl}/interview.ics`)).html).not.toMatch(
      new RegExp(`Ruiz|555.?0100|Received|${applicant.email}|${url.slice(-20)}`),
    );

    const fields = { phone: '303 555 0177', body: 'Hello', file: new File(['text'], 'a.txt') };
    for (const formName of ['phone', 'resume', 'certificate', 'message', 'withdrawal', 'reinstatement'])
      expect((await postForm(formName, fields, bookingUrl)).status).toBe(404);
    expect(await getApplicant()).toMatchObject({ language: 'en', candidateChanges: [] });
  });
});
