import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { TEST_CARD_NUMBERS } from '../../test/fake-payment-gateway';
import type { ApiClient } from '../api-client';
import type { Environment } from '../environment';
import { extractCode, waitForMail } from '../wait';
import { DENVER_ADDRESS, saveCard, signUpUser } from './seed-actions';
import type { CafeLogins } from './test-logins';

const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256" viewBox="0 0 64 64">
  <rect width="64" height="64" fill="#1f4d3f"/>
  <g fill="none" stroke="#f6ead2" stroke-width="3" stroke-linecap="round">
    <path d="M17 29h26v7a13 13 0 0 1-26 0z" fill="#f6ead2" stroke-linejoin="round"/>
    <path d="M43 32h2a5 5 0 0 1 0 10h-3M25 22c-3-3 3-5 0-8M35 22c-3-3 3-5 0-8"/>
  </g>
</svg>`;

const SAVED_REPLIES = [
  {
    title: 'Trial shift',
    body: 'Hi {first name},\n\nWe’d like to offer you a paid two-hour trial shift for the {job title} job. Which morning suits you this week?',
  },
  {
    title: 'Directions',
    body: 'Hi {first name},\n\nWe’re the green door next to the bookshop. There’s free parking behind the building. Just ask for the manager at the counter.',
  },
];

async function uploadLogo({ baseUrl, token }: ApiClient): Promise<void> {
  const { ok, status } = await fetch(`${baseUrl}/company/logo`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'image/png' },
    body: new Uint8Array(await sharp(Buffer.from(LOGO_SVG)).png().toBuffer()),
  });
  if (!ok) throw new Error(`PUT /company/logo answered ${status}`);
}

/** Sets up the café with its team, logo, card and saved replies. */
export async function seedCompany(environment: Environment, logins: CafeLogins) {
  const [owner, member] = await Promise.all([
    signUpUser(environment, logins.owner),
    signUpUser(environment, logins.member),
  ]);
  await owner.post('/company', { name: 'Larkspur Coffee', ...DENVER_ADDRESS });
  await uploadLogo(owner);
  await saveCard(owner, TEST_CARD_NUMBERS.approved);
  await owner.patch('/billing/bookkeeping', { receiptEmail: 'books@larkspur.test' });
  for (const reply of SAVED_REPLIES) await owner.put(`/saved-replies/${randomUUID()}`, reply);
  await owner.post('/invites', { email: logins.member.email });
  await member.post('/invites/accept', {
    code: extractCode(await waitForMail(environment, logins.member.email, /invited/)),
  });
  return { owner, member };
}
