import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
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
import { SnackbarHost } from './shared';

export function App({ services }: { services: Services }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider>
            <StoreProvider services={services}>
              <ErrorBoundary>
                <BottomSheetModalProvider>
                  <RootNavigator />
                  <SnackbarHost />
                </BottomSheetModalProvider>
              </ErrorBoundary>
            </StoreProvider>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
