import { createStore } from 'zustand/vanilla';

import { isRequestError } from '../../api/errors';
import { readStoredValue, writeStoredValue } from '../../lib/storedValue';
import { createSerialExecutor } from '../../sync/createSerialExecutor';

const STORAGE_KEY = 'notificationSettings';
const INITIAL_STATE = { unsentChanges: {}, hasAskedPermission: false };

/** The member's toggles. A change applies at once, and is stored until the server accepts it. */
export function createNotificationSettings({ api, session, records, accountStorage, services }) {
  const store = createStore(() => INITIAL_STATE);
  const runSerially = createSerialExecutor();
  const getUid = () => session.store.getState().uid;

  function saveState(changes) {
    store.setState(changes);
    return writeStoredValue(accountStorage, STORAGE_KEY, store.getState());
  }

  async function patchAccount() {
    const { uid, status } = session.store.getState();
    const body = store.getState().unsentChanges;
    if (status !== 'signedIn' || Object.keys(body).length === 0) return;

    const member = await api.request('PATCH', '/account', { body });
    await records.putServerRecord('members', member);
    if (getUid() !== uid) return;
    const laterChanges = Object.entries(store.getState().unsentChanges).filter(
      ([name, value]) => value !== body[name],
    );
    await saveState({ unsentChanges: Object.fromEntries(laterChanges) });
  }

  /** Never rejects: a change that is not sent stays for the next call. */
  function sendChanges() {
    return runSerially(patchAccount).catch((error) => {
      if (isRequestError(error)) return;
      services.crashReports.captureError(error);
    });
  }

  return {
    store,
    sendChanges,
    reset: () => store.setState(INITIAL_STATE),
    markPermissionAsked: () => saveState({ hasAskedPermission: true }),

    async load() {
      store.setState((await readStoredValue(accountStorage, STORAGE_KEY)) ?? INITIAL_STATE);
    },

    /** Returns the signed-in member with the unsent changes applied, or null. */
    getMember() {
      const member = records.getRecord('members', getUid());
      return member && { ...member, ...store.getState().unsentChanges };
    },

    /** Rejects if the change cannot be stored. */
    async setToggle(name, isEnabled) {
      const unsentChanges = { ...store.getState().unsentChanges, [name]: isEnabled };
      await saveState({ unsentChanges }).finally(() => void sendChanges());
    },
  };
}
