import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Wear } from '../../../../domain/bottles/wear';
import { formatCount } from '../../../../domain/text/textFormat';
import {
  ListRow,
  RowGroup,
  SectionHeader,
  useAppNavigation,
  useDisclosure,
} from '../../../../shared';
import { EmptyWearList } from '../wears/EmptyWearList';
import { WearDatePicker } from '../wears/WearDatePicker';
import { WearRow } from '../wears/WearRow';

interface RecentWearsProps {
  bottleId: string;
  wears: Wear[];
  /** The bottle's total, without future wears. */
  wearCount: number;
  hasMoreWears: boolean;
}

export function RecentWears({
  bottleId,
  wears,
  wearCount,
  hasMoreWears,
}: RecentWearsProps): ReactNode {
  const navigation = useAppNavigation();
  const datePicker = useDisclosure();
  return (
    <View>
      <SectionHeader
        title={wearCount === 0 ? 'Wears' : formatCount(wearCount, 'wear')}
        action={{ label: 'Add a date', onPress: datePicker.open }}
      />
      {wears.length === 0 ? (
        <EmptyWearList />
      ) : (
        <RowGroup>
          {wears.map((wear) => (
            <WearRow key={wear.id} wear={wear} />
          ))}
          {hasMoreWears && (
            <ListRow
              title="See every wear"
              onPress={() => navigation.navigate('WearList', { bottleId })}
            />
          )}
        </RowGroup>
      )}
      {datePicker.isOpen && (
        <WearDatePicker bottleId={bottleId} onClose={datePicker.close} />
      )}
    </View>
  );
}
