import { formatPhone, getDigits } from '../../lib/phone';
import { normalizeText } from '../../lib/text';

const SNIPPET_WORDS_BEFORE = 3;
const SNIPPET_WORDS_AFTER = 10;

/** Sets `marks[index]` for each of `characters` that lies in an occurrence of a needle. */
function markOccurrences(marks, characters, { needles, foldCharacter }) {
  // Folding can drop a character or expand it, so each folded offset keeps its source index.
  const foldedCharacters = characters.map((character) => foldCharacter(character));
  const sourceIndexes = foldedCharacters.flatMap((folded, index) =>
    Array(folded.length).fill(index),
  );
  const foldedText = foldedCharacters.join('');

  for (const needle of needles) {
    let offset = foldedText.indexOf(needle);
    while (offset >= 0) {
      marks.fill(true, sourceIndexes[offset], sourceIndexes[offset + needle.length - 1] + 1);
      offset = foldedText.indexOf(needle, offset + needle.length);
    }
  }
}

/** Splits `text` into `{ text, isMatch }` parts, for a query from `parseQuery`. */
export function splitByMatches(text, { words, phoneDigits }) {
  // A combining accent stays with its letter.
  const characters = text.match(/[\s\S][\u0300-\u036f]*/gu) ?? [];
  const marks = characters.map(() => false);
  markOccurrences(marks, characters, { needles: words, foldCharacter: normalizeText });
  if (phoneDigits) {
    markOccurrences(marks, characters, { needles: [phoneDigits], foldCharacter: getDigits });
  }

  const parts = [];
  characters.forEach((character, index) => {
    if (marks[index] === marks[index - 1]) parts[parts.length - 1].text += character;
    else parts.push({ text: character, isMatch: marks[index] });
  });
  return parts;
}

/** Returns one line of `text` that starts shortly before the first of `words`, or null. */
export function findSnippet(text, words) {
  const hasMatch = (part) => {
    const normalizedPart = normalizeText(part);
    return words.some((word) => normalizedPart.includes(word));
  };
  if (!hasMatch(text)) return null;

  const tokens = text.match(/\S+/g);
  const matchIndex = tokens.findIndex(hasMatch);
  const start = Math.max(0, matchIndex - SNIPPET_WORDS_BEFORE);
  const end = matchIndex + SNIPPET_WORDS_AFTER;
  return `${start > 0 ? '…' : ''}${tokens.slice(start, end).join(' ')}${end < tokens.length ? '…' : ''}`;
}

/**
 * Returns the text that shows why `record` matches, when `visibleText` does not; otherwise null.
 * `fields` is the type's entry of SEARCH_FIELDS.
 */
export function findHiddenMatch(record, { fields, query, visibleText }) {
  const normalizedText = normalizeText(visibleText);
  const hiddenWords = query.words.filter((word) => !normalizedText.includes(word));
  if (hiddenWords.length === 0) return null;

  const { title, details = [], phone, notes } = fields;
  const phoneDigits = getDigits(record[phone]);
  const phoneNeedles = query.phoneDigits ? [query.phoneDigits] : hiddenWords;
  if (phoneDigits && phoneNeedles.some((needle) => `+${phoneDigits}`.includes(needle))) {
    const phoneText = formatPhone(record[phone]);
    return visibleText.includes(phoneText) ? null : phoneText;
  }
  const snippets = [title, ...details, notes].map((field) =>
    findSnippet(record[field], hiddenWords),
  );
  return snippets.find(Boolean) ?? null;
}
