import { useState, type ReactNode } from 'react';

import { MS_PER_SECOND } from '../../../../domain/calendar/timestamp';
import { formatCountdown } from '../../../../domain/training/trainingFormat';
import { AppChip } from '../../../../shared';
import { useDependencies } from '../../../../store/StoreContext';
import { useCountdown } from '../../hooks/useCountdown';

interface RoundTimerProps {
  durationSeconds: number;
  isEnabled: boolean;
  onChange: (isEnabled: boolean) => void;
}

function RunningTimer({
  durationSeconds,
  onChange,
}: RoundTimerProps): ReactNode {
  const { clock } = useDependencies();
  const [endEpochMs] = useState(
    () => clock.getEpochMs() + durationSeconds * MS_PER_SECOND,
  );
  const remainingSeconds = useCountdown(endEpochMs);
  const label =
    remainingSeconds === 0 ? 'Time is up' : formatCountdown(remainingSeconds);
  return (
    <AppChip
      icon="timer-outline"
      label={label}
      accessibilityLabel={`Turn off the timer, ${label}`}
      isSelected={remainingSeconds === 0}
      onPress={() => onChange(false)}
    />
  );
}

/** Counts down from the moment that it is enabled or mounted. */
export function RoundTimer(props: RoundTimerProps): ReactNode {
  const { isEnabled, onChange } = props;
  return isEnabled ? (
    <RunningTimer {...props} />
  ) : (
    <AppChip
      icon="timer-outline"
      label="Use a timer"
      onPress={() => onChange(true)}
    />
  );
}
