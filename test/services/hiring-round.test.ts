import { randomBytes } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { ApiClient } from '../../dev/api-client';
import { fetchFeedJobs } from '../../dev/boards/feed-crawler';
import { applyOnIndeedBoard } from '../../dev/boards/indeed-apply';
import { createReplyHeaders } from '../../dev/mail-reply';
import { createPdf } from '../support/document-fixtures';
import { publishTestJob, VALID_CARD } from '../support/factories';
import { createTestImage, uploadTestLogo } from '../support/logo-factories';
import { listThread, postTestMessage, waitForMessageStatus } from '../support/message-factories';
import { reservePorts } from '../support/ports';
import { startProductionEnvironment } from '../support/production-server';
import { submitApplyForm } from '../support/public-pages';
import { extractCode, waitUntil } from '../support/wait';
import { createTestBucket } from './support/buckets';
import { REFUSED_ADDRESS, startPostfix } from './support/postfix';

const OWNER_EMAIL = 'maya@people.test';
const CANDIDATE_EMAIL = 'sam@people.test';
const SUPPORT_EMAIL = 'support@people.test';
const UNKNOWN_EMAIL = 'gone@people.test';
const password = randomBytes(16).toString('hex');

// The board and every link reach the first instance. The owner's app and Postfix reach the second.
let environment, bucket, postfix, instances, instanceDirectories, board, owner, job;

beforeAll(async () => {
  [environment, bucket] = await Promise.all([startProductionEnvironment(), createTestBucket()]);
  const [listenerPort] = await reservePorts();
  postfix = await startPostfix({
    mailDomain: environment.variables.MAIL_DOMAIN,
    listenerPort,
    mailboxAddresses: [OWNER_EMAIL, CANDIDATE_EMAIL, SUPPORT_EMAIL],
  });
  instanceDirectories = ['first', 'second'].map((name) => join(environment.stateDirectory, name));
  for (const directory of instanceDirectories) await mkdir(directory);
  const variables = { ...bucket.variables, ...postfix.variables, SUPPORT_EMAIL };
  instances = await Promise.all([
    environment.startInstance({ ...variables, TMPDIR: instanceDirectories[0] }),
    environment.startAdditionalInstance({
      ...variables,
      TMPDIR: instanceDirectories[1],
      INBOUND_SMTP_PORT: listenerPort,
    }),
  ]);
  board = [...environment.boards.catalog.values()].find(({ applicationFormat }) => applicationFormat === 'indeed');
  owner = await signUpOwner();
  job = await publishTestJob(owner);
  await waitUntil(() => environment.boards.listAds(board.id).some(({ jobId }) => jobId === job.id));
});

afterAll(async () => {
  await environment?.stop();
  await postfix?.stop();
});

async function signUpOwner() {
  const { token } = await environment.api.post('/auth/signup', { name: 'Maya Okafor', email: OWNER_EMAIL, password });
  const api = new ApiClient(instances[1].url, token);
  await api.post('/me/email/confirm', { code: extractCode(await postfix.waitForMail(OWNER_EMAIL, /Confirm/)) });
  await api.post('/company', { name: 'Larkspur Coffee', city: 'Denver', region: 'CO', postcode: '80202' });
  await api.put('/billing/card', VALID_CARD);
  return { api };
}

async function applyOnBoard(applicantFields) {
  const { status, body } = await applyOnIndeedBoard(instances[0].url, board, job.id, applicantFields);
  expect(status).toBe(200);
  return owner.api.get(`/applicants/${body.id}`);
}

/** Returns the content of a file after checking that both instances serve the same bytes. */
async function downloadFromInstances(fileUrl) {
  const { pathname, search } = new URL(fileUrl);
  const responses = await Promise.all(instances.map(({ url }) => fetch(url + pathname + search)));
  expect(responses.map(({ status }) => status)).toEqual([200, 200]);
  const contents = await Promise.all(responses.map(async (response) => Buffer.from(await response.arrayBuffer())));
  expect(contents[0].equals(contents[1])).toBe(true);
  return contents[0];
}

