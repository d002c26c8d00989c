import { useState, type ReactNode } from 'react';
import { Animated, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFocusedInputScroll } from '@/hooks/use-focused-input-scroll';
import { DragArea, GestureRoot, KeyboardAvoidingView } from '@/lib/platform/interaction';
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
const RETURN_DURATION_MS = 300;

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
  const [offset] = useState(() => new Animated.Value(0));
  return {
    style: { transform: [{ translateY: offset }] },
    onDrag: (distance: number) => offset.setValue(Math.max(0, distance)),
    onDragEnd(distance: number, velocity: number) {
      const shouldClose = distance > CLOSE_DISTANCE || velocity > CLOSE_VELOCITY;
      if (shouldClose) onClose();
      // `onClose` may keep the sheet open, so it returns once a closing sheet would have faded.
      const delay = shouldClose ? FADE_DURATION_MS : 0;
      Animated.timing(offset, {
        toValue: 0,
        duration: RETURN_DURATION_MS,
        delay,
        useNativeDriver: Platform.OS !== 'web',
      }).start();
    },
  };
}

function SheetPanel({ title, onClose, floating, header, footer, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const drag = useDragToClose(onClose);
  const { scrollRef, contentRef, revealFocusedInput } = useFocusedInputScroll();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = viewportHeight > 0 && contentHeight > viewportHeight + 1;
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
        <DragArea onDrag={drag.onDrag} onDragEnd={drag.onDragEnd}>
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
        </DragArea>
        {header && <View style={styles.header}>{header}</View>}
        <ScrollView
          ref={scrollRef}
          // Lets a keyboard user scroll content that has no control.
          tabIndex={Platform.OS === 'web' ? 0 : undefined}
          keyboardShouldPersistTaps="handled"
          style={[styles.scrollView, heightStyle]}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
          onLayout={(event) => {
            setViewportHeight(event.nativeEvent.layout.height);
            revealFocusedInput(event);
          }}
        >
          <View
            ref={contentRef}
            collapsable={false}
            style={[styles.content, Boolean(footer) && styles.contentAboveFooter]}
          >
            {/* A sheet that opens from a header or a bottom bar would inherit that bar's limit. */}
            <MaxFontScaleContext value={MAX_FONT_SCALES.content}>
              {children}
              <UnconfirmedWriteNotice />
            </MaxFontScaleContext>
          </View>
        </ScrollView>
        {footer && (
          <Column gap="sm" style={[styles.footer, isOverflowing && styles.separatedFooter]}>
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
      <GestureRoot>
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
      </GestureRoot>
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
  contentAboveFooter: { paddingBottom: spacing.sm },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.surface },
  // Shows that the content continues behind the footer.
  separatedFooter: { borderTopColor: colors.outlineVariant },
}));
