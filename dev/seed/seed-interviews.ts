import { randomUUID } from 'node:crypto';

import type { Company } from '@hirebell/contracts/companies';
import { listDays, listStartTimes } from '@hirebell/contracts/interview-times';
import { minutesInHour } from 'date-fns/constants';

import type { ApiClient } from '../api-client';
import type { Environment } from '../environment';

const AFTERNOON = { startMinute: 14 * minutesInHour, endMinute: 16 * minutesInHour, durationMinutes: 30 };

/** Offers the applicants the next two afternoons, and books the first of them. */
export async function seedInterviews(
  { clock }: Environment,
  owner: ApiClient,
  jobId: string,
  applicantIds: string[],
): Promise<void> {
  const { timeZone } = await owner.get<Company>('/company');
  const { durationMinutes } = AFTERNOON;
  const startTimes = listStartTimes({ ...AFTERNOON, days: listDays(clock.now(), 3, timeZone).slice(1) }, timeZone);
  await owner.post(`/jobs/${jobId}/interview-invitations`, {
    id: randomUUID(),
    applicantIds,
    startTimes,
    durationMinutes,
  });
  await owner.put(`/applicants/${applicantIds[0]}/interview`, { startTime: startTimes[1], durationMinutes });
}
