import {
  countLiveBoards,
  explainDistribution,
  formatDistributionSummary,
} from '@hirebell/contracts/distribution-summary';
import { listReceiptAmountRows } from '@hirebell/contracts/receipts';
import { formatPremiumBoardResult } from '@hirebell/contracts/results';
import { billingMigrations } from '@hirebell/server/modules/billing/migrations';
import { sql } from 'kysely';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';

import {
  advanceClockAndWait,
  listMails,
  listPushTypes,
  listReceipts,
  PREMIUM_BOARD,
  REJECTING_BOARD,
  startBillingEnvironment,
} from '../../support/billing-environment';
import { createTestCompany, publishTestJob } from '../../support/factories';
import { waitForIdleTasks } from '../../support/wait';

let environment;

beforeAll(async () => {
  environment = await startBillingEnvironment();
});
afterEach(() => {
  vi.restoreAllMocks();
  environment.boards.setResponseMode(PREMIUM_BOARD.id, 'ok');
  environment.boards.setResponseMode(REJECTING_BOARD.id, 'rejecting');
});
afterAll(() => environment.stop());

async function publishOnBothBoards() {
  const owner = await createTestCompany(environment);
  const job = await publishTestJob(owner, { premiumBoardIds: [PREMIUM_BOARD.id, REJECTING_BOARD.id] });
  await waitForIdleTasks(environment);
  return { owner, job };
}

async function expectRefundedAmount(owner, refundedAmount) {
  expect(environment.paymentGateway.listCharges(owner.company.id)).toMatchObject([{ amount: 4000, refundedAmount }]);
  expect(await listReceipts(owner)).toMatchObject([{ total: 4000, refundedAmount }]);
}

test('a premium board that has never been live is withdrawn and refunded once, at 72 hours', async () => {
  const { owner, job } = await publishOnBothBoards();
  await advanceClockAndWait(environment, 71.5);
  await expectRefundedAmount(owner, 0);

  await advanceClockAndWait(environment, 0.5);
  await expectRefundedAmount(owner, 2500);
  environment.boards.setResponseMode(REJECTING_BOARD.id, 'ok');
  await owner.api.post('/boards/distribute', { jobId: job.id });
  await owner.api.patch(`/jobs/${job.id}`, { title: 'Evening Barista' });
  await advanceClockAndWait(environment, 100);

  await expectRefundedAmount(owner, 2500);
  const [receipt] = await listReceipts(owner);
  expect(receipt.lineItems.map((item) => item.refundStatus)).toEqual([null, null, 'refunded']);
  const { status, distributions } = await owner.api.get(`/jobs/${job.id}`);
  expect(status).toBe('live');
  expect(distributions.filter((board) => board.status !== 'live')).toMatchObject([
    { boardId: REJECTING_BOARD.id, status: 'removed' },
  ]);
  expect(environment.boards.listAds(REJECTING_BOARD.id).map((ad) => ad.jobId)).not.toContain(job.id);
  expect(listPushTypes(environment, owner)).toEqual(['refund']);
  expect(listMails(environment, owner.email, /\$25\.00 refund/)).toMatchObject([
    { text: expect.stringContaining('Total after refund: $15.00') },
  ]);
  expect(JSON.stringify(await owner.api.get(`/jobs/${job.id}/timeline`))).toContain('$25.00 for Shiftlark');
});

test('two boards that never went live share one refund', async () => {
  environment.boards.setResponseMode(PREMIUM_BOARD.id, 'rejecting');
  const { owner } = await publishOnBothBoards();
  const refundSpy = vi.spyOn(environment.paymentGateway, 'refundCharge');

  await advanceClockAndWait(environment, 72);

  expect(refundSpy).toHaveBeenCalledOnce();
  await expectRefundedAmount(owner, 4000);
});

test('a board that was live before it rejected an edit is not refunded', async () => {
  environment.boards.setResponseMode(REJECTING_BOARD.id, 'ok');
  const { owner, job } = await publishOnBothBoards();
  environment.boards.setResponseMode(REJECTING_BOARD.id, 'rejecting');
  await owner.api.patch(`/jobs/${job.id}`, { title: 'Evening Barista' });

  await advanceClockAndWait(environment, 72);

  await expectRefundedAmount(owner, 0);
});

test('a job closed before the deadline is not refunded', async () => {
  const { owner, job } = await publishOnBothBoards();
  await advanceClockAndWait(environment, 71);
  await owner.api.post(`/jobs/${job.id}/close`);

  await advanceClockAndWait(environment, 2);

  await expectRefundedAmount(owner, 0);
});

