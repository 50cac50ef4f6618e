/**
 * An in-memory PushService whose permission starts as granted. `calls` records each `register`,
 * `schedule` and `cancel` as `{ method, argument }`, and `shown` each reminder that has fired.
 */
function createFakePushService(onShow) {
  const scheduled = new Map();
  const presented = new Map();
  const tapListeners = new Set();
  let permission = 'granted';
  let promptAnswer = 'granted';
  let launchTap = null;

  const recordCall = (method, argument) => push.calls.push({ method, argument });

  function showReminder(reminder) {
    scheduled.delete(reminder.id);
    presented.set(reminder.id, reminder);
    push.shown.push(reminder);
    onShow?.(reminder);
  }

  const push = {
    calls: [],
    shown: [],
    channels: [],
    hasExactAlarmSetting: false,

    async register() {
      recordCall('register');
      if (permission === 'undetermined') permission = promptAnswer;
      return permission;
    },

    async schedule(reminder) {
      recordCall('schedule', reminder);
      if (reminder.fireAt) scheduled.set(reminder.id, reminder);
      else showReminder(reminder);
    },

    async cancel(id) {
      recordCall('cancel', id);
      scheduled.delete(id);
    },

    async clearAll() {
      scheduled.clear();
      presented.clear();
      launchTap = null;
    },

    async setChannels(channels) {
      push.channels = channels;
    },

    subscribeToTaps(listener) {
      tapListeners.add(listener);
      if (launchTap) listener(launchTap);
      launchTap = null;
      return () => tapListeners.delete(listener);
    },

    getPermission: async () => permission,
    dismiss: async (id) => void presented.delete(id),
    listScheduled: async () => push.getScheduled(),
    restoreAlarms: async () => void recordCall('restoreAlarms'),
    openExactAlarmSetting: async () => void recordCall('openExactAlarmSetting'),

    getScheduled: () => [...scheduled.values()].sort((left, right) => left.fireAt - right.fireAt),
    getPresented: () => [...presented.values()],

    /** `answer` is what the user chooses at the next prompt. */
    setPermission(newPermission, answer = 'granted') {
      permission = newPermission;
      promptAnswer = answer;
    },

    fireDueReminders() {
      push
        .getScheduled()
        .filter(({ fireAt }) => fireAt <= Date.now())
        .forEach(showReminder);
    },

    /** With no subscriber, the tap is kept for the next one, as on a cold start. */
    tapReminder(reminder) {
      if (tapListeners.size === 0) launchTap = reminder;
      tapListeners.forEach((listener) => listener(reminder));
    },
  };
  return push;
}

export function createFakePushServices({ onShow } = {}) {
  const backgroundSync = {
    isRegistered: false,
    async register() {
      backgroundSync.isRegistered = true;
    },
    async unregister() {
      backgroundSync.isRegistered = false;
    },
  };
  return { push: createFakePushService(onShow), backgroundSync };
}
