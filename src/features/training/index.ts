export { PantryShelfEditorScreen } from './screens/PantryShelfEditorScreen';
export { PantryShelfListScreen } from './screens/PantryShelfListScreen';
export { SessionListScreen } from './screens/SessionListScreen';
export { SessionResultScreen } from './screens/SessionResultScreen';
export { SessionRunnerScreen } from './screens/SessionRunnerScreen';
