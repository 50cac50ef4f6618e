import { act, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import WebSocket from 'ws';

import { createRuntime } from '../../src/createRuntime';
import { createFakeServices } from '../fakes/createFakeServices';
import { renderRoutes } from './renderRoutes';
import { putRecords, signUpMember, signUpOwner } from './testSessions';

// With a cold cache, the first mount of a file also transforms every module that loads lazily.
const FIRST_MOUNT_TIMEOUT_MS = 240_000;
jest.setTimeout(FIRST_MOUNT_TIMEOUT_MS + 60_000);

const openApps = [];

function throwCrashReports({ crashReports }) {
  if (crashReports.errors.length === 0) return;
  const [error] = crashReports.errors;
  throw new Error(
    `The app reported an error; call app.takeCrashReports() if the test expects it.\n${error?.stack}`,
  );
}

afterEach(async () => {
  const apps = openApps.splice(0);
  for (const app of apps) {
    await app.close();
    app.services.connectivity.setOnline(false);
  }
  apps.forEach((app) => throwCrashReports(app.services));
});

function createApp({ services, session, teammate }) {
  let view = null;
  let pathname = null;

  const app = {
    services,
    session,
    teammate,
    runtime: createRuntime(services),
    getPathname: () => pathname,
    navigate: (path) => act(async () => router.push(path)),
    goBack: () => act(async () => router.back()),
    setOnline: (isOnline) => act(async () => services.connectivity.setOnline(isOnline)),
    /** Pushes the queue and pulls, as pull-to-refresh does. */
    sync: () => act(() => app.runtime.sync.run()),
    takeCrashReports: () => services.crashReports.errors.splice(0),

    async open(path) {
      pathname = null;
      view = renderRoutes({
        runtime: app.runtime,
        path,
        onPathnameChange: (newPathname) => (pathname = newPathname),
      });
      await waitFor(
        () => {
          if (pathname === null && services.crashReports.errors.length === 0) {
            throw new Error(`The router did not mount at "${path}".`);
          }
        },
        { timeout: FIRST_MOUNT_TIMEOUT_MS },
      );
    },

    async close() {
      await view?.unmountAsync();
      view = null;
    },

    /** Relaunches the app on the same storage, files and fakes, with a new `app.runtime`. */
    async restart({ path = '/', isOnline } = {}) {
      await app.close();
      // A cycle of the old runtime must not write to storage after the new one has read it.
      await waitFor(() => expect(app.runtime.sync.store.getState().isSyncing).toBe(false));
      await services.files.deletePath('temporary');
      if (isOnline !== undefined) services.connectivity.setOnline(isOnline);
      app.runtime = createRuntime(services);
      await app.open(path);
    },
  };
  return app;
}

/**
 * Renders the real routes against the real server, signed in as the owner of a new team, with
 * `records` already downloaded. An error that reaches the crash reports fails the test.
 *
 * @param options.path The first route.
 * @param options.records `{ clients: [buildClient()], ... }`, or a function of
 *   `{ session, teammate }` that returns it.
 * @param options.session Signs in with this session from `testSessions.js` instead.
 * @param options.withTeammate Adds a second member, whose session is `app.teammate`.
 * @param options.isSignedIn False starts as a fresh install.
 * @param options.isDownloaded False renders before the first download.
 * @param options.isOnline False goes offline before the first render.
 * @param options.localeSettings Overrides fields of `getLocaleSettings()`.
 * @param options.fetch Replaces the network under the fake connectivity, to delay or fail requests.
 * @param options.prepare Runs with the app just before the first render, to script its fakes.
 */
export async function renderApp({
  path = '/',
  records = {},
  session: givenSession,
  withTeammate = false,
  isSignedIn = true,
  isDownloaded = true,
  isOnline = true,
  localeSettings,
  fetch,
  prepare,
} = {}) {
  const session = givenSession ?? (isSignedIn ? await signUpOwner() : null);
  const teammate = withTeammate ? await signUpMember(session) : null;
  await putRecords(
    session,
    typeof records === 'function' ? records({ session, teammate }) : records,
  );

  const apiUrl = process.env.TEST_API_URL;
  const services = createFakeServices({ apiUrl, fetch, WebSocket, localeSettings });
  const app = createApp({ services, session, teammate });
  openApps.push(app);

  if (isSignedIn) {
    await app.runtime.load();
    await app.runtime.session.signIn(session.login);
    if (isDownloaded) await app.runtime.sync.run();
  }
  services.connectivity.setOnline(isOnline);
  await prepare?.(app);
  await app.open(path);
  return app;
}
