import fc from 'fast-check';

import { findOffsets, findRanges, foldText } from './textSearch';

function listMatches(text, query) {
  return findRanges(text, foldText(query)).map(({ start, end }) => text.slice(start, end));
}

test.each([
  ['case and accents', 'La CLÁUSULA', 'clausula', ['CLÁUSULA']],
  ['a ligature', 'the ofﬁce', 'office', ['ofﬁce']],
  ['repeated whitespace', 'late \n fee', 'late fee', ['late \n fee']],
  ['a curly apostrophe', 'the Client’s', "client's", ['Client’s']],
  ['an emoji before the match', '🙂 fee', 'fee', ['fee']],
])('matches despite %s', (description, text, query, expectedMatches) => {
  expect(listMatches(text, query)).toEqual(expectedMatches);
});

test('does not read the query as a pattern', () => {
  expect(listMatches('1x5 1.5', '1.5')).toEqual(['1.5']);
});

test('marks as many matches as it counts', () => {
  const unit = fc.constantFrom(...'aAáΣσﬁ \n\u0301\u00ad´🙂');

  fc.assert(
    fc.property(fc.string({ unit }), fc.string({ unit, maxLength: 2 }), (text, queryText) => {
      const query = foldText(queryText).trim();
      fc.pre(query !== '');
      return findRanges(text, query).length === findOffsets(foldText(text), query).length;
    }),
    { seed: 1, numRuns: 2000 },
  );
});
