import type { ApplicantSummary } from '@hirebell/contracts/applicants';
import { formatTimeZoneName } from '@hirebell/contracts/dates';
import { isUpcomingBooking } from '@hirebell/contracts/interview-summary';
import { findOverlappingBooking, listStartTimes } from '@hirebell/contracts/interview-times';
import { MAX_OFFERED_TIMES } from '@hirebell/contracts/interviews';
import { formatCount } from '@hirebell/contracts/text';
import { useMutation, useQuery } from '@tanstack/react-query';
import { minutesInHour } from 'date-fns/constants';

import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toast';
import { invitationWrite } from '@/lib/api/interview-writes';
import { lastOfferedHoursQuery, saveLastLocation, saveLastOfferedHours } from '@/lib/api/interviews';
import { splitIntoBatches } from '@/lib/applicants/batches';
import { formatNameList } from '@/lib/applicants/name-list';
import { useIsOnline } from '@/lib/offline/connectivity';
import { enqueueWrite } from '@/lib/offline/write-queue';

import {
  DayChips,
  DEFAULT_START_MINUTE,
  DetailFields,
  findLocationError,
  LAST_MINUTE,
  TimeChips,
  type InterviewDetails,
} from './interview-fields';
import { useInterviewDraft } from './use-interview-draft';

const STEP_MINUTES = 30;
const DEFAULT_RANGE = { days: Array<string>(), startMinute: DEFAULT_START_MINUTE, endMinute: 17 * minutesInHour };

interface InvitationSheetProps {
  jobId: string;
  applicants: ApplicantSummary[];
  visible: boolean;
  onClose(): void;
  onSent?(): void;
}

function formatNames(applicants: ApplicantSummary[]): string {
  return formatNameList(applicants.map(({ name }) => name));
}

function findOfferError(dayCount: number, timeCount: number): string | undefined {
  if (dayCount === 0) return 'Choose one or more days.';
  if (timeCount === 0) return 'No free time fits. Try another day or a longer range.';
  return timeCount > MAX_OFFERED_TIMES
    ? `That’s ${timeCount} times. You can offer up to ${MAX_OFFERED_TIMES}.`
    : undefined;
}

function enqueueInvitation(
  jobId: string,
  invitees: ApplicantSummary[],
  times: Date[],
  { durationMinutes, location }: InterviewDetails,
) {
  const startTimes = times.map((time) => time.toISOString());
  const lastOfferedTime = startTimes.at(-1) ?? null;
  return enqueueWrite(invitationWrite, {
    jobId,
    startTimes,
    applicants: invitees.map(({ id, name }) => ({ id, name })),
    previousStages: invitees.map(({ stage }) => stage),
    changes: {
      stage: 'interview',
      interview: { status: 'invited', startTime: null, lastOfferedTime, durationMinutes, location },
    },
  });
}

/** Offers a range of times, from which each applicant picks one. */
export function InvitationSheet({ jobId, applicants, visible, onClose, onSent }: InvitationSheetProps) {
  const isOnline = useIsOnline();
  const location = applicants[0]?.interview?.location;
  const { data: lastHours } = useQuery(lastOfferedHoursQuery);
  const { timeZone, now, bookings, draft, editDraft } = useInterviewDraft(jobId, visible, {
    ...DEFAULT_RANGE,
    ...lastHours,
    ...(location && { location }),
  });
  const { days, startMinute, endMinute, durationMinutes } = draft;
  const skippedApplicants = applicants.filter(
    ({ stage, withdrawnAt, interview }) =>
      withdrawnAt || stage === 'offer' || stage === 'hired' || isUpcomingBooking(interview, now),
  );
  const invitees = applicants.filter((applicant) => !skippedApplicants.includes(applicant));
  const inviteesWithoutEmail = invitees.filter(({ email }) => !email);
  const audience = formatCount(invitees.length, 'person', 'people');

  // A time that is taken now is offered too, since it can become free again.
  const startTimes = listStartTimes(draft, timeZone).filter((time) => time > now);
  const freeCount = startTimes.filter((time) => !findOverlappingBooking(bookings, time, durationMinutes)).length;
  const offerError = findOfferError(days.length, freeCount && startTimes.length);
  const isShortOfTimes = days.length > 0 && freeCount < invitees.length;
  const zoneName = formatTimeZoneName(startTimes[0] ?? now, timeZone);

  const sendMutation = useMutation({
    mutationFn: () =>
      Promise.all(splitIntoBatches(invitees).map((batch) => enqueueInvitation(jobId, batch, startTimes, draft))),
    onSuccess() {
      saveLastLocation(jobId, draft.location);
      saveLastOfferedHours({ startMinute, endMinute, durationMinutes });
      onClose();
      onSent?.();
      showToast(isOnline ? `Inviting ${audience}.` : `We’ll invite ${audience} when you’re back online.`);
    },
  });

  function moveRange(minute: number): void {
    editDraft({
      startMinute: minute,
      ...(minute >= endMinute && { endMinute: Math.min(minute + minutesInHour, LAST_MINUTE) }),
    });
  }

  const footer = (
    <>
      <AppText role="status" variant="metadata" align="center" color={isShortOfTimes ? 'warning' : 'onSurfaceVariant'}>
        {offerError ??
          `${isShortOfTimes ? 'Only ' : ''}${formatCount(freeCount, 'free time')} for ${audience} to pick from.`}
      </AppText>
      <AppButton
        label={`Invite ${audience}`}
        disabled={invitees.length === 0 || Boolean(offerError ?? findLocationError(draft.location))}
        loading={sendMutation.isPending}
        onPress={() => sendMutation.mutate()}
      />
    </>
  );

  return (
    <Sheet {...{ visible, footer, onClose }} title="Offer interview times">
      {skippedApplicants.length > 0 && (
        <Notice
          tone="info"
          text={`We’ll leave out ${formatNames(skippedApplicants)}: already booked, offered the job, hired or withdrawn.`}
        />
      )}
      {inviteesWithoutEmail.length > 0 && (
        <Notice
          tone="info"
          text={`There’s no email for ${formatNames(inviteesWithoutEmail)}. Afterward, tap Text on their page to send the link.`}
        />
      )}
      <DayChips
        role="checkbox"
        now={now}
        selectedDays={days}
        onPress={(day) =>
          editDraft({ days: days.includes(day) ? days.filter((other) => other !== day) : [...days, day] })
        }
      />
      <TimeChips label={`From (${zoneName})`} stepMinutes={STEP_MINUTES} value={startMinute} onChange={moveRange} />
      <TimeChips
        label="Until"
        stepMinutes={STEP_MINUTES}
        value={endMinute}
        onChange={(minute) => editDraft({ endMinute: minute })}
      />
      <DetailFields details={draft} onChange={editDraft} />
    </Sheet>
  );
}
