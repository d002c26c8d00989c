import { afterAll, expect, test } from 'vitest';

import { ApiClient } from '../../../dev/api-client';
import { createTestCompany, createTestDraft, createTestEmail, createTestUser } from '../../support/factories';
import { captureInvite, createTestInvite, createTestMember } from '../../support/team-factories';
import { startAdditionalBackend, startTestEnvironment } from '../../support/test-environment';
import { waitForIdleTasks, waitUntil } from '../../support/wait';

const environment = await startTestEnvironment();
afterAll(() => environment.stop());

function createOwner(fields) {
  return createTestCompany(environment, { card: null, ...fields });
}

async function createInvitedUser(companyFields) {
  const [owner, invitee] = await Promise.all([createOwner(companyFields), createTestUser(environment)]);
  return { owner, invitee, invite: await createTestInvite(environment, owner, invitee.email) };
}

async function getAcceptResult({ api }, code, fields) {
  const { status, body } = await api.sendRequest('POST', '/invites/accept', { code, ...fields });
  return body.error?.code ?? status;
}

test('an invite is pending until its code is accepted, and the member then sees the jobs', async () => {
  const { owner, invitee, invite } = await createInvitedUser();
  const draft = await createTestDraft(owner);
  expect(invite.link).toBe(`${environment.server.context.settings.appUrl}/invite/${invite.id}?code=${invite.code}`);
  expect((await owner.api.get('/members')).items).toMatchObject([
    { status: 'active', role: 'owner', userId: owner.user.id },
    { status: 'invited', invitedEmail: invitee.email },
  ]);
  expect((await invitee.api.get('/me')).company).toBeNull();

  expect(await getAcceptResult(invitee, ` ${invite.code.toLowerCase().replace('-', ' ')} `)).toBe(200);
  expect(await invitee.api.get('/me')).toMatchObject({ role: 'member', company: { id: owner.company.id } });
  expect((await invitee.api.get('/jobs?tab=drafts')).items).toMatchObject([{ id: draft.id }]);
});

test('a code is refused for another email and stays valid for the invited one', async () => {
  const { invitee, invite } = await createInvitedUser();
  expect(await getAcceptResult(await createTestUser(environment), invite.code)).toBe('invalid_code');
  expect(await getAcceptResult(invitee, invite.code)).toBe(200);
});

test('a preview names the company to the invited email only, and shares the attempt limit', async () => {
  const { owner, invitee, invite } = await createInvitedUser();
  const requestPreview = ({ api }, code) => api.sendRequest('POST', '/invites/preview', { code });
  expect((await requestPreview(await createTestUser(environment), invite.code)).status).toBe(400);
  expect((await requestPreview(invitee, invite.code)).body).toEqual({
    companyName: 'Larkspur Coffee',
    location: 'Denver, CO',
    logoUrl: null,
    ownerName: owner.name,
  });

  await Promise.all(Array.from({ length: 9 }, () => requestPreview(invitee, 'AAAA-AAAA')));
  expect(await getAcceptResult(invitee, invite.code)).toBe('rate_limited');
});

test('the link names the company to a signed-out visitor, only while the invite is pending', async () => {
  const invitedUsers = await Promise.all([createInvitedUser(), createInvitedUser(), createInvitedUser()]);
  const [accepted, revoked, expired] = invitedUsers;
  const requestPreview = ({ invite }) => environment.api.sendRequest('GET', `/invites/${invite.id}/preview`);
  for (const invitedUser of invitedUsers) {
    const { body } = await requestPreview(invitedUser);
    expect(body).toEqual({ companyName: 'Larkspur Coffee', location: 'Denver, CO', logoUrl: null });
  }

  await getAcceptResult(accepted.invitee, accepted.invite.code);
  await revoked.owner.api.delete(`/invites/${revoked.invite.id}`);
  for (const invitedUser of [accepted, revoked]) expect((await requestPreview(invitedUser)).status).toBe(404);
  await environment.advanceClock(7 * 24);
  expect((await requestPreview(expired)).status).toBe(404);
});

test('a code is single-use, and a removed member needs a new invite', async () => {
  const { owner, invitee, invite } = await createInvitedUser();
  const results = await Promise.all([1, 2, 3].map(() => getAcceptResult(invitee, invite.code)));
  expect(results.toSorted()).toEqual([200, 'invalid_code', 'invalid_code']);

  await owner.api.delete(`/members/${invitee.user.id}`);
  expect(await getAcceptResult(invitee, invite.code)).toBe('invalid_code');
  const { code } = await createTestInvite(environment, owner, invitee.email);
  expect(await getAcceptResult(invitee, code)).toBe(200);
});

test('a code expires after 7 days, and a resend replaces it', async () => {
  const { owner, invitee, invite } = await createInvitedUser();
  await environment.advanceClock(7 * 24);
  expect(await getAcceptResult(invitee, invite.code)).toBe('invite_expired');

  const resent = await captureInvite(environment, invitee.email, () => owner.api.post(`/invites/${invite.id}/resend`));
  expect(resent.id).toBe(invite.id);
  expect(await getAcceptResult(invitee, invite.code)).toBe('invalid_code');
  expect(await getAcceptResult(invitee, resent.code)).toBe(200);
});

test('a revoked invite cannot be accepted, and another company cannot revoke or resend it', async () => {
  const { owner, invitee, invite } = await createInvitedUser();
  const otherOwner = await createOwner();
  expect((await otherOwner.api.sendRequest('DELETE', `/invites/${invite.id}`)).status).toBe(404);
  expect((await otherOwner.api.sendRequest('POST', `/invites/${invite.id}/resend`)).status).toBe(404);

  await owner.api.delete(`/invites/${invite.id}`);
  expect(await getAcceptResult(invitee, invite.code)).toBe('invalid_code');
  expect((await owner.api.get('/members')).items).toHaveLength(1);
});

