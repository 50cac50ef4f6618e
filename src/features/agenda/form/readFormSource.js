import { MINUTE_MS } from '../../../lib/dates';
import { toLocalDate, toLocalTime } from '../../../lib/timeZones';
import { DEFAULT_TIMES, toDraft } from '../eventDrafts';
import { findLinkedOccurrence } from '../occurrenceLookup';
import { getDefaultReminder } from '../reminderPresets';
import { isValidDate } from '../schedules';
import { isInSeries } from '../series/seriesEvents';
import { getSeriesEnd } from '../series/seriesMembers';
import { moveStart, toRule } from './eventFormValues';

const HOUR_MS = 60 * MINUTE_MS;

/** A new event lasts an hour, from the next full hour today or from 09:00 on another date. */
function buildNewValues({ date, clientId = null, now, timeZone }) {
  const today = toLocalDate(now, timeZone);
  const draft = {
    title: '',
    notes: '',
    allDay: false,
    timeZone,
    startDate: isValidDate(date) ? date : today,
    endDayOffset: 0,
    ...DEFAULT_TIMES,
    repeatWeekdays: [],
    repeatUntil: null,
    excludedDates: [],
    clientId,
    attendeeUids: [],
    reminderMin: getDefaultReminder(false),
  };
  const values = { ...draft, rule: toRule(draft) };
  if (draft.startDate !== today) return values;

  const isLastHour = toLocalDate(now + HOUR_MS, timeZone) !== today;
  const hour = isLastHour ? '23' : toLocalTime(now + HOUR_MS, timeZone).slice(0, 2);
  return { ...values, ...moveStart(values, { startTime: `${hour}:00` }) };
}

/** A series is edited in its own zone, where its weekdays are read; other events in the phone's. */
function buildEventValues(event, timeZone) {
  const draft = toDraft(event, isInSeries(event) ? event.timeZone : timeZone);
  return { ...draft, notes: draft.notes ?? '', rule: toRule(draft) };
}

function buildOccurrenceValues(records, { event, date }) {
  return {
    ...buildEventValues(event),
    startDate: date,
    repeatUntil: getSeriesEnd(records, event),
    excludedDates: [],
    rule: null,
  };
}

/** Returns the form's `initialValues`, and the `occurrence` if it edits one of a series. */
export function readFormSource(records, { record: event, params, correction }, clock) {
  if (!event) return { initialValues: buildNewValues({ ...params, ...clock }), occurrence: null };

  const editsOccurrence = isInSeries(event) && !correction;
  const occurrence = editsOccurrence
    ? findLinkedOccurrence(records, { event, date: params.date }, clock)
    : null;
  const initialValues = occurrence
    ? buildOccurrenceValues(records, occurrence)
    : buildEventValues(event, clock.timeZone);
  return { initialValues, occurrence };
}
