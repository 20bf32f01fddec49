import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RunStep } from '../../../../domain/training/runStep';
import {
  getRoundCount,
  getSessionDefinition,
} from '../../../../domain/training/sessionDefinitions';
import type { SessionRun } from '../../../../domain/training/sessionRun';
import {
  AppIconButton,
  AppText,
  DoubleTapGuard,
  ErrorBanner,
  Screen,
  StackHeader,
} from '../../../../shared';
import {
  COMPACT_MAX_FONT_SCALE,
  SCREEN_MARGIN,
  SPACING,
} from '../../../../theme';
import { useRunner } from '../../hooks/useRunner';
import { RoundSegments } from '../RoundSegments';
import { CurrentStep } from './CurrentStep';
import { DiscardRunButton } from './DiscardRunButton';

function formatPosition(run: SessionRun, step: RunStep): string {
  const roundCount = getRoundCount(getSessionDefinition(run.sessionDefId));
  switch (step.type) {
    case 'sniff':
      return `Jar ${step.jarIndex + 1} of ${roundCount}`;
    case 'wait':
      return 'Waiting';
    case 'finish':
      return 'All rounds done';
    default:
      return `Round ${run.rounds.length + 1} of ${roundCount}`;
  }
}

export function ActiveRun({
  initialRun,
}: {
  initialRun: SessionRun;
}): ReactNode {
  // Deactivation rejects when Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { run, draft, step, dispatch, retrySave } = useRunner(initialRun);
  const position = formatPosition(run, step);

  return (
    <DoubleTapGuard
      layoutKey={`${step.type}:${run.rounds.length}:${run.pendingSniffTimestamps.length}`}
    >
      <Screen
        header={
          <StackHeader
            title={getSessionDefinition(run.sessionDefId).title}
            isModal
          >
            {run.rounds.length > 0 && (
              <AppIconButton
                icon="undo-variant"
                label="Undo last round"
                onPress={() => dispatch({ type: 'undoRound' })}
              />
            )}
            <DiscardRunButton run={run} />
          </StackHeader>
        }
      >
        <View style={styles.progress}>
          <RoundSegments run={run} />
          <AppText
            variant="label"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {position}
          </AppText>
        </View>
        {retrySave && (
          <View style={styles.banner}>
            <ErrorBanner
              message="That could not be saved. Your round is still here."
              onRetry={retrySave}
            />
          </View>
        )}
        <CurrentStep run={run} draft={draft} step={step} dispatch={dispatch} />
      </Screen>
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  progress: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
  },
  banner: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm },
});
