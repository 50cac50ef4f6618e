import { createDeferred } from '../../../dev/testing/createDeferred';
import {
  buildErrorResponse,
  createStubbedRuntime,
  restartRuntime,
} from '../../../dev/testing/createStubbedRuntime';

const createRuntime = () =>
  createStubbedRuntime({
    projects: [{ id: 'p1', name: 'Website', revision: 3 }],
    tasks: [{ id: 't1', projectId: 'p1', title: 'Draft', revision: 4 }],
  });

const getItems = ({ mutations }) => mutations.store.getState().items;
const getStates = (runtime) => getItems(runtime).map(({ state }) => state);

function failWrites(server, status, pathPrefix = '/records/') {
  server.respond = ({ path }) => (path.startsWith(pathPrefix) ? buildErrorResponse(status) : null);
}

test.each([
  [408, 'pending'],
  [429, 'pending'],
  [503, 'pending'],
  [403, 'rejected'],
  [422, 'rejected'],
])('leaves an item that gets %i %s, also after a restart', async (status, expectedState) => {
  const runtime = await createRuntime();
  failWrites(runtime.server, status);
  await runtime.mutations.createRecord('clients', { name: 'Lumen' });

  await runtime.sync.run();

  expect(getItems(await restartRuntime(runtime))).toMatchObject([
    { state: expectedState, error: { status }, attemptCount: 1 },
  ]);
});

test('sends only a few items of a long queue to a failing server', async () => {
  const { server, mutations, sync } = await createRuntime();
  failWrites(server, 503);
  for (let count = 0; count < 20; count += 1) await mutations.createRecord('clients', { count });

  await sync.run();

  expect(server.listWrites()).toHaveLength(3);
});

test('reaches an edit behind many items that always fail', async () => {
  const runtime = await createRuntime();
  const { server, mutations, sync } = runtime;
  failWrites(server, 500, '/records/clients');
  for (let count = 0; count < 4; count += 1) await mutations.createRecord('clients', { count });
  await mutations.updateRecord('tasks', 't1', { title: 'Unrelated' });

  await sync.run();
  await sync.run();

  expect(getItems(runtime).map(({ type }) => type)).not.toContain('tasks');
});

test('neither sends nor shows the rest of a batch behind a rejected item', async () => {
  const runtime = await createRuntime();
  failWrites(runtime.server, 422, '/records/clients');
  await runtime.mutations.applyBatch([
    { action: 'create', type: 'clients', id: 'c1', fields: {} },
    { action: 'delete', type: 'tasks', id: 't1' },
  ]);

  await runtime.sync.run();

  expect(getStates(runtime)).toEqual(['rejected', 'waiting']);
  expect(runtime.records.getRecord('tasks', 't1')).not.toBeNull();
});

test('holds the delete of a project until a task has moved out of it', async () => {
  const { server, mutations, sync } = await createRuntime();
  failWrites(server, 500, '/records/tasks');
  await mutations.updateRecord('tasks', 't1', { projectId: 'p2' });
  await mutations.deleteRecord('projects', 'p1');

  await sync.run();

  expect(server.listWrites().map(({ method }) => method)).toEqual(['PUT']);
});

test('sends a correction that is made while the item is in flight', async () => {
  const runtime = await createRuntime();
  const { server, mutations, sync } = runtime;
  await mutations.createRecord('clients', { name: 'Lumne' });
  server.respond = async ({ body }) => {
    if (body?.name === 'Lumne') await mutations.correct(getItems(runtime)[0].id, { name: 'Lumen' });
  };

  await sync.run();
  await sync.run();

  const [first, second] = server.listWrites();
  expect(second.body).toEqual({ name: 'Lumen' });
  expect(second.headers['idempotency-key']).not.toBe(first.headers['idempotency-key']);
});

test('keeps an item queued until its result is cached', async () => {
  const runtime = await createRuntime();
  await runtime.mutations.createRecord('clients', { name: 'Lumen' });
  runtime.services.storage.setWritesFailing(true);

  await runtime.sync.run();

  expect(getStates(runtime)).toEqual(['pending']);
  expect(runtime.sync.store.getState().hasFailed).toBe(true);
});

test('coalesces the calls made during a cycle into one more cycle', async () => {
  const { server, sync } = await createRuntime();
  server.requests.length = 0;

  await Promise.all([sync.run(), sync.run(), sync.run(), sync.run()]);

  expect(server.requests).toHaveLength(2);
});

test('keeps a child that arrives a page before its parent', async () => {
  const { server, sync, records } = await createRuntime();
  server.pages.push(
    { hasMore: true, records: { tasks: [{ id: 't2', projectId: 'p2', revision: 5 }] } },
    { records: { projects: [{ id: 'p2', revision: 6 }] } },
  );

  await sync.run();

  expect(records.getRecord('tasks', 't2').projectId).toBe('p2');
});

test('reports offline while the server is unreachable', async () => {
  const { server, sync } = await createRuntime();
  server.respond = () => Promise.reject(new TypeError('Network request failed'));

  await sync.run();

  expect(sync.store.getState()).toMatchObject({ isOnline: false, hasFailed: true });
});

test('retries by itself after a failure, once started', async () => {
  const runtime = await createRuntime();
  const success = createDeferred();
  failWrites(runtime.server, 503);
  await runtime.mutations.createRecord('clients', { name: 'Lumen' });
  runtime.sync.subscribeToCompletion(({ hasFailed }) => {
    runtime.server.respond = null;
    if (!hasFailed) success.resolve();
  });

  runtime.start();
  await success.promise;
  runtime.stop();

  expect(getItems(runtime)).toEqual([]);
});
