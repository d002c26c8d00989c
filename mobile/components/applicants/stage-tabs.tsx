import { STAGE_LABELS, stageSchema, type ApplicantCounts, type Stage } from '@hirebell/contracts/applicants';
import { formatInteger } from '@hirebell/contracts/text';
import { useEffect, useRef } from 'react';
import { View, type ScrollView } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { ScrollingRow } from '@/components/ui/scrolling-row';
import { StatusPill } from '@/components/ui/status-pill';
import { Touchable } from '@/components/ui/touchable';
import { useStableCallback } from '@/hooks/use-stable-callback';
import { useReducedMotion } from '@/lib/platform/interaction';
import { createStylesHook } from '@/lib/theme/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/lib/theme/metrics';

/** Keeps the tab before the selected one in view. */
const SELECTED_TAB_INSET = 112;

interface StageTabsProps {
  counts: ApplicantCounts | undefined;
  /** Undefined selects "All". */
  value: Stage | undefined;
  onChange(stage: Stage | undefined): void;
}

/** The last row of a header: it extends over the header's side and bottom padding. */
export function StageTabs({ counts, value, onChange }: StageTabsProps) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const tabOffsetsRef = useRef(new Map<Stage | undefined, number>());
  const scrollToTab = useStableCallback((stage: Stage | undefined) => {
    const tabOffset = tabOffsetsRef.current.get(stage) ?? 0;
    scrollRef.current?.scrollTo({ x: Math.max(0, tabOffset - SELECTED_TAB_INSET), animated: !isMotionReduced });
  });
  useEffect(() => scrollToTab(value), [scrollToTab, value]);

  return (
    <ScrollingRow ref={scrollRef} style={styles.scrollView} contentContainerStyle={styles.content}>
      <View role="tablist" aria-label="Stage" style={styles.tabs}>
        {[undefined, ...stageSchema.options].map((stage) => {
          const isSelected = stage === value;
          const count = stage ? counts?.stages[stage] : counts?.total;
          return (
            <Touchable
              key={stage ?? 'all'}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(stage)}
              onLayout={(event) => {
                tabOffsetsRef.current.set(stage, event.nativeEvent.layout.x);
                if (isSelected) scrollToTab(stage);
              }}
              style={styles.tab}
            >
              <AppText variant="label" color={isSelected ? 'primary' : 'onSurfaceVariant'}>
                {stage ? STAGE_LABELS[stage] : 'All'}
              </AppText>
              {count !== undefined && (
                <StatusPill tone={isSelected ? 'primary' : 'neutral'} label={formatInteger(count)} />
              )}
              {isSelected && <View style={styles.indicator} />}
            </Touchable>
          );
        })}
      </View>
    </ScrollingRow>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrollView: { marginTop: -spacing.sm, marginBottom: -spacing.md },
  content: { paddingHorizontal: spacing.sm },
  tabs: { flexDirection: 'row' },
  tab: {
    minHeight: MIN_TOUCH_SIZE + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
  },
  indicator: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: 0,
    height: 2,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
}));
