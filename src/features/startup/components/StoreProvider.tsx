import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import type { Services } from '../../../services/services';
import { useAsyncResult } from '../../../shared';
import { createAppStore } from '../../../store/createAppStore';
import {
  StoreContext,
  type StoreContextValue,
} from '../../../store/StoreContext';
import { FONT_ASSETS } from '../../../theme/fontAssets';
import { StartupFailureScreen } from '../screens/StartupFailureScreen';

interface StoreProviderProps {
  services: Services;
  children: ReactNode;
}

async function createContextValue({
  openDatabase,
  ...services
}: Services): Promise<StoreContextValue> {
  const dependencies = { ...services, database: await openDatabase() };
  return { dependencies, store: await createAppStore(dependencies) };
}

/** Keeps the splash screen up until the fonts and the database have loaded or failed. */
export function StoreProvider({
  services,
  children,
}: StoreProviderProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const startup = useAsyncResult('startup', () => createContextValue(services));
  // After fontError the diary remains usable in the system font.
  const areFontsSettled = areFontsLoaded || fontError !== null;
  const isSettled =
    areFontsSettled && (startup.data !== undefined || startup.hasFailed);

  useEffect(() => {
    if (isSettled) {
      hideSplashScreen();
    }
  }, [isSettled]);

  if (!isSettled) {
    return null;
  }
  if (startup.data === undefined) {
    return (
      <StartupFailureScreen error={startup.error} onRetry={startup.retry} />
    );
  }
  return <StoreContext value={startup.data}>{children}</StoreContext>;
}
