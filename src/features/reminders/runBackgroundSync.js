/** The periodic task: it syncs, then updates the reminders. Resolves to whether the sync worked. */
export async function runBackgroundSync({ load, locale, sync, reminders, services }) {
  try {
    await load();
    locale.refresh();
    await sync.run();
    await reminders.refresh();
    await reminders.settings.sendChanges();
    return !sync.store.getState().hasFailed;
  } catch (error) {
    services.crashReports.captureError(error);
    return false;
  }
}
