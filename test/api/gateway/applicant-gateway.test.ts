import { randomBytes, randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import { join } from 'node:path';

import { MAX_RESUME_BYTES } from '@hirebell/contracts/applicants';
import { createSignatureHeaders } from '@hirebell/server/adapters/board-signature';
import { removeJob, suspendCompany } from '@hirebell/server/modules/moderation/index';
import { parse as parseContentDisposition } from 'content-disposition';
import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';

import { startAutoApplicants } from '../../../dev/applicants/auto-applicants';
import { postToGateway, sendBoardApplicant } from '../../../dev/applicants/board-applicants';
import { restrictCatalog } from '../../support/board-support';
import { createDocx, createPdf } from '../../support/document-fixtures';
import { createTestCompany, createTestDraft, createTestEmail, publishTestJob } from '../../support/factories';
import { createTestMember } from '../../support/team-factories';
import { startAdditionalBackend, startTestEnvironment } from '../../support/test-environment';
import { waitForIdleTasks, waitUntil } from '../../support/wait';

const environment = await startTestEnvironment();
afterAll(() => environment.stop());
afterEach(() => vi.restoreAllMocks());

const BOARD_IDS = ['alderway-jobs', 'brambleton-jobs', 'shiftlark'];
await restrictCatalog(environment, BOARD_IDS);
const [board, otherBoard, premiumBoard] = BOARD_IDS.map((boardId) => environment.boards.catalog.get(boardId));

const questions = [
  { id: randomUUID(), type: 'yes_no', prompt: 'Can you work weekends?', required: true },
  { id: randomUUID(), type: 'short_text', prompt: 'When can you start?' },
];
const owner = await createTestCompany(environment);
const job = await publishTestJob(owner, { screeningQuestions: questions });
const pdfContent = await createPdf((pdf) => pdf.text('Six years of latte art'));

function createApplication(fields = {}) {
  return { jobId: job.id, name: 'Sam Rivera', email: createTestEmail(), ...fields };
}

function sendApplication(fields, sendingBoard = board) {
  return postToGateway(environment, sendingBoard, createApplication(fields));
}

async function submitApplicant(fields) {
  return owner.api.get(`/applicants/${(await sendApplication(fields)).body.id}`);
}

function encodeResume(fileName, content) {
  return { fileName, base64: content.toString('base64') };
}

async function downloadContent(url) {
  return Buffer.from(await (await fetch(url)).arrayBuffer());
}

async function listPushRecipients(applicantId) {
  await waitForIdleTasks(environment);
  return environment.pushService.sentPushes
    .filter(({ payload }) => payload.applicantId === applicantId)
    .map(({ userId }) => userId);
}

describe('authentication', () => {
  const body = JSON.stringify(createApplication({ email: 'unsigned@example.com' }));
  const signBody = (rawBody, signer = board, offsetMs = 0) =>
    createSignatureHeaders(signer, rawBody, new Date(environment.clock.now().getTime() + offsetMs));

  async function postRawBody(headers, rawBody) {
    const response = await fetch(`${environment.backendUrl}/gateway/applicants`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...headers },
      body: rawBody,
    });
    return [response.status, (await response.json()).error?.code];
  }

  test.each([
    ['no headers', () => ({})],
    ['an unknown board', () => signBody(body, { ...board, id: 'unknown' })],
    ['the secret of another board', () => signBody(body, { ...board, secret: otherBoard.secret })],
    ['the signature of another body', () => signBody(`${body} `)],
    ['a timestamp 6 minutes old', () => signBody(body, board, -360_000)],
    ['a timestamp 6 minutes ahead', () => signBody(body, board, 360_000)],
  ])('a request with %s answers 401', async (_description, createHeaders) => {
    expect(await postRawBody(createHeaders(), body)).toEqual([401, 'invalid_signature']);
    expect((await owner.api.get(`/jobs/${job.id}/applicants?search=unsigned`)).items).toEqual([]);
  });

  test('a signed body that is not JSON is refused', async () => {
    expect(await postRawBody(signBody('{"jobId":'), '{"jobId":')).toEqual([400, 'bad_request']);
    expect(await postRawBody({ ...signBody(body), 'content-type': 'text/plain' }, body)).toEqual([415, 'bad_request']);
  });

  test('a request over 30 MB answers 413 before its body is sent', async () => {
    const headers = { ...signBody(body), 'content-type': 'application/json', 'content-length': 30 * 1024 * 1024 + 1 };
    const request = createRequest(`${environment.backendUrl}/gateway/applicants`, { method: 'POST', headers });
    const response = await new Promise((resolve, reject) =>
      request.on('response', resolve).on('error', reject).flushHeaders(),
    );
    request.destroy();
    expect(response.statusCode).toBe(413);
  });

  test('a job that was not distributed to the board answers 404', async () => {
    expect((await sendApplication({ jobId: randomUUID() })).status).toBe(404);
    expect((await sendApplication({ jobId: (await createTestDraft(owner)).id })).status).toBe(404);
    expect((await sendApplication({}, premiumBoard)).status).toBe(404);
  });
});

