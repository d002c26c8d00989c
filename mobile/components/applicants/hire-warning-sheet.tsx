import { STAGE_LABELS, type ApplicantSummary, type Stage } from '@hirebell/contracts/applicants';
import { formatInteger } from '@hirebell/contracts/text';

import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { Sheet } from '@/components/ui/sheet';
import { formatNamesWithStages } from '@/lib/api/stage-write';

export interface StageChange {
  applicants: ApplicantSummary[];
  stage: Stage;
}

interface HireWarningSheetProps {
  change: StageChange;
  visible: boolean;
  onConfirm(change: StageChange): void;
  onClose(): void;
  onDismiss(): void;
}

/** Lists those whose hire or offer the change would take back. */
export function listReversedApplicants({ applicants, stage }: StageChange): ApplicantSummary[] {
  return stage === 'hired' ? [] : applicants.filter((applicant) => ['offer', 'hired'].includes(applicant.stage));
}

export function HireWarningSheet({ change, visible, onConfirm, onClose, onDismiss }: HireWarningSheetProps) {
  const { applicants, stage } = change;
  const reversedApplicants = listReversedApplicants(change);
  const otherApplicants = applicants.filter((applicant) => !reversedApplicants.includes(applicant));
  const hasHire = reversedApplicants.some((applicant) => applicant.stage === 'hired');

  function confirmChange(movedApplicants: ApplicantSummary[]): void {
    onClose();
    onConfirm({ applicants: movedApplicants, stage });
  }

  const footer = (
    <>
      {otherApplicants.length > 0 && (
        <AppButton
          label={`Move only the other ${formatInteger(otherApplicants.length)}`}
          onPress={() => confirmChange(otherApplicants)}
        />
      )}
      <AppButton
        variant="destructive"
        label={otherApplicants.length > 0 ? `Move all ${formatInteger(applicants.length)}` : 'Move them'}
        onPress={() => confirmChange(applicants)}
      />
    </>
  );
  return (
    <Sheet
      floating
      {...{ visible, footer, onClose, onDismiss }}
      title={hasHire ? 'This includes a hire' : 'This includes an offer'}
    >
      <AppText color="onSurfaceVariant">
        {`You selected ${formatNamesWithStages(reversedApplicants)}. Move them to ${STAGE_LABELS[stage]} too?`}
      </AppText>
    </Sheet>
  );
}
