import { randomUUID } from 'node:crypto';

import { sumAmounts } from '@hirebell/contracts/billing';
import { listReceiptAmountRows } from '@hirebell/contracts/receipts';
import { requestRefund } from '@hirebell/server/modules/billing/refunds';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';

import {
  advanceClockAndWait,
  createPayableDraft,
  listMails,
  listReceipts,
  PREMIUM_BOARD,
  REJECTING_BOARD,
  sendCheckout,
  startBillingEnvironment,
  transferCompany,
} from '../../support/billing-environment';
import { createTestCompany, publishTestJob } from '../../support/factories';
import { waitForIdleTasks } from '../../support/wait';

let environment;
let gateway;

beforeAll(async () => {
  environment = await startBillingEnvironment();
  gateway = environment.paymentGateway;
});
afterEach(() => {
  vi.restoreAllMocks();
  gateway.refundStatus = 'succeeded';
});
afterAll(() => environment.stop());

async function createPaidJob() {
  const { owner, job } = await createPayableDraft(environment);
  return { owner, job, posting: (await sendCheckout(owner, job)).body };
}

async function refundPosting({ id }, amount) {
  const result = await requestRefund(environment.server.context, id, amount);
  await waitForIdleTasks(environment);
  return result;
}

function refundAtProcessor({ paymentRef }, amount) {
  return gateway.refundCharge(paymentRef, amount, { idempotencyKey: randomUUID() });
}

function listSupportSubjects({ id }) {
  return listMails(environment, 'support@hirebell.test', new RegExp(id)).map(({ subject }) => subject.split(':')[0]);
}

/** Asserts the receipt's rows after "Total paid", and the cost in Results. */
async function expectRefundRows({ owner, job }, expectedRows, totalCost) {
  const rows = listReceiptAmountRows((await listReceipts(owner))[0]);
  const refundRows = rows.slice(rows.findIndex(({ isTotal }) => isTotal)).filter(({ isTotal }) => !isTotal);
  expect(refundRows.map(({ label, value }) => `${label} ${value}`)).toEqual(expectedRows);
  expect(await owner.api.get(`/jobs/${job.id}/results`)).toMatchObject({ totalCost });
}

test('requestRefund refunds a part, then the rest, and no more', async () => {
  const sale = await createPaidJob();

  await refundPosting(sale.posting, 400);
  for (const amount of [1101, 0, -1, 0.5])
    await expect(refundPosting(sale.posting, amount)).rejects.toThrow('has 1100 minor units');
  expect(await refundPosting(sale.posting)).toBe(1100);

  await expect(refundPosting(sale.posting)).rejects.toMatchObject({ code: 'not_refundable' });
  await advanceClockAndWait(environment, 6);
  await expectRefundRows(sale, ['Refund -$4.00', 'Refund -$11.00'], 0);
  expect(gateway.listCharges(sale.owner.company.id)).toMatchObject([{ refundedAmount: 1500 }]);
  expect(listMails(environment, sale.owner.email, /refund/)).toHaveLength(2);
});

test('a pending refund is on its way until the processor completes it', async () => {
  const sale = await createPaidJob();
  gateway.refundStatus = 'pending';
  await refundPosting(sale.posting, 400);
  await expectRefundRows(sale, ['Refund on its way -$4.00'], 1500);
  expect(listMails(environment, sale.owner.email, /refund/)).toEqual([]);

  gateway.refundStatus = 'succeeded';
  await advanceClockAndWait(environment, 1);

  await expectRefundRows(sale, ['Refund -$4.00'], 1100);
});

test('a failed refund goes to support once, whose refund at the processor settles it', async () => {
  const sale = await createPaidJob();
  gateway.refundStatus = 'failed';
  await refundPosting(sale.posting, 400);
  gateway.refundStatus = 'succeeded';
  await advanceClockAndWait(environment, 1);
  await expectRefundRows(sale, ['Delayed refund -$4.00'], 1500);

  await refundAtProcessor(sale.posting, 400);
  await advanceClockAndWait(environment, 6);

  await expectRefundRows(sale, ['Refund -$4.00'], 1100);
  expect(listSupportSubjects(sale.posting)).toEqual(['Failed refund of $4.00']);
});

test('a refund made at the processor reaches the receipt and Results once, also if the list then lags', async () => {
  const sale = await createPaidJob();
  const staleReceipts = await gateway.listReceipts(sale.owner.company.id);
  await advanceClockAndWait(environment, 40 * 24);

  await refundAtProcessor(sale.posting, 600);
  await advanceClockAndWait(environment, 24);
  const listSpy = vi.spyOn(gateway, 'listReceipts').mockResolvedValue(staleReceipts);
  await advanceClockAndWait(environment, 24);
  listSpy.mockRestore();
  await advanceClockAndWait(environment, 24);

  await expectRefundRows(sale, ['Refund -$6.00'], 900);
  expect(listMails(environment, sale.owner.email, /refund/)).toHaveLength(1);
});

