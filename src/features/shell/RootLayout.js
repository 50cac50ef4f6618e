import { Stack, ThemeProvider } from 'expo-router';

import { DialogProvider } from '../../components/DialogProvider';
import { ToastHost } from '../../components/ToastHost';
import { useNavigationTheme } from '../../navigation/useNavigationTheme';
import { useStackOptions } from '../../navigation/useStackOptions';
import { useSession } from '../../sync/hooks';

export function RootLayout() {
  const isSignedIn = useSession((session) => session.status === 'signedIn');

  return (
    <ThemeProvider value={useNavigationTheme()}>
      <DialogProvider>
        <Stack screenOptions={{ ...useStackOptions(), animation: 'fade' }}>
          <Stack.Protected guard={isSignedIn}>
            <Stack.Screen name="(app)" />
          </Stack.Protected>
          <Stack.Protected guard={!isSignedIn}>
            <Stack.Screen name="(auth)" />
          </Stack.Protected>
        </Stack>
        <ToastHost />
      </DialogProvider>
    </ThemeProvider>
  );
}
