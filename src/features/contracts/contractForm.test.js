import { buildContract } from '../../../dev/testing/buildRecords';
import { buildContractSchema, getContractFormValues } from './contractForm';

function parseForm(fields, { locale = 'en-US', isClientRequired = false } = {}) {
  const values = getContractFormValues(buildContract(), { locale, queuedFileIds: [] });
  return buildContractSchema({ locale, isClientRequired }).safeParse({ ...values, ...fields });
}

const listMessages = ({ error }) => error.issues.map(({ message }) => message);

test.each([
  ['48,90', 'en-US', '48.90'],
  ['1.500,10', 'en-US', '1500.10'],
  ['1.500', 'es-ES', '1500.00'],
  [' 230.4 €', 'es-ES', '230.40'],
])('reads the amount "%s" in %s', (amount, locale, expected) => {
  expect(parseForm({ amount }, { locale }).data.amount).toBe(expected);
});

test.each([
  [{ amount: '24.125' }, 'common:errors.amount.tooManyDecimals'],
  [{ amount: '0' }, 'common:errors.amount.notPositive'],
  [{ end: '2026-12-31' }, 'contracts:errors.endBeforeStart'],
  [{ end: '3000-01-01' }, 'contracts:errors.yearOutOfRange'],
  [{ reminderDays: '' }, 'contracts:errors.reminderDays'],
  [{ reminderDays: '1.5' }, 'contracts:errors.reminderDays'],
  [{ reminderDays: '3651' }, 'contracts:errors.reminderDays'],
])('refuses %j', (fields, expected) => {
  expect(listMessages(parseForm(fields))).toEqual([expected]);
});

test('reports a missing client together with the other errors', () => {
  const result = parseForm({ amount: '', end: '2026-01-01' }, { isClientRequired: true });

  expect(result.error.issues.map(({ path }) => path[0])).toEqual(['clientId', 'end', 'amount']);
});
