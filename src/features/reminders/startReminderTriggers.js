// Lets an edit render and its form close first, and merges a burst of changes into one refresh.
const REFRESH_DELAY_MS = 600;

const UNRELATED_TYPES = ['transactions', 'attachments', 'contacts', 'teams'];

/** Refreshes the reminders whenever one of their inputs changes. Returns a stop function. */
export function startReminderTriggers({ services, records, sync, locale, clock }, reminders) {
  let timer = null;

  function refreshNow() {
    clearTimeout(timer);
    timer = null;
    reminders.refresh();
  }

  function scheduleRefresh() {
    timer ??= setTimeout(refreshNow, REFRESH_DELAY_MS);
  }

  const unsubscribeFunctions = [
    records.subscribe(({ changes, isReset }) => {
      if (isReset || changes.some(({ type }) => !UNRELATED_TYPES.includes(type))) scheduleRefresh();
    }),
    sync.store.subscribe((state, previous) => {
      if (state.hasDownloaded !== previous.hasDownloaded) scheduleRefresh();
    }),
    sync.subscribeToCompletion(() => reminders.settings.sendChanges()),
    reminders.settings.store.subscribe(scheduleRefresh),
    locale.store.subscribe(scheduleRefresh),
    // A reminder that fires makes room for a later one.
    clock.store.subscribe(({ now }) => {
      if (now >= (reminders.store.getState().nextFireAt ?? Infinity)) scheduleRefresh();
    }),
    services.appState.subscribe((isActive) => {
      if (isActive) scheduleRefresh();
      // Timers do not run in the background.
      else if (timer !== null) refreshNow();
    }),
  ];
  scheduleRefresh();

  return function stopReminderTriggers() {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    clearTimeout(timer);
  };
}
