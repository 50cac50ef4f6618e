import { createFakeStorage } from '../../dev/fakes/createFakeStorage';
import { createClock } from './createClock';
import { createLocale } from './createLocale';
import { createPreferences } from './createPreferences';

function createPhoneLocale(phoneSettings) {
  const preferences = createPreferences(createFakeStorage());
  const getLocaleSettings = () => ({ timeZone: 'UTC', ...phoneSettings });
  return { preferences, ...createLocale({ getLocaleSettings, preferences }) };
}

afterEach(() => jest.useRealTimers());

test("today moves at midnight in the phone's time zone", () => {
  jest.useFakeTimers({ now: Date.parse('2027-03-10T22:59:30Z') });
  const clock = createClock({ getTimeZone: () => 'Europe/Madrid' });
  clock.start();

  jest.advanceTimersByTime(30_000);

  expect(clock.store.getState().today).toBe('2027-03-11');
});

test.each([
  [{ languageCode: 'es', languageTag: 'es-MX', regionCode: 'MX' }, 'es', 'es-MX'],
  [{ languageCode: 'de', languageTag: 'de-DE', regionCode: 'DE' }, 'en', 'en-DE'],
  [{ languageCode: 'de', languageTag: 'de', regionCode: null }, 'en', 'en'],
])('a phone set to %j uses %s with the formats of %s', (phoneSettings, language, locale) => {
  const { store } = createPhoneLocale(phoneSettings);

  expect(store.getState().settings).toMatchObject({ language, locale });
});

test("the chosen language replaces the phone's", () => {
  const { preferences, i18n } = createPhoneLocale({ languageCode: 'en', languageTag: 'en-GB' });

  preferences.setState({ language: 'es' });

  expect(i18n.t('common:tabs.home')).toBe('Inicio');
});

test('preferences survive a restart', async () => {
  const storage = createFakeStorage();
  await createPreferences(storage).setState({ theme: 'dark' });

  const preferences = createPreferences(storage);
  await preferences.persist.rehydrate();

  expect(preferences.getState().theme).toBe('dark');
});
