import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile, Sheet, type SheetControlProps } from '../../../../shared';
import type { IconName } from '../../../../theme';
import { RadioRow } from '../RadioRow';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  icon: IconName;
}

interface OptionSheetProps<Value> extends SheetControlProps {
  title: string;
  options: readonly SheetOption<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** A single-choice list that closes on selection. */
export function OptionSheet<Value>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  function handleSelect(value: Value): void {
    onSelect(value);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        {options.map(({ value, label, icon }) => (
          <RadioRow
            key={label}
            title={label}
            leading={<IconTile icon={icon} />}
            isSelected={value === selectedValue}
            onPress={() => handleSelect(value)}
          />
        ))}
      </View>
    </Sheet>
  );
}
