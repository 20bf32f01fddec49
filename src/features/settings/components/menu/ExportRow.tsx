import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'react-native-paper';

import { ListRow, type ListRowProps } from '../../../../shared';
import type { DataTaskKind } from '../../../../store/slices/backupSlice';
import { useTaskPercent } from '../../hooks/useTaskPercent';

interface ExportRowProps extends ListRowProps {
  taskKind: DataTaskKind;
}

/** Shows the progress, and cannot be pressed, while a task of taskKind is running. */
export function ExportRow({
  taskKind,
  ...rowProps
}: ExportRowProps): ReactNode {
  const { colors } = useTheme();
  const percent = useTaskPercent(taskKind);
  if (percent === null) {
    return <ListRow {...rowProps} />;
  }
  return (
    <ListRow
      accessible
      aria-busy
      title={rowProps.title}
      subtitle={`Exporting… ${percent}%`}
      leading={rowProps.leading}
      trailing={<ActivityIndicator aria-hidden color={colors.primary} />}
    />
  );
}
