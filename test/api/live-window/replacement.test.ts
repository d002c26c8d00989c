import { afterAll, beforeAll, expect, test } from 'vitest';

import { TEST_CARD_NUMBERS } from '../../fake-payment-gateway';
import { createCard, PREMIUM_BOARD, sendCheckout, startBillingEnvironment } from '../../support/billing-environment';
import { findAd } from '../../support/board-support';
import { createTestCompany, publishDraft, publishTestJob, VALID_CARD } from '../../support/factories';
import { waitForIdleTasks } from '../../support/wait';

let environment;

beforeAll(async () => {
  environment = await startBillingEnvironment();
});
afterAll(() => environment.stop());

test('a replaced job stays live and unlinked through a decline, and closes when its replacement goes live', async () => {
  const owner = await createTestCompany(environment, { card: createCard(TEST_CARD_NUMBERS.declined) });
  const job = await publishTestJob(owner);
  const draft = await owner.api.post(`/jobs/${job.id}/replace`);
  expect(draft).toMatchObject({ status: 'draft', title: job.title, replacesJobId: job.id, repostOfJobId: null });
  await owner.api.put(`/jobs/${draft.id}`, { payMin: 2200, premiumBoardIds: [PREMIUM_BOARD.id] });
  expect(await owner.api.post(`/jobs/${job.id}/replace`)).toMatchObject({ id: draft.id, payMin: 2200 });

  expect((await sendCheckout(owner, draft)).status).toBe(402);
  expect(await owner.api.get(`/jobs/${job.id}`)).toMatchObject({ status: 'live', repostedAsJobId: null });

  await owner.api.put('/billing/card', VALID_CARD);
  expect(await publishDraft(owner, draft.id)).toMatchObject({ status: 'live', repostOfJobId: job.id });
  expect(await owner.api.get(`/jobs/${job.id}`)).toMatchObject({ status: 'closed', repostedAsJobId: draft.id });
  expect((await fetch(job.shortUrl)).url).toContain(draft.publicUrl);
  await waitForIdleTasks(environment);
  expect([job, draft].map(({ id }) => Boolean(findAd(environment, 'alderway-jobs', id)))).toEqual([false, true]);
  expect((await owner.api.sendRequest('POST', `/jobs/${job.id}/replace`)).status).toBe(409);
});

test.each([true, false])(
  'a replacement ends the chain of a job that was reposted meanwhile (published: %s)',
  async (isPublished) => {
    const owner = await createTestCompany(environment);
    const job = await publishTestJob(owner);
    const draft = await owner.api.post(`/jobs/${job.id}/replace`);
    await owner.api.post(`/jobs/${job.id}/close`);
    const repost = await owner.api.post(`/jobs/${job.id}/repost`);
    if (isPublished) await publishDraft(owner, repost.id);

    expect((await publishDraft(owner, draft.id)).repostOfJobId).toBe(isPublished ? repost.id : job.id);
    expect((await owner.api.get('/jobs?tab=active')).items.map(({ id }) => id)).toEqual([draft.id]);
    expect((await fetch(job.shortUrl)).url).toContain(draft.publicUrl);
  },
);

test.each([
  ['replacement', 'repost'],
  ['repost', 'replacement'],
])('a %s is not charged while a %s awaits payment', async (refusedName, pendingName) => {
  const owner = await createTestCompany(environment, { card: createCard(TEST_CARD_NUMBERS.chargeChallenge) });
  const job = await publishTestJob(owner);
  const replacement = await owner.api.post(`/jobs/${job.id}/replace`);
  await owner.api.post(`/jobs/${job.id}/close`);
  const secondRound = await publishDraft(owner, (await owner.api.post(`/jobs/${job.id}/repost`)).id);
  await owner.api.post(`/jobs/${secondRound.id}/close`);
  const drafts = { replacement, repost: await owner.api.post(`/jobs/${secondRound.id}/repost`) };
  for (const { id } of Object.values(drafts))
    await owner.api.put(`/jobs/${id}`, { premiumBoardIds: [PREMIUM_BOARD.id] });
  const { body: posting } = await sendCheckout(owner, drafts[pendingName], { challengeReturn: 'app' });

  await expect(publishDraft(owner, drafts[refusedName].id)).rejects.toThrow(/round_pending/);

  environment.paymentGateway.answerChallenge(posting.id, true);
  await owner.api.post(`/jobs/${posting.jobId}/payment/refresh`);
  expect((await owner.api.get('/jobs?tab=active')).items.map(({ id }) => id)).toEqual([posting.jobId]);
  expect(environment.paymentGateway.listCharges(owner.company.id)).toHaveLength(1);
});
