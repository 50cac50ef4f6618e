import { findHiddenMatch, findSnippet, splitByMatches } from './highlights';
import { SEARCH_FIELDS } from './searchFields';
import { parseQuery } from './searchQuery';

test.each([
  ['Óscar Muñoz', 'munoz osc', '[Ósc]ar [Muñoz]'],
  ['Jose\u0301 Luis', 'jose', '[Jose\u0301] Luis'],
  ['Straße 12', 'ass 12', 'Str[aß]e [12]'],
  ['🌻 Ana y Ana', 'ana', '🌻 [Ana] y [Ana]'],
  ['C++ (50%)', '(50%', 'C++ [(50%])'],
  ['+1 202 555 0143', '5550143', '+1 202 [555 0143]'],
  ['Lumen', 'faro', 'Lumen'],
])('highlights %s for "%s"', (text, query, expected) => {
  const parts = splitByMatches(text, parseQuery(query));

  expect(parts.map((part) => (part.isMatch ? `[${part.text}]` : part.text)).join('')).toBe(
    expected,
  );
});

test('starts a snippet shortly before the match, on one line', () => {
  const notes = 'One two three four five\nsix Chamberí seven';

  expect(findSnippet(notes, ['chamberi'])).toBe('…four five six Chamberí seven');
});

test.each([
  ['lumen', null],
  ['lumen late', 'Pays late'],
  ['hola@', 'hola@example.com'],
  ['(202) 555', '+1 202 555 0143'],
])('explains the match of "%s" with %s', (text, expected) => {
  const client = {
    name: 'Lumen SA',
    email: 'hola@example.com',
    phone: '+12025550143',
    notes: 'Pays late',
  };
  const options = {
    fields: SEARCH_FIELDS.clients,
    query: parseQuery(text),
    visibleText: 'Lumen SA',
  };

  expect(findHiddenMatch(client, options)).toBe(expected);
});
