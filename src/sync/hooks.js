import { useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { createRecordQuery } from './records/createRecordQuery';
import { useRuntime } from './RuntimeContext';

function useRecordSnapshot(selectSnapshot) {
  const { records } = useRuntime();
  return useSyncExternalStore(records.subscribe, () => selectSnapshot(records));
}

/** Returns null for a null id, and for a record that is deleted or not yet downloaded. */
export function useRecord(type, id) {
  return useRecordSnapshot((records) => (id ? records.getRecord(type, id) : null));
}

export function useRecordGroup(index, key) {
  return useRecordSnapshot((records) => records.getGroup(index, key));
}

export function useSortedRecords(index) {
  return useRecordSnapshot((records) => records.getSorted(index));
}

export function useRecordCount(type) {
  return useRecordSnapshot((records) => records.getTable(type).size);
}

/** Memoizes `compute(records)` until a record of `types` or one of `dependencies` changes. */
export function useRecordQuery(types, compute, dependencies = []) {
  const { records } = useRuntime();
  const getResult = useMemo(
    () => createRecordQuery(records, types, compute),
    // eslint-disable-next-line react-hooks/exhaustive-deps, react-hooks/use-memo -- the caller lists what compute reads
    [records, types.join(), ...dependencies],
  );
  return useSyncExternalStore(records.subscribe, getResult);
}

export function useIsUnsynced(type, id) {
  const { mutations } = useRuntime();
  return useSyncExternalStore(mutations.store.subscribe, () => mutations.isUnsynced(type, id));
}

export function useMutationItems() {
  return useStore(useRuntime().mutations.store, (state) => state.items);
}

export function useSyncState(selector) {
  return useStore(useRuntime().sync.store, selector);
}

export function useSession(selector) {
  return useStore(useRuntime().session.store, selector);
}

export function useCurrentMember() {
  const uid = useSession((state) => state.uid);
  return useRecord('members', uid);
}

export function useTeam() {
  const teamId = useSession((state) => state.teamId);
  return useRecord('teams', teamId);
}
