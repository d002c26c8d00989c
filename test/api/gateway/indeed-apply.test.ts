import { randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import { postToGateway } from '../../../dev/applicants/board-applicants';
import { applyOnIndeedBoard, postIndeedApplication } from '../../../dev/boards/indeed-apply';
import { FEED_BOARD_ID, FORMAT_BOARD_IDS, restrictCatalog } from '../../support/board-support';
import { createPdf } from '../../support/document-fixtures';
import { createTestCompany, createTestDraft, createTestEmail, publishTestJob } from '../../support/factories';
import { startTestEnvironment } from '../../support/test-environment';

const environment = await startTestEnvironment();
afterAll(() => environment.stop());
await restrictCatalog(environment, [FORMAT_BOARD_IDS.indeed, FEED_BOARD_ID]);
const [board, otherBoard] = environment.server.context.boardCatalog.values();
const postUrl = `${environment.backendUrl}/gateway/applicants/${board.id}`;

const questions = [
  { id: randomUUID(), type: 'yes_no', prompt: 'Can you work weekends?', required: true, preferredAnswers: ['Yes'] },
  {
    id: randomUUID(),
    type: 'single_choice',
    prompt: 'Which shift?',
    options: ['Early', 'Late'],
    preferredAnswers: ['Late'],
  },
  { id: randomUUID(), type: 'short_text', prompt: 'When can you start?' },
];
const owner = await createTestCompany(environment);
const job = await publishTestJob(owner, { screeningQuestions: questions });

function createPayload(applicantFields = {}, jobId = job.id) {
  return { job: { jobId }, applicant: { fullName: 'Sam Rivera', email: createTestEmail(), ...applicantFields } };
}

const postPayload = (payload) => postIndeedApplication(postUrl, board.secret, payload);
const getApplicant = ({ body }) => owner.api.get(`/applicants/${body.id}`);

test('a live job’s questions are served without preferredAnswers', async () => {
  const createOptions = (...texts) => texts.map((text) => ({ value: text, label: text }));
  expect(await environment.api.get(`/feeds/${board.id}/jobs/${job.id}/questions`)).toEqual({
    schemaVersion: '1.0',
    screenerQuestions: {
      questions: [
        { type: 'select', required: true, options: createOptions('Yes', 'No') },
        { type: 'select', required: false, options: createOptions('Early', 'Late') },
        { type: 'text', required: false },
      ].map((fields, index) => ({ ...fields, id: questions[index].id, question: questions[index].prompt })),
    },
  });
  const draft = await createTestDraft(owner, { screeningQuestions: questions });
  expect((await environment.api.sendRequest('GET', `/feeds/${board.id}/jobs/${draft.id}/questions`)).status).toBe(404);
});

test('an application that follows the feed’s apply data arrives with its answers and a 2 MB résumé', async () => {
  const content = Buffer.alloc(2 * 1024 * 1024, await createPdf());
  const response = await applyOnIndeedBoard(environment.backendUrl, board, job.id, {
    fullName: 'José Núñez',
    email: 'Jose@Example.com',
    phoneNumber: '(303) 555-0142',
    coverletter: 'Hello',
    resume: { file: { fileName: 'cv.pdf', contentType: 'application/pdf', data: content.toString('base64') } },
  });
  expect(response.status).toBe(200);
  const applicant = await getApplicant(response);
  expect(applicant).toMatchObject({
    name: 'José Núñez',
    email: 'jose@example.com',
    phone: '+13035550142',
    coverLetter: 'Hello',
    sourceName: board.name,
    answers: [{ answer: 'Yes' }, { answer: 'Early' }, { answer: 'Next Monday' }],
    meetsRequirements: false,
  });
  expect(content.equals(Buffer.from(await (await fetch(applicant.resumeFileUrl)).arrayBuffer()))).toBe(true);
});

test('absent, long and odd optional fields refuse nobody', async () => {
  const coverletter = 'é'.repeat(80_000);
  const fields = { fullName: null, firstName: 'Ana', lastName: 'Li', phoneNumber: 5550142, coverletter };
  const payload = createPayload({ ...fields, resume: { text: 'Six years as a barista' } });
  expect(await getApplicant(await postPayload({ ...payload, screenerQuestionsAndAnswers: [] }))).toMatchObject({
    name: 'Ana Li',
    phone: '5550142',
    coverLetter: `${coverletter}\n\nRésumé: Six years as a barista`,
  });
});

test('a duplicate updates the record and answers 409', async () => {
  const email = createTestEmail();
  const response = await postPayload(createPayload({ email, coverletter: 'First', phoneNumber: '303 555 0142' }));
  expect((await postPayload(createPayload({ email, coverletter: 'Second' }))).status).toBe(409);
  expect(await getApplicant(response)).toMatchObject({
    coverLetter: 'Second',
    phone: '+13035550142',
    earlierSubmissions: [{ coverLetter: 'First' }],
  });
});

test('an earlier application from another source is not a duplicate', async () => {
  const email = createTestEmail();
  const { body } = await postToGateway(environment, otherBoard, { jobId: job.id, name: 'Sam Rivera', email });
  expect(await postPayload(createPayload({ email }))).toEqual({ status: 200, body: { id: body.id, isNew: false } });
  expect((await postPayload(createPayload({ email }))).status).toBe(409);
});

test.each([
  ['no email', 400, createPayload({ email: undefined })],
  ['no job', 400, { ...createPayload(), job: undefined }],
  ['an unknown job', 404, createPayload({}, randomUUID())],
  ['a jobId that is not a UUID', 404, createPayload({}, '4711')],
  ['over 1 MB outside its files', 413, { ...createPayload(), analytics: Array(600_000).fill(0) }],
  ['an invalid email', 422, createPayload({ email: 'sam' })],
])('a request with %s answers %i', async (_description, expectedStatus, payload) => {
  expect((await postPayload(payload)).status).toBe(expectedStatus);
});

test('a missing or wrong signature, or a board without the format, answers 401 and stores nothing', async () => {
  const payload = createPayload({ fullName: 'Unsigned Person' });
  const responses = [
    await fetch(postUrl, { method: 'POST', body: JSON.stringify(payload) }),
    await postIndeedApplication(postUrl, otherBoard.secret, payload),
    await postIndeedApplication(postUrl.replace(board.id, otherBoard.id), otherBoard.secret, payload),
  ];
  expect(responses.map(({ status }) => status)).toEqual([401, 401, 401]);
  expect((await owner.api.get(`/jobs/${job.id}/applicants?search=unsigned`)).items).toEqual([]);
});

test('a job that ended 72 hours ago answers 410', async () => {
  await owner.api.post(`/jobs/${job.id}/close`);
  expect((await postPayload(createPayload())).status).toBe(200);
  await environment.advanceClock(72);
  expect((await postPayload(createPayload())).status).toBe(410);
});
