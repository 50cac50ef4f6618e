import { Stack } from 'expo-router';

import { useStackOptions } from '../../navigation/useStackOptions';
import { useSession } from '../../sync/hooks';

export function AuthLayout() {
  const hasExpired = useSession((session) => session.status === 'expired');

  return (
    <Stack initialRouteName={hasExpired ? 'sign-in' : 'sign-up'} screenOptions={useStackOptions()}>
      <Stack.Screen name="sign-up" />
      <Stack.Screen name="sign-in" />
    </Stack>
  );
}
