import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { cacheByRecord } from '../../lib/cacheByRecord';
import { useRuntime } from '../../sync/RuntimeContext';
import { createLiveSearchIndex } from './createLiveSearchIndex';
import { searchGroups } from './searchIndex';

// The index is built on the first visit to Search, and outlives the screen.
const getLiveIndex = cacheByRecord(createLiveSearchIndex);

/** Returns the result of `searchGroups`, or null while the index is being built. */
export function useSearchGroups(query) {
  const { store, build } = getLiveIndex(useRuntime().records);
  const state = useStore(store);

  useEffect(() => {
    if (!state.index) build();
  }, [state, build]);

  return useMemo(() => state.index && searchGroups(state.index, query), [state, query]);
}
