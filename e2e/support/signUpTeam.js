import { randomUUID } from 'node:crypto';

/** Creates a team without records. Returns `{ email, password, token, member, team }`. */
export async function signUpTeam(apiUrl) {
  const login = { email: `ana.${randomUUID().slice(0, 6)}@example.com`, password: randomUUID() };
  const response = await fetch(`${apiUrl}/auth/signup`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ ...login, name: 'Ana Ruiz', teamName: 'Estudio Norte' }),
  });
  if (!response.ok) {
    throw new Error(`POST /auth/signup returned ${response.status}: ${await response.text()}`);
  }
  return { ...login, ...(await response.json()) };
}
