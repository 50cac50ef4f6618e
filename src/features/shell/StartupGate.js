import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { useRuntime } from '../../sync/RuntimeContext';
import { useAppFonts } from '../../theme/useAppFonts';

/** Keeps the splash screen up until the stored state and the fonts are in memory. */
export function StartupGate({ children }) {
  const runtime = useRuntime();
  const areFontsReady = useAppFonts();
  const [loadState, setLoadState] = useState({ isLoaded: false, error: null });
  const isReady = loadState.isLoaded && areFontsReady;

  useEffect(() => {
    runtime.load().then(
      () => setLoadState({ isLoaded: true, error: null }),
      (error) => setLoadState({ isLoaded: false, error }),
    );
  }, [runtime]);

  useEffect(() => {
    if (!isReady) return undefined;
    hideSplashScreen();
    runtime.start();
    return () => void runtime.stop();
  }, [isReady, runtime]);

  if (loadState.error) throw loadState.error;
  return isReady ? children : null;
}
