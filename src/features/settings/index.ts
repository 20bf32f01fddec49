export { AboutScreen } from './screens/AboutScreen';
export { BackupImportScreen } from './screens/BackupImportScreen';
export { CsvExportScreen } from './screens/CsvExportScreen';
export { FontLicenseScreen } from './screens/FontLicenseScreen';
export { SettingsMenuScreen } from './screens/SettingsMenuScreen';
