import { createTestCompany, createTestEmail, publishTestJob } from '../support/factories';
import { createStartTimes, inviteTestApplicants } from '../support/interview-factories';
import { listReceivedLines } from '../support/message-factories';
import { extractApplicationUrl } from '../support/public-pages';
import { waitForMail } from '../support/wait';
import { expectNoAxeViolations } from './support/accessibility';
import { createJobWithApplicants, getApplicantRow } from './support/applicant-actions';
import { expect, getButton, getField, getVisibleText, openApp, test } from './support/fixtures';

async function expectAccessiblePage(page) {
  await expectNoAxeViolations(page, { allRules: true });
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBeLessThanOrEqual(320);
}

test.describe('on a 320 px Spanish phone', () => {
  test.use({ locale: 'es-MX', viewport: { width: 320, height: 640 } });

  test('a candidate applies, books in two taps, adds a certificate and withdraws', async ({ page, environment }) => {
    const owner = await createTestCompany(environment);
    const job = await publishTestJob(owner);
    const email = createTestEmail();
    await page.goto(job.shortUrl);
    await getField(page, 'Nombre').fill('Ana Ruiz');
    await getButton(page, 'Enviar solicitud').click();
    await expect(page.getByText('Escribe tu correo electrónico.')).toBeVisible();
    await expectAccessiblePage(page);
    await getField(page, 'Correo electrónico').fill(email);
    await getButton(page, 'Enviar solicitud').click();
    await expect(page.getByRole('heading', { name: 'Solicitud enviada' })).toBeVisible();

    const url = extractApplicationUrl(await waitForMail(environment, email));
    const [{ id }] = (await owner.api.get(`/jobs/${job.id}/applicants`)).items;
    await inviteTestApplicants(owner, [{ id, jobId: job.id }], createStartTimes(environment, 6));
    await page.goto(url);
    await page.getByRole('radio').nth(1).click();
    await expectAccessiblePage(page);
    await getButton(page, 'Reservar este horario').click();
    await expect(page.getByRole('heading', { name: 'Tu entrevista está confirmada' })).toBeVisible();

    await page.getByText('Agregar un certificado').click();
    await page.getByLabel('Certificado o licencia').setInputFiles({
      name: 'tarjeta.txt',
      mimeType: 'text/plain',
      buffer: Buffer.from('Food handler'),
    });
    await expectAccessiblePage(page);
    await getButton(page, 'Guardar').click();
    await expect(page.getByRole('status')).toHaveText('El equipo ya tiene tu certificado.');

    await page.getByRole('link', { name: 'English' }).click();
    await page.getByText('Withdraw your application').click();
    await getButton(page, 'Yes, withdraw').click();
    await expect(page.getByRole('heading', { name: 'You withdrew this application' })).toBeVisible();
    await expectAccessiblePage(page);

    await openApp(page, owner, `/applicants/${id}`);
    for (const text of [/^Withdrew$/, 'Added a certificate']) await expect(getVisibleText(page, text)).toBeVisible();
    await expect(getButton(page, /tarjeta/)).toBeVisible();
  });
});

test('the built-in replies reach each person in their own language', async ({ page, environment }) => {
  const { owner, applicants, listPath } = await createJobWithApplicants(environment, [
    { name: 'Ana Ruiz', language: 'es' },
    { name: 'Ben Cole' },
  ]);
  await openApp(page, owner, `/applicants/${applicants[0].id}/conversation`);
  await getButton(page, 'Ask availability').click();
  await expect(getField(page, 'Message')).toHaveValue(/^Hola, Ana:.*¿Qué días/s);
  await page.getByRole('checkbox', { name: 'In Spanish' }).click();
  await expect(getField(page, 'Message')).toHaveValue(/^Hi Ana,.*Which days/s);

  await page.goto(listPath);
  await expect(getApplicantRow(page, 'Ana Ruiz')).toContainText('Prefers Spanish');
  for (const name of ['More actions', /^Tell the others/, 'Review']) await getButton(page, name).click();
  await expect(page.getByText('1 person prefers Spanish, and will get the Spanish version.')).toBeVisible();
  await getButton(page, 'Send to 2 applicants').click();
  await expect
    .poll(() => applicants.map((applicant) => listReceivedLines(environment, applicant)))
    .toEqual([['Hola, Ana:'], ['Hi Ben,']]);
});
