import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { backgroundSync } from './backgroundSync';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task/build/BackgroundTask.types'),
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

test.each([
  [true, 'Success'],
  [false, 'Failed'],
])('reports a task that resolves to %s as %s', async (hasSucceeded, resultName) => {
  backgroundSync.defineTask(async () => hasSucceeded);

  const [, executeTask] = defineTask.mock.lastCall;
  expect(await executeTask()).toBe(BackgroundTaskResult[resultName]);
});

test('registers and unregisters the task that it defined', async () => {
  backgroundSync.defineTask(jest.fn());
  const [taskName] = defineTask.mock.lastCall;

  await backgroundSync.register();
  await backgroundSync.unregister();

  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
  expect(unregisterTaskAsync).toHaveBeenCalledWith(taskName);
});
