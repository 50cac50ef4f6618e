import { Redirect } from 'expo-router';

/** An outdated or mistyped link opens the app's first screen. */
export function UnknownRouteScreen() {
  return <Redirect href="/" />;
}
