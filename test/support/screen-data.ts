import { randomUUID } from 'node:crypto';

import { seedCafe } from '../../dev/seed/seed-cafe';
import { createTestEmail, createTestUser } from './factories';

function createLogin(name) {
  return { name, email: createTestEmail(), password: randomUUID() };
}

/** Creates the accounts and records that the entries of SCREENS refer to. */
export async function createScreenData(environment) {
  const { owner, jobIds, applicantIds } = await seedCafe(environment, {
    owner: createLogin('Maya Okafor'),
    member: createLogin('Jonas Weber'),
  });
  const newUser = await createTestUser(environment, { emailVerified: false });
  return {
    sessions: {
      owner: { token: owner.token, user: await owner.get('/me') },
      newUser: { token: newUser.token, user: newUser.user },
    },
    jobIds,
    inviteId: (await owner.post('/invites', { email: createTestEmail() })).id,
    applicant: await owner.get(`/applicants/${applicantIds[0]}`),
    receiptId: (await owner.get('/billing/receipts')).items[0].id,
  };
}
