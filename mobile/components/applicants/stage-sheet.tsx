import { STAGE_LABELS, stageSchema, type ApplicantSummary, type Stage } from '@hirebell/contracts/applicants';
import { useState } from 'react';

import { HiredSheet } from '@/components/messages/hired-sheet';
import { OptionSheet } from '@/components/ui/option-sheet';
import { useSheetDismissal } from '@/hooks/use-sheet-dismissal';
import { useSheetItem } from '@/hooks/use-sheet-item';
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
  const sharedStage = stageSchema.options.find((stage) => applicants.every((applicant) => applicant.stage === stage));

  function applyChange(change: StageChange): void {
    const undoChange = moveApplicants(jobId, change.applicants, change.stage);
    onChanged?.(change, undoChange);
  }

  function changeStage(stage: Stage): void {
    const change = { applicants: applicants.filter((applicant) => applicant.stage !== stage), stage };
    const [applicant, ...otherApplicants] = change.applicants;
    if (!applicant) return;
    if (applicants.length > 1 && listReversedApplicants(change).length > 0)
      return runAfterDismissal(() => warningSheet.openSheet(change));
    applyChange(change);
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
        <HireWarningSheet {...warningSheet.sheetProps} change={warningSheet.item} onConfirm={applyChange} />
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
