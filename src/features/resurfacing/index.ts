export { ResurfacingSection } from './components/summary/ResurfacingSection';
