import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { render } from '@testing-library/react-native';
import { ExpoRoot, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { AppProviders } from '../../src/AppProviders';

const ROUTE_DIRECTORY = join(__dirname, '../../app');

/** Stands in for Metro's `require.context`. A route's module loads when its screen first opens. */
function createRouteContext() {
  const keys = readdirSync(ROUTE_DIRECTORY, { recursive: true })
    .filter((name) => name.endsWith('.js'))
    .map((name) => `./${name}`);
  return Object.assign((key) => require(join(ROUTE_DIRECTORY, key)), { keys: () => keys });
}

/**
 * Renders what `App` renders, at `path`. Expo Router's `renderRouter` is not used, because it
 * turns on fake timers, which stall real network I/O.
 */
export function renderRoutes({ runtime, path, onPathnameChange }) {
  function PathnameObserver({ children }) {
    const pathname = usePathname();
    useEffect(() => {
      onPathnameChange(pathname);
    }, [pathname]);
    return children;
  }

  // On Android, the router restores the previous navigation state when it sees a context again.
  return render(
    <AppProviders runtime={runtime}>
      <ExpoRoot context={createRouteContext()} location={path} wrapper={PathnameObserver} />
    </AppProviders>,
  );
}
