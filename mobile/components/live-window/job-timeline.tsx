import type { Job } from '@hirebell/contracts/jobs';
import type { TimelineEvent } from '@hirebell/contracts/timeline';
import { useState } from 'react';
import { View } from 'react-native';

import { AppButton } from '@/components/ui/app-button';
import { AppIcon } from '@/components/ui/app-icon';
import { AppText } from '@/components/ui/app-text';
import {
  ArrowsClockwiseIcon,
  BellIcon,
  CheckIcon,
  FlagCheckeredIcon,
  PencilSimpleIcon,
  ReceiptIcon,
  XIcon,
  type IconComponent,
} from '@/components/ui/icons';
import { Column, Row } from '@/components/ui/layout';
import { Section } from '@/components/ui/section';
import { SurfaceCard } from '@/components/ui/surface-card';
import { useMembership } from '@/context/session-provider';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { createTimelineQuery } from '@/lib/api/live-window';
import { createRepostScheduleQuery } from '@/lib/api/scheduled-reposts';
import { createStylesHook } from '@/lib/theme/colors';
import { radii, spacing } from '@/lib/theme/metrics';
import { formatDateTime } from '@/lib/time-text';

const COLLAPSED_ENTRY_COUNT = 7;
const MARKER_SIZE = 26;

const EVENT_APPEARANCE: Record<TimelineEvent['type'], { label: string; icon: IconComponent }> = {
  posted: { label: 'Posted', icon: CheckIcon },
  edited: { label: 'Edited', icon: PencilSimpleIcon },
  reminded: { label: 'Reminder sent', icon: BellIcon },
  refunded: { label: 'Refunded', icon: ReceiptIcon },
  closed: { label: 'Closed early', icon: XIcon },
  expired: { label: 'Ended', icon: FlagCheckeredIcon },
  reposted: { label: 'Reposted', icon: ArrowsClockwiseIcon },
};

export function JobTimeline({ job }: { job: Job }) {
  const styles = useStyles();
  const { company } = useMembership();
  const [isExpanded, setIsExpanded] = useState(false);
  const { data: events } = useScreenQuery(createTimelineQuery(job.id));
  const { data: schedule } = useScreenQuery(createRepostScheduleQuery(job.id));
  if (!events) return null;

  const pastEntries = events.map((event) => ({ ...event, ...EVENT_APPEARANCE[event.type], isUpcoming: false }));
  const upcomingEntries =
    job.status === 'live' && job.expiresAt
      ? [
          {
            label: 'Ends',
            icon: FlagCheckeredIcon,
            detail: schedule && (schedule.scheduledRepost ? 'A repost is scheduled' : 'Nothing renews by itself'),
            createdAt: job.expiresAt,
            isUpcoming: true,
          },
        ]
      : [];
  const entries = [...pastEntries, ...upcomingEntries];
  const visibleEntries = isExpanded ? entries : entries.slice(-COLLAPSED_ENTRY_COUNT);

  return (
    <Section title="Timeline">
      <SurfaceCard style={styles.card}>
        {visibleEntries.length < entries.length && (
          <AppButton compact variant="secondary" label="Show earlier events" onPress={() => setIsExpanded(true)} />
        )}
        <View role="list" aria-label="Timeline">
          {visibleEntries.map(({ label, icon, detail, createdAt, isUpcoming }, index) => {
            const isLast = index === visibleEntries.length - 1;
            return (
              <Row key={index} role="listitem" gap="md" align="stretch">
                <Column align="center">
                  <View style={[styles.marker, isUpcoming && styles.upcomingMarker]}>
                    <AppIcon
                      icon={icon}
                      size={14}
                      weight="bold"
                      color={isUpcoming ? 'onSurfaceVariant' : 'onPrimary'}
                    />
                  </View>
                  {!isLast && (
                    <View style={[styles.line, visibleEntries[index + 1]?.isUpcoming && styles.upcomingLine]} />
                  )}
                </Column>
                <Column fill style={[styles.text, !isLast && styles.spacedText]}>
                  <AppText variant="label" color={isUpcoming ? 'onSurfaceVariant' : 'onSurface'}>
                    {label}
                  </AppText>
                  <AppText variant="metadata" weight="regular" color="onSurfaceVariant">
                    {[formatDateTime(createdAt, company.timeZone), detail].filter(Boolean).join(' · ')}
                  </AppText>
                </Column>
              </Row>
            );
          })}
        </View>
      </SurfaceCard>
    </Section>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: spacing.lg },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
  upcomingMarker: { backgroundColor: colors.surfaceVariant },
  line: { flex: 1, width: 2, backgroundColor: colors.primary },
  upcomingLine: { backgroundColor: colors.outlineVariant },
  text: { paddingTop: 3 },
  spacedText: { paddingBottom: spacing.lg },
}));
