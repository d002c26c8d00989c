import { formatCompanyLocation } from '@hirebell/contracts/companies';
import { formatJobLocation } from '@hirebell/contracts/jobs';
import { getBoardLocality, isRemoteLocation, type Locality } from '@hirebell/contracts/location';
import { normalizeSearchText } from '@hirebell/contracts/text';
import { useController } from 'react-hook-form';

import { BoardCity } from '@/components/jobs/board-city';
import { ChoiceRow } from '@/components/ui/choice-row';
import { CopyIcon, GlobeIcon, MapPinIcon } from '@/components/ui/icons';
import { Column } from '@/components/ui/layout';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { useResolvedLocation } from '@/hooks/use-resolved-location';

import { AutoHeightField } from './auto-height-field';
import { LocationChoices } from './location-choices';
import { LocationSuggestions } from './location-suggestions';
import { SheetRow, type FormRowProps } from './sheet-row';

/** Names the boards' city when the typed location does not show it. */
function formatCityNote(location: string, locality: Locality | undefined, isAmbiguous: boolean): string {
  if (!locality) return '';
  if (isAmbiguous) return ` · In ${formatCompanyLocation(locality)}? Tap to check`;
  if (locality.city === '') return ' · No city for boards';
  return normalizeSearchText(location).includes(normalizeSearchText(locality.city))
    ? ''
    : ` · Listed in ${locality.city}`;
}

export function LocationRow({ control, onCopy, ...sheetState }: FormRowProps & { onCopy?(): void }) {
  const {
    field: { value: location, onChange: setLocation },
    fieldState,
  } = useController({ control, name: 'location' });
  const { value: isTownConfirmed, onChange: setIsTownConfirmed } = useController({
    control,
    name: 'isTownConfirmed',
  }).field;
  const { value: remote, onChange: setRemote } = useController({ control, name: 'remote' }).field;
  const isEmpty = location.trim() === '';
  const latestResult = useResolvedLocation(location);
  const resolved = isEmpty ? undefined : latestResult;
  const locality = resolved && getBoardLocality(resolved, isTownConfirmed);
  const choices = resolved && !isTownConfirmed ? resolved.choices : [];
  const errorText = fieldState.error?.message;

  function changeLocation(text: string, isConfirmed = false): void {
    setLocation(text);
    setIsTownConfirmed(isConfirmed);
    if (isRemoteLocation(text) !== isRemoteLocation(location)) setRemote(isRemoteLocation(text));
  }

  function selectLocation(text: string, isConfirmed?: boolean): void {
    changeLocation(text, isConfirmed);
    sheetState.onClose();
  }

  const header = (
    <Column gap="sm">
      <AutoHeightField
        hideLabel
        label="City or address"
        placeholder="City, ZIP code or address"
        autoCapitalize="words"
        autoFocus={isEmpty}
        value={location}
        errorText={errorText}
        helperText={locality ? undefined : 'Boards will list it in the city you name.'}
        onChangeText={changeLocation}
      />
      {locality && <BoardCity locality={locality} />}
    </Column>
  );

  return (
    <SheetRow
      {...{ ...sheetState, isEmpty, errorText, header }}
      icon={MapPinIcon}
      label="Location"
      summary={formatJobLocation({ location, remote }) + formatCityNote(location, locality, choices.length > 0)}
    >
      {choices.length > 0 && <LocationChoices choices={choices} onSelect={selectLocation} />}
      <LocationSuggestions
        location={location}
        excludedLabels={choices.map((choice) => choice.location)}
        onSelect={({ label, isTownConfirmed }) => selectLocation(label, isTownConfirmed)}
      />
      <ListGroup inSheet>
        {resolved?.unlistedTown && (
          <ChoiceRow
            role="checkbox"
            icon={MapPinIcon}
            label={`Use “${resolved.unlistedTown.city}” as the town`}
            description="It isn’t in our list, so check the spelling."
            checked={isTownConfirmed}
            onPress={() => setIsTownConfirmed(!isTownConfirmed)}
          />
        )}
        <SwitchRow
          icon={GlobeIcon}
          label="Remote"
          description="The job can be done from home"
          checked={remote}
          onChange={setRemote}
        />
        {onCopy && !isEmpty && (
          <ListRow
            icon={CopyIcon}
            label="Post at another location"
            description="Copies this ad into a second draft"
            onPress={onCopy}
          />
        )}
      </ListGroup>
    </SheetRow>
  );
}
