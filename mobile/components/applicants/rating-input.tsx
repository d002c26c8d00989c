import { MAX_STARS } from '@hirebell/contracts/applicants';
import { formatCount } from '@hirebell/contracts/text';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/ui/app-icon';
import { StarIcon } from '@/components/ui/icons';
import { Touchable } from '@/components/ui/touchable';
import { playSelectionHaptic } from '@/lib/platform/haptics';
import { MIN_TOUCH_SIZE, radii } from '@/lib/theme/metrics';

const STAR_VALUES = Array.from({ length: MAX_STARS }, (_, index) => index + 1);

/** Pressing the current rating again removes it. */
export function RatingInput({ value, onChange }: { value: number | null; onChange(stars: number | null): void }) {
  return (
    <View role="radiogroup" aria-label="Your rating" style={styles.group}>
      {STAR_VALUES.map((stars) => {
        const isFilled = stars <= (value ?? 0);
        return (
          <Touchable
            key={stars}
            role="radio"
            aria-label={formatCount(stars, 'star')}
            aria-checked={stars === value}
            onPress={() => {
              playSelectionHaptic();
              onChange(stars === value ? null : stars);
            }}
            style={styles.star}
          >
            <AppIcon
              icon={StarIcon}
              size={28}
              color={isFilled ? 'star' : 'outline'}
              weight={isFilled ? 'fill' : 'regular'}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row' },
  star: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
