const { randomUUID } = require('node:crypto');

const { findId } = require('./findId');

const MONTH_OFFSETS = [-5, -4, -3, -2, -1, 0];

// Day of the month, type, amount, currency, category, client, note.
const MONTHLY_ENTRIES = [
  [1, 'income', '1200.00', 'EUR', 'Retainer', 'Lumen SA', null],
  [1, 'expense', '950.00', 'EUR', 'Rent', null, 'Studio'],
  [1, 'expense', '49.00', 'USD', 'Software', null, 'Font licence'],
  [5, 'income', '900.00', 'EUR', 'Retainer', 'Café Olmo', 'Social media'],
  [6, 'expense', '186.30', 'EUR', 'Software', null, 'Design tools'],
  [15, 'income', '600.00', 'EUR', 'Design fees', 'Editorial Faro', 'Book covers'],
  [22, 'expense', '128.45', 'EUR', 'Utilities', null, 'Power and internet'],
];

// Months from this one, then the columns above.
const SINGLE_ENTRIES = [
  [-5, 12, 'income', '1450.00', 'EUR', 'Design fees', 'Hotel Mirasierra', 'Wedding brochure'],
  [-5, 18, 'expense', '1349.00', 'EUR', 'Equipment', null, 'Calibrated monitor'],
  [-4, 9, 'income', '2175.00', 'EUR', 'Design fees', 'Teatro del Río', 'First instalment'],
  [-4, 20, 'income', '480.00', 'EUR', 'Workshops', 'Fundación Ribera', 'Lettering workshop'],
  [-4, 24, 'expense', '1620.00', 'EUR', 'Freelancers', 'Teatro del Río', 'Illustration'],
  [-3, 11, 'income', '780.00', 'EUR', 'Design fees', 'Yoga Brisa', 'Logo and timetable'],
  [-3, 20, 'expense', '2480.60', 'EUR', 'Taxes', null, 'Quarterly return'],
  [-2, 8, 'income', '2250.00', 'USD', 'Design fees', 'Álamo Viajes', 'Catalogue advance'],
  [-2, 17, 'income', '1890.00', 'EUR', 'Design fees', 'Lumen SA', 'Showroom signage'],
  [-2, 19, 'expense', '734.20', 'EUR', 'Printing', 'Lumen SA', 'Showroom signs'],
  [-1, 10, 'income', '960.00', 'EUR', 'Design fees', 'Librería Páramo', 'Book fair posters'],
  [-1, 14, 'expense', '1150.00', 'EUR', 'Freelancers', 'Café Olmo', 'Food photography'],
  [-1, 25, 'income', '1900.00', 'EUR', 'Design fees', 'Bodegas Peñalba', 'Deposit'],
  [-1, 26, 'expense', '212.80', 'EUR', 'Travel', 'Bodegas Peñalba', 'Train and lunch'],
  [-1, 27, 'income', '3750.00', 'USD', 'Design fees', 'Harbor & Pine', 'Deposit'],
  [0, 4, 'income', '750.00', 'USD', 'Design fees', 'Álamo Viajes', 'Route maps'],
  [0, 9, 'income', '1500.10', 'EUR', 'Design fees', 'Lumen SA', null],
  [0, 9, 'expense', '200.05', 'EUR', 'Printing', 'Café Olmo', 'Menu proofs'],
];

function buildTransactions({ calendar, clients }) {
  const monthlyEntries = MONTH_OFFSETS.flatMap((monthOffset) =>
    MONTHLY_ENTRIES.map((entry) => [monthOffset, ...entry]),
  ).filter(([monthOffset, day]) => calendar.findMonthDayOffset(monthOffset, day) <= 0);

  return [...monthlyEntries, ...SINGLE_ENTRIES].map(
    ([monthOffset, day, type, amount, currency, category, clientName, note]) => ({
      id: randomUUID(),
      type,
      amount,
      currency,
      // Early in a month, its single entries move up to today so that it is never empty.
      date: calendar.getDate(Math.min(calendar.findMonthDayOffset(monthOffset, day), 0)),
      category,
      clientId: findId(clients, clientName),
      note,
    }),
  );
}

module.exports = { buildTransactions };
