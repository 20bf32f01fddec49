import { useState, type ReactNode } from 'react';

import type { RunnerState, RunStep } from '../../../../domain/training/runStep';
import { getSessionDefinition } from '../../../../domain/training/sessionDefinitions';
import type { DispatchRunEvent } from '../../hooks/useRunner';
import { JarsIllustration } from '../illustrations/JarsIllustration';
import { IdentifyStep, SelectTargetStep } from './IdentificationSteps';
import { SniffStep, TimedOutStep, WaitStep } from './MemorySteps';
import { ObserveStep } from './ObserveStep';
import { RoundTimer } from './RoundTimer';
import { StepButton } from './StepButton';
import { StepLayout, StepMessage } from './StepLayout';

interface CurrentStepProps extends RunnerState {
  step: RunStep;
  dispatch: DispatchRunEvent;
}

export function CurrentStep({
  run,
  draft,
  step,
  dispatch,
}: CurrentStepProps): ReactNode {
  const definition = getSessionDefinition(run.sessionDefId);
  const [isTimerEnabled, setIsTimerEnabled] = useState(false);
  const timer = (
    <RoundTimer
      key={run.rounds.length}
      durationSeconds={definition.timerSeconds}
      isEnabled={isTimerEnabled}
      onChange={setIsTimerEnabled}
    />
  );

  switch (step.type) {
    case 'observe':
      return (
        <ObserveStep
          prompt={step.prompt}
          target={step.target}
          isDescriptionRound={definition.kind === 'description'}
          draft={draft}
          timer={timer}
          dispatch={dispatch}
        />
      );
    case 'identify':
      return (
        <IdentifyStep
          prompt={step.prompt}
          items={run.items}
          draft={draft}
          timer={timer}
          dispatch={dispatch}
        />
      );
    case 'selectTarget':
      return (
        <SelectTargetStep items={run.items} draft={draft} dispatch={dispatch} />
      );
    case 'sniff':
      return <SniffStep prompt={step.prompt} dispatch={dispatch} />;
    case 'wait':
      return (
        <WaitStep
          prompt={definition.waitPrompt}
          endEpochMs={step.endEpochMs}
          dispatch={dispatch}
        />
      );
    case 'timedOut':
      return <TimedOutStep dispatch={dispatch} />;
    case 'finish':
      return (
        <StepLayout
          illustration={<JarsIllustration items={run.items} />}
          prompt="That was the last round"
          detail={
            <StepMessage text="Lids back on, and take a breath of plain air." />
          }
          footer={
            <StepButton
              label="Finish"
              onPress={() => dispatch({ type: 'finishRun' })}
            />
          }
        />
      );
  }
}