describe('a new applicant', () => {
  test('is unread for every active member, and pushed to those with the toggle on', async () => {
    const [quietMember, removedMember] = [
      await createTestMember(environment, owner),
      await createTestMember(environment, owner),
    ];
    await quietMember.api.patch('/me', { notifyNewApplicant: false });
    await owner.api.delete(`/members/${removedMember.user.id}`);

    const { status, body } = await sendApplication({
      phone: null,
      answers: { [questions[1].id]: ' Monday ', unknown: 'x' },
    });
    expect([status, body.isNew]).toEqual([201, true]);
    expect(await quietMember.api.get(`/applicants/${body.id}`)).toMatchObject({
      unread: true,
      stage: 'new',
      sourceBoardId: board.id,
      sourceName: board.name,
      phone: null,
      resumeFileUrl: null,
      answers: [
        { prompt: 'Can you work weekends?', answer: null },
        { prompt: 'When can you start?', answer: 'Monday' },
      ],
    });
    expect((await quietMember.api.get('/me/unread-counts')).unreadApplicantCount).toBe(1);
    expect(await listPushRecipients(body.id)).toEqual([owner.user.id]);
  });

  test('with invalid required fields answers 400 and names each', async () => {
    const { status, body } = await sendApplication({ name: ' ', email: 'sam' });
    expect([status, Object.keys(body.error.fields)]).toEqual([400, ['name', 'email']]);
  });

  const longText = Array.from({ length: 20_000 }, (_, index) => `é${index}`).join(' ');
  const longPhone = '303-555-0142 (cell, after 3 pm) or 720-555-0177 (my sister’s house)';
  test.each([
    ['a long cover letter', { coverLetter: longText }, { coverLetter: longText }],
    ['a long answer', { answers: { [questions[1].id]: longText } }, { answers: [{}, { answer: longText }] }],
    ['two phone numbers', { phone: longPhone }, { phone: longPhone, formattedPhone: longPhone, coverLetter: null }],
    ['a letter as its phone', { phone: longText, coverLetter: 'Hi' }, { coverLetter: `Hi\n\nPhone: ${longText}` }],
    ['a letter as its name', { name: longText }, { coverLetter: `Name: ${longText}` }],
    ['a numeric phone', { phone: 3035550142 }, { phone: '+13035550142' }],
    ['null fields', { coverLetter: null, answers: null, resume: null }, { coverLetter: null, resume: null }],
    [
      'answers that are not text',
      { answers: { [questions[0].id]: true, [questions[1].id]: ['Monday', 2, null] } },
      { answers: [{ answer: 'Yes' }, { answer: 'Monday, 2' }] },
    ],
    ['answers without ids', { answers: ['Yes', 'Monday'] }, { coverLetter: 'Answers: Yes, Monday' }],
    [
      'a link as its résumé',
      { resume: { url: 'https://example.com/cv' } },
      { coverLetter: 'Résumé: https://example.com/cv' },
    ],
    ['a file without a name', { resume: encodeResume(undefined, pdfContent) }, { resumeMime: 'application/pdf' }],
    ['a long file name', { resume: encodeResume(longText, pdfContent) }, { resumeMime: 'application/pdf' }],
    [
      'a file that is not base64',
      { resume: { fileName: 'cv.txt', base64: 'Six years.' } },
      { resume: { byteCount: 10 } },
    ],
  ])('with %s is kept whole', async (_description, fields, expectedFields) => {
    expect(await submitApplicant(fields)).toMatchObject(expectedFields);
  });

  test('with a long phone keeps it when the name is corrected', async () => {
    const { id } = await submitApplicant({ phone: longPhone });
    expect(await owner.api.patch(`/applicants/${id}`, { name: 'Sam R' })).toMatchObject({
      name: 'Sam R',
      phone: longPhone,
    });
  });

  test('is neither acknowledged nor stored when the file cannot be written', async () => {
    const { fileStore } = environment.server.context;
    vi.spyOn(fileStore, 'writeFile').mockRejectedValueOnce(new Error('Simulated ENOSPC'));
    const fields = { email: createTestEmail(), resume: encodeResume('cv.pdf', pdfContent) };
    expect((await sendApplication(fields)).status).toBe(500);
    expect((await sendApplication(fields)).status).toBe(201);
  });

  test.each([
    ['+13035550142', '+13035550142'],
    ['+1 303 555 0142', '+13035550142'],
    ['(303) 555-0142', '+13035550142'],
    ['ask for Sam', 'ask for Sam'],
  ])('with phone %j is stored with %j', async (phone, expectedPhone) => {
    expect((await submitApplicant({ phone })).phone).toBe(expectedPhone);
  });
});

