import type { ReactNode } from 'react';

import { listPlaces } from '../../../../db/queries/suggestions';
import { PLACE_MAX_LENGTH } from '../../../../domain/diary/entry';
import { AppTextInput, FormRow, useDisclosure } from '../../../../shared';
import { Suggestions } from './Suggestions';

interface PlaceFieldProps {
  place: string;
  onChange: (place: string) => void;
}

export function PlaceField({ place, onChange }: PlaceFieldProps): ReactNode {
  const suggestions = useDisclosure();

  function handleSelect(value: string): void {
    onChange(value);
    suggestions.close();
  }

  return (
    <FormRow icon="map-marker-outline">
      <AppTextInput
        label="Place"
        placeholder="Where were you?"
        value={place}
        maxLength={PLACE_MAX_LENGTH}
        onChangeText={onChange}
        onFocus={suggestions.open}
        onSubmitEditing={suggestions.close}
      />
      {suggestions.isOpen && (
        <Suggestions
          listValues={listPlaces}
          query={place}
          excludedValues={[place]}
          onSelect={handleSelect}
        />
      )}
    </FormRow>
  );
}