test('a bounce from Postfix fails a message and an invite, and that of a confirmation is accepted', async () => {
  await submitApplyForm(job.publicUrl, { name: 'Gil Moreno', email: UNKNOWN_EMAIL });
  const [applicant] = (await owner.api.get(`/jobs/${job.id}/applicants?search=Moreno`)).items;
  await waitUntil(async () => /to=<notifications@.*status=sent/.test(await postfix.readLog()));
  const message = await postTestMessage(owner, applicant, 'Are you still looking?');
  expect((await waitForMessageStatus(owner, message, 'failed')).failureReason).toBe(
    'That email address doesn’t exist.',
  );

  await owner.api.post('/invites', { email: UNKNOWN_EMAIL });
  await waitUntil(async () => (await owner.api.get('/members')).items.some(({ deliveryFailed }) => deliveryFailed));
});

test('a confirmation that Postfix refuses is tried once', async () => {
  await submitApplyForm(job.publicUrl, { name: 'Rae Novak', email: REFUSED_ADDRESS });
  const failedTasks = environment.database.selectFrom('tasks').selectAll().where('failedAt', 'is not', null);
  expect(await waitUntil(() => failedTasks.executeTakeFirst())).toMatchObject({
    queue: 'mail',
    attemptCount: 1,
    runAt: null,
  });
});

test('mail for postmaster reaches the support address', async () => {
  await postfix.sendMail({
    from: CANDIDATE_EMAIL,
    to: `postmaster@${environment.variables.MAIL_DOMAIN}`,
    text: 'Check your SPF.',
  });
  const { parsed } = await postfix.waitForMail(SUPPORT_EMAIL, /postmaster@/);
  expect(String(parsed.attachments[0].content)).toContain('Check your SPF.');
});

test('two instances with no shared directory take an application to a hire, and erase its files', async () => {
  const { body: company } = await uploadTestLogo(owner, await createTestImage().png().toBuffer());
  expect((await downloadFromInstances(company.logoUrl)).toString('latin1', 1, 4)).toBe('PNG');

  const resume = await createPdf();
  const applicant = await applyOnBoard({
    fullName: 'Sam Rivera',
    email: CANDIDATE_EMAIL,
    resume: { file: { fileName: 'Sam.pdf', contentType: 'application/pdf', data: resume.toString('base64') } },
  });
  expect(applicant.sourceName).toBe(board.name);
  expect((await downloadFromInstances(applicant.resumeFileUrl)).equals(resume)).toBe(true);

  // Only Postfix's delivery report can cause this status before the reply.
  await waitForMessageStatus(owner, await postTestMessage(owner, applicant, 'Can you come on Tuesday?'), 'delivered');
  const certificate = randomBytes(400_000);
  await postfix.sendMail({
    ...createReplyHeaders(await postfix.waitForMail(CANDIDATE_EMAIL, /on Tuesday/)),
    text: 'Yes, at 3. My certificate is attached.',
    attachments: [{ filename: 'certificate.bin', content: certificate }],
  });
  const reply = await waitUntil(async () => (await listThread(owner, applicant))[1]);
  expect(reply).toMatchObject({ direction: 'in', body: 'Yes, at 3. My certificate is attached.' });
  expect((await downloadFromInstances(reply.attachments[0].fileUrl)).equals(certificate)).toBe(true);
  expect(await postfix.readLog()).toContain('TLS connection established to 127.0.0.1');

  await owner.api.patch(`/jobs/${job.id}/applicants`, { applicantIds: [applicant.id], stage: 'hired' });
  expect((await owner.api.get(`/applicants/${applicant.id}`)).stage).toBe('hired');
  await owner.api.post(`/jobs/${job.id}/close`);
  await waitUntil(async () => (await fetchFeedJobs(instances[0].url, board)).length === 0);

  expect(await bucket.listKeys()).toHaveLength(3);
  expect((await owner.api.sendRequest('DELETE', '/company', { password })).status).toBe(204);
  await waitUntil(async () => (await bucket.listKeys()).length === 0);
  expect(await Promise.all(instances.map((instance) => instance.stop()))).toEqual([0, 0]);
  for (const instance of instances) expect(instance.readLog().match(/"level":[56]0.*/g)).toBeNull();
});
