import { randomUUID } from 'node:crypto';

import { buildDemoTeam } from './buildDemoTeam';
import { generateTeam } from './generateTeam';
import { loadTeam } from './loadTeam';

const apiUrl = process.env.TEST_API_URL;

function buildUniqueDemoTeam() {
  return buildDemoTeam({ emailSuffix: `+${randomUUID()}` });
}

describe.each([
  ['demo', buildUniqueDemoTeam],
  ['generated', () => generateTeam({ recordCount: 100, seed: randomUUID() })],
])('the %s team', (_name, buildTeam) => {
  test('has only records that PUT /records accepts', async () => {
    const team = buildTeam();
    const { sessions } = await loadTeam(apiUrl, { ...team, records: {} });
    const headers = {
      Authorization: `Bearer ${sessions[0].token}`,
      'Content-Type': 'application/json',
    };

    const errors = [];
    for (const [type, records] of Object.entries(team.records)) {
      for (const record of records) {
        const response = await fetch(`${apiUrl}/records/${type}/${record.id}`, {
          method: 'PUT',
          headers: { ...headers, 'Idempotency-Key': randomUUID() },
          body: JSON.stringify(record),
        });
        const body = await response.json();
        if (!response.ok) errors.push({ record, body });
      }
    }

    expect(errors).toEqual([]);
  });
});

test('returns a session for each member, the owner first', async () => {
  const { sessions } = await loadTeam(apiUrl, buildUniqueDemoTeam());

  expect(sessions.map(({ member }) => member.role)).toEqual(['owner', 'member', 'member']);
});

test('fails with status 409 if an email has an account', async () => {
  const options = { emailSuffix: `+${randomUUID()}` };
  await loadTeam(apiUrl, buildDemoTeam(options));

  await expect(loadTeam(apiUrl, buildDemoTeam(options))).rejects.toMatchObject({ status: 409 });
});
