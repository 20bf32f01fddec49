import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';

import {
  isFutureWear,
  type Wear,
  type WearRejection,
} from '../../../../domain/bottles/wear';
import {
  addYears,
  type CalendarDate,
} from '../../../../domain/calendar/calendarDate';
import { formatShortDate } from '../../../../domain/calendar/dateFormat';
import { DatePicker, triggerHaptic, useAsyncAction } from '../../../../shared';
import { useAppStore } from '../../../../store/StoreContext';

const REJECTION_MESSAGES: Record<WearRejection, string> = {
  futureDate: 'That day has not come yet. Choose today or earlier.',
  duplicateDate: 'This bottle already has a wear on that day.',
};

interface WearDatePickerProps {
  bottleId: string;
  /** The wear to move. When undefined, a new wear is added. */
  wear?: Wear;
  onClose: () => void;
}

/** Saves a wear on the confirmed date, or says why it cannot. Visible while mounted. */
export function WearDatePicker({
  bottleId,
  wear,
  onClose,
}: WearDatePickerProps): ReactNode {
  const today = useAppStore((state) => state.today);
  const saveWear = useAppStore((state) => state.saveWear);
  const showSnackbar = useAppStore((state) => state.showSnackbar);

  const saveAction = useAsyncAction(async (wornOn: CalendarDate) => {
    const rejection = await saveWear({
      id: wear?.id ?? randomUUID(),
      bottleId,
      wornOn,
    });
    if (rejection !== null) {
      triggerHaptic('warning');
      showSnackbar(REJECTION_MESSAGES[rejection]);
      return;
    }
    triggerHaptic('success');
    showSnackbar(`Wear saved to ${formatShortDate(wornOn)}`);
  });

  return (
    <DatePicker
      title="When did you wear it?"
      date={wear && !isFutureWear(wear.wornOn, today) ? wear.wornOn : today}
      // A disabled day ignores a press without a message, so future days stay selectable.
      maxDate={addYears(today, 1)}
      onConfirm={saveAction.run}
      onClose={onClose}
    />
  );
}
