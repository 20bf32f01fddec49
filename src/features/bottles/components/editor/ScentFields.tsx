import type { ReactNode } from 'react';

import {
  REVIEW_LINE_MAX_LENGTH,
  SEASONS,
  type Bottle,
} from '../../../../domain/bottles/bottle';
import { toggleItem } from '../../../../domain/collections/arrays';
import { capitalizeText } from '../../../../domain/text/textFormat';
import {
  AppChip,
  ChipGroup,
  FormField,
  NotesField,
  QuoteField,
} from '../../../../shared';
import { REVIEW_LINES } from '../reviewLines';
import { TrailField } from './TrailField';

interface ScentFieldsProps {
  draft: Bottle;
  onChange: (changes: Partial<Bottle>) => void;
}

export function ScentFields({ draft, onChange }: ScentFieldsProps): ReactNode {
  return (
    <>
      <NotesField
        cardIds={draft.noteIds}
        onChange={(noteIds) => onChange({ noteIds })}
      />
      <FormField label="Seasons">
        <ChipGroup>
          {SEASONS.map((season) => (
            <AppChip
              key={season}
              label={capitalizeText(season)}
              isSelected={draft.seasons.includes(season)}
              onPress={() =>
                onChange({ seasons: toggleItem(draft.seasons, season) })
              }
            />
          ))}
        </ChipGroup>
      </FormField>
      <TrailField
        trail={draft.trail}
        onChange={(trail) => onChange({ trail })}
      />
      {REVIEW_LINES.map(({ fieldName, label, placeholder }) => (
        <QuoteField
          key={fieldName}
          label={label}
          prompt={label}
          placeholder={placeholder}
          value={draft[fieldName]}
          maxLength={REVIEW_LINE_MAX_LENGTH}
          onChangeText={(text) => onChange({ [fieldName]: text })}
        />
      ))}
    </>
  );
}
