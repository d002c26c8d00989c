import type { Applicant, ApplicantSummary } from '@hirebell/contracts/applicants';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/ui/app-button';
import { ChatCircleIcon, EnvelopeSimpleIcon, PhoneIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/layout';
import { showToast } from '@/components/ui/toast';
import { useMembership } from '@/context/session-provider';
import { openDialer, openMailApp } from '@/lib/platform/contact';
import { CONTROL_HEIGHT, spacing } from '@/lib/theme/metrics';

/** Long enough to dial the number on another phone. */
const CONTACT_TOAST_MS = 12_000;

interface ContactActionsProps {
  jobId: string;
  applicant: ApplicantSummary;
  detail: Applicant | undefined;
}

export function ContactActions({ jobId, applicant, detail }: ContactActionsProps) {
  const { company } = useMembership();
  const phone = detail?.phone;

  async function callApplicant(number: string): Promise<void> {
    if (!(await openDialer(number)))
      showToast(`Can’t call from here.\nThe number is ${detail?.formattedPhone}`, CONTACT_TOAST_MS);
  }

  async function emailApplicant(): Promise<void> {
    if (!(await openMailApp(applicant.email, `Your application to ${company.name}`)))
      showToast(`There’s no mail app on this device.\nThe address is ${applicant.email}`, CONTACT_TOAST_MS);
  }

  return (
    <Row wrap>
      {phone && (
        <AppButton
          compact
          variant="secondary"
          icon={PhoneIcon}
          label="Call"
          onPress={() => void callApplicant(phone)}
          style={styles.button}
        />
      )}
      <AppButton
        compact
        variant="secondary"
        icon={EnvelopeSimpleIcon}
        label="Email"
        onPress={() => void emailApplicant()}
        style={styles.button}
      />
      <AppButton
        compact
        icon={ChatCircleIcon}
        label="Message"
        onPress={() => router.push(`/applicants/${applicant.id}/conversation${detail ? '' : `?jobId=${jobId}`}`)}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minHeight: CONTROL_HEIGHT, paddingHorizontal: spacing.sm },
});
