const {
  generateBusinessName,
  generateEmail,
  generateNotes,
  generatePersonName,
  generatePhone,
} = require('./text');
const vocabulary = require('./vocabulary.json');

function generateClient({ random }) {
  const name = random.hasChance(0.3) ? generatePersonName(random) : generateBusinessName(random);
  const company = `${random.pickItem(vocabulary.brands)} ${random.pickItem(vocabulary.companySuffixes)}`;
  return {
    id: random.createUuid(),
    name,
    company: random.hasChance(0.6) ? company : null,
    email: random.hasChance(0.8) ? generateEmail(random, name) : null,
    phone: random.hasChance(0.8) ? generatePhone(random) : null,
    notes: generateNotes(random, 0.4),
  };
}

function generateContact({ random, clients }) {
  const name = generatePersonName(random);
  return {
    id: random.createUuid(),
    clientId: random.pickSkewedItem(clients).id,
    name,
    phone: random.hasChance(0.85) ? generatePhone(random) : null,
    email: random.hasChance(0.7) ? generateEmail(random, name) : null,
    role: random.hasChance(0.7) ? random.pickItem(vocabulary.roles) : null,
  };
}

module.exports = { generateClient, generateContact };
