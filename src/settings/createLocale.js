import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';

import { createFormatters } from '../lib/formatters';
import { LANGUAGES, resources } from '../locales';

function resolveSettings(phoneSettings, languagePreference) {
  const { languageCode, regionCode, currencyCode, timeZone, firstWeekday, uses24HourClock } =
    phoneSettings;
  const phoneLanguage = LANGUAGES.includes(languageCode) ? languageCode : LANGUAGES[0];
  const language = languagePreference === 'system' ? phoneLanguage : languagePreference;
  const usesPhoneLanguage = language === languageCode;
  const regionalLocale = regionCode ? `${language}-${regionCode}` : language;

  return {
    language,
    locale: usesPhoneLanguage ? phoneSettings.languageTag : regionalLocale,
    regionCode,
    currencyCode: currencyCode ?? 'USD',
    timeZone,
    firstWeekday,
    uses24HourClock,
  };
}

/** Combines the phone's regional settings with the language that the user chose. */
export function createLocale({ getLocaleSettings, preferences }) {
  const readSettings = () => resolveSettings(getLocaleSettings(), preferences.getState().language);
  const buildState = (settings) => ({ settings, formatters: createFormatters(settings) });
  const store = createStore(() => buildState(readSettings()));

  const i18n = createInstance();
  i18n.init({
    resources,
    lng: store.getState().settings.language,
    fallbackLng: LANGUAGES[0],
    initAsync: false,
    // Translations render as native text, never as HTML.
    interpolation: { escapeValue: false },
  });

  function refresh() {
    const settings = readSettings();
    if (shallow(settings, store.getState().settings)) return;
    i18n.changeLanguage(settings.language);
    store.setState(buildState(settings));
  }

  preferences.subscribe(refresh);

  return { store, i18n, refresh };
}
