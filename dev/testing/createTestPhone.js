import { randomUUID } from 'node:crypto';

import WebSocket from 'ws';

import { createSyncRuntime } from '../../src/sync/createSyncRuntime';
import { createFakeCoreServices, createFakeTokenStorage } from '../fakes/createFakeCoreServices';
import { createFakeStorage } from '../fakes/createFakeStorage';

export const buildTestLogin = () => ({
  email: `${randomUUID()}@example.com`,
  password: 'correct horse battery',
});

/**
 * A signed-in, synced runtime on the test server. It creates a team, or joins the team of the
 * owner's phone `teammateOf`. It syncs only on `sync.run()`, until `start()` is called.
 */
export async function createTestPhone({
  teammateOf,
  teamName = 'Estudio Norte',
  name = 'Ana Ruiz',
  apiUrl = process.env.TEST_API_URL,
  fetch = globalThis.fetch,
  createRuntime = createSyncRuntime,
} = {}) {
  let interceptRequest = null;

  const phone = {
    login: buildTestLogin(),

    /** `interceptor(request, send)` returns the response. Null restores the plain network. */
    setRequestInterceptor(interceptor) {
      interceptRequest = interceptor;
    },

    /** Kills the app and starts it from what it had stored. The old runtime reaches nothing. */
    async restart({ isOnline = true, interceptStorage = null } = {}) {
      const { storage, tokenStorage, connectivity } = phone.services;
      const storageSnapshot = createFakeStorage(storage.getEntries());
      storageSnapshot.setInterceptor(interceptStorage);
      phone.stop();
      connectivity.setOnline(false);
      await launch(storageSnapshot, createFakeTokenStorage(await tokenStorage.getToken()));
      phone.services.connectivity.setOnline(isOnline);
    },
  };

  async function launch(storage, tokenStorage) {
    const services = createFakeCoreServices({
      apiUrl,
      WebSocket,
      storage,
      tokenStorage,
      fetch: (request, options) =>
        interceptRequest ? interceptRequest(request, fetch) : fetch(request, options),
    });
    const runtime = createRuntime(services);
    Object.assign(phone, runtime, { runtime });
    await runtime.load();
  }

  await launch(createFakeStorage(), createFakeTokenStorage());
  const team = teammateOf
    ? { inviteCode: (await teammateOf.api.request('GET', '/team')).inviteCode }
    : { teamName };
  await phone.session.signUp({ ...phone.login, name, ...team });
  await phone.sync.run();
  return phone;
}
