import { addDays } from '../../lib/dates';
import { defineGroupIndex, defineSortedIndex } from '../../sync/indexes';

export const ENDING_WINDOW_DAYS = 30;

export const CONTRACTS_BY_CLIENT = defineGroupIndex({
  type: 'contracts',
  getKey: (contract) => contract.clientId,
});

export const CONTRACTS_BY_END = defineSortedIndex({
  type: 'contracts',
  getSortKey: (contract) => `${contract.end} ${contract.title}`,
});

/** The group of a contract's id holds the contracts that renew it. */
export const RENEWALS_BY_CONTRACT = defineGroupIndex({
  type: 'contracts',
  getKey: (contract) => contract.renewedFromId,
});

export function isContractRenewed(records, contractId) {
  return records.getGroup(RENEWALS_BY_CONTRACT, contractId).length > 0;
}

/** Returns the contracts that end from today to 30 days ahead and are not renewed, by end date. */
export function listEndingContracts(records, today) {
  const lastDate = addDays(today, ENDING_WINDOW_DAYS);
  return records
    .getSorted(CONTRACTS_BY_END)
    .filter(({ id, end }) => end >= today && end <= lastDate && !isContractRenewed(records, id));
}
