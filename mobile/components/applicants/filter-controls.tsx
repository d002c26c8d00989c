import { useState } from 'react';

import { AppButton } from '@/components/ui/app-button';
import { AppIcon } from '@/components/ui/app-icon';
import { AppText } from '@/components/ui/app-text';
import { SlidersHorizontalIcon } from '@/components/ui/icons';
import { flexStyles, Row } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/touchable';
import { createStylesHook } from '@/lib/theme/colors';
import { CONTROL_HEIGHT, radii, spacing } from '@/lib/theme/metrics';

import { listCriteriaLabels } from './criteria-labels';
import { FilterSheet, type FilterProps } from './filter-sheet';

export function FilterButton(props: FilterProps) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const isActive = listCriteriaLabels(props.criteria, props.counts).length > 0;
  return (
    <>
      <Touchable
        aria-label="Filter and sort"
        onPress={() => setIsOpen(true)}
        style={[styles.button, isActive && styles.activeButton]}
      >
        <AppIcon icon={SlidersHorizontalIcon} size={22} color={isActive ? 'onPrimary' : 'onSurface'} />
      </Touchable>
      <FilterSheet {...props} visible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

/** Names the active filters above the list, so that nobody seems to be missing from it. */
export function FilterSummary({ criteria, counts, onReset }: FilterProps) {
  const styles = useStyles();
  const labels = listCriteriaLabels(criteria, counts);
  if (labels.length === 0) return null;
  return (
    <Row style={styles.summary}>
      <AppText variant="label" color="onSurfaceVariant" style={flexStyles.fill}>
        {labels.join(' · ')}
      </AppText>
      <AppButton compact variant="text" label="Reset" aria-label="Reset filters" onPress={onReset} />
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.surfaceVariant,
  },
  activeButton: { backgroundColor: colors.primary },
  summary: { marginTop: -spacing.md, marginBottom: spacing.xs },
}));
