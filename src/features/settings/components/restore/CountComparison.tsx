import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import {
  TABLE_NAMES,
  type RecordCounts,
  type UserData,
} from '../../../../domain/backup/backup';
import { formatTableName } from '../../../../domain/backup/backupFormat';
import { formatInteger } from '../../../../domain/text/textFormat';
import { AppIcon, AppText, RowGroup } from '../../../../shared';
import {
  COMPACT_MAX_FONT_SCALE,
  getAccentForeground,
  SPACING,
  type TextVariant,
} from '../../../../theme';
import { TABLE_STYLES } from '../tableStyles';

interface CountComparisonProps {
  currentCounts: RecordCounts;
  data: UserData;
}

function Cell({
  text,
  variant,
}: {
  text: string;
  variant: TextVariant;
}): ReactNode {
  return (
    <AppText
      variant={variant}
      color={variant === 'rowTitle' ? 'onSurface' : 'onSurfaceVariant'}
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      style={styles.cell}
    >
      {text}
    </AppText>
  );
}

export function CountComparison({
  currentCounts,
  data,
}: CountComparisonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <RowGroup>
      <View aria-hidden style={styles.row}>
        <Cell text="Now" variant="label" />
        <Cell text="Backup" variant="label" />
      </View>
      {TABLE_NAMES.map((tableName) => {
        const { icon, accentColor } = TABLE_STYLES[tableName];
        const title = formatTableName(tableName);
        const currentText = formatInteger(currentCounts[tableName]);
        const backupText = formatInteger(data[tableName].length);
        return (
          <View
            key={tableName}
            accessible
            accessibilityLabel={`${title}: ${currentText} now, ${backupText} in the backup`}
            style={styles.row}
          >
            <AppIcon
              name={icon}
              color={getAccentForeground(colors, accentColor)}
            />
            <AppText
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </AppText>
            <Cell text={currentText} variant="body" />
            <Cell text={backupText} variant="rowTitle" />
          </View>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    justifyContent: 'flex-end',
    paddingVertical: 10,
  },
  title: { flex: 1 },
  cell: { fontVariant: ['tabular-nums'], minWidth: 60, textAlign: 'right' },
});
