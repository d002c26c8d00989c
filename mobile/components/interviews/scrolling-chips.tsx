import { useRef } from 'react';
import { View, type ScrollView } from 'react-native';

import { AppChip } from '@/components/ui/app-chip';
import { FieldFrame, type FieldFrameProps } from '@/components/ui/field-frame';
import { Row } from '@/components/ui/layout';
import { ScrollingRow } from '@/components/ui/scrolling-row';
import { useReducedMotion } from '@/lib/platform/interaction';

/** Shows the chips before the selected one too. */
const LEADING_WIDTH = 140;

interface ScrollingChipsProps<Value> extends Pick<FieldFrameProps, 'label' | 'errorText'> {
  role?: 'radio' | 'checkbox';
  values: Value[];
  selectedValues: Value[];
  formatValue(value: Value): string;
  onPress(value: Value): void;
}

/** A field whose many options each take one tap. It opens at its first selected option. */
export function ScrollingChips<Value extends string | number>({
  role = 'radio',
  values,
  selectedValues,
  formatValue,
  onPress,
  ...frameProps
}: ScrollingChipsProps<Value>) {
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const offsetsRef = useRef(new Map<Value, number>());
  const firstSelectedValue = values.find((value) => selectedValues.includes(value));

  function scrollToValue(value: Value, animated: boolean): void {
    scrollRef.current?.scrollTo({ x: Math.max((offsetsRef.current.get(value) ?? 0) - LEADING_WIDTH, 0), animated });
  }

  function recordOffset(value: Value, offset: number): void {
    const isFirstLayout = !offsetsRef.current.has(value);
    offsetsRef.current.set(value, offset);
    if (isFirstLayout && value === firstSelectedValue) scrollToValue(value, false);
  }

  // Also brings the next options within reach of a mouse, which cannot drag the row.
  function pressValue(value: Value): void {
    scrollToValue(value, !isMotionReduced);
    onPress(value);
  }

  return (
    <FieldFrame {...frameProps}>
      <ScrollingRow ref={scrollRef}>
        <Row role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={frameProps.label}>
          {values.map((value) => (
            <View key={value} onLayout={({ nativeEvent }) => recordOffset(value, nativeEvent.layout.x)}>
              <AppChip
                role={role}
                label={formatValue(value)}
                selected={selectedValues.includes(value)}
                onPress={() => pressValue(value)}
              />
            </View>
          ))}
        </Row>
      </ScrollingRow>
    </FieldFrame>
  );
}
