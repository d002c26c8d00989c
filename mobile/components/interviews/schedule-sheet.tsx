import type { ApplicantSummary } from '@hirebell/contracts/applicants';
import { formatTimeZoneName } from '@hirebell/contracts/dates';
import type { InterviewSummary } from '@hirebell/contracts/interview-summary';
import { findOverlappingBooking, getZonedTime, splitZonedTime } from '@hirebell/contracts/interview-times';
import { useMutation } from '@tanstack/react-query';

import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { Sheet } from '@/components/ui/sheet';
import { useMembership } from '@/context/session-provider';
import { changeInterview } from '@/lib/api/interview-writes';
import { saveLastLocation } from '@/lib/api/interviews';
import { formatTime } from '@/lib/time-text';

import { DayChips, DEFAULT_START_MINUTE, DetailFields, findLocationError, TimeChips } from './interview-fields';
import { useInterviewDraft } from './use-interview-draft';

const STEP_MINUTES = 15;

interface ScheduleSheetProps {
  jobId: string;
  applicant: ApplicantSummary;
  /** The applicant's interview, unless it has started. */
  pendingInterview: InterviewSummary | null;
  visible: boolean;
  onClose(): void;
}

/** Books or changes a time that was agreed with the applicant. */
export function ScheduleSheet({ jobId, applicant, pendingInterview, visible, onClose }: ScheduleSheetProps) {
  const { timeZone } = useMembership().company;
  const bookedTime = pendingInterview?.startTime;
  const { now, bookings, draft, editDraft, resetDraft } = useInterviewDraft(jobId, visible, {
    ...(bookedTime ? splitZonedTime(bookedTime, timeZone) : { day: '', minuteOfDay: DEFAULT_START_MINUTE }),
    ...(pendingInterview && { durationMinutes: pendingInterview.durationMinutes, location: pendingInterview.location }),
  });
  const { day, minuteOfDay, durationMinutes, location } = draft;
  const startTime = getZonedTime(day || now, minuteOfDay, timeZone);

  function findTimeError(): string | undefined {
    if (!day) return 'Choose a day.';
    if (startTime <= now) return 'That time has passed.';
    const otherBookings = bookings.filter(({ applicantId }) => applicantId !== applicant.id);
    const overlap = findOverlappingBooking(otherBookings, startTime, durationMinutes);
    return overlap && `${overlap.applicantName} is booked at ${formatTime(overlap.startTime, timeZone)}.`;
  }

  const saveMutation = useMutation({
    mutationFn: () =>
      changeInterview(jobId, applicant, 'schedule', {
        status: 'booked',
        startTime: startTime.toISOString(),
        lastOfferedTime: pendingInterview?.lastOfferedTime ?? null,
        durationMinutes,
        location,
      }),
    onSuccess() {
      saveLastLocation(jobId, location);
      onClose();
      resetDraft();
    },
  });

  const timeError = findTimeError();
  const footer = (
    <>
      <AppText
        role="status"
        variant="metadata"
        align="center"
        color={day && timeError ? 'warning' : 'onSurfaceVariant'}
      >
        {timeError ??
          (applicant.email ? 'We’ll email you both a calendar file.' : 'They have no email, so tell them yourself.')}
      </AppText>
      <AppButton
        label="Book this time"
        disabled={Boolean(timeError ?? findLocationError(location))}
        loading={saveMutation.isPending}
        onPress={() => saveMutation.mutate()}
      />
    </>
  );

  return (
    <Sheet {...{ visible, footer, onClose }} title="Set the interview time">
      <DayChips role="radio" now={now} selectedDays={[day]} onPress={(value) => editDraft({ day: value })} />
      <TimeChips
        label={`Time (${formatTimeZoneName(startTime, timeZone)})`}
        stepMinutes={STEP_MINUTES}
        value={minuteOfDay}
        onChange={(value) => editDraft({ minuteOfDay: value })}
      />
      <DetailFields details={draft} onChange={editDraft} />
    </Sheet>
  );
}
