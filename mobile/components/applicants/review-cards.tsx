import { formatAverageRating, STAGE_LABELS, type ApplicantSummary } from '@hirebell/contracts/applicants';
import { formatCount } from '@hirebell/contracts/text';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppIcon } from '@/components/ui/app-icon';
import { AppText } from '@/components/ui/app-text';
import { CaretDownIcon, StarIcon } from '@/components/ui/icons';
import { Column, Row } from '@/components/ui/layout';
import { ListGroup } from '@/components/ui/list-group';
import { SurfaceCard } from '@/components/ui/surface-card';
import { ratingWrite } from '@/lib/api/applicant-writes';
import { enqueueWrite } from '@/lib/offline/write-queue';
import { spacing } from '@/lib/theme/metrics';
import { MAX_FONT_SCALES, MaxFontScaleContext } from '@/lib/theme/typography';

import { RatingInput } from './rating-input';
import { ShortlistSwitch } from './shortlist-controls';
import { StageSheet } from './stage-sheet';

/** The stage picker, the team's average, the user's own stars and the shortlist switch. */
export function ApplicantReviewCards({ jobId, applicant }: { jobId: string; applicant: ApplicantSummary }) {
  const [isStageSheetOpen, setIsStageSheetOpen] = useState(false);
  const { id: applicantId, name: applicantName, stage, averageRating, ratingCount, myRating } = applicant;

  return (
    <Column gap="md">
      <MaxFontScaleContext value={MAX_FONT_SCALES.compact}>
        <Row gap="md" align="stretch">
          <SurfaceCard onPress={() => setIsStageSheetOpen(true)} style={styles.tile}>
            <AppText variant="metadata" color="onSurfaceVariant">
              Stage
            </AppText>
            <Row gap="xs">
              <AppText variant="cardTitle" color="primary">
                {STAGE_LABELS[stage]}
              </AppText>
              <AppIcon icon={CaretDownIcon} size={14} color="primary" weight="bold" />
            </Row>
          </SurfaceCard>
          <SurfaceCard style={styles.tile}>
            <AppText variant="metadata" color="onSurfaceVariant" align="center">
              Team average
            </AppText>
            {averageRating === null ? (
              <AppText variant="control" color="onSurfaceVariant" align="center">
                Not rated
              </AppText>
            ) : (
              <Row wrap gap="xs" justify="center">
                <AppIcon icon={StarIcon} size={16} color="star" weight="fill" />
                <AppText variant="cardTitle">{formatAverageRating(averageRating)}</AppText>
                <AppText variant="metadata" weight="regular" color="onSurfaceVariant">
                  {`(${formatCount(ratingCount, 'rating')})`}
                </AppText>
              </Row>
            )}
          </SurfaceCard>
        </Row>
      </MaxFontScaleContext>
      <ListGroup>
        <Row wrap justify="space-between" style={styles.ratingRow}>
          <AppText variant="label" style={styles.ratingLabel}>
            Your rating
          </AppText>
          <RatingInput
            value={myRating}
            onChange={(stars) => void enqueueWrite(ratingWrite, { jobId, applicantId, applicantName, stars })}
          />
        </Row>
        <ShortlistSwitch jobId={jobId} applicant={applicant} />
      </ListGroup>
      <StageSheet
        jobId={jobId}
        applicants={[applicant]}
        visible={isStageSheetOpen}
        onClose={() => setIsStageSheetOpen(false)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
  ratingRow: { gap: 0, padding: spacing.sm },
  ratingLabel: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
});
