import type { ReactNode } from 'react';

import { IconTile, ListRow, RowGroup } from '../../../../shared';

export function EmptyWearList(): ReactNode {
  return (
    <RowGroup>
      <ListRow
        title="Not worn yet"
        subtitle="The days you wear it gather here."
        leading={<IconTile icon="calendar-blank-outline" />}
      />
    </RowGroup>
  );
}
