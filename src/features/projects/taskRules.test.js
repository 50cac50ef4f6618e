import { buildProject, buildTask } from '../../../dev/testing/buildRecords';
import { createStubbedRuntime } from '../../../dev/testing/createStubbedRuntime';
import { listDueTasks, listOpenTasks, UNASSIGNED } from './taskIndexes';
import { getProgress, groupTasksByDueDate, groupTasksByStatus, isTaskOverdue } from './taskRules';

const TIME = { now: Date.parse('2027-03-10T12:00:00Z'), today: '2027-03-10', timeZone: 'UTC' };

function buildTasks(doneCount, totalCount) {
  return Array.from({ length: totalCount }, (_, index) =>
    buildTask({ status: index < doneCount ? 'done' : 'doing' }),
  );
}

async function loadRecords(tasks, projectFields) {
  const project = buildProject(projectFields);
  const projectTasks = tasks.map((fields) => buildTask({ projectId: project.id, ...fields }));
  return (await createStubbedRuntime({ projects: [project], tasks: projectTasks })).records;
}

test.each([
  [0, 0, 0],
  [0, 4, 0],
  [1, 4, 25],
  [2, 3, 67],
  [1, 1000, 1],
  [999, 1000, 99],
  [4, 4, 100],
])('%i of %i tasks done reads %i percent', (doneCount, totalCount, expected) => {
  expect(getProgress(buildTasks(doneCount, totalCount)).percent).toBe(expected);
});

test.each([
  ['a time that has passed', { dueDate: '2027-03-10T11:59:00.000Z' }, true],
  ['a time to come', { dueDate: '2027-03-10T12:01:00.000Z' }, false],
  ['all of today', { dueDate: '2027-03-10T00:00:00.000Z', dueAllDay: true }, false],
  ['all of yesterday', { dueDate: '2027-03-09T00:00:00.000Z', dueAllDay: true }, true],
  ['a past date, but done', { dueDate: '2027-03-01T09:00:00.000Z', status: 'done' }, false],
  ['no date', { dueDate: null }, false],
])('a task due at %s', (_, fields, expected) => {
  expect(isTaskOverdue(buildTask(fields), TIME)).toBe(expected);
});

test('orders open tasks by due date, then by priority', () => {
  const tasks = [
    buildTask({ title: 'low', priority: 'low' }),
    buildTask({ title: 'high', priority: 'high' }),
    buildTask({ title: 'dated', priority: 'low', dueDate: '2027-04-01T00:00:00.000Z' }),
  ];

  expect(groupTasksByStatus(tasks).todo.map((task) => task.title)).toEqual([
    'dated',
    'high',
    'low',
  ]);
});

test('splits open tasks into overdue, today, upcoming and undated', () => {
  const dueDates = ['2027-03-10T08:00:00Z', '2027-03-10T18:00:00Z', '2027-03-11T08:00:00Z', null];
  const [overdue, today, upcoming, undated] = dueDates.map((dueDate) => [buildTask({ dueDate })]);

  expect(groupTasksByDueDate([undated, upcoming, today, overdue].flat(), TIME)).toEqual({
    overdue,
    today,
    upcoming,
    undated,
  });
});

test.each([
  ['America/Lima', '2027-03-09'],
  ['Pacific/Auckland', '2027-03-10'],
])('a timed task falls on its local date in %s', async (timeZone, date) => {
  const records = await loadRecords([{ dueDate: '2027-03-10T02:00:00.000Z' }]);

  expect(listDueTasks(records, { firstDate: date, lastDate: date, timeZone })).toMatchObject([
    { date },
  ]);
});

test('an all-day task keeps its date west of UTC', async () => {
  const records = await loadRecords([{ dueDate: '2027-03-10T00:00:00.000Z', dueAllDay: true }]);

  expect(listDueTasks(records, { lastDate: '2027-03-31', timeZone: 'America/Lima' })).toMatchObject(
    [{ date: '2027-03-10' }],
  );
});

test('the tasks of an archived project are in no other list', async () => {
  const records = await loadRecords([{ dueDate: '2027-03-10T09:00:00.000Z' }], {
    status: 'archived',
  });

  expect(listDueTasks(records, { lastDate: '2027-03-31', timeZone: 'UTC' })).toEqual([]);
  expect(listOpenTasks(records, UNASSIGNED)).toEqual([]);
});
