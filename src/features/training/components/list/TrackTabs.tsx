import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import {
  TRACKS,
  type Track,
} from '../../../../domain/training/sessionDefinitions';
import {
  countCompletedSessions,
  type SessionState,
} from '../../../../domain/training/sessionStates';
import { TRACK_LABELS } from '../../../../domain/training/trainingFormat';
import { AppPressable, AppText } from '../../../../shared';
import { COMPACT_MAX_FONT_SCALE, RADIUS, SPACING } from '../../../../theme';

interface TrackTabsProps {
  states: readonly SessionState[];
  selectedTrack: Track;
  onSelect: (track: Track) => void;
}

export function TrackTabs({
  states,
  selectedTrack,
  onSelect,
}: TrackTabsProps): ReactNode {
  const { colors, dark } = useTheme();
  const selectedStyle = {
    backgroundColor: dark ? colors.primaryContainer : colors.surface,
  };
  return (
    <View
      role="tablist"
      style={[styles.tabs, { backgroundColor: colors.surfaceVariant }]}
    >
      {TRACKS.map((track) => {
        const trackStates = states.filter(
          ({ definition }) => definition.track === track,
        );
        const completedCount = countCompletedSessions(trackStates);
        const isSelected = track === selectedTrack;
        return (
          <AppPressable
            key={track}
            role="tab"
            aria-selected={isSelected}
            aria-label={`${TRACK_LABELS[track]}, ${completedCount} of ${trackStates.length} done`}
            hitSlop={SPACING.xs}
            onPress={() => onSelect(track)}
            style={[styles.tab, isSelected && selectedStyle]}
          >
            <AppText
              variant="button"
              color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              isCentered
            >
              {`${TRACK_LABELS[track]} ${completedCount}/${trackStates.length}`}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    padding: SPACING.xs,
  },
  tab: {
    borderRadius: RADIUS.pill,
    flex: 1,
    justifyContent: 'center',
    minHeight: 40,
  },
});
