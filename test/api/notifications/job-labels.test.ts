import { afterAll, expect, test } from 'vitest';

import { createTestApplicant, withdrawTestApplicant } from '../../support/applicant-factories';
import { advanceClockAndWait, listMails, startBillingEnvironment } from '../../support/billing-environment';
import { createTestCompany, publishTestJob } from '../../support/factories';

const environment = await startBillingEnvironment();
afterAll(() => environment.stop());

test('notices name the location of a job whose title is also posted at another one', async () => {
  const owner = await createTestCompany(environment);
  await publishTestJob(owner);
  const job = await publishTestJob(owner, { location: '1200 Pearl St, Boulder, CO' });
  await withdrawTestApplicant(environment, owner, await createTestApplicant(environment, job));
  await createTestApplicant(environment, job);
  for (const durationHours of [168, 432, 120]) await advanceClockAndWait(environment, durationHours);

  const label = 'Morning Barista (1200 Pearl St)';
  const labeledPushTypes = environment.pushService.sentPushes
    .filter(({ payload }) => payload.jobId === job.id && `${payload.title} ${payload.body}`.includes(label))
    .map(({ payload }) => payload.type);
  expect(new Set(labeledPushTypes)).toEqual(
    new Set(['new_applicant', 'applicant_withdrawn', 'performance_alert', 'expiry_reminder', 'job_expired']),
  );
  expect(listMails(environment, owner.email, /waiting for you/)[0].text).toContain(`${label}: 1 unread`);
  expect(listMails(environment, owner.email, /^5 days left for Morning Barista \(Denver\)$/)).toHaveLength(1);
});
