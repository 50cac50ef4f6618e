import { createDateFormatters } from './dateFormatters';
import { createNumberFormatters } from './numberFormatters';

/** Returns every display formatter. A null `uses24HourClock` follows the locale. */
export function createFormatters({ locale, timeZone, uses24HourClock }) {
  return {
    ...createDateFormatters({ locale, timeZone, uses24HourClock }),
    ...createNumberFormatters(locale),
  };
}
