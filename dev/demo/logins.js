const DEMO_PASSWORD = 'cartera-demo';

/** The owner comes first. */
const DEMO_LOGINS = [
  { name: 'Ana Ruiz', email: 'ana@example.com', password: DEMO_PASSWORD, role: 'owner' },
  { name: 'Luis Mora', email: 'luis@example.com', password: DEMO_PASSWORD, role: 'member' },
  { name: 'Sofía Vidal', email: 'sofia@example.com', password: DEMO_PASSWORD, role: 'member' },
];

module.exports = { DEMO_LOGINS, DEMO_PASSWORD };
