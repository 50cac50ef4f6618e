import { createInstance } from 'i18next';

import { resources } from '../../src/locales';

/** Resolves with `translate(key, values)` for the app's own texts. An unknown key throws. */
export function createTranslator(language) {
  return createInstance().init({
    lng: language,
    resources,
    defaultNS: 'common',
    interpolation: { escapeValue: false },
    parseMissingKeyHandler(key) {
      throw new Error(`No translation for key "${key}" in language "${language}"`);
    },
  });
}
