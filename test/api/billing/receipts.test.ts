import { sql } from 'kysely';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';

import {
  advanceClockAndWait,
  listMails,
  listReceipts,
  PREMIUM_BOARD,
  startBillingEnvironment,
  transferCompany,
} from '../../support/billing-environment';
import { createTestCompany, publishTestJob, VALID_CARD } from '../../support/factories';
import { renderFirstPdfPage } from '../../support/pdf-page';
import { createTestMember } from '../../support/team-factories';
import { waitForIdleTasks, waitForMail } from '../../support/wait';

const JOB_FIELDS = { title: 'Barista & Cashier <b>Łódź</b>', premiumBoardIds: [PREMIUM_BOARD.id] };
let environment;

beforeAll(async () => {
  environment = await startBillingEnvironment();
});
afterEach(() => environment.resetBoardCatalog());
afterAll(() => environment.stop());

async function createReceipt(companyFields) {
  const owner = await createTestCompany(environment, companyFields);
  const job = await publishTestJob(owner, JOB_FIELDS);
  return { owner, job, receipt: (await listReceipts(owner))[0] };
}

test('a receipt is itemized, and no later edit or price change alters it', async () => {
  const { owner, job, receipt } = await createReceipt();
  expect(receipt).toMatchObject({
    number: expect.stringMatching(/^HB-\d{12}$/),
    jobTitle: JOB_FIELDS.title,
    jobLocation: 'Denver, CO',
    seller: 'Hirebell, Inc., 100 Example Street, Denver, CO 80202',
    companyName: 'Larkspur Coffee',
    companyAddress: 'Denver, CO 80202',
    card: { brand: 'Visa', last4: '4242' },
    lineItems: [
      { label: 'Standard post', amount: 0 },
      { label: PREMIUM_BOARD.name, amount: 1500 },
    ],
    total: 1500,
  });

  await owner.api.patch(`/jobs/${job.id}`, { title: 'Evening Barista' });
  await owner.api.patch('/company', { name: 'Juniper Tea', city: 'Boston', timeZone: 'America/New_York' });
  await owner.api.put('/billing/card', { ...VALID_CARD, number: '5555555555554444' });
  Object.assign(environment.boardCatalog.get(PREMIUM_BOARD.id), { name: 'Renamed Board', price: 9900 });
  await advanceClockAndWait(environment, 721);

  expect(await owner.api.get(`/billing/receipts/${receipt.id}`)).toEqual(receipt);
});

test('receipts have increasing numbers and page newest first', async () => {
  const owner = await createTestCompany(environment);
  const jobIds = [];
  for (let index = 0; index < 3; index += 1) jobIds.unshift((await publishTestJob(owner)).id);

  const firstPage = await owner.api.get('/billing/receipts?limit=2');
  const lastPage = await owner.api.get(`/billing/receipts?limit=2&cursor=${firstPage.nextCursor}`);

  const receipts = [...firstPage.items, ...lastPage.items];
  expect(receipts.map(({ jobId }) => jobId)).toEqual(jobIds);
  const numbers = receipts.map(({ number }) => number);
  expect(numbers).toEqual([...new Set(numbers)].sort().reverse());
  expect(lastPage.nextCursor).toBeNull();
});

test('the emailed receipt and its PDF show the same text and dates in the company time zone', async () => {
  const nextYear = environment.clock.now().getUTCFullYear() + 1;
  environment.clock.freezeTime(new Date(`${nextYear}-07-15T02:30:00Z`));
  const { owner, receipt } = await createReceipt({ name: 'Nguyễn’s Café' });

  const { subject, text, parsed } = await waitForMail(environment, owner.email, /receipt/);
  const [attachment] = parsed.attachments;
  const pdf = await renderFirstPdfPage(attachment.content);

  expect(subject).toContain(receipt.number);
  expect(text).toContain('until Aug 13, 8:30 PM');
  expect(parsed.html).toContain('Barista &amp; Cashier &lt;b&gt;');
  expect(attachment).toMatchObject({
    filename: `Hirebell receipt ${receipt.number}.pdf`,
    contentType: 'application/pdf',
  });
  for (const expectedText of [
    receipt.number,
    JOB_FIELDS.title,
    'Nguyễn’s Café',
    `Jul 14 – Aug 13, ${nextYear}`,
    receipt.seller,
    'Location',
    'Free – trial',
    '$15.00',
    'Visa ending in 4242',
  ]) {
    expect(text).toContain(expectedText);
    expect(pdf.text).toContain(expectedText);
  }
});

test('only the owner can read a receipt or download its PDF', async () => {
  const { owner, receipt } = await createReceipt();
  const accounts = [
    owner,
    await createTestMember(environment, owner),
    await createTestCompany(environment),
    environment,
  ];

  for (const path of [`/billing/receipts/${receipt.id}`, `/billing/receipts/${receipt.id}/pdf`]) {
    const responses = await Promise.all(accounts.map(({ api }) => api.sendRequest('GET', path)));
    expect(responses.map(({ status }) => status)).toEqual([200, 403, 404, 401]);
  }
});

test('a Canadian company’s email and PDF write every amount as US$', async () => {
  const { owner } = await createReceipt({
    country: 'CA',
    city: 'Toronto',
    region: 'ON',
    postcode: 'M5V 2T6',
    currency: 'CAD',
  });

  const { text, parsed } = await waitForMail(environment, owner.email, /receipt/);

  for (const content of [text, (await renderFirstPdfPage(parsed.attachments[0].content)).text]) {
    expect(content).toContain('US$15.00');
    expect(content).not.toMatch(/(?<!US)\$/);
  }
});

test('the second address receives each receipt with its PDF, until a transfer removes it', async () => {
  const owner = await createTestCompany(environment);
  const sendAddress = (receiptEmail) => owner.api.sendRequest('PATCH', '/billing/bookkeeping', { receiptEmail });
  expect((await sendAddress('books')).status).toBe(400);
  await sendAddress(owner.email);
  await publishTestJob(owner);
  expect((await sendAddress(' Books@Example.com ')).body.receiptEmail).toBe('books@example.com');

  await publishTestJob(owner, JOB_FIELDS);
  await waitForIdleTasks(environment);

  const copies = listMails(environment, 'books@example.com', /receipt .* for Larkspur Coffee/);
  expect(copies.map(({ parsed }) => parsed.attachments[0].contentType)).toEqual(['application/pdf']);
  expect(listMails(environment, owner.email, /receipt/)).toHaveLength(2);
  const newOwner = await transferCompany(environment, owner);
  expect((await newOwner.api.get('/billing/bookkeeping')).receiptEmail).toBeNull();
});

test('a receipt number is not issued again after a restore has rewound the sequence', async () => {
  const { database } = environment.server.context;
  const { receipt: lostReceipt } = await createReceipt();
  await waitForIdleTasks(environment);
  await database.deleteFrom('receipts').where('postingId', '=', lostReceipt.id).execute();
  await sql`ALTER TABLE receipts AUTO_INCREMENT = 1`.execute(database);

  const { receipt } = await createReceipt();

  expect(receipt.number.slice(0, 9)).toBe(lostReceipt.number.slice(0, 9));
  expect(receipt.number).not.toBe(lostReceipt.number);
});
