import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MISS_WINDOW_DAY_COUNT } from '../../../../domain/training/missWeighting';
import { MIN_JAR_COUNT } from '../../../../domain/training/pantryShelf';
import type { TrainingRecommendation } from '../../../../domain/training/recommendation';
import { FOUNDATIONS_ITEMS } from '../../../../domain/training/sessionDefinitions';
import { TRACK_LABELS } from '../../../../domain/training/trainingFormat';
import {
  AppButton,
  AppText,
  Card,
  ChipGroup,
  useAppNavigation,
} from '../../../../shared';
import { FAMILY_COLORS, RADIUS, SPACING } from '../../../../theme';
import { getItemAccent } from '../getItemAccent';
import { JarsIllustration } from '../illustrations/JarsIllustration';
import { RecommendedCardChip } from './RecommendedCardChip';

interface RecommendationText {
  title: string;
  reason: string;
  actionLabel: string;
}

function formatRecommendation(
  recommendation: TrainingRecommendation,
): RecommendationText {
  const { definition, activeRun } = recommendation.session;
  switch (recommendation.reason) {
    case 'misses': {
      const { shelf, misses } = recommendation;
      return {
        title: shelf.name,
        reason: `Shelf ${shelf.id} · missed ${misses.missCount} of ${misses.attemptCount} in the last ${MISS_WINDOW_DAY_COUNT} days`,
        actionLabel: 'Train this shelf',
      };
    }
    case 'nextSession':
      return {
        title: definition.title,
        reason: `${definition.index === 1 ? 'First' : 'Next'} in ${TRACK_LABELS[definition.track]} · ${definition.maxMinutes} min`,
        actionLabel: activeRun ? 'Carry on' : 'Start this session',
      };
    case 'replay':
      return {
        title: definition.title,
        reason: 'Every session is done. This one is worth another go.',
        actionLabel: activeRun ? 'Carry on' : 'Try it again',
      };
  }
}

export function RecommendationCard({
  recommendation,
}: {
  recommendation: TrainingRecommendation;
}): ReactNode {
  const navigation = useAppNavigation();
  const { title, reason, actionLabel } = formatRecommendation(recommendation);
  const shelf =
    recommendation.reason === 'misses' ? recommendation.shelf : null;
  const items = (shelf?.items ?? FOUNDATIONS_ITEMS).slice(0, MIN_JAR_COUNT);
  const accentColor = shelf
    ? getItemAccent(items[0] ?? shelf.name).color
    : FAMILY_COLORS.earthy;

  function openSession(): void {
    navigation.navigate('SessionRunner', {
      sessionDefId: recommendation.session.definition.id,
      shelfId: shelf?.id,
    });
  }

  return (
    <Card
      testID="training-recommendation"
      accentColor={accentColor}
      style={styles.card}
    >
      <View style={styles.summary}>
        <View style={styles.texts}>
          <AppText variant="label" color="onSurfaceVariant">
            Suggested next
          </AppText>
          <AppText role="heading" variant="cardTitle">
            {title}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {reason}
          </AppText>
        </View>
        <View style={styles.illustration}>
          <JarsIllustration items={items} />
        </View>
      </View>
      <ChipGroup>
        <AppButton label={actionLabel} onPress={openSession} />
        <RecommendedCardChip />
      </ChipGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.sheet, gap: SPACING.md },
  summary: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  texts: { flex: 1, gap: 2 },
  illustration: { maxWidth: 150, width: '39%' },
});
