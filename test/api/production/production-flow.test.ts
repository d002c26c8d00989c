import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { postToGateway } from '../../../dev/applicants/board-applicants';
import { replyToMail } from '../../../dev/mail-reply';
import { createLegacyDoc, createPdf } from '../../support/document-fixtures';
import {
  createTestCompany,
  createTestEmail,
  createTestUser,
  publishTestJob,
  VALID_CARD,
} from '../../support/factories';
import { createTestImage, uploadTestLogo } from '../../support/logo-factories';
import { listThread, sendTestMessage } from '../../support/message-factories';
import { renderFirstPdfPage } from '../../support/pdf-page';
import { startProductionServer } from '../../support/production-server';
import { fetchPage, parseJsonLd, submitApplyForm } from '../../support/public-pages';
import { createTestInvite } from '../../support/team-factories';
import { extractCode, waitForMail, waitUntil } from '../../support/wait';

const VIEWER_LIBRARY_PATHS = [
  'pdfjs/legacy/build/pdf.min.mjs',
  'pdfjs/legacy/build/pdf.worker.min.mjs',
  'mammoth/mammoth.browser.min.js',
  'fflate/umd/index.js',
  'dompurify/purify.es.mjs',
];

let environment;
beforeAll(async () => {
  environment = await startProductionServer({ variables: { LOG_LEVEL: 'debug' } });
});
afterAll(() => environment.stop());

async function fetchContent(url, { token } = {}) {
  const response = await fetch(new URL(url, environment.backendUrl), {
    headers: token ? { authorization: `Bearer ${token}` } : {},
  });
  expect(response.status, url).toBe(200);
  return Buffer.from(await response.arrayBuffer());
}

async function readPdfText(path, owner) {
  return (await renderFirstPdfPage(await fetchContent(path, owner))).text;
}

async function fetchLinkedAssets(html) {
  const urls = [...html.matchAll(/(?:href|src)="([^"]*\/(?:careers-assets|document-viewer|logos)\/[^"]+)"/g)];
  expect(urls.length).toBeGreaterThan(1);
  await Promise.all(urls.map(([, url]) => fetchContent(url)));
}

/** Returns what the viewer page loads as the content of the applicant's résumé. */
async function openResumeViewer(owner, applicantId) {
  const { resumeViewerUrl } = await owner.api.get(`/applicants/${applicantId}`);
  const html = String(await fetchContent(resumeViewerUrl));
  await fetchLinkedAssets(html);
  return fetchContent(/data-content-url="([^"]+)"/.exec(html)[1].replaceAll('&amp;', '&'));
}

function readLogEntries() {
  return environment.instance
    .readLog()
    .split('\n')
    .slice(0, -1)
    .map((line) => JSON.parse(line));
}

