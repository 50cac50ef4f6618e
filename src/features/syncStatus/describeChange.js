import { toLocalDate } from '../../lib/timeZones';
import { getRecordLabel } from '../../sync/queue/mutationFields';

const TEXT_FIELDS = ['name', 'title', 'company', 'role', 'phone', 'email', 'category'];
const LONG_TEXT_FIELDS = ['notes', 'note'];
const DATE_FIELDS = ['date', 'start', 'end', 'dueDate', 'repeatUntil'];
const ENUM_FIELDS = ['status', 'priority', 'type'];
const REFERENCE_TYPES = { clientId: 'clients', projectId: 'projects', assigneeUid: 'members' };

function describeDate(value, fields, { formatters, timeZone }) {
  const isWholeDay = !value.includes('T') || fields.allDay || fields.dueAllDay;
  if (isWholeDay) return formatters.formatDate(value.slice(0, 10), 'full');
  const date = formatters.formatDate(toLocalDate(value, timeZone), 'full');
  return `${date}, ${formatters.formatTime(value)}`;
}

function describeValue(name, fields, context) {
  const value = fields[name];
  if (value === null || value === undefined) return null;
  if (TEXT_FIELDS.includes(name) || LONG_TEXT_FIELDS.includes(name)) return value;
  if (DATE_FIELDS.includes(name)) return describeDate(value, fields, context);
  if (ENUM_FIELDS.includes(name)) return context.t(`sync:values.${value}`);
  if (name === 'amount') return context.formatters.formatMoney(value, fields.currency);
  const record = REFERENCE_TYPES[name] && context.records.getRecord(REFERENCE_TYPES[name], value);
  return record ? getRecordLabel(record) : null;
}

/**
 * Lists what the user entered in a queued change, as `{ label, text }` lines.
 * `context` is `{ t, formatters, timeZone, records }`.
 */
export function describeChangedFields({ fields }, context) {
  return Object.keys(fields ?? {})
    .map((name) => ({ name, text: describeValue(name, fields, context) }))
    .filter(({ text }) => text)
    .map(({ name, text }) => ({ label: context.t(`sync:fields.${name}`), text }));
}

/** Sending the same change again cannot succeed once its record or parent is deleted. */
export function isRejectedAsDeleted({ error }) {
  return error?.status === 404 || error?.status === 410;
}

/** Returns the translation key that says why a change has not been saved on the server. */
export function getReasonKey({ state, action, error, attemptCount }) {
  if (state === 'waiting') return 'sync:reasons.waiting';
  if (state === 'pending') return attemptCount > 0 && error ? 'sync:reasons.retrying' : null;
  if (error.status === 403) return 'sync:reasons.forbidden';
  if (!isRejectedAsDeleted({ error })) return 'sync:reasons.invalid';
  return action === 'create' ? 'sync:reasons.parentDeleted' : 'sync:reasons.deleted';
}
