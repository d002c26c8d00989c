import { randomUUID } from 'node:crypto';

import { getZonedTime, listDays } from '@hirebell/contracts/interview-times';

import { createTestApplicant } from '../support/applicant-factories';
import { createTestCompany, publishTestJob } from '../support/factories';
import { extractApplicationUrl } from '../support/public-pages';
import { waitForMail } from '../support/wait';
import { chooseFilters, chooseOption, expectListedNames, getApplicantRow } from './support/applicant-actions';
import { expect, getButton, getVisibleText, openApp, test } from './support/fixtures';
import { chooseChip, startSelection } from './support/interview-actions';

const TIME_ZONE = 'America/Los_Angeles';
const QUALIFIED_NAMES = [
  'Hugo Paz',
  'Gala Ríos',
  'Félix Sol',
  'Eva Toro',
  'Diego Luna',
  'Celia Mora',
  'Ana Ruiz',
  'Beto Vega',
];
const BOOKING_NAMES = QUALIFIED_NAMES.slice(0, 6);

test('60 applicants go through the filter, invitations, bookings, a no-show and three hires', async ({
  page,
  browser,
  environment,
}) => {
  const weekends = { id: randomUUID(), type: 'yes_no', prompt: 'Can you work weekends?', preferredAnswers: ['Yes'] };
  const owner = await createTestCompany(environment, { timeZone: TIME_ZONE });
  const job = await publishTestJob(owner, { screeningQuestions: [weekends], openingCount: 3 });
  const listPath = `/jobs/${job.id}/applicants`;
  const emailsByName = new Map();
  for (let index = 0; index < 60; index += 1) {
    const qualifiedName = QUALIFIED_NAMES[index / 8];
    const { name, email } = await createTestApplicant(environment, job, {
      name: qualifiedName ?? `Applicant ${index}`,
      language: 'es',
      answers: { [weekends.id]: qualifiedName ? 'Yes' : 'No' },
    });
    emailsByName.set(name, email);
  }
  const day = listDays(environment.clock.now(), 3, TIME_ZONE)[2];
  const getTime = (hour) => getZonedTime(day, hour * 60, TIME_ZONE);
  const advanceClockTo = (hour) => environment.advanceClock((getTime(hour) - environment.clock.now()) / 3_600_000);

  await test.step('the filter leaves eight', async () => {
    await openApp(page, owner, listPath);
    await expect(page.getByRole('tab', { name: 'All 60' })).toBeVisible();
    await chooseFilters(page, 'Meets requirements');
    await expectListedNames(page, QUALIFIED_NAMES.toReversed());
  });

  await test.step('six taps invite them, with the day, both times and the length changed', async () => {
    await startSelection(page);
    await getButton(page, 'Select all').click();

    await getButton(page, 'Interview').click();
    await page.getByRole('group', { name: 'Days' }).getByRole('checkbox').nth(2).click();
    await chooseChip(page, 'From', '2:00 PM');
    await chooseChip(page, 'Until', '5:30 PM');
    await chooseChip(page, 'Length', '20 min');
    await expect(getVisibleText(page, '10 free times for 8 people')).toBeVisible();
    await getButton(page, 'Invite 8 people').click();
    await expect.poll(() => owner.api.get(`${listPath}/counts`)).toMatchObject({ stages: { new: 52, interview: 8 } });
  });

  await test.step('six of them book in two taps on a 320 px Spanish phone', async () => {
    const phone = await browser.newPage({ locale: 'es-MX', viewport: { width: 320, height: 640 } });
    for (const [index, name] of BOOKING_NAMES.entries()) {
      await phone.goto(extractApplicationUrl(await waitForMail(environment, emailsByName.get(name))));
      await expect(phone.getByRole('radio')).toHaveCount(10 - index);
      expect(await phone.evaluate(() => document.documentElement.scrollWidth)).toBeLessThanOrEqual(320);
      await phone.getByRole('radio').first().click();
      await getButton(phone, 'Reservar este horario').click();
      await expect(phone.getByRole('heading', { name: 'Tu entrevista está confirmada' })).toBeVisible();
    }
    await phone.close();
    expect((await owner.api.get('/interviews')).items[0]).toMatchObject({
      applicantName: 'Hugo Paz',
      startTime: getTime(14).toISOString(),
      durationMinutes: 20,
      location: job.location,
    });
  });

  await test.step('on the day, "Needs you" leads to the list in the order of the interviews', async () => {
    await advanceClockTo(9);
    await waitForMail(environment, emailsByName.get('Hugo Paz'), /^Recordatorio/);
    await page.goto('/');
    await page.getByRole('button', { name: '6 interviews today' }).click();
    await expectListedNames(page, QUALIFIED_NAMES);
    await expect(getApplicantRow(page, 'Gala Ríos')).toContainText(/Today at 2:20\sPM P[SD]T/);
    await expect(getVisibleText(page, 'Hasn’t booked yet')).toHaveCount(2);
  });

  await test.step('one is a no-show', async () => {
    await advanceClockTo(18);
    await page.reload();
    await getApplicantRow(page, 'Hugo Paz').click();
    await page.getByRole('button', { name: '20-minute interview' }).click();
    await getButton(page, 'Mark as a no-show').click();
    await getButton(page, 'Back').click();
    await expect(getApplicantRow(page, 'Hugo Paz')).toContainText('No-show');
  });

  await test.step('three are hired', async () => {
    await startSelection(page);
    for (const name of BOOKING_NAMES.slice(1, 4)) await page.getByRole('checkbox', { name }).click();
    await chooseOption(page, 'Change stage', 'Hired');
    await expect(page.getByRole('dialog', { name: 'You made a hire' })).toContainText('3 of 3');
    await expect
      .poll(async () => (await owner.api.get(`${listPath}?sort=interview&limit=5`)).items)
      .toMatchObject([
        { name: 'Hugo Paz', stage: 'interview', interview: { status: 'no_show' } },
        ...BOOKING_NAMES.slice(1, 4).map((name) => ({ name, stage: 'hired' })),
        { name: 'Diego Luna', stage: 'interview' },
      ]);
  });
});
