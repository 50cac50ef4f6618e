import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { resources } from '.';

const SOURCE_DIRECTORY = path.join(__dirname, '..');
const KEY_PATTERN = new RegExp(`'((?:${Object.keys(resources.en).join('|')}):[\\w.]+)'`, 'g');

function flattenMessages(messages, prefix) {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[`${prefix}${name}`, value]]
      : flattenMessages(value, `${prefix}${name}.`),
  );
}

function listMessages(language) {
  return Object.entries(resources[language]).flatMap(([namespace, messages]) =>
    flattenMessages(messages, `${namespace}:`),
  );
}

function listPlaceholdersByKey(language) {
  return Object.fromEntries(
    listMessages(language).map(([key, text]) => [key, (text.match(/{{\w+/g) ?? []).sort()]),
  );
}

function listKeysInSource() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((file) => file.endsWith('.js') && !file.endsWith('.test.js'))
    .map((file) => readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8'))
    .flatMap((source) => [...source.matchAll(KEY_PATTERN)].map(([, key]) => key));
}

test('Spanish has the same messages and placeholders as English', () => {
  expect(listPlaceholdersByKey('es')).toEqual(listPlaceholdersByKey('en'));
});

test('every key that the source names has a message', () => {
  const keys = new Set(listMessages('en').map(([key]) => key.replace(/_(zero|one|other)$/, '')));

  expect(listKeysInSource().filter((key) => !keys.has(key))).toEqual([]);
});
