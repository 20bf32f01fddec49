import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { ListRow, type ListRowProps } from '../layout/ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'leading'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the touch target and the accessible switch. */
export function SwitchRow({
  value,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch value={value} onValueChange={onChange} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
