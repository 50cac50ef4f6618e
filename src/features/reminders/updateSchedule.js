import { shallow } from 'zustand/vanilla/shallow';

import { DAY_MS } from '../../lib/dates';
import { readStoredValue, writeStoredValue } from '../../lib/storedValue';
import { describeReminder } from './describeReminder';
import { listDueReminders, listRemindersBetween } from './dueReminders';

const FIRE_TIMES_KEY = 'reminderFireTimes';
// Longer than any time-zone change, which can move a fired reminder back into the future.
const FIRED_RETENTION_MS = 3 * DAY_MS;

/** Android can deliver an alarm late. One that is still valid must not be cancelled meanwhile. */
function listDelayedIds(scheduled, { records, member, now, timeZone }) {
  if (scheduled.every(({ fireAt }) => fireAt > now)) return [];
  const interval = { member, after: now - DAY_MS, until: now, timeZone };
  const validIds = new Set(listRemindersBetween(records, interval).map(({ id }) => id));
  return scheduled
    .filter(({ id, fireAt }) => fireAt <= now && validIds.has(id))
    .map(({ id }) => id);
}

/**
 * Makes the system's queue equal to the due set, and resolves to that set. The system's own list
 * is the base of the difference, so an interrupted update is completed by the next one.
 */
export async function updateSchedule({ push, storage, context }) {
  const [scheduled, storedFireTimes] = await Promise.all([
    push.listScheduled(),
    readStoredValue(storage, FIRE_TIMES_KEY),
  ]);
  const { records, member, timeZone } = context;
  const now = Date.now();
  const firedEntries = Object.entries(storedFireTimes ?? {}).filter(
    ([, fireAt]) => fireAt <= now && fireAt > now - FIRED_RETENTION_MS,
  );
  const firedIds = new Set(firedEntries.map(([id]) => id));
  const due = listDueReminders(records, { member, now, timeZone, firedIds }).map((reminder) =>
    describeReminder(reminder, context),
  );

  const delayedIds = listDelayedIds(scheduled, { ...context, now });
  const keptIds = new Set([...due.map(({ id }) => id), ...delayedIds]);
  for (const { id } of scheduled) {
    if (!keptIds.has(id)) await push.cancel(id);
  }

  // Stored first, so that no reminder can fire without a record of its time.
  const dueEntries = due.map(({ id, fireAt }) => [id, fireAt]);
  const fireTimes = Object.fromEntries([...firedEntries, ...dueEntries]);
  if (!shallow(fireTimes, storedFireTimes ?? {})) {
    await writeStoredValue(storage, FIRE_TIMES_KEY, fireTimes);
  }

  const scheduledById = new Map(scheduled.map((reminder) => [reminder.id, reminder]));
  for (const reminder of due) {
    const previous = scheduledById.get(reminder.id);
    const hasFiredMeanwhile = previous && previous.fireAt <= Date.now();
    if (!hasFiredMeanwhile && !shallow(reminder, previous)) await push.schedule(reminder);
  }
  return due;
}
