import { randomBytes, randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { TEST_CARD_NUMBERS } from '../../fake-payment-gateway';
import { ROUTES_BY_AUDIENCE } from '../../support/access-table';
import { createCard } from '../../support/billing-environment';
import { createTestApplicant } from '../../support/applicant-factories';
import { createTestCompany, createTestDraft, publishTestJob } from '../../support/factories';
import { createTestImage } from '../../support/logo-factories';
import { sendTestMessage } from '../../support/message-factories';
import { createTestInvite, createTestMember } from '../../support/team-factories';
import { startTestEnvironment } from '../../support/test-environment';

const routeNamesByApp = new Map();
subscribe('fastify.initialization', ({ fastify }) => {
  const routeNames = new Set();
  routeNamesByApp.set(fastify, routeNames);
  fastify.addHook('onRoute', ({ method, url }) => {
    // Fastify derives a HEAD route from a GET route, with the same hooks.
    for (const methodName of [method].flat()) routeNames.add(`${methodName.replace('HEAD', 'GET')} ${url}`);
  });
});

let environment;
let feedBoard;
let unmodifiedTenant;

beforeAll(async () => {
  environment = await startTestEnvironment();
  // A feed board that never crawls: no background task changes a job between two snapshots.
  feedBoard = [...environment.boards.catalog.values()].find(({ delivery }) => delivery === 'feed');
  environment.boards.setResponseMode(feedBoard.id, 'unreachable');
  await environment.restartBackend({ dependencies: { boardCatalog: new Map([[feedBoard.id, feedBoard]]) } });
});
afterAll(() => environment.stop());

/** Creates a company with one record of each kind. Each of its private texts contains `marker`. */
async function createTenant() {
  await environment.server.context.database.deleteFrom('rate_limits').execute();
  const marker = `private${randomBytes(4).toString('hex')}`;
  const [owner, otherOwner] = await Promise.all([
    createTestCompany(environment, { ownerFields: { name: marker } }),
    createTestCompany(environment),
  ]);
  const [member, removedMember, invite, liveJob, closedJob, draftJob] = await Promise.all([
    createTestMember(environment, owner, { name: marker }),
    createTestMember(environment, owner),
    createTestInvite(environment, owner, `invitee-${marker}@example.com`),
    publishTestJob(owner),
    publishTestJob(owner),
    createTestDraft(owner, { title: `Draft ${marker}` }),
  ]);
  const applicant = await createTestApplicant(environment, liveJob, {
    name: marker,
    resume: { fileName: `${marker}.txt`, content: Buffer.from(marker) },
  });
  const noteId = randomUUID();
  const [{ message }, { resumeFileUrl }, receipts, supportRequest] = await Promise.all([
    sendTestMessage(environment, owner, applicant, marker),
    owner.api.get(`/applicants/${applicant.id}`),
    owner.api.get('/billing/receipts'),
    owner.api.post('/support-requests', { id: randomUUID(), body: marker }),
    member.api.post(`/applicants/${applicant.id}/notes`, { id: noteId, body: marker }),
    owner.api.post(`/jobs/${closedJob.id}/close`),
    owner.api.delete(`/members/${removedMember.user.id}`),
  ]);
  return {
    ...{ marker, owner, otherOwner, member, removedMember, invite, liveJob, closedJob, draftJob },
    ...{ applicant, noteId, message, supportRequest },
    signedOutUser: { password: randomUUID() },
    company: owner.company,
    companySlug: liveJob.publicUrl.split('/').at(-2),
    documentId: new URL(resumeFileUrl).pathname.split('/').at(-2),
    receipt: receipts.items[0],
    cardSetup: await owner.api.put('/billing/card', {
      ...createCard(TEST_CARD_NUMBERS.setupChallenge),
      challengeReturn: 'app',
    }),
    feedBoardId: feedBoard.id,
    logoImage: await createTestImage().png().toBuffer(),
  };
}

function readOwnerView({ owner, liveJob, draftJob, applicant }) {
  const paths = [
    ...['/company', '/members', '/billing', '/billing/receipts', '/support-requests', '/jobs/counts'],
    ...[`/jobs/${liveJob.id}`, `/jobs/${draftJob.id}`, `/jobs/${liveJob.id}/applicants`],
    ...[`/applicants/${applicant.id}`, `/applicants/${applicant.id}/messages`],
  ];
  // A signed URL changes every ten minutes.
  return Promise.all(
    paths.map(async (path) => JSON.stringify(await owner.api.get(path)).replace(/\?userId=[^"]+/g, '')),
  );
}

async function callRoute(routeName, { params, query, body: createBody }, tenant, caller) {
  const [method, pattern] = routeName.split(' ');
  const values = params?.(tenant) ?? [];
  const path = pattern.replace(
    /:\w+/g,
    (name) => values.shift() ?? expect.fail(`${routeName} has no value for ${name}`),
  );
  const body = createBody?.(tenant, caller);
  const response = await fetch(new URL(path + (query?.(tenant) ?? ''), environment.backendUrl), {
    method,
    headers: {
      ...(caller.token && { authorization: `Bearer ${caller.token}` }),
      ...(body && { 'content-type': Buffer.isBuffer(body) ? 'image/png' : 'application/json' }),
    },
    body: Buffer.isBuffer(body) ? body : JSON.stringify(body),
  });
  return { status: response.status, text: await response.text() };
}

const SUCCESS = [200, 201, 202, 204];
const REFUSAL = [400, 401, 403, 404];

/** The statuses that each caller may get. The requests of `permitted` callers go last, because they change data. */
const EXPECTATIONS_BY_AUDIENCE = {
  anyone: () => {
    // The requests carry no valid body or file name, but none may be refused for its caller.
    const statuses = [...SUCCESS, 400, 404];
    return { outsiders: { signedOutUser: statuses, removedMember: statuses, otherOwner: statuses, member: statuses } };
  },
  secretHolder: () => {
    const statuses = [401, 403, 404];
    return { outsiders: { signedOutUser: statuses, removedMember: statuses, otherOwner: statuses, member: statuses } };
  },
  user: ({ isAlwaysRefused }) => {
    // 409: the caller already has a company, or must close it first.
    const statuses = isAlwaysRefused ? REFUSAL : [...SUCCESS, 409];
    return {
      outsiders: { signedOutUser: [401], removedMember: isAlwaysRefused ? REFUSAL : SUCCESS, otherOwner: statuses },
      permitted: { member: statuses },
    };
  },
  member: (route) => ({
    outsiders: { signedOutUser: [401], removedMember: [403], otherOwner: getOtherOwnerStatuses(route) },
    permitted: { member: route.memberStatus ? [route.memberStatus] : SUCCESS },
  }),
  owner: (route) => ({
    outsiders: { signedOutUser: [401], removedMember: [403], otherOwner: getOtherOwnerStatuses(route), member: [403] },
    permitted: { owner: SUCCESS },
  }),
};

/** A route that names no record acts on the caller's own company. */
function getOtherOwnerStatuses({ params, hasTenantIdInBody, otherOwnerStatus }) {
  if (otherOwnerStatus) return [otherOwnerStatus];
  return params || hasTenantIdInBody ? [404] : SUCCESS;
}

test('every registered route is classified once in test/support/access-table.ts', () => {
  const classifiedNames = Object.values(ROUTES_BY_AUDIENCE).flatMap(Object.keys);
  expect(classifiedNames.toSorted()).toEqual([...routeNamesByApp.get(environment.server.app)].toSorted());
});

describe.each(Object.entries(ROUTES_BY_AUDIENCE))('audience %s', (audience, routes) => {
  test.each(Object.entries(routes))('%s', async (routeName, route) => {
    const { outsiders, permitted = {} } = EXPECTATIONS_BY_AUDIENCE[audience](route);
    const isReadOnly = routeName.startsWith('GET ') || Object.keys(permitted).length === 0;
    const tenant = isReadOnly ? (unmodifiedTenant ??= await createTenant()) : await createTenant();
    const expectedView = await readOwnerView(tenant);

    for (const [callerName, expectedStatuses] of Object.entries(outsiders)) {
      const { status, text } = await callRoute(routeName, route, tenant, tenant[callerName]);
      expect(status, `${callerName}: ${text.slice(0, 200)}`).toBeOneOf(expectedStatuses);
      expect(text, callerName).not.toContain(tenant.marker);
    }
    expect(await readOwnerView(tenant)).toEqual(expectedView);

    // Shows that the ids and the body are valid, so that each refusal above was caused by its caller.
    for (const [callerName, expectedStatuses] of Object.entries(permitted)) {
      const { status, text } = await callRoute(routeName, route, tenant, tenant[callerName]);
      expect(status, `${callerName}: ${text.slice(0, 200)}`).toBeOneOf(expectedStatuses);
    }
  });
});

test('a request that combines own ids with another company’s ids reads and changes nothing of that company', async () => {
  const tenant = await createTenant();
  const { owner, liveJob, draftJob, applicant } = await createTenant();
  const expectedView = await readOwnerView(tenant);
  const body = 'Are you free on Monday?';
  const ownRecipient = { messageId: randomUUID(), applicantId: applicant.id };
  const requests = [
    ['PATCH', `/jobs/${liveJob.id}/applicants`, { stage: 'hired', applicantIds: [applicant.id, tenant.applicant.id] }],
    ['GET', `/jobs/${liveJob.id}/waiting-applicants?hiredApplicantId=${tenant.applicant.id}`],
    ['POST', `/applicants/${applicant.id}/notes`, { id: tenant.noteId, body }],
    ['DELETE', `/applicants/${applicant.id}/notes/${tenant.noteId}`],
    ['POST', `/applicants/${applicant.id}/messages`, { id: tenant.message.id, body }],
    ['POST', '/messages/bulk', { body, recipients: [{ ...ownRecipient, messageId: tenant.message.id }] }],
    [
      'POST',
      '/messages/bulk',
      { body, recipients: [ownRecipient, { messageId: randomUUID(), applicantId: tenant.applicant.id }] },
    ],
    ['POST', '/support-requests', { id: tenant.supportRequest.id, body }],
    ['POST', `/jobs/${draftJob.id}/checkout`, { postingId: tenant.receipt.id, expectedTotal: 0 }],
    ['GET', `/jobs/${liveJob.id}/applicants?search=${tenant.marker}`],
    ['GET', `/conversations?search=${tenant.marker}`],
  ];
  for (const [method, path, requestBody] of requests) {
    const response = await owner.api.sendRequest(method, path, requestBody);
    expect(response.status, `${method} ${path}`).toBeLessThan(500);
    expect(JSON.stringify(response.body), `${method} ${path}`).not.toContain(tenant.marker);
  }
  expect(await readOwnerView(tenant)).toEqual(expectedView);
});

test('the signature of an own document does not open another company’s document', async () => {
  const [tenant, { owner, applicant }] = [await createTenant(), await createTenant()];
  const { resumeFileUrl } = await owner.api.get(`/applicants/${applicant.id}`);
  const foreignPath = `/documents/${tenant.company.id}/${tenant.documentId}/file${new URL(resumeFileUrl).search}`;
  expect((await owner.api.sendRequest('GET', resumeFileUrl)).status).toBe(200);
  expect((await owner.api.sendRequest('GET', foreignPath)).status).toBe(403);
});

test('a draft has no public page', async () => {
  const { companySlug, draftJob, marker } = await createTenant();
  const { status, body } = await environment.api.sendRequest('GET', `/careers/${companySlug}/${draftJob.id}`);
  expect(status).toBe(404);
  expect(JSON.stringify(body)).not.toContain(marker);
});
