import { isRequestError } from '../../api/errors';
import { createPersistedStore } from '../../sync/createPersistedStore';
import { createSerialExecutor } from '../../sync/createSerialExecutor';
import { subscribeToSyncEnd } from '../../sync/subscribeToSyncEnd';

const EMPTY_STATE = { inviteCode: null, revision: null };

/**
 * The owner's requests, and the invite code. Sync never carries the code, so it is stored here
 * with the team's revision, and fetched again when a sync brings another revision.
 */
export function createTeamManager(core) {
  const { api, session, records, sync, services } = core;
  const { store, load } = createPersistedStore(core, {
    name: 'inviteCode',
    initialState: EMPTY_STATE,
  });
  const runSerially = createSerialExecutor();
  let unsubscribeFromSync;

  async function requestTeam(method, path, options) {
    const { inviteCode = null, ...team } = await api.request(method, path, options);
    await store.setState({ inviteCode, revision: team.revision });
    await records.putServerRecord('teams', team);
  }

  async function updateInviteCode() {
    const { status, uid, teamId } = session.store.getState();
    const team = status === 'signedIn' ? records.getRecord('teams', teamId) : null;
    const { inviteCode, revision } = store.getState();
    if (!team) return;

    if (team.ownerId !== uid) {
      if (inviteCode) await store.setState(EMPTY_STATE);
    } else if (revision !== team.revision) {
      await requestTeam('GET', '/team');
    }
  }

  /** Never rejects: the next sync repeats a failed request. */
  function refreshInviteCode() {
    return runSerially(updateInviteCode).catch((error) => {
      if (isRequestError(error)) return;
      services.crashReports.captureError(error);
    });
  }

  async function changeMembers(method, path, options) {
    await requestTeam(method, path, options);
    await sync.run();
  }

  return {
    store,
    refreshInviteCode,
    renameTeam: (name) => requestTeam('PATCH', '/team', { body: { name } }),
    replaceInviteCode: () => requestTeam('POST', '/team/invite-code'),
    transferOwnership: (uid) => changeMembers('PUT', '/team/owner', { body: { uid } }),
    removeMember: (uid) =>
      changeMembers('DELETE', '/team/members/{uid}', { params: { path: { uid } } }),

    load,

    start() {
      unsubscribeFromSync ??= subscribeToSyncEnd(sync, refreshInviteCode);
    },

    stop() {
      unsubscribeFromSync?.();
      unsubscribeFromSync = undefined;
    },
  };
}
