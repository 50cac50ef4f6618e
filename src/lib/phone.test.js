import { formatPhone, getDigits, normalizePhone } from './phone';

test.each([
  ['910 000 123', 'ES', '+34910000123'],
  ['(202) 555-0143', 'us', '+12025550143'],
  ['020 7946 0123', 'GB', '+442079460123'],
  ['+1 202 555 0143', 'ES', '+12025550143'],
  ['(+34) 910.000.123', null, '+34910000123'],
  ['0034 910 000 123', 'US', '+34910000123'],
  ['0011 34 910 000 123', 'AU', '+34910000123'],
  ['\u202a+34\u00a0910\u202f000 123\u202c', 'ES', '+34910000123'],
  ['+52 55 0000 0101', 'ES', '+525500000101'],
])('normalizes %j in region %s to %s', (text, region, expected) => {
  expect(normalizePhone(text, region)).toBe(expected);
});

test.each([
  ['123', 'ES'],
  ['910 000 123', null],
  ['910 000 123', '419'],
  ['910 000 123 ext. 4', 'ES'],
  ['910 000 123 / 910 000 124', 'ES'],
  ['mornings: 910 000 123', 'ES'],
  [null, 'ES'],
])('returns null for %j in region %s', (text, region) => {
  expect(normalizePhone(text, region)).toBeNull();
});

test.each([
  ['+12025550143', '+1 202 555 0143'],
  ['ask at reception', 'ask at reception'],
  ['+12025550143 after six', '+12025550143 after six'],
  [null, ''],
])('formats %j as %j', (phone, expected) => {
  expect(formatPhone(phone)).toBe(expected);
});

test('extracts the digits of a typed number', () => {
  expect(getDigits('+1 (202) 555-0143')).toBe('12025550143');
});
