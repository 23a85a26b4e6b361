import fc from 'fast-check';

import { formatMoney, MAX_CENTS, moneyStyle } from './money-format';
import { parseAmount, toggleSign } from './parse-amount';

test.each([
  ['19.99', 1999],
  ['14,99', 1499],
  ['1,234.50', 123450],
  ['1.234,50 €', 123450],
  ['1 234,5', 123450],
  ["1'234.50", 123450],
  ['12,34,567.00', 123456700],
  ['$ 20', 2000],
  ['20 USD', 2000],
  ['Rs.20', 2000],
  ['.5', 50],
  ['$.50', 50],
  ['7.', 700],
  ['12,–', 1200],
  ['−100.00', -10000],
  ['-$5', -500],
  ['$-5', -500],
  ['100-', -10000],
  ['(30.00)', -3000],
  ['-0', 0],
  ['١٢٫٥', 1250],
  ['9,999,999.99', MAX_CENTS],
])('%s is %i cents in any region', (text, cents) => {
  expect([parseAmount(text, '.'), parseAmount(text, ',')]).toEqual([{ cents }, { cents }]);
});

test('the region decides a single mark before three digits, or the field says so', () => {
  expect(parseAmount('1,234', '.')).toEqual({ cents: 123400 });
  expect(parseAmount('1.234', ',')).toEqual({ cents: 123400 });
  expect(parseAmount('1.234', '.')).toEqual({ problem: 'ambiguous' });
  expect(parseAmount('1,234', ',')).toEqual({ problem: 'ambiguous' });
});

test.each([
  ['', 'empty'],
  ['abc', 'unreadable'],
  ['2k', 'unreadable'],
  ['1e5', 'unreadable'],
  ['30.00 DR', 'unreadable'],
  ['50¢', 'unreadable'],
  ['12 50', 'unreadable'],
  ['1.2.3', 'unreadable'],
  ['--5', 'unreadable'],
  ['(5', 'unreadable'],
  ['0.125', 'tooManyDecimals'],
  ['10000000', 'tooLarge'],
])('"%s" is refused as %s', (text, problem) => {
  expect(parseAmount(text, '.')).toEqual({ problem });
});

test.each([
  ['en-US', 'USD'],
  ['de-DE', 'EUR'],
  ['fr-FR', 'EUR'],
  ['de-CH', 'CHF'],
  ['en-IN', 'INR'],
  ['pt-BR', 'BRL'],
  ['sv-SE', 'SEK'],
])('what is shown in %s reads back the same', (locale, currency) => {
  const style = moneyStyle(locale, currency);
  fc.assert(
    fc.property(fc.integer({ min: -MAX_CENTS, max: MAX_CENTS }), (cents) => {
      expect(parseAmount(formatMoney(cents, style), style.decimalMark)).toEqual({ cents });
    }),
  );
});

test('a currency without cents shows none, and rounds down', () => {
  const yen = moneyStyle('en-US', 'JPY');
  expect([123499, -1].map((cents) => formatMoney(cents, yen))).toEqual(['¥1,234', '−¥1']);
});

test('the sign key flips any spelling', () => {
  expect(['5', '−5', '-5', '(5)', ''].map(toggleSign)).toEqual(['−5', '5', '5', '5', '−']);
});
