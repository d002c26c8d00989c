import { randomUUID } from 'node:crypto';

import { cancelBooking } from '@hirebell/server/modules/interviews/index';
import { addHours, nextSunday } from 'date-fns';
import { afterAll, expect, test } from 'vitest';

import { withdrawTestApplicant } from '../../support/applicant-factories';
import { createTestEmail } from '../../support/factories';
import {
  bookTestInterview,
  createInterviewScenario,
  getApplicantKey,
  inviteTestApplicants,
} from '../../support/interview-factories';
import { createTestMember } from '../../support/team-factories';
import { startTestEnvironment } from '../../support/test-environment';
import { waitForIdleTasks, waitForMail } from '../../support/wait';

const environment = await startTestEnvironment();
afterAll(() => environment.stop());

/** Returns the properties of an iCalendar text by name. */
function parseCalendar(text) {
  const lines = text.replace(/\r?\n /g, '').matchAll(/^([A-Z]+)[;:](.*)/gm);
  return Object.fromEntries([...lines].map(([, name, value]) => [name, value]));
}

function formatCalendarTime(time) {
  return time.replace(/[-:]|\.000/g, '');
}

/** Returns the mails to `address` that have a calendar file, with that file's properties. */
async function listCalendarMails(address) {
  await waitForIdleTasks(environment);
  return environment.smtpSink.mails
    .filter(({ to, parsed }) => to === address && parsed.attachments.length > 0)
    .map((mail) => ({ ...mail, ...parseCalendar(mail.parsed.attachments[0].content.toString()) }));
}

async function advanceClockTo(time) {
  await waitForIdleTasks(environment);
  await environment.advanceClock((time - environment.clock.now()) / 3_600_000);
}

async function createBooking(fields) {
  const { owner, applicants, startTimes } = await createInterviewScenario(environment, ['Ana Ruiz']);
  const [applicant] = applicants;
  await owner.api.put('/me/push-token', { token: randomUUID(), platform: 'ios' });
  await inviteTestApplicants(owner, applicants, startTimes, fields);
  await bookTestInterview(environment, owner, applicant, startTimes[0]);
  await waitForIdleTasks(environment);
  return { owner, applicant, startTimes };
}

test('both sides get one calendar event whose SEQUENCE rises with each change, and the interviewer gets pushes', async () => {
  const { owner, applicant, startTimes } = await createBooking({ location: '12 Alder St, back door; ring twice' });
  for (const startTime of [startTimes[0], startTimes[1]])
    await bookTestInterview(environment, owner, applicant, startTime);
  await waitForIdleTasks(environment);
  const download = parseCalendar(await owner.api.get(`/applicants/${applicant.id}/interview.ics`));
  await cancelBooking(environment.server.context, getApplicantKey(owner, applicant));

  const [firstTime, secondTime] = startTimes.map(formatCalendarTime);
  const { UID } = download;
  expect(download).toMatchObject({ UID: expect.stringContaining('@'), SEQUENCE: '2', DTSTART: secondTime });
  for (const address of [applicant.email, owner.email]) {
    expect(await listCalendarMails(address)).toMatchObject([
      { UID, METHOD: 'REQUEST', SEQUENCE: '1', DTSTART: firstTime, DTEND: secondTime },
      {
        UID,
        METHOD: 'REQUEST',
        SEQUENCE: '2',
        DTSTART: secondTime,
        LOCATION: '12 Alder St\\, back door\\; ring twice',
      },
      { UID, METHOD: 'CANCEL', SEQUENCE: '3', STATUS: 'CANCELLED' },
    ]);
  }
  const [confirmation] = await listCalendarMails(applicant.email);
  expect(confirmation.text).toContain(`${environment.backendUrl}/applications/`);
  expect(confirmation.parsed.replyTo.text).toMatch(/^larkspur-coffee.*\+/);
  expect((await listCalendarMails(owner.email))[0].text).not.toContain('/applications/');
  expect(
    environment.pushService.sentPushes
      .filter(({ userId }) => userId === owner.user.id)
      .map(({ payload }) => payload.title),
  ).toEqual(
    expect.arrayContaining([
      'Ana Ruiz booked an interview',
      'Ana Ruiz moved their interview',
      'Ana Ruiz canceled their interview',
    ]),
  );
});

test('a withdrawal that cancels a booking sends the interviewer one push', async () => {
  const { owner, applicant } = await createBooking();
  const startIndex = environment.pushService.sentPushes.length;
  await withdrawTestApplicant(environment, owner, applicant);
  await cancelBooking(environment.server.context, getApplicantKey(owner, applicant));

  expect((await listCalendarMails(owner.email)).at(-1).METHOD).toBe('CANCEL');
  expect(environment.pushService.sentPushes.slice(startIndex)).toMatchObject([
    { payload: { type: 'applicant_withdrawn' } },
  ]);
});

