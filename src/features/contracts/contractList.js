import { addDays } from '../../lib/dates';
import { normalizeText, splitQuery } from '../../lib/text';
import { CONTRACTS_BY_END, isContractRenewed } from './contractIndexes';
import { getContractStatus } from './contractStatus';

const RECENTLY_EXPIRED_DAYS = 30;

/** Returns the contracts of each filter, by end date. A renewed one needs no more attention. */
export function groupContractsByStatus(records, today) {
  const all = records.getSorted(CONTRACTS_BY_END);
  const groups = { all, expiring: [], active: [], expired: [], renewed: [] };
  for (const contract of all) {
    const isRenewed = isContractRenewed(records, contract.id);
    groups[isRenewed ? 'renewed' : getContractStatus(contract, today)].push(contract);
  }
  return groups;
}

/** Counts the leading `contracts` that expired over 30 days ago, unless they are all there is. */
export function countCollapsibleContracts(contracts, today) {
  const oldestRecentEnd = addDays(today, -RECENTLY_EXPIRED_DAYS);
  return Math.max(
    contracts.findIndex(({ end }) => end >= oldestRecentEnd),
    0,
  );
}

/** Puts the running contracts first, soonest end first, and then the expired, latest first. */
export function sortByRelevance(contracts, today) {
  const sorted = [...contracts].sort((a, b) => Number(a.end > b.end) - Number(a.end < b.end));
  return [
    ...sorted.filter(({ end }) => end >= today),
    ...sorted.filter(({ end }) => end < today).reverse(),
  ];
}

/** Returns the contracts whose title or client matches `query`, those of `clientId` first. */
export function findContracts(records, { query, clientId, today }) {
  const words = splitQuery(query);
  const matches = records.getSorted(CONTRACTS_BY_END).filter((contract) => {
    if (words.length === 0) return true;
    const clientName = records.getRecord('clients', contract.clientId)?.name ?? '';
    const text = normalizeText(`${contract.title} ${clientName}`);
    return words.every((word) => text.includes(word));
  });
  const sorted = sortByRelevance(matches, today);
  const isOfClient = (contract) => Boolean(clientId) && contract.clientId === clientId;
  return [...sorted.filter(isOfClient), ...sorted.filter((contract) => !isOfClient(contract))];
}