test('a refund that fails after succeeding is reversed once, but not while the list may lag', async () => {
  const sale = await createPaidJob();
  const [unrefundedReceipt] = await gateway.listReceipts(sale.owner.company.id);
  await refundPosting(sale.posting, 400);
  const failedReceipt = { ...unrefundedReceipt, failedRefundAmount: 400 };
  const listSpy = vi.spyOn(gateway, 'listReceipts').mockResolvedValue([failedReceipt]);
  await advanceClockAndWait(environment, 1);
  expect(listSpy).toHaveBeenCalledWith(sale.owner.company.id);
  await expectRefundRows(sale, ['Refund -$4.00'], 1100);

  for (const durationHours of [6, 6]) await advanceClockAndWait(environment, durationHours);

  await expectRefundRows(sale, ['Refund -$4.00', 'Refund reversed $4.00'], 1500);
  const { statements } = await sale.owner.api.get('/billing/bookkeeping');
  expect(sumAmounts(statements.flatMap(({ totals }) => totals))).toBe(1500);
  expect(listSupportSubjects(sale.posting)).toEqual(['Refund reversed, $4.00']);
  expect(listMails(environment, sale.owner.email, /Refund reversed: \$4\.00/)).toHaveLength(1);

  listSpy.mockResolvedValue([{ ...failedReceipt, refundedAmount: 400 }]);
  await advanceClockAndWait(environment, 6);
  await expectRefundRows(sale, ['Refund -$4.00', 'Refund reversed $4.00', 'Refund -$4.00'], 1100);
});

test('a chargeback and its reversal reach the receipt, Results and support', async () => {
  const sale = await createPaidJob();

  gateway.setChargebackAmount(sale.posting.paymentRef, 1500);
  for (const durationHours of [6, 6]) await advanceClockAndWait(environment, durationHours);
  await expectRefundRows(sale, ['Chargeback -$15.00'], 0);
  await expect(refundPosting(sale.posting)).rejects.toMatchObject({ code: 'not_refundable' });
  gateway.setChargebackAmount(sale.posting.paymentRef, 0);
  await advanceClockAndWait(environment, 6);

  await expectRefundRows(sale, ['Chargeback -$15.00', 'Chargeback reversed $15.00'], 1500);
  expect(listSupportSubjects(sale.posting)).toEqual(['Chargeback, $15.00', 'Chargeback reversed, $15.00']);
});

test.each(['pending', 'failed'])('a chargeback cancels a %s refund, and its reversal restores it', async (status) => {
  const sale = await createPaidJob();
  gateway.refundStatus = status;
  await refundPosting(sale.posting, 400);
  const refundSpy = vi.spyOn(gateway, 'refundCharge');

  gateway.setChargebackAmount(sale.posting.paymentRef, 1500);
  await advanceClockAndWait(environment, 1);
  await expectRefundRows(sale, ['Chargeback -$15.00'], 0);
  expect(listMails(environment, sale.owner.email, /Chargeback: \$15\.00/)).toHaveLength(1);
  const listSpy = vi.spyOn(gateway, 'listReceipts');
  await advanceClockAndWait(environment, 1);
  expect(listSpy).not.toHaveBeenCalledWith(sale.owner.company.id);

  gateway.setChargebackAmount(sale.posting.paymentRef, 0);
  await advanceClockAndWait(environment, 6);
  const chargebackRows = ['Chargeback -$15.00', 'Chargeback reversed $15.00'];
  await expectRefundRows(sale, ['Delayed refund -$4.00', ...chargebackRows], 1500);
  expect(refundSpy).not.toHaveBeenCalled();
  const supportMails = listMails(environment, 'support@hirebell.test', new RegExp(`reversed.*${sale.posting.id}`));
  expect(supportMails[0].text).toContain('The refund of $4.00 is owed again.');

  gateway.refundStatus = 'succeeded';
  await refundAtProcessor(sale.posting, 400);
  await advanceClockAndWait(environment, 6);
  await expectRefundRows(sale, ['Refund -$4.00', ...chargebackRows], 1100);
});

test('an undelivered board is not refunded after a chargeback that no poll has found yet', async () => {
  const owner = await createTestCompany(environment);
  const job = await publishTestJob(owner, { premiumBoardIds: [REJECTING_BOARD.id] });
  await advanceClockAndWait(environment, 71);
  const [{ paymentRef, amount }] = gateway.listCharges(owner.company.id);
  gateway.setChargebackAmount(paymentRef, amount);
  const refundSpy = vi.spyOn(gateway, 'refundCharge');

  await advanceClockAndWait(environment, 1);

  expect(refundSpy).not.toHaveBeenCalled();
  await expectRefundRows({ owner, job }, ['Chargeback -$25.00'], 0);
  expect((await owner.api.get(`/jobs/${job.id}/results`)).premiumBoards).toMatchObject([{ refundPending: false }]);
});

test('the refund of an undelivered board is limited to what an earlier refund has left', async () => {
  const owner = await createTestCompany(environment);
  const job = await publishTestJob(owner, { premiumBoardIds: [PREMIUM_BOARD.id, REJECTING_BOARD.id] });
  await refundPosting((await listReceipts(owner))[0], 3000);

  await advanceClockAndWait(environment, 72);

  await expectRefundRows({ owner, job }, ['Refund -$30.00', 'Refund -$10.00'], 0);
});

test('after a transfer, the payer is told of a refund, and neither mail calls the card the reader’s', async () => {
  const { owner, posting } = await createPaidJob();
  const newOwner = await transferCompany(environment, owner);

  await refundPosting(posting);

  const [[payerMail], [ownerMail]] = [owner, newOwner].map(({ email }) => listMails(environment, email, /refund/));
  for (const { text } of [payerMail, ownerMail]) expect(text).toContain('refunded $15.00 to the Visa ending in 4242');
  expect(ownerMail.text).toContain('View receipt');
  expect(payerMail.text).not.toContain('View receipt');
});

test('the payer is told of a refund after the company has been closed', async () => {
  const { owner, posting } = await createPaidJob();
  await owner.api.delete('/company', { password: owner.password });

  await refundPosting(posting);

  expect(listMails(environment, owner.email, /\$15\.00 refund/)).toHaveLength(1);
});
