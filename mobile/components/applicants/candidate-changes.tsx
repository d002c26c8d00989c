import type { CandidateChange } from '@hirebell/contracts/candidate-changes';
import { StyleSheet, View } from 'react-native';

import { DocumentRow } from '@/components/documents/document-row';
import {
  ArrowCounterClockwiseIcon,
  CertificateIcon,
  FileIcon,
  PhoneIcon,
  SignOutIcon,
  type IconComponent,
} from '@/components/ui/icons';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useMembership } from '@/context/session-provider';
import { spacing } from '@/lib/theme/metrics';
import { formatDateTime } from '@/lib/time-text';

const CHANGE_APPEARANCES: Record<CandidateChange['type'], { icon: IconComponent; label: string }> = {
  phone: { icon: PhoneIcon, label: 'Changed their phone number' },
  resume: { icon: FileIcon, label: 'Sent a new résumé' },
  certificate: { icon: CertificateIcon, label: 'Added a certificate' },
  withdrawal: { icon: SignOutIcon, label: 'Withdrew their application' },
  reinstatement: { icon: ArrowCounterClockwiseIcon, label: 'Interested again' },
};

export function CandidateChanges({ changes }: { changes: CandidateChange[] }) {
  const { timeZone } = useMembership().company;
  if (changes.length === 0) return null;
  return (
    <ListGroup caption="Their updates">
      {changes.map(({ id, type, certificate, isSuperseded, createdAt }) => (
        <View key={id}>
          <ListRow
            {...CHANGE_APPEARANCES[type]}
            tone={type === 'withdrawal' ? 'warning' : 'info'}
            description={`${formatDateTime(createdAt, timeZone)}${isSuperseded ? ' · An earlier applicant with this email' : ''}`}
          />
          {certificate && (
            <View style={styles.certificate}>
              <DocumentRow document={certificate} />
            </View>
          )}
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  certificate: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
