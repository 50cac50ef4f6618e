const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Exponential backoff. The jitter keeps phones from retrying together after an outage. */
export function getBackoffDelay(failureCount) {
  const delay = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delay * (0.5 + Math.random() / 2);
}
