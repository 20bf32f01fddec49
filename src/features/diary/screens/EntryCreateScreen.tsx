import { useState, type ReactNode } from 'react';

import type { ScreenProps } from '../../../shared';
import { useAppStore } from '../../../store/StoreContext';
import { DraftConflict } from '../components/editor/DraftConflict';
import { NewEntryEditor } from '../components/editor/NewEntryEditor';

export function EntryCreateScreen({
  route,
}: ScreenProps<'EntryCreate'>): ReactNode {
  const storedDraft = useAppStore((state) => state.entryDraft);
  // Params ask for a particular new entry, and only one draft can be stored.
  const [conflictingDraft, setConflictingDraft] = useState(
    route.params === undefined ? null : storedDraft,
  );

  if (conflictingDraft !== null) {
    return (
      <DraftConflict
        draft={conflictingDraft}
        onDiscarded={() => setConflictingDraft(null)}
      />
    );
  }
  return <NewEntryEditor {...route.params} />;
}
