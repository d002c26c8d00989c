import { STAGE_LABELS, stageSchema, type ApplicantSummary, type Stage } from '@hirebell/contracts/applicants';
import { isUpcomingBooking } from '@hirebell/contracts/interview-summary';
import { useState } from 'react';

import { BookedRejectionSheet } from '@/components/interviews/booked-rejection-sheet';
import { HiredSheet } from '@/components/messages/hired-sheet';
import { OptionSheet } from '@/components/ui/option-sheet';
import { useSheetDismissal } from '@/hooks/use-sheet-dismissal';
import { useSheetItem } from '@/hooks/use-sheet-item';
import { getServerTime } from '@/lib/api/server-time';
import { moveApplicants } from '@/lib/api/stage-write';

import { HireWarningSheet, listReversedApplicants, type StageChange } from './hire-warning-sheet';

const STAGE_OPTIONS = stageSchema.options.map((value) => ({
  value,
  label: STAGE_LABELS[value],
  description: value === 'rejected' ? 'This sends no email' : undefined,
}));

interface StageSheetProps {
  jobId: string;
  applicants: ApplicantSummary[];
  visible: boolean;
  onClose(): void;
  onChanged?(change: StageChange, undoChange: () => void): void;
}

/** Moves applicants to a stage, and offers the next steps after a hire. */
export function StageSheet({ jobId, applicants, visible, onClose, onChanged }: StageSheetProps) {
  const { runAfterDismissal, onDismiss } = useSheetDismissal(onClose);
  const [hire, setHire] = useState<{ applicants: [ApplicantSummary, ...ApplicantSummary[]]; isSheetOpen: boolean }>();
  const warningSheet = useSheetItem<StageChange>();
  const warningDismissal = useSheetDismissal(warningSheet.sheetProps.onClose);
  const bookingSheet = useSheetItem<{ change: StageChange; bookedApplicants: ApplicantSummary[] }>();
  const rejection = bookingSheet.item;
  const sharedStage = stageSchema.options.find((stage) => applicants.every((applicant) => applicant.stage === stage));

  function applyChange(change: StageChange): void {
    const undoChange = moveApplicants(jobId, change.applicants, change.stage);
    onChanged?.(change, undoChange);
  }

  function confirmChange(change: StageChange, runAfterSheet: (action: () => void) => void): void {
    const bookedApplicants = change.applicants.filter(({ interview }) => isUpcomingBooking(interview, getServerTime()));
    if (change.stage === 'rejected' && bookedApplicants.length > 0)
      runAfterSheet(() => bookingSheet.openSheet({ change, bookedApplicants }));
    else applyChange(change);
  }

  function changeStage(stage: Stage): void {
    const change = { applicants: applicants.filter((applicant) => applicant.stage !== stage), stage };
    const [applicant, ...otherApplicants] = change.applicants;
    if (!applicant) return;
    if (applicants.length > 1 && listReversedApplicants(change).length > 0)
      return runAfterDismissal(() => warningSheet.openSheet(change));
    confirmChange(change, runAfterDismissal);
    if (stage === 'hired')
      runAfterDismissal(() => setHire({ applicants: [applicant, ...otherApplicants], isSheetOpen: true }));
  }

  return (
    <>
      <OptionSheet
        {...{ visible, onClose, onDismiss }}
        title="Move to stage"
        options={STAGE_OPTIONS}
        value={sharedStage}
        onChange={(stage) => stage && changeStage(stage)}
      />
      {warningSheet.item && (
        <HireWarningSheet
          {...warningSheet.sheetProps}
          change={warningSheet.item}
          onDismiss={warningDismissal.onDismiss}
          onConfirm={(change) => confirmChange(change, warningDismissal.runAfterDismissal)}
        />
      )}
      {rejection && (
        <BookedRejectionSheet
          {...bookingSheet.sheetProps}
          jobId={jobId}
          bookedApplicants={rejection.bookedApplicants}
          onReject={() => applyChange(rejection.change)}
        />
      )}
      {hire && (
        <HiredSheet
          key={hire.applicants[0].id}
          jobId={jobId}
          applicants={hire.applicants}
          visible={hire.isSheetOpen}
          onClose={() => setHire({ ...hire, isSheetOpen: false })}
        />
      )}
    </>
  );
}
