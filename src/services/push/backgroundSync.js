import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'cartera-sync';
// The shortest interval that Android allows. Both systems treat it as a lower bound.
const MINIMUM_INTERVAL_MINUTES = 15;

export const backgroundSync = {
  /**
   * Call at module scope of the entry point: the system can start the task with no React tree.
   * `runTask` resolves to whether it succeeded.
   */
  defineTask(runTask) {
    defineTask(TASK_NAME, async () =>
      (await runTask()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
    );
  },

  register: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  unregister: () => unregisterTaskAsync(TASK_NAME),
};
