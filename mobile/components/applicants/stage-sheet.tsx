import { STAGE_LABELS, stageSchema, type ApplicantSummary, type Stage } from '@hirebell/contracts/applicants';
import { useState } from 'react';

import { HiredSheet } from '@/components/messages/hired-sheet';
import { OptionSheet } from '@/components/ui/option-sheet';
import { useSheetDismissal } from '@/hooks/use-sheet-dismissal';
import { stageWrite } from '@/lib/api/applicant-writes';
import { enqueueWrite } from '@/lib/offline/write-queue';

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
  onChanged?(stage: Stage): void;
}

/** Moves applicants to a stage, and offers the next steps after a hire. */
export function StageSheet({ jobId, applicants, visible, onClose, onChanged }: StageSheetProps) {
  const { runAfterDismissal, onDismiss } = useSheetDismissal(onClose);
  const [hire, setHire] = useState<{ applicant: ApplicantSummary; isSheetOpen: boolean }>();
  const sharedStage = stageSchema.options.find((stage) => applicants.every((applicant) => applicant.stage === stage));

  function changeStage(stage: Stage): void {
    const movedApplicants = applicants.filter((applicant) => applicant.stage !== stage);
    const [applicant] = movedApplicants;
    if (!applicant) return;
    void enqueueWrite(stageWrite, {
      jobId,
      stage,
      applicantIds: movedApplicants.map(({ id }) => id),
      previousStages: movedApplicants.map((movedApplicant) => movedApplicant.stage),
      applicantName: movedApplicants.length === 1 ? applicant.name : undefined,
    });
    onChanged?.(stage);
    if (stage === 'hired') runAfterDismissal(() => setHire({ applicant, isSheetOpen: true }));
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
      {hire && (
        <HiredSheet
          key={hire.applicant.id}
          jobId={jobId}
          applicant={hire.applicant}
          visible={hire.isSheetOpen}
          onClose={() => setHire({ ...hire, isSheetOpen: false })}
        />
      )}
    </>
  );
}
