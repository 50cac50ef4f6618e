import { createStubbedRuntime, restartRuntime } from '../../../dev/testing/createStubbedRuntime';
import { defineGroupIndex, defineSortedIndex } from '../indexes';
import { createRecordQuery } from './createRecordQuery';

const tasksByProject = defineGroupIndex({ type: 'tasks', getKey: (task) => task.projectId });
const openTasks = defineSortedIndex({
  type: 'tasks',
  getSortKey: (task) => task.title,
  filter: (task) => task.status !== 'done',
});

const createRuntime = () =>
  createStubbedRuntime({
    clients: [{ id: 'c1', name: 'Lumen SA', revision: 3 }],
    contacts: [{ id: 'k1', clientId: 'c1', name: 'Marta', revision: 4 }],
    projects: [
      { id: 'p1', clientId: 'c1', name: 'Website', revision: 5 },
      { id: 'p2', clientId: null, name: 'Logo', revision: 6 },
    ],
    tasks: [
      { id: 't1', projectId: 'p1', title: 'Draft', status: 'todo', revision: 7 },
      { id: 't2', projectId: 'p2', title: 'Sketch', status: 'done', revision: 8 },
    ],
    contracts: [{ id: 'n1', title: 'Retainer', attachmentIds: ['a1', 'a2'], revision: 9 }],
    conversations: [{ id: 'v1', contactId: 'k1', revision: 10 }],
  });

test("gives a local create the server's defaults", async () => {
  const { records, mutations } = await createRuntime();

  const id = await mutations.createRecord('tasks', { projectId: 'p1', title: 'Review' });

  expect(records.getRecord('tasks', id)).toMatchObject({
    teamId: 'team-of-ana',
    status: 'todo',
    priority: 'medium',
    notes: null,
    completedAt: null,
    createdAt: expect.any(String),
  });
});

test('sets completedAt when a task becomes done', async () => {
  const { records, mutations } = await createRuntime();

  await mutations.updateRecord('tasks', 't1', { status: 'done' });

  expect(records.getRecord('tasks', 't1').completedAt).toEqual(expect.any(String));
});

test("applies a queued client delete's effects, also after a restart", async () => {
  const runtime = await createRuntime();
  await runtime.mutations.deleteRecord('clients', 'c1');

  const { records } = await restartRuntime(runtime);

  expect(records.getRecord('contacts', 'k1')).toBeNull();
  expect(records.getRecord('projects', 'p1').clientId).toBeNull();
  expect(records.getRecord('conversations', 'v1').contactId).toBeNull();
});

test('restores the tasks of a project whose queued delete is discarded', async () => {
  const { records, mutations } = await createRuntime();
  await mutations.deleteRecord('projects', 'p1');
  expect(records.getGroup(tasksByProject, 'p1')).toEqual([]);

  await mutations.discard(mutations.store.getState().items[0].id);

  expect(records.getGroup(tasksByProject, 'p1')).toMatchObject([{ id: 't1' }]);
});

test('counts the effects of a delete, unsent records included', async () => {
  const { records, mutations } = await createRuntime();
  await mutations.createRecord('contacts', { clientId: 'c1', name: 'Pablo' });

  expect(records.countDeleteEffects('clients', 'c1')).toEqual({
    deleted: { contacts: 2 },
    detached: { projects: 1, conversations: 1 },
  });
});

test("applies a queued list edit on top of a teammate's", async () => {
  const { records, mutations } = await createRuntime();
  await mutations.updateRecord('contracts', 'n1', { attachmentIds: ['a2', 'mine'] });

  const attachmentIds = ['a1', 'a2', 'theirs'];
  await records.putServerRecord('contracts', { id: 'n1', attachmentIds, revision: 20 });

  expect(records.getRecord('contracts', 'n1').attachmentIds).toEqual(['a2', 'theirs', 'mine']);
});

test('keeps the identity of snapshots that an edit does not affect', async () => {
  const { records, mutations } = await createRuntime();
  const group = records.getGroup(tasksByProject, 'p1');
  const groupKeys = records.getGroupKeys(tasksByProject);
  const sortedTasks = records.getSorted(openTasks);

  await mutations.updateRecord('tasks', 't2', { title: 'Final sketch' });

  expect(records.getGroup(tasksByProject, 'p1')).toBe(group);
  expect(records.getGroupKeys(tasksByProject)).toBe(groupKeys);
  expect(records.getSorted(openTasks)).toBe(sortedTasks);
});

test('does not mutate a snapshot that it has returned', async () => {
  const { records, mutations } = await createRuntime();
  const snapshots = [records.getGroup(tasksByProject, 'p1'), records.getSorted(openTasks)];

  await mutations.deleteRecord('tasks', 't1');

  expect(snapshots).toMatchObject([[{ id: 't1' }], [{ id: 't1' }]]);
});

test('tells listeners the previous and current value of a pulled change', async () => {
  const { records, server, sync } = await createRuntime();
  const listener = jest.fn();
  records.subscribe(listener);
  const previous = { id: 'c1', name: 'Lumen SA', revision: 3 };
  const current = { id: 'c1', name: 'Lumen SL', revision: 20 };

  server.pages.push({ records: { clients: [current] } });
  await sync.run();

  const changes = [{ type: 'clients', id: 'c1', previous, current }];
  expect(listener.mock.calls).toEqual([[{ changes, isReset: false, origin: 'remote' }]]);
});

test('ignores a server record with an older revision', async () => {
  const { records } = await createRuntime();

  await records.putServerRecord('clients', { id: 'c1', name: 'Stale', revision: 2 });

  expect(records.getRecord('clients', 'c1').name).toBe('Lumen SA');
});

test('ignores a late response for a record that was deleted', async () => {
  const { records, server, sync } = await createRuntime();
  server.pages.push({ deletions: [{ type: 'conversations', id: 'v1' }] });
  await sync.run();

  await records.putServerRecord('conversations', { id: 'v1', revision: 11 });

  expect(records.getRecord('conversations', 'v1')).toBeNull();
});

test('recomputes a query only after a change to one of its types', async () => {
  const { records, mutations } = await createRuntime();
  const compute = jest.fn(() => records.getTable('tasks').size);
  const getTaskCount = createRecordQuery(records, ['tasks'], compute);
  getTaskCount();

  await mutations.updateRecord('clients', 'c1', { name: 'Lumen SL' });
  getTaskCount();
  await mutations.deleteRecord('tasks', 't1');

  expect(getTaskCount()).toBe(1);
  expect(compute).toHaveBeenCalledTimes(2);
});
