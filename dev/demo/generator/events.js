const { generateNotes } = require('./text');
const { generateDayOffset, generateOfficeTime } = require('./timeline');
const vocabulary = require('./vocabulary.json');

const OTHER_TIME_ZONES = ['America/Mexico_City', 'America/New_York', 'Europe/London'];

function generateTimes({ random, calendar }, dayOffset, allDay) {
  if (allDay) {
    const lastOffset = dayOffset + random.pickItem([0, 0, 1, 2, 6]);
    return {
      start: calendar.getAllDayInstant(dayOffset),
      end: calendar.getAllDayInstant(lastOffset),
    };
  }
  const start = calendar.getInstant(dayOffset, generateOfficeTime(random));
  const durationMinutes = random.pickItem([15, 30, 30, 60, 60, 90, 120, 240]);
  return { start, end: new Date(Date.parse(start) + durationMinutes * 60_000).toISOString() };
}

function generateRepeatRule({ random, calendar }, dayOffset) {
  const weekdays = new Set([calendar.getWeekday(dayOffset), random.getInteger(1, 5)]);
  const dayCount = random.getInteger(365, 4 * 365);
  const skippedWeek = random.getInteger(1, 50);
  return {
    repeatWeekdays: [...weekdays].slice(0, random.getInteger(1, 2)).sort(),
    repeatUntil: random.hasChance(0.5) ? calendar.getDate(dayOffset + dayCount) : null,
    excludedDates: random.hasChance(0.4) ? [calendar.getDate(dayOffset + 7 * skippedWeek)] : [],
  };
}

function generateEvent(context, isWeekly) {
  const { random, calendar, clients, members } = context;
  const dayOffset = generateDayOffset(random, isWeekly ? 0 : 120);
  const allDay = !isWeekly && random.hasChance(0.15);
  return {
    id: random.createUuid(),
    title: `${random.pickItem(vocabulary.eventKinds)}: ${random.pickItem(vocabulary.deliverables)}`,
    ...generateTimes(context, dayOffset, allDay),
    allDay,
    timeZone: random.hasChance(0.1) ? random.pickItem(OTHER_TIME_ZONES) : calendar.timeZone,
    repeatWeekdays: [],
    repeatUntil: null,
    excludedDates: [],
    ...(isWeekly && generateRepeatRule(context, dayOffset)),
    seriesId: null,
    clientId: random.hasChance(0.7) ? random.pickSkewedItem(clients).id : null,
    reminderMin: random.pickItem([null, null, 10, 15, 60, 1440]),
    attendeeUids: random.hasChance(0.6) ? [random.pickItem(members).uid] : [],
    notes: generateNotes(random, 0.2),
  };
}

module.exports = { generateEvent };