describe('a duplicate', () => {
  test('with another spelling of the email and no file keeps the file; another job gets another applicant', async () => {
    const first = await submitApplicant({ email: ' Sam@Example.com ', resume: encodeResume('cv.pdf', pdfContent) });
    const second = await submitApplicant({ email: 'sam@example.com' });
    expect(second).toMatchObject({ id: first.id, email: 'sam@example.com', resume: { id: first.resume.id } });

    const otherJob = await publishTestJob(owner, { title: 'Weekend Baker' });
    const third = await submitApplicant({ email: 'sam@example.com', jobId: otherJob.id });
    expect(third.otherApplications).toMatchObject([{ applicantId: first.id, jobTitle: job.title }]);
    expect((await owner.api.get(`/applicants/${first.id}`)).otherApplications).toMatchObject([
      { applicantId: third.id },
    ]);
  });

  test('is not an address that differs by an accent', async () => {
    await sendApplication({ email: 'jose@example.com' });
    expect((await sendApplication({ email: 'josé@example.com' })).status).toBe(201);
  });

  test('replaces non-empty fields, keeps the review and the earlier file, and sends no second push', async () => {
    const email = createTestEmail();
    const first = await submitApplicant({
      email,
      name: 'Quentin Original',
      phone: '303 555 0142',
      coverLetter: 'First letter',
      answers: { [questions[0].id]: 'Yes' },
      resume: encodeResume('cv.pdf', pdfContent),
    });
    await owner.api.patch(`/applicants/${first.id}`, { stage: 'interview' });
    await owner.api.put(`/applicants/${first.id}/rating`, { stars: 4 });
    await owner.api.post(`/applicants/${first.id}/notes`, { id: randomUUID(), body: 'Call back' });

    const secondContent = Buffer.from(pdfContent).fill(' ', pdfContent.length - 1);
    const secondFields = {
      email,
      name: 'Quentin Renamed',
      phone: '',
      coverLetter: 'Second letter',
      answers: { [questions[1].id]: 'Monday' },
    };
    const response = await sendApplication(
      { ...secondFields, resume: encodeResume('cv.pdf', secondContent) },
      otherBoard,
    );
    expect(response).toEqual({ status: 200, body: { id: first.id, isNew: false } });

    const applicant = await owner.api.get(`/applicants/${first.id}`);
    expect(applicant).toMatchObject({
      name: 'Quentin Renamed',
      phone: '+13035550142',
      coverLetter: 'Second letter',
      answers: [{ answer: 'Yes' }, { answer: 'Monday' }],
      stage: 'interview',
      myRating: 4,
      notes: [{ body: 'Call back' }],
      appliedAt: first.appliedAt,
      sourceBoardId: board.id,
      earlierSubmissions: [{ name: 'Quentin Original', coverLetter: 'First letter' }],
    });
    expect(await downloadContent(applicant.resumeFileUrl)).toEqual(secondContent);
    expect(await downloadContent(applicant.earlierSubmissions[0].resume.fileUrl)).toEqual(pdfContent);
    expect(await listPushRecipients(first.id)).toEqual([owner.user.id]);
    expect((await owner.api.get(`/jobs/${job.id}/applicants?search=renamed`)).items).toHaveLength(1);
    expect((await owner.api.get(`/jobs/${job.id}/applicants?search=original`)).items).toEqual([]);
  });

  test('sent 20 times at once to two instances gives one applicant, one file and one push', async () => {
    const otherOwner = await createTestCompany(environment);
    const { id: jobId } = await publishTestJob(otherOwner);
    const application = createApplication({ jobId, resume: encodeResume('cv.pdf', pdfContent) });
    const secondBackend = await startAdditionalBackend(environment);
    const responses = await Promise.all(
      Array.from({ length: 20 }, (_, index) =>
        postToGateway(index % 2 ? environment : { ...environment, backendUrl: secondBackend.url }, board, application),
      ),
    ).finally(() => secondBackend.stop());

    expect(responses.map(({ status }) => status).sort()).toEqual([...Array(19).fill(200), 201]);
    const applicant = await otherOwner.api.get(`/applicants/${responses[0].body.id}`);
    expect(applicant.earlierSubmissions).toEqual([]);
    expect(await otherOwner.api.get(`/jobs/${jobId}`)).toMatchObject({ applicantCount: 1, newApplicantCount: 1 });
    expect(await listPushRecipients(applicant.id)).toEqual([otherOwner.user.id]);
    const fileNames = await readdir(
      join(environment.stateDirectory, 'files/companies', otherOwner.company.id, 'documents'),
    );
    expect(fileNames.filter((fileName) => !fileName.startsWith(applicant.resume.id))).toEqual([]);
  });
});

