import { personalizeBody, type Recipient } from '@hirebell/contracts/messages';
import { formatCount } from '@hirebell/contracts/text';
import { useState } from 'react';

import { ShortlistChip } from '@/components/applicants/shortlist-controls';
import { DeclinedBookingsNotice } from '@/components/interviews/declined-bookings-notice';
import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { ChoiceRow } from '@/components/ui/choice-row';
import { InitialsAvatar } from '@/components/ui/initials-avatar';
import { Column, flexStyles, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { createStylesHook } from '@/lib/theme/colors';
import { radii, spacing } from '@/lib/theme/metrics';

const ROWS_PER_PAGE = 100;

interface BulkMessageReviewProps {
  jobId: string;
  /** Each text that is sent: a built-in reply has a Spanish one too. */
  versions: { body: string; recipients: Recipient[] }[];
  isDecline: boolean;
  applicants: Recipient[];
  excludedIds: string[];
  onChange(excludedIds: string[]): void;
}

/** Shows each version as its first recipient will read it, and lets the user leave applicants out. */
export function BulkMessageReview({
  jobId,
  versions,
  isDecline,
  applicants,
  excludedIds,
  onChange,
}: BulkMessageReviewProps) {
  const styles = useStyles();
  const [rowCount, setRowCount] = useState(ROWS_PER_PAGE);
  const spanishCount = applicants.filter(({ id, language }) => language === 'es' && !excludedIds.includes(id)).length;

  return (
    <>
      {isDecline && (
        <DeclinedBookingsNotice
          applicantIds={applicants.map(({ id }) => id).filter((id) => !excludedIds.includes(id))}
        />
      )}
      {spanishCount > 0 && (
        <Notice
          tone="info"
          text={`${formatCount(spanishCount, 'person prefers', 'people prefer')} Spanish, and will get ${versions.length > 1 ? 'the Spanish version' : 'this as it’s written'}.`}
        />
      )}
      {versions.map(
        ({ body, recipients: [recipient] }, index) =>
          recipient && (
            <Column key={body} gap="sm" style={styles.preview}>
              <AppText variant="metadata" color="onSurfaceVariant" numberOfLines={1}>{`To ${recipient.name}`}</AppText>
              {/* A second whole letter would push the recipients out of view. */}
              <AppText numberOfLines={index > 0 && versions[0]?.recipients.length ? 4 : undefined}>
                {personalizeBody(body, recipient.name)}
              </AppText>
            </Column>
          ),
      )}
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
