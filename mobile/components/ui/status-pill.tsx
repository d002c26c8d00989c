import { StyleSheet } from 'react-native';

import { TONE_COLORS, useColors, type Tone } from '@/lib/theme/colors';
import { radii, spacing } from '@/lib/theme/metrics';
import { MAX_FONT_SCALES } from '@/lib/theme/typography';

import { InlineIcon } from './app-icon';
import { AppText } from './app-text';
import type { IconComponent } from './icons';
import { flexStyles, Row } from './layout';

/** Sized by its label when its parent is a Row. */
export function StatusPill({ label, tone, icon }: { label: string; tone: Tone; icon?: IconComponent }) {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: colors[background] }]}>
      {icon && <InlineIcon icon={icon} size={14} color={foreground} />}
      <AppText
        variant="pill"
        color={foreground}
        maxFontSizeMultiplier={MAX_FONT_SCALES.control}
        style={flexStyles.shrink}
      >
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { maxWidth: '100%', paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderRadius: radii.full },
});
