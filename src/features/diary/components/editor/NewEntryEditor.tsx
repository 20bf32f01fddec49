import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';

import { addYears } from '../../../../domain/calendar/calendarDate';
import {
  getLocalDate,
  getLocalTime,
} from '../../../../domain/calendar/timestamp';
import { replaceLocalDateTime } from '../../../../domain/calendar/timeZone';
import {
  createEmptyDraft,
  isDraftEmpty,
  type EntryDraft,
} from '../../../../domain/diary/entryDraft';
import { getCurrentTimestamp, type Clock } from '../../../../services/clock';
import { useAppStore, useDependencies } from '../../../../store/StoreContext';
import { EntryEditor } from './EntryEditor';

/** Returns an empty draft dated now or, when isBackdated, one year ago. */
function createNewDraft(clock: Clock, isBackdated: boolean): EntryDraft {
  const now = getCurrentTimestamp(clock);
  const draft = createEmptyDraft(randomUUID(), now);
  if (!isBackdated) {
    return draft;
  }
  const target = {
    date: addYears(getLocalDate(now), -1),
    time: getLocalTime(now),
  };
  return {
    ...draft,
    occurredAt: replaceLocalDateTime(now, target, clock.getTimeZone()),
  };
}

interface NewEntryEditorProps {
  tagId?: string;
  isBackdated?: boolean;
}

/** Continues the stored draft if there is one, and stores every change to it. */
export function NewEntryEditor({
  tagId,
  isBackdated = false,
}: NewEntryEditorProps): ReactNode {
  const { clock } = useDependencies();
  const storedDraft = useAppStore((state) => state.entryDraft);
  const saveEntryDraft = useAppStore((state) => state.saveEntryDraft);
  const deleteEntryDraft = useAppStore((state) => state.deleteEntryDraft);
  const [hasUserInput, setHasUserInput] = useState(storedDraft !== null);
  const [autosaveStatus, setAutosaveStatus] = useState<'saved' | 'failed'>(
    'saved',
  );
  const [draft, setDraft] = useState(
    () =>
      storedDraft ?? {
        ...createNewDraft(clock, isBackdated),
        tagIds: tagId === undefined ? [] : [tagId],
      },
  );

  function handleChange(nextDraft: EntryDraft): void {
    setDraft(nextDraft);
    setHasUserInput(true);
    const write = isDraftEmpty(nextDraft)
      ? deleteEntryDraft()
      : saveEntryDraft(nextDraft);
    write.then(
      () => setAutosaveStatus('saved'),
      () => setAutosaveStatus('failed'),
    );
  }

  return (
    <EntryEditor
      title="New smell"
      draft={draft}
      isDirty={hasUserInput && !isDraftEmpty(draft)}
      opensDatePicker={isBackdated}
      autosaveStatus={autosaveStatus}
      onChange={handleChange}
      onDiscard={deleteEntryDraft}
    />
  );
}
