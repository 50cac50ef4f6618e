import { buildDemoTeam } from './buildDemoTeam';

// Already 1 April in Auckland.
const options = { now: new Date('2027-03-31T20:00:00Z'), timeZone: 'Pacific/Auckland' };

test('schedules events at local times of the local day', () => {
  const { events } = buildDemoTeam(options).records;

  const event = events.find(({ title }) => title === 'Brand review');

  expect(event.start).toBe('2027-03-31T22:00:00.000Z');
});

test('spreads transactions over six months that end today', () => {
  const { transactions } = buildDemoTeam(options).records;

  const dates = transactions.map(({ date }) => date).sort();

  expect([dates[0], dates.at(-1)]).toEqual(['2026-11-01', '2027-04-01']);
});

test('puts emailSuffix before the domain of a login', () => {
  const [owner] = buildDemoTeam({ ...options, emailSuffix: '+2' }).members;

  expect(owner).toMatchObject({ email: 'ana+2@example.com', role: 'owner' });
});
