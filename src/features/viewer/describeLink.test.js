import { describeLink } from './describeLink';

test.each([
  ['https://example.com/terms?page=2', 'example.com'],
  ['HTTP://bank.example@other.example/login', 'other.example'],
  ['https://other.example\\@bank.example/', 'other.example'],
  ['mailto:ana@example.com?subject=Hi', 'ana@example.com'],
  ['tel:+34600111222', '+34600111222'],
])('%s leads to %s', (url, expectedDestination) => {
  expect(describeLink(url)).toBe(expectedDestination);
});

test.each(['javascript:void 0', 'file:///notes.txt', 'cartera://team', 'intent://scan', 'a.pdf'])(
  'refuses %s',
  (url) => {
    expect(describeLink(url)).toBeNull();
  },
);
