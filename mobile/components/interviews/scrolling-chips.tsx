import { useRef } from 'react';
import { View, type ScrollView } from 'react-native';

import { AppChip } from '@/components/ui/app-chip';
import { FieldFrame, type FieldFrameProps } from '@/components/ui/field-frame';
import { Row } from '@/components/ui/layout';
import { ScrollingRow } from '@/components/ui/scrolling-row';
import { useStableCallback } from '@/hooks/use-stable-callback';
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

interface OptionChipProps<Value> {
  role: 'radio' | 'checkbox';
  value: Value;
  label: string;
  selected: boolean;
  onOffset(value: Value, offset: number): void;
  onPress(value: Value): void;
}

/** A sheet has over a hundred. With stable callbacks, the compiler reuses all but those whose selection changes. */
function OptionChip<Value>({ role, value, label, selected, onOffset, onPress }: OptionChipProps<Value>) {
  return (
    <View onLayout={({ nativeEvent }) => onOffset(value, nativeEvent.layout.x)}>
      <AppChip role={role} label={label} selected={selected} onPress={() => onPress(value)} />
    </View>
  );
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

  const recordOffset = useStableCallback((value: Value, offset: number) => {
    const isFirstLayout = !offsetsRef.current.has(value);
    offsetsRef.current.set(value, offset);
    if (isFirstLayout && value === firstSelectedValue) scrollToValue(value, false);
  });

  // Also brings the next options within reach of a mouse, which cannot drag the row.
  const pressValue = useStableCallback((value: Value) => {
    scrollToValue(value, !isMotionReduced);
    onPress(value);
  });

  return (
    <FieldFrame {...frameProps}>
      <ScrollingRow ref={scrollRef}>
        <Row role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={frameProps.label}>
          {values.map((value) => (
            <OptionChip
              key={value}
              {...{ role, value }}
              label={formatValue(value)}
              selected={selectedValues.includes(value)}
              onOffset={recordOffset}
              onPress={pressValue}
            />
          ))}
        </Row>
      </ScrollingRow>
    </FieldFrame>
  );
}
