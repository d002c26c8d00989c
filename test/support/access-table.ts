import { randomUUID } from 'node:crypto';

import { VALID_CARD, VALID_JOB_FIELDS } from './factories';
import { createInvitationRequest } from './interview-factories';

const FUTURE_TIME = '2099-01-05T17:00:00Z';

const job = { params: ({ liveJob }) => [liveJob.id] };
const draft = { params: ({ draftJob }) => [draftJob.id] };
const applicant = { params: (tenant) => [tenant.applicant.id] };
const message = { params: (tenant) => [tenant.message.id] };
const invite = { params: (tenant) => [tenant.invite.id] };
const receipt = { params: (tenant) => [tenant.receipt.id] };
const cardSetup = { params: (tenant) => [tenant.cardSetup.id] };
const document = { params: (tenant) => [tenant.company.id, tenant.documentId] };
const jobPage = { params: ({ companySlug, liveJob }) => [companySlug, liveJob.id] };
const invalidToken = { params: (tenant) => [tenant.applicant.id] };
const distribution = { hasTenantIdInBody: true, body: ({ liveJob }) => ({ jobId: liveJob.id }) };
const ownId = { params: () => [randomUUID()] };
const ownPassword = { body: (_tenant, { password }) => ({ password }) };
const newText = { body: () => ({ id: randomUUID(), body: 'Are you free on Monday?' }) };
const inviteCode = { body: (tenant) => ({ code: tenant.invite.code }), isAlwaysRefused: true };

/**
 * The expected audience of every route, written independently of the routes' own `config.access`.
 *
 * `params(tenant)` returns the path parameters in order, and `body(tenant, caller)` a valid body. A route with
 * `params` or `hasTenantIdInBody` names a record of the tenant. `isAlwaysRefused` marks a request that no caller of
 * the test may complete, and `memberStatus` one that needs a state that the tenant lacks.
 */
