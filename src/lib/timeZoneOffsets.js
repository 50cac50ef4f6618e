// Hermes lacks `timeZoneName: 'longOffset'`, which @date-fns/tz needs, so offsets are derived
// from the formatted wall clock. Each Intl call crosses into native code, so they are cached.
import { DAY_MS } from './dates';
import { memoize } from './memoize';

const SECOND_MS = 1000;
// No time zone changes its offset twice within this length.
const INTERVAL_MS = 6 * DAY_MS;

const WALL_CLOCK_OPTIONS = {
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  second: 'numeric',
  hour12: false,
};

function createWallClockFormatter(timeZone) {
  try {
    return new Intl.DateTimeFormat('en-US', { ...WALL_CLOCK_OPTIONS, timeZone });
  } catch {
    // A teammate's zone can be newer than this phone's zone data. The phone's own is the closest.
    return new Intl.DateTimeFormat('en-US', WALL_CLOCK_OPTIONS);
  }
}

function createOffsetReader(timeZone) {
  const formatter = createWallClockFormatter(timeZone);
  return (timestamp) => {
    const utc = new Date(timestamp);
    const [day, hour, minute, second] = formatter.format(utc).match(/\d+/g).map(Number);
    // Some engines write midnight as hour 24.
    const hourDifference = (hour % 24) - utc.getUTCHours();
    const minuteDifference = hourDifference * 60 + minute - utc.getUTCMinutes();
    const difference = (minuteDifference * 60 + second - utc.getUTCSeconds()) * SECOND_MS;
    return day === utc.getUTCDate() ? difference : difference - Math.sign(difference) * DAY_MS;
  };
}

function findTransition(readOffset, intervalStart, offsetBefore) {
  let low = intervalStart;
  let high = intervalStart + INTERVAL_MS;
  while (high - low > SECOND_MS) {
    const middle = low + Math.floor((high - low) / SECOND_MS / 2) * SECOND_MS;
    if (readOffset(middle) === offsetBefore) low = middle;
    else high = middle;
  }
  return high;
}

/** Returns a function from epoch milliseconds to the zone's UTC offset in milliseconds. */
export const getOffsetLookup = memoize((timeZone) => {
  const readOffset = createOffsetReader(timeZone);
  const getOffsetAtBoundary = memoize((index) => readOffset(index * INTERVAL_MS));
  const getInterval = memoize((index) => {
    const offsetBefore = getOffsetAtBoundary(index);
    const offsetAfter = getOffsetAtBoundary(index + 1);
    const transition =
      offsetBefore === offsetAfter
        ? Infinity
        : findTransition(readOffset, index * INTERVAL_MS, offsetBefore);
    return { offsetBefore, offsetAfter, transition };
  });

  return (timestamp) => {
    const interval = getInterval(Math.floor(timestamp / INTERVAL_MS));
    return timestamp < interval.transition ? interval.offsetBefore : interval.offsetAfter;
  };
});
