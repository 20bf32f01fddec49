import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  getPantryShelf,
  listStockedShelves,
} from '../../../../domain/training/pantryShelf';
import { createRun } from '../../../../domain/training/runEvents';
import { selectJarItems } from '../../../../domain/training/runItems';
import {
  FOUNDATIONS_ITEMS,
  getDefaultShelfId,
  type SessionDefinition,
} from '../../../../domain/training/sessionDefinitions';
import { formatSessionDetails } from '../../../../domain/training/trainingFormat';
import { getCurrentTimestamp } from '../../../../services/clock';
import {
  AppButton,
  AppText,
  DoubleTapGuard,
  ErrorBanner,
  Screen,
  StackHeader,
  useAppNavigation,
  useAsyncAction,
  useDisclosure,
} from '../../../../shared';
import { useAppStore, useDependencies } from '../../../../store/StoreContext';
import { SCREEN_MARGIN, SPACING } from '../../../../theme';
import { ActionFooter } from '../ActionFooter';
import { StepButton } from '../runner/StepButton';
import { JarList } from './JarList';
import { SetupInstructions } from './SetupInstructions';
import { ShelfPickerSheet } from './ShelfPickerSheet';

interface SessionSetupProps {
  runId: string;
  definition: SessionDefinition;
  initialShelfId?: number;
}

export function SessionSetup({
  runId,
  definition,
  initialShelfId,
}: SessionSetupProps): ReactNode {
  const navigation = useAppNavigation();
  const { clock } = useDependencies();
  const runs = useAppStore((state) => state.sessionRuns);
  const storedShelves = useAppStore((state) => state.pantryShelves);
  const today = useAppStore((state) => state.today);
  const saveSessionRun = useAppStore((state) => state.saveSessionRun);
  const shelfPicker = useDisclosure();
  const [shelfId, setShelfId] = useState(
    initialShelfId ?? getDefaultShelfId(definition),
  );

  const { id: sessionDefId, jarCount } = definition;
  const shelf =
    shelfId === null ? null : getPantryShelf(storedShelves, shelfId);
  const items = shelf
    ? selectJarItems(shelf, jarCount, runs, today)
    : FOUNDATIONS_ITEMS;
  const stockedShelves = listStockedShelves(storedShelves, jarCount);

  const startAction = useAsyncAction(() => {
    const startedAt = getCurrentTimestamp(clock);
    return saveSessionRun(
      createRun({ id: runId, sessionDefId, shelfId, items, startedAt }),
    );
  }, null);

  return (
    <Screen header={<StackHeader isModal />}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.introduction}>
          <AppText variant="label" color="onSurfaceVariant">
            {formatSessionDetails(definition)}
          </AppText>
          <AppText role="heading" variant="screenTitle">
            {definition.title}
          </AppText>
          <AppText color="onSurfaceVariant">{definition.purpose}</AppText>
        </View>
        <JarList shelf={shelf} items={items} jarCount={jarCount} />
        <SetupInstructions steps={definition.setupSteps} />
      </ScrollView>
      <ActionFooter>
        {startAction.hasFailed && (
          <ErrorBanner
            message="This session could not be started."
            onRetry={startAction.run}
          />
        )}
        <DoubleTapGuard layoutKey={items.length} isInline>
          {shelf !== null && items.length < jarCount ? (
            <>
              {stockedShelves.length > 0 && (
                <AppButton
                  label="Use another shelf"
                  mode="text"
                  size="large"
                  onPress={shelfPicker.open}
                />
              )}
              <StepButton
                label="Add items to this shelf"
                onPress={() =>
                  navigation.navigate('PantryShelfEditor', {
                    shelfId: shelf.id,
                  })
                }
              />
            </>
          ) : (
            <StepButton label="Begin" onPress={startAction.run} />
          )}
        </DoubleTapGuard>
      </ActionFooter>
      <ShelfPickerSheet
        isOpen={shelfPicker.isOpen}
        onClose={shelfPicker.close}
        shelves={stockedShelves}
        onSelect={setShelfId}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.md,
    paddingBottom: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
  },
  introduction: { gap: SPACING.xs, marginBottom: SPACING.xs },
});
