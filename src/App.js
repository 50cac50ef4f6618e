import '../global.css';

import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppProviders } from './AppProviders';

const routes = require.context('../app');

preventAutoHideAsync();

export function App({ runtime }) {
  return (
    <AppProviders runtime={runtime}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
