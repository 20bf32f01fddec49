export { SettingsMenuScreen } from './screens/SettingsMenuScreen';
