import type { Applicant } from '@hirebell/contracts/applicants';
import { formatDate } from '@hirebell/contracts/dates';
import { hasSameFirstName } from '@hirebell/contracts/names';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { DocumentPreview } from '@/components/documents/document-preview';
import { AppIcon } from '@/components/ui/app-icon';
import { AppText } from '@/components/ui/app-text';
import {
  BriefcaseIcon,
  CopyIcon,
  EnvelopeSimpleIcon,
  FileIcon,
  PencilSimpleIcon,
  PhoneIcon,
  WarningIcon,
  type IconComponent,
} from '@/components/ui/icons';
import { Column } from '@/components/ui/layout';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { showToast } from '@/components/ui/toast';
import { useMembership } from '@/context/session-provider';
import { spacing } from '@/lib/theme/metrics';

import { AnswerList } from './answer-list';
import { CandidateChanges } from './candidate-changes';
import { DeleteApplicantButton } from './delete-applicant-button';
import { EarlierSubmissions } from './earlier-submissions';
import { StagePill } from './stage-pill';
import { SubmissionNotices } from './submission-notices';

function CopyableRow({ icon, text }: { icon: IconComponent; text: string }) {
  async function copyText(): Promise<void> {
    showToast((await setStringAsync(text)) ? 'Copied.' : 'This device didn’t allow copying.');
  }
  return (
    <ListRow
      icon={icon}
      // Lets a long address wrap at the at sign.
      label={text.replace('@', '\u200b@')}
      aria-label={`Copy ${text}`}
      trailing={<AppIcon icon={CopyIcon} size={18} />}
      onPress={() => void copyText()}
    />
  );
}

/** Everything that the candidate sent. */
export function ApplicationTab({ applicant }: { applicant: Applicant }) {
  const { company, isOwner } = useMembership();
  const { timeZone } = company;
  const { email, formattedPhone, answers, coverLetter, resume, resumeTooLarge, earlierSubmissions, otherApplications } =
    applicant;

  return (
    <Column gap="xl">
      <SubmissionNotices applicant={applicant} />
      <CandidateChanges changes={applicant.candidateChanges} />
      {answers.length > 0 && (
        <ListGroup caption="Answers">
          <Column gap="md" style={styles.cardContent}>
            <AnswerList answers={answers} />
          </Column>
        </ListGroup>
      )}
      <ListGroup caption="Contact">
        {email && <CopyableRow icon={EnvelopeSimpleIcon} text={email} />}
        {formattedPhone && <CopyableRow icon={PhoneIcon} text={formattedPhone} />}
        <ListRow
          icon={PencilSimpleIcon}
          tone="neutral"
          label="Edit details"
          onPress={() => router.push(`/applicants/${applicant.id}/edit`)}
        />
      </ListGroup>
      <ListGroup caption="Résumé">
        {resumeTooLarge && (
          <ListRow
            icon={WarningIcon}
            tone="warning"
            label="Résumé too large"
            description={`The ${resume ? 'newest ' : ''}file was over 10 MB. Send a message to ask for a smaller one.`}
          />
        )}
        {resume && <DocumentPreview document={resume} />}
        {!resume && !resumeTooLarge && <ListRow icon={FileIcon} tone="neutral" label="No résumé" />}
      </ListGroup>
      {coverLetter && (
        <ListGroup caption="Cover letter">
          <AppText selectable style={[styles.cardContent, styles.coverLetter]}>
            {coverLetter}
          </AppText>
        </ListGroup>
      )}
      {otherApplications.length > 0 && (
        <ListGroup caption="Other applications">
          {otherApplications.map(({ applicantId, name, jobTitle, appliedAt, stage }) => (
            <ListRow
              key={applicantId}
              icon={BriefcaseIcon}
              tone="info"
              label={jobTitle}
              description={`${hasSameFirstName(name, applicant.name) ? 'Applied' : `${name} applied`} ${formatDate(appliedAt, timeZone)}`}
              trailing={<StagePill stage={stage} />}
              onPress={() => router.push(`/applicants/${applicantId}`)}
            />
          ))}
        </ListGroup>
      )}
      {earlierSubmissions.length > 0 && <EarlierSubmissions submissions={earlierSubmissions} />}
      {isOwner && <DeleteApplicantButton applicant={applicant} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  cardContent: { padding: spacing.lg },
  coverLetter: { lineHeight: 22 },
});
