export { CardDetailScreen } from './screens/CardDetailScreen';
export { FamilyDetailScreen } from './screens/FamilyDetailScreen';
export { LexiconScreen } from './screens/LexiconScreen';
