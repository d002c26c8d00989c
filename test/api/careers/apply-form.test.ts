import { randomBytes, randomUUID } from 'node:crypto';

import { MAX_RESUME_BYTES } from '@hirebell/contracts/applicants';
import { CONFIRMATION_LIMITS } from '@hirebell/server/modules/applicants/confirmations';
import { SUBMISSION_LIMIT } from '@hirebell/server/modules/careers/submit-application';
import { consumeRateLimit } from '@hirebell/server/platform/http/rate-limit';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';

import { listApplicantDetails } from '../../support/applicant-factories';
import { createTestCompany, createTestEmail, publishDraft, publishTestJob } from '../../support/factories';
import { fetchPage, submitApplyForm } from '../../support/public-pages';
import { startTestEnvironment } from '../../support/test-environment';
import { waitForIdleTasks, waitForMail } from '../../support/wait';

const RESUME_CONTENT = Buffer.concat([Buffer.from('%PDF-1.4\n'), randomBytes(2000)]);

let environment;
let owner;
let job;
let candidate;
let addressCount = 0;
let ipAddress;

beforeAll(async () => {
  environment = await startTestEnvironment({
    settings: { trustedProxies: ['127.0.0.1'] },
    dependencies: { boardCatalog: new Map() },
  });
});
beforeEach(async () => {
  owner = await createTestCompany(environment);
  job = await publishTestJob(owner, { title: 'Barista & Cashier - Part-time' });
  candidate = { name: 'Nguyễn Thị An', email: createTestEmail() };
  addressCount += 1;
  ipAddress = `192.0.2.${addressCount}`;
});
afterAll(() => environment.stop());

function submitForm(fields = {}, url = job.publicUrl) {
  return submitApplyForm(url, { ...candidate, ...fields }, { 'x-forwarded-for': ipAddress });
}

async function downloadResume(applicant) {
  return Buffer.from(await (await fetch(applicant.resumeFileUrl)).arrayBuffer());
}

function extractPendingResumeFields(html) {
  return Object.fromEntries(
    [...html.matchAll(/name="(pendingResume\w+)" value="([^"]+)/g)].map((match) => match.slice(1)),
  );
}

function extractFieldError(html, fieldId) {
  return new RegExp(`id="${fieldId}-error"[^>]*>([^<]*)`).exec(html)?.[1];
}

async function countMails(to) {
  await waitForIdleTasks(environment);
  return environment.smtpSink.mails.filter((mail) => mail.to === to).length;
}

describe('a valid form', () => {
  test('creates the applicant with its source and file, and sends a confirmation', async () => {
    const response = await submitForm(
      { coverLetter: 'Hello,\r\nI can start Monday.', resume: new File([RESUME_CONTENT], 'резюме "final".pdf') },
      `${job.publicUrl}?source=flyer`,
    );
    expect(response.status).toBe(303);
    expect(await environment.api.get(response.location)).toContain('Application sent');

    const [applicant] = await listApplicantDetails(owner, job.id);
    expect(applicant).toMatchObject({
      ...candidate,
      sourceBoardId: 'flyer',
      coverLetter: 'Hello,\nI can start Monday.',
      resume: { fileName: 'резюме "final".pdf' },
    });
    expect(await downloadResume(applicant)).toEqual(RESUME_CONTENT);

    const mail = await waitForMail(environment, candidate.email);
    expect(mail.subject).toBe('Your application for Barista & Cashier - Part-time at Larkspur Coffee');
    expect(mail.parsed.html).toContain('Barista &amp; Cashier - Part-time');
    expect(mail.text).not.toContain(candidate.name);
  });

  test('gets the same answer for a duplicate address, without a second mail', async () => {
    const firstResponse = await submitForm();
    const { status, location } = await submitForm({ email: ` ${candidate.email.toUpperCase()} ` });
    expect(firstResponse).toMatchObject({ status, location });
    expect(await listApplicantDetails(owner, job.id)).toMatchObject([
      { sourceBoardId: 'hirebell', resumeFileUrl: null },
    ]);
    expect(await countMails(candidate.email)).toBe(1);
  });

  test('accepts a résumé of exactly MAX_RESUME_BYTES', async () => {
    await submitForm({ resume: new File([Buffer.alloc(MAX_RESUME_BYTES, 1)], 'Resume.pages') });
    expect((await downloadResume((await listApplicantDetails(owner, job.id))[0])).length).toBe(MAX_RESUME_BYTES);
  });
});

