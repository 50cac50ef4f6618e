import { buildClient } from '../../../dev/testing/buildRecords';
import { filterClients, getClientSortKey, groupClientsByInitial } from './clientList';

const CLIENTS = [
  buildClient({ name: 'Óscar Muñoz', company: 'Faro, SL', phone: '+12025550143' }),
  buildClient({ name: 'Lumen SA', email: 'hola@lumen.example' }),
];

test.each([
  ['oscar', ['Óscar Muñoz']],
  ['MUNOZ oscar', ['Óscar Muñoz']],
  ['faro', ['Óscar Muñoz']],
  ['(202) 555-0143', ['Óscar Muñoz']],
  ['hola@', ['Lumen SA']],
  ['null', []],
  ['  ', ['Óscar Muñoz', 'Lumen SA']],
])('the filter "%s" keeps %j', (query, expected) => {
  expect(filterClients(CLIENTS, query).map((client) => client.name)).toEqual(expected);
});

test('groups by initial without accents, and puts other characters last', () => {
  const clients = ['3 Monos', 'zeta', 'Álamo', 'atelier', '🌻 Ana']
    .map((name) => buildClient({ name }))
    .sort((first, second) => (getClientSortKey(first) < getClientSortKey(second) ? -1 : 1));

  expect(groupClientsByInitial(clients).map(({ title, items }) => [title, items.length])).toEqual([
    ['A', 2],
    ['Z', 1],
    ['#', 2],
  ]);
});
