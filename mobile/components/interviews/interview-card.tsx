import type { ApplicantSummary } from '@hirebell/contracts/applicants';
import { hasInterviewStarted, hasOpenInvitation, isUpcomingBooking } from '@hirebell/contracts/interview-summary';
import { canBookInterview } from '@hirebell/contracts/interviews';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { ActionSheet } from '@/components/ui/action-sheet';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { showErrorToast } from '@/components/ui/error-toast';
import {
  ArrowCounterClockwiseIcon,
  CalendarBlankIcon,
  ClockIcon,
  DownloadSimpleIcon,
  PaperPlaneTiltIcon,
  UserMinusIcon,
  XCircleIcon,
} from '@/components/ui/icons';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useMembership } from '@/context/session-provider';
import { useServerTime } from '@/hooks/use-server-time';
import { changeInterview } from '@/lib/api/interview-writes';
import { downloadCalendarFile } from '@/lib/api/interviews';

import { describeCancellation, describeInterview } from './interview-status';
import { InvitationSheet } from './invitation-sheet';
import { ScheduleSheet } from './schedule-sheet';

type SheetName = 'actions' | 'invitation' | 'schedule' | 'cancellation';

/** The state of an applicant's interview, and everything that the team can do about it. */
export function InterviewCard({ jobId, applicant }: { jobId: string; applicant: ApplicantSummary }) {
  const { timeZone } = useMembership().company;
  const now = useServerTime();
  const [openSheet, setOpenSheet] = useState<SheetName>();
  const download = useMutation({
    mutationFn: () => downloadCalendarFile(applicant.id),
    onError: showErrorToast,
  });
  const { interview, stage, withdrawnAt } = applicant;
  const isBooked = isUpcomingBooking(interview, now);
  const hasStarted = hasInterviewStarted(interview, now);
  const isBookable = canBookInterview(applicant);
  if (!isBookable && !interview?.startTime) return null;

  const { text, tone } = describeInterview(interview, now, timeZone);
  const isNoShow = interview?.status === 'no_show';
  const getSheetProps = (name: SheetName) => ({ visible: openSheet === name, onClose: () => setOpenSheet(undefined) });

  function cancelInterview(): void {
    setOpenSheet(undefined);
    void changeInterview(jobId, applicant, 'cancel');
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon={CalendarBlankIcon}
          label="Set up an interview"
          {...(interview && {
            tone,
            label: text,
            description: `${interview.durationMinutes}-minute interview · ${interview.location}`,
          })}
          onPress={() => setOpenSheet('actions')}
        />
      </ListGroup>
      <ActionSheet
        {...getSheetProps('actions')}
        title="Interview"
        actions={[
          hasStarted && {
            icon: isNoShow ? ArrowCounterClockwiseIcon : UserMinusIcon,
            label: isNoShow ? 'Undo no-show' : 'Mark as a no-show',
            onPress: () => void changeInterview(jobId, applicant, isNoShow ? 'unmark_no_show' : 'mark_no_show'),
          },
          isBookable &&
            !isBooked && {
              icon: PaperPlaneTiltIcon,
              label: interview ? 'Offer new times' : 'Offer times',
              description: 'They pick one themselves',
              onPress: () => setOpenSheet('invitation'),
            },
          (isBooked || (stage !== 'rejected' && !withdrawnAt)) && {
            icon: ClockIcon,
            label: isBooked ? 'Change the time or place' : 'Set a time you’ve agreed',
            onPress: () => setOpenSheet('schedule'),
          },
          isBooked && { icon: DownloadSimpleIcon, label: 'Get the calendar file', onPress: () => download.mutate() },
          isBooked && {
            icon: XCircleIcon,
            tone: 'error',
            label: 'Cancel interview',
            onPress: () => setOpenSheet('cancellation'),
          },
          hasOpenInvitation(interview, now) && {
            icon: XCircleIcon,
            tone: 'error',
            label: 'Take back the offered times',
            description: 'This sends no email',
            onPress: cancelInterview,
          },
        ]}
      />
      <InvitationSheet {...getSheetProps('invitation')} jobId={jobId} applicants={[applicant]} />
      <ScheduleSheet
        {...getSheetProps('schedule')}
        {...{ jobId, applicant }}
        pendingInterview={hasStarted ? null : interview}
      />
      <ConfirmSheet
        {...getSheetProps('cancellation')}
        title="Cancel this interview?"
        text={describeCancellation([applicant])}
        confirmButton={{ label: 'Cancel interview', variant: 'destructive', onPress: cancelInterview }}
        cancelLabel="Keep it"
      />
    </>
  );
}
