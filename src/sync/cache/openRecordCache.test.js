import {
  buildErrorResponse,
  collectStorageSnapshots,
  createStubbedRuntime,
  restartRuntime,
} from '../../../dev/testing/createStubbedRuntime';

const buildClients = (count, fields) =>
  Array.from({ length: count }, (_, index) => ({
    id: `c${index}`,
    name: `Client ${index}`,
    revision: 3,
    ...fields,
  }));

const getClientNames = ({ records }) =>
  Array.from(records.getTable('clients').values(), ({ name }) => name);

const replaceValues = ({ services }, keyPart, value) =>
  services.storage.getEntries().map(([key, old]) => [key, key.includes(keyPart) ? value : old]);

const createLargeRuntime = () =>
  createStubbedRuntime({ clients: buildClients(5000, { notes: '語'.repeat(700) }) });

test('loads a 10 MB cache and 5 queued edits after a restart', async () => {
  const runtime = await createLargeRuntime();
  for (const id of ['c0', 'c1', 'c2', 'c3', 'c4']) {
    await runtime.mutations.updateRecord('clients', id, { name: 'Edited' });
  }

  const names = getClientNames(await restartRuntime(runtime));

  expect(runtime.services.storage.getBytesWritten()).toBeGreaterThan(10_000_000);
  expect(names).toHaveLength(5000);
  expect(names.filter((name) => name === 'Edited')).toHaveLength(5);
});

test('keeps every value under 256 KB of UTF-8', async () => {
  const { services } = await createLargeRuntime();

  expect(services.storage.getLargestValueBytes()).toBeLessThanOrEqual(256 * 1024);
});

test('writes under 300 KB to store and sync one edit', async () => {
  const { services, mutations, sync } = await createLargeRuntime();
  const initialBytes = services.storage.getBytesWritten();

  await mutations.updateRecord('clients', 'c2500', { name: 'Edited' });
  await sync.run();

  expect(services.storage.getBytesWritten() - initialBytes).toBeLessThan(300_000);
});

test('drops superseded records from storage', async () => {
  const runtime = await createStubbedRuntime({ clients: buildClients(600, { name: 'Old name' }) });

  runtime.server.pages.push({ records: { clients: buildClients(600, { revision: 4 }) } });
  await runtime.sync.run();

  expect(JSON.stringify(runtime.services.storage.getEntries())).not.toContain('Old name');
  expect(getClientNames(await restartRuntime(runtime))).toHaveLength(600);
});

test('stores a page and its cursor together, wherever the app is killed', async () => {
  const runtime = await createStubbedRuntime();
  runtime.server.pages.push({ cursor: 'next', records: { clients: buildClients(3000) } });

  for (const snapshot of await collectStorageSnapshots(runtime, runtime.sync.run)) {
    const restarted = await restartRuntime(runtime, snapshot);
    await restarted.sync.run();

    const { since } = runtime.server.requests.at(-1).query;
    expect(getClientNames(restarted)).toHaveLength(since === 'next' ? 3000 : 0);
  }
});

test('never shows a deleted project’s task again, wherever the app is killed', async () => {
  const runtime = await createStubbedRuntime({
    projects: [{ id: 'p1', revision: 3 }],
    tasks: [{ id: 't1', projectId: 'p1', revision: 4 }],
  });
  await runtime.mutations.deleteRecord('projects', 'p1');

  for (const snapshot of await collectStorageSnapshots(runtime, runtime.sync.run)) {
    const { records } = await restartRuntime(runtime, snapshot);

    expect(records.getRecord('tasks', 't1')).toBeNull();
  }
});

test.each(['manifest', 'segment:'])(
  'downloads again and keeps the queue when a %s value is unreadable',
  async (keyPart) => {
    const runtime = await createStubbedRuntime({ clients: buildClients(1) });
    await runtime.mutations.createRecord('clients', { name: 'Unsent' });
    const restarted = await restartRuntime(runtime, replaceValues(runtime, keyPart, '[{"id'));
    restarted.server.respond = ({ path, query }) => {
      if (path !== '/sync') return buildErrorResponse(503, 'unavailable');
      if (!query.since) restarted.server.pages.push({ records: { clients: buildClients(1) } });
      return null;
    };
    expect(getClientNames(restarted)).toEqual(['Unsent']);

    await restarted.sync.run();

    expect(getClientNames(restarted).sort()).toEqual(['Client 0', 'Unsent']);
  },
);

test('keeps the old records until the replacement download is complete', async () => {
  const runtime = await createStubbedRuntime({ clients: buildClients(1, { name: 'Old' }) });
  const clients = [{ id: 'other', name: 'Restored', revision: 1 }];
  runtime.server.pages.push({ cursor: 'page-2', hasMore: true, records: { clients } });
  let namesDuringDownload;
  runtime.server.respond = ({ query }) => {
    if (query.since === 'page-2') namesDuringDownload = getClientNames(runtime);
    return query.since === 'cursor' ? buildErrorResponse(409, 'cursor_invalid') : null;
  };

  await runtime.sync.run();

  expect(namesDuringDownload).toEqual(['Old']);
  expect(getClientNames(runtime)).toEqual(['Restored']);
  expect(getClientNames(await restartRuntime(runtime))).toEqual(['Restored']);
});
