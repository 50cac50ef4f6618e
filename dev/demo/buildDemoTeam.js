const { randomUUID } = require('node:crypto');

const { createCalendar } = require('./createCalendar');
const { DEMO_LOGINS } = require('./logins');
const { buildClients, buildContacts } = require('./studio/clients');
const { buildContracts } = require('./studio/contracts');
const { buildEvents } = require('./studio/events');
const { buildProjectsAndTasks } = require('./studio/projects');
const { buildTransactions } = require('./studio/transactions');

/**
 * Builds a small design studio whose dates are relative to `now`. `emailSuffix` goes before the
 * `@` of each login, so that one server can hold several copies.
 */
function buildDemoTeam({
  now = new Date(),
  timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone,
  emailSuffix = '',
} = {}) {
  const members = DEMO_LOGINS.map((login) => ({
    ...login,
    uid: randomUUID(),
    email: login.email.replace('@', `${emailSuffix}@`),
  }));
  const clients = buildClients();
  const context = { calendar: createCalendar(now, timeZone), members, clients };

  return {
    teamName: 'Estudio Norte',
    members,
    records: {
      clients,
      contacts: buildContacts(context),
      ...buildProjectsAndTasks(context),
      events: buildEvents(context),
      contracts: buildContracts(context),
      transactions: buildTransactions(context),
    },
  };
}

module.exports = { buildDemoTeam };
