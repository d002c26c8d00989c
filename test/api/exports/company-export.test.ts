import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join, posix } from 'node:path';
import { Readable } from 'node:stream';

import { unzipSync } from 'fflate';
import { afterAll, afterEach, expect, test, vi } from 'vitest';

import { createReplyHeaders, deliverInboundMail } from '../../../dev/mail-reply';
import { createTestApplicant } from '../../support/applicant-factories';
import { createTestCompany, createTestDraft, publishTestJob } from '../../support/factories';
import { createTestImage, uploadTestLogo } from '../../support/logo-factories';
import { createTestConversation } from '../../support/message-factories';
import { insertSyntheticApplicants } from '../../support/synthetic-applicants';
import { listTablesContaining } from '../../support/table-scan';
import { createTestMember } from '../../support/team-factories';
import { startTestEnvironment } from '../../support/test-environment';
import { waitForIdleTasks, waitForMail, waitUntil } from '../../support/wait';

const environment = await startTestEnvironment();
afterAll(() => environment.stop());
afterEach(() => void vi.restoreAllMocks());

// The first is large enough to be streamed, and the others are read whole.
const FIRST_RESUME = { fileName: 'резюме.docx', content: randomBytes(600_000) };
const SECOND_RESUME = { fileName: 'Sam "final" CV?.pdf', content: randomBytes(3000) };
const ATTACHMENT = { filename: 'certificate.bin', content: randomBytes(3000) };

/** A company with a logo, a live job, a receipt, and an applicant with every kind of related data. */
async function createPopulatedCompany() {
  const owner = await createTestCompany(environment);
  const member = await createTestMember(environment, owner);
  await uploadTestLogo(owner, await createTestImage().png().toBuffer());
  const job = await publishTestJob(owner, { title: '../Barista / Cashier' });
  const applicant = await createTestApplicant(environment, job, { name: '李娜', resume: FIRST_RESUME });
  await createTestApplicant(environment, job, { name: '李娜', email: applicant.email, resume: SECOND_RESUME });

  const path = `/applicants/${applicant.id}`;
  await owner.api.put(`/jobs/${job.id}/scheduled-repost`, { expectedTotal: 4900 });
  await owner.api.put(`${path}/shortlist`);
  await owner.api.put(`${path}/rating`, { stars: 5 });
  await member.api.put(`${path}/rating`, { stars: 2 });
  await member.api.post(`${path}/notes`, { id: randomUUID(), body: 'Great latte art' });
  await member.api.put(`/saved-replies/${randomUUID()}`, { title: 'Directions', body: 'Use the green door.' });
  await owner.api.post('/support-requests', { id: randomUUID(), body: 'Please check the wording of our ad.' });
  await owner.api.post(`${path}/messages`, { id: randomUUID(), body: 'Can you come on Tuesday?' });
  const mail = await waitUntil(() =>
    environment.smtpSink.mails.find(({ to, text }) => to === applicant.email && text.includes('Tuesday')),
  );
  await deliverInboundMail(environment, { ...createReplyHeaders(mail), text: 'Yes, at 3.', attachments: [ATTACHMENT] });
  await waitForIdleTasks(environment);
  return { owner, member, job, applicant };
}

async function createCompanyWithResume() {
  const owner = await createTestCompany(environment, { card: null });
  await createTestApplicant(environment, await createTestDraft(owner), { resume: FIRST_RESUME });
  return owner;
}

async function requestArchive(owner) {
  return fetch((await owner.api.post('/company/export')).url);
}

async function downloadArchive(owner) {
  const files = unzipSync(new Uint8Array(await (await requestArchive(owner)).arrayBuffer()));
  const paths = Object.keys(files);
  const readEntry = (suffix) => Buffer.from(files[paths.find((path) => path.endsWith(suffix))]);
  return { paths, readEntry, readJson: (suffix) => JSON.parse(readEntry(suffix)) };
}

