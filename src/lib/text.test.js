import { getFirstName, getInitials, normalizeText, splitQuery } from './text';

test.each([
  ['Óscar Muñoz', 'oscar munoz'],
  ['Ștefan Pârvu', 'stefan parvu'],
  ['Łukasz Søren Đorđe', 'lukasz soren dorde'],
  ['Straße Æsir Œuvre', 'strasse aesir oeuvre'],
  ['İpek Işık', 'ipek isik'],
  ['Jose\u0301', 'jose'],
  ['O’Neill', "o'neill"],
  ['C++ (50%)', 'c++ (50%)'],
  ['🌻 Ana', '🌻 ana'],
  [null, ''],
])('normalizes %j to %j', (text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

test.each([
  ['  MUÑOZ \u00a0 Óscar ', ['munoz', 'oscar']],
  ['(50%', ['(50%']],
  ['  ', []],
])('splits the query %j into %j', (query, expected) => {
  expect(splitQuery(query)).toEqual(expected);
});

test.each([
  ['maría del mar', 'MD'],
  ['Lumen', 'L'],
  ['álamo viajes', 'ÁV'],
  ['🌻 Ana', 'A'],
  ['Ruiz & Gil', 'RG'],
  ['"Faro" (Madrid)', 'FM'],
  ['3 Olivos', '3O'],
  ['𠮷田 花子', '𠮷花'],
  ['+34 910 000 123', '#'],
  ['🌻', '#'],
  ['  ', '#'],
  [null, '#'],
])('gives %j the initials %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test.each([
  [' Ana Ruiz', 'Ana'],
  ['🌻 Ana', 'Ana'],
  ['+34 910 000 123', '+34 910 000 123'],
  [null, ''],
])('gives %j the first name %j', (name, expected) => {
  expect(getFirstName(name)).toBe(expected);
});
