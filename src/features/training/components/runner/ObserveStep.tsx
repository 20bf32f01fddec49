import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getCard } from '../../../../domain/lexicon/lexicon';
import { findItemCard } from '../../../../domain/training/findItemCard';
import type { RoundDraft } from '../../../../domain/training/runStep';
import {
  AppText,
  Card,
  ChipGroup,
  getItemAccent,
  NoteChip,
} from '../../../../shared';
import { SPACING } from '../../../../theme';
import type { DispatchRunEvent } from '../../hooks/useRunner';
import { OpenJarIllustration } from '../illustrations/StepIllustrations';
import { MarkButtons } from './MarkButtons';
import { StepLayout } from './StepLayout';

interface ObserveStepProps {
  prompt: string;
  target: string;
  isDescriptionRound: boolean;
  draft: RoundDraft | null;
  timer: ReactNode;
  dispatch: DispatchRunEvent;
}

/** An unscored round, in which the user knows the jar. */
export function ObserveStep({
  prompt,
  target,
  isDescriptionRound,
  draft,
  timer,
  dispatch,
}: ObserveStepProps): ReactNode {
  const card = isDescriptionRound ? findItemCard(target) : null;
  const { color } = getItemAccent(target);
  return (
    <StepLayout
      illustration={<OpenJarIllustration color={color} />}
      overline={`Open the ${target.toLowerCase()}`}
      prompt={prompt}
      detail={timer}
      footer={
        <MarkButtons instruction="Got it? No score here." dispatch={dispatch} />
      }
    >
      {card && (
        <Card accentColor={color} style={styles.card}>
          <AppText>{card.definition}</AppText>
          <AppText variant="label" color="onSurfaceVariant">
            Borrow a word. Which comes closest?
          </AppText>
          <ChipGroup>
            {card.nearbyIds.map(getCard).map(({ id, term }) => (
              <NoteChip
                key={id}
                cardId={id}
                isSelected={draft?.answer === term}
                onPress={() => dispatch({ type: 'selectAnswer', answer: term })}
              />
            ))}
          </ChipGroup>
        </Card>
      )}
    </StepLayout>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm } });
