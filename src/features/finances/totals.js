import { cacheByRecord } from '../../lib/cacheByRecord';
import { compareAmounts, subtractAmounts, sumAmounts } from '../../lib/money';
import { normalizeText } from '../../lib/text';

export const TRANSACTION_TYPES = ['income', 'expense'];

const ZERO_TOTALS = { income: '0.00', expense: '0.00', balance: '0.00' };

function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return [...groups];
}

function sumTransactions(transactions) {
  return sumAmounts(transactions.map((transaction) => transaction.amount));
}

/**
 * Returns `{ currency, income, expense, balance }` for each currency, the most used first.
 * The record store's arrays are immutable, so each is summed once.
 */
export const getTotalsByCurrency = cacheByRecord((transactions) =>
  groupBy(transactions, (transaction) => transaction.currency)
    .sort(([firstCode, first], [secondCode, second]) => {
      return second.length - first.length || (firstCode < secondCode ? -1 : 1);
    })
    .map(([currency, entries]) => {
      const income = sumTransactions(entries.filter((entry) => entry.type === 'income'));
      const expense = sumTransactions(entries.filter((entry) => entry.type === 'expense'));
      return { currency, income, expense, balance: subtractAmounts(income, expense) };
    }),
);

export function getCurrencyTotals(transactions, currency) {
  const totals = getTotalsByCurrency(transactions).find((entry) => entry.currency === currency);
  return totals ?? { currency, ...ZERO_TOTALS };
}

/**
 * Returns `{ id, category, amount, percent }` for the entries of one type and currency, the
 * largest first. Spellings that differ in case or accents are one category.
 */
export function getCategoryTotals(transactions, { type, currency }) {
  const entries = transactions.filter(
    (entry) => entry.type === type && entry.currency === currency,
  );
  const total = Number(getCurrencyTotals(transactions, currency)[type]);

  return groupBy(entries, (entry) => normalizeText(entry.category))
    .map(([id, categoryEntries]) => {
      const amount = sumTransactions(categoryEntries);
      const percent = (100 * Number(amount)) / total;
      return { id, category: categoryEntries[0].category, amount, percent };
    })
    .sort((first, second) => compareAmounts(second.amount, first.amount));
}

/** Orders from the latest date, and within a date from the latest entered. */
export function sortByLatest(transactions) {
  return [...transactions].sort((first, second) => {
    if (first.date !== second.date) return first.date > second.date ? -1 : 1;
    return first.createdAt > second.createdAt ? -1 : 1;
  });
}

/** Returns `[date, transactions]` pairs, from the latest date. */
export function groupByDate(transactions) {
  return groupBy(sortByLatest(transactions), (transaction) => transaction.date);
}
