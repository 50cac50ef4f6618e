import { addMonths, getMonth } from '../../lib/dates';
import { normalizeText } from '../../lib/text';
import { defineGroupIndex } from '../../sync/indexes';
import { getCurrencyTotals, getTotalsByCurrency } from './totals';

const CHART_MONTH_COUNT = 6;

export const TRANSACTIONS_BY_MONTH = defineGroupIndex({
  type: 'transactions',
  getKey: (transaction) => getMonth(transaction.date),
});

export const TRANSACTIONS_BY_CLIENT = defineGroupIndex({
  type: 'transactions',
  getKey: (transaction) => transaction.clientId,
});

const TRANSACTIONS_BY_TYPE_AND_CATEGORY = defineGroupIndex({
  type: 'transactions',
  getKey: ({ type, category }) => `${type}:${category}`,
});

function listChartMonths(lastMonth) {
  return Array.from({ length: CHART_MONTH_COUNT }, (_, index) =>
    addMonths(lastMonth, index + 1 - CHART_MONTH_COUNT),
  );
}

/** Returns the totals of `currency`, with their `month`, for six months up to `lastMonth`. */
export function listMonthlyTotals(records, lastMonth, currency) {
  return listChartMonths(lastMonth).map((month) => ({
    month,
    ...getCurrencyTotals(records.getGroup(TRANSACTIONS_BY_MONTH, month), currency),
  }));
}

/** Lists the currencies of `month`, then any others of the five months before it. */
export function listCurrencies(records, month) {
  const currencies = listChartMonths(month)
    .reverse()
    .flatMap((chartMonth) =>
      getTotalsByCurrency(records.getGroup(TRANSACTIONS_BY_MONTH, chartMonth)),
    )
    .map((totals) => totals.currency);
  return [...new Set(currencies)];
}

/** Lists the team's categories for one type of entry, the most used first, in one spelling each. */
export function listCategories(records, type) {
  const groups = records
    .getGroupKeys(TRANSACTIONS_BY_TYPE_AND_CATEGORY)
    .filter((key) => key.startsWith(`${type}:`))
    .map((key) => records.getGroup(TRANSACTIONS_BY_TYPE_AND_CATEGORY, key))
    .sort((first, second) => second.length - first.length);

  const categories = new Map();
  for (const [{ category }] of groups) {
    const key = normalizeText(category);
    if (!categories.has(key)) categories.set(key, category);
  }
  return [...categories.values()];
}