describe('a rejected form', () => {
  test('keeps the text and the file across repeated field errors', async () => {
    const coverLetter = '</textarea> & more';
    const first = await submitForm({ email: '', coverLetter, resume: new File([RESUME_CONTENT], 'CV.PDF') });
    expect(first.status).toBe(400);
    expect(extractFieldError(first.html, 'email')).toBe('Enter an email address.');
    expect(first.html).toContain(`value="${candidate.name}"`);
    expect(first.html).toContain('>&lt;/textarea&gt; &amp; more</textarea>');

    const second = await submitForm({ email: 'an@', ...extractPendingResumeFields(first.html) });
    expect(await listApplicantDetails(owner, job.id)).toEqual([]);
    await submitForm(extractPendingResumeFields(second.html));
    expect(await downloadResume((await listApplicantDetails(owner, job.id))[0])).toEqual(RESUME_CONTENT);
  });

  test('keeps the fields before and after a résumé that is over the limit', async () => {
    const { status, html } = await submitForm({
      resume: new File([Buffer.alloc(MAX_RESUME_BYTES + 1)], 'scan.pdf'),
      coverLetter: 'I can start Monday.',
    });
    expect(status).toBe(413);
    expect(extractFieldError(html, 'resume')).toContain('over 10 MB');
    expect(html).toContain(`value="${candidate.email}"`);
    expect(html).toContain('>I can start Monday.</textarea>');
    expect(await listApplicantDetails(owner, job.id)).toEqual([]);
  });

  test('asks again for a kept file that was deleted after a day', async () => {
    const { html } = await submitForm({ email: '', resume: new File([RESUME_CONTENT], 'cv.pdf') });
    await environment.advanceClock(25);
    await waitForIdleTasks(environment);
    for (const fields of [extractPendingResumeFields(html), { pendingResumeId: '../documents' }])
      expect(extractFieldError((await submitForm(fields)).html, 'resume')).toContain('Choose it again');
    expect(await listApplicantDetails(owner, job.id)).toEqual([]);
  });

  test('requires only the questions that are marked required', async () => {
    const screeningQuestions = [
      { id: randomUUID(), type: 'yes_no', prompt: 'Can you work weekends?', required: true },
      { id: randomUUID(), type: 'single_choice', prompt: 'Which shift?', options: ['Opening', 'Closing'] },
    ];
    const [weekendField, shiftField] = screeningQuestions.map(({ id }) => `answers.${id}`);
    job = await publishTestJob(owner, { screeningQuestions });

    const { html } = await submitForm({ [shiftField]: 'Closing' });
    expect(extractFieldError(html, 'question-0')).toBe('Choose an answer.');
    expect(html).toContain('value="Closing" checked');
    await submitForm({ [weekendField]: 'Yes' });
    expect(await listApplicantDetails(owner, job.id)).toMatchObject([
      { answers: [{ answer: 'Yes' }, { answer: null }] },
    ]);
  });

  test('moves to the repost when the job was reposted after the page was opened', async () => {
    await owner.api.post(`/jobs/${job.id}/close`);
    const repost = await publishDraft(owner, (await owner.api.post(`/jobs/${job.id}/repost`)).id);
    const { status, html } = await submitForm(
      { resume: new File([RESUME_CONTENT], 'cv.pdf') },
      `${job.publicUrl}?source=share`,
    );
    expect(status).toBe(409);

    await submitForm(extractPendingResumeFields(html), environment.backendUrl + /action="([^"]+)/.exec(html)[1]);
    expect(await listApplicantDetails(owner, job.id)).toEqual([]);
    expect(await listApplicantDetails(owner, repost.id)).toMatchObject([
      { sourceBoardId: 'share', resume: { fileName: 'cv.pdf' } },
    ]);
  });

  test('shows the new terms when the job was reposted at lower pay after the page was opened', async () => {
    job = await publishTestJob(owner, { payMin: 2200, payMax: 2200 });
    await owner.api.post(`/jobs/${job.id}/close`);
    const { id, description } = await owner.api.post(`/jobs/${job.id}/repost`);
    await owner.api.put(`/jobs/${id}`, { payMin: 1800, payMax: 1800, description: `${description}\nWeekends only.` });
    await publishDraft(owner, id);

    const text = (await submitForm()).html.replace(/(<[^>]+>|\s)+/g, ' ');
    expect(text).toContain('Pay is now $18 an hour (was $22 an hour)');
    expect(text).not.toContain('Location is now');
    expect(text).toContain('Weekends only.');
    expect(await listApplicantDetails(owner, id)).toEqual([]);
  });

  test('says that nothing was sent when the company closed after the page was opened', async () => {
    await owner.api.delete('/company', { password: owner.password });
    const { status, html } = await submitForm({ coverLetter: 'I can start Monday.' });
    expect(status).toBe(404);
    expect(html).toContain('Your application wasn’t sent');
    expect(html).toContain('I can start Monday.');
  });

  test('keeps the text when the file store fails', async () => {
    vi.spyOn(environment.server.context.fileStore, 'writeFile').mockRejectedValueOnce(new Error('Simulated ENOSPC'));
    const { status, html } = await submitForm({ resume: new File([RESUME_CONTENT], 'cv.pdf') });
    expect(status).toBe(500);
    expect(html).toContain(`value="${candidate.email}"`);
    expect(extractFieldError(html, 'resume')).toBe('Choose your file again.');
  });

  test('answers a truncated or non-multipart body with an HTML 400 page', async () => {
    const truncatedBody = '--x\r\nContent-Disposition: form-data; name="resume"; filename="cv.pdf"\r\n\r\n%PDF';
    for (const [contentType, body] of [
      ['multipart/form-data; boundary=x', truncatedBody],
      ['application/json', '{}'],
    ]) {
      const response = await fetchPage(job.publicUrl, {
        method: 'POST',
        headers: { 'content-type': contentType },
        body,
      });
      expect(response).toMatchObject({ status: 400, html: expect.stringContaining('Go back and try again') });
    }
  });
});

