/** Calls `listener` after each sync cycle that reached the server. Returns the unsubscriber. */
export function subscribeToSyncEnd(sync, listener) {
  return sync.store.subscribe((state, previousState) => {
    if (previousState.isSyncing && !state.isSyncing && state.isOnline) listener();
  });
}
