import type { ReactNode } from 'react';

import {
  ANCHOR_MAX_LENGTH,
  SUBJECT_MAX_LENGTH,
} from '../../../../domain/diary/entry';
import type { EntryDraft } from '../../../../domain/diary/entryDraft';
import type { FieldErrors } from '../../../../domain/validation/validateRecord';
import {
  getEmotionAccent,
  NotesField,
  QuoteField,
  RowGroup,
  TitleField,
} from '../../../../shared';
import { BottleField } from '../../../bottles';
import { DateTimeField } from './DateTimeField';
import { EmotionField } from './EmotionField';
import { PeopleField } from './PeopleField';
import { PlaceField } from './PlaceField';

interface EntryFieldsProps {
  draft: EntryDraft;
  fieldErrors: FieldErrors;
  opensDatePicker: boolean;
  onChange: (changes: Partial<EntryDraft>) => void;
}

export function EntryFields({
  draft,
  fieldErrors,
  opensDatePicker,
  onChange,
}: EntryFieldsProps): ReactNode {
  return (
    <>
      <TitleField
        label="What did you smell?"
        placeholder="Rain on a warm street"
        value={draft.subject}
        maxLength={SUBJECT_MAX_LENGTH}
        errorMessage={fieldErrors.subject}
        autoFocus={draft.subject === '' && !opensDatePicker}
        onChangeText={(subject) => onChange({ subject })}
      />
      <NotesField
        cardIds={draft.tagIds}
        onChange={(tagIds) => onChange({ tagIds })}
      />
      <EmotionField
        emotion={draft.emotion}
        intensity={draft.intensity}
        onChange={onChange}
      />
      <RowGroup>
        <PlaceField
          place={draft.place}
          onChange={(place) => onChange({ place })}
        />
        <PeopleField
          people={draft.people}
          pendingPerson={draft.pendingPerson}
          onChange={onChange}
        />
        <BottleField
          bottleId={draft.bottleId}
          onChange={(bottleId) => onChange({ bottleId })}
        />
        <DateTimeField
          occurredAt={draft.occurredAt}
          opensDatePicker={opensDatePicker}
          onChange={(occurredAt) => onChange({ occurredAt })}
        />
      </RowGroup>
      <QuoteField
        label="Anchor"
        prompt="It smelled like ___, but ___."
        placeholder="One line of comparison"
        value={draft.anchor}
        maxLength={ANCHOR_MAX_LENGTH}
        accentColor={getEmotionAccent(draft.emotion)}
        onChangeText={(anchor) => onChange({ anchor })}
      />
    </>
  );
}
