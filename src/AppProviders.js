import { QueryClientProvider } from '@tanstack/react-query';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { CrashBoundary } from './features/shell/CrashBoundary';
import { StartupGate } from './features/shell/StartupGate';
import { ServicesProvider } from './services/ServicesContext';
import { RuntimeProvider } from './sync/RuntimeContext';
import { ThemeProvider } from './theme/ThemeProvider';

export function AppProviders({ runtime, children }) {
  const theme = useStore(runtime.preferences, (preferences) => preferences.theme);

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesProvider services={runtime.services}>
            <RuntimeProvider runtime={runtime}>
              <QueryClientProvider client={runtime.queryClient}>
                <I18nextProvider i18n={runtime.locale.i18n}>
                  <ThemeProvider preference={theme}>
                    <CrashBoundary onError={runtime.services.crashReports.captureError}>
                      <StartupGate>{children}</StartupGate>
                    </CrashBoundary>
                  </ThemeProvider>
                </I18nextProvider>
              </QueryClientProvider>
            </RuntimeProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
