import { personalizeBody, type Recipient } from '@hirebell/contracts/messages';

import { AppText } from '@/components/ui/app-text';
import { ChoiceRow } from '@/components/ui/choice-row';
import { InitialsAvatar } from '@/components/ui/initials-avatar';
import { Column } from '@/components/ui/layout';
import { createStylesHook } from '@/lib/theme/colors';
import { radii, spacing } from '@/lib/theme/metrics';

interface BulkMessageReviewProps {
  body: string;
  applicants: Recipient[];
  excludedIds: string[];
  onChange(excludedIds: string[]): void;
}

/** Shows the message as its first recipient will read it, and lets the user leave applicants out. */
export function BulkMessageReview({ body, applicants, excludedIds, onChange }: BulkMessageReviewProps) {
  const styles = useStyles();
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
        <Column style={styles.recipients}>
          {applicants.map(({ id, name }) => {
            const isExcluded = excludedIds.includes(id);
            return (
              <ChoiceRow
                key={id}
                role="checkbox"
                label={name}
                leading={<InitialsAvatar name={name} size={32} />}
                checked={!isExcluded}
                onPress={() =>
                  onChange(isExcluded ? excludedIds.filter((other) => other !== id) : [...excludedIds, id])
                }
              />
            );
          })}
        </Column>
      </Column>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  preview: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.surfaceVariant },
  recipients: { marginHorizontal: -spacing.lg },
}));
