import { countDaysBetween } from '../../lib/dates';

/** Returns 0 on the contract's last day, and a negative count after it. */
export const countDaysLeft = (contract, today) => countDaysBetween(today, contract.end);

/** Returns 'active', 'expiring' or 'expired'. `today` is a `YYYY-MM-DD` date. */
export function getContractStatus(contract, today) {
  const daysLeft = countDaysLeft(contract, today);
  if (daysLeft < 0) return 'expired';
  return daysLeft < contract.reminderDays ? 'expiring' : 'active';
}

/** Returns how much of the contract's period has passed, from 0 to 100. */
export function getElapsedPercent({ start, end }, today) {
  const fraction = countDaysBetween(start, today) / (countDaysBetween(start, end) + 1);
  return Math.min(Math.max(fraction, 0), 1) * 100;
}
