import type { ReactNode } from 'react';
import { Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@/lib/theme/colors';
import { MAX_CONTENT_WIDTH, radii, spacing } from '@/lib/theme/metrics';
import { MAX_FONT_SCALES, MaxFontScaleContext } from '@/lib/theme/typography';

import { AppIconButton } from './app-icon-button';
import { AppModal, type AppModalProps } from './app-modal';
import { AppText } from './app-text';
import { XIcon } from './icons';
import { Column, flexStyles, Row } from './layout';
import { ToastHost } from './toast';
import { UnconfirmedWriteNotice } from './unconfirmed-write-notice';

// Narrower than the gutter, so that a floating sheet covers the screen's pinned buttons completely.
const FLOATING_MARGIN = spacing.sm;
const CLOSE_DISTANCE = 100;
const CLOSE_VELOCITY = 800;
const FADE_DURATION_MS = 350;

export interface SheetProps extends Omit<AppModalProps, 'fullScreen'> {
  /** A card with a margin, for actions and confirmations. Otherwise the sheet is attached to the bottom edge. */
  floating?: boolean;
  /** Stays above the scrolling content, such as a search field. */
  header?: ReactNode;
  /** Stays below the scrolling content, such as buttons. */
  footer?: ReactNode;
}

/** Dragging down moves the sheet, and releasing it far or fast enough closes it. */
function useDragToClose(onClose: () => void) {
  const offset = useSharedValue(0);
  const style = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      const shouldClose = isCompleted && (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY);
      if (shouldClose) onClose();
      // `onClose` may keep the sheet open, so it returns once a closing sheet would have faded.
      offset.set(withDelay(shouldClose ? FADE_DURATION_MS : 0, withTiming(0)));
    });
  return { gesture, style };
}

function SheetPanel({ title, onClose, floating, header, footer, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const drag = useDragToClose(onClose);
  const bottomInset = Math.max(insets.bottom, floating ? FLOATING_MARGIN : spacing.lg);
  // A sheet sized by its results would move its search field on every keystroke.
  const heightStyle = Boolean(header) && styles.fullHeight;

  return (
    <Animated.View
      style={[
        styles.frame,
        heightStyle,
        floating && { paddingHorizontal: FLOATING_MARGIN, paddingBottom: bottomInset },
        drag.style,
      ]}
    >
      <View style={[styles.sheet, heightStyle, floating ? styles.floatingSheet : { paddingBottom: bottomInset }]}>
        <GestureDetector gesture={drag.gesture}>
          <View>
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
          </View>
        </GestureDetector>
        {header && <View style={styles.header}>{header}</View>}
        <ScrollView
          // Lets a keyboard user scroll content that has no control.
          tabIndex={Platform.OS === 'web' ? 0 : undefined}
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
          contentContainerStyle={styles.content}
        >
          {/* A sheet that opens from a header or a bottom bar would inherit that bar's limit. */}
          <MaxFontScaleContext value={MAX_FONT_SCALES.content}>
            {children}
            <UnconfirmedWriteNotice />
          </MaxFontScaleContext>
        </ScrollView>
        {footer && (
          <Column gap="sm" style={styles.footer}>
            <MaxFontScaleContext value={MAX_FONT_SCALES.control}>{footer}</MaxFontScaleContext>
          </Column>
        )}
      </View>
    </Animated.View>
  );
}

export function Sheet(props: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <AppModal {...props}>
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, { paddingTop: insets.top + spacing.xxl }]}>
          {props.visible && <ToastHost />}
          <SheetPanel {...props} />
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={props.onClose}
            style={StyleSheet.absoluteFill}
          />
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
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
  fullHeight: { flexGrow: 1 },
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
