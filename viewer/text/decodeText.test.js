import { decodeText } from './decodeText';

const TEXTS = ['Muñoz', 'José', 'Nº;Año\n1;2027', 'name,total\nAna,3', 'Álvaro;Cádiz\r\nInés;León'];

test.each([
  ['UTF-8', (text) => Buffer.from(text)],
  ['UTF-8 with a byte order mark', (text) => Buffer.from(`\ufeff${text}`)],
  ['UTF-16LE', (text) => Buffer.from(`\ufeff${text}`, 'utf16le')],
  ['UTF-16BE', (text) => Buffer.from(`\ufeff${text}`, 'utf16le').swap16()],
  ['Windows-1252', (text) => Buffer.from(text, 'latin1')],
])('decodes short texts in %s', (_, encodeText) => {
  expect(TEXTS.map((text) => decodeText(encodeText(text)))).toEqual(TEXTS);
});

test('decodes a log with control characters', () => {
  expect(decodeText(Buffer.from('\x1b[0m\x01\x02año'))).toBe('\x1b[0m\x01\x02año');
});

test('refuses a long file that stops being UTF-8 after its start', () => {
  const bytes = Buffer.from(`${'1;2;3\n'.repeat(100_000)}Peña\n`, 'latin1');

  expect(() => decodeText(bytes)).toThrow('not valid utf-8');
});
