import { QueryClient } from '@tanstack/react-query';

import { createAttachmentManager } from './features/attachments/createAttachmentManager';
import { createChatManager } from './features/chat/createChatManager';
import { createLocaleReporter } from './features/profile/createLocaleReporter';
import { createReminderManager } from './features/reminders/createReminderManager';
import { createTeamManager } from './features/team/createTeamManager';
import { createClock } from './settings/createClock';
import { createLocale } from './settings/createLocale';
import { createPreferences } from './settings/createPreferences';
import { createSyncRuntime } from './sync/createSyncRuntime';

function createCoreRuntime(services) {
  const syncRuntime = createSyncRuntime(services);
  const preferences = createPreferences(services.storage);
  const locale = createLocale({ getLocaleSettings: services.getLocaleSettings, preferences });
  const clock = createClock({ getTimeZone: () => locale.store.getState().settings.timeZone });
  const queryClient = new QueryClient({ defaultOptions: { queries: { retry: 1 } } });
  syncRuntime.session.addEraseHandler(() => queryClient.clear());

  return { ...syncRuntime, preferences, locale, clock, queryClient };
}

/**
 * Builds everything that runs without a screen. The app and the background task share it.
 * Each feature manager has `load()`, `start()` and `stop()`.
 */
export function createRuntime(services) {
  const core = createCoreRuntime(services);
  const attachments = createAttachmentManager(core);
  const chat = createChatManager({ ...core, attachments });
  const reminders = createReminderManager({ ...core, chat });
  const team = createTeamManager(core);
  const managers = [attachments, chat, reminders, team, createLocaleReporter(core)];
  let loadPromise;
  let unsubscribeFromAppState;

  async function loadStoredState() {
    await Promise.all([core.preferences.persist.rehydrate(), core.load()]);
    await Promise.all(managers.map((manager) => manager.load()));
  }

  /** Reads the stored state once, with no network request. A failed read can be repeated. */
  function load() {
    loadPromise ??= loadStoredState().catch((error) => {
      loadPromise = undefined;
      throw error;
    });
    return loadPromise;
  }

  function handleAppStateChange(isActive) {
    if (!isActive) return;
    // The date, time zone or language may have changed while the app was suspended.
    core.locale.refresh();
    core.clock.start();
  }

  function start() {
    core.start();
    core.clock.start();
    unsubscribeFromAppState = services.appState.subscribe(handleAppStateChange);
    managers.forEach((manager) => manager.start());
  }

  function stop() {
    managers.forEach((manager) => manager.stop());
    unsubscribeFromAppState?.();
    core.clock.stop();
    core.queryClient.clear();
    return core.stop();
  }

  return { ...core, attachments, chat, reminders, team, load, start, stop };
}
