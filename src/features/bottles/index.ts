export { BottleRow } from './components/BottleRow';
export { BottleField } from './components/picker/BottleField';
export { useBottle } from './hooks/useBottles';
export { BottleCreateScreen } from './screens/BottleCreateScreen';
export { BottleDetailScreen } from './screens/BottleDetailScreen';
export { BottleEditScreen } from './screens/BottleEditScreen';
export { BottleListScreen } from './screens/BottleListScreen';
export { WearListScreen } from './screens/WearListScreen';
