// Each fixture is the localStorage, without the token and the cache, of a member who queued every kind of write in that
// release's web app. Its `ids` name the records of createScenario().
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { millisecondsInHour } from 'date-fns/constants';

import { replyToMail } from '../../dev/mail-reply';
import { createTestApplicant } from '../support/applicant-factories';
import { createTestCompany, createTestDraft, publishTestJob } from '../support/factories';
import { listReceivedLines, sendTestMessage } from '../support/message-factories';
import { createTestMember } from '../support/team-factories';
import { disconnectBackend, expect, getField, getVisibleText, reconnectBackend, test } from './support/fixtures';

const UUID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;
const TIMESTAMP_PATTERN = /\d{4}-\d\d-\d\dT[\d:.]+Z/g;

async function createScenario(environment) {
  const owner = await createTestCompany(environment);
  const member = await createTestMember(environment, owner);
  const [liveJob, quietJob] = [await publishTestJob(owner), await publishTestJob(owner)];
  const [draftJob, filledJob] = [await createTestDraft(owner), await createTestDraft(owner)];
  const [ana, ben, cleo, dana, eli] = await Promise.all([
    ...['Ana Silva', 'Ben Ortiz', 'Cleo Park'].map((name) => createTestApplicant(environment, liveJob, { name })),
    ...['Dana Fox', 'Eli Moss'].map((name) => createTestApplicant(environment, filledJob, { name })),
  ]);
  const note = await member.api.post(`/applicants/${ben.id}/notes`, { id: randomUUID(), body: 'Old note' });
  await replyToMail(environment, (await sendTestMessage(environment, owner, ben, 'Hello')).mail, { text: 'Yes.' });
  // After the queued decline was written.
  await owner.api.patch(`/applicants/${dana.id}`, { stage: 'hired' });
  const { company, user } = member;
  return { member, company, user, liveJob, quietJob, draftJob, filledJob, ana, ben, cleo, dana, eli, note };
}

/** Gives the recorded entries the scenario's ids, and moves their times to the present. */
function readStoredEntries(version, scenario, now) {
  const fixture = JSON.parse(readFileSync(join(import.meta.dirname, `../releases/queues/${version}.json`), 'utf8'));
  const newIds = Object.fromEntries(Object.entries(fixture.ids).map(([name, id]) => [id, scenario[name].id]));
  const offsetMs = Math.ceil((now - new Date(fixture.time)) / millisecondsInHour) * millisecondsInHour;
  return JSON.parse(
    JSON.stringify(fixture.localStorage)
      .replace(UUID_PATTERN, (id) => (newIds[id] ??= randomUUID()))
      .replace(TIMESTAMP_PATTERN, (time) => new Date(Date.parse(time) + offsetMs).toISOString()),
  );
}

for (const version of ['1.1.0', '1.2.0']) {
  test(`every kind of write that release ${version} queued reaches the server`, async ({ page, environment }) => {
    const scenario = await createScenario(environment);
    const { member, liveJob, draftJob, ana, ben, cleo, dana, eli } = scenario;
    const { api } = member;
    await page.goto('/metadata.json');
    await page.evaluate((entries) => void Object.assign(localStorage, entries), {
      ...readStoredEntries(version, scenario, environment.clock.now()),
      'hirebell.token': member.token,
    });
    await disconnectBackend(page);
    await page.goto(`/jobs/${draftJob.id}/edit`);
    await expect(getField(page, 'Job title')).toHaveValue('Night Baker');

    await page.goto('/');
    await reconnectBackend(page);
    await expect(getVisibleText(page, /didn’t send your message to Dana Fox/)).toBeVisible();
    await page.waitForFunction(() => !Object.keys(localStorage).some((key) => key.includes(':write:')));

    const expectedResponses = [
      ['/me', { name: 'Jonas O’Neil', notifyNewApplicant: false }],
      ['/support-requests', { items: [{ body: 'Is the pay too low?' }] }],
      [`/jobs/${liveJob.id}`, { title: 'Weekend Barista' }],
      [`/jobs/${draftJob.id}`, { title: 'Night Baker', payMin: 1800, publishRequestedAt: expect.any(String) }],
      [`/applicants/${ana.id}`, { stage: 'offer', myRating: 4, unread: false, notes: [{ body: 'Free on weekends' }] }],
      [`/applicants/${ben.id}`, { notes: [] }],
      [`/applicants/${ben.id}/messages`, { unreadCount: 0 }],
      [`/applicants/${cleo.id}`, { unread: false }],
      [`/applicants/${dana.id}`, { stage: 'hired' }],
      [`/applicants/${eli.id}`, { stage: 'rejected' }],
    ];
    if (version !== '1.1.0') {
      expectedResponses.push(
        ['/saved-replies', { items: [{ title: 'Directions' }] }],
        [`/applicants/${ana.id}`, { shortlistedAt: expect.any(String) }],
        [
          `/applicants/${cleo.id}`,
          { phone: '+13035550177', interview: { status: 'booked', location: 'The back office' } },
        ],
      );
    }
    for (const [path, expectedResponse] of expectedResponses)
      expect(await api.get(path), path).toMatchObject(expectedResponse);
    await expect
      .poll(() => [ben, dana, eli].map((applicant) => listReceivedLines(environment, applicant)))
      .toEqual([['Hello', 'See you on Tuesday.'], [], ['Hi Eli,']]);

    await page.goto(`/applicants/${ana.id}/conversation`);
    await expect(getField(page, 'Message')).toHaveValue('An unsent draft');
  });
}
