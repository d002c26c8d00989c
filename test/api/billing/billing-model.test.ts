import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { TEST_CARD_NUMBERS } from '../../fake-payment-gateway';
import {
  advanceClockAndWait,
  createCard,
  listReceipts,
  PREMIUM_BOARD,
  REJECTING_BOARD,
  sendCheckout,
  startBillingEnvironment,
} from '../../support/billing-environment';
import { createTestCompany, createTestDraft } from '../../support/factories';

const SEED = Number(process.env.MODEL_TEST_SEED ?? 4900);
const RUN_COUNT = Number(process.env.MODEL_TEST_RUN_COUNT ?? 10);
const REPLAY_WINDOW_HOURS = 23;

let environment;
/** The transitions that the runs reached, so that a change of seed cannot leave the test vacuous. */
const reachedTransitions = new Set();

beforeAll(async () => {
  environment = await startBillingEnvironment();
});
afterAll(() => environment.stop());

function selectJob(model, jobIndex, statuses) {
  const jobs = model.jobs.filter((job) => !statuses || statuses.includes(job.status));
  return jobs[jobIndex % jobs.length];
}

function settleModelJob(model, job) {
  if (job.payment.isDeclined) {
    reachedTransitions.add('declined');
    job.status = 'draft';
    return;
  }
  Object.assign(job, { status: 'live', postedHour: model.hour, isRefundDue: job.boards.includes(REJECTING_BOARD) });
  model.trialEndHour ??= model.hour + 240;
  model.netAmount += job.payment.total;
  model.receiptCount += 1;
}

/** Each operation applies one step to the server and to the model, which shares no code with it. */
const operations = {
  async publish(model, owner, { jobIndex, boards, fault, isDeclined }) {
    let job = selectJob(model, jobIndex, ['draft']);
    if (!job) {
      const { id } = await createTestDraft(owner, { premiumBoardIds: boards.map((board) => board.id) });
      model.jobs.push((job = { id, boards, status: 'draft' }));
    }
    const baseAmount = model.hour < (model.trialEndHour ?? Infinity) ? 0 : 4900;
    const total = job.boards.reduce((sum, board) => sum + board.price, baseAmount);
    await owner.api.put('/billing/card', createCard(TEST_CARD_NUMBERS[isDeclined ? 'declined' : 'approved']));
    const isPending = total > 0 && fault !== 'none';
    if (isPending) {
      vi.spyOn(environment.paymentGateway, 'charge').mockImplementationOnce(async (...chargeArguments) => {
        if (fault === 'lost response') await environment.paymentGateway.charge(...chargeArguments);
        throw new Error(`Injected fault: ${fault}`);
      });
    }

    const request = { postingId: randomUUID(), expectedTotal: total };
    await Promise.all([sendCheckout(owner, job, request), sendCheckout(owner, job, request)]);

    job.payment = {
      total,
      hour: model.hour,
      isDeclined: isDeclined && total > 0,
      isCharged: fault === 'lost response' && !isDeclined,
    };
    if (isPending) job.status = 'pending_payment';
    else settleModelJob(model, job);
  },

  async edit(model, owner, { jobIndex }) {
    const job = selectJob(model, jobIndex);
    if (job) await owner.api.patch(`/jobs/${job.id}`, { title: `Barista, shift ${jobIndex}` });
  },

  async close(model, owner, { jobIndex }) {
    const job = selectJob(model, jobIndex, ['live']);
    if (!job) return;
    await owner.api.post(`/jobs/${job.id}/close`);
    Object.assign(job, { status: 'closed', isRefundDue: false });
  },

  async repost(model, owner, { jobIndex }) {
    const job = selectJob(model, jobIndex, ['closed', 'expired']);
    if (!job || job.isReposted) return;
    job.isReposted = true;
    reachedTransitions.add('reposted');
    model.jobs.push({ id: (await owner.api.post(`/jobs/${job.id}/repost`)).id, boards: job.boards, status: 'draft' });
  },

  async advanceClock(model, _owner, { durationHours }) {
    await advanceClockAndWait(environment, durationHours);
    model.hour += durationHours;
    for (const job of model.jobs) {
      if (job.status === 'pending_payment') {
        const isReplayed = model.hour - job.payment.hour < REPLAY_WINDOW_HOURS;
        reachedTransitions.add(isReplayed ? 'replayed' : 'key expired');
        if (isReplayed || job.payment.isCharged) settleModelJob(model, job);
      }
      if (job.isRefundDue && model.hour >= job.postedHour + 72) {
        reachedTransitions.add('refunded');
        job.isRefundDue = false;
        model.netAmount -= REJECTING_BOARD.price;
      }
      if (job.status === 'live' && model.hour >= job.postedHour + 720) job.status = 'expired';
    }
  },
};

const stepArbitrary = fc.record({
  operation: fc.constantFrom(
    'publish',
    'publish',
    'publish',
    'advanceClock',
    'advanceClock',
    'edit',
    'close',
    'repost',
  ),
  jobIndex: fc.nat(9),
  boards: fc.subarray([PREMIUM_BOARD, REJECTING_BOARD]),
  fault: fc.constantFrom('none', 'none', 'lost request', 'lost response'),
  isDeclined: fc.constantFrom(false, false, false, true),
  durationHours: fc.constantFrom(1, 22, 25, 72, 240, 720),
});

async function expectModelState(model, owner) {
  const receipts = await listReceipts(owner);
  const pages = await Promise.all(['active', 'drafts', 'closed'].map((tab) => owner.api.get(`/jobs?tab=${tab}`)));
  const mapStatuses = (jobs) => Object.fromEntries(jobs.map(({ id, status }) => [id, status]));
  expect(mapStatuses(pages.flatMap((page) => page.items))).toEqual(mapStatuses(model.jobs));
  expect(receipts).toHaveLength(model.receiptCount);

  const receiptAmount = receipts.reduce((sum, { total, refundedAmount }) => sum + total - refundedAmount, 0);
  const processorAmount = environment.paymentGateway
    .listCharges(owner.company.id)
    .reduce((sum, { amount, refundedAmount }) => sum + amount - refundedAmount, 0);
  const unsettledAmount = model.jobs
    .filter((job) => job.status === 'pending_payment' && job.payment.isCharged)
    .reduce((sum, job) => sum + job.payment.total, 0);
  expect(receiptAmount).toBe(model.netAmount);
  expect(processorAmount).toBe(receiptAmount + unsettledAmount);
  return unsettledAmount;
}

test(
  'charges less refunds equal the receipts after any sequence of operations',
  { timeout: RUN_COUNT * 30_000 },
  async () => {
    const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 12, maxLength: 20 }), async (steps) => {
      const owner = await createTestCompany(environment, { card: null });
      const model = { hour: 0, jobs: [], netAmount: 0, receiptCount: 0 };
      for (const step of steps) {
        await operations[step.operation](model, owner, step);
        await expectModelState(model, owner);
      }
      await operations.advanceClock(model, owner, { durationHours: 1 });
      expect(await expectModelState(model, owner)).toBe(0);
    });

    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, unbiased: true, endOnFailure: true });

    expect([...reachedTransitions].sort()).toEqual(['declined', 'key expired', 'refunded', 'replayed', 'reposted']);
  },
);
