import { createStore } from 'zustand/vanilla';

import { buildSearchIndexInSteps, updateSearchIndex } from './searchIndex';

// Leaves the rest of a frame to typing and to the screen's transition.
const SLICE_DURATION_MS = 8;

/**
 * The search index of a record store. `build()` fills it between frames, and it then follows each
 * change. The store's `index` is null until it is built, and again after the records are replaced.
 */
export function createLiveSearchIndex(records) {
  const store = createStore(() => ({ index: null }));
  let pendingBuild = null;

  function runSlice() {
    const { steps, missedChanges } = pendingBuild;
    const deadline = Date.now() + SLICE_DURATION_MS;
    let step = steps.next();
    while (!step.done && Date.now() < deadline) step = steps.next();
    if (!step.done) {
      pendingBuild.timer = setTimeout(runSlice, 0);
      return;
    }
    missedChanges.forEach((changes) => updateSearchIndex(step.value, changes));
    pendingBuild = null;
    store.setState({ index: step.value });
  }

  function build() {
    if (pendingBuild || store.getState().index) return;
    // A table is opened on its first read, so each is read in a step of its own.
    const steps = buildSearchIndexInSteps((type) => Array.from(records.getTable(type).values()));
    pendingBuild = { steps, missedChanges: [], timer: setTimeout(runSlice, 0) };
  }

  // The index changes in place, so a new state object is what tells subscribers.
  records.subscribe(({ changes, isReset, origin }) => {
    const { index } = store.getState();
    // Only a build orders records by recency, so a page of the first download starts another.
    if (isReset || origin === 'download') {
      clearTimeout(pendingBuild?.timer);
      pendingBuild = null;
      store.setState({ index: null });
    } else if (index) {
      updateSearchIndex(index, changes);
      store.setState({ index });
    } else {
      pendingBuild?.missedChanges.push(changes);
    }
  });

  return { store, build };
}
