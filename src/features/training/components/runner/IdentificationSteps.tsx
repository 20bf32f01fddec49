import type { ReactNode } from 'react';

import { joinParts } from '../../../../domain/text/textFormat';
import type { RoundDraft } from '../../../../domain/training/runStep';
import type { DispatchRunEvent } from '../../hooks/useRunner';
import { JarsIllustration } from '../illustrations/JarsIllustration';
import { TileGrid } from '../TileGrid';
import { ChoiceTile } from './ChoiceTile';
import { MarkButtons } from './MarkButtons';
import { StepButton } from './StepButton';
import { StepLayout, StepMessage } from './StepLayout';

interface StepProps {
  items: readonly string[];
  draft: RoundDraft | null;
  dispatch: DispatchRunEvent;
}

interface IdentifyStepProps extends StepProps {
  prompt: string;
  timer: ReactNode;
}

export function IdentifyStep({
  items,
  draft,
  dispatch,
  prompt,
  timer,
}: IdentifyStepProps): ReactNode {
  return (
    <StepLayout
      illustration={<JarsIllustration items={items} />}
      prompt={prompt}
      detail={timer}
      footer={
        <MarkButtons
          instruction={
            draft === null ? 'Choose an answer.' : 'Now read the label.'
          }
          isMissDisabled={draft === null}
          isHitDisabled={draft === null || draft.answer === null}
          dispatch={dispatch}
        />
      }
    >
      <TileGrid>
        {[...items, null].map((answer, index) => (
          <ChoiceTile
            key={index}
            itemName={answer}
            isSelected={draft?.answer === answer}
            onPress={() => dispatch({ type: 'selectAnswer', answer })}
          />
        ))}
      </TileGrid>
    </StepLayout>
  );
}

export function SelectTargetStep({
  items,
  draft,
  dispatch,
}: StepProps): ReactNode {
  const answer = draft?.answer ?? null;
  return (
    <StepLayout
      illustration={<JarsIllustration items={items} />}
      prompt="What was it?"
      detail={
        <StepMessage
          text={joinParts(
            [answer && `You said ${answer}.`, 'Tap the name on the label.'],
            '\n',
          )}
        />
      }
      footer={
        <StepButton
          label="Back to my answer"
          tone="neutral"
          onPress={() => dispatch({ type: 'cancelMiss' })}
        />
      }
    >
      <TileGrid>
        {items
          .filter((item) => item !== answer)
          .map((target) => (
            <ChoiceTile
              key={target}
              itemName={target}
              onPress={() => dispatch({ type: 'selectTarget', target })}
            />
          ))}
      </TileGrid>
    </StepLayout>
  );
}
