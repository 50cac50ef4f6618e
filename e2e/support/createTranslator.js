import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createInstance } from 'i18next';

import { resolveRepositoryPath } from './paths';

function readNamespaces(language) {
  const directory = resolveRepositoryPath('src/locales', language);
  const fileNames = readdirSync(directory).filter((name) => name.endsWith('.json'));
  return Object.fromEntries(
    fileNames.map((name) => [
      path.basename(name, '.json'),
      JSON.parse(readFileSync(path.join(directory, name), 'utf8')),
    ]),
  );
}

/** Returns `translate(key, values)` for the app's own texts. An unknown key throws. */
export function createTranslator(language) {
  const i18n = createInstance();
  return i18n.init({
    lng: language,
    resources: { [language]: readNamespaces(language) },
    defaultNS: 'common',
    interpolation: { escapeValue: false },
    parseMissingKeyHandler(key) {
      throw new Error(`No translation for key "${key}" in language "${language}"`);
    },
  });
}