describe('a résumé', async () => {
  test.each([
    ['резюме.docx', await createDocx([])],
    ['Sam "final" CV?.pdf', pdfContent],
    ['CV.PDF', pdfContent],
    ['Resume.pages', randomBytes(2000).fill(0, 0, 64)],
    ['protected.pdf', await createPdf((pdf) => pdf.text('Private'), { userPassword: 'secret' })],
    ['truncated.pdf', pdfContent.subarray(0, 300)],
  ])('named %s keeps its name and bytes', async (fileName, content) => {
    const { resume, resumeFileUrl } = await submitApplicant({ resume: encodeResume(fileName, content) });
    const response = await fetch(resumeFileUrl);
    expect(resume.fileName).toBe(fileName);
    expect(parseContentDisposition(response.headers.get('content-disposition')).parameters.filename).toBe(fileName);
    expect(Buffer.from(await response.arrayBuffer())).toEqual(content);
  });

  test('gets its type from its bytes', async () => {
    expect(await submitApplicant({ resume: encodeResume('cv.docx', pdfContent) })).toMatchObject({
      resumeMime: 'application/pdf',
      resumeViewerUrl: expect.any(String),
    });
    const htmlResume = encodeResume('cv.pdf', Buffer.from('<html><body>Sam</body></html>'));
    expect((await submitApplicant({ resume: htmlResume })).resumeViewerUrl).toBeNull();
  });

  test('may be wrapped base64 or a data URL', async () => {
    const content = Buffer.alloc(MAX_RESUME_BYTES, pdfContent);
    const base64 = content.toString('base64');
    for (const text of [base64.replace(/.{76}/g, '$&\r\n'), `data:application/pdf;base64,${base64}`]) {
      const { resumeFileUrl } = await submitApplicant({ resume: { fileName: 'cv.pdf', base64: text } });
      expect(content.equals(await downloadContent(resumeFileUrl))).toBe(true);
    }
  });

  test('of exactly 10 MB is stored; one byte more keeps the applicant with resumeTooLarge', async () => {
    const email = createTestEmail();
    const createResume = (byteCount) => encodeResume('cv.pdf', Buffer.alloc(byteCount));
    expect(await submitApplicant({ email, resume: createResume(MAX_RESUME_BYTES + 1) })).toMatchObject({
      resume: null,
      resumeTooLarge: true,
    });
    expect(await submitApplicant({ email, resume: createResume(MAX_RESUME_BYTES) })).toMatchObject({
      resume: { byteCount: MAX_RESUME_BYTES },
      resumeTooLarge: false,
    });
  });
});

