import { requestRefund } from '@hirebell/server/modules/billing/refunds';
import { afterAll, beforeAll, expect, test } from 'vitest';

import {
  advanceClockAndWait,
  listReceipts,
  PREMIUM_BOARD,
  readStatementRows,
  startBillingEnvironment,
} from '../../support/billing-environment';
import { createTestCompany, publishTestJob } from '../../support/factories';
import { renderFirstPdfPage } from '../../support/pdf-page';
import { waitForIdleTasks } from '../../support/wait';

const YEAR = new Date().getUTCFullYear();
let environment;
let owner;
let receipt;

// A charge on New Year's Eve in Denver, which is already January in UTC, and its refund the next day.
beforeAll(async () => {
  environment = await startBillingEnvironment();
  environment.clock.freezeTime(new Date(`${YEAR + 1}-01-01T02:00:00Z`));
  owner = await createTestCompany(environment);
  await publishTestJob(owner);
  await publishTestJob(owner, { title: '=Barista, "Łódź"', premiumBoardIds: [PREMIUM_BOARD.id] });
  [receipt] = await listReceipts(owner);
  await advanceClockAndWait(environment, 12);
  await requestRefund(environment.server.context, receipt.id, 450);
  await waitForIdleTasks(environment);
});
afterAll(() => environment.stop());

test('the CSV has a row per charge and per refund, in the year of the company’s time zone', async () => {
  const columns = {
    Receipt: receipt.number,
    Job: `'=Barista, "Łódź"`,
    Location: 'Denver, CO',
    Seller: receipt.seller,
    Card: 'Visa ending in 4242',
    Currency: 'USD',
  };

  expect(await readStatementRows(owner, YEAR)).toEqual([
    { ...columns, Date: `${YEAR}-12-31`, Type: 'Charge', Amount: '15.00' },
  ]);
  expect(await readStatementRows(owner, YEAR + 1)).toEqual([
    { ...columns, Date: `${YEAR + 1}-01-01`, Type: 'Refund', Amount: '-4.50' },
  ]);
  expect(await readStatementRows(owner, YEAR - 1)).toEqual([]);
});

test('Billing has the total of each year, and of the current year without a charge', async () => {
  const otherOwner = await createTestCompany(environment);
  const createSummary = (year, amount) => ({ year, totals: [{ currency: 'USD', amount }], isEmpty: amount === 0 });

  expect((await owner.api.get('/billing/bookkeeping')).statements).toEqual([
    createSummary(YEAR + 1, -450),
    createSummary(YEAR, 1500),
  ]);
  expect((await otherOwner.api.get('/billing/bookkeeping')).statements).toEqual([createSummary(YEAR + 1, 0)]);
});

test('the PDF names the seller, the buyer, each entry and the total', async () => {
  const response = await fetch(`${environment.backendUrl}/billing/statement.pdf?year=${YEAR}`, {
    headers: { authorization: `Bearer ${owner.token}` },
  });

  const { text } = await renderFirstPdfPage(await response.arrayBuffer());

  expect(response.headers.get('content-disposition')).toContain(`Hirebell statement ${YEAR}.pdf`);
  for (const expectedText of [receipt.seller, 'Larkspur Coffee', 'Dec 31 · Charge', receipt.number])
    expect(text).toContain(expectedText);
  expect(text).toMatch(/Total\s*\$15\.00/);
});

test.each(['27', 'last', '2027.5'])('year %s is refused', async (year) => {
  const { status, body } = await owner.api.sendRequest('GET', `/billing/statement.csv?year=${year}`);

  expect([status, body.error.fields]).toEqual([400, { year: 'Use a four-digit year.' }]);
});
