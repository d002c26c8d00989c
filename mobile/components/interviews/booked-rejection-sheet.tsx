import type { ApplicantSummary } from '@hirebell/contracts/applicants';

import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { Sheet } from '@/components/ui/sheet';
import { changeInterview } from '@/lib/api/interview-writes';
import { formatNameList } from '@/lib/applicants/name-list';

import { describeCancellation } from './interview-status';

interface BookedRejectionSheetProps {
  jobId: string;
  bookedApplicants: ApplicantSummary[];
  visible: boolean;
  onReject(): void;
  onClose(): void;
}

/** Asks whether a rejection also cancels the upcoming interviews of those it covers. */
export function BookedRejectionSheet({
  jobId,
  bookedApplicants,
  visible,
  onReject,
  onClose,
}: BookedRejectionSheetProps) {
  const isSingle = bookedApplicants.length === 1;
  const noun = isSingle ? 'interview' : 'interviews';
  const names = formatNameList(bookedApplicants.map(({ name }) => name));

  function rejectApplicants(canceledApplicants: ApplicantSummary[]): void {
    onClose();
    for (const applicant of canceledApplicants) void changeInterview(jobId, applicant, 'cancel');
    onReject();
  }

  const footer = (
    <>
      <AppButton label={`Reject and cancel the ${noun}`} onPress={() => rejectApplicants(bookedApplicants)} />
      <AppButton variant="secondary" label={`Reject but keep the ${noun}`} onPress={() => rejectApplicants([])} />
    </>
  );
  return (
    <Sheet floating {...{ visible, footer, onClose }} title={`Cancel their ${noun} too?`}>
      <AppText color="onSurfaceVariant">
        {`${names} ${isSingle ? 'has an interview' : 'have interviews'} booked. ${describeCancellation(bookedApplicants)}`}
      </AppText>
    </Sheet>
  );
}