export const ROUTES_BY_AUDIENCE = {
  anyone: {
    'GET /feeds/:boardId/jobs/:jobId/questions': { params: ({ feedBoardId, liveJob }) => [feedBoardId, liveJob.id] },
    'GET /': {},
    'GET /*': {},
    'OPTIONS *': {},
    'GET /health': {},
    'GET /openapi.json': {},
    'GET /robots.txt': {},
    'GET /sitemap.xml': {},
    'POST /auth/signup': {},
    'POST /auth/login': {},
    'POST /auth/reset': {},
    'POST /auth/reset/confirm': {},
    'POST /request-outcomes': {},
    'GET /invites/:id/preview': invite,
    'GET /careers': {},
    'GET /careers/:companySlug': jobPage,
    'GET /careers/:companySlug/:jobId': jobPage,
    'POST /careers/:companySlug/:jobId': jobPage,
    'GET /careers/:companySlug/:jobId/applied': jobPage,
    'GET /careers/:companySlug/:jobId/report': jobPage,
    'POST /careers/:companySlug/:jobId/report': jobPage,
    'GET /careers/:companySlug/:jobId/reported': jobPage,
    'GET /legal': {},
    'GET /j/:shortCode': { params: ({ liveJob }) => [liveJob.shortUrl.split('/').at(-1)] },
    'GET /logos/:companyId/:logoId.png': document,
    'GET /careers-assets/*': {},
    'GET /document-viewer/app/*': {},
    'GET /document-viewer/dompurify/*': {},
    'GET /document-viewer/fflate/*': {},
    'GET /document-viewer/geist/*': {},
    'GET /document-viewer/mammoth/*': {},
    'GET /document-viewer/pdfjs/*': {},
  },

  // These need a URL signature, a feed key or a board's signature. No bearer token replaces one.
  secretHolder: {
    'GET /applications/:token': invalidToken,
    'GET /applications/:token/*': invalidToken,
    'GET /applications/:token/interview.ics': invalidToken,
    'POST /applications/:token/interview': invalidToken,
    'POST /applications/:token/cancellation': invalidToken,
    'POST /applications/:token/phone': invalidToken,
    'POST /applications/:token/resume': invalidToken,
    'POST /applications/:token/certificate': invalidToken,
    'POST /applications/:token/message': invalidToken,
    'POST /applications/:token/withdrawal': invalidToken,
    'POST /applications/:token/reinstatement': invalidToken,
    'POST /applications/:token/person': invalidToken,
    'GET /documents/:companyId/:id/file': document,
    'GET /documents/:companyId/:id/text': document,
    'GET /documents/:companyId/:id/viewer': document,
    'GET /exports/:companyId/:userId': { params: ({ company, owner }) => [company.id, owner.user.id] },
    'GET /unsubscribe': { query: ({ owner }) => `?userId=${owner.user.id}` },
    'POST /unsubscribe': { query: ({ owner }) => `?userId=${owner.user.id}` },
    'GET /feeds/:boardId.xml': { params: ({ feedBoardId }) => [feedBoardId] },
    'POST /gateway/applicants/:boardId': { params: ({ feedBoardId }) => [feedBoardId], body: () => ({}) },
    'POST /gateway/applicants': {
      body: ({ liveJob }) => ({ jobId: liveJob.id, name: 'Ada Brook', email: 'ada@example.com' }),
    },
  },

  user: {
    'POST /auth/logout': {},
    'GET /me': {},
    'GET /me/revision': {},
    'POST /me/email/resend': {},
    'PATCH /me': { body: () => ({ name: 'Ada Brook' }) },
    'DELETE /me': ownPassword,
    'PUT /me/password': { body: (_tenant, { password }) => ({ currentPassword: password, newPassword: randomUUID() }) },
    'POST /me/email': { body: (_tenant, { password }) => ({ email: 'ada@example.com', password }) },
    'POST /me/email/confirm': inviteCode,
    'PUT /me/push-token': { body: () => ({ token: randomUUID(), platform: 'ios' }) },
    'GET /me/former-company': {},
    'POST /company': { body: () => ({ name: 'Brook Bakery', city: 'Denver', postcode: '80202' }) },
    'GET /locations/resolve': {},
    'GET /locations/suggestions': {},
    'GET /locations/postcode': { isAlwaysRefused: true },
    'POST /invites/preview': inviteCode,
    'POST /invites/accept': inviteCode,
  },

  member: {
    'GET /me/unread-counts': {},
    'GET /company': {},
    'POST /company/leave': { otherOwnerStatus: 409 },
    'GET /members': {},
    'GET /pricing': {},
    'GET /boards': {},
    'POST /boards/distribute': distribution,
    'PATCH /boards/distribute': distribution,
    'GET /jobs': {},
    'GET /jobs/counts': {},
    'GET /nearby-pay': { query: () => '?title=Barista&location=Denver&payPeriod=hour&currency=USD' },
    'GET /jobs/:id': job,
    'PUT /jobs/:id': { ...draft, body: ({ draftJob }) => ({ ...VALID_JOB_FIELDS, version: draftJob.version }) },
    'PATCH /jobs/:id': { ...job, body: () => ({ title: 'Evening Barista' }) },
    'DELETE /jobs/:id': draft,
    'POST /jobs/:id/publish-request': draft,
    'POST /jobs/:id/review-request': { ...job, body: () => ({ title: 'Send us your Social Security number' }) },
    'GET /jobs/:id/quote': draft,
    'GET /jobs/:id/payment': job,
    'POST /jobs/:id/repost': { params: ({ closedJob }) => [closedJob.id] },
    'POST /jobs/:id/replace': job,
    'GET /jobs/:id/scheduled-repost': job,
    'GET /jobs/:id/performance-alert': job,
    'DELETE /jobs/:id/performance-alert': job,
    'GET /jobs/:id/timeline': job,
    'GET /jobs/:id/results': job,
    'GET /jobs/:id/flyer.pdf': job,
    'GET /jobs/:id/applicants': job,
    'GET /jobs/:id/applicants.csv': job,
    'GET /jobs/:id/applicants/counts': job,
    'GET /jobs/:id/waiting-applicants': { ...job, query: (tenant) => `?hiredApplicantId=${tenant.applicant.id}` },
    'POST /jobs/:id/applicants': { ...job, body: () => ({ name: 'Ada Brook', email: 'ada@example.com' }) },
    'PUT /jobs/:id/applicants/read': { ...job, body: () => ({ appliedUntil: new Date().toISOString() }) },
    'PATCH /jobs/:id/applicants': {
      ...job,
      body: (tenant) => ({ stage: 'offer', applicantIds: [tenant.applicant.id] }),
    },
    'GET /applicants/:id': applicant,
    'PATCH /applicants/:id': { ...applicant, body: () => ({ stage: 'offer' }) },
    'PUT /applicants/:id/rating': { ...applicant, body: () => ({ stars: 1 }) },
    'DELETE /applicants/:id/rating': applicant,
    'PUT /applicants/:id/shortlist': applicant,
    'DELETE /applicants/:id/shortlist': applicant,
    'GET /past-applicants': { query: ({ liveJob }) => `?previousJobId=${liveJob.id}` },
    'GET /action-items': {},
    'PUT /applicants/:id/read': applicant,
    'POST /applicants/:id/notes': { ...applicant, ...newText },
    'DELETE /applicants/:id/notes/:noteId': { params: (tenant) => [tenant.applicant.id, tenant.noteId] },
    'GET /interviews': {},
    'POST /jobs/:id/interview-invitations': {
      ...job,
      body: (tenant) => createInvitationRequest([tenant.applicant], [FUTURE_TIME]),
    },
    'PUT /applicants/:id/interview': { ...applicant, body: () => ({ startTime: FUTURE_TIME, durationMinutes: 30 }) },
    'DELETE /applicants/:id/interview': applicant,
    'PUT /applicants/:id/interview/no-show': { ...applicant, memberStatus: 409 },
    'DELETE /applicants/:id/interview/no-show': { ...applicant, memberStatus: 409 },
    'GET /applicants/:id/interview.ics': { ...applicant, memberStatus: 404 },
    'GET /conversations': {},
    'GET /saved-replies': {},
    'PUT /saved-replies/:id': {
      ...ownId,
      body: () => ({ title: 'Directions', body: 'Use the green door.' }),
      otherOwnerStatus: 200,
    },
    'DELETE /saved-replies/:id': { ...ownId, otherOwnerStatus: 204 },
    'GET /applicants/:id/messages': applicant,
    'POST /applicants/:id/messages': { ...applicant, ...newText },
    'PUT /applicants/:id/messages/read': { ...applicant, body: () => ({ position: 1 }) },
    'POST /messages/bulk': {
      hasTenantIdInBody: true,
      body: (tenant) => ({
        body: 'Hello',
        recipients: [{ messageId: randomUUID(), applicantId: tenant.applicant.id }],
      }),
    },
    'POST /messages/retry': {},
    'POST /messages/:id/retry': message,
    'GET /messages/:id/full-text': message,
    'GET /support-requests': {},
    'POST /support-requests': {
      hasTenantIdInBody: true,
      body: ({ liveJob }) => ({ ...newText.body(), jobId: liveJob.id }),
    },
  },

  owner: {
    'PATCH /company': { body: () => ({ name: 'Brook Bakery' }) },
    'DELETE /company': ownPassword,
    'PUT /company/logo': { body: ({ logoImage }) => logoImage },
    'DELETE /company/logo': {},
    'POST /company/export': {},
    'POST /company/transfer': {
      hasTenantIdInBody: true,
      body: ({ member }, { password }) => ({ userId: member.user.id, password }),
    },
    'DELETE /members/:userId': { params: ({ member }) => [member.user.id] },
    'POST /invites': { body: () => ({ email: 'ada@example.com' }) },
    'POST /invites/:id/resend': invite,
    'DELETE /invites/:id': invite,
    'POST /jobs/:id/checkout': { ...draft, body: () => ({ postingId: randomUUID(), expectedTotal: 0 }) },
    'POST /jobs/:id/close': job,
    'PUT /jobs/:id/scheduled-repost': { ...job, body: () => ({ expectedTotal: 4900 }) },
    'DELETE /jobs/:id/scheduled-repost': job,
    'GET /billing': {},
    'PUT /billing/card': { body: () => ({ ...VALID_CARD, number: '5555555555554444' }) },
    'GET /billing/card-setups/:id': cardSetup,
    'POST /billing/card-setups/:id/refresh': cardSetup,
    'POST /billing/card-setups/:id/cancel': cardSetup,
    'POST /jobs/:id/payment/refresh': job,
    'POST /jobs/:id/payment/cancel': job,
    'GET /billing/bookkeeping': {},
    'PATCH /billing/bookkeeping': { body: () => ({ receiptEmail: 'books@example.com' }) },
    'GET /billing/statement.csv': {},
    'GET /billing/statement.pdf': {},
    'GET /billing/receipts': {},
    'GET /billing/receipts/:id': receipt,
    'GET /billing/receipts/:id/pdf': receipt,
    'DELETE /applicants/:id': applicant,
  },
};
