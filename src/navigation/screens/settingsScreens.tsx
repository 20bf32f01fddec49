import {
  AboutScreen,
  BackupImportScreen,
  CsvExportScreen,
  FontLicenseScreen,
  SettingsMenuScreen,
} from '../../features/settings';
import { Stack } from '../navigators';

export const SETTINGS_SCREENS = (
  <>
    <Stack.Screen name="Settings" component={SettingsMenuScreen} />
    <Stack.Screen name="BackupImport" component={BackupImportScreen} />
    <Stack.Screen name="CsvExport" component={CsvExportScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
    <Stack.Screen name="FontLicense" component={FontLicenseScreen} />
  </>
);
