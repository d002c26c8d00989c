import { personalizeBody, type Recipient } from '@hirebell/contracts/messages';
import { useState } from 'react';

import { ShortlistChip } from '@/components/applicants/shortlist-controls';
import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { ChoiceRow } from '@/components/ui/choice-row';
import { InitialsAvatar } from '@/components/ui/initials-avatar';
import { Column, flexStyles, Row } from '@/components/ui/layout';
import { createStylesHook } from '@/lib/theme/colors';
import { radii, spacing } from '@/lib/theme/metrics';

const ROWS_PER_PAGE = 100;

interface BulkMessageReviewProps {
  jobId: string;
  body: string;
  isDecline: boolean;
  applicants: Recipient[];
  excludedIds: string[];
  onChange(excludedIds: string[]): void;
}

/** Shows the message as its first recipient will read it, and lets the user leave applicants out. */
export function BulkMessageReview({
  jobId,
  body,
  isDecline,
  applicants,
  excludedIds,
  onChange,
}: BulkMessageReviewProps) {
  const styles = useStyles();
  const [rowCount, setRowCount] = useState(ROWS_PER_PAGE);
  const sampleName = (applicants.find(({ id }) => !excludedIds.includes(id)) ?? applicants[0])?.name ?? '';

  return (
    <>
      <Column gap="sm" style={styles.preview}>
        <AppText variant="metadata" color="onSurfaceVariant" numberOfLines={1}>{`To ${sampleName}`}</AppText>
        <AppText>{personalizeBody(body, sampleName)}</AppText>
      </Column>
      <Column gap="xs">
        <AppText role="heading" aria-level={2} variant="caption" color="onSurfaceVariant">
          Who gets it
        </AppText>
        {isDecline && (
          <AppText variant="metadata" weight="regular" color="onSurfaceVariant">
            Keep anyone you liked, and we’ll show them the next time you hire.
          </AppText>
        )}
        <Column style={styles.recipients}>
          {applicants.slice(0, rowCount).map((applicant) => {
            const { id, name } = applicant;
            const isExcluded = excludedIds.includes(id);
            return (
              <Row key={id} role="group" aria-label={name} style={isDecline && styles.declineRow}>
                <ChoiceRow
                  style={flexStyles.fill}
                  role="checkbox"
                  label={name}
                  leading={<InitialsAvatar name={name} size={32} />}
                  checked={!isExcluded}
                  onPress={() =>
                    onChange(isExcluded ? excludedIds.filter((other) => other !== id) : [...excludedIds, id])
                  }
                />
                {isDecline && <ShortlistChip compact jobId={jobId} applicant={applicant} />}
              </Row>
            );
          })}
        </Column>
        {applicants.length > rowCount && (
          <AppButton variant="text" label="Show more" onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)} />
        )}
      </Column>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  preview: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.surfaceVariant },
  recipients: { marginHorizontal: -spacing.lg },
  declineRow: { paddingRight: spacing.lg },
}));
