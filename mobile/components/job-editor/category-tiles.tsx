import { TEMPLATE_CATEGORIES, type TemplateCategoryName } from '@hirebell/contracts/templates/catalog';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconTile } from '@/components/ui/icon-tile';
import { Touchable } from '@/components/ui/touchable';
import { createStylesHook } from '@/lib/theme/colors';
import { radii, spacing } from '@/lib/theme/metrics';

import { CATEGORY_APPEARANCE } from './category-appearance';

interface CategoryTilesProps {
  value: TemplateCategoryName | undefined;
  /** Pressing the selected tile clears the selection. */
  onChange(value: TemplateCategoryName | undefined): void;
}

export function CategoryTiles({ value, onChange }: CategoryTilesProps) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Category" style={styles.grid}>
      {TEMPLATE_CATEGORIES.map(({ name }) => (
        <Touchable
          key={name}
          role="radio"
          aria-checked={name === value}
          onPress={() => onChange(name === value ? undefined : name)}
          style={[styles.tile, name === value && styles.selectedTile]}
        >
          <IconTile standalone {...CATEGORY_APPEARANCE[name]} size={44} />
          <AppText
            variant="metadata"
            color={name === value ? 'primary' : 'onSurfaceVariant'}
            maxFontSizeMultiplier={1.2}
          >
            {name}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  tile: {
    width: '25%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.surface,
  },
  selectedTile: { borderColor: colors.primary },
}));
