import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useMembership } from '@/context/session-provider';
import { useJob } from '@/hooks/use-job';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { useServerTime } from '@/hooks/use-server-time';
import { bookedInterviewsQuery, createLastLocationQuery } from '@/lib/api/interviews';

import { DEFAULT_DURATION_MINUTES, type InterviewDetails } from './interview-fields';

/** The fields of an interview sheet, which outlast closing it. One that the user has not changed follows its default. */
export function useInterviewDraft<Fields extends object>(jobId: string, visible: boolean, defaults: Fields) {
  const { timeZone } = useMembership().company;
  const now = useServerTime();
  const { job } = useJob(jobId, { enabled: visible });
  const { data: bookings = [] } = useScreenQuery({ ...bookedInterviewsQuery, enabled: visible });
  const { data: lastLocation } = useQuery(createLastLocationQuery(jobId));
  const { data: previousRoundLocation } = useQuery(createLastLocationQuery(job?.repostOfJobId ?? jobId));
  const location = lastLocation || previousRoundLocation || (job?.location ?? '');
  const [edits, setEdits] = useState<Partial<Fields> | Partial<InterviewDetails>>({});

  return {
    timeZone,
    now,
    bookings,
    draft: { durationMinutes: DEFAULT_DURATION_MINUTES, location, ...defaults, ...edits },
    editDraft: (changes: typeof edits) => setEdits({ ...edits, ...changes }),
    resetDraft: () => setEdits({}),
  };
}
