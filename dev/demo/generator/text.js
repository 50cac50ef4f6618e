const vocabulary = require('./vocabulary.json');

function generatePersonName(random) {
  const { firstNames, lastNames } = vocabulary;
  const name = `${random.pickItem(firstNames)} ${random.pickItem(lastNames)}`;
  return random.hasChance(0.4) ? `${name} ${random.pickItem(lastNames)}` : name;
}

function generateBusinessName(random) {
  const name = `${random.pickItem(vocabulary.trades)} ${random.pickItem(vocabulary.brands)}`;
  return random.hasChance(0.7) ? `${name} ${random.pickItem(vocabulary.cities)}` : name;
}

function generateEmail(random, name) {
  const localPart = name.normalize('NFD').replace(/\W/g, '').toLowerCase();
  return `${localPart}${random.getInteger(1, 999)}@example.com`;
}

function generatePhone(random) {
  const prefix = random.pickItem(['+3491000', '+3460000', '+1202555', '+52550000']);
  return `${prefix}${random.getInteger(1000, 9999)}`;
}

function generateSentence(random) {
  const opening = random.pickItem(vocabulary.noteOpenings);
  const deliverable = random.pickItem(vocabulary.deliverables);
  const ending = random.pickItem(vocabulary.noteEndings);
  return `${opening} ${random.pickItem(vocabulary.firstNames)}: ${deliverable} ${ending}.`;
}

/** Returns null, or with `probability` a note: mostly a line or two, rarely several pages. */
function generateNotes(random, probability) {
  if (!random.hasChance(probability)) return null;
  const maxLineCount = random.hasChance(0.01) ? 60 : random.pickItem([1, 1, 2, 4]);
  const length = random.getInteger(1, maxLineCount);
  return Array.from({ length }, () => generateSentence(random)).join('\n');
}

module.exports = {
  generateBusinessName,
  generateEmail,
  generateNotes,
  generatePersonName,
  generatePhone,
};
