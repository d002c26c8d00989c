import { Notice } from '@/components/ui/notice';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { useServerTime } from '@/hooks/use-server-time';
import { bookedInterviewsQuery } from '@/lib/api/interviews';
import { formatNameList } from '@/lib/applicants/name-list';

/** Warns, before a decline is sent, of the interviews that it cancels. */
export function DeclinedBookingsNotice({ applicantIds }: { applicantIds: string[] }) {
  const now = useServerTime();
  const { data: bookings = [] } = useScreenQuery(bookedInterviewsQuery);
  const names = bookings
    .filter(({ applicantId, startTime }) => applicantIds.includes(applicantId) && new Date(startTime) > now)
    .map(({ applicantName }) => applicantName);
  if (names.length === 0) return null;
  const noun = names.length === 1 ? 'interview' : 'interviews';
  return <Notice tone="warning" text={`Sending this also cancels your ${noun} with ${formatNameList(names)}.`} />;
}
