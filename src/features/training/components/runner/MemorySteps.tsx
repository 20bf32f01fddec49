import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { formatCountdown } from '../../../../domain/training/trainingFormat';
import { AppText } from '../../../../shared';
import { useCountdown } from '../../hooks/useCountdown';
import type { DispatchRunEvent } from '../../hooks/useRunner';
import {
  HourglassIllustration,
  OpenJarIllustration,
} from '../illustrations/StepIllustrations';
import { StepButton } from './StepButton';
import { StepLayout, StepMessage } from './StepLayout';

interface StepProps {
  dispatch: DispatchRunEvent;
}

export function SniffStep({
  prompt,
  dispatch,
}: StepProps & { prompt: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <StepLayout
      illustration={<OpenJarIllustration color={colors.outline} />}
      prompt={prompt}
      detail={<StepMessage text="Leave the label unread for now." />}
      footer={
        <StepButton
          label="I’ve smelled it"
          onPress={() => dispatch({ type: 'sniffJar' })}
        />
      }
    />
  );
}

export function WaitStep({
  prompt,
  endEpochMs,
  dispatch,
}: StepProps & { prompt: string; endEpochMs: number }): ReactNode {
  const remainingSeconds = useCountdown(endEpochMs);
  const isWaiting = remainingSeconds > 0;
  return (
    <StepLayout
      illustration={<HourglassIllustration />}
      prompt={isWaiting ? prompt : 'Time is up. What stayed with you?'}
      detail={
        <>
          <AppText role="timer" variant="screenTitle" style={styles.countdown}>
            {formatCountdown(remainingSeconds)}
          </AppText>
          <StepMessage
            text={
              isWaiting
                ? 'Lids on. The clock runs even if you leave.'
                : 'Answer from memory, without another sniff.'
            }
          />
        </>
      }
      footer={
        <StepButton
          label="Answer now"
          isDisabled={isWaiting}
          onPress={() => dispatch({ type: 'startRecall' })}
        />
      }
    />
  );
}

export function TimedOutStep({ dispatch }: StepProps): ReactNode {
  return (
    <StepLayout
      illustration={<HourglassIllustration />}
      prompt="It has been a while"
      detail={
        <StepMessage text="If the jars are where you left them, see what you still remember. If not, start with a fresh sniff." />
      }
      footer={
        <>
          <StepButton
            label="Smell again"
            tone="success"
            onPress={() => dispatch({ type: 'restartSniffing' })}
          />
          <StepButton
            label="Answer now"
            onPress={() => dispatch({ type: 'startRecall' })}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  countdown: { fontSize: 56, lineHeight: 68 },
});
