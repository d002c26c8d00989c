import {
  findApplicationAccess,
  findApplicationUrl,
  findBookingUrl,
} from '@hirebell/server/modules/application-links/index';
import { afterAll, expect, test } from 'vitest';

import { createTestApplicant } from '../../support/applicant-factories';
import { createTestRecipient } from '../../support/message-factories';
import { listTablesContaining } from '../../support/table-scan';
import { startTestEnvironment } from '../../support/test-environment';

const environment = await startTestEnvironment();
afterAll(() => environment.stop());
const { context } = environment.server;

async function getTokens({ id, email }) {
  const urls = [await findApplicationUrl(context, id, email), await findBookingUrl(context, id)];
  return urls.map((url) => url.replace(`${environment.backendUrl}/applications/`, ''));
}

async function getScopes(tokens, tokenContext = context) {
  return Promise.all(tokens.map(async (token) => (await findApplicationAccess(tokenContext, token))?.scope));
}

test('each token resolves to its applicant and scope, and is not stored', async () => {
  const { job, applicant } = await createTestRecipient(environment);
  const tokens = await getTokens(applicant);

  expect(await findApplicationAccess(context, tokens[0])).toEqual({
    applicantId: applicant.id,
    jobId: job.id,
    companyId: job.companyId,
    scope: 'full',
  });
  expect(await getScopes(tokens)).toEqual(['full', 'booking']);
  expect(await listTablesContaining(environment, ...tokens)).toEqual([]);
});

test('a token is refused when it is altered, or under another signingSecret', async () => {
  const [token] = await getTokens((await createTestRecipient(environment)).applicant);
  const alteredTokens = ['', 'é', token.slice(0, 22), token.slice(0, -1), `${token}A`, token.toLowerCase()];
  const otherContext = { ...context, settings: { ...context.settings, signingSecret: 'x'.repeat(32) } };

  expect(await getScopes(alteredTokens)).toEqual(alteredTokens.map(() => undefined));
  expect(await getScopes([token], otherContext)).toEqual([undefined]);
});

test('findApplicationUrl returns no link for another recipientEmail', async () => {
  const { applicant } = await createTestRecipient(environment);

  expect(await findApplicationUrl(context, applicant.id, 'other@example.com')).toBeUndefined();
});

test('an unverified change of person invalidates only the booking token', async () => {
  const { job, applicant } = await createTestRecipient(environment);
  const tokens = await getTokens(applicant);
  await createTestApplicant(environment, job, { email: applicant.email, name: 'Noor Haddad' });

  expect(await getScopes(tokens)).toEqual(['full', undefined]);
  expect(await getScopes(await getTokens(applicant))).toEqual(['full', 'booking']);
});

test('a corrected email address, a verified change of person and a deletion each invalidate both tokens', async () => {
  const { owner, job, applicant } = await createTestRecipient(environment);
  const path = `/applicants/${applicant.id}`;
  const email = 'corrected@example.com';

  for (const changeApplicant of [
    () => owner.api.patch(path, { email }),
    () => createTestApplicant(environment, job, { email, name: 'Noor Haddad', isEmailVerified: true }),
    () => owner.api.delete(path),
  ]) {
    const tokens = await getTokens(await owner.api.get(path));
    await owner.api.patch(path, { name: 'Samuel Rivera' });
    expect(await getScopes(tokens)).toEqual(['full', 'booking']);
    await changeApplicant();
    expect(await getScopes(tokens)).toEqual([undefined, undefined]);
  }
});