test('inviting an address again keeps one invite, and inviting a member is a field error', async () => {
  const { owner, invitee, invite } = await createInvitedUser();
  const repeated = await owner.api.post('/invites', { email: `Sam <${invitee.email.toUpperCase()}>` });
  expect(repeated.id).toBe(invite.id);
  const { status, body } = await owner.api.sendRequest('POST', '/invites', { email: owner.email });
  expect([status, body.error.fields]).toEqual([409, { email: 'This person is already on your team.' }]);
});

test('a member changes company only with leaveCurrentCompany, and an owner cannot', async () => {
  const [firstOwner, secondOwner] = await Promise.all([createOwner(), createOwner()]);
  const member = await createTestMember(environment, firstOwner);
  const { code } = await createTestInvite(environment, secondOwner, member.email);
  expect(await getAcceptResult(member, code)).toBe('already_in_company');
  expect(await getAcceptResult(member, 'AAAA-AAAA', { leaveCurrentCompany: true })).toBe('invalid_code');
  expect((await member.api.get('/company')).id).toBe(firstOwner.company.id);
  expect(await getAcceptResult(member, code, { leaveCurrentCompany: true })).toBe(200);
  expect((await member.api.get('/company')).id).toBe(secondOwner.company.id);

  const ownerInvite = await createTestInvite(environment, secondOwner, firstOwner.email);
  expect(await getAcceptResult(firstOwner, ownerInvite.code, { leaveCurrentCompany: true })).toBe('user_is_owner');
});

test('concurrent acceptances and a company creation give one active membership', async () => {
  const { invitee, invite } = await createInvitedUser();
  const otherInvite = await createTestInvite(environment, await createOwner(), invitee.email);
  const responses = await Promise.all([
    invitee.api.sendRequest('POST', '/invites/accept', { code: invite.code }),
    invitee.api.sendRequest('POST', '/invites/accept', { code: otherInvite.code }),
    invitee.api.sendRequest('POST', '/company', { name: 'Third', city: 'Denver', postcode: '80202' }),
  ]);
  expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 409, 409]);
});

test('code attempts are throttled across instances and across a recreated account', async () => {
  const { invitee, invite } = await createInvitedUser();
  const secondBackend = await startAdditionalBackend(environment);
  try {
    const clients = [invitee, { api: new ApiClient(secondBackend.url, invitee.token) }];
    const results = await Promise.all(
      Array.from({ length: 14 }, (_, index) => getAcceptResult(clients[index % 2], 'AAAA-AAAA')),
    );
    expect(results.filter((result) => result === 'invalid_code')).toHaveLength(10);
    expect(results.filter((result) => result === 'rate_limited')).toHaveLength(4);
  } finally {
    await secondBackend.stop();
  }

  await invitee.api.delete('/me', { password: invitee.password });
  const recreatedUser = await createTestUser(environment, { email: invitee.email });
  expect(await getAcceptResult(recreatedUser, invite.code)).toBe('rate_limited');
  await environment.advanceClock(1);
  expect(await getAcceptResult(recreatedUser, invite.code)).toBe(200);
});

test('the invite email escapes the company name', async () => {
  const { invite } = await createInvitedUser({ name: 'Fish & <b>Chips</b>' });
  expect(invite.mail.subject).toContain('Fish & <b>Chips</b>');
  expect(invite.mail.parsed.html).toContain('Fish &amp; &lt;b&gt;Chips');
  expect(invite.mail.parsed.html).not.toContain('<b>');
});

test('with SMTP down, a resend still invalidates the old code, and the invite reports the failed delivery', async () => {
  const { owner, invitee, invite } = await createInvitedUser();
  await waitForIdleTasks(environment);
  await environment.smtpSink.stop();
  try {
    await owner.api.post(`/invites/${invite.id}/resend`);
    expect(await getAcceptResult(invitee, invite.code)).toBe('invalid_code');
    await waitUntil(async () => {
      await waitForIdleTasks(environment);
      await environment.advanceClock(1);
      return (await owner.api.get('/members')).items[1].deliveryFailed;
    });
  } finally {
    await environment.smtpSink.start();
  }
  const resent = await createTestInvite(environment, owner, invitee.email);
  expect(resent.deliveryFailed).toBe(false);
  expect(await getAcceptResult(invitee, resent.code)).toBe(200);
});

test('an invite is undelivered without a retry when SMTP refuses its recipient', async () => {
  const owner = await createTestCompany(environment, { card: null });
  const email = createTestEmail();
  environment.smtpSink.refusedAddresses.add(email);
  await owner.api.post('/invites', { email });
  await waitForIdleTasks(environment);
  expect((await owner.api.get('/members')).items[1]).toMatchObject({ invitedEmail: email, deliveryFailed: true });
});

test('invite emails are limited per recipient, per owner and per client address', async () => {
  async function countAcceptedInvites(owner, getEmail) {
    for (let inviteCount = 0; inviteCount <= 200; inviteCount += 1) {
      const { status } = await owner.api.sendRequest('POST', '/invites', { email: getEmail() });
      if (status === 429) return inviteCount;
      expect(status).toBe(200);
    }
    return Infinity;
  }

  await environment.advanceClock(24);
  const owners = await Promise.all([createOwner(), createOwner(), createOwner()]);
  expect(await countAcceptedInvites(owners[0], () => 'repeated@example.com')).toBe(10);
  expect(await countAcceptedInvites(owners[1], createTestEmail)).toBe(100);
  expect(await countAcceptedInvites(owners[2], createTestEmail)).toBe(90);
});
