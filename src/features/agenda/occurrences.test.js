import cases from './occurrenceCases.json';
import { getReminderTime, listOccurrences } from './occurrences';

const MADRID = 'Europe/Madrid';
const MARCH = { firstDate: '2027-03-01', lastDate: '2027-03-31', timeZone: MADRID };

const MEETING = {
  start: '2027-03-01T09:00:00Z',
  end: '2027-03-01T10:00:00Z',
  allDay: false,
  timeZone: MADRID,
};

describe('listOccurrences', () => {
  test.each(cases)('$name', ({ event, range, expected }) => {
    expect(listOccurrences(event, range)).toMatchObject(expected);
  });

  test.each(['2027-03-01T09:00:00.000Z', '2027-03-01T09:00:00+00:00', '2027-03-01T10:00+01:00'])(
    'reads the start %s',
    (start) => {
      expect(listOccurrences({ ...MEETING, start }, MARCH)[0].start).toBe('2027-03-01T09:00:00Z');
    },
  );

  test("identifies an occurrence by its date in the event's time zone", () => {
    const [occurrence] = listOccurrences(
      {
        ...MEETING,
        start: '2027-03-02T04:00:00Z',
        end: '2027-03-02T05:00:00Z',
        timeZone: 'America/Lima',
      },
      MARCH,
    );

    expect(occurrence).toMatchObject({ date: '2027-03-01', firstDate: '2027-03-02' });
  });

  test('keeps an event of no length at midnight on its date', () => {
    const midnight = '2027-03-01T23:00:00Z';

    const [occurrence] = listOccurrences({ ...MEETING, start: midnight, end: midnight }, MARCH);

    expect(occurrence).toMatchObject({ firstDate: '2027-03-02', lastDate: '2027-03-02' });
  });

  test('never ends before a start that a clock change moved forward', () => {
    const event = {
      ...MEETING,
      start: '2027-03-21T01:30:00Z',
      end: '2027-03-21T02:00:00Z',
      repeatWeekdays: [0],
    };

    const [, occurrence] = listOccurrences(event, MARCH);

    expect(occurrence).toMatchObject({
      start: '2027-03-28T01:30:00Z',
      end: '2027-03-28T01:30:00Z',
    });
  });
});

describe('getReminderTime', () => {
  const getFirstReminder = (event) =>
    getReminderTime(event, listOccurrences(event, MARCH)[0], MADRID);

  test('returns null for an event with no reminder', () => {
    expect(getFirstReminder({ ...MEETING, reminderMin: null })).toBeNull();
  });

  test.each([
    [0, '2027-03-01T09:00:00Z'],
    [15, '2027-03-01T08:45:00Z'],
  ])('counts %i minutes back from a timed start', (reminderMin, expected) => {
    expect(getFirstReminder({ ...MEETING, reminderMin })).toBe(Date.parse(expected));
  });

  test('keeps an all-day reminder at 09:00 across a clock change', () => {
    const day = '2027-03-29T00:00:00Z';
    const event = { start: day, end: day, allDay: true, reminderMin: 900 + 1440 };

    expect(getFirstReminder(event)).toBe(Date.parse('2027-03-27T09:00:00+01:00'));
  });
});
