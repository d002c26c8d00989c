import { useState } from 'react';

import { DotsThreeIcon } from './icons';
import { ListRow } from './list-row';

const COLLAPSED_ROW_COUNT = 3;

/** Limits a ListGroup to its first items. `expansionRow` reveals the others, and never replaces a single item. */
export function useCollapsedRows<Item>(items: Item[]) {
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenCount = items.length - COLLAPSED_ROW_COUNT;
  if (isExpanded || hiddenCount <= 1) return { visibleItems: items, expansionRow: null };

  return {
    visibleItems: items.slice(0, COLLAPSED_ROW_COUNT),
    expansionRow: (
      <ListRow
        icon={DotsThreeIcon}
        tone="neutral"
        label={`${hiddenCount} more`}
        actionLabel="Show"
        onPress={() => setIsExpanded(true)}
      />
    ),
  };
}
