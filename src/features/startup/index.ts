export { ErrorBoundary } from './components/ErrorBoundary';
export { StoreProvider } from './components/StoreProvider';
export { ThemeProvider } from './components/ThemeProvider';
