import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  countBottleReferences,
  type BottleReferenceCounts,
} from '../../../../db/queries/bottleReferences';
import type { Bottle } from '../../../../domain/bottles/bottle';
import { formatShortName } from '../../../../domain/bottles/bottleFormat';
import { formatCount } from '../../../../domain/text/textFormat';
import { getCurrentTimestamp } from '../../../../services/clock';
import {
  AppButton,
  AppText,
  ErrorBanner,
  useAsyncAction,
  useQuery,
} from '../../../../shared';
import { useAppStore, useDependencies } from '../../../../store/StoreContext';
import { SPACING } from '../../../../theme';

interface RemovalOptionsProps {
  bottle: Bottle;
  onRemoved: () => void;
  onCancel: () => void;
}

function formatDeletionWarning({
  wearCount,
  entryCount,
}: BottleReferenceCounts): string {
  const warning = `Deleting removes it for good, with ${formatCount(wearCount, 'wear')}`;
  return entryCount === 0
    ? `${warning}.`
    : `${warning} and ${formatCount(entryCount, 'diary link')}. The smells you wrote stay.`;
}

export function RemovalOptions({
  bottle,
  onRemoved,
  onCancel,
}: RemovalOptionsProps): ReactNode {
  const { clock } = useDependencies();
  const saveBottle = useAppStore((state) => state.saveBottle);
  const deleteBottle = useAppStore((state) => state.deleteBottle);
  const showSnackbar = useAppStore((state) => state.showSnackbar);
  const countsQuery = useQuery('wears', countBottleReferences, bottle.id);
  // Fixed at mount, so that Delete does not move under a second tap on Archive.
  const [canArchive] = useState(bottle.archivedAt === null);
  const [isRemoved, setIsRemoved] = useState(false);

  const removeAction = useAsyncAction(
    async (outcome: 'archived' | 'deleted') => {
      if (outcome === 'archived') {
        await saveBottle({ ...bottle, archivedAt: getCurrentTimestamp(clock) });
      } else {
        await deleteBottle(bottle.id);
      }
      setIsRemoved(true);
      showSnackbar(`${formatShortName(bottle)} ${outcome}`);
      onRemoved();
    },
    null,
  );
  const isDisabled = removeAction.isPending || isRemoved;

  return (
    <>
      {canArchive && (
        <AppText color="onSurfaceVariant">
          Archiving takes it off the shelf and keeps its history. You can bring
          it back.
        </AppText>
      )}
      {countsQuery.data && (
        <AppText color="onSurfaceVariant">
          {formatDeletionWarning(countsQuery.data)}
        </AppText>
      )}
      {countsQuery.hasFailed && (
        <ErrorBanner
          message="Its wears could not be counted."
          onRetry={countsQuery.retry}
        />
      )}
      {removeAction.hasFailed && (
        <ErrorBanner message="That did not work. Try again." />
      )}
      <View style={styles.actions}>
        {canArchive && (
          <AppButton
            label="Archive"
            size="large"
            isDisabled={isDisabled}
            onPress={() => removeAction.run('archived')}
          />
        )}
        <AppButton
          label={`Delete ${bottle.type}`}
          mode="contained-tonal"
          size="large"
          isDestructive
          isDisabled={isDisabled || countsQuery.data === undefined}
          onPress={() => removeAction.run('deleted')}
        />
        <AppButton label="Cancel" mode="text" size="large" onPress={onCancel} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm, marginTop: SPACING.sm },
});
