import {
  collectStorageSnapshots,
  createStubbedRuntime,
  restartRuntime,
} from '../../../dev/testing/createStubbedRuntime';

const task = { id: 't1', title: 'Draft', status: 'todo', notes: 'call', revision: 3 };
const transaction = { id: 'x1', amount: '10.00', currency: 'EUR', category: 'Rent', revision: 4 };

const createRuntime = () => createStubbedRuntime({ tasks: [task], transactions: [transaction] });

const getItems = ({ mutations }) => mutations.store.getState().items;

const buildCreates = (count) =>
  Array.from({ length: count }, (_, index) => ({
    action: 'create',
    type: 'clients',
    id: `c${index}`,
    fields: { name: `Client ${index}`, notes: 'x'.repeat(500) },
  }));

test('sends only the changed fields, with the base value of long text', async () => {
  const { mutations, sync, server } = await createRuntime();

  await mutations.updateRecord('tasks', 't1', { ...task, notes: 'call\nsend quote' });
  await sync.run();

  expect(server.listWrites()[0].body).toEqual({
    notes: 'call\nsend quote',
    baseValues: { notes: 'call' },
  });
});

test('sends an amount together with its currency', async () => {
  const { mutations, sync, server } = await createRuntime();

  await mutations.updateRecord('transactions', 'x1', { amount: '12.00' });
  await sync.run();

  expect(server.listWrites()[0].body).toEqual({ amount: '12.00', currency: 'EUR', baseValues: {} });
});

test('compares with the record that the form opened with', async () => {
  const runtime = await createRuntime();
  await runtime.records.putServerRecord('tasks', { ...task, title: 'By a teammate', revision: 9 });

  await runtime.mutations.updateRecord('tasks', 't1', { ...task, status: 'doing' }, task);

  expect(getItems(runtime)[0].fields).toEqual({ status: 'doing' });
});

test('queues nothing for an edit that changes nothing', async () => {
  const runtime = await createRuntime();

  await runtime.mutations.updateRecord('tasks', 't1', { title: 'Draft', dueDate: null });

  expect(getItems(runtime)).toEqual([]);
});

test('applies an undo that is issued before the edit is stored', async () => {
  const { mutations, records } = await createRuntime();

  await Promise.all([
    mutations.updateRecord('tasks', 't1', { status: 'done' }),
    mutations.updateRecord('tasks', 't1', { status: 'todo' }),
  ]);

  expect(records.getRecord('tasks', 't1').status).toBe('todo');
});

test('rejects and changes nothing when storage fails', async () => {
  const runtime = await createRuntime();
  runtime.services.storage.setWritesFailing(true);

  const update = runtime.mutations.updateRecord('tasks', 't1', { title: 'Lost' });

  await expect(update).rejects.toThrow('disk is full');
  expect(runtime.records.getRecord('tasks', 't1').title).toBe('Draft');
  expect(getItems(runtime)).toEqual([]);
});

test('stores a whole batch or none of it, wherever the app is killed', async () => {
  const runtime = await createRuntime();
  const itemCounts = new Set();

  const applyBatch = () => runtime.mutations.applyBatch(buildCreates(3));
  for (const snapshot of await collectStorageSnapshots(runtime, applyBatch)) {
    itemCounts.add(getItems(await restartRuntime(runtime, snapshot)).length);
  }

  expect(itemCounts).toEqual(new Set([0, 3]));
});

test('loads a queue of 5,000 items in order', async () => {
  const runtime = await createRuntime();
  const operations = buildCreates(5000);
  await runtime.mutations.applyBatch(operations);

  const restarted = await restartRuntime(runtime, runtime.services.storage.getEntries().reverse());

  expect(getItems(restarted).map(({ recordId }) => recordId)).toEqual(
    operations.map(({ id }) => id),
  );
});

test('discards the edits of a record together with its create', async () => {
  const runtime = await createRuntime();
  const id = await runtime.mutations.createRecord('clients', { name: 'Lumen' });
  await runtime.mutations.updateRecord('clients', id, { name: 'Lumen SA' });
  await runtime.mutations.updateRecord('tasks', 't1', { title: 'Unrelated' });

  await runtime.mutations.discard(getItems(runtime)[0].id);

  expect(getItems(runtime)).toMatchObject([{ label: 'Unrelated' }]);
});

test('discards the rest of a batch together with its first item', async () => {
  const runtime = await createRuntime();
  await runtime.mutations.applyBatch(buildCreates(2));

  await runtime.mutations.discard(getItems(runtime)[0].id);

  expect(getItems(runtime)).toEqual([]);
});

test('refuses to write a read-only type', async () => {
  const { mutations } = await createRuntime();

  await expect(mutations.createRecord('members', {})).rejects.toThrow('not writable: members');
});

test('refuses an item that Android could not read back', async () => {
  const { mutations } = await createRuntime();

  const update = mutations.updateRecord('tasks', 't1', { notes: 'x'.repeat(3_000_000) });

  await expect(update).rejects.toThrow('the limit is 500000');
});
