import { runSyncSimulation } from '../../dev/testing/runSyncSimulation';

const SEED = process.env.FAULT_SEED ?? 'cartera';
const OPERATION_COUNT = Number(process.env.SIMULATION_OPERATION_COUNT ?? 600);
const TIMEOUT_MS = 60_000 + OPERATION_COUNT * 60;

const keyById = (records) => Object.fromEntries(Array.from(records, (entry) => [entry.id, entry]));

let simulation;
let serverRecords;

beforeAll(async () => {
  simulation = await runSyncSimulation({ seed: SEED, operationCount: OPERATION_COUNT });
  const { api } = simulation.phones[0];
  serverRecords = {};
  let page = {};
  do {
    page = await api.request('GET', '/sync', { params: { query: { since: page.cursor } } });
    Object.assign(serverRecords, keyById([...page.records.projects, ...page.records.tasks]));
  } while (page.hasMore);
}, TIMEOUT_MS);

const listQueuedItems = () =>
  simulation.phones.flatMap(({ mutations }) => mutations.store.getState().items);

test('every kind of fault occurs', () => {
  expect(Object.entries(simulation.faultCounts).filter(([, count]) => count === 0)).toEqual([]);
});

test('every phone converges with the server, in memory and in storage', async () => {
  const readRecords = ({ records }) =>
    keyById([...records.getTable('projects').values(), ...records.getTable('tasks').values()]);

  for (const phone of simulation.phones) {
    expect(readRecords(phone)).toEqual(serverRecords);
    await phone.restart();
    expect(readRecords(phone)).toEqual(serverRecords);
  }
});

test('every accepted edit reaches the server, unless its task was deleted', () => {
  const { edits, possiblyDeletedIds } = simulation;

  const lostEdits = edits.filter(({ taskId, projectId, line }) =>
    serverRecords[taskId]
      ? !serverRecords[taskId].notes.split('\n').includes(line)
      : !possiblyDeletedIds.has(taskId) && !possiblyDeletedIds.has(projectId),
  );

  expect(edits.length).toBeGreaterThan(OPERATION_COUNT / 4);
  expect(lostEdits).toEqual([]);
});

test('an accepted edit that the server never stored is still in a queue, and so is reported', () => {
  const { edits, storedLines } = simulation;
  const queuedLines = new Set(
    listQueuedItems().map(({ fields }) => fields.notes?.split('\n').pop()),
  );

  expect(edits.filter(({ line }) => !storedLines.has(line) && !queuedLines.has(line))).toEqual([]);
});

test('no deleted record returns to a phone at any time', () => {
  expect(Array.from(simulation.returnedIds)).toEqual([]);
});

test('no deleted record returns to the server', () => {
  expect(simulation.deletedIds.size).toBeGreaterThan(0);
  expect(Array.from(simulation.deletedIds).filter((id) => serverRecords[id])).toEqual([]);
});

test('only rejected items, and those that wait for them, stay queued', () => {
  expect(listQueuedItems().filter(({ state }) => state === 'pending')).toEqual([]);
});
