/**
 * Stores `team` on the dev server and returns `{ team, sessions }`, with a session for each member.
 * The thrown error's `status` is 409 if a member's email already has an account.
 */
async function loadTeam(apiUrl, team) {
  const response = await fetch(`${apiUrl}/dev/teams`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(team),
  });
  if (!response.ok) {
    const message = `POST /dev/teams returned ${response.status}: ${await response.text()}`;
    throw Object.assign(new Error(message), { status: response.status });
  }
  return response.json();
}

module.exports = { loadTeam };