test('the production build takes a job from sign-up to a candidate’s reply, and logs no secret', async () => {
  const { boards, paymentGateway, pushRelay, variables } = environment;
  const owner = await createTestCompany(environment);
  const pushToken = randomUUID();
  await owner.api.put('/me/push-token', { token: pushToken, platform: 'ios' });
  expect((await uploadTestLogo(owner, await createTestImage().png().toBuffer())).status).toBe(200);

  const catalogBoards = [...boards.catalog.values()];
  const premiumBoard = catalogBoards.find(({ premium }) => premium);
  const job = await publishTestJob(owner, { premiumBoardIds: [premiumBoard.id] });
  expect(paymentGateway.listCharges()).toMatchObject([{ amount: premiumBoard.price, customerId: owner.company.id }]);
  expect(job.distributions).toHaveLength(catalogBoards.filter(({ premium }) => !premium).length + 1);
  await waitUntil(() => job.distributions.every(({ boardId }) => boards.listAds(boardId)[0]?.title === job.title));
  await waitUntil(async () =>
    (await owner.api.get(`/jobs/${job.id}`)).distributions.every(({ status }) => status === 'live'),
  );

  const [receipt] = (await owner.api.get('/billing/receipts')).items;
  expect(await readPdfText(`/billing/receipts/${receipt.id}/pdf`, owner)).toContain(premiumBoard.name);
  expect((await waitForMail(environment, owner.email, /receipt/i)).parsed.attachments).toHaveLength(1);
  expect(await readPdfText(`/jobs/${job.id}/flyer.pdf`, owner)).toContain(job.title);
  const { html } = await fetchPage(job.publicUrl);
  expect(parseJsonLd(html).title).toBe(job.title);
  await fetchLinkedAssets(html);

  const resume = await createPdf();
  const email = createTestEmail('sam');
  const { body: applicant } = await postToGateway(environment, premiumBoard, {
    jobId: job.id,
    name: 'Sam Rivera',
    email,
    resume: { fileName: 'Sam Rivera.pdf', base64: resume.toString('base64') },
  });
  expect(await waitUntil(() => pushRelay.notifications[0])).toMatchObject({
    tokens: [pushToken],
    data: { body: { type: 'new_applicant', applicantId: applicant.id } },
  });
  expect((await openResumeViewer(owner, applicant.id)).equals(resume)).toBe(true);
  await Promise.all(VIEWER_LIBRARY_PATHS.map((path) => fetchContent(`/document-viewer/${path}`)));

  // A Word 97 file is read by a child process, whose script is outside the bundle.
  const wordFile = new File([createLegacyDoc('Ada Brook, baker')], 'Ada.doc');
  await submitApplyForm(job.publicUrl, { name: 'Ada Brook', email: createTestEmail('ada'), resume: wordFile });
  const [directApplicant] = (await owner.api.get(`/jobs/${job.id}/applicants?search=Brook`)).items;
  expect(String(await openResumeViewer(owner, directApplicant.id))).toContain('Ada Brook, baker');

  const { mail } = await sendTestMessage(environment, owner, { id: applicant.id, email }, 'Can you come on Tuesday?');
  await replyToMail(environment, mail, { text: 'On Tuesday I can come at 3.' });
  expect(await listThread(owner, applicant)).toMatchObject([
    { direction: 'out', body: 'Can you come on Tuesday?', status: 'delivered' },
    { direction: 'in', body: 'On Tuesday I can come at 3.' },
  ]);
  await waitUntil(() => pushRelay.notifications.some(({ data }) => data.body.type === 'new_message'));

  const invite = await createTestInvite(environment, owner, createTestEmail());
  await owner.api.sendRequest('POST', '/invites/accept', { code: invite.code });
  await environment.api.post('/auth/reset', { email: owner.email });
  const resetCode = extractCode(await waitForMail(environment, owner.email, /reset/));
  await environment.api.post('/auth/reset/confirm', { email: owner.email, code: resetCode, password: owner.password });

  await waitUntil(() => readLogEntries().some(({ route }) => route === '/auth/reset/confirm'));
  const log = JSON.stringify(readLogEntries());
  const secrets = [
    ...[owner.password, owner.token, owner.email, pushToken, VALID_CARD.number, invite.code, resetCode],
    ...[email, 'Sam Rivera', 'Tuesday', 'signature=', mail.parsed.replyTo.value[0].address],
    ...[variables.SIGNING_SECRET, variables.PAYMENT_GATEWAY_API_KEY, variables.DATABASE_URL],
    ...catalogBoards.flatMap(({ secret, feedKey }) => [secret, feedKey ?? []].flat()),
  ];
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
  expect(readLogEntries().filter(({ level }) => level >= 40)).toEqual([]);
});

test('a response carries the id under which its request is logged', async () => {
  const { api, user } = await createTestUser(environment);
  const requestId = (await api.sendRequest('GET', '/me')).headers.get('x-request-id');
  expect(await waitUntil(() => readLogEntries().find(({ reqId }) => reqId === requestId))).toMatchObject({
    method: 'GET',
    route: '/me',
    statusCode: 200,
    userId: user.id,
  });
});

test.each(['/health', '/careers', '/me', '/unknown'])('%s has the security headers', async (path) => {
  expect(Object.fromEntries((await environment.api.sendRequest('GET', path)).headers)).toMatchObject({
    'content-security-policy': expect.stringMatching(/default-src 'none'.*frame-ancestors 'none'/),
    'strict-transport-security': 'max-age=31536000',
    'x-content-type-options': 'nosniff',
  });
});

test('CORS allows APP_URL and no other origin', async () => {
  async function getAllowedOrigin(origin) {
    const headers = { origin, 'access-control-request-method': 'PATCH' };
    const response = await fetch(`${environment.backendUrl}/me`, { method: 'OPTIONS', headers });
    return response.headers.get('access-control-allow-origin');
  }
  const { APP_URL, PUBLIC_URL } = environment.variables;
  expect(await getAllowedOrigin(APP_URL)).toBe(APP_URL);
  for (const origin of [PUBLIC_URL, `${APP_URL}.example.com`, 'null'])
    expect(await getAllowedOrigin(origin)).toBeNull();
});

test('the OpenAPI document has each route’s schemas and authentication', async () => {
  const { openapi, paths } = await environment.api.get('/openapi.json');
  const checkout = paths['/jobs/{id}/checkout'].post;
  expect(openapi).toBe('3.1.0');
  expect(checkout.security).toEqual([{ bearerToken: [] }]);
  expect(checkout.requestBody.content['application/json'].schema.required).toEqual(['postingId', 'expectedTotal']);
  expect(Object.keys(checkout.responses)).toEqual(['200', '202', '4XX']);
  expect(paths['/auth/login'].post.security).toEqual([]);
  for (const [path, operations] of Object.entries(paths)) {
    for (const { responses } of Object.values(operations)) expect(Object.keys(responses)[0], path).toMatch(/^2/);
  }
});
