import fc from 'fast-check';

import { buildEvent } from '../../../dev/testing/buildRecords';
import { normalizeText } from '../../lib/text';
import { buildSearchIndex, searchRecords, updateSearchIndex } from './searchIndex';

const lumen = { id: 'lumen', name: 'Lumen SA' };
const retainer = { id: 'retainer', title: 'Design retainer', clientId: 'lumen', end: '2027-12-31' };

const listIds = (index, query) => searchRecords(index, query).map(({ id }) => id);
const findIds = (recordsByType, query) => listIds(buildSearchIndex(recordsByType), query);

test.each([
  ['Óscar Muñoz', 'oscar'],
  ['Óscar Muñoz', 'MUNOZ'],
  ['Óscar Muñoz', 'munoz oscar'],
  ['Oscar Munoz', ' óscar  '],
  ['Ștefan Pârvu', 'parvu'],
  ['Łukasz', 'lukasz'],
  ['Søren', 'soren'],
  ['C++ (50%)', 'c++'],
  ['C++ (50%)', '(50%'],
  ['山田太郎', '太郎'],
])('finds the name %s by "%s"', (name, query) => {
  expect(findIds({ clients: [{ id: 'a', name }, lumen] }, query)).toEqual(['a']);
});

test.each([
  ['+12025550143', '+1 202 555 0143'],
  ['+12025550143', '(202) 555-0143'],
  ['+12025550143', '5550143'],
  ['+12025550143', '001 202 555 0143'],
  ['+442079460018', '020 7946 0018'],
  ['600 11 22 33', '600112233'],
])('finds the phone %s by "%s"', (phone, query) => {
  expect(findIds({ contacts: [{ id: 'a', name: 'Ana', phone }] }, query)).toEqual(['a']);
});

test.each(['', 'l', ' l ', 'lumen zeta', '.*', 'saana'])('finds nothing for "%s"', (query) => {
  const clients = [
    { ...lumen, company: 'Ana' },
    { id: 'ana', name: 'Ana' },
  ];

  expect(findIds({ clients }, query)).toEqual([]);
});

test.each([
  ['clients', ['name', 'company', 'email', 'notes']],
  ['contacts', ['name', 'email', 'role']],
  ['projects', ['name']],
  ['tasks', ['title', 'notes']],
  ['events', ['title', 'notes']],
  ['contracts', ['title']],
  ['transactions', ['category', 'note']],
  ['conversations', ['displayName']],
])('reads %s by %j', (type, fields) => {
  const records = fields.map((field) => ({ id: field, [field]: 'El Cóndor' }));

  const results = searchRecords(buildSearchIndex({ [type]: records }), 'condor');

  expect(results.map((result) => `${result.type}.${result.id}`).sort()).toEqual(
    fields.map((field) => `${type}.${field}`).sort(),
  );
});

test('finds a client, then its contract', () => {
  const results = searchRecords(
    buildSearchIndex({ contracts: [retainer], clients: [lumen] }),
    'lumen',
  );

  expect(results).toMatchObject([
    { type: 'clients', id: 'lumen' },
    { type: 'contracts', id: 'retainer' },
  ]);
});

test.each(['lumen logo', 'lum logo'])(
  'combines the words of a task and its client: %s',
  (query) => {
    const records = {
      clients: [lumen],
      projects: [{ id: 'rebrand', name: 'Rebrand', clientId: 'lumen' }],
      tasks: [
        { id: 'logo', title: 'Logo', projectId: 'rebrand' },
        { id: 'other', title: 'Logo', projectId: 'missing' },
      ],
    };

    expect(findIds(records, query)).toEqual(['logo']);
  },
);

test('does not match a record by the notes of its client', () => {
  const records = { clients: [{ ...lumen, notes: 'Pays late' }], contracts: [retainer] };

  expect(findIds(records, 'late')).toEqual(['lumen']);
});

test('finds a chat by the name of its contact', () => {
  const records = {
    contacts: [{ id: 'marta', name: 'Marta Gil' }],
    conversations: [{ id: 'chat', displayName: '🌻', contactId: 'marta' }],
  };

  expect(findIds(records, 'marta')).toEqual(['marta', 'chat']);
});

