import type { ReactNode } from 'react';

import {
  formatFileSize,
  formatTableName,
} from '../../../domain/backup/backupFormat';
import { formatCount, joinParts } from '../../../domain/text/textFormat';
import {
  AppIcon,
  AppText,
  IconTile,
  ListRow,
  RowGroup,
  ScrollContent,
  useAsyncAction,
} from '../../../shared';
import type { CsvExport } from '../../../store/backup/exportFiles';
import { useDependencies } from '../../../store/StoreContext';
import { TABLE_STYLES } from './tableStyles';

export function CsvFileList({
  csvExports,
}: {
  csvExports: readonly CsvExport[];
}): ReactNode {
  const { fileService } = useDependencies();
  // One action for all rows, because the share sheet takes one file at a time.
  const shareAction = useAsyncAction(
    fileService.shareFile,
    'That file could not be shared.',
  );

  return (
    <ScrollContent>
      <AppText color="onSurfaceVariant">
        Tap a file to share it. These are for reading in a spreadsheet; only a
        backup can be restored.
      </AppText>
      <RowGroup>
        {csvExports.map(({ tableName, rowCount, file }) => {
          const title = formatTableName(tableName);
          const rowCountText = formatCount(rowCount, 'row');
          return (
            <ListRow
              key={tableName}
              title={title}
              subtitle={joinParts([
                rowCountText,
                formatFileSize(file.byteCount),
              ])}
              leading={<IconTile {...TABLE_STYLES[tableName]} />}
              trailing={<AppIcon name="tray-arrow-up" />}
              accessibilityLabel={`Share ${title}, ${rowCountText}`}
              onPress={() => shareAction.run(file)}
            />
          );
        })}
      </RowGroup>
    </ScrollContent>
  );
}
