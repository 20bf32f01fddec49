import { useRef, type ReactNode } from 'react';

import { formatShortDate } from '../../../../domain/calendar/dateFormat';
import { getLocalDate } from '../../../../domain/calendar/timestamp';
import { entrySchema, type Entry } from '../../../../domain/diary/entry';
import {
  toEntryInput,
  type EntryDraft,
} from '../../../../domain/diary/entryDraft';
import {
  getCurrentDate,
  getCurrentTimestamp,
} from '../../../../services/clock';
import {
  EditorScreen,
  FieldError,
  useAppNavigation,
  useRecordValidation,
  type DeleteOptions,
} from '../../../../shared';
import { useAppStore, useDependencies } from '../../../../store/StoreContext';
import { EntryFields } from './EntryFields';

interface EntryEditorProps {
  title: string;
  draft: EntryDraft;
  isDirty: boolean;
  opensDatePicker?: boolean;
  /** Undefined when the draft is not autosaved. */
  autosaveStatus?: 'saved' | 'failed';
  deleteOptions?: DeleteOptions;
  onChange: (draft: EntryDraft) => void;
  onDiscard?: () => Promise<void>;
}

export function EntryEditor({
  title,
  draft,
  isDirty,
  opensDatePicker = false,
  autosaveStatus,
  deleteOptions,
  onChange,
  onDiscard,
}: EntryEditorProps): ReactNode {
  const navigation = useAppNavigation();
  const { clock } = useDependencies();
  const saveEntry = useAppStore((state) => state.saveEntry);
  const showSnackbar = useAppStore((state) => state.showSnackbar);
  const { record, fieldErrors, showErrors } = useRecordValidation(
    entrySchema,
    toEntryInput(draft),
  );
  // Closing the keyboard can commit an autocorrection after Save, which would store the draft again.
  const isSubmittedRef = useRef(false);

  function handleChange(changes: Partial<EntryDraft>): void {
    if (!isSubmittedRef.current) {
      onChange({ ...draft, ...changes });
    }
  }

  function handleSave(entry: Entry): Promise<void> {
    isSubmittedRef.current = true;
    return saveEntry({ ...entry, updatedAt: getCurrentTimestamp(clock) }).catch(
      (error: unknown) => {
        isSubmittedRef.current = false;
        throw error;
      },
    );
  }

  function handleSaved(entry: Entry): void {
    const entryDate = getLocalDate(entry.occurredAt);
    const isDatedToday = entryDate === getCurrentDate(clock);
    navigation.popTo('Tabs', {
      screen: 'EntryList',
      params: { scrollsToTop: isDatedToday },
    });
    if (!isDatedToday) {
      showSnackbar(`Saved to ${formatShortDate(entryDate)}`, {
        label: 'View',
        onPress: () =>
          navigation.navigate('EntryDetail', { entryId: entry.id }),
      });
    }
  }

  return (
    <EditorScreen
      title={title}
      record={record}
      isDirty={isDirty}
      onInvalid={showErrors}
      onSave={handleSave}
      onSaved={handleSaved}
      onDiscard={onDiscard}
      isAutosaved={autosaveStatus === 'saved'}
      deleteOptions={deleteOptions}
    >
      {autosaveStatus === 'failed' && (
        <FieldError message="This draft is not being kept as you type. The phone may be full." />
      )}
      <EntryFields
        draft={draft}
        fieldErrors={fieldErrors}
        opensDatePicker={opensDatePicker}
        onChange={handleChange}
      />
    </EditorScreen>
  );
}
