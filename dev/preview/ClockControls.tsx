import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { addDays, addYears } from '../../src/domain/calendar/calendarDate';
import { formatLongDate } from '../../src/domain/calendar/dateFormat';
import { getCurrentDate } from '../../src/services/clock';
import { AppChip, ChipGroup, SectionHeader } from '../../src/shared';
import type { Preview } from './createPreview';

const DIRECTIONS = [
  { symbol: '+', sign: 1 },
  { symbol: '−', sign: -1 },
];

export function ClockControls({ preview }: { preview: Preview }): ReactNode {
  const today = useStore(preview.store, () =>
    getCurrentDate(preview.services.clock),
  );
  return (
    <>
      <SectionHeader title="Clock" detail={formatLongDate(today)} />
      {DIRECTIONS.map(({ symbol, sign }) => (
        <ChipGroup key={symbol}>
          <AppChip
            label={`${symbol} 1 day`}
            onPress={() => preview.setDate(addDays(today, sign))}
          />
          <AppChip
            label={`${symbol} 1 week`}
            onPress={() => preview.setDate(addDays(today, sign * 7))}
          />
          <AppChip
            label={`${symbol} 1 year`}
            onPress={() => preview.setDate(addYears(today, sign))}
          />
        </ChipGroup>
      ))}
    </>
  );
}
