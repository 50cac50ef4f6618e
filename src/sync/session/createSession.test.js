import { createFakeStorage } from '../../../dev/fakes/createFakeStorage';
import { createDeferred } from '../../../dev/testing/createDeferred';
import {
  buildErrorResponse,
  buildJsonResponse,
  buildStubbedRuntime,
  collectStorageSnapshots,
  createStubbedRuntime,
  restartRuntime,
} from '../../../dev/testing/createStubbedRuntime';

const client = { id: 'c1', name: 'Lumen SA', revision: 3 };

const createRuntime = () => createStubbedRuntime({ clients: [client] });
const getStatus = ({ session }) => session.store.getState().status;
const signIn = ({ session }, uid) => session.signIn({ email: `${uid}@example.com`, password: '' });

async function endSession({ server, sync }, code) {
  server.respond = () => buildErrorResponse(401, code);
  await sync.run();
  server.respond = null;
}

test('loads the session and its member without a request', async () => {
  const runtime = await createRuntime();
  runtime.server.requests.length = 0;

  const { session, records } = await restartRuntime(runtime);

  expect(session.store.getState()).toMatchObject({ status: 'signedIn', email: 'ana@example.com' });
  expect(records.getRecord('members', 'ana')).toMatchObject({ id: 'ana' });
  expect(runtime.server.requests).toEqual([]);
});

test('stays signed in while the token is unreadable, and syncs once it is readable', async () => {
  const { services } = await createRuntime();
  const getToken = jest.fn().mockRejectedValueOnce(new Error('Locked')).mockResolvedValue('token');
  const runtime = buildStubbedRuntime({ storage: services.storage, tokenStorage: { getToken } });

  await runtime.load();
  await runtime.sync.run();

  expect(getStatus(runtime)).toBe('signedIn');
  expect(runtime.server.requests[0].headers.authorization).toBe('Bearer token');
});

test('fails to load, and can load again, when the queue cannot be read', async () => {
  const { services, mutations } = await createRuntime();
  await mutations.deleteRecord('clients', 'c1');
  const storage = createFakeStorage(services.storage.getEntries());
  const runtime = buildStubbedRuntime({ storage, tokenStorage: services.tokenStorage });
  storage.setInterceptor(({ method }) => method === 'multiGet' && Promise.reject(new Error('I/O')));
  await expect(runtime.load()).rejects.toThrow('I/O');

  storage.setInterceptor(null);
  await runtime.load();

  expect(runtime.session.countUnsentChanges()).toBe(1);
});

test('sends the paused queue after the same member signs in again', async () => {
  const runtime = await createRuntime();
  await runtime.mutations.createRecord('clients', { name: 'Faro' });
  await endSession(runtime, 'session_expired');
  expect(getStatus(runtime)).toBe('expired');

  await signIn(runtime, 'ana');
  await runtime.sync.run();

  expect(runtime.session.countUnsentChanges()).toBe(0);
  expect(runtime.records.getTable('clients').size).toBe(2);
});

test('erases an expired account when another member signs in', async () => {
  const runtime = await createRuntime();
  await endSession(runtime, 'session_expired');

  await signIn(runtime, 'ben');

  expect(runtime.records.getTable('clients').size).toBe(0);
  expect(JSON.stringify(runtime.services.storage.getEntries())).not.toContain('Lumen');
});

test('erases everything when the server says that the account was deleted', async () => {
  const runtime = await createRuntime();
  const eraseFiles = jest.fn();
  runtime.session.addEraseHandler(eraseFiles);
  await runtime.accountStorage.setItem('draft', 'Hello');

  await endSession(runtime, 'account_deleted');

  expect(runtime.session.store.getState().signOutReason).toBe('accountDeleted');
  expect(runtime.services.storage.getEntries()).toEqual([]);
  expect(eraseFiles).toHaveBeenCalledTimes(1);
});

test('signs out offline', async () => {
  const runtime = await createRuntime();
  runtime.services.connectivity.setOnline(false);

  await runtime.session.signOut();

  expect(getStatus(runtime)).toBe('signedOut');
  expect(await runtime.services.tokenStorage.getToken()).toBeNull();
});

test('finishes an interrupted erase at the next start', async () => {
  const runtime = await createRuntime();
  const snapshots = await collectStorageSnapshots(runtime, runtime.session.signOut);

  const restarted = await restartRuntime(runtime, snapshots[1]);

  expect(getStatus(restarted)).toBe('signedOut');
  expect(restarted.services.storage.getEntries()).toEqual([]);
});

test("drops the first account's page that arrives after the second signed in", async () => {
  const runtime = await createRuntime();
  runtime.server.respond = async ({ path }) => {
    if (path !== '/sync') return null;
    await runtime.session.signOut();
    await signIn(runtime, 'ben');
    return buildJsonResponse({ cursor: 'late', records: { clients: [client] }, deletions: [] });
  };

  await runtime.sync.run();

  expect(runtime.records.getTable('clients').size).toBe(0);
  expect(JSON.stringify(runtime.services.storage.getEntries())).not.toContain('Lumen');
});

test('erases a write that was in flight at sign-out', async () => {
  const { services, session, accountStorage } = await createRuntime();
  const diskDelay = createDeferred();
  services.storage.setInterceptor(({ method }) => method === 'setItem' && diskDelay.promise);
  const write = accountStorage.setItem('draft', 'Hello');

  setTimeout(diskDelay.resolve, 10);
  await Promise.all([session.signOut(), write]);

  expect(services.storage.getEntries()).toEqual([]);
});

test('adds the counts of features to the unsent changes', async () => {
  const { session, mutations } = await createRuntime();
  await mutations.deleteRecord('clients', 'c1');

  session.addUnsentCounter(() => 2);

  expect(session.countUnsentChanges()).toBe(3);
});
