import { formatAverageRating, STAGE_LABELS, type ApplicantSummary } from '@hirebell/contracts/applicants';
import type { ScreeningQuestion } from '@hirebell/contracts/jobs';
import { listScreeningFacts, type ScreeningFact } from '@hirebell/contracts/screening';
import { Fragment } from 'react';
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
import { radii, spacing } from '@/lib/theme/metrics';

import { CandidatePills, listCandidatePills } from './candidate-pills';
import { POSSIBLE_SPAM_LABEL, SpamPill } from './spam-pill';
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

function FactLine({ facts }: { facts: ScreeningFact[] }) {
  return (
    <AppText variant="metadata" color="onSurfaceVariant">
      {facts.map(({ questionId, label, isUnmet }, index) => (
        <Fragment key={questionId}>
          {index > 0 && ' · '}
          <AppText variant="metadata" color={isUnmet ? 'warning' : 'onSurface'}>
            {label}
          </AppText>
        </Fragment>
      ))}
    </AppText>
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
  const { id, name, unread, stage, sourceName, averageRating, possibleSpam } = applicant;
  const facts = listScreeningFacts(questions, applicant.answers);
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
    possibleSpam && POSSIBLE_SPAM_LABEL,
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
      <View style={styles.leading}>
        {isSelecting ? (
          <SelectionMark role="checkbox" checked={isSelected} />
        ) : (
          <InitialsAvatar name={name} size={AVATAR_SIZE} />
        )}
        {unread && !isSelecting && <View style={styles.unreadDot} />}
      </View>
      <Column fill gap="xs">
        <Row wrap rowGap="xs" justify="space-between">
          <AppText variant="cardTitle" weight={unread ? 'bold' : 'medium'} numberOfLines={2} style={flexStyles.shrink}>
            {name}
          </AppText>
          <StagePill stage={stage} />
        </Row>
        {interview && (
          <IconLabel icon={CalendarBlankIcon} label={interview.text} color={TONE_COLORS[interview.tone].foreground} />
        )}
        {facts.length > 0 && <FactLine facts={facts} />}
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
        {possibleSpam && <SpamPill />}
      </Column>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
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
  leading: { width: AVATAR_SIZE, alignItems: 'center' },
  unreadDot: {
    position: 'absolute',
    top: -2,
    left: -2,
    width: 16,
    height: 16,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
}));
