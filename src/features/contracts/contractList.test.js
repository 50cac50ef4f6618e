import { buildClient, buildContract } from '../../../dev/testing/buildRecords';
import { addDays } from '../../lib/dates';
import { buildGroupIndex } from '../../sync/records/buildGroupIndex';
import { buildSortedIndex } from '../../sync/records/buildSortedIndex';
import { listEndingContracts } from './contractIndexes';
import { countCollapsibleContracts, findContracts, groupContractsByStatus } from './contractList';

const TODAY = '2027-03-10';

const buildEndingIn = (dayCount, fields) =>
  buildContract({ start: '2020-01-01', end: addDays(TODAY, dayCount), ...fields });

function buildRecordStore(contracts, clients = []) {
  const table = new Map(contracts.map((contract) => [contract.id, contract]));
  return {
    getRecord: (type, id) => clients.find((client) => client.id === id) ?? null,
    getSorted: (index) => buildSortedIndex(index, table).getRecords(),
    getGroup: (index, key) => buildGroupIndex(index, table).getGroup(key),
  };
}

test('lists the contracts that end from today to 30 days ahead', () => {
  const [expired, endsToday, endsIn30, endsIn31] = [-1, 0, 30, 31].map((n) => buildEndingIn(n));
  const records = buildRecordStore([endsIn31, endsIn30, endsToday, expired]);

  expect(listEndingContracts(records, TODAY)).toEqual([endsToday, endsIn30]);
});

test('leaves a renewed contract out of those that are ending', () => {
  const renewed = buildEndingIn(5);
  const records = buildRecordStore([renewed, buildEndingIn(370, { renewedFromId: renewed.id })]);

  expect(listEndingContracts(records, TODAY)).toEqual([]);
});

test('groups a renewed contract apart from the expiring ones', () => {
  const [renewed, expiring] = [buildEndingIn(5), buildEndingIn(6)];
  const renewal = buildEndingIn(370, { renewedFromId: renewed.id });

  const groups = groupContractsByStatus(buildRecordStore([renewal, expiring, renewed]), TODAY);

  expect(groups).toMatchObject({ renewed: [renewed], expiring: [expiring], active: [renewal] });
});

test.each([
  ['those that expired over 30 days ago', [-400, -31, -30, 10], 2],
  ['nothing when every contract is old', [-400, -31], 0],
])('collapses %s', (_, endOffsets, expected) => {
  const contracts = endOffsets.map((dayCount) => buildEndingIn(dayCount));

  expect(countCollapsibleContracts(contracts, TODAY)).toBe(expected);
});

test("offers the client's contracts first, and running ones before expired ones", () => {
  const other = buildEndingIn(1);
  const [expired, running] = [-5, 90].map((n) => buildEndingIn(n, { clientId: 'lumen' }));
  const records = buildRecordStore([other, expired, running]);

  const contracts = findContracts(records, { query: '', clientId: 'lumen', today: TODAY });

  expect(contracts).toEqual([running, expired, other]);
});

test("finds a contract by its client's name, without accents", () => {
  const client = buildClient({ name: 'Clínica Sur' });
  const contract = buildEndingIn(1, { clientId: client.id });
  const records = buildRecordStore([contract, buildEndingIn(2)], [client]);

  expect(findContracts(records, { query: 'clinica', today: TODAY })).toEqual([contract]);
});
