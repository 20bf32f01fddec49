import type { ReactNode } from 'react';

import type { Bottle } from '../../../../domain/bottles/bottle';
import { formatShortName } from '../../../../domain/bottles/bottleFormat';
import { formatShortDate } from '../../../../domain/calendar/dateFormat';
import { getLocalDate } from '../../../../domain/calendar/timestamp';
import {
  AppButton,
  ListRow,
  RowGroup,
  useAsyncAction,
} from '../../../../shared';
import { useAppStore } from '../../../../store/StoreContext';

export function ArchiveNotice({ bottle }: { bottle: Bottle }): ReactNode {
  const saveBottle = useAppStore((state) => state.saveBottle);
  const showSnackbar = useAppStore((state) => state.showSnackbar);
  const restoreAction = useAsyncAction(async () => {
    await saveBottle({ ...bottle, archivedAt: null });
    showSnackbar(`${formatShortName(bottle)} is back on the shelf`);
  });

  if (bottle.archivedAt === null) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        title="In the archive"
        subtitle={`Since ${formatShortDate(getLocalDate(bottle.archivedAt))}`}
        trailing={
          <AppButton
            label="Restore"
            mode="contained-tonal"
            onPress={restoreAction.run}
          />
        }
      />
    </RowGroup>
  );
}
