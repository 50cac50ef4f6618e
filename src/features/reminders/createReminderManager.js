import { createStore } from 'zustand/vanilla';

import { createSerialExecutor } from '../../sync/createSerialExecutor';
import { createNotificationSettings } from './createNotificationSettings';
import { createSyncAlerts } from './createSyncAlerts';
import { listDueReminders } from './dueReminders';
import { startReminderTriggers } from './startReminderTriggers';
import { updateSchedule } from './updateSchedule';

const CHANNEL_NAME_KEYS = {
  tasks: 'reminders:settings.tasks',
  events: 'reminders:settings.events',
  contracts: 'reminders:settings.contracts',
  messages: 'reminders:settings.messages',
};

// `permission` is null until it has been read.
const INITIAL_STATE = { permission: null, needsPermission: false, nextFireAt: null };

/** Keeps the phone's notifications in step with the records. It needs no React tree. */
export function createReminderManager(runtime) {
  const { services, session, records, sync, locale, accountStorage } = runtime;
  const { push, backgroundSync } = services;
  const store = createStore(() => INITIAL_STATE);
  const settings = createNotificationSettings(runtime);
  const syncAlerts = createSyncAlerts(runtime);
  const runSerially = createSerialExecutor();
  const reportError = (error) => services.crashReports.captureError(error);
  let preparedLanguage = null;
  let stopTriggers = null;

  async function prepareSystem() {
    const { language } = locale.store.getState().settings;
    if (language === preparedLanguage) return;
    await push.setChannels(
      Object.entries(CHANNEL_NAME_KEYS).map(([id, key]) => ({ id, name: locale.i18n.t(key) })),
    );
    await backgroundSync.register().catch(reportError);
    preparedLanguage = language;
  }

  function buildContext(member) {
    const { settings: localeSettings, formatters } = locale.store.getState();
    return { records, member, formatters, t: locale.i18n.t, timeZone: localeSettings.timeZone };
  }

  async function updateNotifications() {
    if (!session.store.getState().uid) return;
    await prepareSystem();
    const permission = await push.getPermission();
    store.setState({ permission });
    const member = settings.getMember();
    if (!member || !sync.store.getState().hasDownloaded) return;

    const context = buildContext(member);
    const { alerts, obsoleteIds } = syncAlerts.takeAlerts(context);
    if (permission === 'granted') {
      for (const id of obsoleteIds) await push.dismiss(id);
      for (const alert of alerts) await push.schedule(alert);
      const due = await updateSchedule({ push, storage: accountStorage, context });
      store.setState({ nextFireAt: due[0]?.fireAt ?? null });
      return;
    }

    // Reminders from before a revocation would be stale when the permission returns.
    if ((await push.listScheduled()).length > 0) await push.clearAll();
    store.setState({ nextFireAt: null });
    if (permission !== 'undetermined' || store.getState().needsPermission) return;
    const due = listDueReminders(records, { ...context, now: Date.now() });
    store.setState({ needsPermission: alerts.length + due.length > 0 });
  }

  /** Never rejects. */
  function refresh() {
    return runSerially(updateNotifications).catch(reportError);
  }

  function restoreAlarms() {
    return runSerially(push.restoreAlarms).catch(reportError);
  }

  // Not in start(), which the background task never calls. A first download is not `remote`.
  records.subscribe(({ changes, origin }) => {
    if (origin === 'remote') syncAlerts.collectChanges(changes);
  });

  session.addEraseHandler(() =>
    runSerially(async () => {
      preparedLanguage = null;
      syncAlerts.clear();
      settings.reset();
      store.setState(INITIAL_STATE);
      await Promise.all([push.clearAll(), backgroundSync.unregister()]);
    }),
  );

  const manager = {
    store,
    settings,
    refresh,
    load: settings.load,

    async requestPermission() {
      await runSerially(prepareSystem);
      store.setState({ permission: await push.register() });
      await refresh();
    },

    async openExactAlarmSetting() {
      await push.openExactAlarmSetting();
      await restoreAlarms();
    },

    start() {
      if (stopTriggers) return;
      stopTriggers = startReminderTriggers(runtime, manager);
      restoreAlarms();
    },

    stop() {
      stopTriggers?.();
      stopTriggers = null;
    },
  };
  return manager;
}
