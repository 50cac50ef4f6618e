const { generateNotes } = require('./text');
const { generateDayOffset } = require('./timeline');
const vocabulary = require('./vocabulary.json');

function generateMoney(random, maxAmount) {
  return {
    amount: (5 + random.getFraction() ** 3 * maxAmount).toFixed(2),
    currency: random.hasChance(0.85) ? 'EUR' : random.pickItem(['USD', 'USD', 'GBP', 'MXN']),
  };
}

function generateNewContract({ random, calendar, clients }, startOffset, dayCount) {
  return {
    id: random.createUuid(),
    clientId: random.pickSkewedItem(clients).id,
    title: random.pickItem(vocabulary.contractKinds),
    start: calendar.getDate(startOffset),
    end: calendar.getDate(startOffset + dayCount - 1),
    ...generateMoney(random, 40_000),
    reminderDays: random.pickItem([7, 15, 30, 30, 60]),
    attachmentIds: [],
    renewedFromId: null,
  };
}

/** Returns a contract followed by its renewals. */
function generateContractChain(context) {
  const { random } = context;
  const dayCount = random.pickItem([90, 180, 365, 365, 730]);
  let startOffset = generateDayOffset(random, 30);
  const contracts = [generateNewContract(context, startOffset, dayCount)];

  while (startOffset + dayCount < 0 && random.hasChance(0.3)) {
    startOffset += dayCount;
    const { id, clientId, title, currency } = contracts.at(-1);
    const renewal = generateNewContract(context, startOffset, dayCount);
    contracts.push({ ...renewal, clientId, title, currency, renewedFromId: id });
  }
  return contracts;
}

function generateTransaction({ random, calendar, clients }) {
  const isIncome = random.hasChance(0.45);
  const categories = isIncome ? vocabulary.incomeCategories : vocabulary.expenseCategories;
  return {
    id: random.createUuid(),
    type: isIncome ? 'income' : 'expense',
    ...generateMoney(random, isIncome ? 6000 : 3500),
    date: calendar.getDate(generateDayOffset(random)),
    category: random.pickSkewedItem(categories),
    clientId: random.hasChance(isIncome ? 0.95 : 0.3) ? random.pickSkewedItem(clients).id : null,
    note: generateNotes(random, 0.15),
  };
}

module.exports = { generateContractChain, generateTransaction };
