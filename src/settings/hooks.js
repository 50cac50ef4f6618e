import { useStore } from 'zustand';

import { useRuntime } from '../sync/RuntimeContext';

/** Reads one preference. `useRuntime().preferences.setState` changes it. */
export function usePreference(name) {
  return useStore(useRuntime().preferences, (preferences) => preferences[name]);
}

/** Returns `{ language, locale, regionCode, currencyCode, timeZone, firstWeekday, uses24HourClock }`. */
export function useLocaleSettings() {
  return useStore(useRuntime().locale.store, (state) => state.settings);
}

export function useFormatters() {
  return useStore(useRuntime().locale.store, (state) => state.formatters);
}

/** Returns the phone's date as `YYYY-MM-DD`, and changes at midnight. */
export function useToday() {
  return useStore(useRuntime().clock.store, (state) => state.today);
}

/** Returns epoch milliseconds, and changes every minute. */
export function useNow() {
  return useStore(useRuntime().clock.store, (state) => state.now);
}
