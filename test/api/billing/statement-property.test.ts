import { randomUUID } from 'node:crypto';

import { requestRefund } from '@hirebell/server/modules/billing/refunds';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { TEST_CARD_NUMBERS } from '../../fake-payment-gateway';
import {
  advanceClockAndWait,
  createCard,
  PREMIUM_BOARD,
  readStatementRows,
  REJECTING_BOARD,
  sendCheckout,
  startBillingEnvironment,
} from '../../support/billing-environment';
import { createTestCompany, createTestDraft } from '../../support/factories';
import { waitForIdleTasks } from '../../support/wait';

const SEED = Number(process.env.MODEL_TEST_SEED ?? 4900);
const RUN_COUNT = Number(process.env.MODEL_TEST_RUN_COUNT ?? 6);

let environment;
let gateway;

beforeAll(async () => {
  environment = await startBillingEnvironment();
  // The runs then cross the end of a year.
  environment.clock.freezeTime(new Date(`${new Date().getUTCFullYear() + 1}-12-30T12:00:00Z`));
  gateway = environment.paymentGateway;
});
afterAll(() => environment.stop());

function getNetAmount({ amount, refundedAmount, chargebackAmount = 0 }) {
  return amount - refundedAmount - chargebackAmount;
}

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

async function publishJob(owner, { cardName, board, isApproved }) {
  await owner.api.put('/billing/card', createCard(TEST_CARD_NUMBERS[cardName]));
  const job = await createTestDraft(owner, { premiumBoardIds: [board.id] });
  const { total } = await owner.api.get(`/jobs/${job.id}/quote`);
  const { body } = await sendCheckout(owner, job, { expectedTotal: total, challengeReturn: 'app' });
  if (isApproved) gateway.answerChallenge(body.id, true);
}

const chargeOperations = {
  async refundInHirebell({ idempotencyKey }, { amount, refundFault }) {
    const refundSpy = vi.spyOn(gateway, 'refundCharge').mockImplementationOnce(async (...refundArguments) => {
      if (refundFault === 'pending' || refundFault === 'failed') return { status: refundFault };
      const result = await gateway.refundCharge(...refundArguments);
      if (refundFault === 'lost response') throw new Error('Injected fault: lost response');
      return result;
    });
    await requestRefund(environment.server.context, idempotencyKey, amount).catch(({ code }) =>
      expect(code).toBe('not_refundable'),
    );
    await waitForIdleTasks(environment);
    refundSpy.mockRestore();
  },
  refundAtProcessor: ({ paymentRef }, { amount }) =>
    gateway.refundCharge(paymentRef, amount, { idempotencyKey: randomUUID() }),
  toggleChargeback: (charge) =>
    gateway.setChargebackAmount(charge.paymentRef, charge.chargebackAmount ? 0 : getNetAmount(charge)),
};

const stepArbitrary = fc.record({
  operation: fc.constantFrom('publish', ...Object.keys(chargeOperations)),
  cardName: fc.constantFrom('approved', 'declined', 'timeout', 'chargeChallenge'),
  board: fc.constantFrom(PREMIUM_BOARD, REJECTING_BOARD),
  isApproved: fc.boolean(),
  chargeIndex: fc.nat(9),
  amount: fc.integer({ min: 1, max: 900 }),
  refundFault: fc.constantFrom('none', 'lost response', 'pending', 'failed'),
  durationHours: fc.constantFrom(0, 0, 1, 7, 25, 72),
});

test(
  'the statements equal the processor’s net charges after any sequence of operations',
  { timeout: RUN_COUNT * 40_000 },
  async () => {
    const reachedTypes = new Set();
    const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 12, maxLength: 16 }), async (steps) => {
      const owner = await createTestCompany(environment, { card: null });
      for (const step of steps) {
        const charges = gateway.listCharges(owner.company.id);
        if (step.operation === 'publish' || charges.length === 0) await publishJob(owner, step);
        else await chargeOperations[step.operation](charges[step.chargeIndex % charges.length], step);
        if (step.durationHours > 0) await advanceClockAndWait(environment, step.durationHours);
      }
      // Pending charges and refunds settle first. The processor's list is then compared with them.
      for (const durationHours of [1, 24]) await advanceClockAndWait(environment, durationHours);

      const { statements } = await owner.api.get('/billing/bookkeeping');
      for (const { year, totals } of statements) {
        const rows = await readStatementRows(owner, year);
        for (const row of rows) reachedTypes.add(row.Type);
        expect(totals).toEqual([
          { currency: 'USD', amount: sumValues(rows.map((row) => Math.round(100 * row.Amount))) },
        ]);
      }
      expect(sumValues(statements.map(({ totals }) => totals[0].amount))).toBe(
        sumValues(gateway.listCharges(owner.company.id).map(getNetAmount)),
      );
    });

    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, unbiased: true, endOnFailure: true });

    expect([...reachedTypes].sort()).toEqual(['Charge', 'Chargeback', 'Chargeback reversed', 'Refund']);
  },
);
