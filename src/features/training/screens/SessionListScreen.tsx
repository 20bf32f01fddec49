import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { getTrainingRecommendation } from '../../../domain/training/recommendation';
import {
  getSessionDefinition,
  type Track,
} from '../../../domain/training/sessionDefinitions';
import {
  countCompletedSessions,
  findActiveRun,
  listSessionStates,
} from '../../../domain/training/sessionStates';
import { RowGroup, Screen, TabHeader } from '../../../shared';
import { useAppStore } from '../../../store/StoreContext';
import { SCREEN_MARGIN, SPACING } from '../../../theme';
import { ActiveRunCard } from '../components/list/ActiveRunCard';
import { DisclaimerBar } from '../components/list/DisclaimerBar';
import { PantryShelvesLink } from '../components/list/PantryShelvesLink';
import { RecommendationCard } from '../components/list/RecommendationCard';
import { SessionRow } from '../components/list/SessionRow';
import { TrackTabs } from '../components/list/TrackTabs';

export function SessionListScreen(): ReactNode {
  const runs = useAppStore((state) => state.sessionRuns);
  const storedShelves = useAppStore((state) => state.pantryShelves);
  const today = useAppStore((state) => state.today);
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  const states = listSessionStates(runs);
  const activeRun = findActiveRun(runs);
  const recommendation = getTrainingRecommendation(runs, storedShelves, today);
  const isActiveRunRecommended =
    recommendation.reason !== 'misses' &&
    recommendation.session.activeRun === activeRun;

  const [selectedTrack, setSelectedTrack] = useState<Track | null>(null);
  const latestRun = activeRun ?? runs.at(-1);
  const track =
    selectedTrack ??
    (latestRun
      ? getSessionDefinition(latestRun.sessionDefId).track
      : 'foundations');

  return (
    <Screen
      header={
        <TabHeader
          title="Train"
          subtitle={`${countCompletedSessions(states)} of ${states.length} sessions done`}
        />
      }
    >
      <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
        <RecommendationCard recommendation={recommendation} />
        {activeRun && !isActiveRunRecommended && (
          <ActiveRunCard run={activeRun} />
        )}
        <TrackTabs
          states={states}
          selectedTrack={track}
          onSelect={setSelectedTrack}
        />
        {track === 'pantry' && <PantryShelvesLink />}
        <RowGroup>
          {states
            .filter(({ definition }) => definition.track === track)
            .map((state) => (
              <SessionRow key={state.definition.id} state={state} />
            ))}
        </RowGroup>
      </ScrollView>
      <DisclaimerBar />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SCREEN_MARGIN, paddingTop: SPACING.xs },
});
