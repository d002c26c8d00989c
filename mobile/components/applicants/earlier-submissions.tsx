import type { Submission } from '@hirebell/contracts/applicants';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { DocumentRow } from '@/components/documents/document-row';
import { AppIcon } from '@/components/ui/app-icon';
import { CaretDownIcon, CaretUpIcon, ClockCounterClockwiseIcon } from '@/components/ui/icons';
import { Column } from '@/components/ui/layout';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useMembership } from '@/context/session-provider';
import { spacing } from '@/lib/theme/metrics';
import { formatDateTime } from '@/lib/time-text';

import { AnswerList, LabeledText } from './answer-list';
import { POSSIBLE_SPAM_LABEL } from './candidate-pills';

function SubmissionRow({ submission }: { submission: Submission }) {
  const { timeZone } = useMembership().company;
  const [isExpanded, setIsExpanded] = useState(false);
  const { name, formattedPhone, answers, coverLetter, resume, submittedAt, possibleSpam } = submission;

  return (
    <>
      <ListRow
        icon={ClockCounterClockwiseIcon}
        tone="neutral"
        label={`Sent ${formatDateTime(submittedAt, timeZone)}`}
        description={possibleSpam ? `${name} · ${POSSIBLE_SPAM_LABEL}` : name}
        aria-expanded={isExpanded}
        trailing={<AppIcon icon={isExpanded ? CaretUpIcon : CaretDownIcon} size={16} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Column gap="md" style={styles.content}>
          <LabeledText label="Name" text={name} />
          {formattedPhone && <LabeledText label="Phone" text={formattedPhone} />}
          <AnswerList answers={answers} />
          {coverLetter && <LabeledText label="Cover letter" text={coverLetter} />}
          {resume && <DocumentRow document={resume} />}
        </Column>
      )}
    </>
  );
}

export function EarlierSubmissions({ submissions }: { submissions: Submission[] }) {
  return (
    <ListGroup caption="Earlier submissions">
      {submissions.map((submission, index) => (
        <SubmissionRow key={submissions.length - index} submission={submission} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg, paddingTop: spacing.xs },
});