describe('canned applicants', () => {
  test('are distinct people with PDF and Word résumés and an answer to each question', async () => {
    const { id: jobId } = await publishTestJob(owner, { screeningQuestions: questions });
    const responses = await Promise.all(Array.from({ length: 12 }, () => sendBoardApplicant(environment, { jobId })));
    const applicants = await Promise.all(responses.map(({ body }) => owner.api.get(`/applicants/${body.id}`)));

    expect(new Set(applicants.map(({ name }) => name)).size).toBe(12);
    expect(new Set(applicants.map(({ resumeMime }) => resumeMime))).toEqual(
      new Set([null, 'application/pdf', 'application/vnd.openxmlformats-officedocument.wordprocessingml.document']),
    );
    expect(applicants.flatMap(({ answers }) => answers.filter(({ answer }) => answer))).toHaveLength(24);
  });

  test('arrive by themselves at a job published after startAutoApplicants', async () => {
    const { applicantCount } = await owner.api.get(`/jobs/${job.id}`);
    const stopAutoApplicants = startAutoApplicants(environment);
    const { id: jobId } = await publishTestJob(owner);
    environment.clock.advanceTime(20_000);
    await waitUntil(async () => (await owner.api.get(`/jobs/${jobId}`)).applicantCount).finally(stopAutoApplicants);
    expect(await owner.api.get(`/jobs/${job.id}`)).toMatchObject({ applicantCount });
  });
});

test.each([
  ['a removed job', (context, { id }) => removeJob(context, id, 'Asks candidates for money')],
  ['a suspended company', (context, { companyId }) => suspendCompany(context, companyId, 'Asks candidates for money')],
])('%s gets no grace period', async (_name, applyDecision) => {
  const reportedJob = await publishTestJob(await createTestCompany(environment));
  await waitForIdleTasks(environment);
  await applyDecision(environment.server.context, reportedJob);
  expect((await sendApplication({ jobId: reportedJob.id })).status).toBe(410);
});

test.each([
  ['closed', (jobId) => owner.api.post(`/jobs/${jobId}/close`)],
  ['expired', () => environment.advanceClock(720)],
])('a job that has %s accepts applicants for 72 hours, then answers 410', async (_status, endJob) => {
  const { id: jobId } = await publishTestJob(owner);
  await endJob(jobId);
  await environment.advanceClock(71.9);
  const { status, body } = await sendApplication({ jobId });
  expect(status).toBe(201);

  await environment.advanceClock(0.1);
  expect(await sendApplication({ jobId })).toMatchObject({ status: 410, body: { error: { code: 'job_ended' } } });
  expect(await owner.api.patch(`/applicants/${body.id}`, { stage: 'hired' })).toMatchObject({ stage: 'hired' });
});
