import { buildEvent } from '../../../../dev/testing/buildRecords';
import { createStubbedRuntime } from '../../../../dev/testing/createStubbedRuntime';
import { buildMonthWeeks, getGridRange } from './monthLayout';

function buildAllDayEvent(firstMonthDay, lastMonthDay) {
  return buildEvent({
    allDay: true,
    start: `2027-${firstMonthDay}T00:00:00Z`,
    end: `2027-${lastMonthDay}T00:00:00Z`,
  });
}

// March 2027 starts on a Monday.
async function layOutMarch(events) {
  const { records } = await createStubbedRuntime({ events });
  return buildMonthWeeks(records, { month: '2027-03', firstWeekday: 1, timeZone: 'Europe/Madrid' });
}

test.each([
  ['2027-02', 1, '2027-02-01', '2027-02-28'],
  ['2027-05', 1, '2027-04-26', '2027-06-06'],
  ['2027-03', 0, '2027-02-28', '2027-04-03'],
])('covers %s with whole weeks from weekday %i', (month, firstWeekday, firstDate, lastDate) => {
  expect(getGridRange(month, firstWeekday)).toEqual({ firstDate, lastDate });
});

test('shows an event within one day as a dot', async () => {
  const [week] = await layOutMarch([buildAllDayEvent('03-02', '03-02')]);

  expect(week.days.map(({ dotCount }) => dotCount)).toEqual([0, 1, 0, 0, 0, 0, 0]);
  expect(week.bars).toEqual([]);
});

test('continues a bar from the previous month and into the next week', async () => {
  const weeks = await layOutMarch([buildAllDayEvent('02-25', '03-09')]);

  expect(weeks.flatMap(({ bars }) => bars)).toMatchObject([
    { firstColumn: 0, lastColumn: 6, continuesBefore: true, continuesAfter: true },
    { firstColumn: 0, lastColumn: 1, continuesBefore: true, continuesAfter: false },
  ]);
});

test('gives overlapping bars their own lanes, and reuses a lane that has ended', async () => {
  const [week] = await layOutMarch([
    buildAllDayEvent('03-01', '03-03'),
    buildAllDayEvent('03-03', '03-05'),
    buildAllDayEvent('03-04', '03-06'),
  ]);

  expect(week.bars.map(({ lane }) => lane)).toEqual([0, 1, 0]);
});

test('counts the bars past the last lane on each of their days', async () => {
  const [week] = await layOutMarch([
    buildAllDayEvent('03-01', '03-07'),
    buildAllDayEvent('03-01', '03-07'),
    buildAllDayEvent('03-02', '03-04'),
    buildAllDayEvent('03-04', '03-05'),
  ]);

  expect(week.days.map(({ hiddenBarCount }) => hiddenBarCount)).toEqual([0, 1, 1, 2, 1, 0, 0]);
});

test('shows a hidden bar from the day that a lane becomes free', async () => {
  const [week] = await layOutMarch([
    buildAllDayEvent('03-01', '03-07'),
    buildAllDayEvent('03-01', '03-02'),
    buildAllDayEvent('03-02', '03-05'),
  ]);

  expect(week.bars[2]).toMatchObject({
    lane: 1,
    firstColumn: 2,
    lastColumn: 4,
    continuesBefore: true,
  });
});
