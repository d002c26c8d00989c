import type { ActionItem } from '@hirebell/contracts/action-items';
import { getZonedTime } from '@hirebell/contracts/interview-times';
import { minutesInDay } from 'date-fns/constants';

import type { Context } from '../../platform/context';
import type { MemberActor } from '../../platform/sessions/sessions';
import { getCompanyRow } from '../companies';
import { mapBookedInterview, selectBookedInterviews } from './booked-interviews';

/** Returns one item for each job with an interview left on the company's current day. */
export async function listInterviewItems(context: Context, { companyId }: MemberActor): Promise<ActionItem[]> {
  const rows = await selectBookedInterviews(context, companyId).execute();
  if (rows.length === 0) return [];
  const { timeZone } = await getCompanyRow(context, companyId);
  const dayEnd = getZonedTime(context.clock.now(), minutesInDay, timeZone);
  const interviews = rows.filter(({ startTime }) => startTime < dayEnd).map(mapBookedInterview);
  return Array.from(new Map(interviews.map(({ jobId, jobTitle }) => [jobId, jobTitle])), ([jobId, jobTitle]) => ({
    type: 'interviews_today',
    jobId,
    jobTitle,
    interviews: interviews.filter((interview) => interview.jobId === jobId),
  }));
}
