import type { ReactNode } from 'react';

import { joinParts } from '../../../../domain/text/textFormat';
import { getPantryShelf } from '../../../../domain/training/pantryShelf';
import { getDefaultShelfId } from '../../../../domain/training/sessionDefinitions';
import type { SessionState } from '../../../../domain/training/sessionStates';
import {
  formatRunProgress,
  KIND_LABELS,
} from '../../../../domain/training/trainingFormat';
import { AppText, ListRow, useAppNavigation } from '../../../../shared';
import { useAppStore } from '../../../../store/StoreContext';
import { COMPACT_MAX_FONT_SCALE } from '../../../../theme';
import { RowActionLabel } from '../RowActionLabel';
import { StatusBadge } from '../StatusBadge';

function getActionLabel(
  { activeRun, isCompleted }: SessionState,
  needsItems: boolean,
): string | null {
  if (activeRun !== null) {
    return 'Resume';
  }
  if (isCompleted) {
    return null;
  }
  return needsItems ? 'Add items' : 'Start';
}

export function SessionRow({ state }: { state: SessionState }): ReactNode {
  const { definition, isUnlocked, activeRun, bestScore } = state;
  const navigation = useAppNavigation();
  const storedShelves = useAppStore((store) => store.pantryShelves);
  const shelfId = activeRun?.shelfId ?? getDefaultShelfId(definition);
  const shelf =
    shelfId === null ? null : getPantryShelf(storedShelves, shelfId);
  const { title, jarCount } = definition;
  const subtitle = joinParts([
    shelf?.name ?? KIND_LABELS[definition.kind],
    shelf !== null && activeRun === null ? `${jarCount}\u00A0jars` : null,
    activeRun
      ? formatRunProgress(activeRun)
      : `${definition.maxMinutes}\u00A0min`,
  ]);

  if (!isUnlocked && activeRun === null) {
    return (
      <ListRow
        accessible
        aria-label={`${title}, ${subtitle}, Locked`}
        title={title}
        subtitle={subtitle}
        leading={<StatusBadge tone="neutral" content="lock-outline" />}
      />
    );
  }

  const actionLabel = getActionLabel(
    state,
    shelf !== null && shelf.items.length < jarCount,
  );
  const resultLabel = bestScore
    ? `Best ${bestScore.hitCount} of ${bestScore.roundCount}`
    : 'Done';
  return (
    <ListRow
      aria-label={`${title}, ${subtitle}, ${actionLabel ?? resultLabel}`}
      title={title}
      subtitle={subtitle}
      leading={
        actionLabel === null ? (
          <StatusBadge tone="success" content="check" />
        ) : (
          <StatusBadge tone="primary" content={definition.index} />
        )
      }
      trailing={
        actionLabel === null ? (
          <AppText
            variant="label"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {resultLabel}
          </AppText>
        ) : (
          <RowActionLabel label={actionLabel} />
        )
      }
      onPress={() =>
        navigation.navigate('SessionRunner', { sessionDefId: definition.id })
      }
    />
  );
}
