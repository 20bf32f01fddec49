import type { ReactNode } from 'react';
import { useTheme } from 'react-native-paper';

import { AppIcon, ListRow } from '../../../shared';

interface RadioRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({
  isSelected,
  ...rowProps
}: RadioRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      subtitleLineCount={1}
      trailing={
        <AppIcon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          size={24}
          color={isSelected ? colors.primary : colors.outline}
        />
      }
    />
  );
}
