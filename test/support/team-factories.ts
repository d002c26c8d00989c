import { createTestUser } from './factories';
import { extractCode, waitUntil } from './wait';

/** Runs `sendInvite`, and returns its result with the code and the link of the email that it causes. */
export async function captureInvite(environment, email, sendInvite) {
  const { mails } = environment.smtpSink;
  const startIndex = mails.length;
  const invite = await sendInvite();
  const mail = await waitUntil(() =>
    mails.slice(startIndex).find(({ to, subject }) => to === email && subject.includes('invited')),
  );
  return { ...invite, mail, code: extractCode(mail), link: /http\S+\?code=\S+/.exec(mail.text)[0] };
}

export function createTestInvite(environment, owner, email) {
  return captureInvite(environment, email, () => owner.api.post('/invites', { email }));
}

/** Signs up a user who joins the owner's company through an emailed invite. */
export async function createTestMember(environment, owner, fields = {}) {
  const member = await createTestUser(environment, { name: 'Jonas Weber', ...fields });
  const { code } = await createTestInvite(environment, owner, member.user.email);
  return { ...member, company: await member.api.post('/invites/accept', { code }) };
}