test('a job that was live at the deadline is refunded even if it has expired when the task runs', async () => {
  const { owner } = await publishOnBothBoards();

  await advanceClockAndWait(environment, 721);

  await expectRefundedAmount(owner, 2500);
});

test.each([1, 30])('a refund whose response was lost is recorded, not repeated, %i hours later', async (delayHours) => {
  environment.boards.setResponseMode(PREMIUM_BOARD.id, 'rejecting');
  environment.boards.setResponseMode(REJECTING_BOARD.id, 'ok');
  const { owner } = await publishOnBothBoards();
  vi.spyOn(environment.paymentGateway, 'refundCharge').mockImplementationOnce(async (...refundArguments) => {
    await environment.paymentGateway.refundCharge(...refundArguments);
    throw new Error('Refund response timed out');
  });
  await advanceClockAndWait(environment, 72);
  expect((await listReceipts(owner))[0].lineItems[1].refundStatus).toBe('pending');

  await advanceClockAndWait(environment, delayHours);

  await expectRefundedAmount(owner, 1500);
  expect(listPushTypes(environment, owner)).toEqual(['refund']);
});

test('a refund that is unconfirmed when its key expires goes to support, whose manual refund is recorded', async () => {
  const { owner } = await publishOnBothBoards();
  const [{ paymentRef, idempotencyKey: postingId }] = environment.paymentGateway.listCharges(owner.company.id);
  vi.spyOn(environment.paymentGateway, 'refundCharge').mockRejectedValueOnce(new Error('HTTP 503'));
  for (const durationHours of [72, 30, 1]) await advanceClockAndWait(environment, durationHours);

  await expectRefundedAmount(owner, 0);
  const { supportEmail } = environment.server.context.settings;
  expect(listMails(environment, supportEmail, new RegExp(`refund of \\$25.00.*${postingId}`))).toHaveLength(1);

  await environment.paymentGateway.refundCharge(paymentRef, 2500, { idempotencyKey: 'manual-refund' });
  await advanceClockAndWait(environment, 1);

  await expectRefundedAmount(owner, 2500);
});

test('while refunds answer 500, the refund is on its way everywhere, and the board is no longer counted', async () => {
  const { owner, job } = await publishOnBothBoards();
  vi.spyOn(environment.paymentGateway, 'refundCharge').mockRejectedValue(new Error('HTTP 500'));

  await advanceClockAndWait(environment, 72);

  const { distributions } = await owner.api.get(`/jobs/${job.id}`);
  const { premiumBoards, totalCost } = await owner.api.get(`/jobs/${job.id}/results`);
  const isWithdrawnBoard = ({ boardId }) => boardId === REJECTING_BOARD.id;
  for (const text of [
    explainDistribution(distributions.find(isWithdrawnBoard), true),
    formatPremiumBoardResult(premiumBoards.find(isWithdrawnBoard), 'USD'),
    listReceiptAmountRows((await listReceipts(owner))[0]).at(-1).label,
  ])
    expect(text).toContain('Refund on its way');
  expect(totalCost).toBe(4000);
  expect(countLiveBoards(distributions)).toEqual({ liveCount: 3, boardCount: 3 });
  expect(formatDistributionSummary(distributions)).toBe('Live on 3 of 3 boards');
});

test('an unconfirmed refund stored by release 1.1.0 is migrated with its key, and completes once', async () => {
  const { database } = environment.server.context;
  const { owner } = await publishOnBothBoards();
  const refundSpy = vi.spyOn(environment.paymentGateway, 'refundCharge').mockRejectedValue(new Error('HTTP 500'));
  await advanceClockAndWait(environment, 72);
  const [receipt] = await listReceipts(owner);
  refundSpy.mockRestore();
  const [{ paymentRef }] = environment.paymentGateway.listCharges(owner.company.id);
  await environment.paymentGateway.refundCharge(paymentRef, 2500, { idempotencyKey: `${receipt.id}:refund` });
  await database.deleteFrom('refunds').where('postingId', '=', receipt.id).execute();
  await database.updateTable('receipts').set({ jobLocation: null, seller: null }).execute();

  for (const name of ['2121_fill_refunds', '2131_fill_receipt_locations'])
    await sql.raw(billingMigrations[name]).execute(database);

  expect(await listReceipts(owner)).toEqual([receipt]);
  await advanceClockAndWait(environment, 1);
  await expectRefundedAmount(owner, 2500);
});
