import type { Applicant, ApplicantSummary } from '@hirebell/contracts/applicants';
import { hasOpenInvitation } from '@hirebell/contracts/interview-summary';
import { canBookInterview } from '@hirebell/contracts/interviews';
import { getGreetingName } from '@hirebell/contracts/names';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useTemplateNames } from '@/components/messages/use-template-names';
import { AppButton, type AppButtonProps } from '@/components/ui/app-button';
import { ChatCircleIcon, ChatTextIcon, EnvelopeSimpleIcon, PhoneIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/layout';
import { showToast } from '@/components/ui/toast';
import { useJob } from '@/hooks/use-job';
import { getServerTime } from '@/lib/api/server-time';
import { composeTextMessage } from '@/lib/messages/text-message';
import { openDialer, openMailApp, openMessagingApp } from '@/lib/platform/contact';
import { spacing } from '@/lib/theme/metrics';
import { MAX_FONT_SCALES, MaxFontScaleContext } from '@/lib/theme/typography';

/** Long enough to dial the number on another phone. */
const CONTACT_TOAST_MS = 12_000;

interface ContactActionsProps {
  jobId: string;
  applicant: ApplicantSummary;
  detail: Applicant | undefined;
}

function ContactButton(props: AppButtonProps) {
  return (
    <MaxFontScaleContext value={MAX_FONT_SCALES.compact}>
      <AppButton compact variant="secondary" {...props} style={styles.button} />
    </MaxFontScaleContext>
  );
}

export function ContactActions({ jobId, applicant, detail }: ContactActionsProps) {
  const { id, name, email, phone, formattedPhone } = applicant;
  const { job } = useJob(jobId, { enabled: false });
  const names = useTemplateNames(getGreetingName(name), detail?.jobTitle ?? job?.title ?? '');

  async function callApplicant(number: string): Promise<void> {
    if (!(await openDialer(number)))
      showToast(`Can’t call from here.\nThe number is ${formattedPhone}`, CONTACT_TOAST_MS);
  }

  async function textApplicant(number: string): Promise<void> {
    const isInvited = canBookInterview(applicant) && hasOpenInvitation(applicant.interview, getServerTime());
    const body = composeTextMessage(names, applicant.language, isInvited ? detail?.bookingUrl : null);
    if (await openMessagingApp(number, body)) return;
    const copyText = (await setStringAsync(body)) ? ', so we copied the message' : '';
    showToast(`Can’t text from here${copyText}.\nThe number is ${formattedPhone}`, CONTACT_TOAST_MS);
  }

  async function emailApplicant(address: string): Promise<void> {
    if (!(await openMailApp(address, `Your application to ${names.companyName}`)))
      showToast(`There’s no mail app on this device.\nThe address is ${address}`, CONTACT_TOAST_MS);
  }

  return (
    <Row wrap align="stretch">
      {phone && (
        <>
          <ContactButton icon={PhoneIcon} label="Call" onPress={() => void callApplicant(phone)} />
          <ContactButton
            variant={email ? 'secondary' : 'primary'}
            icon={ChatTextIcon}
            label="Text"
            onPress={() => void textApplicant(phone)}
          />
        </>
      )}
      {email && (
        <>
          <ContactButton icon={EnvelopeSimpleIcon} label="Email" onPress={() => void emailApplicant(email)} />
          <ContactButton
            variant="primary"
            icon={ChatCircleIcon}
            label="Message"
            onPress={() => router.push(`/applicants/${id}/conversation${detail ? '' : `?jobId=${jobId}`}`)}
          />
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // With the icon above the label, four buttons fit one row of the smallest phone.
  button: { flexGrow: 1, flexDirection: 'column', gap: 0, paddingHorizontal: spacing.sm, paddingVertical: 6 },
});
