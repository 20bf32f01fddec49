export type SettingsRoutes = {
  Settings: undefined;
  BackupImport: undefined;
  CsvExport: undefined;
  About: undefined;
  FontLicense: { fontIndex: number };
};
