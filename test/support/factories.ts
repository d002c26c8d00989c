import { randomUUID } from 'node:crypto';

import { createConnection } from 'mysql2/promise';

import { ApiClient } from '../../dev/api-client';

const VERIFICATION_SUBJECT = 'Confirm your email for Hirebell';

export const VALID_CARD = {
  number: '4242424242424242',
  expiryMonth: 12,
  expiryYear: new Date().getFullYear() + 15,
  cvc: '123',
};

export const VALID_JOB_FIELDS = {
  title: 'Morning Barista',
  description:
    'Join our small team behind the counter.\n\nWhat you will do:\n• Pull espresso shots and steam milk\n• Greet regulars and run the register\n• Keep the bar clean',
};

export function createTestEmail(prefix = 'user') {
  return `${prefix}-${randomUUID().slice(0, 8)}@example.com`;
}

/** Uses a connection of its own, because the backend may be another process. */
async function setTimestamp({ databaseUrl }, tableName, columnName, id) {
  const connection = await createConnection(databaseUrl);
  await connection
    .query('UPDATE ?? SET ?? = createdAt WHERE id = ?', [tableName, columnName, id])
    .finally(() => connection.end());
}

/** Signs up a user without a company. Unless `emailVerified` is false, the sign-up mail is not captured. */
export async function createTestUser(environment, { emailVerified = true, ...fields } = {}) {
  const credentials = { name: 'Maya Okafor', email: createTestEmail(), password: randomUUID(), ...fields };
  if (emailVerified) environment.smtpSink.discardedSubjects.set(credentials.email, VERIFICATION_SUBJECT);
  const { token, user } = await new ApiClient(environment.backendUrl).post('/auth/signup', credentials);
  if (emailVerified) await setTimestamp(environment, 'users', 'emailVerifiedAt', user.id);
  return { ...credentials, token, user: { ...user, emailVerified }, api: new ApiClient(environment.backendUrl, token) };
}

/**
 * Signs up an owner with a company in Denver and, unless `card` is null, a saved card. `trustLevel` is `unverified`,
 * `verified` or `approved`, which has no daily quotas.
 */
export async function createTestCompany(
  environment,
  { card = VALID_CARD, trustLevel = 'approved', ownerFields, ...companyFields } = {},
) {
  const owner = await createTestUser(environment, { emailVerified: trustLevel !== 'unverified', ...ownerFields });
  const company = await owner.api.post('/company', {
    name: 'Larkspur Coffee',
    city: 'Denver',
    region: 'CO',
    postcode: '80202',
    timeZone: 'America/Denver',
    ...companyFields,
  });
  if (trustLevel === 'approved') await setTimestamp(environment, 'companies', 'approvedAt', company.id);
  if (card) await owner.api.put('/billing/card', card);
  return { ...owner, company };
}

export function createTestDraft(member, fields = {}) {
  return member.api.put(`/jobs/${randomUUID()}`, { ...VALID_JOB_FIELDS, ...fields });
}

/** Confirms checkout at the quoted total and returns the live job. */
export async function publishDraft(owner, jobId) {
  const quote = await owner.api.get(`/jobs/${jobId}/quote`);
  await owner.api.post(`/jobs/${jobId}/checkout`, { postingId: randomUUID(), expectedTotal: quote.total });
  return owner.api.get(`/jobs/${jobId}`);
}

export async function publishTestJob(owner, fields = {}) {
  return publishDraft(owner, (await createTestDraft(owner, fields)).id);
}
