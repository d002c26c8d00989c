import { isUpcomingBooking } from '@hirebell/contracts/interview-summary';

import { Notice } from '@/components/ui/notice';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { useServerTime } from '@/hooks/use-server-time';
import { listCachedApplicants } from '@/lib/api/applicants';
import { interviewWrite } from '@/lib/api/interview-writes';
import { bookedInterviewsQuery } from '@/lib/api/interviews';
import { formatNameList } from '@/lib/applicants/name-list';
import { useIsOnline } from '@/lib/offline/connectivity';
import { usePendingPayloads } from '@/lib/offline/write-queue';

/** Returns the names of those of `applicantIds` who have an upcoming booking. */
function useBookedNames(applicantIds: string[]): string[] {
  const now = useServerTime();
  const isOnline = useIsOnline();
  const { data: bookings } = useScreenQuery(bookedInterviewsQuery);
  const queuedChanges = usePendingPayloads(interviewWrite);

  const namesById = new Map<string, string>();
  // Offline, `bookings` can be missing or older than the cached applicants.
  for (const { id, name, interview } of isOnline && bookings ? [] : listCachedApplicants(applicantIds))
    if (isUpcomingBooking(interview, now)) namesById.set(id, name);
  for (const { applicantId, applicantName, startTime } of bookings ?? [])
    if (new Date(startTime) > now) namesById.set(applicantId, applicantName);
  for (const { applicantId, applicantName, changes } of queuedChanges) {
    if (isUpcomingBooking(changes.interview, now)) namesById.set(applicantId, applicantName);
    else namesById.delete(applicantId);
  }
  return applicantIds.flatMap((id) => namesById.get(id) ?? []);
}

/** Warns, before a decline is sent, of the interviews that it cancels. */
export function DeclinedBookingsNotice({ applicantIds }: { applicantIds: string[] }) {
  const names = useBookedNames(applicantIds);
  if (names.length === 0) return null;
  const noun = names.length === 1 ? 'interview' : 'interviews';
  return <Notice tone="warning" text={`Sending this also cancels your ${noun} with ${formatNameList(names)}.`} />;
}
