import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { Card } from './Card';

/** A card with a divider between each pair of children. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card style={styles.card}>
      {Children.map(Children.toArray(children), (child, index) => (
        <>
          {index > 0 && <Divider bold />}
          {child}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 0 } });
