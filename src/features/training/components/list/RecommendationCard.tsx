import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MISS_WINDOW_DAY_COUNT } from '../../../../domain/training/missWeighting';
import { MIN_JAR_COUNT } from '../../../../domain/training/pantryShelf';
import type { TrainingRecommendation } from '../../../../domain/training/recommendation';
import { FOUNDATIONS_ITEMS } from '../../../../domain/training/sessionDefinitions';
import {
  formatRunProgress,
  TRACK_LABELS,
} from '../../../../domain/training/trainingFormat';
import {
  AppButton,
  AppText,
  Card,
  ChipGroup,
  getItemAccent,
  useAppNavigation,
} from '../../../../shared';
import { FAMILY_COLORS, RADIUS, SPACING } from '../../../../theme';
import { JarsIllustration } from '../illustrations/JarsIllustration';
import { RecommendedCardChip } from './RecommendedCardChip';

interface RecommendationText {
  title: string;
  reason: string;
  actionLabel: string;
  accessibilityLabel?: string;
}

function formatRecommendation(
  recommendation: TrainingRecommendation,
): RecommendationText {
  if (recommendation.reason === 'misses') {
    const { shelf, misses } = recommendation;
    return {
      title: shelf.name,
      reason: `Shelf ${shelf.id} · missed ${misses.missCount} of ${misses.attemptCount} in the last ${MISS_WINDOW_DAY_COUNT} days`,
      actionLabel: 'Train this shelf',
    };
  }
  const { definition, activeRun } = recommendation.session;
  const { title, track, index, maxMinutes } = definition;
  if (activeRun !== null) {
    const reason = formatRunProgress(activeRun);
    return {
      title,
      reason,
      actionLabel: 'Resume',
      accessibilityLabel: `Resume ${title}, ${reason}`,
    };
  }
  if (recommendation.reason === 'replay') {
    return {
      title,
      reason: 'Every session is done. This one is worth another go.',
      actionLabel: 'Try it again',
    };
  }
  return {
    title,
    reason: `${index === 1 ? 'First' : 'Next'} in ${TRACK_LABELS[track]} · ${maxMinutes} min`,
    actionLabel: 'Start this session',
  };
}

export function RecommendationCard({
  recommendation,
}: {
  recommendation: TrainingRecommendation;
}): ReactNode {
  const navigation = useAppNavigation();
  const { title, reason, actionLabel, accessibilityLabel } =
    formatRecommendation(recommendation);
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
        <AppButton
          label={actionLabel}
          accessibilityLabel={accessibilityLabel}
          onPress={openSession}
        />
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
