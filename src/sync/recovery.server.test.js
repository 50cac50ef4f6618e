import { buildErrorResponse } from '../../dev/testing/createStubbedRuntime';
import { buildTestLogin, createTestPhone } from '../../dev/testing/createTestPhone';

const getItems = ({ mutations }) => mutations.store.getState().items;

const listServerRecords = async ({ api }, type) =>
  (await api.request('GET', '/sync')).records[type];

async function queueBehindRejectedClient(phone) {
  const clientId = await phone.mutations.createRecord('clients', { name: '' });
  await phone.mutations.updateRecord('clients', clientId, { name: 'Lumen SA' });
  await phone.mutations.createRecord('contacts', { clientId, name: 'Marta' });
  await phone.sync.run();
  return clientId;
}

test('a rename and a contact wait behind a rejected create, and other items go on', async () => {
  const phone = await createTestPhone();
  await queueBehindRejectedClient(phone);

  await phone.mutations.createRecord('clients', { name: 'Faro' });
  await phone.sync.run();

  expect(getItems(phone).map(({ state }) => state)).toEqual(['rejected', 'waiting', 'waiting']);
  expect(Array.from(phone.records.getTable('clients').values())).toMatchObject([{ name: 'Faro' }]);
});

test('correcting a rejected create sends it and the items behind it in order', async () => {
  const phone = await createTestPhone();
  const clientId = await queueBehindRejectedClient(phone);

  await phone.mutations.correct(getItems(phone)[0].id, { name: 'Lumen' });
  await phone.sync.run();

  expect(await listServerRecords(phone, 'clients')).toMatchObject([{ name: 'Lumen SA' }]);
  expect(await listServerRecords(phone, 'contacts')).toMatchObject([{ clientId }]);
});

test('a rejected task can be moved to a project that is later in the queue', async () => {
  const phone = await createTestPhone();
  const { mutations, sync, services } = phone;
  await mutations.createRecord('tasks', { projectId: services.createId(), title: 'Draft' });
  await sync.run();
  const projectId = await mutations.createRecord('projects', { name: 'Website' });

  await mutations.correct(getItems(phone)[0].id, { projectId });
  await sync.run();

  expect(await listServerRecords(phone, 'tasks')).toMatchObject([{ projectId }]);
});

test("an item that always gets 500 lets teammates' changes arrive, and can be discarded", async () => {
  const ana = await createTestPhone();
  const ben = await createTestPhone({ teammateOf: ana });
  await ana.mutations.createRecord('clients', { name: 'Always fails' });
  ana.setRequestInterceptor((request, send) =>
    request.method === 'PUT' ? buildErrorResponse(500, 'internal_error') : send(request),
  );
  await ben.mutations.createRecord('clients', { name: 'By Ben' });
  await ben.sync.run();

  await ana.sync.run();
  await ana.mutations.discard(getItems(ana)[0].id);

  expect(Array.from(ana.records.getTable('clients').values())).toMatchObject([{ name: 'By Ben' }]);
});

test('after a server restore the cache matches the server, and queued tasks upload', async () => {
  const phone = await createTestPhone();
  const { mutations, records, services, sync } = phone;
  const projectId = await mutations.createRecord('projects', { name: 'Website' });
  await sync.run();
  // The phone holds a record that the restored server lacks, and a cursor that it refuses.
  await records.putServerRecord('clients', { id: services.createId(), revision: 999 });
  let hasRefusedCursor = false;
  phone.setRequestInterceptor((request, send) => {
    if (hasRefusedCursor || !request.url.includes('since=')) return send(request);
    hasRefusedCursor = true;
    return buildErrorResponse(409, 'cursor_invalid');
  });
  for (const title of ['A', 'B', 'C']) await mutations.createRecord('tasks', { projectId, title });

  await sync.run();

  const serverTasks = await listServerRecords(phone, 'tasks');
  expect(serverTasks).toHaveLength(3);
  expect(Array.from(records.getTable('tasks').values())).toEqual(serverTasks);
  expect(records.getTable('clients').size).toBe(0);
});

test('nothing of the first account shows or uploads for the second', async () => {
  const phone = await createTestPhone();
  await phone.mutations.createRecord('clients', { name: 'Synced secret' });
  await phone.sync.run();
  await phone.mutations.createRecord('clients', { name: 'Unsent secret' });

  await phone.session.signOut();
  await phone.session.signUp({ ...buildTestLogin(), teamName: 'Taller Sur' });
  await phone.sync.run();

  expect(phone.records.getTable('clients').size).toBe(0);
  expect(await listServerRecords(phone, 'clients')).toEqual([]);
  expect(JSON.stringify(phone.services.storage.getEntries())).not.toContain('secret');
});

test('a revoked session keeps its queue until the member signs in again', async () => {
  const phone = await createTestPhone();
  await phone.mutations.createRecord('clients', { name: 'Lumen SA' });
  await phone.api.request('POST', '/auth/signout');
  await phone.sync.run();
  expect(phone.session.store.getState().status).toBe('expired');

  await phone.session.signIn(phone.login);
  await phone.sync.run();

  expect(await listServerRecords(phone, 'clients')).toMatchObject([{ name: 'Lumen SA' }]);
});

test("deleting the team erases a member's phone at its next sync", async () => {
  const owner = await createTestPhone({ teamName: 'Estudio Norte' });
  const member = await createTestPhone({ teammateOf: owner });
  await owner.api.request('DELETE', '/team', { body: { teamName: 'Estudio Norte' } });

  await member.sync.run();

  expect(member.session.store.getState().signOutReason).toBe('accountDeleted');
  expect(member.services.storage.getEntries()).toEqual([]);
});
