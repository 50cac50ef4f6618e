import { toLocalDate } from '../../../lib/timeZones';

/**
 * Returns the rows of a conversation, newest first: `{ message, separatorDate, startsGroup }`.
 * `messages` are newest first. `unsentMessages` are oldest first, and follow them.
 */
export function buildMessageRows({ messages, unsentMessages, hasOlder, timeZone }) {
  const isStored = (id) => messages.some((message) => message.id === id);
  const pendingMessages = unsentMessages.filter(({ id }) => !isStored(id));
  const rows = [];
  let previous = null;
  let latestDate = '';

  for (const message of [...[...messages].reverse(), ...pendingMessages]) {
    const date = toLocalDate(message.createdAt, timeZone);
    // The oldest loaded message may continue a day, and a failed one may be older than the last.
    const startsDay = date > latestDate && (previous !== null || !hasOlder);
    rows.push({
      message,
      separatorDate: startsDay ? date : null,
      startsGroup: previous?.direction !== message.direction,
    });
    previous = message;
    if (date > latestDate) latestDate = date;
  }
  return rows.reverse();
}
