import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { formatShortDate } from '../../../../domain/calendar/dateFormat';
import { getLocalDate } from '../../../../domain/calendar/timestamp';
import { joinParts } from '../../../../domain/text/textFormat';
import { getPantryShelf } from '../../../../domain/training/pantryShelf';
import { getSessionDefinition } from '../../../../domain/training/sessionDefinitions';
import {
  getRunEndTimestamp,
  type SessionRun,
} from '../../../../domain/training/sessionRun';
import { TRACK_LABELS } from '../../../../domain/training/trainingFormat';
import {
  AppButton,
  AppText,
  Screen,
  StackHeader,
  useAppNavigation,
} from '../../../../shared';
import { useAppStore } from '../../../../store/StoreContext';
import { SCREEN_MARGIN, SPACING } from '../../../../theme';
import { ActionFooter } from '../ActionFooter';
import { FinishedRunIllustration } from '../illustrations/StepIllustrations';
import { MissedItemList } from './MissedItemList';
import { RoundList } from './RoundList';
import { ScoreCard } from './ScoreCard';
import { UnlockedSessionCard } from './UnlockedSessionCard';

export function RunSummary({ run }: { run: SessionRun }): ReactNode {
  const navigation = useAppNavigation();
  const storedShelves = useAppStore((state) => state.pantryShelves);
  const { title, track } = getSessionDefinition(run.sessionDefId);
  const details = joinParts([
    run.shelfId === null
      ? TRACK_LABELS[track]
      : getPantryShelf(storedShelves, run.shelfId).name,
    formatShortDate(getLocalDate(getRunEndTimestamp(run))),
  ]);

  return (
    <Screen header={<StackHeader title="Session complete" isModal />}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.introduction}>
          <View style={styles.illustration}>
            <FinishedRunIllustration />
          </View>
          <AppText role="heading" variant="cardTitle" isCentered>
            {title}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant" isCentered>
            {details}
          </AppText>
        </View>
        <ScoreCard run={run} />
        <UnlockedSessionCard run={run} />
        <MissedItemList run={run} />
        <RoundList run={run} />
      </ScrollView>
      <ActionFooter>
        <AppButton
          label="Back to Train"
          size="large"
          onPress={() => navigation.popTo('Tabs', { screen: 'SessionList' })}
        />
      </ActionFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.md,
    paddingBottom: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
  },
  introduction: { alignItems: 'center', gap: 2, marginBottom: SPACING.xs },
  illustration: { marginBottom: SPACING.xs, width: 190 },
});
