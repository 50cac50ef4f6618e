import { createStore } from 'zustand/vanilla';

import { createSerialExecutor } from '../createSerialExecutor';
import { readIdentity, removeIdentity, storeIdentity } from './identityStorage';

const NO_IDENTITY = { uid: null, teamId: null, email: null, signOutReason: null };

export function createSession({ services, api, credentials, accounts, reportError }) {
  const { storage, createId } = services;
  const store = createStore(() => ({ ...NO_IDENTITY, status: 'loading' }));
  const runSerially = createSerialExecutor();
  const unsentCounters = new Set();
  let activeAccount = null;

  const getStatus = () => store.getState().status;

  function activate(account, { uid, teamId, email }, status) {
    activeAccount = account;
    accounts.activate(account);
    store.setState({ status, uid, teamId, email, signOutReason: null });
  }

  async function readTokenStatus() {
    try {
      return (await credentials.loadToken()) ? 'signedIn' : 'expired';
    } catch {
      // A locked keychain is not a sign-out. Each request tries the read again.
      return 'signedIn';
    }
  }

  async function load() {
    if (getStatus() !== 'loading') return;
    const identity = await readIdentity(storage);
    if (identity) {
      const [account, status] = await Promise.all([accounts.open(identity), readTokenStatus()]);
      activate(account, identity, status);
    } else {
      await accounts.eraseLeftovers().catch(reportError);
      store.setState({ status: 'signedOut' });
    }
  }

  async function erase(signOutReason) {
    await removeIdentity(storage);
    const tokenDeletion = credentials.deleteToken().catch(reportError);
    api.abortAuthenticatedRequests();
    activeAccount = null;
    store.setState({ ...NO_IDENTITY, status: 'signedOut', signOutReason });
    accounts.deactivate();
    await Promise.all([tokenDeletion, accounts.erase().catch(reportError)]);
  }

  async function storeProfile({ cache }, { member, team }) {
    await cache.putRecord('members', member, 'download');
    await cache.putRecord('teams', team, 'download');
  }

  async function begin(response, typedEmail) {
    const { token, member, team } = response;
    await load();
    const { uid, teamId } = store.getState();

    if (uid === member.uid && teamId === team.id) {
      await credentials.saveToken(token);
      await storeProfile(activeAccount, response).catch(reportError);
      store.setState({ status: 'signedIn' });
      return;
    }

    if (activeAccount) await erase(null);
    await accounts.eraseLeftovers();
    const email = member.email ?? typedEmail.trim().toLowerCase();
    const identity = { uid: member.uid, teamId: team.id, email, storageId: createId() };
    const account = await accounts.open(identity);
    await storeProfile(account, response);
    await credentials.saveToken(token);
    await storeIdentity(storage, identity);
    activate(account, identity, 'signedIn');
  }

  async function authenticate(path, body) {
    const response = await api.request('POST', path, { body });
    await runSerially(() => begin(response, body.email));
  }

  async function signOut() {
    await load();
    const headers = api.getAuthorizationHeaders();
    await erase(null);
    if (!headers.Authorization) return;
    // Not awaited, and a failure is ignored: the only copy of the token is already deleted.
    api.request('POST', '/auth/signout', { isPublic: true, headers }).catch(() => {});
  }

  async function handleRejection(token, code) {
    if (token !== credentials.getToken()) return;
    if (code === 'account_deleted') {
      await erase('accountDeleted');
    } else {
      store.setState({ status: 'expired' });
      await credentials.deleteToken();
    }
  }

  credentials.setRejectionHandler((token, code) =>
    runSerially(() => handleRejection(token, code)).catch(reportError),
  );

  return {
    store,
    /** Rejects if the identity or the queue cannot be read; a later call tries again. */
    load: () => runSerially(load),
    signUp: (body) => authenticate('/auth/signup', body),
    signIn: (body) => authenticate('/auth/signin', body),
    signOut: () => runSerially(signOut),
    eraseAccount: () => runSerially(() => erase('accountDeleted')),
    addEraseHandler: accounts.addEraseHandler,

    addUnsentCounter(countUnsent) {
      unsentCounters.add(countUnsent);
      return () => unsentCounters.delete(countUnsent);
    },

    countUnsentChanges: () =>
      Array.from(unsentCounters).reduce((total, countUnsent) => total + countUnsent(), 0),
  };
}
