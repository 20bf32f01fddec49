import { useState, type ReactNode } from 'react';

import type { Entry } from '../../../domain/diary/entry';
import type { EntryDraft } from '../../../domain/diary/entryDraft';
import { useAppNavigation, type ScreenProps } from '../../../shared';
import { EntryEditor } from '../components/editor/EntryEditor';
import { EntryLoader } from '../components/EntryLoader';
import { useEntryDeletion } from '../hooks/useEntryDeletion';

const EDITOR_AND_DETAIL_COUNT = 2;

function ExistingEntryEditor({ entry }: { entry: Entry }): ReactNode {
  const navigation = useAppNavigation();
  const deletion = useEntryDeletion(entry.id);
  const [initialDraft] = useState<EntryDraft>({ ...entry, pendingPerson: '' });
  const [draft, setDraft] = useState(initialDraft);
  return (
    <EntryEditor
      title="Edit smell"
      draft={draft}
      isDirty={JSON.stringify(draft) !== JSON.stringify(initialDraft)}
      onChange={setDraft}
      deleteOptions={{
        ...deletion,
        onDeleted: () => navigation.pop(EDITOR_AND_DETAIL_COUNT),
      }}
    />
  );
}

export function EntryEditScreen({
  route,
}: ScreenProps<'EntryEdit'>): ReactNode {
  return (
    <EntryLoader entryId={route.params.entryId}>
      {(entry) => <ExistingEntryEditor entry={entry} />}
    </EntryLoader>
  );
}
