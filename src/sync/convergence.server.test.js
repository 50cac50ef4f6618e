import { createDeferred } from '../../dev/testing/createDeferred';
import { createTestPhone } from '../../dev/testing/createTestPhone';

const getItems = ({ mutations }) => mutations.store.getState().items;

async function syncInOrder(...phones) {
  for (const phone of phones) await phone.sync.run();
}

/** Two teammates who both hold one task. */
async function createTeam() {
  const ana = await createTestPhone();
  const projectId = await ana.mutations.createRecord('projects', { name: 'Website' });
  const fields = { projectId, title: 'Draft', notes: 'call' };
  const taskId = await ana.mutations.createRecord('tasks', fields);
  await ana.sync.run();
  return { ana, ben: await createTestPhone({ teammateOf: ana }), projectId, taskId };
}

test('a synced and then deleted client is absent on the phone and on the server', async () => {
  const phone = await createTestPhone();
  const id = await phone.mutations.createRecord('clients', { name: 'Lumen SA' });
  await phone.sync.run();

  await phone.mutations.deleteRecord('clients', id);
  await phone.sync.run();

  expect(phone.records.getTable('clients').size).toBe(0);
  expect((await phone.api.request('GET', '/sync')).records.clients).toEqual([]);
});

test('an offline edit of a deleted task is rejected with its text', async () => {
  const { ana, ben, taskId } = await createTeam();
  await ana.mutations.deleteRecord('tasks', taskId);
  await ben.mutations.updateRecord('tasks', taskId, { notes: 'Ask for the logo' });

  await syncInOrder(ana, ben);

  const [item] = getItems(ben);
  expect(ben.records.getRecord('tasks', taskId)).toBeNull();
  expect(item).toMatchObject({ state: 'rejected', error: { status: 410 }, label: 'Draft' });
  expect(ben.mutations.getDraft(item.id).notes).toBe('Ask for the logo');
});

test('edits of different fields both survive', async () => {
  const { ana, ben, taskId } = await createTeam();
  await ana.mutations.updateRecord('tasks', taskId, { title: 'Final' });
  await ben.mutations.updateRecord('tasks', taskId, { priority: 'high' });

  await syncInOrder(ben, ana);

  expect(ana.records.getRecord('tasks', taskId)).toMatchObject({
    title: 'Final',
    priority: 'high',
  });
});

test('lines that two members add to the same notes all survive', async () => {
  const { ana, ben, taskId } = await createTeam();
  await ana.mutations.updateRecord('tasks', taskId, { notes: 'call\nsend quote' });
  await ben.mutations.updateRecord('tasks', taskId, { notes: 'call\nbook room' });

  await syncInOrder(ana, ben, ana);

  const lines = ana.records.getRecord('tasks', taskId).notes.split('\n');
  expect(lines.sort()).toEqual(['book room', 'call', 'send quote']);
});

test('12 clients and 20 tasks all arrive in pages of 10', async () => {
  const { ana, ben, projectId } = await createTeam();
  for (let index = 0; index < 32; index += 1) {
    if (index < 12) await ana.mutations.createRecord('clients', { name: `Client ${index}` });
    else await ana.mutations.createRecord('tasks', { projectId, title: `Task ${index}` });
  }
  ben.setRequestInterceptor(({ url, headers }, send) => send(`${url}&limit=10`, { headers }));

  await syncInOrder(ana, ben);

  expect(ben.records.getTable('clients').size).toBe(12);
  expect(ben.records.getTable('tasks').size).toBe(21);
});

test("a retry after a lost response keeps a teammate's later value", async () => {
  const { ana, ben, taskId } = await createTeam();
  await ana.mutations.updateRecord('tasks', taskId, { title: 'By Ana' });
  ana.setRequestInterceptor(async (request, send) => {
    await send(request);
    throw new TypeError('Network request failed');
  });
  await syncInOrder(ana, ben);
  await ben.mutations.updateRecord('tasks', taskId, { title: 'By Ben' });
  ana.setRequestInterceptor(null);

  await syncInOrder(ben, ana);

  expect(ana.records.getRecord('tasks', taskId).title).toBe('By Ben');
  expect(getItems(ana)).toEqual([]);
});

test('two phones that create the same id produce one record', async () => {
  const { ana, ben } = await createTeam();
  const id = await ana.mutations.createRecord('clients', { name: 'Lumen SA' });
  await ben.mutations.createRecord('clients', { name: 'Lumen SA' }, { id });

  await syncInOrder(ana, ben);

  expect(ben.records.getTable('clients').size).toBe(1);
  expect(getItems(ben)).toEqual([]);
});

test('an offline edit survives a restart and reaches a teammate on reconnection', async () => {
  const { ana, ben, taskId } = await createTeam();
  await ana.mutations.updateRecord('tasks', taskId, { status: 'done' });
  await ana.restart({ isOnline: false });
  const arrival = createDeferred();
  ben.records.subscribe(arrival.resolve);
  ana.start();
  ben.start();

  ana.services.connectivity.setOnline(true);
  await arrival.promise;
  [ana, ben].forEach((phone) => phone.stop());

  expect(ben.records.getRecord('tasks', taskId).status).toBe('done');
});

const EVENT_TIMES = { start: '2027-03-10T09:00:00.000Z', end: '2027-03-10T10:00:00.000Z' };
const MONEY = { amount: '10.00', currency: 'EUR' };

test.each([
  ['clients', () => ({ name: 'Lumen SA' })],
  ['contacts', ({ clientId }) => ({ clientId, name: 'Marta' })],
  ['projects', () => ({ name: 'Website' })],
  ['tasks', ({ projectId }) => ({ projectId, title: 'Draft' })],
  ['events', () => ({ title: 'Kickoff', ...EVENT_TIMES })],
  ['contracts', () => ({ title: 'Retainer', start: '2027-01-01', end: '2027-12-31', ...MONEY })],
  ['transactions', () => ({ type: 'income', date: '2027-03-10', category: 'Fees', ...MONEY })],
])("a local create of %s equals the server's record", async (type, buildFields) => {
  const { mutations, records, sync } = await createTestPhone();
  const clientId = await mutations.createRecord('clients', { name: 'Faro' });
  const projectId = await mutations.createRecord('projects', { name: 'Logo' });
  const id = await mutations.createRecord(type, buildFields({ clientId, projectId }));
  const localRecord = records.getRecord(type, id);

  await sync.run();

  expect(records.getRecord(type, id)).toEqual({
    ...localRecord,
    revision: expect.any(Number),
    createdAt: expect.any(String),
    updatedAt: expect.any(String),
  });
});
