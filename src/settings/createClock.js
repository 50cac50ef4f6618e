import { createStore } from 'zustand/vanilla';

import { MINUTE_MS } from '../lib/dates';
import { toLocalDate } from '../lib/timeZones';

/** Publishes `now` (epoch milliseconds) and `today` at the start of every minute. */
export function createClock({ getTimeZone }) {
  function readTime() {
    const now = Date.now();
    return { now, today: toLocalDate(now, getTimeZone()) };
  }

  const store = createStore(readTime);
  let timeoutId;

  function stop() {
    clearTimeout(timeoutId);
  }

  function start() {
    stop();
    store.setState(readTime());
    timeoutId = setTimeout(start, MINUTE_MS - (Date.now() % MINUTE_MS));
  }

  return { store, start, stop };
}
