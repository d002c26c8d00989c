import { createTestApplicant } from '../support/applicant-factories';
import { createTestCompany, createTestDraft, publishDraft, publishTestJob } from '../support/factories';
import { waitForIdleTasks } from '../support/wait';
import {
  disconnectBackend,
  expect,
  getButton,
  getVisibleText,
  openApp,
  test,
  waitForPersistedText,
} from './support/fixtures';

const CORS_HEADERS = { 'access-control-allow-origin': '*' };
const SERVER_FAILURE = { status: 503, headers: CORS_HEADERS };

test('an open job sends only the change check, and after a change receives only what differs', async ({
  page,
  environment,
}) => {
  const owner = await createTestCompany(environment);
  const job = await publishTestJob(owner);
  await owner.api.post(`/jobs/${job.id}/close`);
  await waitForIdleTasks(environment);
  const responses = [];
  page.on('response', (response) => responses.push(`${response.status()} ${new URL(response.url()).pathname}`));
  await openApp(page, owner, `/jobs/${job.id}`);
  await expect.poll(() => responses.slice(-2)).toEqual(Array(2).fill(expect.stringContaining('/me/revision')));

  responses.length = 0;
  await owner.api.patch('/me', { name: 'Maya Lind' });
  await expect.poll(() => responses).toEqual(expect.arrayContaining(['200 /me', `304 /jobs/${job.id}`]));
  await expect(getVisibleText(page, job.title)).toBeVisible();
});

test('on an untouched screen, time alone renews only signed URLs, and a touch refetches the rest', async ({
  page,
  environment,
}) => {
  const owner = await createTestCompany(environment);
  const applicant = await createTestApplicant(environment, await publishTestJob(owner));
  const applicantPath = `/applicants/${applicant.id}`;
  const revisions = { revision: '1', idleRevision: '1' };
  await page.route('**/me/revision', (route) => route.fulfill({ headers: CORS_HEADERS, json: revisions }));
  const paths = [];
  page.on('response', (response) => paths.push(new URL(response.url()).pathname));
  async function listPathsAfter(durationMs) {
    paths.length = 0;
    await expect(async () => {
      await page.clock.fastForward(durationMs);
      expect(paths.slice(-2)).toEqual(['/me/revision', '/me/revision']);
    }).toPass({ intervals: [200] });
    return paths;
  }
  await page.clock.install();
  await openApp(page, owner, applicantPath);
  await expect(getVisibleText(page, applicant.name)).toBeVisible();
  await listPathsAfter(1000);
  await page.clock.fastForward('03:00');

  revisions.revision = '2';
  expect(new Set(await listPathsAfter(10_000))).toEqual(new Set(['/me/revision', applicantPath]));
  await page.mouse.move(100, 100);
  expect(await listPathsAfter(1000)).toContain('/me');
});

test('a screen that failed to load recovers without a change or a tap', async ({ page, environment }) => {
  const owner = await createTestCompany(environment, { card: null });
  await page.route('**/members*', (route) => route.fulfill(SERVER_FAILURE));
  await Promise.all([page.waitForResponse('**/me/revision'), openApp(page, owner, '/team')]);
  await page.waitForResponse('**/me/revision');
  await expect(getButton(page, 'Retry')).toBeVisible();

  await page.unrouteAll();
  await expect(getVisibleText(page, owner.email)).toBeVisible();
});

test('a live job that was never opened can be read offline', async ({ page, environment }) => {
  const owner = await createTestCompany(environment);
  const description =
    'Bake the morning bread with a team of three, from five until noon on weekdays. We teach you our ovens.';
  const job = await publishTestJob(owner, { description });
  // The posting steps cache the three newest jobs.
  for (const title of ['Cashier', 'Line Cook', 'Dishwasher']) await publishTestJob(owner, { title });
  await openApp(page, owner);
  await waitForPersistedText(page, description);

  await disconnectBackend(page);
  await page.goto(`/jobs/${job.id}`);
  await expect(getVisibleText(page, description)).toBeVisible();
});

test('the offer of a trial is gone after the first post, also after an offline restart', async ({
  page,
  environment,
}) => {
  const owner = await createTestCompany(environment);
  const job = await createTestDraft(owner);
  await openApp(page, owner);
  await expect(getVisibleText(page, 'Your first post starts')).toBeVisible();
  await waitForPersistedText(page, 'Join our small team');
  await page.route('**/pricing', (route) => route.fulfill(SERVER_FAILURE));
  await publishDraft(owner, job.id);
  await expect(getVisibleText(page, '30 days left')).toBeVisible();
  await waitForPersistedText(page, '"active":1');

  await disconnectBackend(page);
  await page.reload();
  await expect(getVisibleText(page, job.title)).toBeVisible();
  await expect(getVisibleText(page, 'Your first post starts')).toBeHidden();
});
