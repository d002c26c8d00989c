import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TONE_COLORS, useColors, type Tone } from '@/lib/theme/colors';
import { useHasLargeText } from '@/lib/theme/font-scale';
import { radii, spacing } from '@/lib/theme/metrics';

import { InlineIcon } from './app-icon';
import { AppText } from './app-text';
import { CheckCircleIcon, InfoIcon, WarningCircleIcon, WarningIcon, type IconComponent } from './icons';
import { Column, Row } from './layout';

const BORDER_ALPHA_HEX = '1f';

const TONE_ICONS: Partial<Record<Tone, IconComponent>> = {
  success: CheckCircleIcon,
  warning: WarningIcon,
  error: WarningCircleIcon,
};

interface NoticeProps {
  tone: Tone;
  title?: string;
  text: string;
  icon?: IconComponent;
  /** Actions below the text, typically compact `inverse` buttons. */
  children?: ReactNode;
}

export function Notice({ tone, title, text, icon, children }: NoticeProps) {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Row
      align="flex-start"
      role={tone === 'error' ? 'alert' : undefined}
      style={[
        styles.notice,
        { backgroundColor: colors[background], borderColor: `${colors[foreground]}${BORDER_ALPHA_HEX}` },
      ]}
    >
      {!hasLargeText && <InlineIcon icon={icon ?? TONE_ICONS[tone] ?? InfoIcon} color={foreground} weight="fill" />}
      <Column fill gap="xs">
        {title && (
          <AppText weight="semibold" color={foreground}>
            {title}
          </AppText>
        )}
        <AppText color={foreground}>{text}</AppText>
        {children && (
          <Row wrap style={styles.actions}>
            {children}
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md - 1, borderWidth: 1, borderRadius: radii.button },
  actions: { marginTop: spacing.xs },
});
