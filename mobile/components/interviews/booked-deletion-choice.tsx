import type { ApplicantSummary } from '@hirebell/contracts/applicants';
import { StyleSheet } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { SwitchRow } from '@/components/ui/switch-row';
import { spacing } from '@/lib/theme/metrics';

const BOOKED_TEXT = 'They have an interview booked. Deleting frees its time.';

interface BookedDeletionChoiceProps {
  applicant: ApplicantSummary;
  checked: boolean;
  onChange(notifyCandidate: boolean): void;
}

/** Asks whether to tell an applicant who is being deleted that their interview is canceled. */
export function BookedDeletionChoice({ applicant, ...switchProps }: BookedDeletionChoiceProps) {
  if (!applicant.email)
    return <Notice tone="warning" text={`${BOOKED_TEXT} Tell them first, as they have no email.`} />;
  return <SwitchRow {...switchProps} label="Email them a cancellation" description={BOOKED_TEXT} style={styles.row} />;
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.lg },
});
