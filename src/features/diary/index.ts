export { EntryCommentEditorScreen } from './screens/EntryCommentEditorScreen';
export { EntryCreateScreen } from './screens/EntryCreateScreen';
export { EntryDetailScreen } from './screens/EntryDetailScreen';
export { EntryEditScreen } from './screens/EntryEditScreen';
export { EntryListScreen } from './screens/EntryListScreen';
export { EntrySearchScreen } from './screens/EntrySearchScreen';
