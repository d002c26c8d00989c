import type { Href } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppIconButton } from '@/components/ui/app-icon-button';
import { AppText } from '@/components/ui/app-text';
import { ArrowLeftIcon } from '@/components/ui/icons';
import { Column, flexStyles, Row } from '@/components/ui/layout';
import { ProgressTrack } from '@/components/ui/progress-track';
import { navigateBack } from '@/lib/navigation';
import { useHardwareBack } from '@/lib/platform/use-hardware-back';
import { createStylesHook } from '@/lib/theme/colors';
import { MIN_TOUCH_SIZE, spacing } from '@/lib/theme/metrics';
import { MAX_FONT_SCALES, MaxFontScaleContext } from '@/lib/theme/typography';

const POSTING_STEP_COUNT = 4;
const TITLE_ROW_PADDING = 6;

interface HeaderProps {
  actions?: ReactNode;
  /** Shown below the title row, inside the header block. */
  children?: ReactNode;
}

interface BackProps {
  /** Where Back leads when there is no history, as after a reload or a link. */
  fallbackHref?: Href;
  onBack?(): void;
}

interface HeaderBlockProps extends Pick<HeaderProps, 'children'> {
  titleRow: ReactNode;
  transparent?: boolean;
}

function HeaderBlock({ titleRow, transparent, children }: HeaderBlockProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[!transparent && styles.block, { paddingTop: insets.top }]}>
      <MaxFontScaleContext value={MAX_FONT_SCALES.compact}>
        <Row gap="xs" style={styles.titleRow}>
          {titleRow}
        </Row>
        {children && (
          <Column gap="md" style={styles.content}>
            {children}
          </Column>
        )}
      </MaxFontScaleContext>
    </View>
  );
}

function BackButton({ fallbackHref, onBack }: BackProps) {
  const handleBack = onBack ?? (() => navigateBack(fallbackHref));
  useHardwareBack(handleBack);
  return <AppIconButton icon={ArrowLeftIcon} label="Back" color="onSurface" onPress={handleBack} />;
}

/** The header of a tab: a left title. */
export function TabHeader({
  title,
  subtitle,
  leading,
  actions,
  children,
}: HeaderProps & { title: string; subtitle?: string; leading?: ReactNode }) {
  const styles = useStyles();
  const titleRow = (
    <>
      <Row fill gap="md" style={styles.tabTitle}>
        {leading}
        <Column fill>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {subtitle && (
            <AppText variant="metadata" color="onSurfaceVariant" numberOfLines={1}>
              {subtitle}
            </AppText>
          )}
        </Column>
      </Row>
      {actions}
    </>
  );
  return <HeaderBlock titleRow={titleRow}>{children}</HeaderBlock>;
}

/** The header of a pushed screen: Back and a centered title. */
export function NavigationHeader({
  title,
  subtitle,
  actions,
  children,
  ...backProps
}: HeaderProps & BackProps & { title?: string; subtitle?: string }) {
  const styles = useStyles();
  // Equal sides center the title. Yoga has no content-based minimum width to stop a long title at the actions.
  const [actionsWidth, setActionsWidth] = useState(MIN_TOUCH_SIZE);
  const titleRow = (
    <>
      <Row style={styles.side}>
        <BackButton {...backProps} />
      </Row>
      <Column style={styles.centeredTitle}>
        {Boolean(title) && (
          <AppText role="heading" variant="section" align="center" numberOfLines={1}>
            {title}
          </AppText>
        )}
        {Boolean(subtitle) && (
          <AppText variant="metadata" color="onSurfaceVariant" align="center" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </Column>
      <View style={[styles.side, { minWidth: actionsWidth }]} />
      <View
        style={styles.actions}
        onLayout={(event) => setActionsWidth(Math.max(MIN_TOUCH_SIZE, event.nativeEvent.layout.width))}
      >
        {actions}
      </View>
    </>
  );
  return (
    <HeaderBlock titleRow={titleRow} transparent={title === undefined}>
      {children}
    </HeaderBlock>
  );
}

/** The header of a posting step. */
export function StepHeader({
  step,
  actions,
  ...backProps
}: Pick<HeaderProps, 'actions'> & BackProps & { step: number }) {
  const titleRow = (
    <>
      <BackButton {...backProps} />
      <AppText
        weight="semibold"
        color="onSurfaceVariant"
        style={flexStyles.fill}
      >{`Step ${step} of ${POSTING_STEP_COUNT}`}</AppText>
      {actions}
    </>
  );
  return (
    <HeaderBlock titleRow={titleRow}>
      <ProgressTrack height={8} fraction={step / POSTING_STEP_COUNT} />
    </HeaderBlock>
  );
}

const useStyles = createStylesHook((colors) => ({
  block: { borderBottomWidth: 1, borderBottomColor: colors.barBorder, backgroundColor: colors.surface },
  titleRow: { minHeight: 60, paddingHorizontal: TITLE_ROW_PADDING },
  tabTitle: { paddingHorizontal: spacing.lg - TITLE_ROW_PADDING, paddingVertical: spacing.md },
  side: { flexGrow: 1, flexBasis: 0, minWidth: MIN_TOUCH_SIZE },
  actions: { position: 'absolute', right: TITLE_ROW_PADDING, flexDirection: 'row' },
  centeredTitle: { flexShrink: 1, paddingVertical: spacing.sm },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
