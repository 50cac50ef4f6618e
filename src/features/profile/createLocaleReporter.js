import { isRequestError } from '../../api/errors';
import { createSerialExecutor } from '../../sync/createSerialExecutor';
import { subscribeToSyncEnd } from '../../sync/subscribeToSyncEnd';

/**
 * Keeps the member's `locale` and `timeZone` on the server current, since mail follows them.
 * Each value is reported once for each time that the app is opened. Otherwise two phones of one
 * member would overwrite each other at every sync.
 */
export function createLocaleReporter({ api, session, records, sync, locale, services }) {
  const runSerially = createSerialExecutor();
  const reportedValues = new Map();
  let unsubscribers = [];

  session.addEraseHandler(() => reportedValues.clear());

  async function reportValue(name, value) {
    const { status, uid } = session.store.getState();
    const member = status === 'signedIn' ? records.getRecord('members', uid) : null;
    if (!member || reportedValues.get(name) === value) return;

    if (member[name] !== value) {
      const body = { [name]: value };
      await records.putServerRecord('members', await api.request('PATCH', '/account', { body }));
    }
    reportedValues.set(name, value);
  }

  function reportSettings() {
    const { language, timeZone } = locale.store.getState().settings;
    for (const [name, value] of Object.entries({ locale: language, timeZone })) {
      runSerially(() => reportValue(name, value)).catch((error) => {
        // A refused value is not sent again. Any other failed request is, after the next sync.
        if (error.status === 422) reportedValues.set(name, value);
        if (isRequestError(error)) return;
        services.crashReports.captureError(error);
      });
    }
  }

  return {
    load() {},

    start() {
      unsubscribers = [
        locale.store.subscribe(reportSettings),
        services.appState.subscribe((isActive) => isActive && reportedValues.clear()),
        subscribeToSyncEnd(sync, reportSettings),
      ];
    },

    stop() {
      unsubscribers.splice(0).forEach((unsubscribe) => unsubscribe());
    },
  };
}
