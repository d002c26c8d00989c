import type { LocationSuggestion } from '@hirebell/contracts/location';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { BuildingsIcon, ClockCounterClockwiseIcon } from '@/components/ui/icons';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { createLocationSuggestionsQuery } from '@/lib/api/locations';

interface LocationSuggestionsProps {
  location: string;
  /** Locations that the sheet already offers. */
  excludedLabels: string[];
  onSelect(suggestion: LocationSuggestion): void;
}

/** Lists the company's earlier locations and, once the user types, the matching cities. */
export function LocationSuggestions({ location, excludedLabels, onSelect }: LocationSuggestionsProps) {
  const [initialLocation] = useState(location);
  const text = useDebouncedValue(location === initialLocation ? '' : location);
  const { data } = useQuery({ ...createLocationSuggestionsQuery(text), placeholderData: keepPreviousData });
  const suggestions =
    data?.items.filter(({ label }) => (text !== '' || label !== location) && !excludedLabels.includes(label)) ?? [];

  return (
    suggestions.length > 0 && (
      <ListGroup inSheet>
        {suggestions.map((suggestion) => (
          <ListRow
            key={suggestion.label}
            icon={suggestion.isEarlierLocation ? ClockCounterClockwiseIcon : BuildingsIcon}
            tone="neutral"
            label={suggestion.label}
            description={suggestion.isEarlierLocation ? 'Used before' : undefined}
            trailing={false}
            onPress={() => onSelect(suggestion)}
          />
        ))}
      </ListGroup>
    )
  );
}
