export { BottleRow } from './components/BottleRow';
