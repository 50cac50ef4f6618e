import { generateTeam } from './generateTeam';

const now = new Date('2027-03-10T08:00:00Z');

test.each([50, 777])('generates exactly %d records with distinct ids', (recordCount) => {
  const { records } = generateTeam({ recordCount, seed: 1, now });

  const ids = Object.values(records).flatMap((list) => list.map((record) => record.id));

  expect([ids.length, new Set(ids).size]).toEqual([recordCount, recordCount]);
});

test('generates the same team from the same seed', () => {
  const options = { recordCount: 200, seed: 7, now };

  expect(generateTeam(options)).toEqual(generateTeam(options));
});

test.each([{ seed: 8 }, { recordCount: 201 }])('generates other logins with %j', (change) => {
  const options = { recordCount: 200, seed: 7, now };

  const [owner] = generateTeam({ ...options, ...change }).members;

  expect(owner.email).not.toBe(generateTeam(options).members[0].email);
});

test('makes one event in ten weekly', () => {
  const { events } = generateTeam({ recordCount: 500, seed: 1, now }).records;

  expect(events.filter((event) => event.repeatWeekdays.length > 0)).toHaveLength(3);
});

test('rejects a recordCount too small to hold every type', () => {
  expect(() => generateTeam({ recordCount: 5, seed: 1 })).toThrow(/recordCount/);
});
