import { useState, type ReactNode } from 'react';
import * as v from 'valibot';

import { toggleItem } from '../../../domain/collections/arrays';
import { sanitizeText } from '../../../domain/text/sanitizeText';
import {
  getPantryShelf,
  itemNamesSchema,
  PANTRY_NAME_MAX_LENGTH,
  pantryShelfSchema,
  type PantryShelf,
} from '../../../domain/training/pantryShelf';
import { formatShelfReadiness } from '../../../domain/training/trainingFormat';
import { validateRecord } from '../../../domain/validation/validateRecord';
import {
  EditorScreen,
  FormField,
  TitleField,
  type ScreenProps,
} from '../../../shared';
import { useAppStore } from '../../../store/StoreContext';
import { ItemSlots } from '../components/pantry/ItemSlots';
import { ItemSuggestions } from '../components/pantry/ItemSuggestions';
import { NewItemField } from '../components/pantry/NewItemField';

interface VisibleErrors {
  name?: string;
  newItem?: string;
  suggestion?: string;
}

export function PantryShelfEditorScreen({
  route,
  navigation,
}: ScreenProps<'PantryShelfEditor'>): ReactNode {
  const storedShelves = useAppStore((state) => state.pantryShelves);
  const savePantryShelf = useAppStore((state) => state.savePantryShelf);
  const [initialShelf] = useState(() =>
    getPantryShelf(storedShelves, route.params.shelfId),
  );
  const [shelf, setShelf] = useState(initialShelf);
  const [newItem, setNewItem] = useState('');
  const [errors, setErrors] = useState<VisibleErrors>({});

  // An item that is typed but not yet added is included on Save.
  const editedShelf =
    sanitizeText(newItem) === ''
      ? shelf
      : { ...shelf, items: [...shelf.items, newItem] };
  const { record, fieldErrors } = validateRecord(
    pantryShelfSchema,
    editedShelf,
  );

  function updateShelf(changes: Partial<PantryShelf>): void {
    setShelf({ ...shelf, ...changes });
    setErrors({});
  }

  function updateNewItem(text: string): void {
    setNewItem(text);
    setErrors({});
  }

  function addItem(itemName: string, source: 'newItem' | 'suggestion'): void {
    const result = v.safeParse(itemNamesSchema, [...shelf.items, itemName]);
    if (!result.success) {
      setErrors({ [source]: result.issues[0].message });
      return;
    }
    updateShelf({ items: result.output });
    if (source === 'newItem') {
      setNewItem('');
    }
  }

  return (
    <EditorScreen
      title={`Shelf ${shelf.id}`}
      record={record}
      isDirty={JSON.stringify(editedShelf) !== JSON.stringify(initialShelf)}
      onInvalid={() =>
        setErrors({ name: fieldErrors.name, newItem: fieldErrors.items })
      }
      onSave={savePantryShelf}
      onSaved={() => navigation.goBack()}
    >
      <TitleField
        label="Shelf name"
        value={shelf.name}
        maxLength={PANTRY_NAME_MAX_LENGTH}
        errorMessage={errors.name}
        onChangeText={(name) => updateShelf({ name })}
      />
      <FormField label={formatShelfReadiness(shelf)}>
        <ItemSlots
          items={shelf.items}
          onRemove={(item) =>
            updateShelf({ items: toggleItem(shelf.items, item) })
          }
        />
      </FormField>
      <NewItemField
        value={newItem}
        errorMessage={errors.newItem}
        onChangeText={updateNewItem}
        onSubmit={() => addItem(newItem, 'newItem')}
      />
      <ItemSuggestions
        shelf={shelf}
        errorMessage={errors.suggestion}
        onAdd={(item) => addItem(item, 'suggestion')}
      />
    </EditorScreen>
  );
}
