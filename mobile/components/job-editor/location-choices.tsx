import { formatCompanyLocation } from '@hirebell/contracts/companies';
import type { LocationChoice } from '@hirebell/contracts/location';

import { BuildingsIcon } from '@/components/ui/icons';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';

interface LocationChoicesProps {
  choices: LocationChoice[];
  onSelect(location: string): void;
}

/** The cities that an ambiguous location can mean. The first applies unless the user picks the other. */
export function LocationChoices({ choices, onSelect }: LocationChoicesProps) {
  return (
    <ListGroup inSheet caption="Which city is this in?">
      {choices.map((choice) => (
        <ListRow
          key={choice.location}
          icon={BuildingsIcon}
          label={formatCompanyLocation(choice)}
          trailing={false}
          onPress={() => onSelect(choice.location)}
        />
      ))}
    </ListGroup>
  );
}
