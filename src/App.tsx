import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import {
  ErrorBoundary,
  StoreProvider,
  ThemeProvider,
} from './features/startup';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/services';
import { SheetProvider, SnackbarHost } from './shared';

export function App({ services }: { services: Services }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider>
            <StoreProvider services={services}>
              <ErrorBoundary>
                <SheetProvider>
                  <RootNavigator />
                  <SnackbarHost />
                </SheetProvider>
              </ErrorBoundary>
            </StoreProvider>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