describe('abuse limits', () => {
  test('an application with a filled honeypot is kept as possible spam, without a mail', async () => {
    expect((await submitForm({ homepage: 'https://spam.example' })).status).toBe(303);
    expect(await listApplicantDetails(owner, job.id)).toMatchObject([{ ...candidate, possibleSpam: true }]);
    expect(await countMails(candidate.email)).toBe(0);
  });

  test('advancing an applicant clears possible spam, unlike a rejection or its undo', async () => {
    await submitForm({ homepage: 'https://autofill.example' });
    const [{ id }] = await listApplicantDetails(owner, job.id);
    for (const [stage, possibleSpam] of [
      ['rejected', true],
      ['new', true],
      ['reviewing', false],
      ['new', false],
    ]) {
      await owner.api.patch(`/applicants/${id}`, { stage });
      expect(await listApplicantDetails(owner, job.id)).toMatchObject([{ stage, possibleSpam }]);
    }
  });

  test('a kept file is stored once, however often its form is rejected', async () => {
    const { html } = await submitForm({ email: '', resume: new File([RESUME_CONTENT], 'cv.pdf') });
    const writeFile = vi.spyOn(environment.server.context.fileStore, 'writeFile').mockClear();
    await submitForm({ email: '', ...extractPendingResumeFields(html) });
    expect(writeFile).not.toHaveBeenCalled();
  });

  test('one address stores at most 100 MB of files a day, through invalid and repeated applications', async () => {
    const createResume = (index) => new File([Buffer.alloc(MAX_RESUME_BYTES, index)], `scan-${index}.pdf`);
    for (let index = 0; index < 5; index += 1) {
      expect((await submitForm({ email: '', resume: createResume(index) })).status).toBe(400);
      expect((await submitForm({ resume: createResume(index) })).status).toBe(303);
    }

    const writeFile = vi.spyOn(environment.server.context.fileStore, 'writeFile').mockClear();
    for (const email of ['', candidate.email]) {
      const { status, html } = await submitForm({ email, resume: createResume(9) });
      expect(status).toBe(429);
      expect(extractFieldError(html, 'resume')).toContain('Too many files');
      expect(html).toContain(`value="${candidate.name}"`);
    }
    expect(writeFile).not.toHaveBeenCalled();
    expect((await submitForm({ email: createTestEmail() })).status).toBe(303);
    const resume = new File([RESUME_CONTENT], 'cv.pdf');
    expect((await submitApplyForm(job.publicUrl, { ...candidate, resume })).status).toBe(303);
  });

  test('an address over its submission limit gets 429 with the text kept, and other addresses are unaffected', async () => {
    await consumeRateLimit(environment.server.context, SUBMISSION_LIMIT, ipAddress, SUBMISSION_LIMIT.maxCount - 1);
    expect((await submitForm({ email: createTestEmail() })).status).toBe(303);

    const { status, headers, html } = await submitForm();
    expect([status, headers.get('retry-after')]).toEqual([429, '3600']);
    expect(html).toContain(`value="${candidate.email}"`);
    expect((await submitApplyForm(job.publicUrl, candidate)).status).toBe(303);
  });

  test.each(Object.entries(CONFIRMATION_LIMITS))(
    'past the confirmation limit per %s, the application is stored without a mail',
    async (scope, limit) => {
      const subject = { address: ipAddress, recipient: candidate.email, company: owner.company.id }[scope];
      await consumeRateLimit(environment.server.context, limit, subject, limit.maxCount);
      await submitForm();
      expect(await listApplicantDetails(owner, job.id)).toMatchObject([candidate]);
      expect(await countMails(candidate.email)).toBe(0);
    },
  );
});
