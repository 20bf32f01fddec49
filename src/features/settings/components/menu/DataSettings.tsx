import type { ReactNode } from 'react';

import {
  IconTile,
  ListRow,
  RowGroup,
  useAppNavigation,
} from '../../../../shared';
import { useAppStore } from '../../../../store/StoreContext';
import { EMOTION_COLORS } from '../../../../theme';
import { useBackupExport } from '../../hooks/useBackupExport';
import { OversizedBackupSheet } from '../OversizedBackupSheet';
import { ExportRow } from './ExportRow';

export function DataSettings({
  onErasePress,
}: {
  onErasePress: () => void;
}): ReactNode {
  const navigation = useAppNavigation();
  const backupExport = useBackupExport('The backup could not be exported.');
  // An erase that queued behind an export would delete the file before it is shared.
  const isBusy = useAppStore((state) => state.dataTask !== null);

  return (
    <>
      <RowGroup>
        <ExportRow
          taskKind="backupExport"
          title="Export a backup (JSON)"
          subtitle="Everything, in one file"
          leading={
            <IconTile
              icon="tray-arrow-up"
              accentColor={EMOTION_COLORS.sadness}
            />
          }
          onPress={backupExport.run}
        />
        <ExportRow
          taskKind="csvExport"
          title="Export spreadsheets (CSV)"
          subtitle="One file for each table"
          leading={
            <IconTile icon="table-large" accentColor={EMOTION_COLORS.fear} />
          }
          onPress={() => navigation.navigate('CsvExport')}
        />
        <ListRow
          title="Import a backup"
          subtitle="Replaces everything on this phone"
          leading={
            <IconTile
              icon="tray-arrow-down"
              accentColor={EMOTION_COLORS.disgust}
            />
          }
          onPress={
            isBusy ? undefined : () => navigation.navigate('BackupImport')
          }
        />
        <ListRow
          title="Erase"
          subtitle="Removes everything you have written"
          leading={
            <IconTile
              icon="trash-can-outline"
              accentColor={EMOTION_COLORS.anger}
            />
          }
          isDestructive
          onPress={isBusy ? undefined : onErasePress}
        />
      </RowGroup>
      <OversizedBackupSheet backupExport={backupExport} />
    </>
  );
}
