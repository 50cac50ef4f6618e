import fc from 'fast-check';

import { createStubbedRuntime, restartRuntime } from '../../dev/testing/createStubbedRuntime';
import { defineGroupIndex, defineSortedIndex } from './indexes';

const tasksByProject = defineGroupIndex({ type: 'tasks', getKey: (task) => task.projectId });
const tasksByLetter = defineGroupIndex({
  type: 'tasks',
  getKey: (task) => (task.status === 'done' ? null : Array.from(task.title)),
});
const openTasks = defineSortedIndex({
  type: 'tasks',
  getSortKey: (task) => task.title,
  filter: (task) => task.status !== 'done',
});

const projectId = fc.constantFrom('p1', 'p2', 'p3');
const operation = fc.record({
  name: fc.constantFrom('save', 'save', 'delete', 'deleteProject', 'discard', 'pull', 'pullMany'),
  id: fc.constantFrom('t1', 't2', 't3', 't4', 't5'),
  fields: fc.record({
    projectId,
    title: fc.constantFrom('a', 'aa', 'ab', 'b', 'É'),
    status: fc.constantFrom('todo', 'done'),
  }),
});

function pullTasks({ server, sync }, ids, fields) {
  const tasks = ids.map((id) => ({ ...fields, id, revision: (server.revision += 1) }));
  server.pages.push({ records: { tasks } });
  return sync.run();
}

const OPERATIONS = {
  save: ({ records, mutations }, { id, fields }) =>
    records.getRecord('tasks', id)
      ? mutations.updateRecord('tasks', id, fields)
      : mutations.createRecord('tasks', fields, { id }),
  delete: ({ mutations }, { id }) => mutations.deleteRecord('tasks', id),
  deleteProject: ({ mutations }, { fields }) =>
    mutations.deleteRecord('projects', fields.projectId),
  discard: ({ mutations }) => mutations.discard(mutations.store.getState().items[0]?.id),
  pull: (runtime, { id, fields }) => pullTasks(runtime, [id], fields),
  pullMany(runtime, { fields }) {
    const ids = Array.from({ length: 210 }, (_, index) => `t${index}`);
    return pullTasks(runtime, ids, fields);
  },
};

const keyById = (list) => Object.fromEntries(list.map((record) => [record.id, record]));

function readGroups(records, index) {
  const entries = records.getGroupKeys(index).map((key) => {
    const group = records.getGroup(index, key);
    return [key, { length: group.length, records: keyById(group) }];
  });
  return Object.fromEntries(entries);
}

const readIndexes = ({ records }) => ({
  byProject: readGroups(records, tasksByProject),
  byLetter: readGroups(records, tasksByLetter),
  sorted: records.getSorted(openTasks),
});

test('incrementally updated indexes equal indexes rebuilt from storage', async () => {
  const property = fc.asyncProperty(fc.array(operation, { size: 'small' }), async (operations) => {
    const runtime = await createStubbedRuntime();
    runtime.server.respond = ({ path }) => (path === '/sync' ? null : Promise.reject(new Error()));

    for (const entry of operations) {
      readIndexes(runtime);
      await OPERATIONS[entry.name](runtime, entry);
    }

    expect(readIndexes(runtime)).toEqual(readIndexes(await restartRuntime(runtime)));
    expect(runtime.services.crashReports.errors).toEqual([]);
  });

  await fc.assert(property, { seed: 20270111, numRuns: 150 });
});

test('sorts by code unit, and by id within one key', async () => {
  const titles = { t4: 'a', t3: 'a b', t2: 'B', t1: 'a' };
  const tasks = Object.entries(titles).map(([id, title]) => ({ id, title, revision: 3 }));

  const { records } = await createStubbedRuntime({ tasks });

  expect(records.getSorted(openTasks).map(({ id }) => id)).toEqual(['t2', 't1', 't4', 't3']);
});
