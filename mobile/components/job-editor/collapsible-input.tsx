import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { InlineIcon } from '@/components/ui/app-icon';
import { AppText } from '@/components/ui/app-text';
import { CaretDownIcon } from '@/components/ui/icons';
import { Touchable } from '@/components/ui/touchable';
import { useFontScale } from '@/lib/theme/font-scale';
import { MIN_TOUCH_SIZE, spacing } from '@/lib/theme/metrics';
import { MAX_FONT_SCALES, textStyles } from '@/lib/theme/typography';

import { useInputStyles } from './input-styles';

const CHARACTERS_PER_LINE = 45;
/** The height of the button, below which collapsing saves no space. */
const BUTTON_LINE_COUNT = 2;

/** A measurement would arrive after the first frame, and the screen would jump. */
function estimateLineCount(text: string): number {
  return text.split('\n').reduce((sum, line) => sum + Math.max(1, Math.ceil(line.length / CHARACTERS_PER_LINE)), 0);
}

interface CollapsibleInputProps {
  text: string;
  lineCount: number;
  /** Once true, the input stays expanded: collapsing on blur would move the control that the user is tapping. */
  isActive: boolean;
  children: ReactNode;
}

/** Shows only the first `lineCount` lines of a long input, until the user edits it or asks for the rest. */
export function CollapsibleInput({ text, lineCount, isActive, children }: CollapsibleInputProps) {
  const inputStyles = useInputStyles();
  const fontScale = useFontScale(MAX_FONT_SCALES.control);
  const [isExpanded, setIsExpanded] = useState(false);
  if (isActive && !isExpanded) setIsExpanded(true);

  const maxHeight = spacing.md + lineCount * textStyles.control.lineHeight * fontScale;
  const isCollapsed = !isExpanded && estimateLineCount(text) > lineCount + BUTTON_LINE_COUNT;
  return (
    <View>
      {/* Flattening this view on expansion would move the native input, which loses its focus. */}
      <View collapsable={false} style={isCollapsed && { maxHeight, overflow: 'hidden' }}>
        {children}
      </View>
      {isCollapsed && (
        <Touchable onPress={() => setIsExpanded(true)} style={[inputStyles.box, styles.button]}>
          <AppText variant="label" color="primary">
            Show all
          </AppText>
          <InlineIcon icon={CaretDownIcon} size={14} color="primary" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Continues the outline of the clipped input.
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg - 1,
    borderTopWidth: 0,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
});
