import { randomUUID } from 'node:crypto';

import type { Company } from '@hirebell/contracts/companies';
import { getZonedTime, listDays, listStartTimes } from '@hirebell/contracts/interview-times';
import { addMinutes } from 'date-fns/addMinutes';
import { minutesInHour } from 'date-fns/constants';
import { max } from 'date-fns/max';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';

import type { ApiClient } from '../api-client';
import type { Environment } from '../environment';

const AFTERNOON = { startMinute: 14 * minutesInHour, endMinute: 16 * minutesInHour, durationMinutes: 30 };

/** Offers the applicants the next two afternoons. Books the first of them for tomorrow and the second for today. */
export async function seedInterviews(
  { clock }: Environment,
  owner: ApiClient,
  jobId: string,
  applicantIds: string[],
): Promise<void> {
  const { timeZone } = await owner.get<Company>('/company');
  const { durationMinutes } = AFTERNOON;
  const startTimes = listStartTimes({ ...AFTERNOON, days: listDays(clock.now(), 3, timeZone).slice(1) }, timeZone);
  for (const id of applicantIds) await owner.put(`/applicants/${id}/read`);
  await owner.post(`/jobs/${jobId}/interview-invitations`, {
    id: randomUUID(),
    applicantIds,
    startTimes,
    durationMinutes,
  });
  await owner.put(`/applicants/${applicantIds[0]}/interview`, { startTime: startTimes[1], durationMinutes });

  const earliestTime = roundToNearestMinutes(addMinutes(clock.now(), durationMinutes), { nearestTo: 30 });
  const startTime = max([earliestTime, getZonedTime(clock.now(), AFTERNOON.endMinute, timeZone)]);
  await owner.put(`/applicants/${applicantIds[1]}/interview`, { startTime, durationMinutes });
}
