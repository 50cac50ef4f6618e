import { getCalendars, getLocales } from 'expo-localization';

import { getLocaleSettings } from './getLocaleSettings';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));

test('reads the first locale and counts weekdays from 0 for Sunday', () => {
  const locale = {
    languageCode: 'es',
    languageTag: 'es-MX',
    regionCode: 'MX',
    currencyCode: 'MXN',
  };
  getLocales.mockReturnValue([locale, { languageCode: 'en', languageTag: 'en-US' }]);
  getCalendars.mockReturnValue([
    { timeZone: 'America/Mexico_City', firstWeekday: 1, uses24hourClock: false },
  ]);

  expect(getLocaleSettings()).toEqual({
    ...locale,
    timeZone: 'America/Mexico_City',
    firstWeekday: 0,
    uses24HourClock: false,
  });
});

test('falls back when the phone reports no region or calendar settings', () => {
  getLocales.mockReturnValue([
    { languageCode: null, languageTag: 'en', regionCode: '', currencyCode: null },
  ]);
  getCalendars.mockReturnValue([{ timeZone: null, firstWeekday: null, uses24hourClock: null }]);

  expect(getLocaleSettings()).toEqual({
    languageCode: 'en',
    languageTag: 'en',
    regionCode: null,
    currencyCode: null,
    timeZone: 'UTC',
    firstWeekday: 1,
    uses24HourClock: true,
  });
});
