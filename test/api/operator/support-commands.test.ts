import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { TEST_CARD_NUMBERS } from '../../fake-payment-gateway';
import { createTestApplicant } from '../../support/applicant-factories';
import {
  advanceClockAndWait,
  createCard,
  createPayableDraft,
  listMails,
  listPushTypes,
  listReceipts,
  sendCheckout,
  startBillingEnvironment,
} from '../../support/billing-environment';
import { listShownTitles, STANDARD_BOARD_IDS } from '../../support/board-support';
import {
  createTestCompany,
  createTestDraft,
  createTestEmail,
  publishDraft,
  publishTestJob,
} from '../../support/factories';
import { backUpJob } from '../../support/job-copies';
import { postTestMessage } from '../../support/message-factories';
import { applyOperatorCommand, runOperator } from '../../support/operator';
import { serverBundleDirectory, startProductionServer } from '../../support/production-server';
import { waitForIdleTasks, waitForMail } from '../../support/wait';

const environment = await startBillingEnvironment();
afterAll(() => environment.stop());

const listBoardTitles = (job) => listShownTitles(environment, STANDARD_BOARD_IDS, job.id).filter(Boolean);

test('support finds a company, a job, a receipt and a request by what a customer would quote', async () => {
  const owner = await createTestCompany(environment, { name: 'Café Zinnia' });
  const job = await publishTestJob(owner, { title: 'Pâtissier' });
  const [receipt] = await listReceipts(owner);
  const request = await owner.api.post('/support-requests', { id: randomUUID(), body: 'Please call me.' });

  for (const query of [owner.company.id, 'café zin', owner.email.toUpperCase(), owner.company.publicUrl])
    expect(await runOperator(environment, 'find-company', query), query).toMatchObject([
      { companyId: owner.company.id },
    ]);
  for (const query of [job.id, `${job.publicUrl}?source=flyer`, job.shortUrl, 'pâtiss', owner.company.id])
    expect(await runOperator(environment, 'find-job', query), query).toMatchObject([{ jobId: job.id }]);
  for (const query of [receipt.number, receipt.id, job.id])
    expect(await runOperator(environment, 'find-receipt', query), query).toMatchObject([{ number: receipt.number }]);
  for (const command of ['find-company', 'find-job', 'find-receipt'])
    expect(await runOperator(environment, command, '%')).toEqual([]);
  expect(await runOperator(environment, 'list-support-requests')).toMatchObject([{ ...request, email: owner.email }]);
});

test('a suspended company loses its live ads and reaches nobody, until it is restored', async () => {
  const owner = await createTestCompany(environment);
  const job = await publishTestJob(owner);
  const applicant = await createTestApplicant(environment, job, { sourceBoardId: STANDARD_BOARD_IDS[0] });
  await applyOperatorCommand(environment, 'suspend-company', owner.company.id, '--reason', 'Fake ads.');
  await waitForIdleTasks(environment);
  expect(listBoardTitles(job)).toEqual([]);
  expect((await waitForMail(environment, owner.email, /suspended/)).text).toContain('Fake ads.');
  expect((await owner.api.get('/me')).company.isSuspended).toBe(true);

  const repost = await owner.api.post(`/jobs/${job.id}/repost`);
  const attempts = [
    () => publishDraft(owner, repost.id),
    () => owner.api.post('/invites', { email: createTestEmail() }),
    () => postTestMessage(owner, applicant, 'Hello'),
    () => owner.api.delete('/company', { password: owner.password }),
  ];
  for (const sendAttempt of attempts) await expect(sendAttempt()).rejects.toThrow(/403.*company_suspended/);
  await applyOperatorCommand(environment, 'restore-company', owner.company.id);
  for (const sendAttempt of attempts) await sendAttempt();
});

test('a payment that settles after a suspension is refunded, and nothing says that the job is live', async () => {
  const { owner, job } = await createPayableDraft(environment, createCard(TEST_CARD_NUMBERS.timeout));
  expect((await sendCheckout(owner, job)).status).toBe(202);
  await applyOperatorCommand(environment, 'suspend-company', owner.company.id);
  await advanceClockAndWait(environment, 1);
  expect((await owner.api.get(`/jobs/${job.id}`)).status).toBe('closed');
  expect(listBoardTitles(job)).toEqual([]);
  expect(environment.paymentGateway.listCharges(owner.company.id)).toMatchObject([{ refundedAmount: 1500 }]);
  expect(listPushTypes(environment, owner)).toEqual(['refund']);
  expect(listMails(environment, owner.email, /receipt|refund/)).toMatchObject([
    { subject: `$15.00 refund for ${job.title}` },
  ]);
});

