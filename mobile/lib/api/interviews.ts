import { MAX_PAGE_SIZE } from '@hirebell/contracts/common';
import { bookedInterviewPageSchema } from '@hirebell/contracts/interviews';
import { queryOptions, skipToken } from '@tanstack/react-query';

import { downloadFile } from '@/lib/platform/download';

import { cacheKeys } from './cache-keys';
import { requestJson, sendRequest } from './http-client';
import { queryClient } from './query-client';

/** The company's next bookings. The app warns of an overlap with these; the server checks all of them. */
export const bookedInterviewsQuery = queryOptions({
  queryKey: [...cacheKeys.applicants, 'interviews'],
  queryFn: async () =>
    (await requestJson(bookedInterviewPageSchema, { url: '/interviews', params: { limit: MAX_PAGE_SIZE } })).items,
});

/** Where the user last arranged an interview for the job. It exists only in this device's cache. */
export function createLastLocationQuery(jobId: string) {
  return queryOptions<string>({ queryKey: ['last-interview-location', jobId], queryFn: skipToken });
}

export function saveLastLocation(jobId: string, location: string): void {
  queryClient.setQueryData(createLastLocationQuery(jobId).queryKey, location.trim());
}

interface OfferedHours {
  startMinute: number;
  endMinute: number;
  durationMinutes: number;
}

/** The hours and length of the user's last invitation, for any job. It exists only in this device's cache. */
export const lastOfferedHoursQuery = queryOptions<OfferedHours>({
  queryKey: ['last-offered-hours'],
  queryFn: skipToken,
});

export function saveLastOfferedHours(hours: OfferedHours): void {
  queryClient.setQueryData(lastOfferedHoursQuery.queryKey, hours);
}

export async function cancelInterview(applicantId: string, notifyCandidate = true): Promise<void> {
  await sendRequest({ method: 'DELETE', url: `/applicants/${applicantId}/interview`, params: { notifyCandidate } });
}

export function downloadCalendarFile(applicantId: string): Promise<void> {
  return downloadFile({
    url: `/applicants/${applicantId}/interview.ics`,
    fileName: 'interview.ics',
    mimeType: 'text/calendar',
  });
}
