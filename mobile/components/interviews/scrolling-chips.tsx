import { useRef } from 'react';
import { View, type ScrollView } from 'react-native';

import { AppChip } from '@/components/ui/app-chip';
import { FieldFrame, type FieldFrameProps } from '@/components/ui/field-frame';
import { Row } from '@/components/ui/layout';
import { ScrollingRow } from '@/components/ui/scrolling-row';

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
  const scrollRef = useRef<ScrollView>(null);
  const initialValueRef = useRef(values.find((value) => selectedValues.includes(value)));

  function scrollToInitialValue(value: Value, offset: number): void {
    if (value !== initialValueRef.current) return;
    initialValueRef.current = undefined;
    scrollRef.current?.scrollTo({ x: Math.max(offset - LEADING_WIDTH, 0), animated: false });
  }

  return (
    <FieldFrame {...frameProps}>
      <ScrollingRow ref={scrollRef}>
        <Row role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={frameProps.label}>
          {values.map((value) => (
            <View key={value} onLayout={({ nativeEvent }) => scrollToInitialValue(value, nativeEvent.layout.x)}>
              <AppChip
                role={role}
                label={formatValue(value)}
                selected={selectedValues.includes(value)}
                onPress={() => onPress(value)}
              />
            </View>
          ))}
        </Row>
      </ScrollingRow>
    </FieldFrame>
  );
}