function getCompanyDirectory({ company }) {
  return join(environment.stateDirectory, 'files', 'companies', company.id);
}

test('the export holds all of the company’s data, nobody’s stars and nothing of another company', async () => {
  await createCompanyWithResume();
  const { owner, job } = await createPopulatedCompany();
  const { paths, readEntry, readJson } = await downloadArchive(owner);

  expect(paths).toHaveLength(12);
  expect(paths.filter((path) => path !== posix.normalize(path) || /["?]/.test(path))).toEqual([]);
  expect(readJson('company.json')).toMatchObject({
    id: owner.company.id,
    members: [{ role: 'owner' }, { name: 'Jonas Weber' }],
  });
  expect(readJson('job.json')).toMatchObject({ title: job.title, description: job.description, status: 'live' });
  expect(readJson('saved-replies.json')).toMatchObject([{ title: 'Directions', body: 'Use the green door.' }]);
  expect(readJson('job.json').scheduledRepost).toEqual({ expectedTotal: 4900, currency: 'USD' });
  expect(readJson('support-requests.json')).toMatchObject([{ body: 'Please check the wording of our ad.' }]);
  expect(readEntry('applicants.csv').toString()).toContain('李娜');
  expect(readEntry(`${readJson('receipts.json')[0].number}.pdf`).toString('latin1', 0, 5)).toBe('%PDF-');

  const [record] = readJson('applicants.json');
  expect(record).toMatchObject({
    name: '李娜',
    shortlistedAt: expect.any(String),
    notes: [{ author: 'Jonas Weber', body: 'Great latte art' }],
    messages: [
      { direction: 'out', sender: owner.name, body: 'Can you come on Tuesday?' },
      { direction: 'in', body: 'Yes, at 3.' },
    ],
  });
  expect(
    readEntry('applicants.json')
      .toString()
      .match(/"\w*(rating|stars)\w*": [^,]*/gi),
  ).toEqual(['"averageRating": 3.5', '"ratingCount": 2']);
  expect(record.resume.fileName).toBe(SECOND_RESUME.fileName);
  expect(readEntry(record.resume.path)).toEqual(SECOND_RESUME.content);
  expect(readEntry(record.earlierSubmissions[0].resume.path).equals(FIRST_RESUME.content)).toBe(true);
  expect(readEntry(record.messages[1].attachments[0].path)).toEqual(ATTACHMENT.content);
});

test('the export lists every applicant once, at and past a batch boundary', async () => {
  const owner = await createTestCompany(environment, { card: null });
  const job = await createTestDraft(owner);
  const ids = [];
  for (const applicantCount of [200, 201]) {
    while (ids.length < applicantCount) ids.push((await createTestApplicant(environment, job)).id);
    expect((await downloadArchive(owner)).readJson('applicants.json').map(({ id }) => id)).toEqual(ids.toSorted());
  }
});

test('a lost file is reported in the archive, and a read error aborts the download', async () => {
  const owner = await createCompanyWithResume();
  await rm(getCompanyDirectory(owner), { recursive: true });
  expect((await downloadArchive(owner)).paths).toContainEqual(expect.stringMatching(/резюме.*\.docx\.missing\.txt$/));

  const failingStream = new Readable({ read: () => undefined });
  failingStream.push(FIRST_RESUME.content);
  vi.spyOn(environment.server.context.fileStore, 'openReadStream').mockResolvedValue(failingStream);
  const response = await requestArchive(owner);
  failingStream.destroy(new Error('EIO'));
  await expect(response.arrayBuffer()).rejects.toThrow(TypeError);
});

test('a canceled download closes the file that it was reading', async () => {
  const owner = await createCompanyWithResume();
  const endlessStream = new Readable({ read: () => setImmediate(() => endlessStream.push(Buffer.alloc(65_536))) });
  vi.spyOn(environment.server.context.fileStore, 'openReadStream').mockResolvedValue(endlessStream);
  const response = await requestArchive(owner);
  await waitUntil(() => endlessStream.isPaused());
  await response.body.cancel();
  await expect.poll(() => endlessStream.destroyed, { timeout: 30_000 }).toBe(true);
});

test('an export URL stops working after a transfer', async () => {
  const owner = await createTestCompany(environment, { card: null });
  const member = await createTestMember(environment, owner);
  const { url } = await owner.api.post('/company/export');
  await owner.api.post('/company/transfer', { userId: member.user.id, password: owner.password });
  expect((await fetch(url)).status).toBe(403);
});

test('closing takes the ads down and deletes everything except the financial records', async () => {
  const otherOwner = await createCompanyWithResume();
  const { owner, member, job, applicant } = await createPopulatedCompany();
  const countBoardsWithAd = () =>
    [...environment.boards.catalog.values()].filter(
      ({ id, delivery }) => delivery === 'api' && environment.boards.listAds(id).some(({ jobId }) => jobId === job.id),
    ).length;
  expect(countBoardsWithAd()).toBe(120);
  expect((await owner.api.sendRequest('DELETE', '/company', { password: 'incorrect' })).status).toBe(400);

  await owner.api.delete('/company', { password: owner.password });
  expect((await fetch(job.publicUrl)).status).toBe(404);
  expect((await member.api.get('/me')).company).toBeNull();
  await waitForMail(environment, member.email, /has left Hirebell/);
  await waitForIdleTasks(environment);
  expect(countBoardsWithAd()).toBe(0);
  expect([owner, otherOwner].map((account) => existsSync(getCompanyDirectory(account)))).toEqual([false, true]);

  await environment.advanceClock(1);
  await waitForIdleTasks(environment);
  expect(await listTablesContaining(environment, owner.company.id, job.id, applicant.id, applicant.email)).toEqual([
    'postings',
    'receipts',
  ]);
});

test('closing a company with 1,000 applicants ends its reply addresses and unread counts at once', async () => {
  const { owner, job, mail } = await createTestConversation(environment);
  const { database } = environment.server.context;
  await deliverInboundMail(environment, { ...createReplyHeaders(mail), text: 'Yes.' });
  // Each applicant has more than five search terms.
  await insertSyntheticApplicants(database, {
    companyId: owner.company.id,
    jobId: job.id,
    memberIds: [owner.user.id],
    count: 1000,
  });
  await owner.api.delete('/company', { password: owner.password });

  await expect(deliverInboundMail(environment, { ...createReplyHeaders(mail), text: 'Hello?' })).rejects.toThrow(/550/);
  await owner.api.post('/company', { name: 'Next Venture', city: 'Denver', postcode: '80202' });
  expect(await owner.api.get('/me/unread-counts')).toEqual({ unreadApplicantCount: 0, unreadConversationCount: 0 });

  await environment.advanceClock(1);
  await waitForIdleTasks(environment);
  expect(await listTablesContaining(environment, owner.company.id, job.id)).toEqual([]);
});

test('closing waits for a pending payment', async () => {
  const owner = await createTestCompany(environment);
  const premiumBoard = [...environment.boards.catalog.values()].find(({ premium }) => premium);
  const charge = vi.spyOn(environment.paymentGateway, 'charge').mockRejectedValue(new Error('ETIMEDOUT'));
  const job = await publishTestJob(owner, { premiumBoardIds: [premiumBoard.id] });
  const requestClosure = () => owner.api.sendRequest('DELETE', '/company', { password: owner.password });
  expect((await requestClosure()).body.error.code).toBe('payment_pending');

  charge.mockRestore();
  await waitForIdleTasks(environment);
  await environment.advanceClock(1);
  await waitUntil(async () => (await owner.api.get(`/jobs/${job.id}`)).status === 'live');
  expect((await requestClosure()).status).toBe(204);
});
