import { getDigits } from '../../lib/phone';
import { splitQuery } from '../../lib/text';

const MIN_QUERY_LENGTH = 2;
const MIN_PHONE_DIGIT_COUNT = 3;
const PHONE_PATTERN = /^[\d\s()+./-]+$/;
// Numbers are stored without the 00 or 0 that people dial before them.
const DIALING_PREFIX = /^0{1,2}(?=\d{5})/;

/**
 * Returns `{ phrase, words, phoneDigits }`, or null for a query that is too short. `words` are
 * normalized and longest first. `phoneDigits` is null unless the query looks like a phone number.
 */
export function parseQuery(query) {
  const words = splitQuery(query);
  const phrase = words.join(' ');
  if (phrase.length < MIN_QUERY_LENGTH) return null;

  const digits = PHONE_PATTERN.test(phrase) ? getDigits(phrase).replace(DIALING_PREFIX, '') : '';
  return {
    phrase,
    words: [...new Set(words)].sort((left, right) => right.length - left.length),
    phoneDigits: digits.length >= MIN_PHONE_DIGIT_COUNT ? digits : null,
  };
}