test('ranks by where the word is', () => {
  const clients = [
    { id: 'exact', name: 'Mar' },
    { id: 'start', name: 'Marta' },
    { id: 'word', name: 'Ana Marín' },
    { id: 'company', name: 'Ana', company: 'Mar Azul' },
    { id: 'notes', name: 'Ana', notes: 'Call in March' },
    { id: 'inside', name: 'Omar' },
  ];

  expect(findIds({ clients }, 'mar')).toEqual(clients.map(({ id }) => id));
});

test('puts an open task before a done one', () => {
  const tasks = ['todo', 'done'].map((status) => ({ id: status, title: 'Logo', status }));

  expect(findIds({ tasks }, 'lo')).toEqual(['todo', 'done']);
});

test('puts the latest money entry first', () => {
  const dates = ['2027-03-01', '2027-01-01', '2027-02-01'];
  const transactions = dates.map((date) => ({ id: date, category: 'Rent', date }));

  expect(findIds({ transactions }, 'rent')).toEqual(['2027-03-01', '2027-02-01', '2027-01-01']);
});

test('a renamed client changes what its records match', () => {
  const index = buildSearchIndex({ clients: [lumen], contracts: [retainer] });
  listIds(index, 'lumen');

  updateSearchIndex(index, [{ type: 'clients', id: 'lumen', current: { ...lumen, name: 'Faro' } }]);

  expect([listIds(index, 'lumen'), listIds(index, 'faro')]).toEqual([[], ['lumen', 'retainer']]);
});

test('omits a series with no occurrence left', () => {
  const series = buildEvent({ repeatWeekdays: [3], repeatUntil: '2027-03-09' });

  expect(findIds({ events: [series] }, 'kickoff')).toEqual([]);
});

test('drops a series when an edit removes its last occurrence', () => {
  const series = buildEvent({ repeatWeekdays: [3], repeatUntil: '2027-03-10' });
  const index = buildSearchIndex({ events: [series] });

  const current = { ...series, excludedDates: ['2027-03-10'] };
  updateSearchIndex(index, [{ type: 'events', id: series.id, current }]);

  expect(listIds(index, 'kickoff')).toEqual([]);
});

test('orders equal matches by date, then by time, latest first', () => {
  const starts = ['2027-03-10T15:00:00Z', '2027-03-11T08:00:00Z', '2027-03-10T09:00:00Z'];
  const events = starts.map((start, index) => buildEvent({ id: String(index), start }));

  expect(findIds({ events }, 'kickoff')).toEqual(['1', '0', '2']);
});

test('agrees with a plain scan after any changes', () => {
  const text = fc.string({ unit: fc.constantFrom('a', 'É', 'ñ', 'b', ' '), maxLength: 8 });
  const id = fc.nat(400).map(String);
  const change = fc.record({
    type: fc.constantFrom('clients', 'projects'),
    id,
    fields: fc.option(fc.record({ name: text, clientId: fc.nat(20).map(String) })),
    query: fc.constantFrom('ab', 'en', 'a b', 'ne ab', 'bb'),
  });

  fc.assert(
    fc.property(fc.array(change, { minLength: 500, maxLength: 600 }), (changes) => {
      const index = buildSearchIndex({});
      const tables = { clients: new Map(), projects: new Map() };
      const getText = (type, { name, clientId }) =>
        normalizeText(
          `${name} ${(type === 'projects' && tables.clients.get(clientId)?.name) || ''}`,
        );

      changes.forEach(({ type, id, fields, query }, step) => {
        const current = fields && { id, ...fields };
        if (current) tables[type].set(id, current);
        else tables[type].delete(id);
        updateSearchIndex(index, [{ type, id, current }]);
        const found = searchRecords(index, query).map((item) => `${item.type}/${item.id}`);
        if (step % 10 !== 0) return;

        const expected = Object.entries(tables).flatMap(([tableType, table]) =>
          [...table.values()]
            .filter((record) =>
              query.split(' ').every((word) => getText(tableType, record).includes(word)),
            )
            .map((record) => `${tableType}/${record.id}`),
        );
        expect(found.sort()).toEqual(expected.sort());
      });
    }),
    { seed: 20270111, numRuns: 8 },
  );
});
