import type { ReactNode } from 'react';
import { Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@/lib/theme/colors';
import { MAX_CONTENT_WIDTH, radii, spacing } from '@/lib/theme/metrics';
import { MAX_FONT_SCALES, MaxFontScaleContext } from '@/lib/theme/typography';

import { AppIconButton } from './app-icon-button';
import { AppModal, type AppModalProps } from './app-modal';
import { AppText } from './app-text';
import { XIcon } from './icons';
import { Column, flexStyles, Row } from './layout';

// Narrower than the gutter, so that a floating sheet covers the screen's pinned buttons completely.
const FLOATING_MARGIN = spacing.sm;

export interface SheetProps extends Omit<AppModalProps, 'fullScreen'> {
  /** A card with a margin, for actions and confirmations. Otherwise the sheet is attached to the bottom edge. */
  floating?: boolean;
  /** Stays above the scrolling content, such as a search field. */
  header?: ReactNode;
  /** Stays below the scrolling content, such as buttons. */
  footer?: ReactNode;
}

export function Sheet({ floating, header, footer, children, ...modalProps }: SheetProps) {
  const { title, onClose } = modalProps;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = Math.max(insets.bottom, floating ? FLOATING_MARGIN : spacing.lg);

  return (
    <AppModal {...modalProps}>
      <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, { paddingTop: insets.top + spacing.xxl }]}>
        <View style={[styles.frame, floating && { paddingHorizontal: FLOATING_MARGIN, paddingBottom: bottomInset }]}>
          <View style={[styles.sheet, floating ? styles.floatingSheet : { paddingBottom: bottomInset }]}>
            {!floating && <View style={styles.handle} />}
            <Row style={styles.titleRow}>
              <AppText
                role="heading"
                variant="title"
                maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
                style={flexStyles.fill}
              >
                {title}
              </AppText>
              <AppIconButton icon={XIcon} label="Dismiss" onPress={onClose} />
            </Row>
            {header && <View style={styles.header}>{header}</View>}
            <ScrollView
              // Lets a keyboard user scroll content that has no control.
              tabIndex={Platform.OS === 'web' ? 0 : undefined}
              keyboardShouldPersistTaps="handled"
              style={styles.scrollView}
              contentContainerStyle={styles.content}
            >
              {/* A sheet that opens from a header or a bottom bar would inherit that bar's limit. */}
              <MaxFontScaleContext value={MAX_FONT_SCALES.content}>{children}</MaxFontScaleContext>
            </ScrollView>
            {footer && (
              <Column gap="sm" style={styles.footer}>
                <MaxFontScaleContext value={MAX_FONT_SCALES.control}>{footer}</MaxFontScaleContext>
              </Column>
            )}
          </View>
        </View>
        <Pressable aria-hidden accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </KeyboardAvoidingView>
    </AppModal>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  frame: { zIndex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, flexShrink: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  floatingSheet: { paddingTop: spacing.sm, paddingBottom: spacing.lg, borderRadius: radii.sheet },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.outlineVariant,
  },
  titleRow: { paddingVertical: spacing.sm, paddingLeft: spacing.lg, paddingRight: spacing.sm },
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
}));
