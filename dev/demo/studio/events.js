const { randomUUID } = require('node:crypto');

const { findId } = require('./findId');

const [MONDAY, WEDNESDAY, FRIDAY] = [1, 3, 5];

// Title, client, day from today, start time, end time, other fields.
const TIMED_EVENTS = [
  ['Brand review', 'Lumen SA', 0, '11:00', '12:00', { notes: 'Bring the printed logo sheets.' }],
  ['Call with Emily', 'Harbor & Pine', 0, '17:30', '18:00'],
  ['Menu tasting', 'Café Olmo', 1, '13:00', '15:00'],
  ['Press check', 'Álamo Viajes', 1, '14:30', '16:00', { reminderMin: 60 }],
  ['Renewal meeting', 'Clínica Sur', 3, '10:00', '10:45'],
  ['Label presentation', 'Bodegas Peñalba', 15, '12:00', '13:30'],
  ['Opening night', 'Café Olmo', 23, '21:00', '23:30', { reminderMin: 1440 }],
  ['Kick-off workshop', 'Lumen SA', -8, '09:30', '13:30'],
  ['Winery visit', 'Bodegas Peñalba', -11, '10:00', '14:00'],
];

// Title, client, first and last day from today.
const ALL_DAY_EVENTS = [
  ['Lighting fair', 'Lumen SA', -1, 1],
  ['Catalogue shoot', 'Álamo Viajes', 9, 13],
  ['Studio closed', null, 40, 40],
];

function buildEvents({ calendar, clients, members }) {
  function buildEvent(title, clientName, fields) {
    return {
      id: randomUUID(),
      title,
      allDay: false,
      timeZone: calendar.timeZone,
      repeatWeekdays: [],
      repeatUntil: null,
      excludedDates: [],
      seriesId: null,
      clientId: findId(clients, clientName),
      reminderMin: null,
      attendeeUids: [],
      notes: null,
      ...fields,
    };
  }

  function buildTimedEvent([title, clientName, dayOffset, startTime, endTime, fields]) {
    return buildEvent(title, clientName, {
      start: calendar.getInstant(dayOffset, startTime),
      end: calendar.getInstant(dayOffset, endTime),
      reminderMin: 15,
      ...fields,
    });
  }

  function buildAllDayEvent([title, clientName, firstOffset, lastOffset]) {
    return buildEvent(title, clientName, {
      start: calendar.getAllDayInstant(firstOffset),
      end: calendar.getAllDayInstant(lastOffset),
      allDay: true,
    });
  }

  const checkInFields = { repeatWeekdays: [MONDAY, WEDNESDAY], reminderMin: null };
  const planningFields = {
    repeatWeekdays: [FRIDAY],
    repeatUntil: calendar.getDate(42),
    excludedDates: [calendar.getDate(calendar.findWeekdayOffset(FRIDAY, 14))],
    attendeeUids: [members[2].uid],
  };
  const firstMonday = calendar.findWeekdayOffset(MONDAY, -60);
  const firstFriday = calendar.findWeekdayOffset(FRIDAY, -21);
  const weeklyEvents = [
    ['Team check-in', null, firstMonday, '16:30', '17:00', checkInFields],
    ['Content planning', 'Café Olmo', firstFriday, '09:30', '10:00', planningFields],
  ];

  return [
    ...[...TIMED_EVENTS, ...weeklyEvents].map(buildTimedEvent),
    ...ALL_DAY_EVENTS.map(buildAllDayEvent),
  ];
}

module.exports = { buildEvents };
