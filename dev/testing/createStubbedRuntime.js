import { createSyncRuntime } from '../../src/sync/createSyncRuntime';
import { createFakeCoreServices, createFakeTokenStorage } from '../fakes/createFakeCoreServices';
import { createFakeStorage } from '../fakes/createFakeStorage';

export const buildJsonResponse = (body, status = 200) =>
  new Response(JSON.stringify(body), { status });

export const buildErrorResponse = (status, code) => buildJsonResponse({ code }, status);

/**
 * Scripted responses for unit tests. It signs in any email, as the uid before its `@`, serves the
 * pages in `pages` once each, and echoes writes. `respond(request)` can answer in its place.
 */
export function createStubServer() {
  const server = { pages: [], requests: [], respond: null, revision: 1_000_000 };

  function getDefaultResponse({ method, path, body }) {
    if (path === '/auth/signin') {
      const [uid] = body.email.split('@');
      const team = { id: `team-of-${uid}`, name: 'Estudio Norte', revision: 1 };
      const member = { uid, teamId: team.id, name: uid, revision: 2 };
      return buildJsonResponse({ token: `token-of-${uid}`, member, team });
    }
    if (path === '/sync') {
      const page = { cursor: 'cursor', hasMore: false, records: {}, deletions: [] };
      return buildJsonResponse({ ...page, ...server.pages.shift() });
    }
    if (method !== 'PUT') return new Response(null, { status: 204 });
    server.revision += 1;
    return buildJsonResponse({ ...body, id: path.split('/').pop(), revision: server.revision });
  }

  server.listWrites = () => server.requests.filter(({ path }) => path.startsWith('/records/'));

  server.fetch = async (fetchRequest) => {
    const { pathname, searchParams } = new URL(fetchRequest.url);
    const text = await fetchRequest.text();
    const request = {
      method: fetchRequest.method,
      path: pathname,
      query: Object.fromEntries(searchParams),
      headers: Object.fromEntries(fetchRequest.headers),
      body: text ? JSON.parse(text) : undefined,
    };
    server.requests.push(request);
    return (await server.respond?.(request)) ?? getDefaultResponse(request);
  };
  return server;
}

/** A runtime on a stub server that has not loaded yet. */
export function buildStubbedRuntime({ server = createStubServer(), ...services } = {}) {
  const runtime = createSyncRuntime(
    createFakeCoreServices({ apiUrl: 'http://api.test', fetch: server.fetch, ...services }),
  );
  return { ...runtime, server };
}

/** A runtime signed in as `ana`, which has downloaded `records` (arrays by type). */
export async function createStubbedRuntime(records = {}) {
  const runtime = buildStubbedRuntime();
  await runtime.session.signIn({ email: 'ana@example.com', password: 'password' });
  runtime.server.pages.push({ records });
  await runtime.sync.run();
  return runtime;
}

/** A new runtime that has loaded a copy of what `runtime` has stored. */
export async function restartRuntime(
  { services, server },
  entries = services.storage.getEntries(),
) {
  const runtime = buildStubbedRuntime({
    server,
    storage: createFakeStorage(entries),
    tokenStorage: createFakeTokenStorage(await services.tokenStorage.getToken()),
  });
  await runtime.load();
  return runtime;
}

/** Runs `action`, and returns what storage held before each write and at the end. */
export async function collectStorageSnapshots({ services: { storage } }, action) {
  const snapshots = [];
  storage.setInterceptor(({ method, parameters, isWrite }) => {
    if (isWrite) snapshots.push(storage.getEntries());
    // On iOS, a crash can interrupt multiSet between two keys.
    if (method === 'multiSet') snapshots.push([...storage.getEntries(), parameters[0][0]]);
  });
  await action();
  storage.setInterceptor(null);
  return [...snapshots, storage.getEntries()];
}
