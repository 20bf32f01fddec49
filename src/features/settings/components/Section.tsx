import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SectionHeader } from '../../../shared';

interface SectionProps {
  title: string;
  children: ReactNode;
}

export function Section({ title, children }: SectionProps): ReactNode {
  return (
    <View>
      <SectionHeader title={title} />
      {children}
    </View>
  );
}
