import { formatAverageRating, STAGE_LABELS, type ApplicantSummary } from '@hirebell/contracts/applicants';
import type { ScreeningQuestion } from '@hirebell/contracts/jobs';
import { listScreeningFacts, type ScreeningFact } from '@hirebell/contracts/screening';
import { View } from 'react-native';

import type { InterviewDescription } from '@/components/interviews/interview-status';
import { AppIcon } from '@/components/ui/app-icon';
import { AppText } from '@/components/ui/app-text';
import { SelectionMark } from '@/components/ui/choice-row';
import { IconLabel } from '@/components/ui/icon-label';
import { CalendarBlankIcon, StarIcon } from '@/components/ui/icons';
import { InitialsAvatar } from '@/components/ui/initials-avatar';
import { Column, flexStyles, Row } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/touchable';
import { createStylesHook, TONE_COLORS } from '@/lib/theme/colors';
import { useHasLargeText } from '@/lib/theme/font-scale';
import { radii, spacing } from '@/lib/theme/metrics';

import { CandidatePills, listCandidatePills } from './candidate-pills';
import { StagePill } from './stage-pill';

const AVATAR_SIZE = 44;

interface ApplicantRowProps {
  applicant: ApplicantSummary;
  appliedText: string;
  questions: ScreeningQuestion[];
  interview?: InterviewDescription;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onOpen(applicantId: string): void;
  onToggle(applicantId: string): void;
}

const FACT_SEPARATOR = '\u00a0·\u00a0';

/** Wraps between facts, so that each stays on one line where it fits. */
function FactLine({ facts }: { facts: ScreeningFact[] }) {
  const styles = useStyles();
  return (
    <Row wrap style={styles.factLine}>
      {facts.map(({ questionId, label, isUnmet }, index) => (
        <AppText
          key={questionId}
          variant="metadata"
          color={isUnmet ? 'warning' : 'onSurface'}
          style={flexStyles.shrink}
        >
          {index < facts.length - 1 ? label + FACT_SEPARATOR : label}
        </AppText>
      ))}
    </Row>
  );
}

export function ApplicantRow({
  applicant,
  appliedText,
  questions,
  interview,
  isSelected,
  onOpen,
  onToggle,
}: ApplicantRowProps) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { id, name, unread, stage, sourceName, averageRating } = applicant;
  const facts = listScreeningFacts(questions, applicant.answers);
  const hasAnswers = applicant.answers.some(({ answer }) => answer);
  const isSelecting = isSelected !== undefined;
  const ratingText = averageRating !== null && formatAverageRating(averageRating);
  const labelParts = [
    name,
    unread && 'unread',
    STAGE_LABELS[stage],
    interview?.text,
    appliedText,
    sourceName,
    ratingText && `rated ${ratingText}`,
    ...facts.map(({ description }) => description),
    ...listCandidatePills(applicant).map(({ label }) => label),
  ];

  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'link'}
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => (isSelecting ? onToggle(id) : onOpen(id))}
      onLongPress={() => onToggle(id)}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      {(!hasLargeText || isSelecting || unread) && (
        <View style={[styles.leading, hasLargeText && styles.narrowLeading]}>
          {isSelecting ? (
            <SelectionMark role="checkbox" checked={isSelected} />
          ) : (
            <InitialsAvatar name={name} size={AVATAR_SIZE} />
          )}
          {unread && !isSelecting && <View style={[styles.unreadDot, !hasLargeText && styles.avatarDot]} />}
        </View>
      )}
      <Column fill gap="xs">
        <Row wrap rowGap="xs" align="flex-start" justify="space-between">
          <AppText
            variant="cardTitle"
            weight={unread ? 'bold' : 'medium'}
            numberOfLines={2}
            style={hasLargeText ? flexStyles.shrink : flexStyles.fill}
          >
            {name}
          </AppText>
          <StagePill stage={stage} />
        </Row>
        {interview && (
          <IconLabel icon={CalendarBlankIcon} label={interview.text} color={TONE_COLORS[interview.tone].foreground} />
        )}
        {facts.length > 0 && hasAnswers && <FactLine facts={facts} />}
        <Row wrap gap="xs">
          <AppText variant="metadata" weight="regular" color="onSurfaceVariant" style={styles.details}>
            {`${appliedText} · ${sourceName}`}
          </AppText>
          {ratingText && (
            <Row gap="xs">
              <AppIcon icon={StarIcon} size={14} color="star" weight="fill" />
              <AppText variant="metadata" weight="semibold">
                {ratingText}
              </AppText>
            </Row>
          )}
        </Row>
        <CandidatePills applicant={applicant} />
      </Column>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg - 1,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  // At a large font size, the rating moves to its own line instead of squeezing this text.
  details: { flexGrow: 1, flexShrink: 1, flexBasis: '72%' },
  selectedRow: { borderColor: colors.primary },
  factLine: { gap: 0 },
  leading: { width: AVATAR_SIZE, height: AVATAR_SIZE, alignItems: 'center', justifyContent: 'center' },
  narrowLeading: { width: 'auto' },
  avatarDot: { position: 'absolute', top: -2, left: -2 },
  unreadDot: {
    width: 16,
    height: 16,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
}));
