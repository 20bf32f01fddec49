import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';

import { removeDuplicates } from '../../../domain/collections/arrays';
import {
  createEmptyDraft,
  isDraftEmpty,
  type EntryDraft,
} from '../../../domain/diary/entryDraft';
import { getCurrentTimestamp } from '../../../services/clock';
import type { ScreenProps } from '../../../shared';
import { useAppStore, useDependencies } from '../../../store/StoreContext';
import { EntryEditor } from '../components/editor/EntryEditor';

/** Continues the stored draft if there is one, and stores every change to it. */
export function EntryCreateScreen({
  route,
}: ScreenProps<'EntryCreate'>): ReactNode {
  const { tagId, opensDatePicker = false } = route.params ?? {};
  const { clock } = useDependencies();
  const storedDraft = useAppStore((state) => state.entryDraft);
  const saveEntryDraft = useAppStore((state) => state.saveEntryDraft);
  const deleteEntryDraft = useAppStore((state) => state.deleteEntryDraft);
  const [hasUserInput, setHasUserInput] = useState(storedDraft !== null);
  const [hasAutosaveFailed, setHasAutosaveFailed] = useState(false);
  const [draft, setDraft] = useState(() => {
    const baseDraft =
      storedDraft ?? createEmptyDraft(randomUUID(), getCurrentTimestamp(clock));
    return tagId === undefined
      ? baseDraft
      : {
          ...baseDraft,
          tagIds: removeDuplicates([...baseDraft.tagIds, tagId]),
        };
  });

  function handleChange(nextDraft: EntryDraft): void {
    setDraft(nextDraft);
    setHasUserInput(true);
    const write = isDraftEmpty(nextDraft)
      ? deleteEntryDraft()
      : saveEntryDraft(nextDraft);
    write.then(
      () => setHasAutosaveFailed(false),
      () => setHasAutosaveFailed(true),
    );
  }

  return (
    <EntryEditor
      title="New smell"
      draft={draft}
      isDirty={hasUserInput && !isDraftEmpty(draft)}
      opensDatePicker={opensDatePicker}
      hasAutosaveFailed={hasAutosaveFailed}
      onChange={handleChange}
      onDiscard={deleteEntryDraft}
    />
  );
}
