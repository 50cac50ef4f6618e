const { createCalendar } = require('./createCalendar');
const { generateClient, generateContact } = require('./generator/clients');
const { createRandom } = require('./generator/createRandom');
const { generateEvent } = require('./generator/events');
const { generateContractChain, generateTransaction } = require('./generator/finances');
const { generateProjectPlan, generateTask } = require('./generator/projects');
const { generateBusinessName, generatePersonName } = require('./generator/text');
const { DEMO_PASSWORD } = require('./logins');

const MEMBER_COUNT = 6;
const MIN_RECORD_COUNT = 50;
const WEEKLY_EVENT_INTERVAL = 10;

// Tasks make up the rest.
const RECORD_SHARES = {
  clients: 0.1,
  contacts: 0.14,
  projects: 0.06,
  events: 0.06,
  contracts: 0.04,
  transactions: 0.24,
};

function generateList(length, generateItem) {
  return Array.from({ length }, (_, index) => generateItem(index));
}

function countRecordsByType(recordCount) {
  const counts = { tasks: recordCount };
  for (const [type, share] of Object.entries(RECORD_SHARES)) {
    counts[type] = Math.round(recordCount * share);
    counts.tasks -= counts[type];
  }
  return counts;
}

function generateMember(random, index) {
  const uid = random.createUuid();
  return {
    uid,
    name: generatePersonName(random),
    email: `member-${uid.slice(-12)}@example.com`,
    password: DEMO_PASSWORD,
    role: index === 0 ? 'owner' : 'member',
  };
}

function generateContracts(context, contractCount) {
  const contracts = [];
  while (contracts.length < contractCount) contracts.push(...generateContractChain(context));
  return contracts.slice(0, contractCount);
}

/**
 * Generates a team of exactly `recordCount` records with five years of history, in the shape of
 * `buildDemoTeam`. The same arguments give the same team, ids and emails included.
 */
function generateTeam({ recordCount, seed, now = new Date(), timeZone = 'Europe/Madrid' }) {
  if (!Number.isInteger(recordCount) || recordCount < MIN_RECORD_COUNT) {
    throw new RangeError(`recordCount must be an integer >= ${MIN_RECORD_COUNT}: ${recordCount}`);
  }
  const random = createRandom(`${seed}/${recordCount}`);
  const counts = countRecordsByType(recordCount);
  const members = generateList(MEMBER_COUNT, (index) => generateMember(random, index));
  const clients = generateList(counts.clients, () => generateClient({ random }));
  const context = { random, calendar: createCalendar(now, timeZone), members, clients };
  const projectPlans = generateList(counts.projects, () => generateProjectPlan(context));

  return {
    teamName: generateBusinessName(random),
    members,
    records: {
      clients,
      contacts: generateList(counts.contacts, () => generateContact(context)),
      projects: projectPlans.map((plan) => plan.project),
      tasks: generateList(counts.tasks, () =>
        generateTask(context, random.pickSkewedItem(projectPlans)),
      ),
      events: generateList(counts.events, (index) =>
        generateEvent(context, index % WEEKLY_EVENT_INTERVAL === 0),
      ),
      contracts: generateContracts(context, counts.contracts),
      transactions: generateList(counts.transactions, () => generateTransaction(context)),
    },
  };
}

module.exports = { generateTeam };