test('remove-lost-ads removes the logged ads that a restore lost, and a restored draft can be published again', async () => {
  const { database, logger } = environment.server.context;
  const logSpy = vi.spyOn(logger, 'info');
  onTestFinished(() => logSpy.mockRestore());
  const owner = await createTestCompany(environment);
  const [keptJob, lostJob] = [await publishTestJob(owner), await publishTestJob(owner)];
  const draft = await createTestDraft(owner);
  const restoreDraft = await backUpJob(database, draft.id);
  await publishDraft(owner, draft.id);
  await waitForIdleTasks(environment);
  await restoreDraft();
  await database.deleteFrom('jobs').where('id', '=', lostJob.id).execute();
  await database.deleteFrom('receipts').where('companyId', '=', owner.company.id).execute();
  await database.deleteFrom('postings').where('jobId', '=', draft.id).execute();
  const countAds = () => [keptJob, lostJob, draft].map((job) => listBoardTitles(job).length);
  expect(countAds()).toEqual([1, 1, 1]);

  await advanceClockAndWait(environment, 1);
  const jobIds = logSpy.mock.calls.flatMap(([fields, message]) => (message === 'Job distributed' ? fields.jobId : []));
  expect(await applyOperatorCommand(environment, 'remove-lost-ads', ...jobIds)).toEqual({
    lostJobIds: [lostJob.id, draft.id],
  });
  await waitForIdleTasks(environment);
  expect(countAds()).toEqual([1, 0, 0]);

  environment.clock.advanceTime(1000);
  await publishDraft(owner, draft.id);
  await waitForIdleTasks(environment);
  expect(countAds()).toEqual([1, 0, 1]);
});

test('approving a company lifts its quota', async () => {
  const owner = await createTestCompany(environment, { trustLevel: 'unverified' });
  for (let index = 0; index < 3; index += 1) await publishTestJob(owner);
  await expect(publishTestJob(owner)).rejects.toThrow(/rate_limited/);
  await applyOperatorCommand(environment, 'approve-company', owner.company.id);
  expect((await publishTestJob(owner)).status).toBe('live');
});

test('a Posting is refunded in part, then in whole, and never by a preview or beyond its total', async () => {
  const { owner, job } = await createPayableDraft(environment);
  const postingId = (await sendCheckout(owner, job)).body.id;
  async function getRefundedAmount() {
    await waitForIdleTasks(environment);
    return environment.paymentGateway.listCharges(owner.company.id)[0].refundedAmount;
  }

  expect(await runOperator(environment, 'refund-posting', postingId, '--reason', 'Goodwill')).toMatchObject([
    { preview: { refund: '$15.00' } },
  ]);
  await applyOperatorCommand(environment, 'refund-posting', postingId, '--amount', '$4.50');
  expect(await getRefundedAmount()).toBe(450);
  await expect(applyOperatorCommand(environment, 'refund-posting', postingId, '--amount', '11')).rejects.toThrow(
    /not refundable/,
  );
  expect(await applyOperatorCommand(environment, 'refund-posting', postingId)).toMatchObject({ refund: '$10.50' });
  expect(await getRefundedAmount()).toBe(1500);
});

test('the built commands run from any directory on a systemd EnvironmentFile, and print no warning', async () => {
  const server = await startProductionServer();
  onTestFinished(() => server.stop());
  const owner = await createTestCompany(server, { card: null });
  const settingsFile = join(server.stateDirectory, 'server.env');
  await writeFile(
    settingsFile,
    Object.entries(server.variables).map(([name, value]) => `${name}=${value}\n`),
  );
  function runCommand(...commandArguments) {
    const nodeArguments = [join(serverBundleDirectory, 'operator.js'), '--settings-file', settingsFile];
    return promisify(execFile)(process.execPath, [...nodeArguments, ...commandArguments], { cwd: '/', env: {} });
  }

  expect(await runCommand('unresolved-payments')).toEqual({ stdout: '', stderr: '' });
  expect((await runCommand('--help')).stdout).toContain('erase-candidate');
  const suspension = ['suspend-company', owner.company.id, '--reason', 'Fake ads.'];
  expect((await runCommand(...suspension)).stderr).toContain('Nothing was changed');
  expect((await runCommand(...suspension, '--yes')).stderr).toBe('');
  await waitForMail(server, owner.email, /suspended/);
  await expect(runCommand(...suspension)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^companyId .*\n$/),
  });
});
