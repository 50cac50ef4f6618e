const { randomUUID } = require('node:crypto');

const { findId } = require('./findId');

// Title, client, first and last day from today, amount, currency. A row with the title and client
// of the row above renews it.
const CONTRACTS = [
  ['Design retainer', 'Lumen SA', -354, 10, '14400.00', 'EUR'],
  ['Site maintenance', 'Clínica Sur', -374, -10, '2160.00', 'EUR'],
  ['Social media', 'Café Olmo', -250, -69, '4800.00', 'EUR'],
  ['Social media', 'Café Olmo', -68, 112, '5400.00', 'EUR'],
  ['Catalogue series', 'Álamo Viajes', -68, 296, '9000.00', 'USD'],
  ['Label design', 'Bodegas Peñalba', -14, 75, '3800.00', 'EUR'],
  ['Online shop design', 'Harbor & Pine', -20, 70, '12500.00', 'USD'],
  ['Book covers', 'Editorial Faro', -180, 184, '7200.00', 'EUR'],
  ['Season posters', 'Teatro del Río', -120, 150, '4350.00', 'EUR'],
  ['Exhibition graphics', 'Fundación Ribera', -420, -240, '6900.00', 'EUR'],
];

function buildContracts({ calendar, clients }) {
  const contracts = [];
  for (const [title, clientName, startOffset, endOffset, amount, currency] of CONTRACTS) {
    const clientId = findId(clients, clientName);
    const previous = contracts.at(-1);
    const isRenewal = previous?.title === title && previous.clientId === clientId;
    contracts.push({
      id: randomUUID(),
      clientId,
      title,
      start: calendar.getDate(startOffset),
      end: calendar.getDate(endOffset),
      amount,
      currency,
      reminderDays: 30,
      attachmentIds: [],
      renewedFromId: isRenewal ? previous.id : null,
    });
  }
  return contracts;
}

module.exports = { buildContracts };
