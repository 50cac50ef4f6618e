import { buildClient } from '../../../dev/testing/buildRecords';
import {
  buildStubbedRuntime,
  createStubbedRuntime,
} from '../../../dev/testing/createStubbedRuntime';
import { createLiveSearchIndex } from './createLiveSearchIndex';
import { searchRecords } from './searchIndex';

const client = buildClient();

async function startSlowBuild() {
  const runtime = await createStubbedRuntime({ clients: [client] });
  const { store, build } = createLiveSearchIndex(runtime.records);
  jest.useFakeTimers();
  // Each read of the clock is a second later, so each slice runs one step.
  let now = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (now += 1000));
  build();
  jest.runOnlyPendingTimers();
  return { ...runtime, store };
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('opens no table in the frame that starts the build', async () => {
  const { records } = await createStubbedRuntime({ clients: [client] });
  const getTable = jest.spyOn(records, 'getTable');
  jest.useFakeTimers();

  createLiveSearchIndex(records).build();

  expect(getTable).not.toHaveBeenCalled();
});

test('includes an edit made between two slices of the build', async () => {
  const { store, mutations } = await startSlowBuild();
  await mutations.updateRecord('clients', client.id, { name: 'Faro' });
  expect(store.getState().index).toBeNull();

  jest.runAllTimers();

  expect(searchRecords(store.getState().index, 'faro')).toHaveLength(1);
});

test('abandons the build at sign-out', async () => {
  const { store, session } = await startSlowBuild();

  await session.signOut();
  jest.runAllTimers();

  expect(store.getState().index).toBeNull();
});

test('drops the built index at sign-out', async () => {
  const { store, session } = await startSlowBuild();
  jest.runAllTimers();

  await session.signOut();

  expect(store.getState().index).toBeNull();
});

test('asks for a new build when the first download arrives after it', async () => {
  const { records, session, sync, server } = buildStubbedRuntime();
  await session.signIn({ email: 'ana@example.com', password: 'password' });
  const { store, build } = createLiveSearchIndex(records);
  build();
  await new Promise(store.subscribe);

  server.pages.push({ records: { clients: [client] } });
  await sync.run();

  expect(store.getState().index).toBeNull();
});
