import limits from '../../api/limits.json';

export const HOUR_MS = 3_600_000;

/** Returns the time left for free-form replies, in milliseconds: 0 once the window has closed. */
export function getReplyTimeLeft({ lastIncomingAt }, now) {
  if (!lastIncomingAt) return 0;
  const windowMs = limits.whatsappWindowHours * HOUR_MS;
  return Math.min(Math.max(Date.parse(lastIncomingAt) + windowMs - now, 0), windowMs);
}
