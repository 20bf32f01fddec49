import type { ReactNode } from 'react';

import type { BottleOrder } from '../../../../domain/bottles/bottleOrder';
import { AppIconButton, useDisclosure } from '../../../../shared';
import { OptionSheet, type SheetOption } from './OptionSheet';

const ORDER_OPTIONS: SheetOption<BottleOrder>[] = [
  { value: 'name', label: 'Name', icon: 'sort-alphabetical-variant' },
  { value: 'lastWorn', label: 'Last worn', icon: 'history' },
  { value: 'mostWorn', label: 'Most worn', icon: 'heart-outline' },
];

interface SortButtonProps {
  order: BottleOrder;
  onChange: (order: BottleOrder) => void;
}

export function SortButton({ order, onChange }: SortButtonProps): ReactNode {
  const sheet = useDisclosure();
  return (
    <>
      <AppIconButton icon="swap-vertical" label="Sort" onPress={sheet.open} />
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title="Sort by"
        options={ORDER_OPTIONS}
        selectedValue={order}
        onSelect={onChange}
      />
    </>
  );
}
