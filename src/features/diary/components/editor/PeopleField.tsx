import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { listPeople } from '../../../../db/queries/suggestions';
import { toggleItem } from '../../../../domain/collections/arrays';
import { PERSON_MAX_LENGTH } from '../../../../domain/diary/entry';
import {
  addPerson,
  type EntryDraft,
} from '../../../../domain/diary/entryDraft';
import {
  AppChip,
  AppTextInput,
  ChipGroup,
  FormRow,
  useDisclosure,
} from '../../../../shared';
import { SPACING } from '../../../../theme';
import { Suggestions } from './Suggestions';

type PeopleValue = Pick<EntryDraft, 'people' | 'pendingPerson'>;

interface PeopleFieldProps extends PeopleValue {
  onChange: (changes: Partial<PeopleValue>) => void;
}

export function PeopleField({
  people,
  pendingPerson,
  onChange,
}: PeopleFieldProps): ReactNode {
  const suggestions = useDisclosure();

  function confirmPerson(name: string): void {
    onChange({ people: addPerson(people, name), pendingPerson: '' });
  }

  return (
    <FormRow icon="account-multiple-outline">
      <ChipGroup style={people.length > 1 && styles.wrappingGroup}>
        {people.map((person, index) => (
          <AppChip
            key={index}
            label={person}
            isRemovable
            onPress={() => onChange({ people: toggleItem(people, person) })}
          />
        ))}
        <AppTextInput
          label="People"
          placeholder={people.length === 0 ? 'Who was there?' : 'Add someone'}
          value={pendingPerson}
          maxLength={PERSON_MAX_LENGTH}
          autoCapitalize="words"
          submitBehavior={pendingPerson === '' ? 'blurAndSubmit' : 'submit'}
          onChangeText={(text) => onChange({ pendingPerson: text })}
          onSubmitEditing={() => confirmPerson(pendingPerson)}
          onFocus={suggestions.open}
          style={styles.input}
        />
      </ChipGroup>
      {suggestions.isOpen && (
        <Suggestions
          listValues={listPeople}
          query={pendingPerson}
          excludedValues={people}
          onSelect={confirmPerson}
        />
      )}
    </FormRow>
  );
}

const styles = StyleSheet.create({
  wrappingGroup: { paddingTop: SPACING.xs, rowGap: SPACING.xs },
  input: { flexBasis: 110, flexGrow: 1 },
});
