import { getCalendars, getLocales } from 'expo-localization';

/**
 * Reads the phone's language and region settings. `firstWeekday` counts from 0 for Sunday.
 * `regionCode` and `currencyCode` are null when the phone has no region.
 */
export function getLocaleSettings() {
  const [locale] = getLocales();
  const [calendar] = getCalendars();

  return {
    languageCode: locale.languageCode ?? 'en',
    languageTag: locale.languageTag,
    regionCode: locale.regionCode || null,
    currencyCode: locale.currencyCode || null,
    timeZone: calendar.timeZone ?? 'UTC',
    // expo-localization counts from 1 for Sunday.
    firstWeekday: (calendar.firstWeekday ?? 2) - 1,
    uses24HourClock: calendar.uses24hourClock ?? true,
  };
}
