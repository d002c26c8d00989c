import { randomUUID } from 'node:crypto';

import { parse as parseCsv } from 'csv-parse/sync';
import { expect } from 'vitest';

import { TEST_CARD_NUMBERS } from '../fake-payment-gateway';
import { createTestCompany, createTestDraft, VALID_CARD } from './factories';
import { createTestMember } from './team-factories';
import { startTestEnvironment } from './test-environment';
import { waitForIdleTasks } from './wait';

export const PREMIUM_BOARD = { id: 'apron-ladle', name: 'Apron & Ladle', price: 1500 };
/** Rejects every ad in a billing environment. */
export const REJECTING_BOARD = { id: 'shiftlark', name: 'Shiftlark', price: 2500 };
const STANDARD_BOARD_IDS = ['alderway-careers', 'alderway-jobs'];

/** Starts an environment with a frozen clock and a four-board catalog, which `boardCatalog` lets a test change. */
export async function startBillingEnvironment(dependencies = {}) {
  const boardCatalog = new Map();
  const environment = await startTestEnvironment({ dependencies: { boardCatalog, ...dependencies } });
  function resetBoardCatalog() {
    for (const boardId of [...STANDARD_BOARD_IDS, PREMIUM_BOARD.id, REJECTING_BOARD.id])
      boardCatalog.set(boardId, { ...environment.boards.catalog.get(boardId) });
  }
  resetBoardCatalog();
  environment.boards.setResponseMode(REJECTING_BOARD.id, 'rejecting');
  environment.clock.freezeTime();
  return Object.assign(environment, { boardCatalog, resetBoardCatalog });
}

export function createCard(number) {
  return { ...VALID_CARD, number };
}

/** Creates a company and a draft whose total is PREMIUM_BOARD.price. */
export async function createPayableDraft(environment, card = VALID_CARD) {
  const owner = await createTestCompany(environment, { card });
  return { owner, job: await createTestDraft(owner, { premiumBoardIds: [PREMIUM_BOARD.id] }) };
}

export function sendCheckout(account, job, fields = {}) {
  const body = { postingId: randomUUID(), expectedTotal: PREMIUM_BOARD.price, ...fields };
  return account.api.sendRequest('POST', `/jobs/${job.id}/checkout`, body);
}

export async function startChallengedCheckout(environment) {
  const { owner, job } = await createPayableDraft(environment, createCard(TEST_CARD_NUMBERS.chargeChallenge));
  return { owner, job, posting: (await sendCheckout(owner, job, { challengeReturn: 'app' })).body };
}

/** Returns the new owner. */
export async function transferCompany(environment, owner) {
  const member = await createTestMember(environment, owner);
  await owner.api.post('/company/transfer', { userId: member.user.id, password: owner.password });
  return member;
}

export async function readStatementRows(owner, year) {
  return parseCsv(await owner.api.get(`/billing/statement.csv?year=${year}`), { columns: true, bom: true });
}

export async function listReceipts(owner) {
  return (await owner.api.get('/billing/receipts?limit=100')).items;
}

/** Moves the clock between two idle states of the task queue. */
export async function advanceClockAndWait(environment, durationHours) {
  await waitForIdleTasks(environment);
  await environment.advanceClock(durationHours);
  await waitForIdleTasks(environment);
}

/** Leaves out the alert that any job without applicants gets on day 3. */
export function listPushTypes(environment, owner) {
  return environment.pushService.sentPushes
    .filter((push) => push.userId === owner.user.id && push.payload.type !== 'performance_alert')
    .map((push) => push.payload.type);
}

export function listMails(environment, to, subjectPattern) {
  return environment.smtpSink.mails.filter((mail) => mail.to === to && subjectPattern.test(mail.subject));
}

/** Asserts one charge, one matching receipt and one set of distributions for a job from createPayableDraft(). */
export async function expectChargedOnce(environment, owner, job) {
  const receipts = await listReceipts(owner);
  expect(receipts).toMatchObject([{ jobId: job.id, total: PREMIUM_BOARD.price }]);
  expect(environment.paymentGateway.listCharges(owner.company.id)).toMatchObject([
    { idempotencyKey: receipts[0].id, amount: PREMIUM_BOARD.price, currency: 'USD', refundedAmount: 0 },
  ]);
  const { status, distributions } = await owner.api.get(`/jobs/${job.id}`);
  expect(status).toBe('live');
  expect(distributions.map(({ boardId }) => boardId).sort()).toEqual([...STANDARD_BOARD_IDS, PREMIUM_BOARD.id]);
}

/** Asserts no charge, receipt, distribution or trial. */
export async function expectNotCharged(environment, owner, job, expectedStatus = 'draft') {
  expect(await listReceipts(owner)).toEqual([]);
  expect(environment.paymentGateway.listCharges(owner.company.id)).toEqual([]);
  expect(await owner.api.get(`/jobs/${job.id}`)).toMatchObject({
    status: expectedStatus,
    postedAt: null,
    distributions: [],
  });
  expect((await owner.api.get('/billing')).trialEndsAt).toBeNull();
}
