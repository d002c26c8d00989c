import { formatInteger } from '@hirebell/contracts/text';
import { View } from 'react-native';

import { createStylesHook } from '@/lib/theme/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/lib/theme/metrics';
import { MAX_FONT_SCALES } from '@/lib/theme/typography';

import { AppText } from './app-text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  segments: { value: Value; label: string; count?: number }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(segment.value)}
            style={styles.touchTarget}
          >
            {/* Android omits a view without a background, and drops its border radius when it gains one. */}
            <View collapsable={false} style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="label"
                align="center"
                maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
              >
                {segment.count ? `${segment.label} (${formatInteger(segment.count)})` : segment.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { flexDirection: 'row', borderRadius: radii.button, backgroundColor: colors.surfaceVariant },
  touchTarget: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: spacing.xs, borderRadius: radii.button },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 2, borderRadius: radii.input },
  selectedSegment: { backgroundColor: colors.surfaceSelected },
}));