test('the candidate is reminded once, a day before the current time of a booking', async () => {
  const { owner, applicant, startTimes } = await createBooking();
  const canceled = await createBooking();
  await bookTestInterview(environment, owner, applicant, startTimes[3]);
  await canceled.owner.api.delete(`/applicants/${canceled.applicant.id}/interview`);
  const listReminders = async ({ email }) =>
    (await listCalendarMails(email)).filter(({ subject }) => /^Reminder/.test(subject));

  await advanceClockTo(addHours(startTimes[2], -24));
  expect(await listReminders(applicant)).toEqual([]);
  await advanceClockTo(addHours(startTimes[3], -23));
  await advanceClockTo(addHours(startTimes[3], -1));

  expect(await listReminders(applicant)).toMatchObject([{ DTSTART: formatCalendarTime(startTimes[3]) }]);
  expect((await listReminders(applicant))[0].text).not.toContain('update your calendar');
  expect(await listReminders(canceled.applicant)).toEqual([]);
});

test('times on both sides of a daylight-saving change keep the wall clock and name the zone', async () => {
  const { owner, applicants } = await createInterviewScenario(environment);
  const year = environment.clock.now().getFullYear() + 1;
  const changeDay = nextSunday(new Date(year, 2, 7)).getDate();
  const startTimes = [Date.UTC(year, 2, changeDay - 1, 18), Date.UTC(year, 2, changeDay, 17)].map((time) =>
    new Date(time).toISOString(),
  );
  await inviteTestApplicants(owner, applicants, startTimes);

  for (const [index, expectedText] of [
    /Saturday, Mar \d+ at 10:00\sAM PST/,
    /Sunday, Mar \d+ at 10:00\sAM PDT/,
  ].entries()) {
    await bookTestInterview(environment, owner, applicants[index], startTimes[index]);
    expect(await listCalendarMails(applicants[index].email)).toMatchObject([
      { text: expect.stringMatching(expectedText), DTSTART: formatCalendarTime(startTimes[index]) },
    ]);
  }
});

test('a decline cancels the booking, and a stage change alone does not', async () => {
  const { owner, applicant } = await createBooking();

  await owner.api.patch(`/applicants/${applicant.id}`, { stage: 'rejected' });
  expect((await owner.api.get('/interviews')).items).toHaveLength(1);
  await owner.api.post(`/applicants/${applicant.id}/messages`, { id: randomUUID(), body: 'Sorry.', isDecline: true });

  expect((await owner.api.get('/interviews')).items).toEqual([]);
  expect(await listCalendarMails(applicant.email)).toMatchObject([{ METHOD: 'REQUEST' }, { METHOD: 'CANCEL' }]);
});

test.each([true, false])(
  'a cancellation with notifyCandidate=%s outlives an SMTP outage and the applicant',
  async (notifyCandidate) => {
    const { owner, applicant } = await createBooking();
    environment.smtpSink.failureResponse = { responseCode: 451, text: 'Try again later' };
    await owner.api.delete(`/applicants/${applicant.id}/interview?notifyCandidate=${notifyCandidate}`);
    await owner.api.delete(`/applicants/${applicant.id}`);
    await waitForIdleTasks(environment);
    environment.smtpSink.failureResponse = undefined;
    await environment.advanceClock(1);

    expect((await listCalendarMails(applicant.email)).at(-1).METHOD).toBe(notifyCandidate ? 'CANCEL' : 'REQUEST');
    expect((await listCalendarMails(owner.email)).at(-1).METHOD).toBe('CANCEL');
  },
);

test('a corrected email address gets the booking', async () => {
  const { owner, applicant } = await createBooking();
  const email = createTestEmail();

  await owner.api.patch(`/applicants/${applicant.id}`, { email });

  expect(await listCalendarMails(email)).toMatchObject([
    { METHOD: 'REQUEST', text: expect.stringContaining('/applications/') },
  ]);
});

test('the member who invited gets the calendar event, and the owner once that member has left', async () => {
  const { owner, applicants, startTimes } = await createInterviewScenario(environment);
  const member = await createTestMember(environment, owner);
  await inviteTestApplicants(member, applicants, startTimes);
  await bookTestInterview(environment, owner, applicants[0], startTimes[0]);
  await waitForIdleTasks(environment);
  await owner.api.delete(`/members/${member.user.id}`);
  await bookTestInterview(environment, owner, applicants[1], startTimes[1]);

  expect(await listCalendarMails(member.email)).toMatchObject([{ subject: 'Interview booked: Ana Ruiz' }]);
  expect(await listCalendarMails(owner.email)).toMatchObject([{ subject: 'Interview booked: Ben Cole' }]);
});

test('a candidate who prefers Spanish gets the invitation and the event in Spanish, and the team in English', async () => {
  const { owner, applicants, startTimes } = await createInterviewScenario(environment);
  const [ana, ben] = applicants;
  const { database } = environment.server.context;
  await database.updateTable('applicants').set({ language: 'es' }).where('id', '=', ana.id).execute();

  await inviteTestApplicants(owner, applicants, startTimes);
  expect((await waitForMail(environment, ana.email)).text).toMatch(/^Hola, Ana:.*Duración: 30 minutos/s);
  expect((await waitForMail(environment, ben.email)).text).toMatch(/^Hi Ben,/);
  await bookTestInterview(environment, owner, ana, startTimes[0]);

  expect(await listCalendarMails(ana.email)).toMatchObject([
    {
      SUMMARY: 'Entrevista para Morning Barista en Larkspur Coffee',
      text: expect.stringMatching(/Cuándo: \S+ \d+ de /),
    },
  ]);
  expect(await listCalendarMails(owner.email)).toMatchObject([
    { SUMMARY: 'Interview with Ana Ruiz for Morning Barista' },
  ]);
});
