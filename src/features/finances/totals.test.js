import { buildTransaction } from '../../../dev/testing/buildRecords';
import { createStubbedRuntime } from '../../../dev/testing/createStubbedRuntime';
import { getCategoryTotals, getTotalsByCurrency, groupByDate } from './totals';
import { listCategories, listCurrencies, listMonthlyTotals } from './transactionIndexes';

async function loadRecords(transactions) {
  return (await createStubbedRuntime({ transactions })).records;
}

test('subtracts expense from income without binary rounding', () => {
  const transactions = [
    buildTransaction({ amount: '0.10' }),
    buildTransaction({ amount: '0.20' }),
    buildTransaction({ type: 'expense', amount: '0.30' }),
  ];

  expect(getTotalsByCurrency(transactions)).toEqual([
    { currency: 'EUR', income: '0.30', expense: '0.30', balance: '0.00' },
  ]);
});

test('totals each currency apart, the most used first', () => {
  const transactions = [
    buildTransaction({ amount: '100.00', currency: 'EUR' }),
    buildTransaction({ amount: '5.00', currency: 'USD' }),
    buildTransaction({ type: 'expense', amount: '49.00', currency: 'USD' }),
  ];

  expect(getTotalsByCurrency(transactions)).toMatchObject([
    { currency: 'USD', balance: '-44.00' },
    { currency: 'EUR', balance: '100.00' },
  ]);
});

test('merges spellings of one category, and puts the largest category first', () => {
  const transactions = [
    buildTransaction({ category: 'Talleres', amount: '25.00' }),
    buildTransaction({ category: 'Diseño', amount: '50.00' }),
    buildTransaction({ category: 'diseno', amount: '25.00' }),
    buildTransaction({ category: 'Diseño', amount: '999.00', currency: 'USD' }),
  ];

  expect(getCategoryTotals(transactions, { type: 'income', currency: 'EUR' })).toMatchObject([
    { category: 'Diseño', amount: '75.00', percent: 75 },
    { category: 'Talleres', amount: '25.00', percent: 25 },
  ]);
});

test('groups entries from the latest day', () => {
  const transactions = ['2027-03-01', '2027-03-09', '2027-03-01'].map((date) =>
    buildTransaction({ date }),
  );

  expect(groupByDate(transactions).map(([date, entries]) => [date, entries.length])).toEqual([
    ['2027-03-09', 1],
    ['2027-03-01', 2],
  ]);
});

test('charts six months across a new year', async () => {
  const records = await loadRecords([
    buildTransaction({ date: '2026-12-31', amount: '10.00' }),
    buildTransaction({ date: '2027-03-01', amount: '20.00' }),
  ]);

  expect(listMonthlyTotals(records, '2027-03', 'EUR')).toMatchObject([
    { month: '2026-10', income: '0.00' },
    { month: '2026-11', income: '0.00' },
    { month: '2026-12', income: '10.00' },
    { month: '2027-01', income: '0.00' },
    { month: '2027-02', income: '0.00' },
    { month: '2027-03', income: '20.00' },
  ]);
});

test("offers the month's own currencies before those of the chart's earlier months", async () => {
  const records = await loadRecords([
    buildTransaction({ date: '2027-02-01', currency: 'EUR' }),
    buildTransaction({ date: '2027-03-01', currency: 'USD' }),
    buildTransaction({ date: '2025-03-01', currency: 'MXN' }),
  ]);

  expect(listCurrencies(records, '2027-03')).toEqual(['USD', 'EUR']);
});

test('suggests the categories of one type, the most used first', async () => {
  const records = await loadRecords([
    ...['Rent', 'Software', 'Software', 'software'].map((category) =>
      buildTransaction({ type: 'expense', category }),
    ),
    buildTransaction({ type: 'income', category: 'Fees' }),
  ]);

  expect(listCategories(records, 'expense')).toEqual(['Software', 'Rent']);
});
