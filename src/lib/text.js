import { memoize } from './memoize';

// Surrogates are left out, so that an emoji is never split.
const NON_ASCII_CHARACTERS = /[\u0080-\ud7ff\ue000-\uffff]/g;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const LETTER = /\p{L}/u;
const INITIAL = /[\p{L}\p{N}]\p{M}*/u;

// Unicode gives these no decomposition. iOS types curly quotes by default.
const REPLACEMENTS = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  þ: 'th',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};

// On Hermes, `normalize` calls into native code, so it runs once for each distinct character.
const foldCharacter = memoize((character) => {
  const base = character.normalize('NFKD').replace(COMBINING_MARKS, '').toLowerCase();
  return REPLACEMENTS[base] ?? base;
});

/** Returns `text` in lower case and without accents, for searching and sorting. */
export function normalizeText(text) {
  return text ? text.toLowerCase().replace(NON_ASCII_CHARACTERS, foldCharacter) : '';
}

function splitWords(text) {
  return text?.match(/\S+/g) ?? [];
}

export function splitQuery(query) {
  return splitWords(normalizeText(query));
}

/** Returns the first letters of the first two words, or "#" for a name without letters. */
export function getInitials(name) {
  if (!LETTER.test(name ?? '')) return '#';
  return splitWords(name)
    .flatMap((word) => word.match(INITIAL) ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();
}

/** Returns the first word that has a letter, or the whole name if none has one. */
export function getFirstName(name) {
  const words = splitWords(name);
  return words.find((word) => LETTER.test(word)) ?? words.join(' ');
}

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
