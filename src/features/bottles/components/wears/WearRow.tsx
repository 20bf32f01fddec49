import type { ReactNode } from 'react';

import { isFutureWear, type Wear } from '../../../../domain/bottles/wear';
import { formatWearAge } from '../../../../domain/bottles/wearFormat';
import {
  formatLongDate,
  formatShortDate,
} from '../../../../domain/calendar/dateFormat';
import {
  AppButton,
  AppIcon,
  ListRow,
  Sheet,
  useAsyncAction,
  useDisclosure,
} from '../../../../shared';
import { useAppStore } from '../../../../store/StoreContext';
import { WearDatePicker } from './WearDatePicker';

/** A row for a RowGroup that offers to move or delete wear. */
export function WearRow({ wear }: { wear: Wear }): ReactNode {
  const today = useAppStore((state) => state.today);
  const deleteWear = useAppStore((state) => state.deleteWear);
  const showSnackbar = useAppStore((state) => state.showSnackbar);
  const sheet = useDisclosure();
  const datePicker = useDisclosure();

  const deleteAction = useAsyncAction(async () => {
    sheet.close();
    await deleteWear(wear.id);
    showSnackbar(`Wear of ${formatShortDate(wear.wornOn)} deleted`);
  }, 'That wear could not be deleted.');

  function handleMovePress(): void {
    sheet.close();
    datePicker.open();
  }

  return (
    <>
      <ListRow
        title={formatLongDate(wear.wornOn)}
        subtitle={
          isFutureWear(wear.wornOn, today)
            ? 'In the future, so not counted yet'
            : formatWearAge(wear.wornOn, today)
        }
        accessibilityHint="Change or delete this wear"
        trailing={<AppIcon name="dots-horizontal" />}
        onPress={sheet.open}
      />
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={`Worn on ${formatShortDate(wear.wornOn)}`}
      >
        <AppButton
          label="Change the date"
          mode="contained-tonal"
          size="large"
          onPress={handleMovePress}
        />
        <AppButton
          label="Delete wear"
          mode="contained-tonal"
          size="large"
          isDestructive
          onPress={deleteAction.run}
        />
      </Sheet>
      {datePicker.isOpen && (
        <WearDatePicker
          bottleId={wear.bottleId}
          wear={wear}
          onClose={datePicker.close}
        />
      )}
    </>
  );
}
