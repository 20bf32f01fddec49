import type { ReactNode } from 'react';

import {
  formatDraftTitle,
  type EntryDraft,
} from '../../../../domain/diary/entryDraft';
import {
  AppButton,
  EmptyState,
  Screen,
  StackHeader,
  useAppNavigation,
  useAsyncAction,
} from '../../../../shared';
import { useAppStore } from '../../../../store/StoreContext';
import { DiaryIllustration } from '../list/DiaryIllustration';

interface DraftConflictProps {
  draft: EntryDraft;
  onDiscarded: () => void;
}

/** Asks what to do with the stored draft before a different entry replaces it. */
export function DraftConflict({
  draft,
  onDiscarded,
}: DraftConflictProps): ReactNode {
  const navigation = useAppNavigation();
  const deleteEntryDraft = useAppStore((state) => state.deleteEntryDraft);
  const discardAction = useAsyncAction(() =>
    deleteEntryDraft().then(onDiscarded),
  );
  return (
    <Screen header={<StackHeader isModal />}>
      <EmptyState
        illustration={<DiaryIllustration />}
        title="You have a smell half written"
        message={formatDraftTitle(draft)}
      >
        <AppButton
          label="Finish that one first"
          size="large"
          onPress={() => navigation.replace('EntryCreate')}
        />
        <AppButton
          label="Discard it and start anew"
          mode="text"
          isDestructive
          onPress={discardAction.run}
        />
      </EmptyState>
    </Screen>
  );
}
